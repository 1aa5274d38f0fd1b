//! One evidence record: a heading, then the template's other fields in the template's order.

use super::block::{Block, Content, PagePosition, Rect};
use super::components::ReportLayout;
use super::description::create_description_lines;
use super::pagination::Paginator;
use super::styles::TextStyle;
use crate::reports::model::{Color, Entry, Fact, PhotoSize, TemplateField};

const HEADING_HEIGHT: f32 = 20.0;
const GAP: f32 = 8.0;
const FACT_GAP: f32 = 28.0;
const SIDE_TEXT_GAP: f32 = 16.0;
const DIVIDER_SPACE: f32 = 12.0;
/// Text goes beside a single photo only if the two then need no more height than this.
const MAX_SIDE_TEXT_HEIGHT: f32 = 290.0;

impl<'a> ReportLayout<'a> {
    pub fn add_entry(&mut self, paginator: &mut Paginator<'a>, entry: &'a Entry) -> PagePosition {
        let report = self.report;
        let (chip_fields, body_fields) = split_fields(&report.template.fields);
        let heading = self.create_entry_heading(entry, &chip_fields);
        let mut rows = match self.create_side_by_side_row(entry, &body_fields) {
            Some(row) => vec![row],
            None => self.create_body_rows(entry, &body_fields, self.width),
        };
        // The last two rows stay together, so that no page continues an entry with one row of facts.
        let last_rows = rows.split_off(rows.len().saturating_sub(2));
        rows.push(Block::stack_blocks(last_rows).with_space_below(-GAP));

        paginator.keep_together(heading.height + rows.iter().map(|row| row.height).sum::<f32>());
        let positions = paginator.add_table(heading, rows, || {
            let arguments = [("heading", report.format_entry_heading(entry).into())];
            let text = report.labels.format_message("continued", arguments);
            self.create_text(&text, TextStyle::STRONG, Color::SECONDARY_TEXT, self.width)
                .with_space_below(GAP)
        });
        paginator.add_divider(DIVIDER_SPACE);
        positions[0]
    }

    /// The number's badge and the title on the left, chips on the right, and the assignment below.
    fn create_entry_heading(&mut self, entry: &Entry, chip_fields: &[TemplateField]) -> Block<'a> {
        let mut heading = Block::default();
        let mut title_x = 0.0;
        if self.report.has_field(TemplateField::RecordNumber) {
            let color = self.report.template.primary_color;
            let number = entry.record_number.to_string();
            let number = self
                .shaper
                .shape_text(&number, TextStyle::STRONG, self.width);
            let badge = Rect::new(0.0, 0.0, (number.width + 12.0).max(24.0), HEADING_HEIGHT);
            heading.add_item(badge, Content::Fill(color, 4.0));
            heading.add_centered_text(badge, &number, color.get_contrasting_text_color());
            title_x = badge.width + GAP;
        }

        let mut chips = Block::default();
        for field in chip_fields {
            let chip = match (field, &entry.category, entry.severity) {
                (TemplateField::Category, Some(category), _) => self.create_category_chip(category),
                (TemplateField::Severity, _, Some(severity)) => self.create_severity_chip(severity),
                _ => continue,
            };
            chips.add_block(chips.width + GAP, 0.0, chip);
        }
        if let Some(finding) = &entry.finding {
            chips.add_block(chips.width + GAP, 0.0, self.create_status_chip(finding));
        }

        let chips_x = self.width - chips.width;
        let title = self.report.format_entry_title(entry);
        let title = self.create_text(&title, TextStyle::TITLE, Color::TEXT, chips_x - title_x);
        heading.add_block(title_x, 2.0, title);
        heading.add_block(chips_x, 2.0, chips);
        let finding = entry.finding.as_ref();
        if let Some(text) =
            finding.and_then(|finding| self.report.labels.format_assignment(finding))
        {
            heading.add_block(
                title_x,
                heading.height,
                self.create_note(&text, self.width - title_x),
            );
        }
        heading.with_space_below(GAP)
    }

    /// A single photo fills half the width, so the other fields go beside it if they are short.
    fn create_side_by_side_row(
        &mut self,
        entry: &'a Entry,
        fields: &[TemplateField],
    ) -> Option<Block<'a>> {
        if entry.photos.len() != 1 {
            return None;
        }
        let mut row = self.create_photo_rows(entry).pop()?;
        let text_x = row.width + SIDE_TEXT_GAP;
        let mut text_fields = fields.to_vec();
        text_fields.retain(|&field| field != TemplateField::Photos);
        let text_rows = self.create_body_rows(entry, &text_fields, self.width - text_x);
        row.add_block(text_x, 0.0, Block::stack_blocks(text_rows));
        (row.height <= MAX_SIDE_TEXT_HEIGHT).then_some(row)
    }

    /// Rows between which a page may end. The last one ends with a gap.
    fn create_body_rows(
        &mut self,
        entry: &'a Entry,
        fields: &[TemplateField],
        width: f32,
    ) -> Vec<Block<'a>> {
        let mut rows = Vec::new();
        for group in fields.chunk_by(|&first, &second| is_fact(first) && is_fact(second)) {
            rows.extend(match group[0] {
                TemplateField::Photos => self.create_photo_rows(entry),
                TemplateField::Description => self.create_description_rows(entry, width),
                _ => self.create_fact_rows(entry, group, width),
            });
        }
        rows
    }

    fn create_description_rows(&mut self, entry: &'a Entry, width: f32) -> Vec<Block<'a>> {
        let mut rows = create_description_lines(&mut self.shaper, &entry.description, width);
        if let Some(last_row) = rows.last_mut() {
            last_row.height += GAP;
        }
        rows
    }

    fn create_photo_rows(&mut self, entry: &'a Entry) -> Vec<Block<'a>> {
        let column_count = if entry.has_photo_pairs() || matches!(entry.photos.len(), 1 | 2 | 4) {
            2
        } else {
            3
        };
        let frame_width = (self.width + GAP) / column_count as f32 - GAP;
        // That of a 4:3 photo at half the width, with which two entries fill a page.
        let max_height = (self.width - GAP) / 2.0 * 0.75;

        let mut rows = Vec::new();
        for (row_index, photos) in entry.photos.chunks(column_count).enumerate() {
            let space = Rect::new(0.0, 0.0, frame_width, max_height);
            let height = (photos.iter())
                .map(|photo| space.fit_image(photo.width, photo.height).height)
                .fold(0.0, f32::max);
            let mut row = Block::default();
            for (column_index, photo) in photos.iter().enumerate() {
                let x = column_index as f32 * (frame_width + GAP);
                row.add_photo(
                    Rect::new(x, 0.0, frame_width, height),
                    photo,
                    PhotoSize::Full,
                );
                let photo_index = row_index * column_count + column_index;
                let caption = self.report.format_photo_caption(entry, photo_index);
                row.add_block(x, height + 3.0, self.create_note(&caption, frame_width));
            }
            rows.push(row.with_space_below(GAP));
        }
        rows
    }

    /// Labelled values from left to right, wrapping to further rows.
    fn create_fact_rows(
        &mut self,
        entry: &Entry,
        fields: &[TemplateField],
        width: f32,
    ) -> Vec<Block<'a>> {
        let mut rows: Vec<Block> = Vec::new();
        for &field in fields {
            let Some(value) = self.report.format_field(entry, field) else {
                continue;
            };
            let label = self.report.labels.get_field_name(field);
            let fact = self.create_fact(&Fact { label, value }, TextStyle::BODY, width);
            let fact = fact.with_space_below(GAP);
            match rows.last_mut() {
                Some(row) if row.width + FACT_GAP + fact.width <= width => {
                    row.add_block(row.width + FACT_GAP, 0.0, fact);
                }
                _ => rows.push(fact),
            }
        }
        rows
    }
}

/// Returns the fields shown as chips in the heading, and those shown below it. Number and title
/// are always in the heading; category and severity are if the template lists them before the rest.
fn split_fields(fields: &[TemplateField]) -> (Vec<TemplateField>, Vec<TemplateField>) {
    let mut fields = fields.to_vec();
    fields.retain(|field| !matches!(field, TemplateField::RecordNumber | TemplateField::Title));
    let chip_count = (fields.iter())
        .take_while(|field| matches!(field, TemplateField::Category | TemplateField::Severity))
        .count();
    let body_fields = fields.split_off(chip_count);
    (fields, body_fields)
}

fn is_fact(field: TemplateField) -> bool {
    !matches!(field, TemplateField::Photos | TemplateField::Description)
}
