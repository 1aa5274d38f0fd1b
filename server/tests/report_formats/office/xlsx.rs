use pinproof_server::language::Language;
use pinproof_server::reports::model::{Labels, PaperSize, Report, TemplateField};
use roxmltree::Node;

use super::create_oversized_report;
use super::reader::*;
use crate::fixtures::create_report;

const RECORDS_PATH: &str = "xl/worksheets/sheet1.xml";

#[derive(Debug, PartialEq)]
enum Cell {
    Blank,
    Text(String),
    Number(f64),
}

fn create_text_cells<const N: usize>(texts: [&str; N]) -> [Cell; N] {
    texts.map(|text| Cell::Text(text.into()))
}

fn read_rows(report: &Report) -> Vec<Vec<Cell>> {
    let file = Format::Xlsx.render(report);
    let strings = list_texts(file.parse_part("xl/sharedStrings.xml").root(), "si");
    let read_cell = |cell: Node| {
        let value = find_all(cell, "v").next().and_then(|value| value.text());
        match (get_attribute(cell, "t"), value) {
            (_, None) => Cell::Blank,
            (Some("s"), Some(index)) => {
                Cell::Text(strings[index.parse::<usize>().unwrap()].clone())
            }
            (_, Some(number)) => Cell::Number(number.parse().unwrap()),
        }
    };
    let sheet = file.parse_part(RECORDS_PATH);
    let rows = find_all(sheet.root(), "row");
    (rows.map(|row| find_all(row, "c").map(read_cell).collect())).collect()
}

#[test]
fn has_sheets_of_records_summary_and_verification() {
    let file = Format::Xlsx.render(&create_report(1, 0));

    let names = list_attributes(file.parse_part("xl/workbook.xml").root(), "sheet", "name");
    assert_eq!(names, ["Records", "Summary", "Verification"]);
}

#[test]
fn writes_a_row_per_record_and_a_column_per_template_field() {
    use TemplateField::{Author, Severity, Title};
    let mut report = create_report(2, 0);
    report.template.fields = vec![Author, Title, Severity];

    let expected_rows = [
        ["Author", "Title", "Severity"],
        ["Tom Okafor", "Wall crack 1", "High"],
        ["Tom Okafor", "Wall crack 2", "Medium"],
    ];
    assert_eq!(read_rows(&report), expected_rows.map(create_text_cells));
}

#[test]
fn writes_true_numbers_and_dates_in_the_time_zone() {
    let mut report = create_report(1, 0);
    report.template.fields = vec![TemplateField::RecordNumber, TemplateField::CapturedAt];
    report.labels = Labels::new(Language::from_tag("en"), chrono_tz::America::Sao_Paulo);
    report.entries[0].captured_at = "2027-01-10T15:00:00Z".parse().unwrap();

    // Day 46,397 is 10 January 2027, and half a day is noon.
    assert_eq!(
        read_rows(&report)[1],
        [Cell::Number(1.0), Cell::Number(46_397.5)]
    );
}

#[test]
fn leaves_a_missing_value_blank() {
    let mut report = create_report(1, 0);
    report.template.fields = vec![TemplateField::Category, TemplateField::Photos];
    report.entries[0].category = None;

    assert_eq!(read_rows(&report)[1], [Cell::Blank, Cell::Blank]);
}

#[test]
fn stores_text_that_resembles_another_type_as_a_string() {
    for text in [
        "=1+1", "+44 20", "-5", "@SUM(A1)", "007", "1e5", "3/4", "TRUE", "<r>x</r>",
    ] {
        let mut report = create_report(1, 0);
        report.template.fields = vec![TemplateField::Title];
        report.entries[0].title = text.into();

        assert_eq!(read_rows(&report)[1], create_text_cells([text]));
    }
}

#[test]
fn freezes_and_filters_the_header_row() {
    let file = Format::Xlsx.render(&create_report(3, 0));

    let sheet = file.parse_part(RECORDS_PATH);
    assert_eq!(list_attributes(sheet.root(), "pane", "topLeftCell"), ["A2"]);
    assert_eq!(
        list_attributes(sheet.root(), "autoFilter", "ref"),
        ["A1:I4"]
    );
}

#[test]
fn fills_the_header_row_with_the_template_color() {
    let file = Format::Xlsx.render(&create_report(1, 0));

    let fills = list_attributes(file.parse_part("xl/styles.xml").root(), "fgColor", "rgb");
    assert_eq!(fills[0], "FF1E40AF");
}

#[test]
fn escapes_ampersands_in_the_page_header_and_footer() {
    let mut report = create_report(1, 0);
    report.template.header_text = Some("R&D".into());
    report.template.footer_text = Some("&".repeat(120));

    let file = Format::Xlsx.render(&report);

    let sheet = file.parse_part(RECORDS_PATH);
    let [header, footer] = ["oddHeader", "oddFooter"]
        .map(|name| find_all(sheet.root(), name).next().unwrap().text().unwrap());
    assert_eq!(header, "&RR&&D");
    assert_eq!(footer, format!("&L{}\n&P / &N", "&".repeat(240)));
}

#[test]
fn prints_on_the_paper_size() {
    for (paper_size, expected_index) in [(PaperSize::A4, "9"), (PaperSize::Letter, "1")] {
        let mut report = create_report(1, 0);
        report.paper_size = paper_size;

        let file = Format::Xlsx.render(&report);

        let indices = list_attributes(
            file.parse_part(RECORDS_PATH).root(),
            "pageSetup",
            "paperSize",
        );
        assert_eq!(indices, [expected_index]);
    }
}

#[test]
fn widens_the_column_until_a_long_description_fits_the_tallest_row() {
    let mut report = create_oversized_report();
    report.template.fields = vec![TemplateField::Description];

    let file = Format::Xlsx.render(&report);

    let sheet = file.parse_part(RECORDS_PATH);
    let characters_per_line = list_numbers(sheet.root(), "col", "width")[0];
    let row_height = list_numbers(sheet.root(), "row", "ht")[1];
    assert!(row_height < 409.0);
    assert!(characters_per_line * (row_height / 12.5).floor() >= 5_000.0);
}

#[test]
fn shows_one_thumbnail_for_a_record_with_50_photos() {
    let file = Format::Xlsx.render(&create_oversized_report());

    let drawing = file.parse_part("xl/drawings/drawing1.xml");
    assert_eq!(find_all(drawing.root(), "pic").count(), 1);
}
