//! Distributes blocks over pages.

use super::block::{Block, PagePosition, Rect};

/// Content that could fit on one page is split anyway, rather than leave this much of a page empty.
const MAX_EMPTY_PAGE_FRACTION: f32 = 0.55;

pub struct Paginator<'a> {
    /// The part of each page between its header, footer and margins.
    body: Rect,
    pages: Vec<Block<'a>>,
    used_height: f32,
}

impl<'a> Paginator<'a> {
    pub fn new(body: Rect) -> Self {
        Self {
            body,
            pages: vec![Block::default()],
            used_height: 0.0,
        }
    }

    pub fn into_pages(self) -> Vec<Block<'a>> {
        self.pages
    }

    /// Leaves vertical space, except at the top of a page.
    pub fn add_space(&mut self, height: f32) {
        if self.used_height > 0.0 {
            self.used_height += height;
        }
    }

    /// Adds `heading`, which stays with the first row, and then `rows`. Each further page starts
    /// with `create_continuation_heading()`. Returns the heading's position, then each row's.
    pub fn add_table(
        &mut self,
        heading: Block<'a>,
        rows: Vec<Block<'a>>,
        mut create_continuation_heading: impl FnMut() -> Block<'a>,
    ) -> Vec<PagePosition> {
        self.reserve_height(heading.height + rows.first().map_or(0.0, |row| row.height));
        let mut positions = vec![self.place_block(heading)];
        for row in rows {
            if !self.has_room(row.height) {
                self.start_page();
                self.place_block(create_continuation_heading());
            }
            positions.push(self.place_block(row));
        }
        positions
    }

    /// Like `add_table`, but repeats nothing. Returns the heading's position.
    pub fn add_section(&mut self, heading: Block<'a>, rows: Vec<Block<'a>>) -> PagePosition {
        self.add_table(heading, rows, Block::default)[0]
    }

    /// Starts a page if that keeps content of `height` in one piece and wastes little paper.
    pub fn keep_together(&mut self, height: f32) {
        let is_page_filled = !self.has_room(MAX_EMPTY_PAGE_FRACTION * self.body.height);
        if height <= self.body.height && is_page_filled {
            self.reserve_height(height);
        }
    }

    /// Adds a divider below the last block. A page's end needs none.
    pub fn add_divider(&mut self, space: f32) {
        if self.has_room(2.0 * space) {
            let mut divider = Block::default();
            divider.add_divider(space, self.body.width);
            self.place_block(divider.with_space_below(space));
        } else {
            self.used_height = self.body.height;
        }
    }

    fn has_room(&self, height: f32) -> bool {
        self.used_height + height <= self.body.height
    }

    fn reserve_height(&mut self, height: f32) {
        if height > 0.0 && self.used_height > 0.0 && !self.has_room(height) {
            self.start_page();
        }
    }

    fn start_page(&mut self) {
        self.pages.push(Block::default());
        self.used_height = 0.0;
    }

    fn place_block(&mut self, block: Block<'a>) -> PagePosition {
        let page_index = self.pages.len() - 1;
        let y = self.body.y + self.used_height;
        self.used_height += block.height;
        self.pages[page_index].add_block(self.body.x, y, block);
        PagePosition { page_index, y }
    }
}
