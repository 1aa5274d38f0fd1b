//! The layers around every route.

use std::time::Duration;

use axum::Router;
use axum::body::to_bytes;
use axum::extract::{DefaultBodyLimit, Request};
use axum::http::{HeaderValue, StatusCode, header};
use axum::middleware::map_response;
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::{AllowHeaders, AllowMethods, CorsLayer};
use tower_http::request_id::{
    MakeRequestUuid, PropagateRequestIdLayer, RequestId, SetRequestIdLayer,
};
use tower_http::timeout::{RequestBodyTimeoutLayer, TimeoutLayer};
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};

use super::json::JSON_BODY_LIMIT;
use crate::config::Config;
use crate::error::ApiError;
use crate::state::AppState;

/// Long enough to upload the largest photo on a slow mobile connection.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(10 * 60);
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const CORS_MAX_AGE: Duration = Duration::from_secs(60 * 60);
const MAX_REJECTION_BYTES: usize = 4096;

/// A request passes through the layers from last to first.
pub fn apply_middleware(router: Router<AppState>, config: &Config) -> Router<AppState> {
    router
        .layer(DefaultBodyLimit::max(JSON_BODY_LIMIT.value as usize))
        .layer(RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT))
        .layer(TimeoutLayer::with_status_code(
            StatusCode::SERVICE_UNAVAILABLE,
            REQUEST_TIMEOUT,
        ))
        .layer(CatchPanicLayer::new())
        .layer(map_response(convert_rejection))
        .layer(map_response(add_default_headers))
        .layer(create_cors_layer(config))
        .layer(
            TraceLayer::new_for_http()
                .make_span_with(create_request_span)
                .on_response(DefaultOnResponse::new().level(Level::INFO))
                .on_failure(()),
        )
        .layer(PropagateRequestIdLayer::x_request_id())
        .layer(SetRequestIdLayer::x_request_id(MakeRequestUuid))
}

fn create_cors_layer(config: &Config) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(config.cors_origins.clone())
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([header::CONTENT_DISPOSITION])
        .max_age(CORS_MAX_AGE)
}

/// Records neither the query nor any other header, since they may hold secrets.
fn create_request_span(request: &Request) -> Span {
    let request_id = request
        .extensions()
        .get::<RequestId>()
        .and_then(|id| id.header_value().to_str().ok());
    // At the error level, so that errors keep their request id under any RUST_LOG filter.
    tracing::error_span!(
        "request",
        request_id,
        method = %request.method(),
        path = request.uri().path(),
        user_id = tracing::field::Empty,
    )
}

/// Gives the error body to the plain-text failures of axum's extractors, routing and layers.
async fn convert_rejection(response: Response) -> Response {
    let status = response.status();
    let has_final_body = response
        .headers()
        .get(header::CONTENT_TYPE)
        .is_some_and(|value| value == "application/json" || value == "text/html; charset=utf-8");
    if has_final_body || !(status.is_client_error() || status.is_server_error()) {
        return response;
    }

    let body = to_bytes(response.into_body(), MAX_REJECTION_BYTES).await;
    let message = String::from_utf8_lossy(&body.unwrap_or_default()).into_owned();
    let error = match status {
        StatusCode::NOT_FOUND | StatusCode::METHOD_NOT_ALLOWED => ApiError::NotFound,
        StatusCode::SERVICE_UNAVAILABLE => {
            ApiError::unavailable(format!("request exceeded {REQUEST_TIMEOUT:?}"))
        }
        _ if status.is_client_error() => ApiError::invalid_request(message),
        _ => ApiError::internal(message),
    };
    error.into_response()
}

/// Keeps tokens and tenant data out of HTTP caches unless a handler decides otherwise.
async fn add_default_headers(mut response: Response) -> Response {
    let headers = response.headers_mut();
    headers
        .entry(header::CACHE_CONTROL)
        .or_insert(HeaderValue::from_static("no-store"));
    headers.insert(
        header::X_CONTENT_TYPE_OPTIONS,
        HeaderValue::from_static("nosniff"),
    );
    response
}
