//! Validates with Microsoft's Open XML SDK. LibreOffice opens files that Office refuses, so it
//! proves nothing.

use std::process::Command;

use pinproof_server::reports::model::Report;

use super::reader::Format;
use super::{create_oversized_report, set_user_text};
use crate::fixtures::{create_follow_up_report, create_logo, create_report};

#[track_caller]
fn assert_valid(report: &Report) {
    let validator_path = std::env::var("TEST_OOXML_VALIDATOR_PATH").unwrap();
    for format in Format::ALL {
        let file = format.render(report);
        let directory = tempfile::tempdir().unwrap();
        let path = directory.path().join(format!("report.{}", file.extension));
        std::fs::write(&path, &file.bytes).unwrap();

        let output = Command::new(&validator_path).arg(path).output().unwrap();

        let message = [output.stdout, output.stderr].concat();
        assert!(
            output.status.success(),
            "{}",
            String::from_utf8_lossy(&message)
        );
    }
}

#[test]
#[ignore = "needs TEST_OOXML_VALIDATOR_PATH"]
fn validates_one_entry_without_optional_content() {
    let mut report = create_report(1, 0);
    (report.template.header_text, report.template.footer_text) = (None, None);
    let entry = &mut report.entries[0];
    (entry.category, entry.severity, entry.location) = (None, None, None);
    entry.description.clear();

    assert_valid(&report);
}

#[test]
#[ignore = "needs TEST_OOXML_VALIDATOR_PATH"]
fn validates_one_entry_with_photos_and_a_logo() {
    let mut report = create_report(1, 2);
    report.template.logo = Some(create_logo());

    assert_valid(&report);
}

#[test]
#[ignore = "needs TEST_OOXML_VALIDATOR_PATH"]
fn validates_200_entries_with_photos_a_logo_and_unusual_text() {
    let mut report = create_report(200, 1);
    report.template.logo = Some(create_logo());
    set_user_text(&mut report, "R&D <b> \"x\" \0\u{1B}\r\nتشقق 4 😀");
    report.entries[1] = create_oversized_report().entries.remove(0);
    report.entries[2].photos.clear();
    report.entries[3].location = None;

    assert_valid(&report);
}

#[test]
#[ignore = "needs TEST_OOXML_VALIDATOR_PATH"]
fn validates_two_reinspections_that_share_their_photos() {
    let mut report = create_follow_up_report(2);
    report.entries.push(report.entries[0].clone());

    assert_valid(&report);
}
