//! Reading and publishing versions of the terms.

use axum::Json;
use axum::extract::{Path, Query, State};
use axum::http::{HeaderMap, header};
use axum::response::IntoResponse;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::translations::{TermsTranslation, list_translations};
use crate::auth::{CurrentUser, Tenant, TenantHeader};
use crate::error::{ApiError, ApiResult};
use crate::http::ValidatedJson;
use crate::http::openapi::BinaryFile;
use crate::http::text::deserialize_trimmed;
use crate::language::Language;
use crate::organizations::load_organization;
use crate::reports::model::Labels;
use crate::reports::pdf::render_terms_pdf;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Terms {
    pub id: Uuid,
    /// Null for the server's default terms.
    #[schema(required)]
    pub org_id: Option<Uuid>,
    pub version: String,
    /// Plain text. Blank lines separate paragraphs, and a line that starts with `# ` is a heading.
    pub body: String,
    /// `body` in other languages. Empty for an organization's own terms.
    pub translations: Vec<TermsTranslation>,
    pub published_at: DateTime<Utc>,
    /// Whether the user has accepted this version.
    pub accepted: bool,
}

/// Returns the version that applies to the user: without `X-Org-Id`, the server's default.
#[utoipa::path(
    get, path = "/terms/current", tag = "terms",
    params(("X-Org-Id" = Option<Uuid>, Header, nullable = false)),
    responses((status = OK, body = Terms)),
)]
pub async fn get_current_terms(user: CurrentUser, headers: HeaderMap) -> ApiResult<Json<Terms>> {
    let mut transaction = match TenantHeader::parse(&headers)? {
        Some(header) => user.select_tenant(header.org_id).begin_read().await?,
        None => user.begin_transaction().await?,
    };
    let terms_id = find_current_terms_id(&mut transaction).await?;
    load_terms(&mut transaction, terms_id).await.map(Json)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct TermsPdfQuery {
    /// Selects a translation. It is ignored if the version has none in this language.
    #[param(nullable = false)]
    language: Option<Language>,
}

/// Returns a version as a PDF file.
#[utoipa::path(
    get, path = "/terms/{id}/pdf", tag = "terms", params(TermsPdfQuery),
    responses((status = OK, body = BinaryFile, content_type = "application/pdf")),
)]
pub async fn get_terms_pdf(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(query): Query<TermsPdfQuery>,
) -> ApiResult<impl IntoResponse> {
    let mut transaction = user.begin_transaction().await?;
    let terms = load_terms(&mut transaction, id).await?;
    transaction.commit().await?;
    let mut translations = terms.translations.iter();
    let translation = translations.find(|translation| Some(translation.language) == query.language);
    let (labels, body) = match translation {
        Some(translation) => (
            Labels::new(translation.language, Tz::UTC),
            translation.body.to_owned(),
        ),
        None => (load_labels(&user, &terms).await?, terms.body),
    };

    let pdf = tokio::task::spawn_blocking(move || {
        render_terms_pdf(
            &state.fonts,
            &labels,
            &terms.version,
            terms.published_at,
            &body,
        )
    })
    .await?
    .map_err(ApiError::internal)?;
    Ok(([(header::CONTENT_TYPE, "application/pdf")], pdf))
}

/// The default terms are in English. An organization's follow its report language and time zone.
async fn load_labels(user: &CurrentUser, terms: &Terms) -> ApiResult<Labels> {
    let Some(org_id) = terms.org_id else {
        return Ok(Labels::new(Language::English, Tz::UTC));
    };
    let mut transaction = user.select_tenant(org_id).begin_read().await?;
    let organization = load_organization(&mut transaction).await?;
    let time_zone = organization.time_zone.parse().map_err(ApiError::internal)?;
    Ok(Labels::new(organization.report_language, time_zone))
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PublishTermsRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 40))]
    version: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 100_000))]
    body: String,
}

/// Publishes a version, which every member must then accept. Needs `member.manage`.
#[utoipa::path(
    post, path = "/terms", tag = "terms", params(TenantHeader),
    request_body = PublishTermsRequest,
    responses((status = OK, body = Terms)),
)]
pub async fn publish_terms(
    tenant: Tenant,
    ValidatedJson(request): ValidatedJson<PublishTermsRequest>,
) -> ApiResult<Json<Terms>> {
    let mut transaction = tenant.begin_write().await?;
    let terms_id = sqlx::query_scalar!(
        "INSERT INTO terms_versions (org_id, version, body) VALUES ($1, $2, $3) RETURNING id",
        tenant.org_id,
        request.version,
        request.body.replace("\r\n", "\n"),
    )
    .fetch_one(&mut *transaction)
    .await?;
    let terms = load_terms(&mut transaction, terms_id).await?;
    transaction.commit().await?;
    Ok(Json(terms))
}

pub async fn find_current_terms_id(transaction: &mut PgConnection) -> ApiResult<Uuid> {
    let terms_id = sqlx::query_scalar!(
        "SELECT id FROM terms_versions
         WHERE org_id = get_current_org_id() OR org_id IS NULL
         ORDER BY org_id NULLS LAST, published_at DESC
         LIMIT 1",
    )
    .fetch_one(transaction)
    .await?;
    Ok(terms_id)
}

pub async fn load_terms(transaction: &mut PgConnection, terms_id: Uuid) -> ApiResult<Terms> {
    let row = sqlx::query!(
        r#"SELECT id, org_id, version, body, published_at,
                  EXISTS (
                      SELECT FROM terms_acceptances
                      WHERE terms_version_id = $1 AND user_id = get_current_user_id()
                  ) AS "accepted!"
           FROM terms_versions WHERE id = $1"#,
        terms_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(Terms {
        translations: list_translations(row.org_id, &row.version),
        id: row.id,
        org_id: row.org_id,
        version: row.version,
        body: row.body,
        published_at: row.published_at,
        accepted: row.accepted,
    })
}
