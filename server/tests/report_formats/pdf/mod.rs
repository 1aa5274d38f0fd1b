mod follow_up;
mod images;
mod long_content;
mod structure;
mod text;
mod verification;

use std::io::Write;

use pinproof_server::reports::model::*;
use pinproof_server::reports::pdf::{FontLibrary, render_pdf};

use crate::fixtures::*;
use crate::pdf_reader::PdfFile;

const COVER_PAGE: u32 = 1;
const SUMMARY_PAGE: u32 = 2;
/// In a report whose register fits on the summary page.
const FIRST_ENTRY_PAGE: u32 = 3;

fn render_with_bundled_fonts(
    report: &Report,
    context: &RenderContext,
    output: &mut (dyn Write + Send),
) -> Result<Vec<ReportWarning>, RenderError> {
    render_pdf(&FontLibrary::load(None).unwrap(), report, context, output)
}

fn render_file(report: &Report) -> RenderedFile {
    render_report(
        render_with_bundled_fonts,
        report,
        &FakePhotoSource::default(),
    )
}

fn render_and_parse(report: &Report) -> PdfFile {
    PdfFile::parse(&render_file(report).bytes)
}

#[track_caller]
fn assert_contains_sequence(lines: &[String], expected_lines: &[&str]) {
    let mut windows = lines.windows(expected_lines.len());
    assert!(
        windows.any(|window| window == expected_lines),
        "{expected_lines:?} is not in {lines:?}"
    );
}
