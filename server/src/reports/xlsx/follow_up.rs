//! The follow-up sheet: each record's status, owner and due date, and its first pair of photos.

use rust_xlsxwriter::{Format, FormatAlign, Worksheet};

use crate::reports::model::{
    Color, Entry, FindingState, PhotoStage, RenderContext, RenderError, Report,
};
use crate::reports::ooxml::geometry::Frame;
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::text::replace_unprintable;

use super::table::{BOLD_FONT, create_cell_format, insert_thumbnail, write_header};
use super::{BODY_FONT, CELL_PADDING};

const PHOTO_BOUNDS: Frame = Frame::from_size(160.0, 120.0);
const HEADING_WIDTH: f64 = 200.0;
const OWNER_WIDTH: f64 = 130.0;
const FIRST_PHOTO_COLUMN: u16 = 4;
const STAGES: [PhotoStage; 2] = [PhotoStage::Before, PhotoStage::After];

pub fn write_follow_up(
    sheet: &mut Worksheet,
    report: &Report,
    context: &RenderContext,
) -> Result<(), RenderError> {
    let labels = &report.labels;
    let mut columns = vec![
        (labels.get_text("finding"), HEADING_WIDTH),
        (labels.get_text("status"), 90.0),
        (labels.get_text("owner"), OWNER_WIDTH),
        (labels.get_text("due"), 90.0),
    ];
    let has_photo_columns = report.entries.iter().any(Entry::has_photo_pairs);
    if has_photo_columns {
        let width = PHOTO_BOUNDS.width + CELL_PADDING;
        columns.extend(STAGES.map(|stage| (labels.get_stage_name(stage), width)));
    }
    write_header(sheet, report, &columns)?;

    let mut writer = FollowUpWriter::new(sheet, report);
    for (row, entry) in (1..).zip(&report.entries) {
        let Some(finding) = &entry.finding else {
            continue;
        };
        let mut height = writer.write_finding(row, entry, finding)?;
        if has_photo_columns {
            height = height.max(writer.write_photo_pair(row, entry, context)?);
        }
        writer.sheet.set_row_height(row, height + CELL_PADDING)?;
    }
    Ok(())
}

struct FollowUpWriter<'a> {
    sheet: &'a mut Worksheet,
    report: &'a Report,
    heading_format: Format,
    text_format: Format,
    date_format: Format,
    caption_format: Format,
}

impl<'a> FollowUpWriter<'a> {
    fn new(sheet: &'a mut Worksheet, report: &'a Report) -> Self {
        let format = create_cell_format(BODY_FONT, Color::TEXT);
        Self {
            sheet,
            report,
            heading_format: create_cell_format(BOLD_FONT, Color::TEXT).set_quote_prefix(),
            text_format: format.clone().set_quote_prefix(),
            date_format: format.set_num_format("yyyy-mm-dd"),
            caption_format: create_cell_format(BODY_FONT, Color::SECONDARY_TEXT)
                .set_align(FormatAlign::Bottom),
        }
    }

    /// Returns the height that the text takes.
    fn write_finding(
        &mut self,
        row: u32,
        entry: &Entry,
        finding: &FindingState,
    ) -> Result<f64, RenderError> {
        let heading = replace_unprintable(&self.report.format_entry_heading(entry));
        let status = self.report.labels.get_status_name(finding.status);
        let owner_name = replace_unprintable(finding.owner_name.as_deref().unwrap_or_default());
        (self.sheet)
            .write_string_with_format(row, 0, &heading, &self.heading_format)?
            .write_string_with_format(row, 1, status, &self.text_format)?
            .write_string_with_format(row, 2, &owner_name, &self.text_format)?;
        match finding.due_date {
            Some(date) => (self.sheet).write_datetime_with_format(row, 3, date, &self.date_format),
            None => self.sheet.write_blank(row, 3, &self.date_format),
        }?;
        let heading_height = BOLD_FONT.measure_height(&heading, HEADING_WIDTH - CELL_PADDING);
        Ok(heading_height.max(BODY_FONT.measure_height(&owner_name, OWNER_WIDTH - CELL_PADDING)))
    }

    /// Puts each photo above its label, and returns the height that they take.
    fn write_photo_pair(
        &mut self,
        row: u32,
        entry: &Entry,
        context: &RenderContext,
    ) -> Result<f64, RenderError> {
        let mut height: f64 = 0.0;
        for (column, stage) in (FIRST_PHOTO_COLUMN..).zip(STAGES) {
            let index = (entry.photos.iter()).position(|photo| photo.stage == Some(stage));
            let Some(index) = index else {
                self.sheet.write_blank(row, column, &self.caption_format)?;
                continue;
            };
            let photo = &entry.photos[index];
            let picture = Picture::from_entry_photo(self.report, entry, index, PHOTO_BOUNDS);
            insert_thumbnail(self.sheet, (row, column), photo, &picture, context)?;
            let label = self.report.format_dated_photo_label(entry, photo);
            (self.sheet).write_string_with_format(row, column, label, &self.caption_format)?;
            height = height.max(picture.frame.height + BODY_FONT.get_line_height());
        }
        Ok(height)
    }
}
