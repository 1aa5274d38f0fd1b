//! The record of who accepted which version of the terms.

use axum::Json;
use axum::extract::Path;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::versions::{find_current_terms_id, load_terms};
use crate::auth::{CurrentUser, Tenant, TenantHeader};
use crate::error::ApiResult;
use crate::http::ValidatedJson;
use crate::organizations::{Permission, require_permission};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct AcceptTermsRequest {
    /// The device's time, since an acceptance can be queued offline. A time before the version's
    /// publication or in the future is replaced by the time of receipt.
    accepted_at: DateTime<Utc>,
}

/// Records that the user accepted a version. Repeating it keeps the first acceptance.
#[utoipa::path(
    post, path = "/terms/{id}/accept", tag = "terms",
    request_body = AcceptTermsRequest,
    responses((status = NO_CONTENT)),
)]
pub async fn accept_terms(
    user: CurrentUser,
    Path(id): Path<Uuid>,
    ValidatedJson(request): ValidatedJson<AcceptTermsRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = user.begin_transaction().await?;
    let terms = load_terms(&mut transaction, id).await?;
    let plausible_time = Some(request.accepted_at)
        .filter(|accepted_at| (terms.published_at..Utc::now()).contains(accepted_at));
    sqlx::query!(
        "INSERT INTO terms_acceptances (user_id, terms_version_id, accepted_at)
         VALUES ($1, $2, coalesce($3, now()))
         ON CONFLICT DO NOTHING",
        user.id,
        id,
        plausible_time,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TermsAcceptance {
    user_id: Uuid,
    /// The member's name, or their email address until they have given one.
    display_name: String,
    #[schema(required)]
    accepted_at: Option<DateTime<Utc>>,
}

/// Lists each active member with their acceptance of the current version. Needs `member.manage`.
#[utoipa::path(
    get, path = "/terms/acceptances", tag = "terms", params(TenantHeader),
    responses((status = OK, body = Vec<TermsAcceptance>)),
)]
pub async fn list_acceptances(tenant: Tenant) -> ApiResult<Json<Vec<TermsAcceptance>>> {
    let mut transaction = tenant.begin_read().await?;
    require_permission(&mut transaction, Permission::MemberManage).await?;
    let terms_id = find_current_terms_id(&mut transaction).await?;
    let acceptances = sqlx::query_as!(
        TermsAcceptance,
        r#"SELECT users.id AS user_id, coalesce(display_name, email) AS "display_name!",
                  accepted_at AS "accepted_at?"
           FROM memberships
           JOIN users ON users.id = memberships.user_id
           LEFT JOIN terms_acceptances
               ON terms_acceptances.user_id = users.id AND terms_version_id = $1
           WHERE memberships.status = 'active'
           ORDER BY lower(coalesce(display_name, email))"#,
        terms_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(Json(acceptances))
}
