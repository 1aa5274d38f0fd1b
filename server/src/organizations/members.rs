//! Changing and ending members' access. The database keeps the last administrator.

use std::collections::BTreeSet;

use axum::Json;
use axum::extract::Path;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::directory::load_members;
use super::profiles::validate_profile_id;
use super::{Member, MemberStatus, Permission, require_permission};
use crate::auth::{Tenant, TenantHeader};
use crate::database::require_affected_row;
use crate::error::{ApiError, ApiResult};
use crate::http::ValidatedJson;

/// Lists active and removed members and, for a holder of `member.manage`, invites.
#[utoipa::path(
    get, path = "/members", tag = "members", params(TenantHeader),
    responses((status = OK, body = Vec<Member>)),
)]
pub async fn list_members(tenant: Tenant) -> ApiResult<Json<Vec<Member>>> {
    let mut transaction = tenant.begin_read().await?;
    load_members(&mut transaction, None).await.map(Json)
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct AssignProfileRequest {
    profile_id: Uuid,
}

/// Changes the profile of a member or an invite. Needs `member.manage`.
#[utoipa::path(
    patch, path = "/members/{id}", tag = "members", params(TenantHeader),
    request_body = AssignProfileRequest,
    responses((status = OK, body = Member)),
)]
pub async fn assign_profile(
    tenant: Tenant,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<AssignProfileRequest>,
) -> ApiResult<Json<Member>> {
    let mut transaction = tenant.begin_write().await?;
    require_permission(&mut transaction, Permission::MemberManage).await?;
    let mut member = load_member(&mut transaction, id).await?;
    validate_profile_id(&mut transaction, request.profile_id).await?;
    set_profile(&mut transaction, &mut member, request.profile_id).await?;
    transaction.commit().await?;
    Ok(Json(member))
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct CustomizePermissionsRequest {
    permissions: BTreeSet<Permission>,
}

/// Gives an active member their own profile with these permissions. Needs `member.manage`.
#[utoipa::path(
    put, path = "/members/{id}/permissions", tag = "members", params(TenantHeader),
    request_body = CustomizePermissionsRequest,
    responses((status = OK, body = Member)),
)]
pub async fn customize_permissions(
    tenant: Tenant,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<CustomizePermissionsRequest>,
) -> ApiResult<Json<Member>> {
    let mut transaction = tenant.begin_write().await?;
    require_permission(&mut transaction, Permission::MemberManage).await?;
    let mut member = load_member(&mut transaction, id).await?;
    if member.status != MemberStatus::Active {
        return Err(ApiError::invalid_request(format!(
            "member {id} is not active"
        )));
    }

    let profile_id = sqlx::query_scalar!(
        "INSERT INTO profiles (org_id, name, permissions, custom_for_user_id)
         SELECT org_id, name, $2, $3 FROM profiles WHERE id = $1
         ON CONFLICT (org_id, custom_for_user_id) DO UPDATE SET permissions = $2
         RETURNING id",
        member.profile_id,
        Vec::from_iter(request.permissions) as Vec<Permission>,
        member.user_id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if member.profile_id != Some(profile_id) {
        set_profile(&mut transaction, &mut member, profile_id).await?;
    }
    transaction.commit().await?;
    Ok(Json(member))
}

/// Removes a member, whose name stays on their records, or revokes an invite. Needs
/// `member.manage`.
#[utoipa::path(
    delete, path = "/members/{id}", tag = "members", params(TenantHeader),
    responses((status = NO_CONTENT)),
)]
pub async fn remove_member(tenant: Tenant, Path(id): Path<Uuid>) -> ApiResult<StatusCode> {
    let mut transaction = tenant.begin_write().await?;
    require_permission(&mut transaction, Permission::MemberManage).await?;
    let query = match load_member(&mut transaction, id).await?.status {
        MemberStatus::Invited => sqlx::query!("DELETE FROM memberships WHERE id = $1", id),
        MemberStatus::Active => sqlx::query!(
            "UPDATE memberships SET status = 'removed' WHERE id = $1",
            id
        ),
        MemberStatus::Removed => return Ok(StatusCode::NO_CONTENT),
    };
    require_affected_row(query.execute(&mut *transaction).await?)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

pub async fn load_member(transaction: &mut PgConnection, member_id: Uuid) -> ApiResult<Member> {
    load_members(transaction, Some(member_id))
        .await?
        .pop()
        .ok_or(ApiError::NotFound)
}

async fn set_profile(
    transaction: &mut PgConnection,
    member: &mut Member,
    profile_id: Uuid,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE memberships SET profile_id = $2 WHERE id = $1",
        member.id,
        profile_id
    )
    .execute(transaction)
    .await?;
    member.profile_id = Some(profile_id);
    require_affected_row(result)
}
