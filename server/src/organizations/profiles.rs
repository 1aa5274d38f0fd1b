//! Named sets of permissions. The policies refuse a permission that the user does not hold.

use std::collections::BTreeSet;

use axum::Json;
use axum::extract::Path;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::directory::load_profiles;
use super::{MAX_NAME_LENGTH, Permission, Profile, require_permission};
use crate::auth::{Tenant, TenantHeader};
use crate::database::require_affected_row;
use crate::error::{ApiError, ApiResult, FieldCode};
use crate::http::ValidatedJson;
use crate::http::text::deserialize_trimmed;

/// Lists the organization's profiles, including members' custom ones.
#[utoipa::path(
    get, path = "/profiles", tag = "profiles", params(TenantHeader),
    responses((status = OK, body = Vec<Profile>)),
)]
pub async fn list_profiles(tenant: Tenant) -> ApiResult<Json<Vec<Profile>>> {
    let mut transaction = tenant.begin_read().await?;
    load_profiles(&mut transaction).await.map(Json)
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ProfileRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    name: String,
    #[garde(skip)]
    permissions: BTreeSet<Permission>,
}

/// Creates a profile. Needs `member.manage`.
#[utoipa::path(
    post, path = "/profiles", tag = "profiles", params(TenantHeader),
    request_body = ProfileRequest,
    responses((status = OK, body = Profile)),
)]
pub async fn create_profile(
    tenant: Tenant,
    ValidatedJson(request): ValidatedJson<ProfileRequest>,
) -> ApiResult<Json<Profile>> {
    let mut transaction = tenant.begin_write().await?;
    let profile = sqlx::query_as!(
        Profile,
        r#"INSERT INTO profiles (org_id, name, permissions) VALUES ($1, $2, $3)
           RETURNING id, name, permissions AS "permissions: _", custom_for_user_id"#,
        tenant.org_id,
        request.name,
        Vec::from_iter(request.permissions) as Vec<Permission>,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(profile))
}

/// Replaces a profile's name and permissions. Needs `member.manage`.
#[utoipa::path(
    put, path = "/profiles/{id}", tag = "profiles", params(TenantHeader),
    request_body = ProfileRequest,
    responses((status = OK, body = Profile)),
)]
pub async fn update_profile(
    tenant: Tenant,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<ProfileRequest>,
) -> ApiResult<Json<Profile>> {
    let mut transaction = tenant.begin_write().await?;
    require_permission(&mut transaction, Permission::MemberManage).await?;
    let profile = sqlx::query_as!(
        Profile,
        r#"UPDATE profiles SET name = $2, permissions = $3 WHERE id = $1
           RETURNING id, name, permissions AS "permissions: _", custom_for_user_id"#,
        id,
        request.name,
        Vec::from_iter(request.permissions) as Vec<Permission>,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    transaction.commit().await?;
    Ok(Json(profile))
}

/// Deletes a profile that no member or invite has. Needs `member.manage`.
#[utoipa::path(
    delete, path = "/profiles/{id}", tag = "profiles", params(TenantHeader),
    responses((status = NO_CONTENT)),
)]
pub async fn delete_profile(tenant: Tenant, Path(id): Path<Uuid>) -> ApiResult<StatusCode> {
    let mut transaction = tenant.begin_write().await?;
    require_permission(&mut transaction, Permission::MemberManage).await?;
    let result = sqlx::query!("DELETE FROM profiles WHERE id = $1", id)
        .execute(&mut *transaction)
        .await?;
    require_affected_row(result)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Fails with an error on the field `profileId` unless the organization has that profile.
pub async fn validate_profile_id(
    transaction: &mut PgConnection,
    profile_id: Uuid,
) -> ApiResult<()> {
    sqlx::query_scalar!("SELECT id FROM profiles WHERE id = $1", profile_id)
        .fetch_optional(transaction)
        .await?
        .ok_or_else(|| ApiError::invalid_field("profileId", FieldCode::Invalid))?;
    Ok(())
}
