//! The appendix: the verification link with its QR code, then one line per photo hash.

use super::block::{Block, Content, PagePosition, Rect};
use super::components::ReportLayout;
use super::pagination::Paginator;
use super::styles::TextStyle;
use crate::reports::model::{Color, PhotoHash};

const QR_CODE_SIZE: f32 = 108.0;
const GAP: f32 = 10.0;
const HASH_X: f32 = 108.0;

impl<'a> ReportLayout<'a> {
    pub fn add_verification(&mut self, paginator: &mut Paginator<'a>) -> PagePosition {
        let heading = self.create_section_heading("verification");
        let position = paginator.add_section(heading, vec![self.create_link_row()]);

        let labels = &self.report.labels;
        let rows: Vec<_> = (self.report.list_photo_hashes().iter())
            .map(|hash| self.create_hash_row(hash))
            .collect();
        if !rows.is_empty() {
            let title = labels.get_text("photo-hashes");
            let title = self.create_text(&title, TextStyle::STRONG, Color::TEXT, self.width);
            let note = self.create_note(&labels.get_text("photo-hashes-note"), self.width);
            let heading = Block::stack_blocks([title.clone(), note]).with_space_below(GAP);
            paginator.add_table(heading, rows, || title.clone().with_space_below(GAP));
        }
        position
    }

    fn create_link_row(&mut self) -> Block<'a> {
        let link = &self.report.verification_link;
        let width = self.width - QR_CODE_SIZE - GAP;
        let note = self.report.labels.get_text("verification-note");
        let note = self.create_text(&note, TextStyle::BODY, Color::TEXT, width);
        let mut url = self.create_text(
            &link.url,
            TextStyle::STRONG_LABEL,
            self.heading_color,
            width,
        );
        let url_bounds = Rect::new(0.0, 0.0, url.width, url.height);
        url.add_item(url_bounds, Content::WebLink(&link.url));

        let mut row = Block::stack_blocks([note.with_space_below(GAP), url]);
        let qr_code_bounds = Rect::new(width + GAP, -GAP, QR_CODE_SIZE, QR_CODE_SIZE);
        row.add_item(qr_code_bounds, Content::QrCode(&link.qr_code_png));
        row
    }

    fn create_hash_row(&mut self, hash: &PhotoHash) -> Block<'a> {
        let mut row = self.create_note(&hash.label, self.width);
        let sha256 = self.create_text(hash.sha256, TextStyle::LABEL, Color::TEXT, self.width);
        row.add_block(HASH_X, 0.0, sha256);
        row
    }
}
