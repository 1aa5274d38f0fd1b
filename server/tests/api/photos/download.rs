use pinproof_imaging::read_jpeg_dimensions;
use pinproof_server::jobs::run_workers;
use pinproof_server::photos::{PhotoVariant, get_variant_key};
use sqlx::PgPool;
use uuid::Uuid;

use super::create_uploaded_photo;
use crate::support::*;

async fn download_photo(
    app: &TestApp,
    user: &TestUser,
    photo_id: Uuid,
    variant: &str,
) -> TestResponse {
    app.get(format!("/photos/{photo_id}/{variant}"))
        .with_user(user)
        .await
}

#[sqlx::test(migrations = false)]
async fn returns_not_found_for_photo_that_is_not_uploaded(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo_id = app.create_photo(&fixture, b"file").await.id;

    let response = download_photo(&app, &fixture.agent, photo_id, "original").await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn hides_file_from_users_outside_the_project(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo_id = create_uploaded_photo(&app, &fixture, &create_jpeg(64, 48)).await;
    let colleague = app.create_member(&fixture.organization, FIELD_AGENT).await;
    let outsider = app.create_organization().await.administrator;

    for user in [colleague, outsider] {
        let response = download_photo(&app, &user, photo_id, "original").await;

        response.assert_error(404, "not_found");
    }
}

#[sqlx::test(migrations = false)]
async fn serves_the_original_unmodified(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let jpeg = create_jpeg(64, 48);
    let photo_id = create_uploaded_photo(&app, &fixture, &jpeg).await;

    let response = download_photo(&app, &fixture.administrator, photo_id, "original").await;

    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert_eq!(response.body, jpeg);
}

#[sqlx::test(migrations = false)]
async fn derives_variants_in_the_background(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo_id = create_uploaded_photo(&app, &fixture, &create_jpeg(960, 480)).await;

    let workers = tokio::spawn(run_workers(app.state.clone()));
    wait_until(async || app.pull_changes(&fixture.agent).await["photos"][0]["hasVariants"] == true)
        .await;

    let thumbnail = download_photo(&app, &fixture.agent, photo_id, "thumbnail")
        .await
        .body;
    let email_key = get_variant_key(fixture.organization.id, photo_id, PhotoVariant::Email);
    let email_variant = app.state.storage.get_bytes(&email_key).await.unwrap();
    let sizes = [thumbnail, email_variant]
        .map(|jpeg| read_jpeg_dimensions(&jpeg).unwrap())
        .map(|dimensions| (dimensions.width, dimensions.height));
    assert_eq!(sizes, [(240, 120), (640, 320)]);
    app.state.shutdown.cancel();
    workers.await.unwrap().unwrap();
}
