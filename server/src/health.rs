//! Probes for load balancers and container platforms.

use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_health))
        .routes(routes!(check_readiness))
}

/// Reports that the process is running.
#[utoipa::path(get, path = "/health", tag = "operations", security(()), responses((status = OK)))]
async fn check_health() -> StatusCode {
    StatusCode::OK
}

/// Reports whether the database answers.
#[utoipa::path(get, path = "/ready", tag = "operations", security(()), responses((status = OK)))]
async fn check_readiness(State(state): State<AppState>) -> ApiResult<StatusCode> {
    // The pool pings a connection before it hands it out.
    state.pool.acquire().await.map_err(ApiError::unavailable)?;
    Ok(StatusCode::OK)
}
