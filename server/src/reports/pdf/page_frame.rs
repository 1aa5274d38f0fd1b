//! Page size and margins, and the header and footer that repeat on each page.

use super::block::{Block, Content, Rect};
use super::shaping::TextShaper;
use super::styles::TextStyle;
use crate::reports::model::{Color, Labels, PaperSize};

pub const SIDE_MARGIN: f32 = 48.0;
const EDGE_MARGIN: f32 = 26.0;
const BODY_MARGIN: f32 = 20.0;
const PAGE_NUMBER_WIDTH: f32 = 110.0;

#[derive(Debug, Clone, Copy)]
pub struct PageSize {
    pub width: f32,
    pub height: f32,
}

impl PageSize {
    pub fn get_content_width(self) -> f32 {
        self.width - 2.0 * SIDE_MARGIN
    }
}

impl From<PaperSize> for PageSize {
    fn from(paper_size: PaperSize) -> Self {
        let (width, height) = match paper_size {
            PaperSize::A4 => (595.28, 841.89),
            PaperSize::Letter => (612.0, 792.0),
        };
        Self { width, height }
    }
}

pub struct PageFrame<'a> {
    /// What the header and footer leave for content.
    pub body: Rect,
    header_and_footer: Block<'a>,
    footer_y: f32,
}

impl<'a> PageFrame<'a> {
    /// `brand` goes at the header's left, and must be narrower than 40% of the content width.
    pub fn new(
        shaper: &mut TextShaper,
        page_size: PageSize,
        brand: Block<'a>,
        rule_color: Color,
        header_text: &str,
        footer_text: &str,
    ) -> Self {
        let width = page_size.get_content_width();
        let header = shaper.shape_text(header_text, TextStyle::LABEL, 0.55 * width);
        let footer = shaper.shape_text(footer_text, TextStyle::LABEL, width - PAGE_NUMBER_WIDTH);
        let header_height = brand.height.max(header.get_height());
        let rule_y = EDGE_MARGIN + header_height + 7.0;
        let footer_y = page_size.height - EDGE_MARGIN - footer.get_height();

        let mut block = Block::default();
        let brand_y = EDGE_MARGIN + (header_height - brand.height) / 2.0;
        block.add_block(SIDE_MARGIN, brand_y, brand);
        let header_x = SIDE_MARGIN + width - header.width;
        let header_bounds = Rect::new(header_x, EDGE_MARGIN, header.width, header_height);
        block.add_centered_text(header_bounds, &header, Color::SECONDARY_TEXT);
        let rule = Rect::new(SIDE_MARGIN, rule_y, width, 1.0);
        block.add_item(rule, Content::Fill(rule_color, 0.0));
        block.add_text(SIDE_MARGIN, footer_y, &footer, Color::SECONDARY_TEXT);

        let body_y = rule_y + BODY_MARGIN;
        let body_height = footer_y - BODY_MARGIN / 2.0 - body_y;
        Self {
            body: Rect::new(SIDE_MARGIN, body_y, width, body_height),
            header_and_footer: block,
            footer_y,
        }
    }

    /// Adds the header, the footer and "Page x of y" to `pages[first_page_index..]`.
    pub fn decorate_pages(
        &self,
        shaper: &mut TextShaper,
        labels: &Labels,
        pages: &mut [Block<'a>],
        first_page_index: usize,
    ) {
        let page_count = pages.len().to_string();
        for (page_index, page) in pages.iter_mut().enumerate().skip(first_page_index) {
            page.add_block(0.0, 0.0, self.header_and_footer.clone());
            let text = labels.format_page_number(&(page_index + 1).to_string(), &page_count);
            let text = shaper.shape_text(&text, TextStyle::LABEL, PAGE_NUMBER_WIDTH);
            let x = self.body.x + self.body.width - text.width;
            page.add_text(x, self.footer_y, &text, Color::SECONDARY_TEXT);
        }
    }
}
