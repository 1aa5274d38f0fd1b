//! The page geometry, header and footers.

use askama::Template;

use crate::reports::model::{PaperSize, Report};
use crate::reports::ooxml::geometry::{Frame, Length};
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::text::split_paragraphs;

pub const SIDE_MARGIN: f64 = 48.0;
const HEADER_LOGO_BOUNDS: Frame = Frame::from_size(160.0, 24.0);
const HEADER_LOGO_COLUMN_WIDTH: f64 = 190.0;
const PAGE_NUMBER_COLUMN_WIDTH: f64 = 100.0;

/// Drawing ids are unique across all parts. The document's ids follow this one.
pub const HEADER_LOGO_DRAWING_ID: u32 = 1;

#[derive(Clone, Copy)]
pub struct Page {
    pub width: f64,
    pub height: f64,
    pub content_width: f64,
}

impl Page {
    pub fn new(paper_size: PaperSize) -> Self {
        let (width, height) = match paper_size {
            PaperSize::A4 => (595.3, 841.9),
            PaperSize::Letter => (612.0, 792.0),
        };
        Self {
            width,
            height,
            content_width: width - 2.0 * SIDE_MARGIN,
        }
    }

    pub fn split_equally(&self, column_count: usize) -> Vec<f64> {
        vec![self.content_width / column_count as f64; column_count]
    }
}

#[derive(Template)]
#[template(path = "docx/header.xml")]
pub struct HeaderPart<'a> {
    report: &'a Report,
    pub logo: Option<Picture<'a>>,
    column_widths: [f64; 2],
}

impl<'a> HeaderPart<'a> {
    pub fn new(report: &'a Report, page: Page) -> Self {
        let text_width = page.content_width - HEADER_LOGO_COLUMN_WIDTH;
        Self {
            report,
            logo: Picture::from_logo(report, HEADER_LOGO_BOUNDS),
            column_widths: [HEADER_LOGO_COLUMN_WIDTH, text_width],
        }
    }
}

#[derive(Template)]
#[template(path = "docx/footer.xml")]
pub struct FooterPart<'a> {
    report: &'a Report,
    /// Text alternating with field codes, separated by `|`: "Page |PAGE| of |NUMPAGES|".
    page_number: String,
    column_widths: [f64; 2],
}

impl<'a> FooterPart<'a> {
    pub fn new(report: &'a Report, page: Page) -> Self {
        let text_width = page.content_width - PAGE_NUMBER_COLUMN_WIDTH;
        Self {
            report,
            page_number: report.labels.format_page_number("|PAGE|", "|NUMPAGES|"),
            column_widths: [text_width, PAGE_NUMBER_COLUMN_WIDTH],
        }
    }
}

/// The band of color along the cover's bottom edge.
#[derive(Template)]
#[template(path = "docx/cover_footer.xml")]
pub struct CoverFooterPart<'a> {
    pub report: &'a Report,
}
