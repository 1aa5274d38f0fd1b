//! Tests of the Word, PowerPoint and Excel renderers.

mod docx;
mod every_format;
mod follow_up;
mod pptx;
mod reader;
mod validation;
mod verification;
mod xlsx;

use pinproof_server::reports::model::Report;

use crate::fixtures::create_report;

/// One entry at every length limit. The description is "word0000 word0001 ...", 5,000 characters.
fn create_oversized_report() -> Report {
    let mut report = create_report(1, 50);
    let entry = &mut report.entries[0];
    entry.title = "W".repeat(120);
    entry.category = Some("W".repeat(60));
    entry.author_name = "W".repeat(80);
    let words = (0..555).map(|index| format!("word{index:04} "));
    entry.description = words.collect::<String>() + "last.";
    entry.photos[0].caption = Some("W".repeat(200));
    (entry.photos[1].width, entry.photos[1].height) = (2560, 80);
    (entry.photos[2].width, entry.photos[2].height) = (80, 2560);
    report
}

/// Puts `text` in every field that holds a user's text.
fn set_user_text(report: &mut Report, text: &str) {
    let cover = &mut report.cover;
    let entry = &mut report.entries[0];
    for field in [
        &mut cover.organization_name,
        &mut cover.project_name,
        &mut cover.event_title,
        &mut cover.prepared_by,
        &mut entry.title,
        &mut entry.description,
        &mut entry.author_name,
    ] {
        *field = text.into();
    }
    for field in [
        &mut cover.client,
        &mut cover.site_name,
        &mut report.summary,
        &mut report.template.header_text,
        &mut report.template.footer_text,
        &mut entry.category,
        &mut entry.photos[0].caption,
    ] {
        *field = Some(text.into());
    }
}
