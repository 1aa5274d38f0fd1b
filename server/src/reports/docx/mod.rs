//! Renders a report as a Word document. The XML of each part is in `templates/docx/`.

mod document;
mod entry;
mod page;

use std::collections::HashSet;
use std::io::Write;

use askama::Template;

use super::model::{
    Color, PhotoSize, RenderContext, RenderError, Report, ReportWarning, Severity, SeverityColors,
};
use super::ooxml::FONT_FAMILY;
use super::ooxml::package::{Package, Relationship};
use super::ooxml::picture::Media;
use document::DocumentPart;
use page::{CoverFooterPart, FooterPart, HeaderPart, Page};

pub fn render_docx(
    report: &Report,
    context: &RenderContext,
    output: &mut (dyn Write + Send),
) -> Result<Vec<ReportWarning>, RenderError> {
    let mut package = Package::new(output, "word", context.photos);
    let page = Page::new(report.paper_size);
    let mut relationships = vec![
        Relationship::new("styles", "styles", "styles.xml"),
        Relationship::new("settings", "settings", "settings.xml"),
        Relationship::new("theme", "theme", "theme/theme1.xml"),
        Relationship::new("header", "header", "header1.xml"),
        Relationship::new("footer", "footer", "footer1.xml"),
        Relationship::new("coverFooter", "footer", "footer2.xml"),
        Relationship::from_url(&report.verification_link.url),
    ];

    let media_files = list_media(report);
    for (index, &media) in media_files.iter().enumerate() {
        package.write_media(media)?;
        relationships.push(Relationship::from_media(media, "media"));
        context.report_progress(index, media_files.len());
    }

    let document = DocumentPart::new(report, page);
    let content_type = "wordprocessingml.document.main";
    package.write_part("document.xml", content_type, &document, &relationships)?;
    write_header_and_footers(&mut package, report, page)?;
    let styles = StylesPart { report };
    package.write_part("styles.xml", "wordprocessingml.styles", &styles, &[])?;
    let content_type = "wordprocessingml.settings";
    package.write_part("settings.xml", content_type, &SettingsPart, &[])?;
    package.finish(report, "document.xml")?;
    context.report_progress(1, 1);
    Ok(Vec::new())
}

/// The logo, the QR code, the register's thumbnails and every photo. Two re-inspections of one
/// finding share their earlier photos, but each file is listed once.
fn list_media(report: &Report) -> Vec<Media<'_>> {
    let photos = report.entries.iter().flat_map(|entry| {
        let thumbnail = entry.find_main_photo();
        let thumbnail = thumbnail.map(|photo| Media::Photo(photo, PhotoSize::Thumbnail));
        let photos = (entry.photos.iter()).map(|photo| Media::Photo(photo, PhotoSize::Full));
        thumbnail.into_iter().chain(photos)
    });
    let logo = report.template.logo.iter().map(Media::Logo);
    let qr_code = Media::QrCode(&report.verification_link.qr_code_png);
    let mut relationship_ids = HashSet::new();
    (logo.chain([qr_code]).chain(photos))
        .filter(|media| relationship_ids.insert(media.get_relationship_id()))
        .collect()
}

fn write_header_and_footers(
    package: &mut Package,
    report: &Report,
    page: Page,
) -> Result<(), RenderError> {
    let header = HeaderPart::new(report, page);
    let logo = (header.logo.as_ref()).map(|logo| Relationship::from_media(logo.media, "media"));
    let content_type = "wordprocessingml.header";
    package.write_part("header1.xml", content_type, &header, logo.as_slice())?;
    let content_type = "wordprocessingml.footer";
    let footer = FooterPart::new(report, page);
    package.write_part("footer1.xml", content_type, &footer, &[])?;
    package.write_part(
        "footer2.xml",
        content_type,
        &CoverFooterPart { report },
        &[],
    )
}

#[derive(Template)]
#[template(path = "docx/styles.xml")]
struct StylesPart<'a> {
    report: &'a Report,
}

impl StylesPart<'_> {
    /// The id and colors of each character style that shades a category, severity or status.
    fn list_tag_styles(&self) -> impl Iterator<Item = (&'static str, SeverityColors)> {
        use Severity::{High, Low, Medium};
        [None, Some(High), Some(Medium), Some(Low)]
            .into_iter()
            .map(|severity| (entry::get_tag_style_id(severity), severity.into()))
            .chain([(entry::RESOLVED_STYLE_ID, SeverityColors::RESOLVED)])
    }
}

#[derive(Template)]
#[template(path = "docx/settings.xml")]
struct SettingsPart;
