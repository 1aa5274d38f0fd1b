//! Writes a sheet that reads like a page: a label column and a value column, from top to bottom.

use rust_xlsxwriter::{Worksheet, XlsxError};

use crate::reports::model::{Color, CountTile, Fact};
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::text::replace_unprintable;
use crate::reports::ooxml::text_metrics::Font;

use super::table::create_cell_format;
use super::{
    BODY_FONT, CELL_PADDING, MAX_ROW_HEIGHT, convert_to_pixels, create_format, create_image,
};

const LABEL_WIDTH: f64 = 110.0;
const VALUE_WIDTH: f64 = 380.0;
const MERGED_TEXT_WIDTH: f64 = LABEL_WIDTH + VALUE_WIDTH - CELL_PADDING;
const VALUE_FONT: Font = Font::bold(BODY_FONT.size);

pub struct PageWriter<'a> {
    pub sheet: &'a mut Worksheet,
    /// The next row to write.
    pub row: u32,
}

impl<'a> PageWriter<'a> {
    pub fn new(sheet: &'a mut Worksheet) -> Result<Self, XlsxError> {
        sheet
            .set_column_width_pixels(0, convert_to_pixels(LABEL_WIDTH))?
            .set_column_width_pixels(1, convert_to_pixels(VALUE_WIDTH))?;
        Ok(Self { sheet, row: 0 })
    }

    pub fn insert_picture(&mut self, file: &[u8], picture: &Picture) -> Result<(), XlsxError> {
        let image = create_image(file, picture)?;
        let offset = convert_to_pixels(CELL_PADDING / 2.0);
        (self.sheet).insert_image_with_offset(self.row, 0, &image, offset, offset)?;
        self.finish_row(picture.frame.height)
    }

    /// Spans both columns, and continues in further rows if one row cannot be tall enough.
    pub fn write_text(&mut self, text: &str, font: Font, color: Color) -> Result<(), XlsxError> {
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

    pub fn write_fact(&mut self, fact: &Fact) -> Result<(), XlsxError> {
        let label_format = create_cell_format(BODY_FONT, Color::SECONDARY_TEXT);
        let value_format = create_cell_format(VALUE_FONT, Color::TEXT).set_quote_prefix();
        let value = replace_unprintable(&fact.value);
        (self.sheet)
            .write_string_with_format(self.row, 0, &fact.label, &label_format)?
            .write_string_with_format(self.row, 1, &value, &value_format)?;
        self.finish_row(VALUE_FONT.measure_height(&value, VALUE_WIDTH - CELL_PADDING))
    }

    pub fn write_count(&mut self, tile: &CountTile) -> Result<(), XlsxError> {
        let format =
            create_format(VALUE_FONT, tile.colors.text).set_background_color(tile.colors.tint);
        (self.sheet)
            .write_string_with_format(self.row, 0, &tile.label, &format)?
            .write_number_with_format(self.row, 1, tile.count as f64, &format)?;
        self.finish_row(VALUE_FONT.get_line_height())
    }

    pub fn finish_row(&mut self, content_height: f64) -> Result<(), XlsxError> {
        let height = (content_height + CELL_PADDING).min(MAX_ROW_HEIGHT);
        self.sheet.set_row_height(self.row, height)?;
        self.row += 1;
        Ok(())
    }
}
