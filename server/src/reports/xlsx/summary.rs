//! The second sheet: the logo, the cover's facts, the counts and the requester's summary.

use rust_xlsxwriter::{Worksheet, XlsxError};

use crate::reports::model::{Color, Report};
use crate::reports::ooxml::geometry::Frame;
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::text_metrics::Font;

use super::page_writer::PageWriter;
use super::{BODY_FONT, CELL_PADDING};

const LOGO_BOUNDS: Frame = Frame::from_size(220.0, 52.0);

pub fn write_summary(sheet: &mut Worksheet, report: &Report) -> Result<(), XlsxError> {
    let heading_color = report.template.primary_color.darken_for_text();
    let mut writer = PageWriter::new(sheet)?;
    write_logo(&mut writer, report, heading_color)?;
    writer.finish_row(0.0)?;
    writer.write_text(&report.cover.project_name, Font::bold(12.0), heading_color)?;
    writer.write_text(&report.cover.event_title, Font::bold(22.0), Color::TEXT)?;
    for fact in report.list_cover_facts() {
        writer.write_fact(&fact)?;
    }
    writer.finish_row(CELL_PADDING)?;
    let heading = report.labels.get_text("summary");
    writer.write_text(&heading, Font::bold(14.0), heading_color)?;
    for tile in report.list_count_tiles() {
        writer.write_count(&tile)?;
    }
    writer.finish_row(0.0)?;
    let summary = report.summary.as_deref().unwrap_or_default();
    writer.write_text(summary, BODY_FONT, Color::TEXT)
}

/// Without a logo, writes the organization's name.
fn write_logo(
    writer: &mut PageWriter,
    report: &Report,
    name_color: Color,
) -> Result<(), XlsxError> {
    let picture = Picture::from_logo(report, LOGO_BOUNDS);
    match report.template.logo.as_ref().zip(picture) {
        Some((logo, picture)) => writer.insert_picture(&logo.png, &picture),
        None => writer.write_text(
            &report.cover.organization_name,
            Font::bold(14.0),
            name_color,
        ),
    }
}
