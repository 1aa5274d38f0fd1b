//! The cover page.

use super::block::{Block, Content, Rect};
use super::components::ReportLayout;
use super::page_frame::{PageSize, SIDE_MARGIN};
use super::styles::TextStyle;
use crate::reports::model::{Color, PhotoSize};

const TOP_MARGIN: f32 = 44.0;
const BOTTOM_MARGIN: f32 = 40.0;
const BAND_HEIGHT: f32 = 14.0;
const PHOTO_MARGIN: f32 = 26.0;
const MIN_PHOTO_HEIGHT: f32 = 140.0;
const FACT_GAP: f32 = 16.0;
const MAX_SHORT_TITLE_LENGTH: usize = 56;

impl<'a> ReportLayout<'a> {
    pub fn create_cover(&mut self, page_size: PageSize) -> Block<'a> {
        let brand = self.create_brand(220.0, 44.0, TextStyle::SECTION_HEADING);
        let text = Block::stack_blocks([self.create_cover_title(), self.create_cover_facts()]);
        let top = TOP_MARGIN + brand.height + PHOTO_MARGIN;
        let free_height = page_size.height - BOTTOM_MARGIN - text.height - PHOTO_MARGIN - top;

        let mut page = Block::default();
        page.add_block(SIDE_MARGIN, TOP_MARGIN, brand);
        let text_y = match self.report.find_cover_photo() {
            Some(photo) if free_height >= MIN_PHOTO_HEIGHT => {
                let space = Rect::new(SIDE_MARGIN, top, self.width, free_height);
                let height = space.fit_image(photo.width, photo.height).height;
                page.add_photo(Rect { height, ..space }, photo, PhotoSize::Full);
                top + height + PHOTO_MARGIN
            }
            _ => top + 0.4 * free_height.max(0.0),
        };
        page.add_block(SIDE_MARGIN, text_y, text);

        let band_y = page_size.height - BAND_HEIGHT;
        let band = Rect::new(0.0, band_y, page_size.width, BAND_HEIGHT);
        page.add_item(band, Content::Fill(self.report.template.primary_color, 0.0));
        page
    }

    fn create_cover_title(&mut self) -> Block<'a> {
        let (cover, width) = (&self.report.cover, self.width);
        let title_style = if cover.event_title.chars().count() <= MAX_SHORT_TITLE_LENGTH {
            TextStyle::COVER_TITLE
        } else {
            TextStyle::LONG_COVER_TITLE
        };
        let mut block = Block::stack_blocks([
            self.create_text(
                &cover.project_name,
                TextStyle::TITLE,
                self.heading_color,
                width,
            )
            .with_space_below(2.0),
            self.create_text(&cover.event_title, title_style, Color::TEXT, width),
        ]);
        let rule = Rect::new(0.0, block.height + 14.0, 56.0, 4.0);
        block.add_item(rule, Content::Fill(self.report.template.primary_color, 0.0));
        block.with_space_below(24.0)
    }

    /// Two to a row. A last fact that is alone has the whole width.
    fn create_cover_facts(&mut self) -> Block<'a> {
        let mut grid = Block::default();
        for facts in self.report.list_cover_facts().chunks(2) {
            let column_width = (self.width + FACT_GAP) / facts.len() as f32;
            let mut row = Block::default();
            for (index, fact) in facts.iter().enumerate() {
                let fact = self.create_fact(fact, TextStyle::COVER_VALUE, column_width - FACT_GAP);
                row.add_block(index as f32 * column_width, 0.0, fact);
            }
            grid.add_block(0.0, grid.height, row.with_space_below(FACT_GAP));
        }
        grid
    }
}
