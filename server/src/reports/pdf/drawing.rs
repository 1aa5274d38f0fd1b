//! Draws laid-out pages with krilla.

use krilla::Document;
use krilla::action::{Action, LinkAction};
use krilla::annotation::{LinkAnnotation, Target};
use krilla::destination::XyzDestination;
use krilla::geom::{self, Path, PathBuilder, Point, Size, Transform};
use krilla::image::Image;
use krilla::page::PageSettings;
use krilla::paint::{Fill, FillRule, Paint, Stroke};
use krilla::surface::Surface;

use super::block::{Block, Content, Item, PagePosition, Rect};
use super::page_frame::PageSize;
use super::photo_embedding::PhotoPlaceholders;
use crate::reports::model::Color;

const HAIRLINE_WIDTH: f32 = 0.7;
/// Distance from a corner to the control points of a Bézier quarter circle of radius 1.
const CORNER_CONTROL_INSET: f32 = 0.447_715;

pub struct PdfCanvas {
    pub document: Document,
    page_size: PageSize,
    logo: Option<Image>,
}

impl PdfCanvas {
    pub fn new(page_size: PageSize, logo: Option<Image>) -> Self {
        Self {
            document: Document::new(),
            page_size,
            logo,
        }
    }

    pub fn draw_page<'a>(&mut self, block: Block<'a>, placeholders: &mut PhotoPlaceholders<'a>) {
        let settings = PageSettings::from_wh(self.page_size.width, self.page_size.height);
        let settings = settings.expect("page width and height are positive");
        let mut page = self.document.start_page_with(settings);
        let mut surface = page.surface();
        let mut links = Vec::new();
        for Item { bounds, content } in block.items {
            match content {
                Content::Text(line, color) => {
                    set_fill_color(&mut surface, color);
                    for run in &line.runs {
                        let start = Point::from_xy(bounds.x + run.x, bounds.y);
                        let (font, text) = (run.font.clone(), &line.paragraph);
                        surface.draw_glyphs(start, &run.glyphs, font, text, line.font_size, false);
                    }
                }
                Content::DeferredLine(..) => unreachable!("shape_deferred_lines runs first"),
                Content::Fill(color, radius) => {
                    set_fill_color(&mut surface, color);
                    surface.draw_path(&build_rounded_rect(bounds, radius));
                }
                Content::Outline(color, radius) => {
                    set_stroke_color(&mut surface, color);
                    surface.draw_path(&build_rounded_rect(bounds, radius));
                }
                Content::Line(color) => {
                    set_stroke_color(&mut surface, color);
                    surface.draw_path(&build_polyline(bounds, &[(0.0, 0.0), (1.0, 1.0)]));
                }
                Content::Triangle(color) => {
                    set_fill_color(&mut surface, color);
                    let corners = [(0.5, 0.0), (1.0, 1.0), (0.0, 1.0)];
                    surface.draw_path(&build_polyline(bounds, &corners));
                }
                Content::Photo(photo, size, radius) => {
                    let image = placeholders.create_placeholder(photo, size);
                    surface.push_clip_path(&build_rounded_rect(bounds, radius), &FillRule::NonZero);
                    draw_image(&mut surface, image, bounds);
                    surface.pop();
                }
                Content::Logo => {
                    let logo = self
                        .logo
                        .clone()
                        .expect("layout adds only an existing logo");
                    draw_image(&mut surface, logo, bounds);
                }
                Content::QrCode(png) => {
                    let image = Image::from_png(png.to_vec().into(), false);
                    draw_image(&mut surface, image.expect("QR code is a PNG"), bounds);
                }
                Content::Link(position) => {
                    let target = Target::Destination(create_destination(position).into());
                    links.push(create_link(bounds, target));
                }
                Content::WebLink(url) => {
                    let target = Target::Action(Action::Link(LinkAction::new(url.to_owned())));
                    links.push(create_link(bounds, target));
                }
            }
        }
        surface.finish();
        for link in links {
            page.add_annotation(link.into());
        }
    }
}

pub fn create_destination(position: PagePosition) -> XyzDestination {
    // A little above the target, so that it does not touch the edge of the reader's window.
    XyzDestination::new(position.page_index, Point::from_xy(0.0, position.y - 12.0))
}

fn create_link(bounds: Rect, target: Target) -> LinkAnnotation {
    let area = geom::Rect::from_xywh(bounds.x, bounds.y, bounds.width, bounds.height);
    LinkAnnotation::new(area.expect("link bounds are finite"), target)
}

fn draw_image(surface: &mut Surface, image: Image, bounds: Rect) {
    let size = Size::from_wh(bounds.width, bounds.height);
    surface.push_transform(&Transform::from_translate(bounds.x, bounds.y));
    surface.draw_image(image, size.expect("image width and height are positive"));
    surface.pop();
}

fn convert_color(color: Color) -> Paint {
    krilla::color::rgb::Color::new(color.red, color.green, color.blue).into()
}

fn set_fill_color(surface: &mut Surface, color: Color) {
    surface.set_stroke(None);
    surface.set_fill(Some(Fill {
        paint: convert_color(color),
        ..Fill::default()
    }));
}

fn set_stroke_color(surface: &mut Surface, color: Color) {
    surface.set_fill(None);
    surface.set_stroke(Some(Stroke {
        paint: convert_color(color),
        width: HAIRLINE_WIDTH,
        ..Stroke::default()
    }));
}

/// `points` are fractions of `bounds`.
fn build_polyline(bounds: Rect, points: &[(f32, f32)]) -> Path {
    let mut path = PathBuilder::new();
    for (index, (x, y)) in points.iter().enumerate() {
        let (x, y) = (bounds.x + x * bounds.width, bounds.y + y * bounds.height);
        if index == 0 {
            path.move_to(x, y);
        } else {
            path.line_to(x, y);
        }
    }
    path.finish().expect("a polyline has two finite points")
}

fn build_rounded_rect(bounds: Rect, radius: f32) -> Path {
    if radius == 0.0 {
        return build_polyline(bounds, &[(0.0, 0.0), (1.0, 0.0), (1.0, 1.0), (0.0, 1.0)]);
    }
    let (x0, y0) = (bounds.x, bounds.y);
    let (x1, y1) = (x0 + bounds.width, y0 + bounds.height);
    let inset = radius * CORNER_CONTROL_INSET;
    let mut path = PathBuilder::new();
    path.move_to(x1 - radius, y0);
    path.cubic_to(x1 - inset, y0, x1, y0 + inset, x1, y0 + radius);
    path.line_to(x1, y1 - radius);
    path.cubic_to(x1, y1 - inset, x1 - inset, y1, x1 - radius, y1);
    path.line_to(x0 + radius, y1);
    path.cubic_to(x0 + inset, y1, x0, y1 - inset, x0, y1 - radius);
    path.line_to(x0, y0 + radius);
    path.cubic_to(x0, y0 + inset, x0 + inset, y0, x0 + radius, y0);
    path.close();
    path.finish().expect("rectangle bounds are finite")
}
