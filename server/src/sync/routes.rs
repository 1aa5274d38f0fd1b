use axum::Json;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::changes::{Changes, read_change_page};
use super::cursor::Cursor;
use super::mutations::{Mutation, MutationResult, MutationSchema, apply_mutations};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorBody, FieldCode, Limit};
use crate::http::ValidatedJson;
use crate::state::AppState;

const MUTATION_COUNT_LIMIT: Limit = Limit {
    name: "max_mutations_per_request",
    value: 200,
};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(sync_organization))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct SyncRequest {
    org_id: Uuid,
    /// From the previous response, or null for the first sync.
    cursor: Option<String>,
    #[schema(value_type = Vec<MutationSchema>, max_items = 200)]
    mutations: Vec<Mutation>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncResponse {
    /// One per mutation, in the order of the request.
    results: Vec<MutationResult>,
    changes: Changes,
    visible_project_ids: Vec<Uuid>,
    cursor: String,
    has_more: bool,
    /// The server was restored from a backup, and `changes` starts from the beginning.
    epoch_changed: bool,
}

/// The results if every mutation was refused with this status, or else an error of the request.
#[derive(Serialize, ToSchema)]
#[serde(untagged)]
#[expect(dead_code, reason = "describes responses in the OpenAPI document")]
enum SyncRefusal {
    Results(Box<SyncResponse>),
    Error(ErrorBody),
}

/// Applies queued mutations, then returns the changes since the cursor.
#[utoipa::path(post, path = "/sync", tag = "sync", request_body = SyncRequest, responses(
    (status = OK, body = SyncResponse),
    (status = FORBIDDEN, body = SyncRefusal),
    (status = CONFLICT, body = SyncResponse),
    (status = UNPROCESSABLE_ENTITY, body = SyncRefusal),
))]
async fn sync_organization(
    user: CurrentUser,
    ValidatedJson(request): ValidatedJson<SyncRequest>,
) -> ApiResult<(StatusCode, Json<SyncResponse>)> {
    if request.mutations.len() as u64 > MUTATION_COUNT_LIMIT.value {
        return Err(ApiError::LimitExceeded(MUTATION_COUNT_LIMIT));
    }
    let cursor = request.cursor.as_deref().map(parse_cursor).transpose()?;
    let cursor_epoch = cursor.as_ref().map(|cursor| cursor.epoch);

    match exchange_changes(&user, request.org_id, cursor, request.mutations).await {
        Ok(response) => Ok((get_common_status(&response.results), Json(response))),
        // A device deletes its rows on `MembershipRequired`, and may hold the only copy of them.
        Err(ApiError::MembershipRequired) if is_epoch_stale(&user, cursor_epoch).await? => {
            Err(ApiError::MembershipNotRestored)
        }
        Err(error) => Err(error),
    }
}

async fn exchange_changes(
    user: &CurrentUser,
    org_id: Uuid,
    cursor: Option<Cursor>,
    mutations: Vec<Mutation>,
) -> ApiResult<SyncResponse> {
    let tenant = user.select_tenant(org_id);
    let results = apply_mutations(&tenant, mutations).await?;
    let page = read_change_page(&tenant, cursor).await?;
    if page.is_last_sync_stale {
        record_member_sync(user, org_id).await?;
    }

    Ok(SyncResponse {
        results,
        changes: page.changes,
        visible_project_ids: page.visible_project_ids,
        cursor: page.cursor.encode(),
        has_more: page.has_more,
        epoch_changed: page.epoch_changed,
    })
}

async fn is_epoch_stale(user: &CurrentUser, cursor_epoch: Option<Uuid>) -> ApiResult<bool> {
    let mut transaction = user.begin_transaction().await?;
    let current_epoch = sqlx::query_scalar!("SELECT epoch FROM sync_state")
        .fetch_one(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(cursor_epoch.is_some_and(|epoch| epoch != current_epoch))
}

fn parse_cursor(encoded: &str) -> ApiResult<Cursor> {
    Cursor::decode(encoded).ok_or_else(|| ApiError::invalid_field("cursor", FieldCode::Invalid))
}

async fn record_member_sync(user: &CurrentUser, org_id: Uuid) -> ApiResult<()> {
    let mut transaction = user.begin_transaction().await?;
    sqlx::query!("SELECT record_member_sync($1)", org_id)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction.commit().await?)
}

/// The status that all results share, or 200 if they differ or there are none.
fn get_common_status(results: &[MutationResult]) -> StatusCode {
    results
        .first()
        .filter(|first| results.iter().all(|result| result.status == first.status))
        .and_then(|first| StatusCode::from_u16(first.status).ok())
        .unwrap_or(StatusCode::OK)
}
