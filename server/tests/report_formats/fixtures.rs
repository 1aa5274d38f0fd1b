//! Builders of reports and photos. Tests change the returned structs' fields as they need.

use std::collections::HashMap;
use std::io::{self, Cursor, Write};

use bytes::Bytes;
use chrono::{DateTime, Utc};
use image::{DynamicImage, ImageFormat, Rgb, RgbImage, Rgba, RgbaImage};
use pinproof_server::language::Language;
use pinproof_server::reports::model::*;
use uuid::Uuid;

pub const VERIFICATION_URL: &str =
    "https://pinproof.test/verify/3f0c2b7e-5a41-4d6b-9c1e-7b2a8d4f6e10";

/// A report with every template field and `entry_count` entries of `photos_per_entry` photos.
pub fn create_report(entry_count: usize, photos_per_entry: usize) -> Report {
    Report {
        cover: Cover {
            organization_name: "Medway Inspections".into(),
            project_name: "Riverside Depot".into(),
            event_title: "Retaining wall survey".into(),
            client: Some("City Works Department".into()),
            site_name: Some("East yard".into()),
            start_date: "2027-01-08".parse().unwrap(),
            end_date: Some("2027-01-12".parse().unwrap()),
            prepared_by: "Maria Santos".into(),
            issued_at: parse_time("2027-01-12T17:20:00Z"),
        },
        template: ReportTemplate {
            logo: None,
            primary_color: Color::from_rgb(0x1E40AF),
            header_text: Some("Structural condition report".into()),
            footer_text: Some("Confidential".into()),
            fields: TemplateField::ALL.to_vec(),
        },
        labels: Labels::new(Language::English, chrono_tz::Europe::London),
        paper_size: PaperSize::A4,
        filters: ReportFilters::default(),
        summary: None,
        entries: (0..entry_count)
            .map(|index| create_entry(index, photos_per_entry))
            .collect(),
        follow_up: None,
        verification_link: VerificationLink::new(VERIFICATION_URL.into()).unwrap(),
    }
}

/// A follow-up's report of one fixed finding, with `pair_count` photos from each inspection.
pub fn create_follow_up_report(pair_count: usize) -> Report {
    let mut earlier_photos = create_entry(1, pair_count).photos;
    for photo in &mut earlier_photos {
        photo.taken_at = parse_time("2026-11-02T09:05:00Z");
    }
    let mut report = create_report(1, pair_count);
    report.entries[0].pair_photos(&earlier_photos);
    report.entries[0].finding = Some(FindingState {
        status: FindingStatus::Fixed,
        owner_name: Some("Ana Souza".into()),
        due_date: Some("2027-02-01".parse().unwrap()),
    });
    report.follow_up = Some(FollowUpProgress {
        reinspected_count: 1,
        remaining_count: 2,
    });
    report.number_photos();
    report
}

/// A follow-up's report of two re-inspections of one finding, with one pair of photos each.
pub fn create_report_of_two_reinspections() -> Report {
    let mut report = create_follow_up_report(1);
    report.entries.extend(create_follow_up_report(1).entries);
    report.number_photos();
    report
}

/// "Wall crack 1" is high, at 51.38738, 0.54296. Later entries cycle through the severities.
fn create_entry(index: usize, photo_count: usize) -> Entry {
    let captured_at = parse_time("2027-01-10T10:31:00Z");
    let create_photo = |photo_index: usize| Photo {
        id: Uuid::new_v4(),
        width: 2560,
        height: 1920,
        sha256: format!("{:064x}", 0xa00 + 0x100 * index + photo_index),
        is_location_mocked: false,
        stage: None,
        number: photo_index + 1,
        taken_at: captured_at,
        caption: None,
        markup: Vec::new(),
    };
    Entry {
        record_number: index as i64 + 1,
        title: format!("Wall crack {}", index + 1),
        category: Some("Structure".into()),
        severity: Some([Severity::High, Severity::Medium, Severity::Low][index % 3]),
        description: "The crack is about 4 mm wide at the top.".into(),
        location: Some(Location {
            latitude: 51.38738 + 0.0001 * (index % 4) as f64,
            longitude: 0.54296 + 0.0001 * index as f64,
            accuracy_m: Some(5.0),
            is_mocked: false,
        }),
        author_name: "Tom Okafor".into(),
        captured_at,
        photos: (0..photo_count).map(create_photo).collect(),
        finding: None,
    }
}

/// A wide logo whose right half is transparent.
pub fn create_logo() -> Logo {
    let (width, height) = (300, 80);
    let get_pixel = |x, _| Rgba([30, 64, 175, if x < width / 2 { 255 } else { 0 }]);
    let image = RgbaImage::from_fn(width, height, get_pixel);
    let png = encode_image(image.into(), ImageFormat::Png);
    Logo { png, width, height }
}

pub fn encode_image(image: DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

pub fn parse_time(text: &str) -> DateTime<Utc> {
    text.parse().unwrap()
}

/// Serves `jpegs` by photo id, and a small plain JPEG of the right shape for any other photo.
#[derive(Default)]
pub struct FakePhotoSource {
    pub jpegs: HashMap<Uuid, Bytes>,
}

impl PhotoSource for FakePhotoSource {
    fn read_jpeg(&self, photo: &Photo, _size: PhotoSize) -> io::Result<Bytes> {
        let create_jpeg = || {
            let (width, height) = (photo.width.div_ceil(80), photo.height.div_ceil(80));
            let image = RgbImage::from_pixel(width, height, Rgb([120, 140, 110]));
            encode_image(image.into(), ImageFormat::Jpeg).into()
        };
        let jpeg = self.jpegs.get(&photo.id).cloned();
        Ok(jpeg.unwrap_or_else(create_jpeg))
    }
}

pub struct FailingPhotoSource;

impl PhotoSource for FailingPhotoSource {
    fn read_jpeg(&self, _photo: &Photo, _size: PhotoSize) -> io::Result<Bytes> {
        Err(io::ErrorKind::NotFound.into())
    }
}

pub struct RenderedFile {
    pub bytes: Vec<u8>,
    pub warnings: Vec<ReportWarning>,
}

/// Runs a renderer and reads back the file that it wrote.
pub fn render_report(
    render: impl Fn(
        &Report,
        &RenderContext,
        &mut (dyn Write + Send),
    ) -> Result<Vec<ReportWarning>, RenderError>,
    report: &Report,
    photos: &dyn PhotoSource,
) -> RenderedFile {
    let mut file = tempfile::NamedTempFile::new().unwrap();
    let context = RenderContext {
        photos,
        on_progress: &|_| {},
    };
    let warnings = render(report, &context, file.as_file_mut()).unwrap();
    let bytes = std::fs::read(file.path()).unwrap();
    RenderedFile { bytes, warnings }
}
