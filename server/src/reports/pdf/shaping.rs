//! Turns text into lines of positioned glyphs, with font fallback and bidirectional ordering.

use std::collections::HashMap;
use std::ops::Range;
use std::sync::Arc;

use krilla::text::{Font, GlyphId};
use parley::{
    Alignment, Cluster, FontContext, FontData, FontFamily, FontFeatures, FontWeight, Layout,
    LayoutContext, OverflowWrap, PositionedLayoutItem, StyleProperty,
};

use super::fonts::{DISPLAY_FAMILIES, FontLibrary, TEXT_FAMILIES};
use super::styles::{TextStyle, Typeface};

/// Raleway defaults to old-style figures, and Inter turns `->` and `3x4` into symbols.
const FONT_FEATURES: &str = "'lnum' on, 'calt' off";
const MISSING_GLYPH_ID: u32 = 0;

/// Lines of one style. Clones share the glyphs.
#[derive(Clone)]
pub struct ShapedText {
    pub lines: Vec<Arc<TextLine>>,
    /// Of the longest line.
    pub width: f32,
    pub style: TextStyle,
}

impl ShapedText {
    pub fn get_height(&self) -> f32 {
        self.lines.len() as f32 * self.style.line_height
    }
}

pub struct TextLine {
    /// The whole paragraph, which the glyphs' text ranges index.
    pub paragraph: Arc<str>,
    pub font_size: f32,
    pub runs: Vec<GlyphRun>,
}

pub struct GlyphRun {
    pub x: f32,
    pub font: Font,
    pub glyphs: Box<[Glyph]>,
}

/// Half the size of krilla's own type, since glyphs stay in memory until their page is drawn.
/// Lengths are fractions of the font size.
pub struct Glyph {
    id: u32,
    text_range: Range<u32>,
    advance: f32,
    x_offset: f32,
    y_offset: f32,
}

/// Text, typeface, and the bits of the font size and the maximum width.
type CacheKey = (String, Typeface, u32, u32);

pub struct TextShaper {
    font_context: FontContext,
    layout_context: LayoutContext<()>,
    layout: Layout<()>,
    fonts_by_blob_id: HashMap<(u64, u32), Font>,
    cache: HashMap<CacheKey, ShapedText>,
    pub has_missing_glyphs: bool,
}

impl TextShaper {
    pub fn new(fonts: &FontLibrary) -> Self {
        Self {
            font_context: fonts.create_context(),
            layout_context: LayoutContext::new(),
            layout: Layout::new(),
            fonts_by_blob_id: HashMap::new(),
            cache: HashMap::new(),
            has_missing_glyphs: false,
        }
    }

    /// Shapes a title, label or value as one left-aligned paragraph. Repeats are cached.
    pub fn shape_text(&mut self, text: &str, style: TextStyle, max_width: f32) -> ShapedText {
        let (size_bits, width_bits) = (style.size.to_bits(), max_width.to_bits());
        let key = (text.to_owned(), style.typeface, size_bits, width_bits);
        if let Some(shaped_text) = self.cache.get(&key) {
            return shaped_text.clone();
        }
        let shaped_text = self.shape_paragraph(text, style, max_width, Alignment::Left);
        self.cache.insert(key, shaped_text.clone());
        shaped_text
    }

    /// Shapes running text. Each paragraph has its own direction, and is aligned to its start.
    pub fn shape_body(&mut self, text: &str, width: f32) -> ShapedText {
        let style = TextStyle::BODY;
        let lines = (text.trim().lines())
            .flat_map(|text| {
                self.shape_paragraph(text, style, width, Alignment::Start)
                    .lines
            })
            .collect();
        ShapedText {
            lines,
            width,
            style,
        }
    }

    /// Lets each line be freed as soon as its last page has been drawn.
    pub fn clear_cache(&mut self) {
        self.cache = HashMap::new();
    }

    fn shape_paragraph(
        &mut self,
        text: &str,
        style: TextStyle,
        max_width: f32,
        alignment: Alignment,
    ) -> ShapedText {
        let paragraph: Arc<str> = replace_controls(text).into();
        let (families, weight) = match style.typeface {
            Typeface::Regular => (TEXT_FAMILIES, FontWeight::NORMAL),
            Typeface::SemiBold => (TEXT_FAMILIES, FontWeight::SEMI_BOLD),
            Typeface::Display => (DISPLAY_FAMILIES, FontWeight::BOLD),
        };
        let font_context = &mut self.font_context;
        let mut builder =
            (self.layout_context).ranged_builder(font_context, &paragraph, 1.0, false);
        builder.push_default(StyleProperty::FontFamily(FontFamily::List(families.into())));
        builder.push_default(StyleProperty::FontWeight(weight));
        builder.push_default(StyleProperty::FontSize(style.size));
        builder.push_default(StyleProperty::FontFeatures(FontFeatures::from(
            FONT_FEATURES,
        )));
        builder.push_default(StyleProperty::OverflowWrap(OverflowWrap::Anywhere));
        builder.build_into(&mut self.layout, &paragraph);
        self.layout.set_alignment(alignment, Default::default());
        self.layout.break_all_lines(Some(max_width));

        let mut lines = Vec::new();
        for line in self.layout.lines() {
            let mut runs = Vec::with_capacity(line.len());
            for item in line.items() {
                let PositionedLayoutItem::GlyphRun(glyph_run) = item else {
                    continue;
                };
                let run = glyph_run.run();
                let glyphs: Box<[Glyph]> = (run.visual_clusters())
                    .flat_map(|cluster| convert_glyphs(cluster, style.size))
                    .collect();
                self.has_missing_glyphs |= glyphs.iter().any(|glyph| glyph.id == MISSING_GLYPH_ID);
                let font = (self.fonts_by_blob_id)
                    .entry((run.font().data.id(), run.font().index))
                    .or_insert_with(|| convert_font(run.font()));
                runs.push(GlyphRun {
                    x: glyph_run.offset(),
                    font: font.clone(),
                    glyphs,
                });
            }
            lines.push(Arc::new(TextLine {
                paragraph: Arc::clone(&paragraph),
                font_size: style.size,
                runs,
            }));
        }
        ShapedText {
            lines,
            width: self.layout.width(),
            style,
        }
    }
}

/// Replaces with spaces the control characters, which have no glyph, and the characters that
/// parley reads as line breaks or inline boxes.
pub fn replace_controls(text: &str) -> String {
    let is_control = |character: char| {
        character.is_control() || matches!(character, '\u{2028}' | '\u{2029}' | '\u{FFFC}')
    };
    text.replace(is_control, " ")
}

fn convert_font(font: &FontData) -> Font {
    let (data, _) = font.data.clone().into_raw_parts();
    Font::new(data.into(), font.index).expect("parley has already parsed this font")
}

fn convert_glyphs(cluster: Cluster<'_, ()>, font_size: f32) -> impl Iterator<Item = Glyph> {
    // A ligature's glyphs belong to its first cluster, but copying them must give all its text.
    let mut last_cluster = cluster;
    if cluster.is_ligature_start() {
        while let Some(next) =
            (last_cluster.next_logical()).filter(Cluster::is_ligature_continuation)
        {
            last_cluster = next;
        }
    }
    let text_range = cluster.text_range().start as u32..last_cluster.text_range().end as u32;
    cluster.glyphs().map(move |glyph| Glyph {
        id: glyph.id,
        text_range: text_range.clone(),
        advance: glyph.advance / font_size,
        x_offset: glyph.x / font_size,
        // parley's y axis points down, and that of krilla's glyph offsets up.
        y_offset: -glyph.y / font_size,
    })
}

impl krilla::text::Glyph for Glyph {
    fn glyph_id(&self) -> GlyphId {
        GlyphId::new(self.id)
    }

    fn text_range(&self) -> Range<usize> {
        self.text_range.start as usize..self.text_range.end as usize
    }

    fn x_advance(&self, size: f32) -> f32 {
        self.advance * size
    }

    fn x_offset(&self, size: f32) -> f32 {
        self.x_offset * size
    }

    fn y_offset(&self, size: f32) -> f32 {
        self.y_offset * size
    }

    fn y_advance(&self, _size: f32) -> f32 {
        0.0
    }

    fn location(&self) -> Option<krilla::surface::Location> {
        None
    }
}
