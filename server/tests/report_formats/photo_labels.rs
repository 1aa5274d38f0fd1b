use pinproof_server::reports::model::*;

use crate::fixtures::*;

fn list_appendix_labels(report: &Report) -> Vec<String> {
    let hashes = report.list_photo_hashes();
    hashes.into_iter().map(|hash| hash.label).collect()
}

#[test]
fn continues_the_numbers_of_a_finding_after_another_finding() {
    let mut report = create_report(3, 2);
    report.entries[2].record_number = 1;

    report.number_photos();

    let expected_labels = ["1.1", "1.2", "2.1", "2.2", "1.3", "1.4"];
    assert_eq!(list_appendix_labels(&report), expected_labels);
}

#[test]
fn numbers_repeated_times_when_the_template_omits_record_numbers() {
    let mut report = create_report_of_two_reinspections();
    report.template.fields = vec![TemplateField::Photos];

    report.number_photos();

    let expected_labels = [
        "2 Nov 2026, 09:05",
        "10 Jan 2027, 10:31",
        "2 Nov 2026, 09:05 (2)",
        "10 Jan 2027, 10:31 (2)",
    ];
    assert_eq!(list_appendix_labels(&report), expected_labels);
}

#[test]
fn shows_the_number_of_a_repeated_time_in_the_caption() {
    let mut report = create_report(2, 1);
    report.template.fields = vec![TemplateField::Photos];
    report.entries[1].photos[0].taken_at = parse_time("2027-01-10T10:31:45Z");

    report.number_photos();

    let captions = [0, 1].map(|index| report.format_photo_caption(&report.entries[index], 0));
    assert_eq!(captions, ["10:31", "10:31 (2)"]);
}
