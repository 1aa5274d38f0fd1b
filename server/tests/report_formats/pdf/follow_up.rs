use super::*;

#[test]
fn prints_status_owner_due_date_and_dated_captions() {
    let lines = render_and_parse(&create_follow_up_report(1)).list_lines(FIRST_ENTRY_PAGE);

    let expected_lines = [
        "Status: Fixed",
        "Owner: Ana Souza · Due: 1 February 2027",
        "1.1 · Before · 2 Nov 2026, 09:05",
        "1.2 · After · 10 Jan 2027, 10:31",
    ];
    assert_contains_sequence(&lines, &expected_lines);
}

#[test]
fn puts_each_pair_of_photos_side_by_side() {
    let images = render_and_parse(&create_follow_up_report(3)).list_images(FIRST_ENTRY_PAGE);

    let rows = images.chunk_by(|first, second| first.bottom == second.bottom);
    assert_eq!(rows.map(<[_]>::len).collect::<Vec<_>>(), [2, 2, 2]);
}
