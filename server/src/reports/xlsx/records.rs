//! The first sheet: one header row, one row per record and one column per template field.

use rust_xlsxwriter::{Format, Worksheet};

use crate::reports::model::{
    Color, Entry, RenderContext, RenderError, Report, Severity, SeverityColors, TemplateField,
};
use crate::reports::ooxml::geometry::Frame;
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::text::replace_unprintable;

use super::table::{BOLD_FONT, create_cell_format, insert_thumbnail, write_header};
use super::{BODY_FONT, CELL_PADDING, MAX_ROW_HEIGHT};

const THUMBNAIL_BOUNDS: Frame = Frame::from_size(96.0, 72.0);
const DESCRIPTION_WIDTHS: [f64; 5] = [260.0, 400.0, 600.0, 900.0, 1300.0];

pub fn write_records(
    sheet: &mut Worksheet,
    report: &Report,
    context: &RenderContext,
) -> Result<(), RenderError> {
    let fields = report.template.fields.iter();
    let columns: Vec<_> = (fields.map(|&field| (field, get_column_width(report, field)))).collect();
    let header: Vec<_> = (columns.iter())
        .map(|&(field, width)| (report.labels.get_field_name(field), width))
        .collect();
    write_header(sheet, report, &header)?;
    let mut writer = RecordsWriter {
        report,
        sheet,
        columns: &columns,
        formats: Formats::new(),
    };
    for (index, entry) in report.entries.iter().enumerate() {
        writer.write_row(index as u32 + 1, entry, context)?;
        context.report_progress(index, report.entries.len());
    }
    Ok(())
}

struct RecordsWriter<'a> {
    report: &'a Report,
    sheet: &'a mut Worksheet,
    /// Each field with its width.
    columns: &'a [(TemplateField, f64)],
    formats: Formats,
}

impl RecordsWriter<'_> {
    fn write_row(
        &mut self,
        row: u32,
        entry: &Entry,
        context: &RenderContext,
    ) -> Result<(), RenderError> {
        let mut content_height = BODY_FONT.get_line_height();
        for (column, &(field, width)) in (0..).zip(self.columns) {
            let format = self.formats.select_format(entry, field);
            let sheet = &mut *self.sheet;
            match field {
                TemplateField::RecordNumber => {
                    sheet.write_with_format(row, column, entry.record_number as f64, format)?;
                }
                TemplateField::CapturedAt => {
                    let time = self.report.labels.convert_to_local_time(entry.captured_at);
                    sheet.write_datetime_with_format(row, column, time, format)?;
                }
                TemplateField::Photos => {
                    sheet.write_blank(row, column, format)?;
                    let height = self.insert_thumbnail(row, column, entry, context)?;
                    content_height = content_height.max(height);
                }
                _ => {
                    let text = self.report.format_field(entry, field).unwrap_or_default();
                    let text = replace_unprintable(&text);
                    content_height = content_height.max(measure_cell_text(field, &text, width));
                    sheet.write_string_with_format(row, column, text, format)?;
                }
            }
        }
        let height = (content_height + CELL_PADDING).min(MAX_ROW_HEIGHT);
        self.sheet.set_row_height(row, height)?;
        Ok(())
    }

    /// Inserts the entry's main photo, if it has one, and returns the height that it takes.
    fn insert_thumbnail(
        &mut self,
        row: u32,
        column: u16,
        entry: &Entry,
        context: &RenderContext,
    ) -> Result<f64, RenderError> {
        let picture = Picture::from_thumbnail(self.report, entry, THUMBNAIL_BOUNDS);
        let Some((photo, picture)) = entry.find_main_photo().zip(picture) else {
            return Ok(0.0);
        };
        insert_thumbnail(self.sheet, (row, column), photo, &picture, context)?;
        Ok(picture.frame.height)
    }
}

struct Formats {
    number: Format,
    date_time: Format,
    text: Format,
    title: Format,
    severities: [(Severity, Format); 3],
}

impl Formats {
    fn new() -> Self {
        // With the quote prefix, text such as "=1+1" stays text even after the cell is edited.
        let create_text_format = |font| create_cell_format(font, Color::TEXT).set_quote_prefix();
        let number = create_cell_format(BODY_FONT, Color::TEXT);
        Self {
            date_time: number.clone().set_num_format("yyyy-mm-dd hh:mm"),
            number,
            text: create_text_format(BODY_FONT),
            title: create_text_format(BOLD_FONT),
            severities: [Severity::High, Severity::Medium, Severity::Low].map(|severity| {
                let colors = SeverityColors::from(Some(severity));
                let format = create_cell_format(BOLD_FONT, colors.text);
                (severity, format.set_background_color(colors.tint))
            }),
        }
    }

    fn select_format(&self, entry: &Entry, field: TemplateField) -> &Format {
        match field {
            TemplateField::RecordNumber => &self.number,
            TemplateField::CapturedAt => &self.date_time,
            TemplateField::Title => &self.title,
            TemplateField::Severity => (self.severities.iter())
                .find(|(severity, _)| entry.severity == Some(*severity))
                .map_or(&self.text, |(_, format)| format),
            _ => &self.text,
        }
    }
}

fn get_column_width(report: &Report, field: TemplateField) -> f64 {
    match field {
        TemplateField::RecordNumber => 54.0,
        TemplateField::Title => 170.0,
        TemplateField::Category | TemplateField::Author | TemplateField::CapturedAt => 104.0,
        TemplateField::Severity => 80.0,
        TemplateField::Description => select_description_width(report),
        TemplateField::Photos => THUMBNAIL_BOUNDS.width + CELL_PADDING,
        TemplateField::Coordinates => 160.0,
    }
}

/// Excel limits a row's height, so the column widens until the longest description is visible.
fn select_description_width(report: &Report) -> f64 {
    let fits_every_entry = |&width: &f64| {
        report.entries.iter().all(|entry| {
            let height = measure_cell_text(TemplateField::Description, &entry.description, width);
            height + CELL_PADDING <= MAX_ROW_HEIGHT
        })
    };
    let [narrower_widths @ .., max_width] = DESCRIPTION_WIDTHS;
    (narrower_widths.into_iter().find(fits_every_entry)).unwrap_or(max_width)
}

fn measure_cell_text(field: TemplateField, text: &str, column_width: f64) -> f64 {
    let font = match field {
        TemplateField::Title => BOLD_FONT,
        _ => BODY_FONT,
    };
    font.measure_height(text, column_width - CELL_PADDING)
}
