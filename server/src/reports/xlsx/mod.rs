//! Renders a report as an Excel workbook: records, summary, follow-up and verification sheets.

mod follow_up;
mod page_writer;
mod records;
mod summary;
mod table;
mod verification;

use std::io::{BufWriter, Write};

use rust_xlsxwriter::{DocProperties, Format, FormatAlign, Image, Workbook, Worksheet, XlsxError};

use super::model::{Color, PaperSize, RenderContext, RenderError, Report, ReportWarning};
use super::ooxml::FONT_FAMILY;
use super::ooxml::picture::Picture;
use super::ooxml::text::replace_unprintable;
use super::ooxml::text_metrics::Font;

const PIXELS_PER_POINT: f64 = 4.0 / 3.0;
const BODY_FONT: Font = Font::regular(10.0);
/// Space in a cell that its text or picture does not use, on each axis.
const CELL_PADDING: f64 = 14.0;
/// The row height and column width that Excel derives from `BODY_FONT`.
const DEFAULT_CELL_PIXELS: (u32, u32) = (17, 64);
/// Excel's limits.
const MAX_ROW_HEIGHT: f64 = 409.0;
const MAX_ALT_TEXT_UTF16_LENGTH: usize = 255;

pub fn render_xlsx(
    report: &Report,
    context: &RenderContext,
    output: &mut (dyn Write + Send),
) -> Result<Vec<ReportWarning>, RenderError> {
    let mut workbook = Workbook::new();
    workbook.set_properties(&create_properties(report));
    let default_format = Format::new()
        .set_font_name(FONT_FAMILY)
        .set_font_size(BODY_FONT.size);
    let (row_pixels, column_pixels) = DEFAULT_CELL_PIXELS;
    workbook.set_default_format(&default_format, row_pixels, column_pixels)?;
    records::write_records(
        add_sheet(&mut workbook, report, "records")?,
        report,
        context,
    )?;
    summary::write_summary(add_sheet(&mut workbook, report, "summary")?, report)?;
    if report.entries.iter().any(|entry| entry.finding.is_some()) {
        let sheet = add_sheet(&mut workbook, report, "follow-up")?;
        follow_up::write_follow_up(sheet, report, context)?;
    }
    verification::write_verification(add_sheet(&mut workbook, report, "verification")?, report)?;
    let mut output = BufWriter::new(output);
    workbook.save_to_writer(&mut output)?;
    output.flush()?;
    context.report_progress(1, 1);
    Ok(Vec::new())
}

impl From<XlsxError> for RenderError {
    fn from(error: XlsxError) -> Self {
        Self::from_encoder(error)
    }
}

impl From<Color> for rust_xlsxwriter::Color {
    fn from(color: Color) -> Self {
        Self::RGB(u32::from_be_bytes([0, color.red, color.green, color.blue]))
    }
}

fn create_properties(report: &Report) -> DocProperties {
    DocProperties::new()
        .set_title(replace_unprintable(&report.format_title()))
        .set_author(replace_unprintable(&report.cover.prepared_by))
        .set_creation_datetime(&report.cover.issued_at)
}

/// Adds a sheet that prints one page wide, with the template's header and footer.
fn add_sheet<'a>(
    workbook: &'a mut Workbook,
    report: &Report,
    name_message_id: &str,
) -> Result<&'a mut Worksheet, XlsxError> {
    // In a header or footer, `&` starts a code, and `&&` is a literal ampersand.
    let escape_text = |text: &Option<String>| {
        replace_unprintable(text.as_deref().unwrap_or_default()).replace('&', "&&")
    };
    let paper_size_index = match report.paper_size {
        PaperSize::Letter => 1,
        PaperSize::A4 => 9,
    };
    let sheet = workbook.add_worksheet();
    sheet
        .set_name(report.labels.get_text(name_message_id))?
        .set_tab_color(report.template.primary_color)
        .set_screen_gridlines(false)
        .set_paper_size(paper_size_index)
        .set_margins(0.4, 0.4, 0.75, 0.9, 0.3, 0.3)
        .set_print_fit_to_pages(1, 0)
        .set_header(format!("&R{}", escape_text(&report.template.header_text)))
        .set_footer(format!(
            "&L{}\n&P / &N",
            escape_text(&report.template.footer_text)
        ));
    Ok(sheet)
}

fn create_format(font: Font, color: Color) -> Format {
    let format = Format::new()
        .set_font_name(FONT_FAMILY)
        .set_font_size(font.size)
        .set_font_color(color)
        .set_align(FormatAlign::Left)
        .set_align(FormatAlign::VerticalCenter)
        .set_indent(1)
        .set_text_wrap();
    if font.is_bold {
        format.set_bold()
    } else {
        format
    }
}

/// Takes the size and alt text from `picture`.
fn create_image(file: &[u8], picture: &Picture) -> Result<Image, XlsxError> {
    let mut utf16_length = 0;
    let alt_text: String = (replace_unprintable(&picture.alt_text).chars())
        .take_while(|character| {
            utf16_length += character.len_utf16();
            utf16_length <= MAX_ALT_TEXT_UTF16_LENGTH
        })
        .collect();
    let [width, height] =
        [picture.frame.width, picture.frame.height].map(|length| convert_to_pixels(length).max(1));
    Ok(Image::new_from_buffer(file)?
        .set_scale_to_size(width, height, false)
        .set_alt_text(alt_text))
}

fn convert_to_pixels(points: f64) -> u32 {
    (points * PIXELS_PER_POINT).round() as u32
}
