//! The report routes.

use axum::Json;
use axum::extract::{Path, Query, State};
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use garde::Validate;
use sqlx::PgConnection;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::file_name::{format_content_disposition, format_file_name};
use super::job::RenderReportJob;
use super::model::TemplateField;
use super::queries::{
    find_template, load_assignees, load_export_scope, load_report_row, load_report_rows,
};
use super::selection::Selection;
use super::types::{
    PhotoQuality, ReportFormat, ReportListQuery, ReportPreview, ReportPreviewRequest,
    ReportRequest, ReportRow,
};
use crate::auth::{Tenant, TenantHeader};
use crate::error::{ApiError, ApiResult, FieldCode, Limit};
use crate::http::ValidatedJson;
use crate::jobs::enqueue_job;
use crate::organizations::{Permission, require_permission};
use crate::state::AppState;

/// Per user, so that one user's backlog cannot hold up everyone's exports.
const UNFINISHED_REPORT_LIMIT: Limit = Limit {
    name: "max_unfinished_reports",
    value: 10,
};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_report, list_reports))
        .routes(routes!(preview_report))
        .routes(routes!(get_report))
        .routes(routes!(download_report))
        .routes(routes!(retry_report))
        .merge(super::archive::create_routes())
        .merge(super::verification_page::create_routes())
}

/// Queues a report of an event. Poll it until its status is `done` or `failed`.
#[utoipa::path(post, path = "/reports", tag = "reports", params(TenantHeader),
    request_body = ReportRequest, responses((status = CREATED, body = ReportRow)))]
async fn create_report(
    tenant: Tenant,
    ValidatedJson(request): ValidatedJson<ReportRequest>,
) -> ApiResult<(StatusCode, Json<ReportRow>)> {
    // Counting comes before the write transaction, whose lock would make sync wait.
    let mut transaction = tenant.begin_read().await?;
    let scope = load_export_scope(&mut transaction, request.event_id).await?;
    let template = find_template(&mut transaction, request.template_id)
        .await?
        .ok_or_else(|| ApiError::invalid_field("templateId", FieldCode::Invalid))?;
    let counts = Selection::new(request.event_id, &request.filters, scope.time_zone)
        .check_limits(
            &mut transaction,
            template.fields.contains(&TemplateField::Photos),
        )
        .await?;
    transaction.commit().await?;

    let mut transaction = tenant.begin_write().await?;
    let report_id = sqlx::query_scalar!(
        "INSERT INTO report_jobs (project_id, event_id, format, template_id, template_name, filters,
             summary, photo_quality, file_name, record_count, photo_count)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         RETURNING id",
        scope.event.project_id,
        request.event_id,
        request.format as ReportFormat,
        template.id,
        template.name,
        sqlx::types::Json(&request.filters) as _,
        request.summary,
        request.photo_quality as PhotoQuality,
        format_file_name(&scope, request.format.get_extension()),
        counts.record_count,
        counts.photo_count,
    )
    .fetch_one(&mut *transaction)
    .await?;
    enqueue_report(&mut transaction, report_id).await?;
    let report = load_report_row(&mut transaction, report_id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(report)))
}

/// Counts what a report with these filters would hold, and what the server may still lack.
#[utoipa::path(post, path = "/reports/preview", tag = "reports", params(TenantHeader),
    request_body = ReportPreviewRequest, responses((status = OK, body = ReportPreview)))]
async fn preview_report(
    tenant: Tenant,
    ValidatedJson(request): ValidatedJson<ReportPreviewRequest>,
) -> ApiResult<Json<ReportPreview>> {
    let mut transaction = tenant.begin_read().await?;
    let scope = load_export_scope(&mut transaction, request.event_id).await?;
    let counts = Selection::new(request.event_id, &request.filters, scope.time_zone)
        .count_rows(&mut transaction)
        .await?;
    Ok(Json(ReportPreview {
        record_count: counts.record_count,
        photo_count: counts.photo_count,
        outstanding_photo_count: counts.outstanding_photo_count,
        assignees: load_assignees(&mut transaction, request.event_id).await?,
    }))
}

/// Lists the reports of the projects that the user sees, newest first.
#[utoipa::path(get, path = "/reports", tag = "reports", params(TenantHeader, ReportListQuery),
    responses((status = OK, body = Vec<ReportRow>)))]
async fn list_reports(
    tenant: Tenant,
    Query(query): Query<ReportListQuery>,
) -> ApiResult<Json<Vec<ReportRow>>> {
    query.validate()?;
    let mut transaction = tenant.begin_read().await?;
    Ok(Json(
        load_report_rows(&mut transaction, None, &query).await?,
    ))
}

/// Returns a report's status and progress.
#[utoipa::path(get, path = "/reports/{id}", tag = "reports",
    params(TenantHeader, ("id" = Uuid, Path)), responses((status = OK, body = ReportRow)))]
async fn get_report(tenant: Tenant, Path(id): Path<Uuid>) -> ApiResult<Json<ReportRow>> {
    let mut transaction = tenant.begin_read().await?;
    Ok(Json(load_report_row(&mut transaction, id).await?))
}

/// Streams a report's file. A report that is not `done` has none, and is `not_found`.
#[utoipa::path(get, path = "/reports/{id}/file", tag = "reports",
    params(TenantHeader, ("id" = Uuid, Path)),
    responses((status = OK, description = "The file.", content(
        ("application/pdf"),
        ("application/vnd.openxmlformats-officedocument.presentationml.presentation"),
        ("application/vnd.openxmlformats-officedocument.wordprocessingml.document"),
        ("application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"),
    ))))]
async fn download_report(
    State(state): State<AppState>,
    tenant: Tenant,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let mut transaction = tenant.begin_read().await?;
    let report = sqlx::query!(
        r#"SELECT file_key AS "file_key!", file_name, format AS "format: ReportFormat"
           FROM report_jobs WHERE id = $1 AND status = 'done'"#,
        id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    transaction.commit().await?;

    let file = state.storage.open(&report.file_key).await?;
    let headers = [
        (
            header::CONTENT_TYPE,
            report.format.get_media_type().to_owned(),
        ),
        (header::CONTENT_LENGTH, file.byte_size.to_string()),
        (
            header::CONTENT_DISPOSITION,
            format_content_disposition(&report.file_name),
        ),
    ];
    Ok((headers, file.body))
}

/// Queues a failed report again, with the user as its requester. Any other report is unchanged.
#[utoipa::path(post, path = "/reports/{id}/retry", tag = "reports",
    params(TenantHeader, ("id" = Uuid, Path)), responses((status = OK, body = ReportRow)))]
async fn retry_report(tenant: Tenant, Path(id): Path<Uuid>) -> ApiResult<Json<ReportRow>> {
    let mut transaction = tenant.begin_write().await?;
    require_permission(&mut transaction, Permission::ReportExport).await?;
    let update = sqlx::query!(
        "UPDATE report_jobs SET status = 'queued', error_code = NULL, requested_by = $2
         WHERE id = $1 AND status = 'failed'",
        id,
        tenant.user_id
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() == 1 {
        enqueue_report(&mut transaction, id).await?;
    }
    let report = load_report_row(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(Json(report))
}

/// Queues the job of a report that this transaction has just marked as queued.
async fn enqueue_report(transaction: &mut PgConnection, report_id: Uuid) -> ApiResult<()> {
    let unfinished_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM report_jobs
           WHERE requested_by = get_current_user_id() AND status IN ('queued', 'running')"#
    )
    .fetch_one(&mut *transaction)
    .await?;
    if unfinished_count as u64 > UNFINISHED_REPORT_LIMIT.value {
        return Err(ApiError::RateLimited(UNFINISHED_REPORT_LIMIT));
    }
    Ok(enqueue_job(transaction, &RenderReportJob { report_id }).await?)
}
