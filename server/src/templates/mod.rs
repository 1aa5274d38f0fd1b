//! Report templates: an organization's logo, color, header, footer and choice of fields.

mod logo;
mod request;
mod routes;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::Tenant;
use crate::database::Transaction;
use crate::error::{ApiError, ApiResult};
use crate::http::multipart::create_upload_body_limit;
use crate::organizations::{Permission, require_permission};
use crate::reports::model::TemplateField;
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    let logo_routes = OpenApiRouter::new()
        .routes(routes!(
            logo::download_logo,
            logo::upload_logo,
            logo::delete_logo
        ))
        .layer(create_upload_body_limit(logo::LOGO_BYTE_LIMIT));
    OpenApiRouter::new()
        .routes(routes!(routes::list_templates, routes::create_template))
        .routes(routes!(routes::update_template, routes::delete_template))
        .routes(routes!(routes::duplicate_template))
        .merge(logo_routes)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Template {
    id: Uuid,
    name: String,
    has_logo: bool,
    /// `#RRGGBB`, in upper case.
    primary_color: String,
    #[schema(required)]
    header_text: Option<String>,
    #[schema(required)]
    footer_text: Option<String>,
    /// The fields that a report shows, in order.
    fields: Vec<TemplateField>,
    /// Also changes with the logo.
    updated_at: DateTime<Utc>,
}

/// The organization's templates, oldest first, or only the one with `id`.
async fn load_templates(
    transaction: &mut PgConnection,
    id: Option<Uuid>,
) -> ApiResult<Vec<Template>> {
    let templates = sqlx::query_as!(
        Template,
        r#"SELECT id, name, logo_png IS NOT NULL AS "has_logo!", primary_color, header_text,
               footer_text, fields AS "fields: _", updated_at
           FROM templates WHERE $1::uuid IS NULL OR id = $1 ORDER BY created_at"#,
        id
    );
    Ok(templates.fetch_all(transaction).await?)
}

async fn load_template(transaction: &mut PgConnection, id: Uuid) -> ApiResult<Template> {
    let mut templates = load_templates(transaction, Some(id)).await?;
    templates.pop().ok_or(ApiError::NotFound)
}

async fn begin_template_change(tenant: &Tenant) -> ApiResult<Transaction> {
    let mut transaction = tenant.begin_write().await?;
    require_permission(&mut transaction, Permission::TemplateManage).await?;
    Ok(transaction)
}

/// Commits and returns the changed template.
async fn commit_template_change(mut transaction: Transaction, id: Uuid) -> ApiResult<Template> {
    let template = load_template(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(template)
}
