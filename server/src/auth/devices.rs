//! The devices on which the user is signed in.

use axum::Json;
use axum::extract::{Path, State};
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::CurrentUser;
use crate::database::require_affected_row;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceSession {
    id: Uuid,
    device_name: String,
    created_at: DateTime<Utc>,
    /// The time of the last token refresh, which an active device makes every 15 minutes.
    last_used_at: DateTime<Utc>,
    is_current: bool,
}

/// Lists the user's sessions: the current one, then the most recently used.
#[utoipa::path(
    get, path = "/me/sessions", tag = "account",
    responses((status = OK, body = Vec<DeviceSession>)),
)]
pub async fn list_sessions(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<DeviceSession>>> {
    let sessions = sqlx::query_as!(
        DeviceSession,
        r#"SELECT id, device_name, created_at, last_used_at, id = $2 AS "is_current!"
           FROM sessions WHERE user_id = $1 AND expires_at > now()
           ORDER BY id = $2 DESC, last_used_at DESC"#,
        user.id,
        user.session_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(sessions))
}

/// Signs out one of the user's devices.
#[utoipa::path(delete, path = "/me/sessions/{id}", tag = "account", responses((status = NO_CONTENT)))]
pub async fn revoke_session(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    delete_session(&state.pool, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Signs out this device.
#[utoipa::path(post, path = "/auth/sign-out", tag = "auth", responses((status = NO_CONTENT)))]
pub async fn sign_out(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    delete_session(&state.pool, user.id, user.session_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn delete_session(pool: &PgPool, user_id: Uuid, session_id: Uuid) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM sessions WHERE id = $1 AND user_id = $2",
        session_id,
        user_id
    )
    .execute(pool)
    .await?;
    require_affected_row(result)
}
