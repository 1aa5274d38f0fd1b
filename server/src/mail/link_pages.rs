//! The pages that emailed links open. A page only passes the link's secret to the app and redeems
//! nothing, because mail scanners open links and run their scripts.

use askama::Template;
use axum::http::HeaderMap;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::translations::Translator;
use crate::auth::generate_token;
use crate::error::ApiResult;
use crate::http::page::{create_page_response, get_preferred_language};
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_sign_in_page))
        .routes(routes!(get_join_page))
}

/// A page whose button opens `pinproof://sign-in` with the token in the URL's fragment.
#[utoipa::path(
    get, path = "/open/sign-in", tag = "pages", security(()),
    responses((status = OK, body = String, content_type = "text/html")),
)]
async fn get_sign_in_page(headers: HeaderMap) -> ApiResult<Response> {
    render_page(&headers, "sign-in-page", "pinproof://sign-in")
}

/// A page whose button opens `pinproof://join` with the code in the URL's fragment.
#[utoipa::path(
    get, path = "/open/join", tag = "pages", security(()),
    responses((status = OK, body = String, content_type = "text/html")),
)]
async fn get_join_page(headers: HeaderMap) -> ApiResult<Response> {
    render_page(&headers, "join-page", "pinproof://join")
}

#[derive(Template)]
#[template(path = "mail/link_page.html")]
struct LinkPage<'a> {
    translator: Translator<'a>,
    app_url: &'a str,
    nonce: &'a str,
}

fn render_page(
    headers: &HeaderMap,
    message_id: &'static str,
    app_url: &str,
) -> ApiResult<Response> {
    let language = get_preferred_language(headers);
    let nonce = generate_token();
    let page = LinkPage {
        translator: Translator {
            language,
            message_id,
            arguments: &[],
        },
        app_url,
        nonce: &nonce,
    };
    create_page_response(&page, &nonce)
}
