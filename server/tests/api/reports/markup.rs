use std::io::{Cursor, Read};

use pinproof_server::jobs::{Job, run_workers};
use pinproof_server::photos::{CreateMarkupVariantsJob, CreateVariantsJob};
use serde_json::{Value, json};
use sqlx::PgPool;
use zip::ZipArchive;

use super::{FIRST_ENTRY_PAGE, ReportScenario};
use crate::support::{TestMutation, create_jpeg, wait_until};

const TOP_Y: f64 = 0.25;
const BOTTOM_Y: f64 = 0.75;

/// The `markup` field with one white horizontal line at the fraction `y`.
fn create_line_fields(y: f64) -> Value {
    json!({ "markup": [{ "type": "pen", "color": "white", "points": [[0.1, y], [0.9, y]] }] })
}

/// The photo is orange, so only the line has a high blue value.
fn has_line(jpeg: &[u8], y: f64) -> bool {
    let pixels = image::load_from_memory(jpeg).unwrap().into_rgb8();
    let pixel_y = (f64::from(pixels.height()) * y) as u32;
    pixels.get_pixel(pixels.width() / 2, pixel_y)[2] > 170
}

/// One record with an uploaded photo.
struct MarkupScenario {
    reports: ReportScenario,
    photo: TestMutation,
}

impl MarkupScenario {
    async fn new(pool: PgPool, photo_fields: Value) -> Self {
        let reports = ReportScenario::new(pool).await;
        let record = reports.add_record(json!({})).await;
        let jpeg = create_jpeg(480, 360);
        let photo = reports.add_photo(&record, &jpeg, photo_fields).await;
        Self { reports, photo }
    }

    async fn edit_photo(&self, fields: Value) {
        let ReportScenario { app, fixture, .. } = &self.reports;
        let edit = self.photo.create_edit(1, fields);
        app.save_row(&fixture.agent, edit).await;
    }

    async fn run_markup_job(&self) {
        let photo_id = self.photo.id;
        let job = CreateMarkupVariantsJob { photo_id };
        job.run(&self.reports.app.state).await.unwrap();
    }

    async fn list_markup_keys(&self) -> Vec<String> {
        let prefix = format!("photos/{}/markup", self.reports.fixture.organization.id);
        let files = self.reports.app.state.storage.list(&prefix).await.unwrap();
        files.into_iter().map(|file| file.key).collect()
    }

    async fn export_pdf_photo(&self) -> Vec<u8> {
        let pdf = self.reports.export_pdf(json!({})).await;
        pdf.list_images(FIRST_ENTRY_PAGE).remove(0).bytes
    }

    async fn export_office_photo(&self, format: &str) -> Vec<u8> {
        let response = self
            .reports
            .export_report(json!({ "format": format }))
            .await;
        let mut archive = ZipArchive::new(Cursor::new(response.body.to_vec())).unwrap();
        let read_entry = |index| {
            let mut bytes = Vec::new();
            let mut entry = archive.by_index(index).unwrap();
            entry.read_to_end(&mut bytes).unwrap();
            bytes
        };
        let mut entries = (0..).map(read_entry);
        entries
            .find(|bytes| bytes.starts_with(b"\xFF\xD8"))
            .unwrap()
    }

    async fn download_photo(&self, variant_name: &str) -> Vec<u8> {
        let ReportScenario { app, fixture, .. } = &self.reports;
        let request = app.get(format!("/photos/{}/{variant_name}", self.photo.id));
        let response = request.with_user(&fixture.agent).await;
        response.assert_status(200).body.to_vec()
    }
}

#[sqlx::test(migrations = false)]
async fn shows_markup_in_a_pdf_before_its_job_has_run(pool: PgPool) {
    let scenario = MarkupScenario::new(pool, create_line_fields(TOP_Y)).await;

    assert!(has_line(&scenario.export_pdf_photo().await, TOP_Y));
}

#[sqlx::test(migrations = false)]
async fn shows_markup_in_each_office_format(pool: PgPool) {
    let scenario = MarkupScenario::new(pool, create_line_fields(TOP_Y)).await;

    for format in ["docx", "pptx", "xlsx"] {
        let jpeg = scenario.export_office_photo(format).await;
        assert!(has_line(&jpeg, TOP_Y), "{format}");
    }
}

#[sqlx::test(migrations = false)]
async fn shows_changed_markup_and_not_the_stored_earlier_one(pool: PgPool) {
    let scenario = MarkupScenario::new(pool, create_line_fields(TOP_Y)).await;
    scenario.run_markup_job().await;

    scenario.edit_photo(create_line_fields(BOTTOM_Y)).await;

    let jpeg = scenario.export_pdf_photo().await;
    assert!(has_line(&jpeg, BOTTOM_Y));
    assert!(!has_line(&jpeg, TOP_Y));
}

#[sqlx::test(migrations = false)]
async fn shows_the_plain_photo_after_markup_is_removed(pool: PgPool) {
    let scenario = MarkupScenario::new(pool, create_line_fields(TOP_Y)).await;
    scenario.run_markup_job().await;

    scenario.edit_photo(json!({ "markup": [] })).await;

    assert!(!has_line(&scenario.export_pdf_photo().await, TOP_Y));
}

#[sqlx::test(migrations = false)]
async fn copies_the_stored_variant_into_a_report(pool: PgPool) {
    let scenario = MarkupScenario::new(pool, create_line_fields(TOP_Y)).await;
    scenario.run_markup_job().await;
    let stored_jpeg = create_jpeg(8, 6);
    for key in scenario.list_markup_keys().await {
        let storage = &scenario.reports.app.state.storage;
        let bytes = stored_jpeg.clone().into();
        storage.put_bytes(&key, bytes).await.unwrap();
    }

    assert_eq!(scenario.export_pdf_photo().await, stored_jpeg);
}

#[sqlx::test(migrations = false)]
async fn derives_variants_in_the_background_after_the_upload(pool: PgPool) {
    let scenario = MarkupScenario::new(pool, create_line_fields(TOP_Y)).await;

    tokio::spawn(run_workers(scenario.reports.app.state.clone()));

    wait_until(async || scenario.list_markup_keys().await.len() == 3).await;
    scenario.reports.app.state.shutdown.cancel();
}

#[sqlx::test(migrations = false)]
async fn derives_variants_in_the_background_after_an_edit(pool: PgPool) {
    let scenario = MarkupScenario::new(pool, json!({})).await;
    scenario.edit_photo(create_line_fields(TOP_Y)).await;

    tokio::spawn(run_workers(scenario.reports.app.state.clone()));

    wait_until(async || scenario.list_markup_keys().await.len() == 3).await;
    scenario.reports.app.state.shutdown.cancel();
}

#[sqlx::test(migrations = false)]
async fn deletes_the_variants_of_earlier_markup(pool: PgPool) {
    let scenario = MarkupScenario::new(pool, create_line_fields(TOP_Y)).await;
    scenario.run_markup_job().await;
    scenario.edit_photo(create_line_fields(BOTTOM_Y)).await;

    scenario.run_markup_job().await;

    assert_eq!(scenario.list_markup_keys().await.len(), 3);
}

#[sqlx::test(migrations = false)]
async fn serves_the_original_and_the_thumbnail_without_markup(pool: PgPool) {
    let scenario = MarkupScenario::new(pool, create_line_fields(TOP_Y)).await;
    let (org_id, photo_id) = (scenario.reports.fixture.organization.id, scenario.photo.id);
    let job = CreateVariantsJob { org_id, photo_id };
    job.run(&scenario.reports.app.state).await.unwrap();

    scenario.run_markup_job().await;

    assert_eq!(
        scenario.download_photo("original").await,
        create_jpeg(480, 360)
    );
    assert!(!has_line(
        &scenario.download_photo("thumbnail").await,
        TOP_Y
    ));
}
