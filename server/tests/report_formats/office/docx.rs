use std::collections::HashSet;

use pinproof_server::reports::model::{PaperSize, Report, TemplateField};
use roxmltree::Document;

use super::create_oversized_report;
use super::reader::*;
use crate::fixtures::{create_logo, create_report};

const DOCUMENT_PATH: &str = "word/document.xml";

fn list_styled_texts(report: &Report, style_id: &str) -> Vec<String> {
    let file = Format::Docx.render(report);
    let document = file.parse_part(DOCUMENT_PATH);
    let paragraphs = find_all(document.root(), "p");
    paragraphs
        .filter(|&paragraph| list_attributes(paragraph, "pStyle", "val") == [style_id])
        .map(get_text)
        .collect()
}

#[test]
fn styles_the_sections_as_headings() {
    let headings = list_styled_texts(&create_report(2, 1), "Heading1");

    assert_eq!(
        headings,
        [
            "Summary",
            "Locations",
            "Register",
            "Records",
            "Verification",
            "Photo fingerprints (SHA-256)"
        ]
    );
}

#[test]
fn gives_each_entry_a_heading() {
    let headings = list_styled_texts(&create_report(2, 1), "Heading2");

    assert_eq!(headings, ["1 Wall crack 1", "2 Wall crack 2"]);
}

#[test]
fn orders_the_fields_as_the_template_does() {
    use TemplateField::*;
    let mut report = create_report(1, 1);
    report.template.fields = vec![Title, Author, Photos, Description, Severity, CapturedAt];

    let file = Format::Docx.render(&report);

    let texts = list_texts(file.parse_part(DOCUMENT_PATH).root(), "p");
    let expected_texts = [
        "Wall crack 1",
        "Author",
        "Tom Okafor",
        "10:31",
        "The crack is about 4 mm wide at the top.",
        "▲ High",
        "Captured",
        "10 Jan 2027, 10:31",
    ];
    let entry_texts = texts.split(|text| text == "Verification").next().unwrap();
    assert_eq!(entry_texts[entry_texts.len() - 8..], expected_texts);
}

#[test]
fn links_the_register_to_the_entries() {
    let file = Format::Docx.render(&create_report(2, 0));

    let document = file.parse_part(DOCUMENT_PATH);
    let anchors = list_attributes(document.root(), "hyperlink", "anchor");
    assert_eq!(anchors, ["record_0", "record_1"]);
    assert_eq!(
        list_attributes(document.root(), "bookmarkStart", "name"),
        anchors
    );
}

#[test]
fn writes_the_header_and_the_footer_with_page_fields() {
    let file = Format::Docx.render(&create_report(1, 0));

    let [header, footer] =
        ["word/header1.xml", "word/footer1.xml"].map(|path| file.parse_part(path));
    assert_eq!(
        list_texts(header.root(), "p"),
        ["Medway Inspections", "Structural condition report"]
    );
    assert_eq!(list_texts(footer.root(), "p")[0], "Confidential");
    assert_eq!(
        list_attributes(footer.root(), "fldSimple", "instr"),
        ["PAGE", "NUMPAGES"]
    );
}

#[test]
fn colors_the_headings_with_the_template_color() {
    let file = Format::Docx.render(&create_report(1, 0));

    let styles = file.parse_part("word/styles.xml");
    let mut definitions = find_all(styles.root(), "style");
    let heading = definitions.find(|&style| get_attribute(style, "styleId") == Some("Heading1"));
    assert_eq!(
        list_attributes(heading.unwrap(), "color", "val"),
        ["1E40AF"]
    );
}

#[test]
fn uses_the_paper_size_in_both_sections() {
    for (paper_size, expected_height) in [(PaperSize::A4, 16_838.0), (PaperSize::Letter, 15_840.0)]
    {
        let mut report = create_report(1, 0);
        report.paper_size = paper_size;

        let file = Format::Docx.render(&report);

        let heights = list_numbers(file.parse_part(DOCUMENT_PATH).root(), "pgSz", "h");
        assert_eq!(heights, [expected_height; 2]);
    }
}

#[test]
fn marks_only_the_arabic_runs_of_an_arabic_paragraph_right_to_left() {
    let mut report = create_report(1, 0);
    report.entries[0].description = "تشقق في Bay 3".into();

    let file = Format::Docx.render(&report);

    let document = file.parse_part(DOCUMENT_PATH);
    let list_marked_texts = |marker| -> Vec<_> {
        let markers = find_all(document.root(), marker);
        (markers.map(|node| get_text(node.ancestors().nth(2).unwrap()))).collect()
    };
    assert_eq!(list_marked_texts("bidi"), ["تشقق في Bay 3"]);
    assert_eq!(list_marked_texts("rtl"), ["تشقق في"]);
}

#[test]
fn keeps_a_long_description_whole() {
    let report = create_oversized_report();

    let paragraphs = list_styled_texts(&report, "BodyText");

    assert_eq!(paragraphs, [report.entries[0].description.clone()]);
}

#[test]
fn captions_each_of_50_photos_in_order() {
    let captions = list_styled_texts(&create_report(1, 50), "Caption");

    let expected_captions: Vec<_> = (1..=50)
        .map(|number| format!("1.{number} · 10:31"))
        .collect();
    assert_eq!(captions, expected_captions);
}

#[test]
fn fits_every_table_between_the_margins() {
    let file = Format::Docx.render(&create_oversized_report());

    let widths = list_attributes(file.parse_part(DOCUMENT_PATH).root(), "tblW", "w");
    assert_eq!(
        HashSet::from_iter(widths),
        HashSet::from(["9986".to_owned()])
    );
}

#[test]
fn fits_every_picture_in_its_cell() {
    const EMU_PER_TWIP: f64 = 635.0;
    let file = Format::Docx.render(&create_oversized_report());

    for cell in find_all(file.parse_part(DOCUMENT_PATH).root(), "tc") {
        let picture_width = list_numbers(cell, "extent", "cx").iter().sum::<f64>() / EMU_PER_TWIP;
        assert!(picture_width.floor() <= list_numbers(cell, "tcW", "w")[0]);
    }
}

/// Word refuses a file that breaks this rule, and the validator does not check it.
#[test]
fn ends_every_table_cell_with_a_paragraph() {
    let mut report = create_report(2, 1);
    report.template.header_text = None;
    let entry = &mut report.entries[0];
    (entry.category, entry.severity, entry.photos) = (None, None, Vec::new());

    let file = Format::Docx.render(&report);

    let parts = file.parse_all_parts();
    let cells = parts.iter().flat_map(|part| find_all(part.root(), "tc"));
    let last_names = cells.map(|cell| cell.last_element_child().unwrap().tag_name().name());
    assert_eq!(last_names.collect::<HashSet<_>>(), ["p"].into());
}

#[test]
fn numbers_the_drawings_uniquely_across_parts() {
    let mut report = create_report(2, 2);
    report.template.logo = Some(create_logo());

    let file = Format::Docx.render(&report);

    let list_ids = |part: &Document| list_attributes(part.root(), "docPr", "id");
    let ids: HashSet<_> = file.parse_all_parts().iter().flat_map(list_ids).collect();
    // Two logos, the cover photo, the plot, two thumbnails, four photos and the QR code.
    assert_eq!(ids.len(), 11);
}
