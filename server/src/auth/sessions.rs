//! A session is one signed-in device. Revoking it deletes its row.

use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::tokens::{AccessClaims, TokenKeys, generate_token};
use crate::error::{ApiError, ApiResult};

/// Counted from the last refresh.
const SESSION_LIFETIME_DAYS: i32 = 90;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TokenPair {
    pub access_token: String,
    pub refresh_token: String,
}

#[derive(Clone, Copy, PartialEq)]
pub enum SignInMethod {
    Password,
    MagicLink,
}

pub async fn create_session(
    executor: impl PgExecutor<'_>,
    keys: &TokenKeys,
    user_id: Uuid,
    device_name: &str,
    method: SignInMethod,
) -> ApiResult<TokenPair> {
    let refresh_token = generate_token();
    let session_id = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, device_name, is_from_magic_link, refresh_token_hash, expires_at)
         VALUES ($1, $2, $3, $4, now() + make_interval(days => $5))
         RETURNING id",
        user_id,
        device_name,
        method == SignInMethod::MagicLink,
        keys.hash_secret(&refresh_token),
        SESSION_LIFETIME_DAYS,
    )
    .fetch_one(executor)
    .await?;
    create_token_pair(keys, session_id, refresh_token)
}

/// Exchanges a refresh token for its successor. It stays valid until the successor is used, so a
/// lost response signs nobody out.
pub async fn rotate_refresh_token(
    executor: impl PgExecutor<'_>,
    keys: &TokenKeys,
    refresh_token: &str,
) -> ApiResult<TokenPair> {
    let next_refresh_token = keys.derive_next_refresh_token(refresh_token);
    let session_id = sqlx::query_scalar!(
        "UPDATE sessions
         SET previous_refresh_token_hash = $1, refresh_token_hash = $2,
             last_used_at = now(), expires_at = now() + make_interval(days => $3)
         WHERE $1 IN (refresh_token_hash, previous_refresh_token_hash) AND expires_at > now()
         RETURNING id",
        keys.hash_secret(refresh_token),
        keys.hash_secret(&next_refresh_token),
        SESSION_LIFETIME_DAYS,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::SessionRevoked)?;
    create_token_pair(keys, session_id, next_refresh_token)
}

fn create_token_pair(
    keys: &TokenKeys,
    session_id: Uuid,
    refresh_token: String,
) -> ApiResult<TokenPair> {
    Ok(TokenPair {
        access_token: keys.encode_access_token(&AccessClaims::new(session_id))?,
        refresh_token,
    })
}
