use super::*;

#[test]
fn ends_with_the_link_and_its_qr_code() {
    let pdf = render_and_parse(&create_report(1, 0));

    let last_page = pdf.count_pages();
    assert_contains_sequence(&pdf.list_lines(last_page), &[VERIFICATION_URL]);
    // 37 modules and a quiet zone of 4 on each side, at 8 pixels each.
    assert_eq!(pdf.list_images(last_page)[0].pixel_size, (360, 360));
}

#[test]
fn lists_each_photo_hash_beside_its_number() {
    let report = create_report(100, 2);

    let lines = render_and_parse(&report).list_all_lines();

    let last_hash = &report.entries[99].photos[1].sha256;
    assert_eq!(
        lines.iter().filter(|line| line.starts_with("0000")).count(),
        200
    );
    assert_contains_sequence(&lines, &["100.2", last_hash]);
}

#[test]
fn identifies_a_hash_by_time_when_the_template_omits_numbers() {
    let mut report = create_report(1, 1);
    report.template.fields = vec![TemplateField::Photos];

    let lines = render_and_parse(&report).list_all_lines();

    let hash = &report.entries[0].photos[0].sha256;
    assert_contains_sequence(&lines, &["10 Jan 2027, 10:31", hash]);
}
