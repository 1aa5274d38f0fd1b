//! Invites. Each is single-use, and bound to an email address, a profile and projects.

use std::collections::HashSet;

use axum::Json;
use axum::extract::{Path, State};
use axum::http::StatusCode;
use futures_util::future::join_all;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::directory::load_members;
use super::invite_limits::EmailReservation;
use super::members::load_member;
use super::profiles::validate_profile_id;
use super::{MemberStatus, Permission, load_organization, require_permission};
use crate::auth::{Tenant, TenantHeader, TypedCode};
use crate::database::Transaction;
use crate::error::{ApiError, ApiResult, FieldCode};
use crate::http::ValidatedJson;
use crate::mail::{EmailAddress, InviteEmail};
use crate::state::AppState;

const INVITE_LIFETIME_DAYS: i32 = 14;
const MAX_CONCURRENT_EMAILS: usize = 5;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct InviteRequest {
    #[garde(length(min = 1, max = 100))]
    emails: Vec<EmailAddress>,
    profile_id: Uuid,
    /// The projects to which a joining member is added. The sender must be able to see them.
    #[garde(length(max = 1000))]
    project_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct InviteResult {
    email: EmailAddress,
    outcome: InviteOutcome,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InviteOutcome {
    Sent,
    AlreadyMember,
}

/// Emails an invite to each address, replacing any earlier one. Needs `member.manage`.
#[utoipa::path(
    post, path = "/invites", tag = "members", params(TenantHeader),
    request_body = InviteRequest,
    responses((status = OK, body = Vec<InviteResult>)),
)]
pub async fn send_invites(
    State(state): State<AppState>,
    tenant: Tenant,
    ValidatedJson(mut request): ValidatedJson<InviteRequest>,
) -> ApiResult<Json<Vec<InviteResult>>> {
    let mut distinct_emails = HashSet::new();
    request
        .emails
        .retain(|email| distinct_emails.insert(email.clone()));

    let recipients = list_recipients(&mut *tenant.begin_read().await?, &request).await?;
    let mut reservation =
        EmailReservation::reserve_emails(&state.pool, tenant.user_id, &recipients).await?;
    let result = async {
        let transaction = tenant.begin_write().await?;
        issue_invites(&state, transaction, &request, &mut reservation).await
    }
    .await;
    reservation.refund_unused_emails(&state.pool).await?;
    result.map(Json)
}

/// Emails an invite again, with a new code and expiry. Needs `member.manage`.
#[utoipa::path(
    post, path = "/invites/{id}/resend", tag = "members", params(TenantHeader),
    responses((status = NO_CONTENT)),
)]
pub async fn resend_invite(
    State(state): State<AppState>,
    tenant: Tenant,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let request = load_invite(&mut *tenant.begin_read().await?, id).await?;
    let mut reservation =
        EmailReservation::reserve_emails(&state.pool, tenant.user_id, &request.emails).await?;
    let result = async {
        // Read again under the lock, since the invite may have been changed or revoked meanwhile.
        let mut transaction = tenant.begin_write().await?;
        let request = load_invite(&mut transaction, id).await?;
        issue_invites(&state, transaction, &request, &mut reservation).await
    }
    .await;
    reservation.refund_unused_emails(&state.pool).await?;
    result.map(|_| StatusCode::NO_CONTENT)
}

/// Returns the request that sends the stored invite again.
async fn load_invite(transaction: &mut PgConnection, invite_id: Uuid) -> ApiResult<InviteRequest> {
    require_permission(transaction, Permission::MemberManage).await?;
    let invite = load_member(transaction, invite_id).await?;
    let (MemberStatus::Invited, Some(email), Some(profile_id)) =
        (invite.status, invite.email, invite.profile_id)
    else {
        return Err(ApiError::NotFound);
    };
    Ok(InviteRequest {
        emails: vec![email.try_into().map_err(ApiError::internal)?],
        profile_id,
        project_ids: invite.project_ids,
    })
}

/// Returns the addresses that are not those of active members. It validates `request` first, so
/// that only a permitted sender learns which of them are at their limit.
async fn list_recipients(
    transaction: &mut PgConnection,
    request: &InviteRequest,
) -> ApiResult<Vec<EmailAddress>> {
    validate_invite(transaction, request).await?;
    let members = load_members(transaction, None).await?;
    let member_emails: HashSet<_> = (members.into_iter())
        .filter(|member| member.status == MemberStatus::Active)
        .filter_map(|member| member.email)
        .collect();
    let mut recipients = request.emails.clone();
    recipients.retain(|email| !member_emails.contains(email.as_str()));
    Ok(recipients)
}

async fn issue_invites(
    state: &AppState,
    mut transaction: Transaction,
    request: &InviteRequest,
    reservation: &mut EmailReservation,
) -> ApiResult<Vec<InviteResult>> {
    validate_invite(&mut transaction, request).await?;

    let mut results = Vec::new();
    let mut invites = Vec::new();
    for email in &request.emails {
        let code = TypedCode::generate();
        let code_hash = state.token_keys.hash_secret(code.as_str());
        // An address without a reservation was a member's, who may have been removed since.
        let outcome = if reservation.has_recipient(email) {
            store_invite(&mut transaction, request, email, &code_hash).await?
        } else {
            InviteOutcome::AlreadyMember
        };
        if let InviteOutcome::Sent = outcome {
            invites.push((email, code));
        }
        results.push(InviteResult {
            email: email.clone(),
            outcome,
        });
    }
    commit_and_email_invites(state, transaction, &invites, reservation).await?;
    Ok(results)
}

async fn validate_invite(transaction: &mut PgConnection, request: &InviteRequest) -> ApiResult<()> {
    require_permission(transaction, Permission::MemberManage).await?;
    validate_profile_id(transaction, request.profile_id).await?;
    validate_project_ids(transaction, &request.project_ids).await
}

/// Nobody grants access to a project that they cannot see.
async fn validate_project_ids(
    transaction: &mut PgConnection,
    project_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query_scalar!(
        r#"SELECT $1 <@ ARRAY(SELECT list_visible_project_ids()) AS "are_visible!""#,
        project_ids,
    )
    .fetch_one(transaction)
    .await?
    .then_some(())
    .ok_or_else(|| ApiError::invalid_field("projectIds", FieldCode::Invalid))
}

async fn store_invite(
    transaction: &mut PgConnection,
    request: &InviteRequest,
    email: &EmailAddress,
    code_hash: &[u8],
) -> ApiResult<InviteOutcome> {
    let result = sqlx::query!(
        "INSERT INTO memberships (org_id, status, invited_by, invited_email, profile_id,
                                  invite_project_ids, invite_code_hash, invite_expires_at)
         SELECT get_current_org_id(), 'invited', get_current_user_id(), $1, $2, $3, $4,
                now() + make_interval(days => $5)
         WHERE NOT EXISTS (
             SELECT FROM memberships JOIN users ON users.id = memberships.user_id
             WHERE users.email = $1 AND memberships.status = 'active'
         )
         ON CONFLICT (invited_email, org_id) DO UPDATE
         SET invited_by = excluded.invited_by, profile_id = $2, invite_project_ids = $3,
             invite_code_hash = $4, invite_expires_at = excluded.invite_expires_at",
        email.as_str(),
        request.profile_id,
        &request.project_ids,
        code_hash,
        INVITE_LIFETIME_DAYS,
    )
    .execute(transaction)
    .await?;
    Ok(match result.rows_affected() {
        0 => InviteOutcome::AlreadyMember,
        _ => InviteOutcome::Sent,
    })
}

/// Commits first, so that the organization's lock is not held during SMTP. If sending fails, the
/// invites remain listed and can be resent.
async fn commit_and_email_invites(
    state: &AppState,
    mut transaction: Transaction,
    invites: &[(&EmailAddress, TypedCode)],
    reservation: &mut EmailReservation,
) -> ApiResult<()> {
    let organization = load_organization(&mut transaction).await?;
    let sender_name = sqlx::query_scalar!(
        r#"SELECT coalesce(display_name, email) AS "name!" FROM users
           WHERE id = get_current_user_id()"#,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    for (recipient, _) in invites {
        reservation.mark_used(recipient);
    }

    for batch in invites.chunks(MAX_CONCURRENT_EMAILS) {
        let deliveries = batch.iter().map(|(recipient, code)| {
            let email = InviteEmail {
                language: organization.report_language,
                sender_name: &sender_name,
                organization_name: &organization.name,
                code,
                lifetime_days: INVITE_LIFETIME_DAYS,
            };
            async move { email.send(state, recipient).await }
        });
        join_all(deliveries)
            .await
            .into_iter()
            .collect::<ApiResult<()>>()?;
    }
    Ok(())
}
