//! The display list between layout and drawing. The origin is the top left, and y points down.

use std::sync::Arc;

use super::shaping::{ShapedText, TextLine};
use crate::reports::model::{Color, Photo, PhotoSize};

/// Half of Inter's capital height, as a fraction of the font size: centers text in its line.
const HALF_CAP_HEIGHT: f32 = 0.364;
const PHOTO_CORNER_RADIUS: f32 = 3.0;

#[derive(Debug, Clone, Copy)]
pub struct Rect {
    pub x: f32,
    pub y: f32,
    pub width: f32,
    pub height: f32,
}

impl Rect {
    pub fn new(x: f32, y: f32, width: f32, height: f32) -> Self {
        Self {
            x,
            y,
            width,
            height,
        }
    }

    /// The largest centered rectangle of the given pixel size's shape that fits inside this one.
    pub fn fit_image(self, pixel_width: u32, pixel_height: u32) -> Self {
        let aspect_ratio = pixel_width as f32 / pixel_height as f32;
        let width = self.width.min(self.height * aspect_ratio);
        let height = width / aspect_ratio;
        let x = self.x + (self.width - width) / 2.0;
        Self::new(x, self.y + (self.height - height) / 2.0, width, height)
    }
}

/// The target of a link or bookmark.
#[derive(Debug, Clone, Copy)]
pub struct PagePosition {
    pub page_index: usize,
    pub y: f32,
}

#[derive(Clone)]
pub enum Content<'a> {
    /// The bounds' origin is the start of the baseline.
    Text(Arc<TextLine>, Color),
    /// A description and the index of one of its lines, at the bounds' width. See `description`.
    DeferredLine(&'a str, usize),
    /// A filled rectangle and its corner radius.
    Fill(Color, f32),
    /// A hairline around a rectangle, and its corner radius.
    Outline(Color, f32),
    /// A hairline from the bounds' origin to the opposite corner. The size may be negative.
    Line(Color),
    /// A triangle that points up.
    Triangle(Color),
    /// A photo and its corner radius.
    Photo(&'a Photo, PhotoSize, f32),
    Logo,
    /// A PNG file.
    QrCode(&'a [u8]),
    Link(PagePosition),
    WebLink(&'a str),
}

#[derive(Clone)]
pub struct Item<'a> {
    pub bounds: Rect,
    pub content: Content<'a>,
}

/// Items that stay together on one page. A page is itself a block.
#[derive(Clone, Default)]
pub struct Block<'a> {
    pub items: Vec<Item<'a>>,
    pub width: f32,
    pub height: f32,
}

impl<'a> Block<'a> {
    pub fn from_text(text: &ShapedText, color: Color) -> Self {
        let mut block = Self::default();
        block.add_text(0.0, 0.0, text, color);
        block
    }

    /// One block per line, so that a page can end between any two.
    pub fn split_lines(text: &ShapedText, color: Color) -> Vec<Self> {
        let create_block = |line: &Arc<TextLine>| {
            let lines = vec![Arc::clone(line)];
            Self::from_text(&ShapedText { lines, ..*text }, color)
        };
        text.lines.iter().map(create_block).collect()
    }

    /// Places `blocks` one below the other.
    pub fn stack_blocks(blocks: impl IntoIterator<Item = Self>) -> Self {
        let mut stack = Self::default();
        for block in blocks {
            stack.add_block(0.0, stack.height, block);
        }
        stack
    }

    pub fn with_space_below(mut self, space: f32) -> Self {
        self.height += space;
        self
    }

    pub fn add_item(&mut self, bounds: Rect, content: Content<'a>) {
        self.expand_size(bounds.x + bounds.width, bounds.y + bounds.height);
        self.items.push(Item { bounds, content });
    }

    pub fn add_block(&mut self, x: f32, y: f32, block: Self) {
        self.expand_size(x + block.width, y + block.height);
        self.items.extend(block.items.into_iter().map(|mut item| {
            item.bounds.x += x;
            item.bounds.y += y;
            item
        }));
    }

    /// Adds `text` with the top of its first line at `y`.
    pub fn add_text(&mut self, x: f32, y: f32, text: &ShapedText, color: Color) {
        let style = text.style;
        let mut baseline = y + style.line_height / 2.0 + style.size * HALF_CAP_HEIGHT;
        for line in &text.lines {
            let bounds = Rect::new(x, baseline, text.width, 0.0);
            self.add_item(bounds, Content::Text(Arc::clone(line), color));
            baseline += style.line_height;
        }
        self.expand_size(x + text.width, y + text.get_height());
    }

    pub fn add_centered_text(&mut self, bounds: Rect, text: &ShapedText, color: Color) {
        let x = bounds.x + (bounds.width - text.width) / 2.0;
        let y = bounds.y + (bounds.height - text.get_height()) / 2.0;
        self.add_text(x, y, text, color);
    }

    pub fn add_divider(&mut self, y: f32, width: f32) {
        let bounds = Rect::new(0.0, y, width, 0.0);
        self.add_item(bounds, Content::Line(Color::DIVIDER));
    }

    /// Adds the whole photo, uncropped, on a gray frame if their shapes differ.
    pub fn add_photo(&mut self, frame: Rect, photo: &'a Photo, size: PhotoSize) {
        let bounds = frame.fit_image(photo.width, photo.height);
        let fills_frame = bounds.x - frame.x < 1.0 && bounds.y - frame.y < 1.0;
        if fills_frame {
            self.add_item(bounds, Content::Photo(photo, size, PHOTO_CORNER_RADIUS));
        } else {
            self.add_item(frame, Content::Fill(Color::FILL, PHOTO_CORNER_RADIUS));
            self.add_item(bounds, Content::Photo(photo, size, 0.0));
        }
    }

    fn expand_size(&mut self, width: f32, height: f32) {
        self.width = self.width.max(width);
        self.height = self.height.max(height);
    }
}
