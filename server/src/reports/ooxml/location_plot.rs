//! Draws the summary's location plot as shapes.

use crate::reports::model::{Color, LocationPlot, PlotMarker, PlotPoint, Report, TemplateField};

use super::geometry::Frame;
use super::shape::{Alignment, Geometry, Outline, Shape, Text};
use super::text_metrics::Font;

const GRID_SPACING: f64 = 44.0;

/// The plot's shapes from back to front, or `None` if no record has a location.
pub fn draw_location_plot(report: &Report, frame: Frame, font_size: f64) -> Option<Vec<Shape>> {
    let marker_radius = font_size;
    let plot = LocationPlot::compute(&report.entries, frame.width, frame.height, marker_radius)?;
    let canvas = PlotCanvas {
        report,
        frame,
        font_size,
        marker_radius,
    };
    let mut shapes = canvas.draw_background();
    shapes.extend(canvas.draw_legend(&plot));
    if plot.is_numbered && report.has_field(TemplateField::RecordNumber) {
        shapes.extend(canvas.draw_numbered_markers(&plot.markers));
    } else {
        shapes.extend(canvas.draw_dots(&plot.markers, marker_radius / 2.5));
    }
    Some(shapes)
}

struct PlotCanvas<'a> {
    report: &'a Report,
    frame: Frame,
    font_size: f64,
    marker_radius: f64,
}

impl PlotCanvas<'_> {
    fn draw_background(&self) -> Vec<Shape> {
        let Frame { width, height, .. } = self.frame;
        let list_offsets = |length: f64| {
            (1..(length / GRID_SPACING).ceil() as u32).map(|index| f64::from(index) * GRID_SPACING)
        };
        let columns = list_offsets(width).map(|x| [0.0, height].map(|y| PlotPoint { x, y }));
        let rows = list_offsets(height).map(|y| [0.0, width].map(|x| PlotPoint { x, y }));
        let grid = self.draw_lines(columns.chain(rows).collect(), Color::FILL, 0.75);
        let border = Shape {
            frame: self.frame,
            geometry: Geometry::RoundedRectangle,
            outline: Some(Outline {
                color: Color::DIVIDER,
                width: 1.0,
            }),
            ..Shape::default()
        };
        vec![grid, border]
    }

    /// The scale bar and the north arrow.
    fn draw_legend(&self, plot: &LocationPlot) -> [Shape; 3] {
        let (frame, margin) = (self.frame, self.font_size);
        let draw_label = |x, y, width, content| {
            let text = Text::new(content, Font::regular(self.font_size));
            let frame = Frame::new(x, y, width, 1.5 * self.font_size);
            Shape::from_texts(frame, vec![text.with_color(Color::TEXT_ON_FILL)])
        };
        let y = frame.height - margin;
        let bar = [margin, margin + plot.scale_bar_length].map(|x| PlotPoint { x, y });
        let scale = plot.scale_bar_label.clone();
        let scale_y = frame.get_bottom() - 2.6 * margin;
        let north = format!("↑ {}", self.report.labels.get_text("north"));
        let north_x = frame.get_right() - 3.0 * margin;
        [
            self.draw_lines(vec![bar], Color::TEXT_ON_FILL, 1.5),
            draw_label(frame.x + margin, scale_y, 8.0 * margin, scale),
            draw_label(north_x, frame.y + margin, 3.0 * margin, north),
        ]
    }

    /// A circle that was moved off another keeps a line to its record's position.
    fn draw_numbered_markers(&self, markers: &[PlotMarker]) -> Vec<Shape> {
        let moved_markers: Vec<_> = (markers.iter().copied())
            .filter(|marker| marker.center != marker.position)
            .collect();
        let mut shapes = self.draw_dots(&moved_markers, self.marker_radius / 5.0);
        if !moved_markers.is_empty() {
            let lines = (moved_markers.iter()).map(|marker| [marker.position, marker.center]);
            shapes.push(self.draw_lines(lines.collect(), Color::SECONDARY_TEXT, 0.5));
        }
        shapes.extend(markers.iter().map(|marker| self.draw_circle(marker)));
        shapes
    }

    fn draw_circle(&self, marker: &PlotMarker) -> Shape {
        let entry = &self.report.entries[marker.entry_index];
        let diameter = 2.0 * self.marker_radius;
        let x = self.frame.x + marker.center.x - self.marker_radius;
        let y = self.frame.y + marker.center.y - self.marker_radius;
        let number = entry.record_number.to_string();
        let unit_width = Font::bold(1.0).measure_width(&number);
        let font = Font::bold(self.font_size.min(0.93 * diameter / unit_width));
        Shape {
            frame: Frame::new(x, y, diameter, diameter),
            geometry: Geometry::Ellipse,
            fill: Some(self.report.get_marker_color(entry)),
            texts: vec![Text::new(number, font).with_color(Color::WHITE)],
            alignment: Alignment::Center,
            ..Shape::default()
        }
    }

    /// One shape per color.
    fn draw_dots(&self, markers: &[PlotMarker], radius: f64) -> Vec<Shape> {
        let mut groups: Vec<(Color, Vec<PlotPoint>)> = Vec::new();
        for marker in markers {
            let color = (self.report).get_marker_color(&self.report.entries[marker.entry_index]);
            match groups.iter_mut().find(|group| group.0 == color) {
                Some((_, centers)) => centers.push(marker.position),
                None => groups.push((color, vec![marker.position])),
            }
        }
        let shapes = groups.into_iter().map(|(color, centers)| Shape {
            frame: self.frame,
            geometry: Geometry::Dots { centers, radius },
            fill: Some(color),
            ..Shape::default()
        });
        shapes.collect()
    }

    fn draw_lines(&self, lines: Vec<[PlotPoint; 2]>, color: Color, width: f64) -> Shape {
        Shape {
            frame: self.frame,
            geometry: Geometry::Lines(lines),
            outline: Some(Outline { color, width }),
            ..Shape::default()
        }
    }
}
