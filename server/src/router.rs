//! The routes of every feature, from which both the router and the OpenAPI document are built.

use axum::Router;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::http::middleware::apply_middleware;
use crate::http::openapi::{ApiDocument, complete_responses};
use crate::state::AppState;

fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(crate::auth::create_routes())
        .merge(crate::health::create_routes())
        .merge(crate::templates::create_routes())
        .merge(crate::live_updates::create_routes())
        .merge(crate::mail::create_routes())
        .merge(crate::organizations::create_routes())
        .merge(crate::photos::create_routes())
        .merge(crate::reports::create_routes())
        .merge(crate::sync::create_routes())
        .merge(crate::terms::create_routes())
        .merge(crate::text_suggestions::create_routes())
}

pub fn create_router(state: AppState) -> Router {
    apply_middleware(create_routes().into(), &state.config).with_state(state)
}

pub fn create_openapi() -> utoipa::openapi::OpenApi {
    let mut document = create_routes().into_openapi();
    complete_responses(&mut document);
    document
}
