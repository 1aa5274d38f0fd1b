//! What the server's few public HTML pages share.

use askama::Template;
use axum::http::{HeaderMap, header};
use axum::response::{Html, IntoResponse, Response};

use crate::error::{ApiError, ApiResult};
use crate::language::Language;

pub fn get_preferred_language(headers: &HeaderMap) -> Language {
    headers
        .get(header::ACCEPT_LANGUAGE)
        .and_then(|value| value.to_str().ok()?.split([',', ';']).next())
        .map(Language::from_tag)
        .unwrap_or_default()
}

/// The page can load and send nothing, and runs only the scripts and styles that carry `nonce`.
pub fn create_page_response(page: &impl Template, nonce: &str) -> ApiResult<Response> {
    let policy = format!(
        "default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; \
         frame-ancestors 'none'"
    );
    let html = page.render().map_err(ApiError::internal)?;
    Ok(([(header::CONTENT_SECURITY_POLICY, policy)], Html(html)).into_response())
}
