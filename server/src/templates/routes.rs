use axum::Json;
use axum::extract::Path;
use axum::http::StatusCode;
use uuid::Uuid;

use super::request::{MAX_NAME_LENGTH, TemplateRequest};
use super::{
    Template, begin_template_change, commit_template_change, load_template, load_templates,
};
use crate::auth::{Tenant, TenantHeader};
use crate::database::require_affected_row;
use crate::error::{ApiError, ApiResult, Limit};
use crate::http::ValidatedJson;
use crate::reports::model::TemplateField;

const MIN_TEMPLATE_COUNT: Limit = Limit {
    name: "min_templates",
    value: 1,
};

/// Lists the organization's templates. The first is the default.
#[utoipa::path(
    get, path = "/templates", tag = "templates", params(TenantHeader),
    responses((status = OK, body = Vec<Template>)),
)]
pub async fn list_templates(tenant: Tenant) -> ApiResult<Json<Vec<Template>>> {
    let mut transaction = tenant.begin_read().await?;
    load_templates(&mut transaction, None).await.map(Json)
}

/// Creates a template without a logo. Needs `template.manage`.
#[utoipa::path(
    post, path = "/templates", tag = "templates", params(TenantHeader),
    request_body = TemplateRequest,
    responses((status = OK, body = Template)),
)]
pub async fn create_template(
    tenant: Tenant,
    ValidatedJson(request): ValidatedJson<TemplateRequest>,
) -> ApiResult<Json<Template>> {
    let mut transaction = begin_template_change(&tenant).await?;
    let id = sqlx::query_scalar!(
        "INSERT INTO templates (org_id, name, primary_color, header_text, footer_text, fields)
         VALUES ($1, $2, $3, $4, $5, $6) RETURNING id",
        tenant.org_id,
        request.name,
        request.primary_color,
        request.header_text,
        request.footer_text,
        request.fields as Vec<TemplateField>,
    )
    .fetch_one(&mut *transaction)
    .await?;
    commit_template_change(transaction, id).await.map(Json)
}

/// Replaces everything in a template except its logo. Needs `template.manage`.
#[utoipa::path(
    put, path = "/templates/{id}", tag = "templates", params(TenantHeader),
    request_body = TemplateRequest,
    responses((status = OK, body = Template)),
)]
pub async fn update_template(
    tenant: Tenant,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<TemplateRequest>,
) -> ApiResult<Json<Template>> {
    let mut transaction = begin_template_change(&tenant).await?;
    let query = sqlx::query!(
        "UPDATE templates
         SET name = $2, primary_color = $3, header_text = $4, footer_text = $5, fields = $6,
             updated_at = now()
         WHERE id = $1",
        id,
        request.name,
        request.primary_color,
        request.header_text,
        request.footer_text,
        request.fields as Vec<TemplateField>,
    );
    require_affected_row(query.execute(&mut *transaction).await?)?;
    commit_template_change(transaction, id).await.map(Json)
}

/// Copies a template and its logo under a numbered name. Needs `template.manage`.
#[utoipa::path(
    post, path = "/templates/{id}/duplicate", tag = "templates", params(TenantHeader),
    responses((status = OK, body = Template)),
)]
pub async fn duplicate_template(tenant: Tenant, Path(id): Path<Uuid>) -> ApiResult<Json<Template>> {
    let mut transaction = begin_template_change(&tenant).await?;
    let original = load_template(&mut transaction, id).await?;
    let templates = load_templates(&mut transaction, None).await?;
    let copy_id = sqlx::query_scalar!(
        "INSERT INTO templates (org_id, name, primary_color, header_text, footer_text, fields,
             logo_png, logo_width, logo_height)
         SELECT org_id, $2, primary_color, header_text, footer_text, fields,
             logo_png, logo_width, logo_height
         FROM templates WHERE id = $1 RETURNING id",
        id,
        create_copy_name(&original.name, &templates),
    )
    .fetch_one(&mut *transaction)
    .await?;
    commit_template_change(transaction, copy_id).await.map(Json)
}

/// Deletes a template, unless it is the organization's last. Needs `template.manage`.
#[utoipa::path(
    delete, path = "/templates/{id}", tag = "templates", params(TenantHeader),
    responses((status = NO_CONTENT)),
)]
pub async fn delete_template(tenant: Tenant, Path(id): Path<Uuid>) -> ApiResult<StatusCode> {
    // The transaction holds the organization's lock, so concurrent deletions see each other.
    let mut transaction = begin_template_change(&tenant).await?;
    let query = sqlx::query!("DELETE FROM templates WHERE id = $1", id);
    require_affected_row(query.execute(&mut *transaction).await?)?;
    if load_templates(&mut transaction, None).await?.is_empty() {
        return Err(ApiError::LimitExceeded(MIN_TEMPLATE_COUNT));
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// "Standard (2)", or the next unused number, within `MAX_NAME_LENGTH`.
fn create_copy_name(original_name: &str, templates: &[Template]) -> String {
    let mut names = (2_u32..).map(|number| {
        let suffix = format!(" ({number})");
        let prefix = original_name.chars().take(MAX_NAME_LENGTH - suffix.len());
        prefix.chain(suffix.chars()).collect::<String>()
    });
    names
        .find(|name| templates.iter().all(|template| template.name != *name))
        .expect("templates is finite")
}
