//! Queries that the routes and the loader share. Each takes a tenant transaction.

use chrono::NaiveDate;
use chrono_tz::Tz;
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::TemplateField;
use super::types::{AssigneeSyncStatus, ReportListQuery, ReportRow};
use crate::error::{ApiError, ApiResult};
use crate::organizations::{Organization, Permission, load_organization, require_permission};

const DEFAULT_PAGE_SIZE: i64 = 50;

pub struct EventDetails {
    pub project_id: Uuid,
    pub project_name: String,
    pub client: Option<String>,
    pub title: String,
    pub site_name: Option<String>,
    pub start_date: NaiveDate,
    pub end_date: Option<NaiveDate>,
}

/// An event that the transaction's user may export, and its organization.
pub struct ExportScope {
    pub event: EventDetails,
    pub organization: Organization,
    pub time_zone: Tz,
}

pub struct TemplateSummary {
    pub id: Uuid,
    pub name: String,
    pub fields: Vec<TemplateField>,
}

/// Fails with `PermissionDenied` without `report.export`, and `NotFound` for an invisible event.
pub async fn load_export_scope(
    transaction: &mut PgConnection,
    event_id: Uuid,
) -> ApiResult<ExportScope> {
    require_permission(transaction, Permission::ReportExport).await?;
    let event = sqlx::query_as!(
        EventDetails,
        "SELECT project_id, projects.name AS project_name, client, title, site_name,
                start_date, end_date
         FROM events JOIN projects ON projects.id = project_id
         WHERE events.id = $1",
        event_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    let organization = load_organization(transaction).await?;
    Ok(ExportScope {
        event,
        time_zone: organization.time_zone.parse().map_err(ApiError::internal)?,
        organization,
    })
}

/// Finds the given template, or the oldest if `template_id` is `None`.
pub async fn find_template(
    transaction: &mut PgConnection,
    template_id: Option<Uuid>,
) -> sqlx::Result<Option<TemplateSummary>> {
    sqlx::query_as!(
        TemplateSummary,
        r#"SELECT id, name, fields AS "fields: _" FROM templates
           WHERE $1::uuid IS NULL OR id = $1 ORDER BY created_at LIMIT 1"#,
        template_id
    )
    .fetch_optional(transaction)
    .await
}

pub async fn load_assignees(
    transaction: &mut PgConnection,
    event_id: Uuid,
) -> sqlx::Result<Vec<AssigneeSyncStatus>> {
    sqlx::query_as!(
        AssigneeSyncStatus,
        "SELECT users.id AS user_id, display_name, last_sync_at
         FROM events
         JOIN users ON users.id = ANY (assignee_ids)
         JOIN memberships ON user_id = users.id AND memberships.status = 'active'
         WHERE events.id = $1
         ORDER BY display_name",
        event_id
    )
    .fetch_all(transaction)
    .await
}

pub async fn load_report_row(transaction: &mut PgConnection, id: Uuid) -> ApiResult<ReportRow> {
    let mut rows = load_report_rows(transaction, Some(id), &ReportListQuery::default()).await?;
    rows.pop().ok_or(ApiError::NotFound)
}

/// Loads the visible reports that match `id` and `query`, newest first.
pub async fn load_report_rows(
    transaction: &mut PgConnection,
    id: Option<Uuid>,
    query: &ReportListQuery,
) -> sqlx::Result<Vec<ReportRow>> {
    sqlx::query_as!(
        ReportRow,
        r#"SELECT id, event_id, project_id, format AS "format: _", template_name,
                  filters AS "filters: _", status AS "status: _", progress,
                  error_code AS "error_code: _", warnings AS "warnings: _", file_name, byte_size,
                  record_count, photo_count, requested_by, created_at
           FROM report_jobs
           WHERE org_id = get_current_org_id()
               AND ($1::uuid IS NULL OR id = $1)
               AND ($2::uuid IS NULL OR event_id = $2)
               AND ($3::timestamptz IS NULL OR created_at < $3)
           ORDER BY created_at DESC LIMIT $4"#,
        id,
        query.event_id,
        query.before,
        query.limit.unwrap_or(DEFAULT_PAGE_SIZE),
    )
    .fetch_all(transaction)
    .await
}
