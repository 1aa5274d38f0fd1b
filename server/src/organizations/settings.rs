//! The selected organization's settings.

use std::collections::HashSet;

use axum::Json;
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;

use super::{
    MAX_NAME_LENGTH, Organization, PaperSize, Permission, load_organization, require_permission,
};
use crate::auth::{Tenant, TenantHeader};
use crate::database::require_affected_row;
use crate::error::ApiResult;
use crate::http::ValidatedJson;
use crate::http::text::deserialize_trimmed;
use crate::language::Language;

/// Returns the organization's settings.
#[utoipa::path(
    get, path = "/orgs/current", tag = "organizations", params(TenantHeader),
    responses((status = OK, body = Organization)),
)]
pub async fn get_organization(tenant: Tenant) -> ApiResult<Json<Organization>> {
    let mut transaction = tenant.begin_read().await?;
    load_organization(&mut transaction).await.map(Json)
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdateOrganizationRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    name: String,
    /// An IANA time zone name.
    #[schema(value_type = String)]
    time_zone: Tz,
    report_language: Language,
    paper_size: PaperSize,
    /// Blank and repeated names are dropped.
    #[serde(deserialize_with = "deserialize_categories")]
    #[garde(length(max = 100), inner(length(chars, max = 60)))]
    categories: Vec<String>,
}

/// Replaces the organization's settings. Needs `member.manage`.
#[utoipa::path(
    put, path = "/orgs/current", tag = "organizations", params(TenantHeader),
    request_body = UpdateOrganizationRequest,
    responses((status = OK, body = Organization)),
)]
pub async fn update_organization(
    tenant: Tenant,
    ValidatedJson(request): ValidatedJson<UpdateOrganizationRequest>,
) -> ApiResult<Json<Organization>> {
    let mut transaction = tenant.begin_write().await?;
    require_permission(&mut transaction, Permission::MemberManage).await?;
    let result = sqlx::query!(
        "UPDATE organizations
         SET name = $2, time_zone = $3, report_language = $4, paper_size = $5, categories = $6
         WHERE id = $1",
        tenant.org_id,
        request.name,
        request.time_zone.name(),
        request.report_language as Language,
        request.paper_size as PaperSize,
        &request.categories,
    )
    .execute(&mut *transaction)
    .await?;
    require_affected_row(result)?;

    let organization = load_organization(&mut transaction).await?;
    transaction.commit().await?;
    Ok(Json(organization))
}

fn deserialize_categories<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Vec<String>, D::Error> {
    let mut lowercase_names = HashSet::new();
    Ok(Vec::<String>::deserialize(deserializer)?
        .iter()
        .map(|name| name.trim().to_owned())
        .filter(|name| !name.is_empty() && lowercase_names.insert(name.to_lowercase()))
        .collect())
}
