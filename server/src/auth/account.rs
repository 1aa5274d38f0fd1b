//! The signed-in user's own account.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::CurrentUser;
use super::passwords::{hash_password, verify_password};
use crate::error::{ApiError, ApiResult, FieldCode};
use crate::http::ValidatedJson;
use crate::http::text::deserialize_trimmed;
use crate::organizations::{OwnOrganization, load_own_organizations};
use crate::rate_limits::{PASSWORD_FAILURES, limit_failures};
use crate::state::AppState;

/// How long after signing in by link or code a password can be set without the current one.
const PASSWORD_RESET_MINUTES: i32 = 15;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    id: Uuid,
    email: String,
    /// Null until a new user has given a name.
    #[schema(required)]
    display_name: Option<String>,
    has_password: bool,
}

#[derive(Serialize, ToSchema)]
pub struct Account {
    user: User,
    organizations: Vec<OwnOrganization>,
}

/// Returns the user and the organizations in which they are an active member.
#[utoipa::path(get, path = "/me", tag = "account", responses((status = OK, body = Account)))]
pub async fn get_account(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Account>> {
    let mut transaction = user.begin_transaction().await?;
    let organizations = load_own_organizations(&mut transaction).await?;
    transaction.commit().await?;
    let user = load_user(&state.pool, user.id).await?;
    Ok(Json(Account {
        user,
        organizations,
    }))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateAccountRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 80))]
    display_name: String,
}

/// Changes the name that other members and reports show.
#[utoipa::path(
    patch, path = "/me", tag = "account",
    request_body = UpdateAccountRequest,
    responses((status = OK, body = User)),
)]
pub async fn update_account(
    State(state): State<AppState>,
    user: CurrentUser,
    ValidatedJson(request): ValidatedJson<UpdateAccountRequest>,
) -> ApiResult<Json<User>> {
    sqlx::query!(
        "UPDATE users SET display_name = $2 WHERE id = $1",
        user.id,
        request.display_name
    )
    .execute(&state.pool)
    .await?;
    load_user(&state.pool, user.id).await.map(Json)
}

/// Deletes the account. Organizations keep the user's evidence, with their name on it.
#[utoipa::path(delete, path = "/me", tag = "account", responses((status = NO_CONTENT)))]
pub async fn delete_account(user: CurrentUser) -> ApiResult<StatusCode> {
    let mut transaction = user.begin_transaction().await?;
    sqlx::query!("SELECT delete_own_account()")
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetPasswordRequest {
    #[garde(length(chars, min = 8, max = 128))]
    password: String,
    /// Not needed if the account has no password, or just after signing in by link or code.
    #[garde(skip)]
    current_password: Option<String>,
}

/// Sets the password and signs out every other device.
#[utoipa::path(
    put, path = "/me/password", tag = "account",
    request_body = SetPasswordRequest,
    responses((status = NO_CONTENT)),
)]
pub async fn set_password(
    State(state): State<AppState>,
    user: CurrentUser,
    ValidatedJson(request): ValidatedJson<SetPasswordRequest>,
) -> ApiResult<StatusCode> {
    authorize_password_change(&state.pool, &user, request.current_password).await?;
    let password_hash = hash_password(request.password).await?;

    // The UPDATE waits for concurrent sign-ins and password changes, so the next statement sees
    // the sessions that they created or revoked.
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        user.id,
        password_hash
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query_scalar!(
        "WITH revoked AS (DELETE FROM sessions WHERE user_id = $1 AND id <> $2)
         SELECT id FROM sessions WHERE id = $2",
        user.id,
        user.session_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::SessionRevoked)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

pub async fn load_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, email AS "email!", display_name, password_hash IS NOT NULL AS "has_password!"
           FROM users WHERE id = $1 AND email IS NOT NULL"#,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::SessionRevoked)
}

async fn authorize_password_change(
    pool: &PgPool,
    user: &CurrentUser,
    current_password: Option<String>,
) -> ApiResult<()> {
    let credentials = sqlx::query!(
        r#"SELECT password_hash,
                  is_from_magic_link AND sessions.created_at > now() - make_interval(mins => $2)
                      AS "can_reset_password!"
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.id = $1"#,
        user.session_id,
        PASSWORD_RESET_MINUTES,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::SessionRevoked)?;
    if credentials.password_hash.is_none() || credentials.can_reset_password {
        return Ok(());
    }

    let current_password = current_password
        .ok_or_else(|| ApiError::invalid_field("currentPassword", FieldCode::Required))?;
    let attempt = async {
        let is_correct = verify_password(current_password, credentials.password_hash).await?;
        is_correct.then_some(()).ok_or(ApiError::WrongPassword)
    };
    limit_failures(pool, &[PASSWORD_FAILURES.select_counter(user.id)], attempt).await
}
