use std::collections::BTreeSet;

use pinproof_server::language::Language;
use pinproof_server::reports::model::*;

use crate::fixtures::{create_report, parse_time};

fn list_cover_lines(report: &Report) -> Vec<String> {
    let facts = report.list_cover_facts().into_iter();
    facts
        .map(|fact| format!("{}: {}", fact.label, fact.value))
        .collect()
}

fn list_message_ids(source: &str) -> BTreeSet<&str> {
    let definitions = source.lines().filter_map(|line| line.split_once(" ="));
    definitions.map(|(message_id, _)| message_id).collect()
}

fn compute_plot(coordinates: &[(f64, f64)]) -> LocationPlot {
    let mut report = create_report(coordinates.len(), 0);
    for (entry, &(latitude, longitude)) in report.entries.iter_mut().zip(coordinates) {
        entry.location = Some(Location {
            latitude,
            longitude,
            accuracy_m: None,
            is_mocked: false,
        });
    }
    LocationPlot::compute(&report.entries, 500.0, 264.0, 8.0).unwrap()
}

#[test]
fn lists_cover_facts() {
    let expected_lines = [
        "Client: City Works Department",
        "Site: East yard",
        "Visit: 8–12 January 2027",
        "Prepared by: Maria Santos",
        "Issued: 12 January 2027, 17:20 (Europe/London)",
        "Contents: 3 records, 6 photos",
    ];
    assert_eq!(list_cover_lines(&create_report(3, 2)), expected_lines);
}

#[test]
fn translates_cover_facts_and_converts_times_to_the_time_zone() {
    let mut report = create_report(1, 0);
    let time_zone = chrono_tz::America::Sao_Paulo;
    report.labels = Labels::new(Language::Portuguese, time_zone);

    let expected_lines = [
        "Emissão: 12 de janeiro de 2027, 14:20 (America/Sao_Paulo)",
        "Conteúdo: 1 registro",
    ];
    assert_eq!(list_cover_lines(&report)[4..], expected_lines);
}

#[test]
fn states_the_filters_on_the_cover() {
    let mut report = create_report(1, 0);
    report.filters.start_date = Some("2027-01-09".parse().unwrap());
    report.filters.severities = vec![Severity::High, Severity::Low];

    let expected_line = "Limited to: From 9 January 2027 · High, Low";
    assert_eq!(list_cover_lines(&report)[6], expected_line);
}

#[test]
fn defines_every_message_in_every_language() {
    let english = list_message_ids(include_str!("../../locales/reports/en/report.ftl"));
    let portuguese = list_message_ids(include_str!("../../locales/reports/pt-BR/report.ftl"));
    let spanish = list_message_ids(include_str!("../../locales/reports/es/report.ftl"));

    assert_eq!(portuguese, english);
    assert_eq!(spanish, english);
}

#[test]
fn dates_a_photo_that_was_taken_on_another_day() {
    let mut report = create_report(1, 2);
    report.entries[0].photos[1].taken_at = parse_time("2026-12-24T08:05:00Z");

    let captions = [0, 1].map(|index| report.format_photo_caption(&report.entries[0], index));

    assert_eq!(captions, ["1.1 · 10:31", "1.2 · 24 Dec 2026, 08:05"]);
}

#[test]
fn heads_the_title_column_with_the_capture_time_when_the_template_omits_titles() {
    let mut report = create_report(1, 0);
    report.template.fields = vec![TemplateField::CapturedAt];

    assert_eq!(
        report.format_register_heading(TemplateField::Title),
        "Captured"
    );
}

#[test]
fn darkens_a_pale_color_for_text() {
    let text_color = Color::from_rgb(0xFFEB3B).darken_for_text();

    assert!((4.5..5.0).contains(&text_color.compute_contrast(Color::WHITE)));
}

#[test]
fn selects_black_text_on_a_pale_color_and_white_on_a_dark_one() {
    let fills = [0xFFEB3B, 0x1E40AF].map(Color::from_rgb);

    let text_colors = fills.map(Color::get_contrasting_text_color);

    assert_eq!(text_colors, [Color::BLACK, Color::WHITE]);
}

#[test]
fn plots_north_up_to_the_scale_of_the_bar() {
    // 200 m apart on a meridian, in a plot with 200 units between its margins.
    let plot = compute_plot(&[(0.0, 0.0), (200.0 / 111_320.0, 0.0)]);

    assert_eq!(plot.markers[0].position.y.round(), 232.0);
    assert_eq!(plot.markers[1].position.y.round(), 32.0);
    assert_eq!(plot.scale_bar_label, "100 m");
    assert_eq!(plot.scale_bar_length.round(), 100.0);
}

#[test]
fn keeps_a_site_on_the_antimeridian_together() {
    let plot = compute_plot(&[(0.0, 179.9995), (0.0, -179.9995)]);

    assert_eq!(plot.scale_bar_label, "20 m");
}

#[test]
fn separates_the_markers_of_records_at_one_location() {
    let plot = compute_plot(&[(51.0, 0.5), (51.0, 0.5)]);

    let [first, second] = [plot.markers[0], plot.markers[1]];
    assert_eq!(first.position, second.position);
    assert!(first.center.compute_distance(second.center) >= 16.0);
}

#[test]
fn drops_the_numbers_when_the_markers_cannot_fit() {
    assert!(!compute_plot(&[(51.0, 0.5); 500]).is_numbered);
}
