use std::fs::File;
use std::io;
use std::sync::Mutex;

use bytes::Bytes;
use pinproof_server::language::Language;
use pinproof_server::reports::model::*;
use pinproof_server::reports::pdf::{FontLibrary, render_pdf, render_terms_pdf};

use crate::fixtures::*;
use crate::pdf_reader::PdfFile;

const COVER_PAGE: u32 = 1;
const SUMMARY_PAGE: u32 = 2;
/// In a report whose register fits on the summary page.
const FIRST_ENTRY_PAGE: u32 = 3;

fn render_with_bundled_fonts(
    report: &Report,
    context: &RenderContext,
    file: &mut File,
) -> Result<Vec<ReportWarning>, RenderError> {
    render_pdf(&FontLibrary::load(None).unwrap(), report, context, file)
}

fn render_file(report: &Report) -> RenderedFile {
    render_report(
        render_with_bundled_fonts,
        report,
        &FakePhotoSource::default(),
    )
}

fn render_and_parse(report: &Report) -> PdfFile {
    PdfFile::parse(&render_file(report).bytes)
}

fn create_report_with_description(description: &str) -> Report {
    let mut report = create_report(1, 0);
    report.entries[0].description = description.into();
    report
}

/// One record with the longest title and description, and the most photos, that sync accepts.
fn render_largest_entry() -> PdfFile {
    let mut report = create_report(1, 50);
    report.entries[0].title = "W".repeat(120);
    report.entries[0].description = "spalling ".repeat(555) + "final";
    render_and_parse(&report)
}

#[track_caller]
fn assert_contains_sequence(lines: &[String], expected_lines: &[&str]) {
    let mut windows = lines.windows(expected_lines.len());
    assert!(
        windows.any(|window| window == expected_lines),
        "{expected_lines:?} is not in {lines:?}"
    );
}

#[test]
fn prints_every_field_of_an_entry() {
    let lines = render_and_parse(&create_report(1, 2)).list_lines(FIRST_ENTRY_PAGE);

    let expected_lines = [
        "1",
        "Wall crack 1",
        "Structure",
        "High",
        "The crack is about 4 mm wide at the top.",
        "1.1 · 10:31",
        "1.2 · 10:31",
        "Coordinates",
        "51.38738, 0.54296 (±5 m)",
        "Author",
        "Tom Okafor",
        "Captured",
        "10 Jan 2027, 10:31",
        "Medway Inspections",
        "Structural condition report",
        "Confidential",
        "Page 3 of 3",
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
fn translates_the_labels() {
    let mut report = create_report(1, 0);
    report.labels = Labels::new(Language::Spanish, chrono_tz::Europe::Madrid);

    let lines = render_and_parse(&report).list_lines(FIRST_ENTRY_PAGE);

    assert_contains_sequence(&lines, &["Fecha y hora", "10 ene 2027, 11:31"]);
    assert_contains_sequence(&lines, &["Página 3 de 3"]);
}

#[test]
fn draws_the_logo_undistorted_on_every_page() {
    let mut report = create_report(1, 0);
    report.template.logo = Some(create_logo());

    let pdf = render_and_parse(&report);

    let logos = [1, 2, 3].map(|page_number| pdf.list_images(page_number).remove(0));
    let sizes = logos.map(|logo| (logo.width.round(), logo.height.round()));
    assert_eq!(sizes, [(165.0, 44.0), (75.0, 20.0), (75.0, 20.0)]);
}

#[test]
fn fills_with_the_template_color() {
    let colors = render_and_parse(&create_report(1, 0)).list_fill_colors(COVER_PAGE);

    assert!(colors.contains(&[0x1E, 0x40, 0xAF]));
}

#[test]
fn embeds_each_photo_unmodified_and_uncropped_in_its_position() {
    let mut report = create_report(1, 2);
    report.entries[0].photos[0].width = 960;
    let source = FakePhotoSource::default();

    let images = render_and_parse(&report).list_images(FIRST_ENTRY_PAGE);

    let photos = report.entries[0].photos.iter();
    let jpegs: Vec<_> = photos
        .map(|photo| source.read_jpeg(photo, PhotoSize::Full).unwrap())
        .collect();
    assert_eq!([&images[0].bytes, &images[1].bytes], [&jpegs[0], &jpegs[1]]);
    assert_eq!(images[0].pixel_size, (12, 24));
    assert_eq!((images[0].height / images[0].width * 100.0).round(), 200.0);
}

#[test]
fn shows_markup_literally_and_control_characters_as_spaces() {
    let report = create_report_with_description("<b>A&amp;B</b>\u{1}(x) \\ 3x4\t-> { $page }");

    let lines = render_and_parse(&report).list_lines(FIRST_ENTRY_PAGE);

    assert_contains_sequence(&lines, &["<b>A&amp;B</b> (x) \\ 3x4 -> { $page }"]);
}

#[test]
fn extracts_portuguese_polish_russian_greek_and_chinese_text() {
    let paragraphs = [
        "Inspeção da fundação",
        "Zażółć gęślą jaźń",
        "Трещина в стене",
        "Ρωγμή στον τοίχο",
        "墙体出现裂缝",
    ];
    let report = create_report_with_description(&paragraphs.join("\n"));

    let lines = render_and_parse(&report).list_lines(FIRST_ENTRY_PAGE);

    assert_contains_sequence(&lines, &paragraphs);
}

#[test]
fn has_glyphs_for_arabic_hindi_and_emoji_in_every_typeface() {
    let text = "لا يوجد شَرْخ दीवार क्षतिग्रस्त 裂缝 Ρωγμή ⚠️ 👍🏽";
    let mut report = create_report_with_description(text);
    report.cover.event_title = text.into();
    report.entries[0].title = text.into();

    assert_eq!(render_file(&report).warnings, []);
}

#[test]
fn draws_arabic_from_right_to_left() {
    let report = create_report_with_description("شرخ");

    let lines = render_and_parse(&report).list_lines(FIRST_ENTRY_PAGE);

    // Glyphs are stored from left to right, so the last letter comes first.
    assert_contains_sequence(&lines, &["\u{62E}\u{631}\u{634}"]);
}

#[test]
fn warns_of_a_script_that_no_font_covers() {
    let report = create_report_with_description("სერიოზული");

    assert_eq!(
        render_file(&report).warnings,
        [ReportWarning::MissingGlyphs]
    );
}

#[test]
fn refuses_a_font_directory_that_does_not_exist() {
    let parent = tempfile::tempdir().unwrap();

    assert!(FontLibrary::load(Some(&parent.path().join("absent"))).is_err());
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
    assert_contains_sequence(&lines, &["1.49 · 10:31", "1.50 · 10:31", "Coordinates"]);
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

#[test]
fn reports_increasing_progress_up_to_one() {
    let fractions = Mutex::new(Vec::new());
    let context = RenderContext {
        photos: &FakePhotoSource::default(),
        on_progress: &|fraction| fractions.lock().unwrap().push(fraction),
    };
    let mut file = tempfile::tempfile().unwrap();

    render_with_bundled_fonts(&create_report(3, 2), &context, &mut file).unwrap();

    let fractions = fractions.into_inner().unwrap();
    assert!(fractions.is_sorted());
    assert_eq!(fractions.last(), Some(&1.0));
}

#[test]
fn fails_when_a_photo_cannot_be_read() {
    struct FailingPhotoSource;
    impl PhotoSource for FailingPhotoSource {
        fn read_jpeg(&self, _photo: &Photo, _size: PhotoSize) -> io::Result<Bytes> {
            Err(io::ErrorKind::NotFound.into())
        }
    }
    let context = RenderContext {
        photos: &FailingPhotoSource,
        on_progress: &|_| {},
    };
    let mut file = tempfile::tempfile().unwrap();

    let result = render_with_bundled_fonts(&create_report(10, 2), &context, &mut file);

    assert!(matches!(result, Err(RenderError::Io(_))));
}

#[test]
fn renders_terms_with_headings_and_version() {
    let fonts = FontLibrary::load(None).unwrap();
    let published_at = parse_time("2027-01-05T09:00:00Z");
    let body = "Welcome.\n\n# Your account\n\nKeep it safe.\n\n# Last heading";

    let bytes = render_terms_pdf(&fonts, "2.1", published_at, body).unwrap();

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
