//! The public page that a report's QR code opens. See docs/verification.md.

use askama::Template;
use axum::extract::{Path, State};
use axum::http::{HeaderMap, StatusCode};
use axum::response::Response;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::PgPool;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::Labels;
use crate::auth::generate_token;
use crate::error::{ApiError, ApiResult};
use crate::http::page::{create_page_response, get_preferred_language};
use crate::language::Language;
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_verification_page))
}

struct IssuedReport {
    issuer_name: String,
    issued_at: DateTime<Utc>,
    sha256: String,
    language: Language,
    time_zone: String,
}

#[derive(Template)]
#[template(path = "verification/page.html")]
struct VerificationPage<'a> {
    labels: Labels,
    report: Option<IssuedReport>,
    nonce: &'a str,
}

/// A page that shows a report's issuer, time and SHA-256, and checks a file in the browser.
#[utoipa::path(
    get, path = "/verify/{id}", tag = "pages", security(()), params(("id" = Uuid, Path)),
    responses(
        (status = OK, body = String, content_type = "text/html"),
        (status = NOT_FOUND, description = "No finished report has this id.", body = String,
            content_type = "text/html"),
    ),
)]
async fn get_verification_page(
    State(state): State<AppState>,
    headers: HeaderMap,
    // A string, so that a link that was cut short also gets the page and not an error body.
    Path(id): Path<String>,
) -> ApiResult<(StatusCode, Response)> {
    let report = find_issued_report(&state.pool, id.parse().ok()).await?;
    let (status, language, time_zone) = match &report {
        Some(report) => {
            let time_zone = report.time_zone.parse().map_err(ApiError::internal)?;
            (StatusCode::OK, report.language, time_zone)
        }
        None => (
            StatusCode::NOT_FOUND,
            get_preferred_language(&headers),
            Tz::UTC,
        ),
    };
    let nonce = generate_token();
    let page = VerificationPage {
        labels: Labels::new(language, time_zone),
        report,
        nonce: &nonce,
    };
    Ok((status, create_page_response(&page, &nonce)?))
}

/// Runs as the owner: knowing the id is the only authorization.
async fn find_issued_report(pool: &PgPool, id: Option<Uuid>) -> sqlx::Result<Option<IssuedReport>> {
    sqlx::query_as!(
        IssuedReport,
        r#"SELECT issuer_name AS "issuer_name!", issued_at AS "issued_at!", file_sha256 AS "sha256!",
                  report_language AS "language: _", time_zone
           FROM report_jobs JOIN organizations ON organizations.id = org_id
           WHERE report_jobs.id = $1 AND status = 'done'"#,
        id
    )
    .fetch_optional(pool)
    .await
}
