//! Signing in with a password, and staying signed in.

use axum::Json;
use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::TokenKeys;
use super::account::{User, load_user};
use super::passwords::verify_password;
use super::sessions::{SignInMethod, TokenPair, create_session, rotate_refresh_token};
use crate::error::{ApiError, ApiResult};
use crate::http::text::deserialize_trimmed;
use crate::http::{ClientAddress, ValidatedJson};
use crate::mail::EmailAddress;
use crate::rate_limits::{FAILURES_PER_CLIENT, PASSWORD_FAILURES, limit_failures};
use crate::state::AppState;

pub const MAX_DEVICE_NAME_LENGTH: usize = 255;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    access_token: String,
    refresh_token: String,
    user: User,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordSignInRequest {
    #[garde(skip)]
    email: EmailAddress,
    #[garde(length(chars, min = 1))]
    password: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, max = MAX_DEVICE_NAME_LENGTH))]
    device_name: String,
}

/// Signs in with an email address and a password.
#[utoipa::path(
    post, path = "/auth/password", tag = "auth", security(()),
    request_body = PasswordSignInRequest,
    responses((status = OK, body = Session)),
)]
pub async fn sign_in_with_password(
    State(state): State<AppState>,
    client_address: ClientAddress,
    ValidatedJson(request): ValidatedJson<PasswordSignInRequest>,
) -> ApiResult<Json<Session>> {
    let counters = [
        FAILURES_PER_CLIENT.select_counter(client_address),
        PASSWORD_FAILURES.select_counter(request.email.as_str()),
    ];
    let attempt = verify_credentials(&state.pool, &request.email, request.password);
    let password_hash = limit_failures(&state.pool, &counters, attempt).await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = lock_credentials(&mut transaction, &request.email, &password_hash).await?;
    let method = SignInMethod::Password;
    let session = sign_in_user(
        &mut transaction,
        &state.token_keys,
        user_id,
        &request.device_name,
        method,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(session))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshRequest {
    #[garde(length(min = 1))]
    refresh_token: String,
}

/// Exchanges a refresh token for a new pair of tokens. Repeating the request is harmless.
#[utoipa::path(
    post, path = "/auth/refresh", tag = "auth", security(()),
    request_body = RefreshRequest,
    responses((status = OK, body = TokenPair)),
)]
pub async fn refresh_session(
    State(state): State<AppState>,
    ValidatedJson(request): ValidatedJson<RefreshRequest>,
) -> ApiResult<Json<TokenPair>> {
    rotate_refresh_token(&state.pool, &state.token_keys, &request.refresh_token)
        .await
        .map(Json)
}

/// Starts a session for a user whose credentials have been verified.
pub async fn sign_in_user(
    connection: &mut PgConnection,
    keys: &TokenKeys,
    user_id: Uuid,
    device_name: &str,
    method: SignInMethod,
) -> ApiResult<Session> {
    let tokens = create_session(&mut *connection, keys, user_id, device_name, method).await?;
    Ok(Session {
        access_token: tokens.access_token,
        refresh_token: tokens.refresh_token,
        user: load_user(connection, user_id).await?,
    })
}

/// Returns the stored hash that `password` matches.
async fn verify_credentials(
    pool: &PgPool,
    email: &EmailAddress,
    password: String,
) -> ApiResult<String> {
    let stored_hash = sqlx::query_scalar!(
        "SELECT password_hash FROM users WHERE email = $1",
        email.as_str()
    )
    .fetch_optional(pool)
    .await?
    .flatten();
    let is_correct = verify_password(password, stored_hash.clone()).await?;
    stored_hash
        .filter(|_| is_correct)
        .ok_or(ApiError::InvalidCredentials)
}

/// Returns the user's id if `password_hash` is still theirs. A later password change waits for
/// the transaction, and so revokes the session that it creates.
async fn lock_credentials(
    transaction: &mut PgConnection,
    email: &EmailAddress,
    password_hash: &str,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE",
        email.as_str(),
        password_hash,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or(ApiError::InvalidCredentials)
}
