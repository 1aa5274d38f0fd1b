use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use sqlx::PgPool;
use uuid::Uuid;

use super::tenant::{Tenant, begin_as_user};
use crate::database::Transaction;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The user of a request's access token. The session is read on every request, so revoking it
/// takes effect at once.
#[derive(Clone)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pool: PgPool,
}

impl CurrentUser {
    pub async fn authenticate(state: &AppState, access_token: &str) -> ApiResult<Self> {
        let session_id = state
            .token_keys
            .decode_access_token(access_token)?
            .session_id;
        let id = sqlx::query_scalar!(
            "SELECT user_id FROM sessions WHERE id = $1 AND expires_at > now()",
            session_id,
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ApiError::SessionRevoked)?;

        tracing::Span::current().record("user_id", tracing::field::display(id));
        Ok(Self {
            id,
            session_id,
            pool: state.pool.clone(),
        })
    }

    /// Membership is checked when the tenant begins a transaction.
    pub fn select_tenant(&self, org_id: Uuid) -> Tenant {
        Tenant::new(self.pool.clone(), self.id, org_id)
    }

    /// Begins a transaction under row-level security, with no organization selected.
    pub async fn begin_transaction(&self) -> ApiResult<Transaction> {
        begin_as_user(&self.pool, self.id, "READ WRITE", "").await
    }
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let (_, access_token) = parts
            .headers
            .get(AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.split_once(' '))
            .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("Bearer"))
            .ok_or(ApiError::Unauthenticated)?;
        Self::authenticate(state, access_token).await
    }
}
