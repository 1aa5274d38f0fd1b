//! The requests and responses of the report routes.

use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::{ReportFilters, ReportWarning};
use crate::http::text::deserialize_optional_trimmed;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "report_format", rename_all = "lowercase")]
pub enum ReportFormat {
    Pdf,
    Pptx,
    Docx,
    Xlsx,
}

impl ReportFormat {
    pub fn get_extension(self) -> &'static str {
        match self {
            Self::Pdf => "pdf",
            Self::Pptx => "pptx",
            Self::Docx => "docx",
            Self::Xlsx => "xlsx",
        }
    }

    pub fn get_media_type(self) -> &'static str {
        match self {
            Self::Pdf => "application/pdf",
            Self::Pptx => {
                "application/vnd.openxmlformats-officedocument.presentationml.presentation"
            }
            Self::Docx => "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
            Self::Xlsx => "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
        }
    }
}

/// `email` embeds photos at 640 pixels on the long edge, and `print` at 1280.
#[derive(Debug, Clone, Copy, Default, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "photo_quality", rename_all = "lowercase")]
pub enum PhotoQuality {
    Email,
    #[default]
    Print,
}

#[derive(Debug, Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "report_status", rename_all = "lowercase")]
pub enum ReportStatus {
    Queued,
    Running,
    Done,
    Failed,
}

/// Why a report failed.
#[derive(Debug, Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ReportErrorCode {
    /// The matching records were deleted after the request.
    EmptyReport,
    /// Records or photos that arrived after the request took the report past a limit.
    LimitExceeded,
    /// The requester lost `report.export`, the project or the membership.
    PermissionDenied,
    TemplateDeleted,
    /// Every attempt failed. The server log has the cause.
    InternalError,
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ReportRequest {
    pub event_id: Uuid,
    /// Defaults to the organization's oldest template.
    pub template_id: Option<Uuid>,
    pub format: ReportFormat,
    #[serde(default)]
    #[garde(dive)]
    pub filters: ReportFilters,
    #[serde(default, deserialize_with = "deserialize_optional_trimmed")]
    #[garde(length(chars, max = 5_000))]
    pub summary: Option<String>,
    #[serde(default)]
    pub photo_quality: PhotoQuality,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Report)]
pub struct ReportRow {
    pub id: Uuid,
    pub event_id: Uuid,
    pub project_id: Uuid,
    pub format: ReportFormat,
    pub template_name: String,
    #[schema(value_type = ReportFilters)]
    pub filters: Json<ReportFilters>,
    pub status: ReportStatus,
    /// From 0 to 1.
    pub progress: f32,
    #[schema(required)]
    pub error_code: Option<ReportErrorCode>,
    pub warnings: Vec<ReportWarning>,
    pub file_name: String,
    #[schema(required)]
    pub byte_size: Option<i64>,
    /// Of the file once the status is `done`, and at the time of the request before that.
    pub record_count: i32,
    pub photo_count: i32,
    pub requested_by: Uuid,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Default, Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct ReportListQuery {
    pub event_id: Option<Uuid>,
    /// The `createdAt` of the previous page's last report.
    pub before: Option<DateTime<Utc>>,
    /// From 1 to 100; 50 by default.
    #[garde(range(min = 1, max = 100))]
    pub limit: Option<i64>,
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ReportPreviewRequest {
    #[garde(skip)]
    pub event_id: Uuid,
    #[serde(default)]
    #[garde(dive)]
    pub filters: ReportFilters,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportPreview {
    pub record_count: i32,
    /// Uploaded photos, which the report would hold.
    pub photo_count: i32,
    /// Photos of the matching records that a device has yet to upload.
    pub outstanding_photo_count: i32,
    pub assignees: Vec<AssigneeSyncStatus>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssigneeSyncStatus {
    pub user_id: Uuid,
    #[schema(required)]
    pub display_name: Option<String>,
    #[schema(required)]
    pub last_sync_at: Option<DateTime<Utc>>,
}
