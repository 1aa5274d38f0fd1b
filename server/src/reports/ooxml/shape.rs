//! DrawingML shapes, which Word and PowerPoint both draw and both let the reader edit.

use crate::reports::model::{Color, PlotPoint};

use super::geometry::Frame;
use super::text_metrics::Font;

#[derive(Default)]
pub struct Shape {
    pub frame: Frame,
    pub geometry: Geometry,
    pub fill: Option<Color>,
    pub outline: Option<Outline>,
    pub texts: Vec<Text>,
    pub alignment: Alignment,
    pub padding: f64,
}

/// The position of a shape's text. All but `Top` center it vertically.
#[derive(Default, PartialEq, Eq)]
pub enum Alignment {
    #[default]
    Top,
    Start,
    /// Also keeps the text on one line.
    Center,
    End,
}

impl Alignment {
    pub fn get_anchor(&self) -> &'static str {
        if *self == Self::Top { "t" } else { "ctr" }
    }

    pub fn get_wrap_mode(&self) -> &'static str {
        if *self == Self::Center {
            "none"
        } else {
            "square"
        }
    }

    /// `None` inherits the horizontal alignment.
    pub fn get_horizontal_alignment(&self) -> Option<&'static str> {
        match self {
            Self::Top | Self::Start => None,
            Self::Center => Some("ctr"),
            Self::End => Some("r"),
        }
    }
}

/// Points are relative to the shape's frame.
#[derive(Default)]
pub enum Geometry {
    #[default]
    Rectangle,
    RoundedRectangle,
    Ellipse,
    Lines(Vec<[PlotPoint; 2]>),
    /// One shape for any number of dots, since thousands of shapes make Office slow.
    Dots {
        centers: Vec<PlotPoint>,
        radius: f64,
    },
}

#[derive(Clone, Copy)]
pub struct Outline {
    pub color: Color,
    pub width: f64,
}

/// One or more paragraphs in one style.
pub struct Text {
    pub content: String,
    pub font: Font,
    /// `None` inherits the color.
    pub color: Option<Color>,
    pub space_before: f64,
    /// Leads to the slide's `link_url`.
    pub is_link: bool,
}

impl Shape {
    pub fn from_texts(frame: Frame, texts: Vec<Text>) -> Self {
        Self {
            frame,
            texts,
            ..Self::default()
        }
    }

    pub fn from_fitted_text(frame: Frame, text: Text) -> Self {
        Self::from_texts(frame, vec![text.shrink_to_fit(frame)])
    }

    /// The corner radius of `Geometry::RoundedRectangle`, in 1/100,000 of the shorter side.
    pub fn compute_corner_adjustment(&self) -> i64 {
        const CORNER_RADIUS: f64 = 5.0;
        (100_000.0 * CORNER_RADIUS / self.frame.width.min(self.frame.height)) as i64
    }
}

impl Text {
    pub fn new(content: impl Into<String>, font: Font) -> Self {
        Self {
            content: content.into(),
            font,
            color: None,
            space_before: 0.0,
            is_link: false,
        }
    }

    pub fn with_color(self, color: Color) -> Self {
        let color = Some(color);
        Self { color, ..self }
    }

    pub fn with_space_before(self, space_before: f64) -> Self {
        Self {
            space_before,
            ..self
        }
    }

    pub fn shrink_to_fit(self, frame: Frame) -> Self {
        let font = (self.font).shrink_to_fit(&self.content, frame.width, frame.height);
        Self { font, ..self }
    }

    pub fn measure_height(&self, width: f64) -> f64 {
        self.space_before + self.font.measure_height(&self.content, width)
    }
}
