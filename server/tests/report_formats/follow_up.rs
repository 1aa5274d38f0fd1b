use pinproof_server::language::Language;
use pinproof_server::reports::model::PhotoStage::{After, Before};
use pinproof_server::reports::model::*;

use crate::fixtures::*;

fn list_paired_stages(earlier_count: usize, own_count: usize) -> Vec<Option<PhotoStage>> {
    let mut entry = create_report(1, own_count).entries.remove(0);
    entry.pair_photos(&create_report(1, earlier_count).entries[0].photos);
    entry.photos.iter().map(|photo| photo.stage).collect()
}

#[test]
fn alternates_earlier_and_own_photos_then_adds_the_rest() {
    let expected_stages = [Before, After, Before, After, After].map(Some);

    assert_eq!(list_paired_stages(2, 3), expected_stages);
}

#[test]
fn omits_earlier_photos_that_have_no_pair() {
    assert_eq!(list_paired_stages(3, 1), [Some(Before), Some(After)]);
}

#[test]
fn shows_one_earlier_photo_for_a_reinspection_without_photos() {
    assert_eq!(list_paired_stages(3, 0), [Some(Before)]);
}

#[test]
fn labels_no_stage_without_earlier_photos() {
    assert_eq!(list_paired_stages(0, 1), [None]);
}

#[test]
fn keeps_each_side_of_a_pair_when_a_photo_is_removed() {
    let mut entries = create_report(2, 2).entries;
    let earlier_photos = entries.remove(0).photos;
    let entry = &mut entries[0];
    entry.pair_photos(&earlier_photos);

    entry.remove_photos(&[earlier_photos[0].id].into());

    let stages: Vec<_> = entry.photos.iter().map(|photo| photo.stage).collect();
    assert_eq!(stages, [Before, After, After].map(Some));
}

#[test]
fn puts_a_photo_of_this_event_on_the_cover() {
    let report = create_follow_up_report(1);

    assert_eq!(report.find_cover_photo().unwrap().stage, Some(After));
}

#[test]
fn states_progress_in_each_language() {
    let progress = FollowUpProgress {
        reinspected_count: 3,
        remaining_count: 0,
    };

    let texts = [Language::English, Language::Portuguese, Language::Spanish]
        .map(|language| Labels::new(language, chrono_tz::UTC).format_progress(progress));

    let expected_texts = [
        "3 findings re-inspected, none remaining",
        "3 achados reinspecionados, nenhum pendente",
        "3 hallazgos reinspeccionados, ninguno pendiente",
    ];
    assert_eq!(texts, expected_texts);
}
