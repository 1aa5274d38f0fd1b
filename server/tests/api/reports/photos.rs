use jpeg_encoder::ColorType;
use pinproof_server::photos::{PhotoVariant, get_variant_key};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::image_fixtures::{self, BLUE, RED, assert_color};
use super::pdf_reader::PlacedImage;
use super::{FIRST_ENTRY_PAGE, ReportScenario};
use crate::support::create_jpeg;

/// Uploads `jpeg` and exports it before its variants job has run.
async fn export_photo(pool: PgPool, jpeg: &[u8], request_fields: Value) -> PlacedImage {
    let scenario = ReportScenario::new(pool).await;
    let record = scenario.add_record(json!({})).await;
    scenario.add_photo(&record, jpeg, json!({})).await;
    let pdf = scenario.export_pdf(request_fields).await;
    pdf.list_images(FIRST_ENTRY_PAGE).remove(0)
}

/// Requires three components, since the PDF declares every photo as `DeviceRGB`.
fn read_pixel(image: &PlacedImage, x: u32, y: u32) -> [u8; 4] {
    let pixels = image::load_from_memory(&image.bytes).unwrap();
    let [red, green, blue] = pixels.as_rgb8().unwrap().get_pixel(x, y).0;
    [red, green, blue, 255]
}

/// One record with one uploaded photo, and one whose upload has not finished.
async fn create_scenario_with_outstanding_photo(pool: PgPool) -> ReportScenario {
    let scenario = ReportScenario::new(pool).await;
    let record = scenario.add_record(json!({})).await;
    scenario
        .add_photo(&record, &create_jpeg(64, 48), json!({}))
        .await;
    scenario
        .sync_photo_metadata(&record, &create_jpeg(48, 64), json!({}))
        .await;
    scenario
}

#[sqlx::test(migrations = false)]
async fn previews_the_count_of_outstanding_photos(pool: PgPool) {
    let scenario = create_scenario_with_outstanding_photo(pool).await;

    let preview = scenario
        .preview_report(&scenario.manager, json!({}))
        .await
        .expect_json(200);

    let expected =
        json!({ "recordCount": 1, "photoCount": 1, "outstandingPhotoCount": 1, "assignees": [] });
    assert_eq!(preview, expected);
}

#[sqlx::test(migrations = false)]
async fn warns_that_a_photo_is_outstanding(pool: PgPool) {
    let scenario = create_scenario_with_outstanding_photo(pool).await;

    let report = scenario
        .run_job(scenario.queue_report(json!({})).await)
        .await;

    assert_eq!(report["photoCount"], 1);
    assert_eq!(report["warnings"], json!(["outstanding_photos"]));
}

#[sqlx::test(migrations = false)]
async fn ignores_photos_when_the_template_omits_them(pool: PgPool) {
    let scenario = create_scenario_with_outstanding_photo(pool).await;
    scenario
        .app
        .execute_sql("UPDATE templates SET fields = array_remove(fields, 'photos')")
        .await;

    let report = scenario
        .run_job(scenario.queue_report(json!({})).await)
        .await;

    assert_eq!(report["photoCount"], 0);
    assert_eq!(report["warnings"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn omits_an_undecodable_photo_with_a_warning(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let record = scenario.add_record(json!({})).await;
    let photo = scenario
        .add_photo(&record, &create_jpeg(64, 48), json!({}))
        .await;
    let key = get_variant_key(
        scenario.fixture.organization.id,
        photo.id,
        PhotoVariant::Original,
    );
    scenario
        .app
        .state
        .storage
        .put_bytes(&key, "damaged".into())
        .await
        .unwrap();

    let report = scenario
        .run_job(scenario.queue_report(json!({})).await)
        .await;

    assert_eq!(report["status"], "done");
    assert_eq!(report["warnings"], json!(["unreadable_photos"]));
}

#[sqlx::test(migrations = false)]
async fn orders_photos_by_capture_time_and_omits_deleted_ones(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let record = scenario.add_record(json!({})).await;
    let photos = [
        (30, json!({ "takenAt": "2026-03-02T09:33:00Z" })),
        (
            20,
            json!({ "takenAt": "2026-03-02T09:32:00Z", "deleted": true }),
        ),
        (10, json!({ "takenAt": "2026-03-02T09:31:00Z" })),
    ];
    for (width, fields) in photos {
        scenario
            .add_photo(&record, &create_jpeg(width, 16), fields)
            .await;
    }

    let images = scenario
        .export_pdf(json!({}))
        .await
        .list_images(FIRST_ENTRY_PAGE);

    let pixel_sizes: Vec<_> = images.iter().map(|image| image.pixel_size).collect();
    assert_eq!(pixel_sizes, [(10, 16), (30, 16)]);
}

#[sqlx::test(migrations = false)]
async fn embeds_1280_pixels_for_print(pool: PgPool) {
    let image = export_photo(
        pool,
        &create_jpeg(1600, 80),
        json!({ "photoQuality": "print" }),
    )
    .await;

    assert_eq!(image.pixel_size, (1280, 64));
}

#[sqlx::test(migrations = false)]
async fn embeds_640_pixels_for_email(pool: PgPool) {
    let image = export_photo(
        pool,
        &create_jpeg(1600, 80),
        json!({ "photoQuality": "email" }),
    )
    .await;

    assert_eq!(image.pixel_size, (640, 32));
}

#[sqlx::test(migrations = false)]
async fn shows_a_photo_with_exif_rotation_upright(pool: PgPool) {
    let jpeg = image_fixtures::create_oriented_jpeg(64, 32, 6);

    let image = export_photo(pool, &jpeg, json!({})).await;

    assert_eq!((image.height / image.width * 100.0).round(), 200.0);
    assert_color(read_pixel(&image, 26, 8), RED);
    assert_color(read_pixel(&image, 6, 8), BLUE);
}

#[sqlx::test(migrations = false)]
async fn keeps_the_colors_of_a_progressive_photo(pool: PgPool) {
    let jpeg = image_fixtures::create_jpeg(64, 32, |encoder| encoder.set_progressive(true));

    assert_color(
        read_pixel(&export_photo(pool, &jpeg, json!({})).await, 8, 4),
        RED,
    );
}

#[sqlx::test(migrations = false)]
async fn keeps_the_colors_of_a_cmyk_photo(pool: PgPool) {
    let jpeg = image_fixtures::create_solid_jpeg(&[255, 0, 0, 0], ColorType::Cmyk, &[]);

    assert_color(
        read_pixel(&export_photo(pool, &jpeg, json!({})).await, 8, 8),
        [0, 255, 255],
    );
}

#[sqlx::test(migrations = false)]
async fn keeps_the_shade_of_a_grayscale_photo(pool: PgPool) {
    let jpeg = image_fixtures::create_solid_jpeg(&[90], ColorType::Luma, &[]);

    assert_color(
        read_pixel(&export_photo(pool, &jpeg, json!({})).await, 8, 8),
        [90, 90, 90],
    );
}
