//! The synced rows as the API returns them.
//!
//! They deserialize from column names, which is how stored mutation results hold them.

use std::collections::BTreeMap;

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::markup::Shape;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "project_status", rename_all = "lowercase")]
pub enum ProjectStatus {
    Active,
    Archived,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "event_status", rename_all = "lowercase")]
pub enum EventStatus {
    Open,
    Closed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "severity", rename_all = "lowercase")]
pub enum Severity {
    Low,
    Medium,
    High,
}

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "finding_status", rename_all = "camelCase")]
pub enum FindingStatus {
    #[default]
    Open,
    Fixed,
    Verified,
    NoAction,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "location_source", rename_all = "lowercase")]
pub enum LocationSource {
    Gps,
    Manual,
    None,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "capture_source", rename_all = "lowercase")]
pub enum CaptureSource {
    Camera,
    Gallery,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "audit_action", rename_all = "camelCase")]
pub enum AuditAction {
    Create,
    Edit,
    Delete,
    Restore,
    AiAccept,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct Project {
    pub id: Uuid,
    pub org_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub client: Option<String>,
    #[schema(required)]
    pub description: Option<String>,
    pub status: ProjectStatus,
    pub member_ids: Vec<Uuid>,
    pub created_by: Uuid,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct Event {
    pub id: Uuid,
    pub org_id: Uuid,
    pub project_id: Uuid,
    pub title: String,
    #[schema(required)]
    pub site_name: Option<String>,
    pub start_date: NaiveDate,
    #[schema(required)]
    pub end_date: Option<NaiveDate>,
    pub status: EventStatus,
    pub assignee_ids: Vec<Uuid>,
    #[schema(required)]
    pub previous_event_id: Option<Uuid>,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct Evidence {
    pub id: Uuid,
    pub org_id: Uuid,
    pub project_id: Uuid,
    pub event_id: Uuid,
    pub author_id: Uuid,
    /// Counts from 1 within the project, in order of receipt.
    pub record_number: i32,
    pub title: String,
    #[schema(required)]
    pub category: Option<String>,
    pub description: String,
    #[schema(required)]
    pub severity: Option<Severity>,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    #[schema(required)]
    pub accuracy_m: Option<f64>,
    pub location_source: LocationSource,
    pub is_location_mocked: bool,
    pub captured_at: DateTime<Utc>,
    pub received_at: DateTime<Utc>,
    pub ai_improved: bool,
    pub status: FindingStatus,
    #[schema(required)]
    pub owner_id: Option<Uuid>,
    #[schema(required)]
    pub due_date: Option<NaiveDate>,
    #[schema(required)]
    pub previous_evidence_id: Option<Uuid>,
    /// The id of the finding's first record.
    pub finding_id: Uuid,
    /// A finding's latest record is the undeleted one with the greatest `inspectionOrder`, then `id`.
    pub inspection_order: i64,
    pub deleted: bool,
    pub version: i32,
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all(serialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
pub struct Photo {
    pub id: Uuid,
    pub org_id: Uuid,
    pub project_id: Uuid,
    pub evidence_id: Uuid,
    pub width: i32,
    pub height: i32,
    pub sha256: String,
    pub byte_size: i32,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    #[schema(required)]
    pub accuracy_m: Option<f64>,
    pub is_location_mocked: bool,
    pub taken_at: DateTime<Utc>,
    pub capture_source: CaptureSource,
    #[schema(required)]
    pub caption: Option<String>,
    #[schema(value_type = Vec<Shape>)]
    pub markup: Json<Vec<Shape>>,
    pub deleted: bool,
    #[schema(required)]
    pub uploaded_at: Option<DateTime<Utc>>,
    pub has_variants: bool,
    /// Changes with `caption`, `markup` and `deleted`, not with `uploadedAt` or `hasVariants`.
    pub version: i32,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEntry {
    pub id: Uuid,
    pub org_id: Uuid,
    pub project_id: Uuid,
    pub evidence_id: Uuid,
    #[schema(required)]
    pub photo_id: Option<Uuid>,
    pub user_id: Uuid,
    pub action: AuditAction,
    pub at: DateTime<Utc>,
    /// The edit was not applied: `after` holds its values and `before` the server's.
    pub is_conflict: bool,
    /// Keyed by field name. Empty for `create`.
    #[schema(value_type = BTreeMap<String, FieldChange>)]
    pub diff: Json<BTreeMap<String, FieldChange>>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct FieldChange {
    pub before: serde_json::Value,
    pub after: serde_json::Value,
}
