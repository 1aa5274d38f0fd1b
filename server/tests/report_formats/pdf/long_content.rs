use super::*;

/// One record with the longest title and description, and the most photos, that sync accepts.
fn render_largest_entry() -> PdfFile {
    let mut report = create_report(1, 50);
    report.entries[0].title = "W".repeat(120);
    report.entries[0].description = "spalling ".repeat(555) + "final";
    render_and_parse(&report)
}

#[test]
fn wraps_the_longest_title_without_losing_a_character() {
    let lines = render_largest_entry().list_lines(FIRST_ENTRY_PAGE);

    let title_lines = lines.iter().filter(|line| line.starts_with("WW"));

    let line_lengths: Vec<_> = title_lines.map(String::len).collect();
    assert_eq!(line_lengths, [28, 28, 28, 28, 8]);
}

#[test]
fn continues_the_longest_description_and_fifty_photos_on_further_pages() {
    let lines = render_largest_entry().list_all_lines();

    assert_eq!(lines.concat().matches("spalling").count(), 555);
    assert_contains_sequence(&lines, &["1.49 · 10:31", "1.50 · 10:31"]);
}

#[test]
fn prints_two_long_descriptions_that_share_a_page() {
    let mut report = create_report(2, 0);
    report.entries[0].description = "rust ".repeat(250);
    report.entries[1].description = "leak ".repeat(300);

    let text = render_and_parse(&report)
        .list_lines(FIRST_ENTRY_PAGE)
        .concat();

    assert_eq!(text.matches("rust").count(), 250);
    assert_eq!(text.matches("leak").count(), 300);
}

#[test]
fn overlaps_nothing_in_the_largest_entry() {
    let pdf = render_largest_entry();

    for page_number in FIRST_ENTRY_PAGE..=pdf.count_pages() {
        let images = pdf.list_images(page_number);
        let origins = pdf.list_text_origins(page_number);
        for (index, image) in images.iter().enumerate() {
            assert!(!images[..index].iter().any(|other| other.overlaps(image)));
            assert!(!origins.iter().any(|&origin| image.contains_point(origin)));
        }
        let footer_origins = origins.iter().filter(|(_, y)| *y < 45.0);
        assert_eq!(footer_origins.count(), 2, "page {page_number}");
    }
}
