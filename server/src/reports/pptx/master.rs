//! The slide master and its layouts: everything that a slide inherits.

use askama::Template;

use crate::reports::model::{Color, Report};
use crate::reports::ooxml::geometry::{Frame, Length};
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::shape::{Alignment, Geometry, Shape, Text};
use crate::reports::ooxml::text::split_paragraphs;
use crate::reports::ooxml::text_metrics::Font;

use super::slide::ShapeIds;

pub const SLIDE_FRAME: Frame = Frame::from_size(960.0, 540.0);
pub const CONTENT_FRAME: Frame = Frame::new(48.0, 124.0, 864.0, 372.0);
pub const BODY_FONT: Font = Font::regular(14.0);

const HEADER_FONT: Font = Font::regular(11.0);
const HEADER_LOGO_BOUNDS: Frame = Frame::new(48.0, 18.0, 240.0, 28.0);
const HEADER_TEXT_FRAME: Frame = Frame::new(312.0, 18.0, 600.0, 28.0);
const HEADER_RULE_FRAME: Frame = Frame::new(48.0, 54.0, 864.0, 1.25);
const COVER_LOGO_BOUNDS: Frame = Frame::new(48.0, 40.0, 260.0, 52.0);
const COVER_RULE_FRAME: Frame = Frame::new(48.0, 344.0, 64.0, 4.0);
const COVER_BAND_FRAME: Frame = Frame::new(0.0, 526.0, 960.0, 14.0);

/// A box whose position and text style a slide inherits from its layout.
#[derive(Clone, Copy)]
pub struct Placeholder {
    /// The `type` and `idx` attributes, which together link a slide's box to the layout's.
    pub kind: &'static str,
    pub index: u32,
    pub frame: Frame,
    pub font: Font,
    pub theme_color: &'static str,
    pub anchor: &'static str,
    pub alignment: &'static str,
}

impl Placeholder {
    pub const TEXT: Self = Self {
        kind: "body",
        index: 1,
        frame: CONTENT_FRAME,
        font: BODY_FONT,
        theme_color: "tx1",
        anchor: "t",
        alignment: "l",
    };
    pub const SIDE_TEXT: Self = Self {
        frame: Frame::new(652.0, 124.0, 260.0, 372.0),
        ..Self::TEXT
    };
    pub const TITLE: Self = Self {
        kind: "title",
        index: 0,
        frame: Frame::new(48.0, 62.0, 864.0, 56.0),
        font: Font::bold(26.0),
        theme_color: "tx2",
        anchor: "ctr",
        ..Self::TEXT
    };
    pub const COVER_TITLE: Self = Self {
        kind: "ctrTitle",
        index: 0,
        frame: Frame::new(48.0, 112.0, 420.0, 168.0),
        font: Font::bold(40.0),
        anchor: "b",
        ..Self::TEXT
    };
    pub const COVER_SUBTITLE: Self = Self {
        kind: "subTitle",
        frame: Frame::new(48.0, 286.0, 420.0, 54.0),
        font: Font::bold(20.0),
        theme_color: "tx2",
        ..Self::TEXT
    };
    pub const FOOTER: Self = Self {
        kind: "ftr",
        index: 10,
        frame: Frame::new(48.0, 504.0, 800.0, 28.0),
        font: HEADER_FONT,
        theme_color: "accent5",
        anchor: "ctr",
        ..Self::TEXT
    };
    pub const SLIDE_NUMBER: Self = Self {
        kind: "sldNum",
        index: 11,
        frame: Frame::new(852.0, 504.0, 60.0, 28.0),
        alignment: "r",
        ..Self::FOOTER
    };
}

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Layout {
    Cover,
    TitleOnly,
    Text,
    PhotosAndText,
}

impl Layout {
    pub const ALL: [Self; 4] = [
        Self::Cover,
        Self::TitleOnly,
        Self::Text,
        Self::PhotosAndText,
    ];

    pub fn get_number(self) -> usize {
        self as usize + 1
    }

    pub fn is_cover(self) -> bool {
        self == Self::Cover
    }

    fn get_name(self) -> &'static str {
        match self {
            Self::Cover => "Title Slide",
            Self::TitleOnly => "Title Only",
            Self::Text => "Title and Text",
            Self::PhotosAndText => "Photos and Text",
        }
    }

    fn list_placeholders(self) -> Vec<Placeholder> {
        let body = match self {
            Self::Cover => return vec![Placeholder::COVER_TITLE, Placeholder::COVER_SUBTITLE],
            Self::TitleOnly => None,
            Self::Text => Some(Placeholder::TEXT),
            Self::PhotosAndText => Some(Placeholder::SIDE_TEXT),
        };
        let footers = [Placeholder::FOOTER, Placeholder::SLIDE_NUMBER];
        let placeholders = [Placeholder::TITLE].into_iter().chain(body);
        placeholders.chain(footers).collect()
    }
}

#[derive(Template)]
#[template(path = "pptx/master.xml")]
pub struct MasterPart<'a> {
    report: &'a Report,
    pub logo: Option<Picture<'a>>,
    shapes: Vec<Shape>,
    ids: ShapeIds,
}

impl<'a> MasterPart<'a> {
    pub fn new(report: &'a Report) -> Self {
        let header_text = report.template.header_text.iter().map(|header_text| {
            let text = Text::new(header_text, HEADER_FONT).with_color(Color::SECONDARY_TEXT);
            Shape {
                alignment: Alignment::End,
                ..Shape::from_fitted_text(HEADER_TEXT_FRAME, text)
            }
        });
        let name = create_organization_name(report, HEADER_LOGO_BOUNDS, BODY_FONT.size);
        Self {
            report,
            logo: Picture::from_logo(report, HEADER_LOGO_BOUNDS),
            shapes: header_text.chain(name).collect(),
            ids: ShapeIds::default(),
        }
    }
}

#[derive(Template)]
#[template(path = "pptx/layout.xml")]
pub struct LayoutPart<'a> {
    report: &'a Report,
    layout: Layout,
    /// The cover hides the master's header and has a larger logo of its own.
    pub logo: Option<Picture<'a>>,
    organization_name: Option<Shape>,
    ids: ShapeIds,
}

impl<'a> LayoutPart<'a> {
    pub fn new(report: &'a Report, layout: Layout) -> Self {
        let logo = Picture::from_logo(report, COVER_LOGO_BOUNDS);
        let organization_name = create_organization_name(report, COVER_LOGO_BOUNDS, 18.0);
        Self {
            report,
            layout,
            logo: logo.filter(|_| layout.is_cover()),
            organization_name: organization_name.filter(|_| layout.is_cover()),
            ids: ShapeIds::default(),
        }
    }
}

/// Replaces the logo in a template that has none.
fn create_organization_name(report: &Report, frame: Frame, font_size: f64) -> Option<Shape> {
    let color = report.template.primary_color.darken_for_text();
    let text = Text::new(&report.cover.organization_name, Font::bold(font_size));
    (report.template.logo.is_none()).then(|| Shape {
        alignment: Alignment::Start,
        ..Shape::from_fitted_text(frame, text.with_color(color))
    })
}
