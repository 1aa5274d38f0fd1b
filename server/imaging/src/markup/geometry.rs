//! The path of each shape, in canvas units. `services/markup/geometry.js` is the app's copy.

use parley::FontContext;
use tiny_skia::{Path, PathBuilder, Point};

use super::text::append_text;
use super::{ImagePoint, MarkupGeometry};

pub(super) const CANVAS_LONG_EDGE: f32 = 1000.0;
const MAX_ARROWHEAD_LENGTH: f32 = 44.0;
/// Half of the arrowhead's base, as a fraction of its length.
const ARROWHEAD_SPREAD: f32 = 0.5;
/// The control point distance at which a cubic Bézier curve approximates a quarter of a unit circle.
const CIRCLE_CONTROL_DISTANCE: f32 = 0.5523;

/// The photo, scaled to a long edge of `CANVAS_LONG_EDGE`.
pub(super) struct Canvas {
    width: f32,
    height: f32,
}

impl Canvas {
    pub(super) fn new(pixel_width: u32, pixel_height: u32) -> Self {
        let scale = CANVAS_LONG_EDGE / pixel_width.max(pixel_height) as f32;
        Self {
            width: pixel_width as f32 * scale,
            height: pixel_height as f32 * scale,
        }
    }

    /// Returns `None` for a shape with nothing to draw, such as text without visible glyphs.
    pub(super) fn build_path(
        &self,
        geometry: &MarkupGeometry,
        fonts: &mut FontContext,
    ) -> Option<Path> {
        let convert =
            |[x, y]: &ImagePoint| Point::from_xy(*x as f32 * self.width, *y as f32 * self.height);
        let mut path = PathBuilder::new();
        match geometry {
            MarkupGeometry::Arrow { tail, head } => {
                append_arrow(&mut path, convert(tail), convert(head));
            }
            MarkupGeometry::Ellipse { corners } => {
                append_ellipse(&mut path, convert(&corners[0]), convert(&corners[1]));
            }
            MarkupGeometry::Pen { points } => {
                append_pen_stroke(&mut path, &Vec::from_iter(points.iter().map(convert)));
            }
            MarkupGeometry::Text { center, text } => {
                append_text(&mut path, convert(center), text, fonts);
            }
        }
        path.finish()
    }
}

fn append_arrow(path: &mut PathBuilder, tail: Point, head: Point) {
    let angle = (head.y - tail.y).atan2(head.x - tail.x);
    let head_length = MAX_ARROWHEAD_LENGTH.min(tail.distance(head) / 2.0);
    let (along_x, along_y) = (head_length * angle.cos(), head_length * angle.sin());
    let (base_x, base_y) = (head.x - along_x, head.y - along_y);
    let (across_x, across_y) = (-along_y * ARROWHEAD_SPREAD, along_x * ARROWHEAD_SPREAD);
    path.move_to(tail.x, tail.y);
    path.line_to(base_x, base_y);
    path.move_to(head.x, head.y);
    path.line_to(base_x + across_x, base_y + across_y);
    path.line_to(base_x - across_x, base_y - across_y);
    path.close();
}

fn append_ellipse(path: &mut PathBuilder, start: Point, end: Point) {
    let Point { x, y } = compute_midpoint(start, end);
    let control_x = (end.x - x) * CIRCLE_CONTROL_DISTANCE;
    let control_y = (end.y - y) * CIRCLE_CONTROL_DISTANCE;
    path.move_to(start.x, y);
    path.cubic_to(start.x, y - control_y, x - control_x, start.y, x, start.y);
    path.cubic_to(x + control_x, start.y, end.x, y - control_y, end.x, y);
    path.cubic_to(end.x, y + control_y, x + control_x, end.y, x, end.y);
    path.cubic_to(x - control_x, end.y, start.x, y + control_y, start.x, y);
    path.close();
}

/// Smooths the stroke with a quadratic curve around each inner point. One point draws a dot.
fn append_pen_stroke(path: &mut PathBuilder, points: &[Point]) {
    let (Some(first), Some(last)) = (points.first(), points.last()) else {
        return;
    };
    path.move_to(first.x, first.y);
    for pair in points[1..].windows(2) {
        let end = compute_midpoint(pair[0], pair[1]);
        path.quad_to(pair[0].x, pair[0].y, end.x, end.y);
    }
    path.line_to(last.x, last.y);
}

fn compute_midpoint(first: Point, second: Point) -> Point {
    Point::from_xy(first.x.midpoint(second.x), first.y.midpoint(second.y))
}
