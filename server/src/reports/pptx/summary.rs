use crate::reports::model::{Color, Report};
use crate::reports::ooxml::geometry::Frame;
use crate::reports::ooxml::location_plot::draw_location_plot;
use crate::reports::ooxml::shape::{Geometry, Shape, Text};
use crate::reports::ooxml::text_metrics::Font;

use super::master::{BODY_FONT, CONTENT_FRAME, Layout, Placeholder};
use super::slide::{Slide, format_continued_title};

const TILE_HEIGHT: f64 = 88.0;
const GAP: f64 = 16.0;
const SUMMARY_FONT: Font = Font::regular(16.0);
const BELOW_TILES_FRAME: Frame = CONTENT_FRAME.trim_top(TILE_HEIGHT + GAP);

/// The counts, then the requester's text and the location plot. The plot has a slide of its own
/// only if the text takes the space below the counts.
pub fn create_summary_slides(report: &Report) -> Vec<Slide<'_>> {
    let title = report.labels.get_text("summary");
    let mut slide = Slide::new(Layout::TitleOnly, &title);
    slide.shapes = draw_tiles(report);
    let Some(summary) = &report.summary else {
        add_plot(&mut slide, report, BELOW_TILES_FRAME);
        return vec![slide];
    };

    let (text, mut overflow) = split_summary(summary, BELOW_TILES_FRAME);
    (slide.shapes).push(Shape::from_texts(BELOW_TILES_FRAME, vec![text]));
    let mut slides = vec![slide];
    while !overflow.is_empty() {
        let text;
        (text, overflow) = split_summary(overflow, CONTENT_FRAME);
        let mut slide = Slide::new(Layout::Text, &format_continued_title(report, &title));
        slide.placeholders.push((Placeholder::TEXT, vec![text]));
        slides.push(slide);
    }

    let mut slide = Slide::new(Layout::TitleOnly, &report.labels.get_text("locations"));
    add_plot(&mut slide, report, CONTENT_FRAME);
    if slide.plot.is_some() {
        slides.push(slide);
    }
    slides
}

fn split_summary(summary: &str, frame: Frame) -> (Text, &str) {
    let (content, overflow) = SUMMARY_FONT.split_overflow(summary, frame.width, frame.height);
    (
        Text::new(content, SUMMARY_FONT).with_color(Color::TEXT),
        overflow,
    )
}

fn draw_tiles(report: &Report) -> Vec<Shape> {
    let tiles = report.list_count_tiles();
    let column_width = (CONTENT_FRAME.width + GAP) / tiles.len() as f64;
    let shapes = tiles.into_iter().enumerate().map(|(index, tile)| {
        let x = CONTENT_FRAME.x + column_width * index as f64;
        Shape {
            frame: Frame::new(x, CONTENT_FRAME.y, column_width - GAP, TILE_HEIGHT),
            geometry: Geometry::RoundedRectangle,
            fill: Some(tile.colors.tint),
            texts: vec![
                Text::new(tile.count.to_string(), Font::bold(32.0)).with_color(tile.colors.text),
                Text::new(tile.label, BODY_FONT).with_color(tile.colors.text),
            ],
            padding: 13.0,
            ..Shape::default()
        }
    });
    shapes.collect()
}

fn add_plot(slide: &mut Slide, report: &Report, bounds: Frame) {
    let note = report.format_unlocated_note();
    let note_frame = bounds.trim_top(bounds.height - BODY_FONT.get_line_height());
    let mut frame = bounds;
    if note.is_some() {
        frame.height -= note_frame.height + GAP / 2.0;
    }
    let Some(shapes) = draw_location_plot(report, frame, BODY_FONT.size) else {
        return;
    };
    slide.plot = Some((frame, shapes));
    slide.shapes.extend(note.map(|note| {
        let text = Text::new(note, BODY_FONT).with_color(Color::SECONDARY_TEXT);
        Shape::from_texts(note_frame, vec![text])
    }));
}
