use std::cell::Cell;

use askama::Template;

use crate::reports::model::Report;
use crate::reports::ooxml::geometry::{Frame, Length};
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::shape::{Geometry, Shape, Text};
use crate::reports::ooxml::text::split_paragraphs;

use super::master::{Layout, Placeholder};

pub struct Slide<'a> {
    pub layout: Layout,
    pub placeholders: Vec<(Placeholder, Vec<Text>)>,
    pub pictures: Vec<Picture<'a>>,
    pub shapes: Vec<Shape>,
    /// The location plot's frame and shapes, grouped so that they move as one.
    pub plot: Option<(Frame, Vec<Shape>)>,
    pub link_url: Option<&'a str>,
}

impl Slide<'_> {
    pub fn new(layout: Layout, title: &str) -> Self {
        let mut slide = Self {
            layout,
            placeholders: Vec::new(),
            pictures: Vec::new(),
            shapes: Vec::new(),
            plot: None,
            link_url: None,
        };
        let placeholder = match layout {
            Layout::Cover => Placeholder::COVER_TITLE,
            _ => Placeholder::TITLE,
        };
        slide.fill_placeholder(placeholder, title);
        slide
    }

    /// Reduces the font size if `content` would overflow.
    pub fn fill_placeholder(&mut self, placeholder: Placeholder, content: &str) {
        let text = Text::new(content, placeholder.font).shrink_to_fit(placeholder.frame);
        self.placeholders.push((placeholder, vec![text]));
    }
}

/// The title of a slide that continues the slide titled `heading`.
pub fn format_continued_title(report: &Report, heading: &str) -> String {
    (report.labels).format_message("continued", [("heading", heading.into())])
}

/// Numbers the shapes of one part. The part's root group has the id 1.
#[derive(Default)]
pub struct ShapeIds(Cell<u32>);

impl ShapeIds {
    pub fn allocate_id(&self) -> u32 {
        self.0.update(|count| count + 1);
        self.0.get() + 1
    }
}

#[derive(Template)]
#[template(path = "pptx/slide.xml")]
pub struct SlidePart<'a> {
    report: &'a Report,
    slide: &'a Slide<'a>,
    slide_number: usize,
    footer: Option<[Text; 1]>,
    ids: ShapeIds,
}

impl<'a> SlidePart<'a> {
    pub fn new(report: &'a Report, slide: &'a Slide, slide_number: usize) -> Self {
        let footer_text = report.template.footer_text.as_ref();
        Self {
            report,
            slide,
            slide_number,
            footer: footer_text.map(|text| [Text::new(text, Placeholder::FOOTER.font)]),
            ids: ShapeIds::default(),
        }
    }
}
