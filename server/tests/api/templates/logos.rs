use std::io::Cursor;

use image::{DynamicImage, ImageFormat};
use serde_json::json;
use sqlx::PgPool;

use super::{TemplateScenario, get_template_path};
use crate::support::TestResponse;

const MAX_LOGO_BYTES: usize = 5 * 1024 * 1024;

fn create_image(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let mut file = Cursor::new(Vec::new());
    let image = DynamicImage::new_luma8(width, height);
    image.write_to(&mut file, format).unwrap();
    file.into_inner()
}

async fn upload_logo(scenario: &TemplateScenario, file: &[u8]) -> TestResponse {
    let request = scenario.app.put(format!("{}/logo", scenario.template_path));
    let request = request.with_user(&scenario.administrator);
    request.with_file(file).await
}

async fn download_logo(scenario: &TemplateScenario, template_path: &str) -> TestResponse {
    let request = scenario.app.get(format!("{template_path}/logo"));
    request.with_user(&scenario.manager).await
}

async fn create_scenario_with_logo(pool: PgPool) -> TemplateScenario {
    let scenario = TemplateScenario::new(pool).await;
    let response = upload_logo(&scenario, &create_image(2048, 64, ImageFormat::Jpeg)).await;
    response.assert_status(200);
    scenario
}

#[track_caller]
fn read_png_size(response: &TestResponse) -> (u32, u32) {
    let png = &response.assert_status(200).body;
    let image = image::load_from_memory_with_format(png, ImageFormat::Png).unwrap();
    (image.width(), image.height())
}

#[sqlx::test(migrations = false)]
async fn serves_an_uploaded_logo_as_a_bounded_png(pool: PgPool) {
    let scenario = create_scenario_with_logo(pool).await;

    let response = download_logo(&scenario, &scenario.template_path).await;

    assert_eq!(response.headers["content-type"], "image/png");
    assert_eq!(read_png_size(&response), (1024, 32));
}

#[sqlx::test(migrations = false)]
async fn hides_a_logo_from_another_organization(pool: PgPool) {
    let scenario = create_scenario_with_logo(pool).await;
    let other_administrator = scenario.app.create_organization().await.administrator;

    let request = scenario.app.get(format!("{}/logo", scenario.template_path));
    let response = request.with_user(&other_administrator).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn keeps_the_logo_when_an_upload_is_not_an_image(pool: PgPool) {
    let scenario = create_scenario_with_logo(pool).await;

    let response = upload_logo(&scenario, b"%PDF-1.7").await;

    response.assert_error(422, "invalid_image");
    assert_eq!(scenario.list_templates().await[0]["hasLogo"], true);
}

#[sqlx::test(migrations = false)]
async fn accepts_a_file_at_the_byte_limit(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;
    let mut file = create_image(8, 8, ImageFormat::Png);
    file.resize(MAX_LOGO_BYTES, 0);

    let response = upload_logo(&scenario, &file).await;

    assert_eq!(response.expect_json(200)["hasLogo"], true);
}

#[sqlx::test(migrations = false)]
async fn rejects_a_file_over_the_byte_limit(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;

    for byte_count in [MAX_LOGO_BYTES + 1, 2 * MAX_LOGO_BYTES] {
        let response = upload_logo(&scenario, &vec![0; byte_count]).await;

        let expected_limit = json!({ "name": "max_logo_bytes", "value": 5_242_880 });
        assert_eq!(response.expect_json(413)["limit"], expected_limit);
    }
}

#[sqlx::test(migrations = false)]
async fn rejects_an_image_over_the_pixel_limit(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;
    let mut jpeg = create_image(8, 8, ImageFormat::Jpeg);
    // The frame header now declares 5,120 x 5,120 pixels.
    let frame_offset = jpeg.windows(2).position(|marker| marker == [0xFF, 0xC0]);
    jpeg[frame_offset.unwrap() + 5..][..4].copy_from_slice(&[20, 0, 20, 0]);

    let response = upload_logo(&scenario, &jpeg).await;

    let expected_limit = json!({ "name": "max_logo_pixels", "value": 25_000_000 });
    assert_eq!(response.expect_json(422)["limit"], expected_limit);
}

#[sqlx::test(migrations = false)]
async fn copies_the_logo_to_a_duplicate(pool: PgPool) {
    let scenario = create_scenario_with_logo(pool).await;

    let copy = scenario.duplicate_template(&scenario.template_path).await;

    let response = download_logo(&scenario, &get_template_path(&copy)).await;
    assert_eq!(read_png_size(&response), (1024, 32));
}

#[sqlx::test(migrations = false)]
async fn deletes_a_logo(pool: PgPool) {
    let scenario = create_scenario_with_logo(pool).await;
    let path = &scenario.template_path;

    let request = scenario.app.delete(format!("{path}/logo"));
    let response = request.with_user(&scenario.administrator).await;

    response.assert_status(204);
    let response = download_logo(&scenario, path).await;
    response.assert_error(404, "not_found");
}
