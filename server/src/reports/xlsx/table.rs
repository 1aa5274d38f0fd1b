//! The parts of a sheet that has one header row and one row per record.

use rust_xlsxwriter::{Format, FormatBorder, IgnoreError, ObjectMovement, Worksheet, XlsxError};

use crate::reports::model::{Color, Photo, PhotoSize, RenderContext, RenderError, Report};
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::text_metrics::Font;

use super::{BODY_FONT, CELL_PADDING, convert_to_pixels, create_format, create_image};

pub const BOLD_FONT: Font = Font::bold(BODY_FONT.size);
const HEADER_ROW_HEIGHT: f64 = 28.0;

/// Writes a frozen, filterable header row. `columns` holds each column's name and width.
pub fn write_header(
    sheet: &mut Worksheet,
    report: &Report,
    columns: &[(String, f64)],
) -> Result<(), XlsxError> {
    let color = report.template.primary_color;
    let format =
        create_format(BOLD_FONT, color.get_contrasting_text_color()).set_background_color(color);
    for (column, (name, width)) in (0..).zip(columns) {
        sheet
            .set_column_width_pixels(column, convert_to_pixels(*width))?
            .write_string_with_format(0, column, name, &format)?;
    }
    let (last_row, last_column) = (report.entries.len() as u32, columns.len() as u16 - 1);
    sheet
        .set_row_height(0, HEADER_ROW_HEIGHT)?
        .set_landscape()
        .set_repeat_rows(0, 0)?
        .set_freeze_panes(1, 0)?
        .autofilter(0, 0, last_row, last_column)?
        .ignore_error_range(0, 0, last_row, last_column, IgnoreError::NumberStoredAsText)?;
    Ok(())
}

pub fn create_cell_format(font: Font, color: Color) -> Format {
    create_format(font, color)
        .set_border_bottom(FormatBorder::Thin)
        .set_border_bottom_color(Color::DIVIDER)
}

/// Takes the size and alt text from `picture`.
pub fn insert_thumbnail(
    sheet: &mut Worksheet,
    (row, column): (u32, u16),
    photo: &Photo,
    picture: &Picture,
    context: &RenderContext,
) -> Result<(), RenderError> {
    let jpeg = context.photos.read_jpeg(photo, PhotoSize::Thumbnail)?;
    // Sizing with its cell makes the image hide with its row in a filter.
    let image =
        create_image(&jpeg, picture)?.set_object_movement(ObjectMovement::MoveAndSizeWithCells);
    let offset = convert_to_pixels(CELL_PADDING / 2.0);
    sheet.insert_image_with_offset(row, column, &image, offset, offset)?;
    Ok(())
}
