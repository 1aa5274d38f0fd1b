//! Arranges an entry's fields into paragraphs and tables, in the template's order.

use std::ops::Range;

use crate::reports::model::{Entry, Fact, FindingState, Photo, Report, Severity, TemplateField};
use crate::reports::ooxml::format_severity;
use crate::reports::ooxml::geometry::Frame;
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::text_metrics::Font;

use super::page::Page;

pub const RESOLVED_STYLE_ID: &str = "Resolved";

const PHOTO_GAP: f64 = 8.0;
const MAX_PHOTOS_PER_ROW: usize = 3;
const MIN_ROW_HEIGHT: f64 = 135.0;
/// A narrower photo still gets a column of this aspect ratio, so that its caption fits.
const MIN_COLUMN_ASPECT_RATIO: f64 = 0.55;
/// The part of a page that two entries need for everything except their photos.
const TWO_ENTRY_TEXT_HEIGHT: f64 = 470.0;
const DESCRIPTION_FONT: Font = Font::regular(10.0);
const MAX_UNBROKEN_DESCRIPTION_HEIGHT: f64 = 150.0;

pub enum Block<'a> {
    /// Status, category and severity, on one line.
    Tags(Vec<Tag>),
    /// The finding's owner and due date.
    Assignment(String),
    Description(String),
    Photos(PhotoRow<'a>),
    /// Coordinates, author and time, side by side.
    Facts(Vec<Fact>),
}

/// A short text on a shaded background.
pub struct Tag {
    pub text: String,
    pub style_id: &'static str,
}

pub struct PhotoRow<'a> {
    pub column_widths: Vec<f64>,
    /// Each picture with its caption.
    pub photos: Vec<(Picture<'a>, String)>,
}

pub struct EntryLayout<'a> {
    pub number: Option<Tag>,
    pub blocks: Vec<Block<'a>>,
    /// A short entry moves to the next page whole. A long one breaks across pages.
    pub is_kept_together: bool,
}

impl<'a> EntryLayout<'a> {
    pub fn new(report: &Report, entry: &'a Entry, page: Page) -> Self {
        let mut blocks = Vec::new();
        if let Some(finding) = &entry.finding {
            blocks.extend((report.labels.format_assignment(finding)).map(Block::Assignment));
            blocks.push(Block::Tags(vec![Tag::from_finding(report, finding)]));
        }
        for &field in &report.template.fields {
            if field == TemplateField::Photos {
                blocks.extend(lay_out_photos(report, entry, page).map(Block::Photos));
            } else if let Some(value) = report.format_field(entry, field) {
                append_field(&mut blocks, report, entry, field, value);
            }
        }
        let photo_rows = (blocks.iter()).filter(|block| matches!(block, Block::Photos(_)));
        let is_kept_together = photo_rows.count() <= 1
            && DESCRIPTION_FONT.measure_height(&entry.description, page.content_width)
                <= MAX_UNBROKEN_DESCRIPTION_HEIGHT;
        let number = (report.has_field(TemplateField::RecordNumber))
            .then(|| Tag::new(&entry.record_number.to_string(), "RecordNumber"));
        Self {
            number,
            blocks,
            is_kept_together,
        }
    }
}

impl Tag {
    /// No-break spaces pad the shading.
    fn new(text: &str, style_id: &'static str) -> Self {
        let text = format!("\u{A0}\u{A0}{text}\u{A0}\u{A0}");
        Self { text, style_id }
    }

    fn from_finding(report: &Report, finding: &FindingState) -> Self {
        let style_id = if finding.is_resolved() {
            RESOLVED_STYLE_ID
        } else {
            get_tag_style_id(None)
        };
        Self::new(&report.labels.format_status(finding), style_id)
    }

    pub fn from_severity(report: &Report, severity: Severity) -> Self {
        let style_id = get_tag_style_id(Some(severity));
        Self::new(&format_severity(report, severity), style_id)
    }
}

pub fn get_tag_style_id(severity: Option<Severity>) -> &'static str {
    match severity {
        Some(Severity::High) => "SeverityHigh",
        Some(Severity::Medium) => "SeverityMedium",
        Some(Severity::Low) => "SeverityLow",
        None => "Category",
    }
}

/// Adds the field to the last block if that is of the field's kind, or else starts a block.
fn append_field(
    blocks: &mut Vec<Block>,
    report: &Report,
    entry: &Entry,
    field: TemplateField,
    value: String,
) {
    match field {
        // The number and the title form the heading, wherever the template lists them.
        TemplateField::RecordNumber | TemplateField::Title | TemplateField::Photos => {}
        TemplateField::Description => blocks.push(Block::Description(value)),
        TemplateField::Category | TemplateField::Severity => {
            let tag = match entry.severity.filter(|_| field == TemplateField::Severity) {
                Some(severity) => Tag::from_severity(report, severity),
                None => Tag::new(&value, get_tag_style_id(None)),
            };
            match blocks.last_mut() {
                Some(Block::Tags(tags)) => tags.push(tag),
                _ => blocks.push(Block::Tags(vec![tag])),
            }
        }
        TemplateField::Coordinates | TemplateField::Author | TemplateField::CapturedAt => {
            let label = report.labels.get_field_name(field);
            let fact = Fact { label, value };
            match blocks.last_mut() {
                Some(Block::Facts(facts)) => facts.push(fact),
                _ => blocks.push(Block::Facts(vec![fact])),
            }
        }
    }
}

/// Fills each row with photos of equal height, for as long as they stay large enough.
/// A before and after pair always has one row.
fn lay_out_photos<'a>(
    report: &Report,
    entry: &'a Entry,
    page: Page,
) -> impl Iterator<Item = PhotoRow<'a>> {
    let mut start_index = 0;
    std::iter::from_fn(move || {
        let photos = &entry.photos[start_index..];
        let photo_count = (1..=photos.len().min(MAX_PHOTOS_PER_ROW)).rfind(|&count| {
            if entry.has_photo_pairs() {
                return count <= 2;
            }
            count == 1 || compute_row_height(&photos[..count], page) >= MIN_ROW_HEIGHT
        })?;
        let indices = start_index..start_index + photo_count;
        start_index = indices.end;
        Some(lay_out_row(report, entry, indices, page))
    })
}

fn lay_out_row<'a>(
    report: &Report,
    entry: &'a Entry,
    photo_indices: Range<usize>,
    page: Page,
) -> PhotoRow<'a> {
    let height = compute_row_height(&entry.photos[photo_indices.clone()], page);
    let mut column_widths = Vec::new();
    let mut photos = Vec::new();
    for index in photo_indices {
        let width = height * get_column_aspect_ratio(&entry.photos[index]);
        let picture =
            Picture::from_entry_photo(report, entry, index, Frame::from_size(width, height));
        column_widths.push(width + PHOTO_GAP);
        photos.push((picture, report.format_photo_caption(entry, index)));
    }
    // The last column ends at the margin.
    column_widths.pop();
    column_widths.push(page.content_width - column_widths.iter().sum::<f64>());
    PhotoRow {
        column_widths,
        photos,
    }
}

fn compute_row_height(photos: &[Photo], page: Page) -> f64 {
    let width = page.content_width - PHOTO_GAP * (photos.len() - 1) as f64;
    let aspect_ratio: f64 = photos.iter().map(get_column_aspect_ratio).sum();
    (width / aspect_ratio).min((page.height - TWO_ENTRY_TEXT_HEIGHT) / 2.0)
}

fn get_column_aspect_ratio(photo: &Photo) -> f64 {
    (f64::from(photo.width) / f64::from(photo.height)).max(MIN_COLUMN_ASPECT_RATIO)
}
