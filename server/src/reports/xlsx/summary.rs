//! The second sheet: the logo, the cover's facts, the counts and the requester's summary.

use rust_xlsxwriter::{FormatBorder, Worksheet, XlsxError};

use crate::reports::model::{Color, Fact, Report};
use crate::reports::ooxml::geometry::Frame;
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::summary::{CountTile, list_count_tiles};
use crate::reports::ooxml::text::replace_unprintable;
use crate::reports::ooxml::text_metrics::Font;

use super::{
    BODY_FONT, CELL_PADDING, MAX_ROW_HEIGHT, convert_to_pixels, create_format, create_image,
};

const LABEL_WIDTH: f64 = 110.0;
const VALUE_WIDTH: f64 = 380.0;
const MERGED_TEXT_WIDTH: f64 = LABEL_WIDTH + VALUE_WIDTH - CELL_PADDING;
const LOGO_BOUNDS: Frame = Frame::from_size(220.0, 52.0);
const VALUE_FONT: Font = Font::bold(BODY_FONT.size);

pub fn write_summary(sheet: &mut Worksheet, report: &Report) -> Result<(), XlsxError> {
    let heading_color = report.template.primary_color.darken_for_text();
    let mut writer = SummaryWriter { sheet, row: 0 };
    (writer.sheet)
        .set_column_width_pixels(0, convert_to_pixels(LABEL_WIDTH))?
        .set_column_width_pixels(1, convert_to_pixels(VALUE_WIDTH))?;

    writer.write_logo(report, heading_color)?;
    writer.finish_row(0.0)?;
    writer.write_text(&report.cover.project_name, Font::bold(12.0), heading_color)?;
    writer.write_text(&report.cover.event_title, Font::bold(22.0), Color::TEXT)?;
    for fact in report.list_cover_facts() {
        writer.write_fact(&fact)?;
    }
    writer.finish_row(CELL_PADDING)?;
    let heading = report.labels.get_text("summary");
    writer.write_text(&heading, Font::bold(14.0), heading_color)?;
    for tile in list_count_tiles(report) {
        writer.write_count(&tile)?;
    }
    writer.finish_row(0.0)?;
    let summary = report.summary.as_deref().unwrap_or_default();
    writer.write_text(summary, BODY_FONT, Color::TEXT)
}

/// Appends rows to the sheet.
struct SummaryWriter<'a> {
    sheet: &'a mut Worksheet,
    row: u32,
}

impl SummaryWriter<'_> {
    /// Without a logo, writes the organization's name.
    fn write_logo(&mut self, report: &Report, name_color: Color) -> Result<(), XlsxError> {
        let picture = Picture::from_logo(report, LOGO_BOUNDS);
        let Some((logo, picture)) = report.template.logo.as_ref().zip(picture) else {
            return self.write_text(
                &report.cover.organization_name,
                Font::bold(14.0),
                name_color,
            );
        };
        let image = create_image(&logo.png, &picture)?;
        let offset = convert_to_pixels(CELL_PADDING / 2.0);
        (self.sheet).insert_image_with_offset(self.row, 0, &image, offset, offset)?;
        self.finish_row(picture.frame.height)
    }

    /// Spans both columns, and continues in further rows if one row cannot be tall enough.
    fn write_text(&mut self, text: &str, font: Font, color: Color) -> Result<(), XlsxError> {
        let format = create_format(font, color).set_quote_prefix();
        let text = replace_unprintable(text);
        let mut remaining_text = text.trim();
        while !remaining_text.is_empty() {
            let max_height = MAX_ROW_HEIGHT - CELL_PADDING;
            let row_text;
            (row_text, remaining_text) =
                font.split_overflow(remaining_text, MERGED_TEXT_WIDTH, max_height);
            (self.sheet).merge_range(self.row, 0, self.row, 1, row_text, &format)?;
            self.finish_row(font.measure_height(row_text, MERGED_TEXT_WIDTH))?;
        }
        Ok(())
    }

    fn write_fact(&mut self, fact: &Fact) -> Result<(), XlsxError> {
        let [label_format, value_format] = [
            create_format(BODY_FONT, Color::SECONDARY_TEXT),
            create_format(VALUE_FONT, Color::TEXT).set_quote_prefix(),
        ]
        .map(|format| {
            (format.set_border_bottom(FormatBorder::Thin)).set_border_bottom_color(Color::DIVIDER)
        });
        let value = replace_unprintable(&fact.value);
        (self.sheet)
            .write_string_with_format(self.row, 0, &fact.label, &label_format)?
            .write_string_with_format(self.row, 1, &value, &value_format)?;
        self.finish_row(VALUE_FONT.measure_height(&value, VALUE_WIDTH - CELL_PADDING))
    }

    fn write_count(&mut self, tile: &CountTile) -> Result<(), XlsxError> {
        let format =
            create_format(VALUE_FONT, tile.colors.text).set_background_color(tile.colors.tint);
        (self.sheet)
            .write_string_with_format(self.row, 0, &tile.label, &format)?
            .write_number_with_format(self.row, 1, tile.count as f64, &format)?;
        self.finish_row(VALUE_FONT.get_line_height())
    }

    fn finish_row(&mut self, content_height: f64) -> Result<(), XlsxError> {
        let height = (content_height + CELL_PADDING).min(MAX_ROW_HEIGHT);
        self.sheet.set_row_height(self.row, height)?;
        self.row += 1;
        Ok(())
    }
}
