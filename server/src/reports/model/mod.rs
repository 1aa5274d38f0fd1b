//! The format-neutral content of a report, and the rules that all formats share.

mod color;
mod filters;
mod follow_up;
mod labels;
mod location_plot;
mod photo_labels;
mod render;
mod summary;
mod text;
mod verification;

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub use crate::organizations::PaperSize;
use crate::sync::markup::Shape;
pub use crate::sync::rows::{FindingStatus, Severity};
pub use color::{Color, SeverityColors};
pub use filters::ReportFilters;
pub use follow_up::{FindingState, FollowUpProgress, PhotoStage};
pub use labels::Labels;
pub use location_plot::{LocationPlot, PlotMarker, PlotPoint};
pub use render::{PhotoSize, PhotoSource, RenderContext, RenderError, ReportWarning};
pub use summary::CountTile;
pub use text::Fact;
pub use verification::{PhotoHash, VerificationLink};

/// One event's evidence, as it was at one moment.
#[derive(Debug, Clone)]
pub struct Report {
    pub cover: Cover,
    pub template: ReportTemplate,
    pub labels: Labels,
    pub paper_size: PaperSize,
    pub filters: ReportFilters,
    /// The requester's own text; may contain line breaks.
    pub summary: Option<String>,
    /// In order of capture time.
    pub entries: Vec<Entry>,
    /// Present in the report of a follow-up event.
    pub follow_up: Option<FollowUpProgress>,
    pub verification_link: VerificationLink,
}

#[derive(Debug, Clone)]
pub struct Cover {
    pub organization_name: String,
    pub project_name: String,
    pub event_title: String,
    pub client: Option<String>,
    pub site_name: Option<String>,
    pub start_date: NaiveDate,
    pub end_date: Option<NaiveDate>,
    pub prepared_by: String,
    pub issued_at: DateTime<Utc>,
}

#[derive(Debug, Clone)]
pub struct ReportTemplate {
    pub logo: Option<Logo>,
    pub primary_color: Color,
    pub header_text: Option<String>,
    pub footer_text: Option<String>,
    /// The fields to show, in order.
    pub fields: Vec<TemplateField>,
}

/// An 8-bit PNG, possibly transparent, and its size in pixels.
#[derive(Debug, Clone)]
pub struct Logo {
    pub png: Vec<u8>,
    pub width: u32,
    pub height: u32,
}

/// One evidence record.
#[derive(Debug, Clone)]
pub struct Entry {
    /// A re-inspection has the number of its finding's first record.
    pub record_number: i64,
    pub title: String,
    pub category: Option<String>,
    pub severity: Option<Severity>,
    /// May be empty or contain line breaks.
    pub description: String,
    pub location: Option<Location>,
    pub author_name: String,
    pub captured_at: DateTime<Utc>,
    /// In order of capture time, or see [`Entry::pair_photos`]. Empty if the template omits photos.
    pub photos: Vec<Photo>,
    /// `None` in every entry of a report that has no follow-up to state.
    pub finding: Option<FindingState>,
}

#[derive(Debug, Clone, Copy)]
pub struct Location {
    pub latitude: f64,
    pub longitude: f64,
    pub accuracy_m: Option<f64>,
    pub is_mocked: bool,
}

/// A photo's metadata. Its bytes come from a [`PhotoSource`].
#[derive(Debug, Clone)]
pub struct Photo {
    pub id: Uuid,
    /// Size of the upright original. Every [`PhotoSize`] has the same aspect ratio.
    pub width: u32,
    pub height: u32,
    /// Of the original, in hexadecimal, as the device computed it at capture.
    pub sha256: String,
    pub is_location_mocked: bool,
    pub stage: Option<PhotoStage>,
    /// From 1. [`Report::number_photos`] sets it, which makes the photo's label unique.
    pub number: usize,
    pub taken_at: DateTime<Utc>,
    pub caption: Option<String>,
    /// Already drawn into the bytes that a [`PhotoSource`] returns.
    pub markup: Vec<Shape>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum TemplateField {
    RecordNumber,
    Title,
    Category,
    Severity,
    Description,
    Photos,
    Coordinates,
    Author,
    CapturedAt,
}

impl TemplateField {
    /// Every field, in the default template's order.
    pub const ALL: [Self; 9] = [
        Self::RecordNumber,
        Self::Title,
        Self::Category,
        Self::Severity,
        Self::Photos,
        Self::Description,
        Self::Coordinates,
        Self::Author,
        Self::CapturedAt,
    ];
}

impl Report {
    pub fn has_field(&self, field: TemplateField) -> bool {
        self.template.fields.contains(&field)
    }

    pub fn count_photos(&self) -> usize {
        self.entries.iter().map(|entry| entry.photos.len()).sum()
    }

    /// The first landscape photo, which suits the cover's frame, or else the first photo.
    /// Photos of this event come before those of an earlier one.
    pub fn find_cover_photo(&self) -> Option<&Photo> {
        let photos = self.entries.iter().flat_map(|entry| &entry.photos);
        photos.min_by_key(|photo| {
            let is_earlier = photo.stage == Some(PhotoStage::Before);
            (is_earlier, photo.width <= photo.height)
        })
    }

    /// The fill of an entry's plot marker. White text is readable on it.
    pub fn get_marker_color(&self, entry: &Entry) -> Color {
        let severity = entry
            .severity
            .filter(|_| self.has_field(TemplateField::Severity));
        SeverityColors::from(severity).solid
    }
}
