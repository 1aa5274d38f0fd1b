//! Sign-in by an emailed link or code, which also creates an account and recovers one.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::sessions::SignInMethod;
use super::sign_in::{MAX_DEVICE_NAME_LENGTH, Session, sign_in_user};
use super::{TokenKeys, TypedCode, generate_token};
use crate::error::{ApiError, ApiResult};
use crate::http::text::deserialize_trimmed;
use crate::http::{ClientAddress, ValidatedJson};
use crate::language::Language;
use crate::mail::{EmailAddress, SignInEmail};
use crate::rate_limits::{CODE_FAILURES, FAILURES_PER_CLIENT, MAGIC_LINKS, limit_failures};
use crate::state::AppState;

const LINK_LIFETIME_MINUTES: i32 = 15;

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct MagicLinkRequest {
    email: EmailAddress,
    /// The device's BCP 47 language tag, which selects the language of the email.
    language: Option<String>,
}

/// Emails a sign-in link and code, whether or not the address has an account.
#[utoipa::path(
    post, path = "/auth/magic", tag = "auth", security(()),
    request_body = MagicLinkRequest,
    responses((status = NO_CONTENT)),
)]
pub async fn send_magic_link(
    State(state): State<AppState>,
    client_address: ClientAddress,
    ValidatedJson(request): ValidatedJson<MagicLinkRequest>,
) -> ApiResult<StatusCode> {
    // A link counts against the client until it is redeemed, which bounds unsolicited mail.
    let counters = [
        FAILURES_PER_CLIENT.select_counter(client_address),
        MAGIC_LINKS.select_counter(request.email.as_str()),
    ];
    for counter in &counters {
        counter.add_attempts(&state.pool, 1).await?;
    }

    let result = issue_magic_link(&state, request).await;
    if result.is_err() {
        for counter in &counters {
            counter.refund_attempt(&state.pool).await?;
        }
    }
    result.map(|()| StatusCode::NO_CONTENT)
}

/// Holds either `token`, or `email` and `code`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RedeemRequest {
    token: Option<String>,
    email: Option<EmailAddress>,
    code: Option<TypedCode>,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, max = MAX_DEVICE_NAME_LENGTH))]
    device_name: String,
}

/// Signs in with the link's token or the typed code, and creates the account if there is none.
#[utoipa::path(
    post, path = "/auth/magic/redeem", tag = "auth", security(()),
    request_body = RedeemRequest,
    responses((status = OK, body = Session)),
)]
pub async fn redeem_magic_link(
    State(state): State<AppState>,
    client_address: ClientAddress,
    ValidatedJson(request): ValidatedJson<RedeemRequest>,
) -> ApiResult<Json<Session>> {
    let mut counters = vec![FAILURES_PER_CLIENT.select_counter(client_address)];
    match (&request.token, &request.email, &request.code) {
        (Some(_), None, None) => {}
        (None, Some(email), Some(_)) => counters.push(CODE_FAILURES.select_counter(email.as_str())),
        _ => {
            return Err(ApiError::invalid_request(
                "expected either token, or email and code",
            ));
        }
    }

    let session =
        limit_failures(&state.pool, &counters, sign_in_with_link(&state, &request)).await?;
    // Refunds the attempt that send_magic_link counted.
    FAILURES_PER_CLIENT
        .select_counter(client_address)
        .refund_attempt(&state.pool)
        .await?;
    Ok(Json(session))
}

/// Earlier links stay valid, because emails can arrive late and out of order.
async fn issue_magic_link(state: &AppState, request: MagicLinkRequest) -> ApiResult<()> {
    let token = generate_token();
    let code = TypedCode::generate();
    sqlx::query!(
        "INSERT INTO magic_links (token_hash, email, code_hash, expires_at)
         VALUES ($1, $2, $3, now() + make_interval(mins => $4))",
        state.token_keys.hash_secret(&token),
        request.email.as_str(),
        state.token_keys.hash_secret(code.as_str()),
        LINK_LIFETIME_MINUTES,
    )
    .execute(&state.pool)
    .await?;

    let email = SignInEmail {
        language: request
            .language
            .as_deref()
            .map(Language::from_tag)
            .unwrap_or_default(),
        token: &token,
        code: &code,
        lifetime_minutes: LINK_LIFETIME_MINUTES,
    };
    email.send(state, request.email).await
}

async fn sign_in_with_link(state: &AppState, request: &RedeemRequest) -> ApiResult<Session> {
    let keys = &state.token_keys;
    let mut transaction = state.pool.begin().await?;
    let email = consume_magic_links(&mut transaction, keys, request).await?;
    // DO NOTHING would return no row for an existing user.
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
         RETURNING id",
        email,
    )
    .fetch_one(&mut *transaction)
    .await?;

    let method = SignInMethod::MagicLink;
    let session = sign_in_user(
        &mut transaction,
        keys,
        user_id,
        &request.device_name,
        method,
    )
    .await?;
    transaction.commit().await?;
    Ok(session)
}

/// Deletes every link of the address whose token or code matches, and returns the address.
async fn consume_magic_links(
    transaction: &mut PgConnection,
    keys: &TokenKeys,
    request: &RedeemRequest,
) -> ApiResult<String> {
    sqlx::query_scalar!(
        "DELETE FROM magic_links
         WHERE email IN (
             SELECT email FROM magic_links
             WHERE (token_hash = $1 OR (email = $2 AND code_hash = $3)) AND expires_at > now()
         )
         RETURNING email",
        request.token.as_ref().map(|token| keys.hash_secret(token)),
        request.email.as_ref().map(EmailAddress::as_str),
        request
            .code
            .as_ref()
            .map(|code| keys.hash_secret(code.as_str())),
    )
    .fetch_optional(transaction)
    .await?
    .ok_or(ApiError::InvalidCode)
}
