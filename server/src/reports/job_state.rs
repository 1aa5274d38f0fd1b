//! A report's status changes. They run as the owner, because the requester may have lost access.
//! Each one requires an unfinished report, so a repeated or late attempt changes nothing.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{ReportFilters, ReportWarning};
use super::types::{PhotoQuality, ReportErrorCode, ReportFormat};

pub struct JobParameters {
    pub org_id: Uuid,
    pub event_id: Uuid,
    pub requested_by: Uuid,
    pub template_id: Uuid,
    pub format: ReportFormat,
    pub filters: Json<ReportFilters>,
    pub summary: Option<String>,
    pub photo_quality: PhotoQuality,
}

/// A complete file in storage.
pub struct StoredReport {
    pub file_key: String,
    pub byte_size: u64,
    pub sha256: String,
    pub issuer_name: String,
    pub issued_at: DateTime<Utc>,
    pub record_count: usize,
    pub photo_count: usize,
    pub warnings: Vec<ReportWarning>,
}

/// Returns `None` if the report has already finished. A running report is one whose worker died.
pub async fn mark_running(pool: &PgPool, report_id: Uuid) -> sqlx::Result<Option<JobParameters>> {
    sqlx::query_as!(
        JobParameters,
        r#"UPDATE report_jobs SET status = 'running', progress = 0
           WHERE id = $1 AND status IN ('queued', 'running')
           RETURNING org_id, event_id, requested_by, template_id, format AS "format: _",
               filters AS "filters: _", summary, photo_quality AS "photo_quality: _""#,
        report_id
    )
    .fetch_optional(pool)
    .await
}

pub async fn save_progress(pool: &PgPool, report_id: Uuid, progress: f32) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE report_jobs SET progress = $2 WHERE id = $1 AND status = 'running' AND progress < $2",
        report_id,
        progress
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn mark_done(pool: &PgPool, report_id: Uuid, report: &StoredReport) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE report_jobs
         SET status = 'done', progress = 1, file_key = $2, byte_size = $3, record_count = $4,
             photo_count = $5, warnings = $6, file_sha256 = $7, issuer_name = $8, issued_at = $9
         WHERE id = $1 AND status = 'running'",
        report_id,
        report.file_key,
        report.byte_size as i64,
        report.record_count as i32,
        report.photo_count as i32,
        &report.warnings as &[ReportWarning],
        report.sha256,
        report.issuer_name,
        report.issued_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn mark_failed(
    pool: &PgPool,
    report_id: Uuid,
    error_code: ReportErrorCode,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE report_jobs SET status = 'failed', progress = 0, error_code = $2
         WHERE id = $1 AND status IN ('queued', 'running')",
        report_id,
        error_code as ReportErrorCode
    )
    .execute(pool)
    .await?;
    Ok(())
}
