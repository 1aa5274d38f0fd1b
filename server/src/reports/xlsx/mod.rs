//! Renders a report as an Excel workbook: a sheet of records, then a summary sheet.

mod records;
mod summary;

use std::fs::File;
use std::io::{BufWriter, Write};

use rust_xlsxwriter::{
    DocProperties, Format, FormatAlign, Image, ObjectMovement, Workbook, Worksheet, XlsxError,
};

use super::model::{Color, PaperSize, RenderContext, RenderError, Report, ReportWarning};
use super::ooxml::FONT_FAMILY;
use super::ooxml::picture::Picture;
use super::ooxml::text::replace_unprintable;
use super::ooxml::text_metrics::Font;

const PIXELS_PER_POINT: f64 = 4.0 / 3.0;
const BODY_FONT: Font = Font::regular(10.0);
/// Space in a cell that its text or picture does not use, on each axis.
const CELL_PADDING: f64 = 10.0;
/// Excel's limits.
const MAX_ROW_HEIGHT: f64 = 409.0;
const MAX_ALT_TEXT_UTF16_LENGTH: usize = 255;

pub fn render_xlsx(
    report: &Report,
    context: &RenderContext,
    output: &mut File,
) -> Result<Vec<ReportWarning>, RenderError> {
    let mut workbook = Workbook::new();
    workbook.set_properties(&create_properties(report));
    workbook.push_worksheet(records::create_records_sheet(report, context)?);
    workbook.push_worksheet(summary::create_summary_sheet(report)?);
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

/// An empty sheet that prints one page wide, with the template's header and footer.
fn create_sheet(report: &Report, name_message_id: &str) -> Result<Worksheet, XlsxError> {
    // In a header or footer, `&` starts a code, and `&&` is a literal ampersand.
    let escape_text = |text: &Option<String>| {
        replace_unprintable(text.as_deref().unwrap_or_default()).replace('&', "&&")
    };
    let paper_size_index = match report.paper_size {
        PaperSize::Letter => 1,
        PaperSize::A4 => 9,
    };
    let mut sheet = Worksheet::new();
    sheet
        .set_name(report.labels.get_text(name_message_id))?
        .set_tab_color(report.template.primary_color)
        .set_screen_gridlines(false)
        .set_paper_size(paper_size_index)
        .set_print_fit_to_pages(1, 0)
        .set_header(format!("&R{}", escape_text(&report.template.header_text)))
        .set_footer(format!(
            "&L{}&R&P / &N",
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
        .set_text_wrap();
    if font.is_bold {
        format.set_bold()
    } else {
        format
    }
}

/// Takes the size and alt text from `picture`. The image hides with its row in a filter.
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
        .set_alt_text(alt_text)
        .set_object_movement(ObjectMovement::MoveAndSizeWithCells))
}

fn convert_to_pixels(points: f64) -> u32 {
    (points * PIXELS_PER_POINT).round() as u32
}
