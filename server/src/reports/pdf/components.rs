//! Small blocks that several parts of a report share.

use super::block::{Block, Content, Rect};
use super::shaping::{ShapedText, TextShaper};
use super::styles::TextStyle;
use crate::reports::model::{Color, Fact, FindingState, Report, Severity, SeverityColors};

const CHIP_PADDING: f32 = 7.0;
const CHIP_RADIUS: f32 = 8.0;
const MAX_CHIP_TEXT_WIDTH: f32 = 120.0;
const ICON_SIZE: f32 = 8.0;

/// A report and the means to lay it out. Each part of the document adds its methods in its file.
pub struct ReportLayout<'a> {
    pub report: &'a Report,
    pub shaper: TextShaper,
    /// Between the side margins.
    pub width: f32,
    /// The template's color, darkened if text in it would be unreadable.
    pub heading_color: Color,
}

impl<'a> ReportLayout<'a> {
    pub fn create_text(
        &mut self,
        text: &str,
        style: TextStyle,
        color: Color,
        max_width: f32,
    ) -> Block<'a> {
        Block::from_text(&self.shaper.shape_text(text, style, max_width), color)
    }

    /// Small secondary text: a label or a caption.
    pub fn create_note(&mut self, text: &str, max_width: f32) -> Block<'a> {
        self.create_text(text, TextStyle::LABEL, Color::SECONDARY_TEXT, max_width)
    }

    pub fn create_section_heading(&mut self, message_id: &str) -> Block<'a> {
        let text = self.report.labels.get_text(message_id);
        let style = TextStyle::SECTION_HEADING;
        let heading = self.create_text(&text, style, self.heading_color, self.width);
        heading.with_space_below(8.0)
    }

    /// The template's logo, or else the organization's name.
    pub fn create_brand(&mut self, max_width: f32, max_height: f32, style: TextStyle) -> Block<'a> {
        let Some(logo) = &self.report.template.logo else {
            let name = &self.report.cover.organization_name;
            return self.create_text(name, style, self.heading_color, max_width);
        };
        let size = Rect::new(0.0, 0.0, max_width, max_height).fit_image(logo.width, logo.height);
        let mut block = Block::default();
        block.add_item(Rect::new(0.0, 0.0, size.width, size.height), Content::Logo);
        block
    }

    /// A small label above its value.
    pub fn create_fact(&mut self, fact: &Fact, style: TextStyle, max_width: f32) -> Block<'a> {
        Block::stack_blocks([
            self.create_note(&fact.label, max_width),
            self.create_text(&fact.value, style, Color::TEXT, max_width),
        ])
    }

    pub fn create_category_chip(&mut self, category: &str) -> Block<'a> {
        let text = self.shape_chip_text(category);
        create_chip(&text, SeverityColors::from(None), 0.0)
    }

    pub fn create_status_chip(&mut self, finding: &FindingState) -> Block<'a> {
        let text = self.shape_chip_text(&self.report.labels.format_status(finding));
        create_chip(&text, finding.into(), 0.0)
    }

    /// Color, icon and word together, so that it also reads in a grayscale print.
    pub fn create_severity_chip(&mut self, severity: Severity) -> Block<'a> {
        let colors = SeverityColors::from(Some(severity));
        let text = self.shape_chip_text(&self.report.labels.get_severity_name(severity));
        let mut chip = create_chip(&text, colors, ICON_SIZE + 3.0);
        let icon = create_severity_icon(severity, colors.text);
        chip.add_block(CHIP_PADDING - 1.0, (chip.height - ICON_SIZE) / 2.0, icon);
        chip
    }

    fn shape_chip_text(&mut self, text: &str) -> ShapedText {
        (self.shaper).shape_text(text, TextStyle::STRONG_LABEL, MAX_CHIP_TEXT_WIDTH)
    }
}

fn create_chip<'a>(text: &ShapedText, colors: SeverityColors, icon_width: f32) -> Block<'a> {
    let width = icon_width + text.width + 2.0 * CHIP_PADDING;
    let bounds = Rect::new(0.0, 0.0, width, text.get_height() + 5.0);
    let mut chip = Block::default();
    chip.add_item(bounds, Content::Fill(colors.tint, CHIP_RADIUS));
    chip.add_text(CHIP_PADDING + icon_width, 2.5, text, colors.text);
    chip
}

/// "!" in a circle, "!" in a triangle, or "i" in a circle.
fn create_severity_icon<'a>(severity: Severity, color: Color) -> Block<'a> {
    let circle = Content::Fill(color, ICON_SIZE / 2.0);
    let (shape, stem_y, dot_y) = match severity {
        Severity::High => (circle, 1.7, 5.3),
        Severity::Medium => (Content::Triangle(color), 2.7, 6.1),
        Severity::Low => (circle, 3.5, 1.7),
    };
    let mut icon = Block::default();
    icon.add_item(Rect::new(0.0, 0.0, ICON_SIZE, ICON_SIZE), shape);
    for (y, height) in [(stem_y, 2.8), (dot_y, 1.1)] {
        let stroke = Rect::new(3.45, y, 1.1, height);
        icon.add_item(stroke, Content::Fill(Color::WHITE, 0.0));
    }
    icon
}
