//! An entry's description.
//!
//! Every page is laid out before the first is drawn, and the glyphs of 5,000 descriptions of the
//! maximum length would take 600 MB. A long description therefore keeps only the positions of its
//! lines, and is shaped again when its page is drawn.

use std::ptr;
use std::sync::Arc;

use super::block::{Block, Content};
use super::shaping::{ShapedText, TextShaper};
use crate::reports::model::Color;

const MAX_RETAINED_BYTES: usize = 1_000;

/// One block per line.
pub fn create_description_lines<'a>(
    shaper: &mut TextShaper,
    description: &'a str,
    width: f32,
) -> Vec<Block<'a>> {
    let mut lines = Block::split_lines(&shaper.shape_body(description, width), Color::TEXT);
    if description.len() > MAX_RETAINED_BYTES {
        let items = lines.iter_mut().flat_map(|line| &mut line.items);
        for (line_index, item) in items.enumerate() {
            item.content = Content::DeferredLine(description, line_index);
        }
    }
    lines
}

/// Turns each `Content::DeferredLine` of `page` into `Content::Text`.
pub fn shape_deferred_lines(shaper: &mut TextShaper, page: &mut Block) {
    let mut current: Option<(&str, ShapedText)> = None;
    for item in &mut page.items {
        if let Content::DeferredLine(description, line_index) = item.content {
            current.take_if(|(text, _)| !ptr::eq(*text, description));
            let (_, shaped_text) = current.get_or_insert_with(|| {
                (
                    description,
                    shaper.shape_body(description, item.bounds.width),
                )
            });
            item.content = Content::Text(Arc::clone(&shaped_text.lines[line_index]), Color::TEXT);
        }
    }
}
