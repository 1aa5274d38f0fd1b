//! An event's original data as one streamed ZIP file. See docs/verification.md.

mod contents;
mod files;
mod zip_stream;

use axum::body::Body;
use axum::extract::{Path, State};
use axum::http::header;
use axum::response::IntoResponse;
use chrono::Utc;
use tokio::task::spawn_blocking;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::file_name::{format_content_disposition, format_file_name};
use super::model::Labels;
use super::queries::load_export_scope;
use crate::auth::{Tenant, TenantHeader};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(download_archive))
}

/// Streams an event's original photos, records, history and manifest. Needs `report.export`.
#[utoipa::path(get, path = "/events/{id}/archive", tag = "reports",
    params(TenantHeader, ("id" = Uuid, Path)),
    responses((status = OK, description = "The file.", content_type = "application/zip")))]
async fn download_archive(
    State(state): State<AppState>,
    tenant: Tenant,
    Path(event_id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let mut transaction = tenant.begin_snapshot().await?;
    let scope = load_export_scope(&mut transaction, event_id).await?;
    let contents = contents::load_contents(&mut transaction, event_id).await?;
    transaction.commit().await?;

    let labels = Labels::new(scope.organization.report_language, scope.time_zone);
    let local_time = labels.convert_to_local_time(Utc::now());
    let (project_name, event_title) = (&scope.event.project_name, &scope.event.title);
    let readme = format!(
        "{project_name} – {event_title}\n\n{}\n",
        labels.get_text("archive-readme")
    );
    let files = spawn_blocking(move || files::list_files(&contents, readme))
        .await
        .map_err(ApiError::internal)?;
    let stream = zip_stream::stream_zip(state.storage, files, local_time)?;

    let disposition = format_content_disposition(&format_file_name(&scope, "zip"));
    let headers = [
        (header::CONTENT_TYPE, "application/zip".to_owned()),
        (header::CONTENT_DISPOSITION, disposition),
    ];
    Ok((headers, Body::from_stream(stream)))
}
