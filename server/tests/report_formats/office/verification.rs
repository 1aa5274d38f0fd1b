use super::every_format::assert_texts;
use super::reader::{Format, list_attributes};
use crate::fixtures::{VERIFICATION_URL, create_report};

#[test]
fn prints_the_link() {
    assert_texts(&create_report(1, 0), &[VERIFICATION_URL]);
}

#[test]
fn makes_the_link_a_hyperlink() {
    for (format, path) in [
        (Format::Docx, "word/_rels/document.xml.rels"),
        (Format::Pptx, "ppt/slides/_rels/slide4.xml.rels"),
        (Format::Xlsx, "xl/worksheets/_rels/sheet3.xml.rels"),
    ] {
        let file = format.render(&create_report(1, 0));

        let targets = list_attributes(file.parse_part(path).root(), "Relationship", "Target");
        assert!(targets.contains(&VERIFICATION_URL.into()), "{format:?}");
    }
}

#[test]
fn embeds_the_qr_code() {
    let report = create_report(1, 0);

    for format in Format::ALL {
        let file = format.render(&report);

        assert!(
            file.contains_media(&report.verification_link.qr_code_png),
            "{format:?}"
        );
    }
}

#[test]
fn lists_the_hash_of_every_photo() {
    let report = create_report(3, 30);

    for format in Format::ALL {
        let text = format.render(&report).list_texts().join("\n");

        let photos = report.entries.iter().flat_map(|entry| &entry.photos);
        let listed_photos = photos.filter(|photo| text.contains(&photo.sha256));
        assert_eq!(listed_photos.count(), 90, "{format:?}");
    }
}

#[test]
fn flags_a_mocked_location() {
    let mut report = create_report(1, 0);
    report.entries[0].location.as_mut().unwrap().is_mocked = true;

    assert_texts(&report, &["51.38738, 0.54296 (±5 m) · Simulated location"]);
}
