//! The terms of use as a PDF.

use chrono::{DateTime, Utc};
use krilla::metadata::Metadata;

use super::block::Block;
use super::drawing::PdfCanvas;
use super::fonts::FontLibrary;
use super::page_frame::{PageFrame, PageSize};
use super::pagination::Paginator;
use super::photo_embedding::PhotoPlaceholders;
use super::shaping::TextShaper;
use super::styles::TextStyle;
use crate::reports::model::{Color, Labels, PaperSize, RenderError};

const PARAGRAPH_GAP: f32 = 8.0;

/// In `body`, blank lines separate paragraphs and a line that starts with `# ` is a heading.
/// This blocks, so call it through `spawn_blocking`.
pub fn render_terms_pdf(
    fonts: &FontLibrary,
    labels: &Labels,
    version: &str,
    published_at: DateTime<Utc>,
    body: &str,
) -> Result<Vec<u8>, RenderError> {
    let title = labels.get_text("terms-title");
    let date = labels.format_date(labels.convert_to_local_time(published_at).date());
    let arguments = [("version", version.into()), ("date", date.into())];
    let edition = labels.format_message("terms-edition", arguments);

    let mut shaper = TextShaper::new(fonts);
    let page_size = PageSize::from(PaperSize::A4);
    let width = page_size.get_content_width();
    let brand = shaper.shape_text("Pinproof", TextStyle::STRONG, width);
    let brand = Block::from_text(&brand, Color::BRAND);
    let frame = PageFrame::new(
        &mut shaper,
        page_size,
        brand,
        Color::BRAND,
        &edition,
        &title,
    );

    let mut paginator = Paginator::new(frame.body);
    let title_text = shaper.shape_text(&title, TextStyle::LONG_COVER_TITLE, width);
    let mut heading = Block::from_text(&title_text, Color::TEXT).with_space_below(PARAGRAPH_GAP);
    for line in body.lines().map(str::trim_end) {
        if let Some(text) = line.strip_prefix("# ") {
            // A heading is held back so that it stays on the page of the line that follows it.
            paginator.add_section(heading, Vec::new());
            paginator.add_space(PARAGRAPH_GAP);
            let text = shaper.shape_text(text, TextStyle::TITLE, width);
            heading = Block::from_text(&text, Color::BRAND).with_space_below(4.0);
        } else if !line.is_empty() {
            let rows = Block::split_lines(&shaper.shape_body(line, width), Color::TEXT);
            paginator.add_section(std::mem::take(&mut heading), rows);
        } else if heading.items.is_empty() {
            paginator.add_space(PARAGRAPH_GAP);
        }
    }
    paginator.add_section(heading, Vec::new());
    let mut pages = paginator.into_pages();
    frame.decorate_pages(&mut shaper, labels, &mut pages, 0);

    let mut canvas = PdfCanvas::new(page_size, None);
    for page in pages {
        canvas.draw_page(page, &mut PhotoPlaceholders::default());
    }
    canvas.document.set_metadata(Metadata::new().title(title));
    canvas.document.finish().map_err(RenderError::from_encoder)
}
