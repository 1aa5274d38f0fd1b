//! Assembles a report: cover, summary, location plot, register, entries, verification.

use std::fs::File;

use krilla::Document;
use krilla::image::Image;
use krilla::metadata::Metadata;
use krilla::outline::{Outline, OutlineNode};

use super::block::{Block, PagePosition};
use super::components::ReportLayout;
use super::description::shape_deferred_lines;
use super::drawing::{PdfCanvas, create_destination};
use super::fonts::FontLibrary;
use super::page_frame::{PageFrame, PageSize};
use super::pagination::Paginator;
use super::photo_embedding::{PhotoPlaceholders, write_with_photos};
use super::shaping::{TextShaper, replace_controls};
use super::styles::TextStyle;
use crate::reports::model::{PhotoSize, RenderContext, RenderError, Report, ReportWarning};

const COVER_PAGE_COUNT: usize = 1;
/// The progress at which drawing ends. Waiting for the remaining photos is the rest.
const DRAWING_END: f32 = 0.6;
/// The part of the work up to `DRAWING_END` that is layout.
const LAYOUT_SHARE: f32 = 0.5;

pub fn render_pdf(
    fonts: &FontLibrary,
    report: &Report,
    context: &RenderContext,
    file: &mut File,
) -> Result<Vec<ReportWarning>, RenderError> {
    let embedding_context = RenderContext {
        photos: context.photos,
        on_progress: &|fraction| {
            (context.on_progress)(DRAWING_END + (1.0 - DRAWING_END) * fraction)
        },
    };
    let mut warnings = Vec::new();
    write_with_photos(&embedding_context, file, |placeholders| {
        for photo in report.entries.iter().flat_map(|entry| &entry.photos) {
            placeholders.enqueue_photo(photo, PhotoSize::Full);
        }
        let on_progress = |fraction: f32| (context.on_progress)(DRAWING_END * fraction);
        let (document, has_missing_glyphs) = draw_report(fonts, report, placeholders, on_progress)?;
        warnings.extend(has_missing_glyphs.then_some(ReportWarning::MissingGlyphs));
        document.finish().map_err(RenderError::from_encoder)
    })?;
    Ok(warnings)
}

/// Also returns whether any character is in no font.
fn draw_report<'a>(
    fonts: &FontLibrary,
    report: &'a Report,
    placeholders: &mut PhotoPlaceholders<'a>,
    on_progress: impl Fn(f32),
) -> Result<(Document, bool), RenderError> {
    let page_size = PageSize::from(report.paper_size);
    let mut layout = ReportLayout {
        report,
        shaper: TextShaper::new(fonts),
        width: page_size.get_content_width(),
        heading_color: report.template.primary_color.darken_for_text(),
    };
    let (pages, outline) = layout.create_pages(page_size, |fraction| {
        on_progress(LAYOUT_SHARE * fraction);
    });
    let mut shaper = layout.shaper;
    shaper.clear_cache();

    let logo = (report.template.logo.as_ref())
        .map(|logo| Image::from_png(logo.png.clone().into(), true))
        .transpose()
        .map_err(RenderError::from_encoder)?;
    let mut canvas = PdfCanvas::new(page_size, logo);
    let page_count = pages.len() as f32;
    for (page_index, mut page) in pages.into_iter().enumerate() {
        shape_deferred_lines(&mut shaper, &mut page);
        canvas.draw_page(page, placeholders);
        on_progress(LAYOUT_SHARE + (1.0 - LAYOUT_SHARE) * page_index as f32 / page_count);
    }
    canvas.document.set_outline(outline);
    canvas.document.set_metadata(create_metadata(report));
    Ok((canvas.document, shaper.has_missing_glyphs))
}

impl<'a> ReportLayout<'a> {
    /// Returns the pages and their bookmarks.
    fn create_pages(
        &mut self,
        page_size: PageSize,
        on_progress: impl Fn(f32),
    ) -> (Vec<Block<'a>>, Outline) {
        let report = self.report;
        let frame = self.create_page_frame(page_size);

        let mut paginator = Paginator::new(frame.body);
        let summary_position = self.add_summary(&mut paginator);
        let plot_position = self.add_location_plot(&mut paginator);
        let register = self.add_register(&mut paginator);
        let mut summary_pages = paginator.into_pages();

        let mut paginator = Paginator::new(frame.body);
        let mut entry_positions = Vec::new();
        for entry in &report.entries {
            let position = self.add_entry(&mut paginator, entry);
            entry_positions.push(shift_position(
                position,
                COVER_PAGE_COUNT + summary_pages.len(),
            ));
            on_progress(entry_positions.len() as f32 / report.entries.len() as f32);
        }
        self.link_register(&register, &mut summary_pages, &entry_positions);

        let mut pages = vec![self.create_cover(page_size)];
        pages.extend(summary_pages);
        pages.extend(paginator.into_pages());
        let mut paginator = Paginator::new(frame.body);
        let appendix_position = shift_position(self.add_verification(&mut paginator), pages.len());
        pages.extend(paginator.into_pages());
        frame.decorate_pages(
            &mut self.shaper,
            &report.labels,
            &mut pages,
            COVER_PAGE_COUNT,
        );

        let section_positions = [
            ("summary", Some(summary_position)),
            ("locations", plot_position),
            ("register", Some(register.position)),
        ];
        let mut outline = Outline::new();
        for (message_id, position) in section_positions {
            if let Some(position) = position {
                let position = shift_position(position, COVER_PAGE_COUNT);
                outline.push_child(create_bookmark(
                    &report.labels.get_text(message_id),
                    position,
                ));
            }
        }
        for (entry, position) in report.entries.iter().zip(entry_positions) {
            outline.push_child(create_bookmark(
                &report.format_entry_heading(entry),
                position,
            ));
        }
        let appendix_title = report.labels.get_text("verification");
        outline.push_child(create_bookmark(&appendix_title, appendix_position));
        (pages, outline)
    }

    fn create_page_frame(&mut self, page_size: PageSize) -> PageFrame<'a> {
        let template = &self.report.template;
        let brand = self.create_brand(160.0, 20.0, TextStyle::STRONG);
        PageFrame::new(
            &mut self.shaper,
            page_size,
            brand,
            template.primary_color,
            template.header_text.as_deref().unwrap_or_default(),
            template.footer_text.as_deref().unwrap_or_default(),
        )
    }
}

fn shift_position(position: PagePosition, page_count: usize) -> PagePosition {
    PagePosition {
        page_index: position.page_index + page_count,
        ..position
    }
}

fn create_bookmark(title: &str, position: PagePosition) -> OutlineNode {
    OutlineNode::new(replace_controls(title), create_destination(position))
}

fn create_metadata(report: &Report) -> Metadata {
    Metadata::new()
        .title(replace_controls(&report.format_title()))
        .authors(vec![replace_controls(&report.cover.prepared_by)])
        .language(report.labels.get_language_tag())
        .creator("Pinproof".into())
}
