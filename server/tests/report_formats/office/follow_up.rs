use super::every_format::assert_texts;
use super::reader::*;
use crate::fixtures::{create_follow_up_report, create_report_of_two_reinspections};

const BEFORE_CAPTION: &str = "1.1 · Before · 2 Nov 2026, 09:05";
const AFTER_CAPTION: &str = "1.2 · After · 10 Jan 2027, 10:31";

#[test]
fn counts_the_findings_that_are_not_yet_reinspected() {
    let expected_text = "1 finding re-inspected, 2 not yet re-inspected";

    assert_texts(&create_follow_up_report(1), &[expected_text]);
}

#[test]
fn states_status_owner_and_due_date_in_word_and_powerpoint() {
    for format in [Format::Docx, Format::Pptx] {
        let text = format
            .render(&create_follow_up_report(1))
            .list_texts()
            .join("\n");

        assert!(text.contains("Status: Fixed"), "{format:?}");
        assert!(
            text.contains("Owner: Ana Souza · Due: 1 February 2027"),
            "{format:?}"
        );
    }
}

#[test]
fn gives_each_pair_a_table_row_in_word() {
    let file = Format::Docx.render(&create_follow_up_report(2));

    let document = file.parse_part("word/document.xml");
    let row = find_all(document.root(), "tr").find(|&row| get_text(row).contains("Before"));
    assert_eq!(
        list_texts(row.unwrap(), "tc"),
        [BEFORE_CAPTION, AFTER_CAPTION]
    );
}

#[test]
fn gives_each_pair_a_slide_with_the_photos_side_by_side() {
    let file = Format::Pptx.render(&create_follow_up_report(2));

    let slide = file.parse_part("ppt/slides/slide3.xml");
    let tops: Vec<_> = find_all(slide.root(), "pic")
        .map(|picture| list_numbers(picture, "off", "y")[0])
        .collect();
    assert_eq!(tops, [tops[0]; 2]);
    assert!(get_text(slide.root()).contains(&[BEFORE_CAPTION, AFTER_CAPTION].concat()));
}

#[test]
fn adds_a_sheet_with_the_finding_and_its_first_pair_in_excel() {
    let file = Format::Xlsx.render(&create_follow_up_report(2));

    let strings = list_texts(file.parse_part("xl/sharedStrings.xml").root(), "si");
    let sheet = file.parse_part("xl/worksheets/sheet3.xml");
    let values = find_all(find_all(sheet.root(), "row").last().unwrap(), "v");
    let mut values: Vec<usize> = values.map(|v| v.text().unwrap().parse().unwrap()).collect();
    // Day 46,419 is 1 February 2027. The other values are indexes of strings.
    assert_eq!(values.remove(3), 46_419);
    let texts: Vec<_> = values.iter().map(|&index| &strings[index]).collect();
    let expected_texts = [
        "1. Wall crack 1",
        "Fixed",
        "Ana Souza",
        "1.1 · 2 Nov 2026, 09:05",
        "1.2 · 10 Jan 2027, 10:31",
    ];
    assert_eq!(texts, expected_texts);
    let drawing = file.parse_part("xl/drawings/drawing2.xml");
    assert_eq!(find_all(drawing.root(), "pic").count(), 2);
}

#[test]
fn adds_no_column_to_the_first_sheet_in_excel() {
    let file = Format::Xlsx.render(&create_follow_up_report(1));

    let sheet = file.parse_part("xl/worksheets/sheet1.xml");
    assert_eq!(list_attributes(sheet.root(), "dimension", "ref"), ["A1:I2"]);
}

#[test]
fn continues_photo_numbers_in_a_second_reinspection() {
    let report = create_report_of_two_reinspections();

    for format in Format::ALL {
        let text = format.render(&report).list_texts().join("\n");

        assert!(text.contains("1.3 · "), "{format:?}");
        assert!(text.contains("1.4 · "), "{format:?}");
    }
}
