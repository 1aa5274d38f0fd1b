//! Turns a text shape into glyph outlines. `services/markup/textLayout.js` is the app's layout.

use parley::{
    FontContext, FontWeight, GenericFamily, GlyphRun, Layout, LayoutContext, PositionedLayoutItem,
    StyleProperty,
};
use skrifa::instance::Size;
use skrifa::outline::OutlinePen;
use skrifa::{FontRef, GlyphId, MetadataProvider};
use tiny_skia::{PathBuilder, Point};

pub(super) const FONT_SIZE: f32 = 46.0;
const LINE_HEIGHT: f32 = 58.0;
/// From the middle of a line down to its baseline.
const BASELINE_OFFSET: f32 = 16.0;
const MAX_LINE_COLUMNS: usize = 22;
/// CJK characters and emoji start here, and take two columns.
const FIRST_WIDE_CHARACTER: char = '\u{2E80}';

/// Appends the lines of `text`, centred on `center` in both directions.
pub(super) fn append_text(
    path: &mut PathBuilder,
    center: Point,
    text: &str,
    fonts: &mut FontContext,
) {
    let mut layout_context = LayoutContext::new();
    for (line_text, baseline) in position_lines(text, center.y) {
        let mut builder = layout_context.ranged_builder(fonts, &line_text, 1.0, false);
        builder.push_default(GenericFamily::SansSerif);
        builder.push_default(StyleProperty::FontWeight(FontWeight::SEMI_BOLD));
        builder.push_default(StyleProperty::FontSize(FONT_SIZE));
        let mut layout: Layout<()> = builder.build(&line_text);
        layout.break_all_lines(None);

        let origin = Point::from_xy(center.x - layout.width() / 2.0, baseline);
        for item in layout.lines().flat_map(|line| line.items()) {
            if let PositionedLayoutItem::GlyphRun(glyph_run) = item {
                append_glyph_run(path, origin, &glyph_run);
            }
        }
    }
}

/// Returns each line's text and the y coordinate of its baseline.
pub(super) fn position_lines(text: &str, center_y: f32) -> Vec<(String, f32)> {
    let lines = wrap_text(text);
    let first_baseline =
        center_y - (lines.len() as f32 - 1.0) * LINE_HEIGHT / 2.0 + BASELINE_OFFSET;
    let baselines = (0..).map(|index| first_baseline + index as f32 * LINE_HEIGHT);
    lines.into_iter().zip(baselines).collect()
}

/// Wraps by column count, not by measured width, since the app cannot measure SVG text.
fn wrap_text(text: &str) -> Vec<String> {
    let mut lines: Vec<String> = Vec::new();
    let words = text.split(|character: char| character == ' ' || character.is_control());
    for word in words.flat_map(split_word) {
        match lines.last_mut() {
            Some(line) if count_columns(line) + 1 + count_columns(&word) <= MAX_LINE_COLUMNS => {
                line.push(' ');
                line.push_str(&word);
            }
            _ => lines.push(word),
        }
    }
    lines
}

/// Splits a word into parts of at most `MAX_LINE_COLUMNS`.
fn split_word(word: &str) -> Vec<String> {
    let mut parts: Vec<String> = Vec::new();
    for character in word.chars().map(String::from) {
        match parts.last_mut() {
            Some(part) if count_columns(part) + count_columns(&character) <= MAX_LINE_COLUMNS => {
                part.push_str(&character);
            }
            _ => parts.push(character),
        }
    }
    parts
}

fn count_columns(text: &str) -> usize {
    (text.chars())
        .map(|character| 1 + usize::from(character >= FIRST_WIDE_CHARACTER))
        .sum()
}

fn append_glyph_run(path: &mut PathBuilder, origin: Point, glyph_run: &GlyphRun<'_, ()>) {
    let font = glyph_run.run().font();
    let outlines = FontRef::from_index(font.data.as_ref(), font.index)
        .expect("parley has already parsed this font")
        .outline_glyphs();
    for glyph in glyph_run.positioned_glyphs() {
        let mut pen = GlyphPen {
            path: &mut *path,
            x: origin.x + glyph.x,
            y: origin.y + glyph.y - glyph_run.baseline(),
        };
        // A glyph without a valid outline, as in a bitmap font, is left blank.
        if let Some(outline) = outlines.get(GlyphId::new(glyph.id)) {
            outline.draw(Size::new(FONT_SIZE), &mut pen).ok();
        }
    }
}

/// Writes an outline, whose y axis points up, into `path` with its origin at `x`, `y`.
struct GlyphPen<'a> {
    path: &'a mut PathBuilder,
    x: f32,
    y: f32,
}

impl OutlinePen for GlyphPen<'_> {
    fn move_to(&mut self, x: f32, y: f32) {
        self.path.move_to(self.x + x, self.y - y);
    }

    fn line_to(&mut self, x: f32, y: f32) {
        self.path.line_to(self.x + x, self.y - y);
    }

    fn quad_to(&mut self, x1: f32, y1: f32, x: f32, y: f32) {
        (self.path).quad_to(self.x + x1, self.y - y1, self.x + x, self.y - y);
    }

    fn curve_to(&mut self, x1: f32, y1: f32, x2: f32, y2: f32, x: f32, y: f32) {
        let (x1, x2, x) = (self.x + x1, self.x + x2, self.x + x);
        let (y1, y2, y) = (self.y - y1, self.y - y2, self.y - y);
        self.path.cubic_to(x1, y1, x2, y2, x, y);
    }

    fn close(&mut self) {
        self.path.close();
    }
}
