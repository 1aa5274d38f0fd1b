use pinproof_server::language::Language;
use pinproof_server::reports::pdf::render_terms_pdf;

use super::*;

#[test]
fn prints_every_field_of_an_entry() {
    let lines = render_and_parse(&create_report(1, 2)).list_lines(FIRST_ENTRY_PAGE);

    let expected_lines = [
        "1",
        "Wall crack 1",
        "Structure",
        "High",
        "1.1 · 10:31",
        "1.2 · 10:31",
        "The crack is about 4 mm wide at the top.",
        "Coordinates",
        "51.38738, 0.54296 (±5 m)",
        "Author",
        "Tom Okafor",
        "Captured",
        "10 Jan 2027, 10:31",
        "Medway Inspections",
        "Structural condition report",
        "Confidential",
        "Page 3 of 4",
    ];
    assert_eq!(lines, expected_lines);
}

#[test]
fn follows_the_choice_and_order_of_the_template_fields() {
    use TemplateField::{Author, CapturedAt, Coordinates, Severity, Title};
    let mut report = create_report(1, 0);
    report.template.fields = vec![Title, CapturedAt, Severity, Author, Coordinates];

    let lines = render_and_parse(&report).list_lines(FIRST_ENTRY_PAGE);

    let expected_lines = [
        "Wall crack 1",
        "Captured",
        "10 Jan 2027, 10:31",
        "Severity",
        "High",
        "Author",
        "Tom Okafor",
        "Coordinates",
        "51.38738, 0.54296 (±5 m)",
        "Medway Inspections",
    ];
    assert_eq!(lines[..10], expected_lines);
}

#[test]
fn summarizes_severities_before_the_summary_paragraph() {
    let mut report = create_report(4, 0);
    report.summary = Some("The wall is sound.".into());

    let lines = render_and_parse(&report).list_lines(SUMMARY_PAGE);

    let expected_lines = ["4", "Records", "2", "High", "1", "Medium", "1", "Low"];
    assert_eq!(lines[1..9], expected_lines);
    assert_eq!(lines[9], "The wall is sound.");
}

#[test]
fn plots_only_located_records_and_counts_the_others() {
    let mut report = create_report(3, 0);
    report.entries[1].location = None;

    let lines = render_and_parse(&report).list_lines(SUMMARY_PAGE);

    let note = "1 record has no location and is not shown.";
    assert_contains_sequence(&lines, &["Locations", "10 m", "N", "1", "3", note]);
}

#[test]
fn links_each_register_row_to_its_entry_at_two_entries_a_page() {
    let pdf = render_and_parse(&create_report(5, 2));

    assert_eq!(pdf.list_link_targets(SUMMARY_PAGE), [3, 3, 4, 4, 5]);
    assert_eq!(pdf.list_lines(5)[1], "Wall crack 5");
}

#[test]
fn counts_a_long_register_in_the_page_numbers_of_entries() {
    let pdf = render_and_parse(&create_report(40, 2));

    let first_entry_page = pdf.list_link_targets(SUMMARY_PAGE)[0];

    assert_eq!(first_entry_page, 6);
    assert_eq!(pdf.list_lines(6)[..2], ["1", "Wall crack 1"]);
}

#[test]
fn bookmarks_the_sections_and_entries() {
    let pdf = render_and_parse(&create_report(1, 0));

    let bookmarks = pdf.document.get_toc().unwrap().toc;

    let actual: Vec<_> = (bookmarks.iter())
        .map(|bookmark| (bookmark.title.as_str(), bookmark.page))
        .collect();
    let expected = [
        ("Summary", 2),
        ("Locations", 2),
        ("Register", 2),
        ("1. Wall crack 1", 3),
        ("Verification", 4),
    ];
    assert_eq!(actual, expected);
}

#[test]
fn uses_the_paper_size() {
    let mut report = create_report(1, 0);
    report.paper_size = PaperSize::Letter;

    assert_eq!(
        render_and_parse(&report).get_page_size(COVER_PAGE),
        (612.0, 792.0)
    );
}

#[test]
fn fills_with_the_template_color() {
    let colors = render_and_parse(&create_report(1, 0)).list_fill_colors(COVER_PAGE);

    assert!(colors.contains(&[0x1E, 0x40, 0xAF]));
}

#[test]
fn renders_terms_with_headings_and_version() {
    let fonts = FontLibrary::load(None).unwrap();
    let labels = Labels::new(Language::English, chrono_tz::UTC);
    let published_at = parse_time("2027-01-05T09:00:00Z");
    let body = "Welcome.\n\n# Your account\n\nKeep it safe.\n\n# Last heading";

    let bytes = render_terms_pdf(&fonts, &labels, "2.1", published_at, body).unwrap();

    let expected_lines = [
        "Terms of use",
        "Welcome.",
        "Your account",
        "Keep it safe.",
        "Last heading",
        "Pinproof",
        "Version 2.1, published 5 January 2027",
    ];
    assert_contains_sequence(&PdfFile::parse(&bytes).list_all_lines(), &expected_lines);
}
