//! The appendix: a slide with the verification link and its QR code, then the photo hashes.

use crate::reports::model::{Color, PhotoHash, Report};
use crate::reports::ooxml::geometry::Frame;
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::shape::{Shape, Text};
use crate::reports::ooxml::text_metrics::Font;

use super::master::{BODY_FONT, CONTENT_FRAME, Layout};
use super::slide::Slide;

const NOTE_FRAME: Frame = Frame::new(48.0, 148.0, 580.0, 348.0);
const QR_CODE_BOUNDS: Frame = Frame::new(652.0, 124.0, 260.0, 260.0);
const NOTE_FONT: Font = Font::regular(18.0);
/// Hashes are for copying, not for reading from a projector.
const HASH_FONT: Font = Font::regular(9.0);
const HASH_COLUMNS_FRAME: Frame = CONTENT_FRAME.trim_top(44.0);
const HASHES_PER_COLUMN: usize = 29;
const COLUMN_COUNT: usize = 2;

pub fn create_verification_slides(report: &Report) -> Vec<Slide<'_>> {
    let hashes = report.list_photo_hashes();
    let hash_slides = (hashes.chunks(HASHES_PER_COLUMN * COLUMN_COUNT))
        .map(|hashes| create_hash_slide(report, hashes));
    let link_slide = create_link_slide(report);
    [link_slide].into_iter().chain(hash_slides).collect()
}

fn create_link_slide(report: &Report) -> Slide<'_> {
    let (labels, url) = (&report.labels, &report.verification_link.url);
    let note = Text::new(labels.get_text("verification-note"), NOTE_FONT).with_color(Color::TEXT);
    let link = Text {
        is_link: true,
        ..Text::new(url, BODY_FONT).with_space_before(NOTE_FONT.size)
    };
    let mut slide = Slide::new(Layout::TitleOnly, &labels.get_text("verification"));
    slide.shapes = vec![Shape::from_texts(NOTE_FRAME, vec![note, link])];
    slide.pictures = vec![Picture::from_qr_code(report, QR_CODE_BOUNDS)];
    slide.link_url = Some(url);
    slide
}

fn create_hash_slide<'a>(report: &Report, hashes: &[PhotoHash]) -> Slide<'a> {
    let labels = &report.labels;
    let note = Text::new(labels.get_text("photo-hashes-note"), BODY_FONT);
    let note_frame = Frame {
        height: CONTENT_FRAME.height - HASH_COLUMNS_FRAME.height,
        ..CONTENT_FRAME
    };
    let mut slide = Slide::new(Layout::TitleOnly, &labels.get_text("photo-hashes"));
    let note = note.with_color(Color::SECONDARY_TEXT);
    slide.shapes.push(Shape::from_texts(note_frame, vec![note]));

    let mut frame = Frame {
        width: HASH_COLUMNS_FRAME.width / COLUMN_COUNT as f64,
        ..HASH_COLUMNS_FRAME
    };
    for column in hashes.chunks(HASHES_PER_COLUMN) {
        let lines: Vec<_> = (column.iter())
            .map(|hash| format!("{}  {}", hash.label, hash.sha256))
            .collect();
        let text = Text::new(lines.join("\n"), HASH_FONT).with_color(Color::TEXT);
        slide.shapes.push(Shape::from_texts(frame, vec![text]));
        frame.x += frame.width;
    }
    slide
}
