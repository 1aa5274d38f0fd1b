use crate::reports::model::{Color, Fact, Report};
use crate::reports::ooxml::geometry::Frame;
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::shape::{Shape, Text};
use crate::reports::ooxml::text_metrics::Font;

use super::master::{BODY_FONT, Layout, Placeholder};
use super::slide::Slide;

const PHOTO_BOUNDS: Frame = Frame::new(500.0, 40.0, 412.0, 309.0);
const FACTS_FRAME: Frame = Frame::new(48.0, 378.0, 864.0, 144.0);
const FACT_ROW_COUNT: usize = 2;
const FACT_GAP: f64 = 16.0;

pub fn create_cover_slide(report: &Report) -> Slide<'_> {
    let mut slide = Slide::new(Layout::Cover, &report.cover.event_title);
    slide.fill_placeholder(Placeholder::COVER_SUBTITLE, &report.cover.project_name);
    if let Some(mut picture) = Picture::from_cover_photo(report, PHOTO_BOUNDS) {
        picture.frame = picture.frame.center_in(PHOTO_BOUNDS);
        slide.pictures.push(picture);
    }

    let facts = report.list_cover_facts();
    let column_count = facts.len().div_ceil(FACT_ROW_COUNT);
    let width = FACTS_FRAME.width / column_count as f64;
    let height = FACTS_FRAME.height / FACT_ROW_COUNT as f64;
    for (index, fact) in facts.into_iter().enumerate() {
        let x = FACTS_FRAME.x + width * (index % column_count) as f64;
        let y = FACTS_FRAME.y + height * (index / column_count) as f64;
        let frame = Frame::new(x, y, width - FACT_GAP, height);
        slide.shapes.push(create_fact_shape(fact, frame));
    }
    slide
}

fn create_fact_shape(fact: Fact, frame: Frame) -> Shape {
    let label = Text::new(fact.label, BODY_FONT).with_color(Color::SECONDARY_TEXT);
    let value_height = frame.height - label.measure_height(frame.width);
    let value = Text::new(fact.value, Font::bold(BODY_FONT.size))
        .with_color(Color::TEXT)
        .shrink_to_fit(Frame::from_size(frame.width, value_height));
    Shape::from_texts(frame, vec![label, value])
}
