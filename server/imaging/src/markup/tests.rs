//! Checks the geometry against the fixture that the app's tests also use.

use parley::FontContext;
use serde_json::{Value, from_value, json};
use tiny_skia::{Path, PathSegment};

use super::geometry::Canvas;
use super::text::{FONT_SIZE, position_lines};
use super::{ImagePoint, MarkupColor, MarkupGeometry, OUTLINE_WIDTH, STROKE_WIDTH};

fn load_fixture() -> Value {
    let fixture = include_str!("../../../../test/fixtures/markupGeometry.json");
    serde_json::from_str(fixture).unwrap()
}

fn format_path(path: &Path) -> String {
    let commands = path.segments().map(|segment| {
        let (command, points) = match segment {
            PathSegment::MoveTo(point) => ("M", vec![point]),
            PathSegment::LineTo(point) => ("L", vec![point]),
            PathSegment::QuadTo(control, end) => ("Q", vec![control, end]),
            PathSegment::CubicTo(first, second, end) => ("C", vec![first, second, end]),
            PathSegment::Close => ("Z", vec![]),
        };
        let points = points.iter();
        let coordinates = points.map(|point| format!(" {:.1} {:.1}", point.x, point.y));
        format!("{command}{}", coordinates.collect::<String>())
    });
    commands.collect::<Vec<_>>().join(" ")
}

fn assert_paths(shape_type: &str, create_geometry: impl Fn(Vec<ImagePoint>) -> MarkupGeometry) {
    for case in load_fixture()["paths"][shape_type].as_array().unwrap() {
        let [width, height] = from_value(case["imageSize"].clone()).unwrap();
        let geometry = create_geometry(from_value(case["points"].clone()).unwrap());
        let path = Canvas::new(width, height).build_path(&geometry, &mut FontContext::new());
        assert_eq!(format_path(&path.unwrap()), case["path"], "{case}");
    }
}

#[test]
fn builds_the_arrows_of_the_app() {
    assert_paths("arrow", |points| MarkupGeometry::Arrow {
        tail: points[0],
        head: points[1],
    });
}

#[test]
fn builds_the_ellipses_of_the_app() {
    assert_paths("ellipse", |points| MarkupGeometry::Ellipse {
        corners: [points[0], points[1]],
    });
}

#[test]
fn builds_the_pen_strokes_of_the_app() {
    assert_paths("pen", |points| MarkupGeometry::Pen { points });
}

#[test]
fn positions_text_lines_as_the_app_does() {
    for case in load_fixture()["texts"].as_array().unwrap() {
        let expected: Vec<(String, f32)> = from_value(case["lines"].clone()).unwrap();
        assert_eq!(
            position_lines(case["text"].as_str().unwrap(), 0.0),
            expected
        );
    }
}

#[test]
fn uses_the_style_of_the_app() {
    let format_palette = |color: MarkupColor| {
        let format_rgb = |[red, green, blue]: [u8; 3]| format!("#{red:02X}{green:02X}{blue:02X}");
        let (color, outline) = color.get_palette();
        json!({ "color": format_rgb(color), "outline": format_rgb(outline) })
    };

    let style = json!({
        "strokeWidth": STROKE_WIDTH as u32,
        "outlineWidth": OUTLINE_WIDTH as u32,
        "fontSize": FONT_SIZE as u32,
        "colors": {
            "red": format_palette(MarkupColor::Red),
            "yellow": format_palette(MarkupColor::Yellow),
            "blue": format_palette(MarkupColor::Blue),
            "white": format_palette(MarkupColor::White),
        },
    });

    assert_eq!(style, load_fixture()["style"]);
}
