//! Assembles a report: cover, summary, location plot, register, entries, verification.

use std::io::Write;
use std::thread;

use krilla::Document;
use krilla::image::Image;
use krilla::metadata::Metadata;
use krilla::outline::{Outline, OutlineNode};

use super::block::{Block, PagePosition, Rect};
use super::components::ReportLayout;
use super::description::shape_deferred_lines;
use super::drawing::{PdfCanvas, create_destination};
use super::fonts::FontLibrary;
use super::page_frame::{PageFrame, PageSize};
use super::pagination::Paginator;
use super::photo_embedding::{PhotoPlaceholders, write_with_photos};
use super::register::Register;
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
    output: &mut (dyn Write + Send),
) -> Result<Vec<ReportWarning>, RenderError> {
    let embedding_context = RenderContext {
        photos: context.photos,
        on_progress: &|fraction| {
            (context.on_progress)(DRAWING_END + (1.0 - DRAWING_END) * fraction)
        },
    };
    let mut warnings = Vec::new();
    write_with_photos(&embedding_context, output, |placeholders| {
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
    let mut layout = ReportLayout::new(fonts, report, page_size);
    let (pages, outline) = layout.create_pages(fonts, page_size, |fraction| {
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

/// The pages before and after the entries. Each position counts from its own first page.
struct SupportingSections<'a> {
    summary_pages: Vec<Block<'a>>,
    summary_position: PagePosition,
    plot_position: Option<PagePosition>,
    register: Register,
    appendix_pages: Vec<Block<'a>>,
    appendix_position: PagePosition,
    has_missing_glyphs: bool,
}

impl<'a> ReportLayout<'a> {
    fn new(fonts: &FontLibrary, report: &'a Report, page_size: PageSize) -> Self {
        Self {
            report,
            shaper: TextShaper::new(fonts),
            width: page_size.get_content_width(),
            heading_color: report.template.primary_color.darken_for_text(),
        }
    }

    /// Returns the pages and their bookmarks.
    fn create_pages(
        &mut self,
        fonts: &FontLibrary,
        page_size: PageSize,
        on_progress: impl Fn(f32),
    ) -> (Vec<Block<'a>>, Outline) {
        let report = self.report;
        let frame = self.create_page_frame(page_size);
        let body = frame.body;
        let (mut sections, (entry_pages, mut entry_positions)) = thread::scope(|scope| {
            let sections = scope
                .spawn(|| Self::new(fonts, report, page_size).create_supporting_sections(body));
            let entries = self.create_entry_pages(body, on_progress);
            (sections.join().expect("layout does not panic"), entries)
        });
        self.shaper.has_missing_glyphs |= sections.has_missing_glyphs;
        for position in &mut entry_positions {
            *position = shift_position(*position, COVER_PAGE_COUNT + sections.summary_pages.len());
        }
        self.link_register(
            &sections.register,
            &mut sections.summary_pages,
            &entry_positions,
        );

        let mut pages = vec![self.create_cover(page_size)];
        pages.extend(sections.summary_pages);
        pages.extend(entry_pages);
        let appendix_position = shift_position(sections.appendix_position, pages.len());
        pages.extend(sections.appendix_pages);
        frame.decorate_pages(
            &mut self.shaper,
            &report.labels,
            &mut pages,
            COVER_PAGE_COUNT,
        );

        let section_positions = [
            ("summary", Some(sections.summary_position)),
            ("locations", sections.plot_position),
            ("register", Some(sections.register.position)),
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

    /// Also returns each entry's position.
    fn create_entry_pages(
        &mut self,
        body: Rect,
        on_progress: impl Fn(f32),
    ) -> (Vec<Block<'a>>, Vec<PagePosition>) {
        let entries = &self.report.entries;
        let mut paginator = Paginator::new(body);
        let mut positions = Vec::new();
        for entry in entries {
            positions.push(self.add_entry(&mut paginator, entry));
            on_progress(positions.len() as f32 / entries.len() as f32);
        }
        (paginator.into_pages(), positions)
    }

    fn create_supporting_sections(mut self, body: Rect) -> SupportingSections<'a> {
        let mut summary = Paginator::new(body);
        let mut appendix = Paginator::new(body);
        SupportingSections {
            summary_position: self.add_summary(&mut summary),
            plot_position: self.add_location_plot(&mut summary),
            register: self.add_register(&mut summary),
            summary_pages: summary.into_pages(),
            appendix_position: self.add_verification(&mut appendix),
            appendix_pages: appendix.into_pages(),
            has_missing_glyphs: self.shaper.has_missing_glyphs,
        }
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
