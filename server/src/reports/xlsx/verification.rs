//! The last sheet: the verification link with its QR code, then one row per photo hash.

use rust_xlsxwriter::{IgnoreError, Url, Worksheet, XlsxError};

use crate::reports::model::{Color, Report};
use crate::reports::ooxml::geometry::Frame;
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::text_metrics::Font;

use super::page_writer::PageWriter;
use super::{BODY_FONT, create_format};

const HEADING_FONT: Font = Font::bold(14.0);
const HASH_FONT: Font = Font::regular(9.0);
const QR_CODE_BOUNDS: Frame = Frame::from_size(120.0, 120.0);

pub fn write_verification(sheet: &mut Worksheet, report: &Report) -> Result<(), XlsxError> {
    let (labels, link) = (&report.labels, &report.verification_link);
    let color = report.template.primary_color.darken_for_text();
    let mut writer = PageWriter::new(sheet)?;
    writer.write_text(&labels.get_text("verification"), HEADING_FONT, color)?;
    writer.write_text(
        &labels.get_text("verification-note"),
        BODY_FONT,
        Color::TEXT,
    )?;

    // A merged cell is created with a string, which the link then replaces.
    let link_row = writer.row;
    writer.write_text(&link.url, BODY_FONT, color)?;
    let link_format = create_format(BODY_FONT, color);
    (writer.sheet).write_url_with_format(link_row, 0, Url::new(&link.url), &link_format)?;
    let qr_code = Picture::from_qr_code(report, QR_CODE_BOUNDS);
    writer.insert_picture(&link.qr_code_png, &qr_code)?;

    let hashes = report.list_photo_hashes();
    if hashes.is_empty() {
        return Ok(());
    }
    writer.write_text(&labels.get_text("photo-hashes"), HEADING_FONT, color)?;
    writer.write_text(
        &labels.get_text("photo-hashes-note"),
        BODY_FONT,
        Color::TEXT,
    )?;
    let format = create_format(HASH_FONT, Color::TEXT).set_quote_prefix();
    let (first_row, last_row) = (writer.row, writer.row + hashes.len() as u32 - 1);
    sheet.ignore_error_range(first_row, 0, last_row, 1, IgnoreError::NumberStoredAsText)?;
    for (row, hash) in (first_row..).zip(hashes) {
        sheet
            .write_string_with_format(row, 0, hash.label, &format)?
            .write_string_with_format(row, 1, hash.sha256, &format)?;
    }
    Ok(())
}
