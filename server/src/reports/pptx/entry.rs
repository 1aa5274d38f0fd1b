//! An entry's slides: photos on the left and fields on the right, continued on further slides.

use crate::reports::model::{Color, Entry, FindingState, Report, SeverityColors, TemplateField};
use crate::reports::ooxml::format_severity;
use crate::reports::ooxml::geometry::Frame;
use crate::reports::ooxml::shape::Text;
use crate::reports::ooxml::text_metrics::Font;

use super::master::{BODY_FONT, CONTENT_FRAME, Layout, Placeholder};
use super::photo_grid::PhotoGrid;
use super::slide::{Slide, format_continued_title};

const PHOTO_BOUNDS: Frame = Frame {
    width: 580.0,
    ..CONTENT_FRAME
};
const FIELD_GAP: f64 = 9.0;

pub fn create_entry_slides<'a>(report: &Report, entry: &'a Entry) -> Vec<Slide<'a>> {
    let heading = report.format_entry_heading(entry);
    let description = Some(entry.description.trim());
    let mut description =
        (description.filter(|_| report.has_field(TemplateField::Description))).unwrap_or_default();
    let mut photo_index = 0;
    let mut slides = Vec::new();

    while slides.is_empty() || photo_index < entry.photos.len() || !description.is_empty() {
        let (title, fields) = if slides.is_empty() {
            (heading.clone(), report.template.fields.as_slice())
        } else {
            let title = format_continued_title(report, &heading);
            (title, [TemplateField::Description].as_slice())
        };
        let has_text = slides.is_empty() || !description.is_empty();
        let photo_bounds = if has_text {
            PHOTO_BOUNDS
        } else {
            CONTENT_FRAME
        };
        let grid = PhotoGrid::new(report, entry, photo_index, photo_bounds);
        photo_index += grid.pictures.len();

        let (layout, body) = match (has_text, grid.pictures.is_empty()) {
            (false, _) => (Layout::TitleOnly, None),
            (true, true) => (Layout::Text, Some(Placeholder::TEXT)),
            (true, false) => (Layout::PhotosAndText, Some(Placeholder::SIDE_TEXT)),
        };
        let mut slide = Slide::new(layout, &title);
        if let Some(body) = body {
            let finding = entry.finding.as_ref().filter(|_| slides.is_empty());
            let mut texts =
                finding.map_or(Vec::new(), |finding| create_finding_texts(report, finding));
            let frame = body.frame.trim_top(measure_texts(&texts, body.frame.width));
            let field_texts;
            (field_texts, description) = fit_fields(report, entry, fields, description, frame);
            texts.extend(field_texts);
            if let Some(first_text) = texts.first_mut() {
                first_text.space_before = 0.0;
            }
            slide.placeholders.push((body, texts));
        }
        slide.pictures = grid.pictures;
        slide.shapes = grid.shapes;
        slides.push(slide);
    }
    slides
}

/// The short fields are always complete, and `description` takes the height that they leave.
/// Returns the texts and the part of `description` that did not fit.
fn fit_fields<'a>(
    report: &Report,
    entry: &Entry,
    fields: &[TemplateField],
    description: &'a str,
    frame: Frame,
) -> (Vec<Text>, &'a str) {
    let create_texts = |description: &str| -> Vec<Text> {
        let texts = fields.iter().filter_map(|&field| {
            let value = create_value_text(report, entry, field, description)?;
            Some([create_label_text(report, field), value])
        });
        texts.flatten().collect()
    };
    let description_label = create_label_text(report, TemplateField::Description);
    let fixed_height = measure_texts(&create_texts(""), frame.width)
        + description_label.measure_height(frame.width);
    let (visible_description, overflow) =
        BODY_FONT.split_overflow(description, frame.width, frame.height - fixed_height);
    (create_texts(visible_description), overflow)
}

fn measure_texts(texts: &[Text], width: f64) -> f64 {
    texts.iter().map(|text| text.measure_height(width)).sum()
}

fn create_finding_texts(report: &Report, finding: &FindingState) -> Vec<Text> {
    let status = Text::new(
        report.labels.format_status(finding),
        Font::bold(BODY_FONT.size),
    )
    .with_color(SeverityColors::from(finding).text);
    let assignment = report.labels.format_assignment(finding);
    let assignment = assignment.map(|content| Text::new(content, BODY_FONT));
    [status].into_iter().chain(assignment).collect()
}

fn create_label_text(report: &Report, field: TemplateField) -> Text {
    Text::new(report.labels.get_field_name(field), BODY_FONT)
        .with_color(Color::SECONDARY_TEXT)
        .with_space_before(FIELD_GAP)
}

fn create_value_text(
    report: &Report,
    entry: &Entry,
    field: TemplateField,
    description: &str,
) -> Option<Text> {
    match field {
        // The number and the title form the slide's title.
        TemplateField::RecordNumber | TemplateField::Title => None,
        TemplateField::Description => {
            (!description.is_empty()).then(|| Text::new(description, BODY_FONT))
        }
        TemplateField::Severity => {
            let content = format_severity(report, entry.severity?);
            let color = SeverityColors::from(entry.severity).text;
            Some(Text::new(content, Font::bold(BODY_FONT.size)).with_color(color))
        }
        _ => Some(Text::new(report.format_field(entry, field)?, BODY_FONT)),
    }
}
