//! The main part: cover, summary, register, entries and verification.

use std::cell::Cell;

use askama::Template;

use crate::reports::model::{Entry, Fact, Report, TemplateField};
use crate::reports::ooxml::geometry::{Frame, Length};
use crate::reports::ooxml::location_plot::draw_location_plot;
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::shape::{Alignment, Geometry, Shape};
use crate::reports::ooxml::text::{split_paragraphs, split_runs};
use crate::reports::ooxml::text_metrics::Font;

use super::entry::{Block, EntryLayout, Tag};
use super::page::{HEADER_LOGO_DRAWING_ID, Page, SIDE_MARGIN};

const COVER_LOGO_BOUNDS: Frame = Frame::from_size(220.0, 52.0);
/// Margins, logo and spacing: the cover's height besides its photo and text.
const COVER_FIXED_HEIGHT: f64 = 250.0;
const THUMBNAIL_BOUNDS: Frame = Frame::from_size(44.0, 33.0);
const QR_CODE_BOUNDS: Frame = Frame::from_size(108.0, 108.0);
const PLOT_HEIGHT: f64 = 220.0;
const PLOT_FONT_SIZE: f64 = 8.0;

#[derive(Template)]
#[template(path = "docx/document.xml")]
pub struct DocumentPart<'a> {
    report: &'a Report,
    page: Page,
    cover_logo: Option<Picture<'a>>,
    cover_photo: Option<Picture<'a>>,
    cover_facts: Vec<Fact>,
    plot_frame: Frame,
    plot_shapes: Option<Vec<Shape>>,
    register_fields: Vec<TemplateField>,
    register_widths: Vec<f64>,
    qr_code: Picture<'a>,
    last_drawing_id: Cell<u32>,
}

impl<'a> DocumentPart<'a> {
    pub fn new(report: &'a Report, page: Page) -> Self {
        let cover_facts = report.list_cover_facts();
        let cover_photo_bounds = compute_cover_photo_bounds(report, &cover_facts, page);
        let plot_frame = Frame::from_size(page.content_width, PLOT_HEIGHT);
        let (register_fields, register_widths) = list_register_columns(report, page);
        Self {
            report,
            page,
            cover_logo: Picture::from_logo(report, COVER_LOGO_BOUNDS),
            cover_photo: Picture::from_cover_photo(report, cover_photo_bounds),
            cover_facts,
            plot_frame,
            plot_shapes: draw_location_plot(report, plot_frame, PLOT_FONT_SIZE),
            register_fields,
            register_widths,
            qr_code: Picture::from_qr_code(report, QR_CODE_BOUNDS),
            last_drawing_id: Cell::new(HEADER_LOGO_DRAWING_ID),
        }
    }

    fn allocate_drawing_id(&self) -> u32 {
        self.last_drawing_id.update(|id| id + 1);
        self.last_drawing_id.get()
    }

    fn lay_out_entry(&self, entry: &'a Entry) -> EntryLayout<'a> {
        EntryLayout::new(self.report, entry, self.page)
    }

    fn create_thumbnail(&self, entry: &'a Entry) -> Option<Picture<'a>> {
        Picture::from_thumbnail(self.report, entry, THUMBNAIL_BOUNDS)
    }

    fn create_severity_tag(&self, entry: &Entry) -> Option<Tag> {
        Some(Tag::from_severity(self.report, entry.severity?))
    }
}

/// The photo takes the height that the text leaves, so that the cover stays on one page.
fn compute_cover_photo_bounds(report: &Report, facts: &[Fact], page: Page) -> Frame {
    let width = page.content_width;
    let measure_fact =
        |fact: &Fact| 24.0 + Font::bold(11.0).measure_height(&fact.value, width / 2.1);
    let facts_height: f64 = (facts.chunks(2))
        .map(|row| row.iter().map(measure_fact).fold(0.0, f64::max))
        .sum();
    let text_height = Font::bold(13.0).measure_height(&report.cover.project_name, width)
        + Font::bold(30.0).measure_height(&report.cover.event_title, width)
        + facts_height;
    let height = page.height - COVER_FIXED_HEIGHT - text_height;
    Frame::from_size(width, height.max(60.0))
}

/// The title column takes the width that the others leave.
fn list_register_columns(report: &Report, page: Page) -> (Vec<TemplateField>, Vec<f64>) {
    let mut columns = vec![
        (TemplateField::RecordNumber, Some(40.0)),
        (TemplateField::Photos, Some(62.0)),
        (TemplateField::Title, None),
        (TemplateField::Category, Some(110.0)),
        (TemplateField::Severity, Some(80.0)),
    ];
    columns.retain(|&(field, _)| report.has_register_column(field));
    let fixed_width: f64 = columns.iter().filter_map(|&(_, width)| width).sum();
    (columns.into_iter())
        .map(|(field, width)| (field, width.unwrap_or(page.content_width - fixed_width)))
        .unzip()
}
