//! The writable fields of each entity, with their validation.
//!
//! These types deserialize from API names and serialize to column names for `apply_mutation`.

use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::de::Error;
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::markup::{MAX_SHAPE_COUNT, Shape, check_total_point_count};
use super::rows::{
    CaptureSource, EventStatus, FindingStatus, LocationSource, ProjectStatus, Severity,
};
use crate::http::date_rules::{check_not_before, check_year};
use crate::http::text::{deserialize_optional_trimmed, deserialize_trimmed};

const MAX_NAME_LENGTH: usize = 120;
const MAX_CATEGORY_LENGTH: usize = 60;
const MAX_DESCRIPTION_LENGTH: usize = 5000;
const MAX_CAPTION_LENGTH: usize = 200;
const MAX_USER_COUNT: usize = 10_000;
/// The circumference of the Earth.
const MAX_ACCURACY_M: f64 = 40_000_000.0;
/// A hundred-millionth of a degree is about a millimetre.
const MEASUREMENT_SCALE: f64 = 1e8;

#[derive(Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all(deserialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ProjectData {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    name: String,
    #[serde(default, deserialize_with = "deserialize_optional_trimmed")]
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    client: Option<String>,
    #[serde(default, deserialize_with = "deserialize_optional_trimmed")]
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    description: Option<String>,
    status: ProjectStatus,
    /// User ids. Those of users who are not active members are dropped.
    #[garde(length(max = MAX_USER_COUNT))]
    member_ids: Vec<Uuid>,
}

#[derive(Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all(deserialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct EventData {
    project_id: Uuid,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    title: String,
    #[serde(default, deserialize_with = "deserialize_optional_trimmed")]
    #[garde(length(chars, max = MAX_NAME_LENGTH))]
    site_name: Option<String>,
    #[garde(custom(check_year))]
    start_date: NaiveDate,
    #[garde(inner(custom(check_year), custom(check_not_before(Some(self.start_date)))))]
    end_date: Option<NaiveDate>,
    status: EventStatus,
    /// User ids. Those of users who are not active members are dropped.
    #[garde(length(max = MAX_USER_COUNT))]
    assignee_ids: Vec<Uuid>,
    /// The event that this one follows up, in the same project. An update ignores it.
    previous_event_id: Option<Uuid>,
}

/// An update ignores `capturedAt`, `isLocationMocked`, `previousEvidenceId`, and the location unless
/// it changes from `none` or `manual` to `manual`.
#[derive(Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all(deserialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct EvidenceData {
    event_id: Uuid,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    title: String,
    #[serde(default, deserialize_with = "deserialize_optional_trimmed")]
    #[garde(length(chars, max = MAX_CATEGORY_LENGTH))]
    category: Option<String>,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    description: String,
    severity: Option<Severity>,
    #[serde(default, deserialize_with = "deserialize_measurement")]
    #[garde(range(min = -90.0, max = 90.0))]
    #[garde(custom(check_presence(self.location_source != LocationSource::None)))]
    lat: Option<f64>,
    #[serde(default, deserialize_with = "deserialize_measurement")]
    #[garde(range(min = -180.0, max = 180.0), custom(check_presence(self.lat.is_some())))]
    lng: Option<f64>,
    #[serde(default, deserialize_with = "deserialize_measurement")]
    #[garde(range(min = 0.0, max = MAX_ACCURACY_M))]
    accuracy_m: Option<f64>,
    /// `none` exactly when `lat` and `lng` are null.
    location_source: LocationSource,
    #[serde(default)]
    is_location_mocked: bool,
    #[serde(deserialize_with = "deserialize_timestamp")]
    #[garde(custom(check_year))]
    captured_at: DateTime<Utc>,
    ai_improved: bool,
    #[serde(default)]
    status: FindingStatus,
    /// A user id. It becomes null if it changes to a user who is not an active member.
    owner_id: Option<Uuid>,
    #[garde(inner(custom(check_year)))]
    due_date: Option<NaiveDate>,
    /// The record that this one re-inspects, in the same project.
    previous_evidence_id: Option<Uuid>,
    deleted: bool,
    /// The description before the user accepted a suggestion. It adds an `aiAccept` audit entry.
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    ai_original_text: Option<String>,
}

/// An update changes only `caption`, `markup` and `deleted`.
#[derive(Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all(deserialize = "camelCase"))]
#[schema(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct PhotoData {
    evidence_id: Uuid,
    #[garde(range(min = 1))]
    pub width: u16,
    #[garde(range(min = 1))]
    pub height: u16,
    /// The file's SHA-256 in lowercase hexadecimal.
    #[garde(custom(check_sha256))]
    sha256: String,
    #[garde(range(min = 1))]
    pub byte_size: u64,
    #[serde(default, deserialize_with = "deserialize_measurement")]
    #[garde(range(min = -90.0, max = 90.0))]
    lat: Option<f64>,
    #[serde(default, deserialize_with = "deserialize_measurement")]
    #[garde(range(min = -180.0, max = 180.0), custom(check_presence(self.lat.is_some())))]
    lng: Option<f64>,
    #[serde(default, deserialize_with = "deserialize_measurement")]
    #[garde(range(min = 0.0, max = MAX_ACCURACY_M))]
    accuracy_m: Option<f64>,
    #[serde(default)]
    is_location_mocked: bool,
    #[serde(deserialize_with = "deserialize_timestamp")]
    #[garde(custom(check_year))]
    taken_at: DateTime<Utc>,
    capture_source: CaptureSource,
    #[serde(default, deserialize_with = "deserialize_optional_trimmed")]
    #[garde(length(chars, max = MAX_CAPTION_LENGTH))]
    caption: Option<String>,
    #[serde(default)]
    #[garde(length(max = MAX_SHAPE_COUNT), custom(check_total_point_count), dive)]
    markup: Vec<Shape>,
    deleted: bool,
}

/// Rounds to eight decimals. serde_json may misread the last bit of a longer number, and a value
/// that a device sends back unchanged would then count as an edit.
fn deserialize_measurement<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<f64>, D::Error> {
    let value = Option::<f64>::deserialize(deserializer)?;
    Ok(value.map(|value| (value * MEASUREMENT_SCALE).round() / MEASUREMENT_SCALE))
}

/// Converts to what PostgreSQL stores unchanged: whole microseconds, and no leap second.
fn deserialize_timestamp<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<DateTime<Utc>, D::Error> {
    let time = DateTime::<Utc>::deserialize(deserializer)?;
    DateTime::from_timestamp_micros(time.timestamp_micros())
        .ok_or_else(|| D::Error::custom("time is out of range"))
}

fn check_sha256(digest: &str, _context: &()) -> garde::Result {
    let is_hexadecimal = digest
        .bytes()
        .all(|byte| matches!(byte, b'0'..=b'9' | b'a'..=b'f'));
    check_condition(
        digest.len() == 64 && is_hexadecimal,
        "expected 64 lowercase hexadecimal digits",
    )
}

fn check_presence(is_expected: bool) -> impl FnOnce(&Option<f64>, &()) -> garde::Result {
    move |coordinate, _context| {
        check_condition(
            coordinate.is_some() == is_expected,
            "lat, lng and locationSource disagree",
        )
    }
}

pub(super) fn check_condition(is_valid: bool, message: &'static str) -> garde::Result {
    is_valid
        .then_some(())
        .ok_or_else(|| garde::Error::new(message))
}
