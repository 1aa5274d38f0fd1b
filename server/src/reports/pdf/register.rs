//! The register: a table with one row per entry, linked to that entry.

use super::block::{Block, Content, PagePosition, Rect};
use super::components::ReportLayout;
use super::page_frame::SIDE_MARGIN;
use super::pagination::Paginator;
use super::styles::TextStyle;
use crate::reports::model::{Color, Entry, PhotoSize, TemplateField};

const CELL_PADDING: f32 = 5.0;
const PAGE_COLUMN_WIDTH: f32 = 42.0;
const THUMBNAIL_WIDTH: f32 = 44.0;
const THUMBNAIL_HEIGHT: f32 = 33.0;

struct Column {
    field: TemplateField,
    width: f32,
}

/// Where the register's rows are. Their page numbers are added once its own length is known.
pub struct Register {
    pub position: PagePosition,
    row_positions: Vec<PagePosition>,
    row_heights: Vec<f32>,
}

impl<'a> ReportLayout<'a> {
    pub fn add_register(&mut self, paginator: &mut Paginator<'a>) -> Register {
        let columns = self.list_columns();
        let header = self.create_header_row(&columns);
        let heading =
            Block::stack_blocks([self.create_section_heading("register"), header.clone()]);
        let rows: Vec<_> = (self.report.entries.iter())
            .map(|entry| self.create_entry_row(&columns, entry))
            .collect();
        let row_heights = rows.iter().map(|row| row.height).collect();
        let mut positions = paginator.add_table(heading, rows, || header.clone());
        Register {
            position: positions.remove(0),
            row_positions: positions,
            row_heights,
        }
    }

    /// Adds each row's page number and link. `pages` are those that the register was added to.
    pub fn link_register(
        &mut self,
        register: &Register,
        pages: &mut [Block<'a>],
        entry_positions: &[PagePosition],
    ) {
        let rows = register.row_positions.iter().zip(&register.row_heights);
        for ((row, &height), &target) in rows.zip(entry_positions) {
            let page_number = (target.page_index + 1).to_string();
            let text = self.create_text(&page_number, TextStyle::BODY, Color::TEXT, self.width);
            let x = SIDE_MARGIN + self.width - CELL_PADDING - text.width;
            let page = &mut pages[row.page_index];
            page.add_block(x, row.y + (height - text.height) / 2.0, text);
            let bounds = Rect::new(SIDE_MARGIN, row.y, self.width, height);
            page.add_item(bounds, Content::Link(target));
        }
    }

    /// The title has the width that the other columns leave.
    fn list_columns(&self) -> Vec<Column> {
        let report = self.report;
        let mut columns: Vec<_> = [
            (TemplateField::RecordNumber, 40.0),
            (TemplateField::Photos, THUMBNAIL_WIDTH + 3.0 * CELL_PADDING),
            (TemplateField::Title, 0.0),
            (TemplateField::Category, 96.0),
            (TemplateField::Severity, 72.0),
        ]
        .into_iter()
        .filter(|&(field, _)| report.has_register_column(field))
        .map(|(field, width)| Column { field, width })
        .collect();

        let fixed_width: f32 = columns.iter().map(|column| column.width).sum();
        for column in &mut columns {
            if column.field == TemplateField::Title {
                column.width = self.width - PAGE_COLUMN_WIDTH - fixed_width;
            }
        }
        columns
    }

    fn create_header_row(&mut self, columns: &[Column]) -> Block<'a> {
        let labels = &self.report.labels;
        let (style, color) = (TextStyle::STRONG_LABEL, Color::SECONDARY_TEXT);
        let mut row = self.create_row(columns, |layout, field, width| {
            let name = (field != TemplateField::Photos)
                .then(|| layout.report.format_register_heading(field))?;
            Some(layout.create_text(&name, style, color, width))
        });
        let page = self.create_text(&labels.get_text("page"), style, color, self.width);
        row.add_block(self.width - CELL_PADDING - page.width, CELL_PADDING, page);
        row
    }

    fn create_entry_row(&mut self, columns: &[Column], entry: &'a Entry) -> Block<'a> {
        self.create_row(columns, |layout, field, width| match field {
            TemplateField::Photos => {
                let mut cell = Block::default();
                let frame = Rect::new(0.0, 0.0, THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT);
                cell.add_photo(frame, entry.find_main_photo()?, PhotoSize::Thumbnail);
                Some(cell)
            }
            TemplateField::Severity => Some(layout.create_severity_chip(entry.severity?)),
            TemplateField::Title => {
                let title = layout.report.format_entry_title(entry);
                Some(layout.create_text(&title, TextStyle::STRONG, Color::TEXT, width))
            }
            _ => {
                let text = layout.report.format_field(entry, field)?;
                Some(layout.create_text(&text, TextStyle::BODY, Color::TEXT, width))
            }
        })
    }

    /// Centers each column's cell vertically, above a divider.
    fn create_row(
        &mut self,
        columns: &[Column],
        create_cell: impl Fn(&mut Self, TemplateField, f32) -> Option<Block<'a>>,
    ) -> Block<'a> {
        let cells: Vec<_> = (columns.iter())
            .map(|column| create_cell(self, column.field, column.width - CELL_PADDING))
            .map(Option::unwrap_or_default)
            .collect();
        let content_height = cells.iter().map(|cell| cell.height).fold(0.0, f32::max);
        let height = content_height + 2.0 * CELL_PADDING;

        let mut row = Block::default();
        let mut x = CELL_PADDING;
        for (column, cell) in columns.iter().zip(cells) {
            row.add_block(x, (height - cell.height) / 2.0, cell);
            x += column.width;
        }
        row.add_divider(height, self.width);
        row
    }
}
