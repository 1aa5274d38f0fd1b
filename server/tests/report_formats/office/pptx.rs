use pinproof_server::reports::model::TemplateField;
use roxmltree::{Document, Node};

use super::create_oversized_report;
use super::reader::*;
use crate::fixtures::create_report;

const EMU_PER_POINT: f64 = 12_700.0;
/// The slides before it are the cover and the summary.
const FIRST_ENTRY_INDEX: usize = 2;

/// Omits the verification appendix.
fn parse_slides(file: &OfficeFile) -> Vec<Document<'_>> {
    let slide_count = find_all(file.parse_part("ppt/presentation.xml").root(), "sldId").count();
    let paths = (1..=slide_count).map(|number| format!("ppt/slides/slide{number}.xml"));
    (paths.map(|path| file.parse_part(&path)))
        .take_while(|slide| !get_text(slide.root()).starts_with("Verification"))
        .collect()
}

fn find_placeholder<'a>(slide: &'a Document, kind: &str) -> Option<Node<'a, 'a>> {
    find_all(slide.root(), "sp").find(|&shape| list_attributes(shape, "ph", "type") == [kind])
}

fn list_placeholder_texts(slides: &[Document], kind: &str) -> Vec<String> {
    let placeholders = slides
        .iter()
        .filter_map(|slide| find_placeholder(slide, kind));
    placeholders
        .flat_map(|shape| list_texts(shape, "p"))
        .collect()
}

/// The left, top, right and bottom edges in points.
fn get_edges(shape: Node) -> [f64; 4] {
    let [x, y, width, height] = [("off", "x"), ("off", "y"), ("ext", "cx"), ("ext", "cy")]
        .map(|(element, attribute)| list_numbers(shape, element, attribute)[0] / EMU_PER_POINT);
    [x, y, x + width, y + height].map(f64::round)
}

/// The edges of each photo and caption.
fn list_photo_edges(slide: &Document) -> Vec<[f64; 4]> {
    let captions = find_all(slide.root(), "sp").filter(|&shape| get_text(shape).contains(" · "));
    (find_all(slide.root(), "pic").chain(captions).map(get_edges)).collect()
}

fn is_overlapping(first: &[f64; 4], second: &[f64; 4]) -> bool {
    first[0] < second[2] && second[0] < first[2] && first[1] < second[3] && second[1] < first[3]
}

#[test]
fn uses_a_16_by_9_slide() {
    let file = Format::Pptx.render(&create_report(1, 0));

    let presentation = file.parse_part("ppt/presentation.xml");
    let size = ["cx", "cy"].map(|name| list_numbers(presentation.root(), "sldSz", name)[0]);
    assert_eq!(size, [12_192_000.0, 6_858_000.0]);
}

#[test]
fn titles_every_slide_with_a_placeholder() {
    let file = Format::Pptx.render(&create_report(2, 2));

    let slides = parse_slides(&file);
    assert_eq!(
        list_placeholder_texts(&slides, "ctrTitle"),
        ["Retaining wall survey"]
    );
    assert_eq!(
        list_placeholder_texts(&slides, "title"),
        ["Summary", "1. Wall crack 1", "2. Wall crack 2"]
    );
}

#[test]
fn makes_the_template_color_the_first_accent() {
    let file = Format::Pptx.render(&create_report(1, 0));

    let theme = file.parse_part("ppt/theme/theme1.xml");
    let accent = find_all(theme.root(), "accent1").next().unwrap();
    assert_eq!(list_attributes(accent, "srgbClr", "val"), ["1E40AF"]);
}

#[test]
fn puts_the_header_in_the_master_and_the_footer_on_each_slide() {
    let file = Format::Pptx.render(&create_report(1, 0));

    let master = file.parse_part("ppt/slideMasters/slideMaster1.xml");
    assert!(get_text(master.root()).contains("Structural condition report"));
    assert_eq!(
        list_placeholder_texts(&parse_slides(&file), "ftr"),
        ["Confidential"; 2]
    );
}

#[test]
fn orders_the_fields_as_the_template_does() {
    use TemplateField::*;
    let mut report = create_report(1, 0);
    report.template.fields = vec![Author, Title, Severity, CapturedAt];

    let file = Format::Pptx.render(&report);

    let texts = list_placeholder_texts(&parse_slides(&file), "body");
    assert_eq!(
        texts,
        [
            "Author",
            "Tom Okafor",
            "Severity",
            "▲ High",
            "Captured",
            "10 Jan 2027, 10:31"
        ]
    );
}

#[test]
fn states_the_direction_of_every_paragraph() {
    use TemplateField::*;
    let mut report = create_report(1, 0);
    report.template.fields = vec![Description, Coordinates];
    report.entries[0].description = "تشقق في الجدار".into();

    let file = Format::Pptx.render(&report);

    let slides = parse_slides(&file);
    let body = find_placeholder(&slides[FIRST_ENTRY_INDEX], "body").unwrap();
    assert_eq!(list_attributes(body, "pPr", "rtl"), ["0", "1", "0", "0"]);
}

#[test]
fn continues_a_long_description_without_losing_a_word() {
    let report = create_oversized_report();

    let file = Format::Pptx.render(&report);

    let mut texts = list_placeholder_texts(&parse_slides(&file), "body");
    texts.retain(|text| text.starts_with("word") || text == "last.");
    assert_eq!(texts.join(" "), report.entries[0].description);
}

#[test]
fn limits_a_slide_to_the_lines_that_fit() {
    let mut report = create_report(1, 0);
    report.template.fields = vec![TemplateField::Description];
    report.entries[0].description = "Crack.\n".repeat(45);

    let file = Format::Pptx.render(&report);

    let line_counts: Vec<_> = (parse_slides(&file)[FIRST_ENTRY_INDEX..].iter())
        .map(|slide| get_text(slide.root()).matches("Crack.").count())
        .collect();
    assert_eq!(line_counts, [19, 19, 7]);
}

#[test]
fn continues_a_long_summary_before_the_plot() {
    let mut report = create_report(1, 0);
    report.summary = Some("Repair bay 3.\n".repeat(20));

    let file = Format::Pptx.render(&report);

    let titles = list_placeholder_texts(&parse_slides(&file), "title");
    assert_eq!(titles[..3], ["Summary", "Summary (continued)", "Locations"]);
}

#[test]
fn shows_each_of_50_photos_once() {
    let file = Format::Pptx.render(&create_oversized_report());

    let slides = parse_slides(&file);
    let entry_slides = slides[FIRST_ENTRY_INDEX..].iter();
    let pictures = entry_slides.flat_map(|slide| find_all(slide.root(), "pic"));
    assert_eq!(pictures.count(), 50);
}

#[test]
fn keeps_photos_and_captions_apart_and_inside_the_content_area() {
    let file = Format::Pptx.render(&create_oversized_report());

    for slide in &parse_slides(&file)[FIRST_ENTRY_INDEX..] {
        let edges = list_photo_edges(slide);
        for (index, current) in edges.iter().enumerate() {
            let [left, top, right, bottom] = *current;
            assert!(left >= 48.0 && top >= 124.0 && right <= 912.0 && bottom <= 496.0);
            assert!(
                !edges[..index]
                    .iter()
                    .any(|other| is_overlapping(current, other))
            );
        }
    }
}
