use pinproof_server::language::Language;
use pinproof_server::reports::model::*;
use pinproof_server::reports::{docx::render_docx, pptx::render_pptx, xlsx::render_xlsx};

use super::reader::{Format, find_all, list_attributes, list_numbers};
use super::set_user_text;
use crate::fixtures::{FailingPhotoSource, FakePhotoSource, create_logo, create_report};

#[track_caller]
pub fn assert_texts(report: &Report, expected_texts: &[&str]) {
    for format in Format::ALL {
        let texts = format.render(report).list_texts();
        for expected_text in expected_texts {
            let is_present = texts.iter().any(|text| text == expected_text);
            assert!(is_present, "{format:?} lacks {expected_text:?}: {texts:?}");
        }
    }
}

#[test]
fn shows_the_coordinates_and_author_of_each_entry() {
    let mut report = create_report(2, 1);
    report.entries[1].location = None;

    assert_texts(
        &report,
        &["51.38738, 0.54296 (±5 m)", "No location", "Tom Okafor"],
    );
}

#[test]
fn shows_the_cover_facts_and_the_summary() {
    let mut report = create_report(1, 1);
    report.summary = Some("Two bays need repair.".into());

    assert_texts(
        &report,
        &[
            "Retaining wall survey",
            "City Works Department",
            "Two bays need repair.",
        ],
    );
}

#[test]
fn uses_the_report_language() {
    let mut report = create_report(1, 1);
    report.labels = Labels::new(Language::from_tag("pt-BR"), chrono_tz::America::Sao_Paulo);

    assert_texts(&report, &["Resumo", "Coordenadas", "Alta"]);
}

#[test]
fn shows_markup_characters_literally() {
    let text = r#"</t> R&D <b>"x"</b> &amp; ]]> {{ y }}"#;
    let mut report = create_report(1, 1);
    set_user_text(&mut report, text);

    assert_texts(&report, &[text]);
}

#[test]
fn replaces_control_characters_with_spaces() {
    let mut report = create_report(1, 1);
    set_user_text(&mut report, "a\0b\u{B}c\u{1B}d\u{FFFF}e");

    assert_texts(&report, &["a b c d e"]);
}

#[test]
fn keeps_text_that_resembles_a_formula_or_number() {
    for text in ["=SUM(A1:A3)", "007"] {
        let mut report = create_report(1, 0);
        report.entries[0].description = text.into();

        assert_texts(&report, &[text]);
    }
}

#[test]
fn keeps_text_in_every_script() {
    let texts = [
        "Fissura na contenção",
        "Pęknięcie ściany",
        "Трещина в стене",
        "Ρωγμή στον τοίχο",
        "墙体出现裂缝",
        "تشقق بعرض 4 مم في Bay 3",
        "दीवार में दरार",
    ];
    let mut report = create_report(texts.len(), 0);
    for (entry, text) in report.entries.iter_mut().zip(texts) {
        entry.description = text.into();
    }

    assert_texts(&report, &texts);
}

#[test]
fn omits_the_fields_that_the_template_omits() {
    use TemplateField::{Author, CapturedAt, Coordinates};
    let mut report = create_report(1, 0);
    report.template.fields = vec![Coordinates, Author, CapturedAt];

    for format in Format::ALL {
        let text = format.render(&report).list_texts().join("\n");

        let values = ["Wall crack", "Structure", "High", "4 mm"];
        let shown_values: Vec<_> = values
            .iter()
            .filter(|value| text.contains(*value))
            .collect();
        assert!(shown_values.is_empty(), "{format:?} shows {shown_values:?}");
    }
}

#[test]
fn embeds_the_logo_unchanged() {
    let mut report = create_report(1, 0);
    report.template.logo = Some(create_logo());

    for format in Format::ALL {
        let file = format.render(&report);

        assert!(file.contains_media(&create_logo().png), "{format:?}");
    }
}

#[test]
fn embeds_a_rotated_photo_upright_and_uncropped() {
    let mut original = Vec::new();
    let mut encoder = jpeg_encoder::Encoder::new(&mut original, 90);
    // A TIFF header and one directory entry: orientation 6, a quarter turn.
    let exif = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    encoder.add_exif_metadata(exif).unwrap();
    (encoder.encode(&[90; 64 * 32], 64, 32, jpeg_encoder::ColorType::Luma)).unwrap();
    let variant = pinproof_imaging::create_photo_variants(&original)
        .unwrap()
        .print;
    let mut report = create_report(1, 1);
    let photo = &mut report.entries[0].photos[0];
    (photo.width, photo.height) = (variant.dimensions.width, variant.dimensions.height);
    let jpegs = [(photo.id, variant.bytes.clone().into())].into();
    let photos = FakePhotoSource { jpegs };

    for (format, path) in [
        (Format::Docx, "word/document.xml"),
        (Format::Pptx, "ppt/slides/slide3.xml"),
        (Format::Xlsx, "xl/drawings/drawing1.xml"),
    ] {
        let file = format.render_with_photos(&report, &photos);

        let part = file.parse_part(path);
        let picture = find_all(part.root(), "pic").next().unwrap();
        let [width, height] = ["cx", "cy"].map(|name| list_numbers(picture, "ext", name)[0]);
        assert!(file.contains_media(&variant.bytes), "{format:?}");
        assert_eq!(format!("{:.2}", width / height), "0.50", "{format:?}");
    }
}

#[test]
fn gives_each_photo_alt_text() {
    let report = create_report(1, 1);

    for (format, path, element_name, expected_text) in [
        (
            Format::Docx,
            "word/document.xml",
            "docPr",
            "Wall crack 1 (1.1 · 10:31)",
        ),
        (
            Format::Pptx,
            "ppt/slides/slide3.xml",
            "cNvPr",
            "Wall crack 1 (1.1 · 10:31)",
        ),
        (
            Format::Xlsx,
            "xl/drawings/drawing1.xml",
            "cNvPr",
            "1. Wall crack 1",
        ),
    ] {
        let file = format.render(&report);

        let alt_texts = list_attributes(file.parse_part(path).root(), element_name, "descr");
        assert!(alt_texts.contains(&expected_text.into()), "{format:?}");
    }
}

#[test]
fn fails_when_a_photo_cannot_be_read() {
    let context = RenderContext {
        photos: &FailingPhotoSource,
        on_progress: &|_| {},
    };

    for render in [render_docx, render_pptx, render_xlsx] {
        let mut file = tempfile::tempfile().unwrap();

        let result = render(&create_report(1, 1), &context, &mut file);

        assert!(matches!(result, Err(RenderError::Io(_))));
    }
}
