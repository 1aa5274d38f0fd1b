//! Draws markup over a photo. `docs/markup.md` defines the geometry, which the app also draws.

mod geometry;
mod text;

use image::{DynamicImage, RgbaImage};
use parley::FontContext;
use tiny_skia::{FillRule, LineCap, LineJoin, Paint, Path, PixmapMut, Stroke, Transform};

use geometry::{CANVAS_LONG_EDGE, Canvas};

const STROKE_WIDTH: f32 = 12.0;
/// Added on each side of a stroke or glyph.
const OUTLINE_WIDTH: f32 = 4.0;
const LIGHT_OUTLINE: [u8; 3] = [0xFF, 0xFF, 0xFF];
const DARK_OUTLINE: [u8; 3] = [0x11, 0x18, 0x27];

/// `[x, y]` as fractions of the upright image.
pub type ImagePoint = [f64; 2];

#[derive(Clone, Debug)]
pub enum MarkupGeometry {
    Arrow { tail: ImagePoint, head: ImagePoint },
    Ellipse { corners: [ImagePoint; 2] },
    Pen { points: Vec<ImagePoint> },
    Text { center: ImagePoint, text: String },
}

#[derive(Clone, Copy, Debug)]
pub enum MarkupColor {
    Red,
    Yellow,
    Blue,
    White,
}

impl MarkupColor {
    /// Returns the RGB values of the shape and of its outline.
    fn get_palette(self) -> ([u8; 3], [u8; 3]) {
        match self {
            Self::Red => ([0xE1, 0x1D, 0x1D], LIGHT_OUTLINE),
            Self::Yellow => ([0xFF, 0xD6, 0x0A], DARK_OUTLINE),
            Self::Blue => ([0x1D, 0x63, 0xED], LIGHT_OUTLINE),
            Self::White => ([0xFF, 0xFF, 0xFF], DARK_OUTLINE),
        }
    }
}

#[derive(Clone, Debug)]
pub struct MarkupShape {
    pub geometry: MarkupGeometry,
    pub color: MarkupColor,
}

/// Returns an RGB copy of `photo` with `shapes` drawn over it, in order.
pub(crate) fn draw_markup(
    photo: &DynamicImage,
    shapes: &[MarkupShape],
    fonts: &mut FontContext,
) -> DynamicImage {
    // The photo is opaque, so its pixels are already premultiplied.
    let mut pixels: RgbaImage = photo.to_rgba8();
    let (width, height) = pixels.dimensions();
    let mut pixmap =
        PixmapMut::from_bytes(&mut pixels, width, height).expect("pixels has these dimensions");
    let canvas = Canvas::new(width, height);

    for shape in shapes {
        let Some(path) = canvas.build_path(&shape.geometry, fonts) else {
            continue;
        };
        let (is_filled, stroke_width) = match shape.geometry {
            MarkupGeometry::Arrow { .. } => (true, STROKE_WIDTH),
            MarkupGeometry::Ellipse { .. } | MarkupGeometry::Pen { .. } => (false, STROKE_WIDTH),
            MarkupGeometry::Text { .. } => (true, 0.0),
        };
        let (color, outline_color) = shape.color.get_palette();
        let outline_width = stroke_width + 2.0 * OUTLINE_WIDTH;
        paint_path(&mut pixmap, &path, outline_color, outline_width, false);
        paint_path(&mut pixmap, &path, color, stroke_width, is_filled);
    }
    DynamicImage::from(pixels).into_rgb8().into()
}

fn paint_path(
    pixmap: &mut PixmapMut,
    path: &Path,
    [red, green, blue]: [u8; 3],
    stroke_width: f32,
    is_filled: bool,
) {
    let scale = pixmap.width().max(pixmap.height()) as f32 / CANVAS_LONG_EDGE;
    let transform = Transform::from_scale(scale, scale);
    let mut paint = Paint::default();
    paint.set_color_rgba8(red, green, blue, u8::MAX);
    if is_filled {
        pixmap.fill_path(path, &paint, FillRule::Winding, transform, None);
    }
    // tiny-skia draws a width of zero as a hairline.
    if stroke_width > 0.0 {
        let stroke = Stroke {
            width: stroke_width,
            line_cap: LineCap::Round,
            line_join: LineJoin::Round,
            ..Stroke::default()
        };
        pixmap.stroke_path(path, &paint, &stroke, transform, None);
    }
}

#[cfg(test)]
mod tests;
