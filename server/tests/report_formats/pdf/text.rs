use pinproof_server::language::Language;

use super::*;

fn create_report_with_description(description: &str) -> Report {
    let mut report = create_report(1, 0);
    report.entries[0].description = description.into();
    report
}

#[test]
fn translates_the_labels() {
    let mut report = create_report(1, 0);
    report.labels = Labels::new(Language::Spanish, chrono_tz::Europe::Madrid);

    let lines = render_and_parse(&report).list_lines(FIRST_ENTRY_PAGE);

    assert_contains_sequence(&lines, &["Fecha y hora", "10 ene 2027, 11:31"]);
    assert_contains_sequence(&lines, &["Página 3 de 4"]);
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
