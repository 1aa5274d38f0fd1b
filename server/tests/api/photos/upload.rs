use std::convert::Infallible;

use axum::body::{Body, Bytes};
use futures_util::{StreamExt, stream};
use pinproof_server::storage::TEMPORARY_PREFIX;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::create_uploaded_photo;
use crate::support::*;

const MULTIPART_TYPE: &str = "multipart/form-data; boundary=b";
const UNFINISHED_MULTIPART_BODY: &str =
    "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\nfirst half";

async fn count_files(app: &TestApp, prefix: &str) -> usize {
    app.state.storage.list(prefix).await.unwrap().len()
}

#[sqlx::test(migrations = false)]
async fn refuses_upload_of_unknown_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let response = app
        .upload_photo(&fixture.agent, Uuid::new_v4(), b"file")
        .await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_upload_by_viewer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo_id = app.create_photo(&fixture, b"file").await.id;
    let viewer = app.create_member(&fixture.organization, VIEWER).await;
    let edit = fixture
        .project
        .create_edit(1, json!({ "memberIds": [viewer.id] }));
    app.save_row(&fixture.administrator, edit).await;

    let response = app.upload_photo(&viewer, photo_id, b"file").await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn refuses_file_with_another_hash(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo_id = app.create_photo(&fixture, &create_jpeg(64, 48)).await.id;

    let response = app
        .upload_photo(&fixture.agent, photo_id, &create_jpeg(48, 64))
        .await;

    response.assert_error(422, "hash_mismatch");
    assert_eq!(count_files(&app, "photos").await, 0);
}

#[sqlx::test(migrations = false)]
async fn refuses_file_that_is_not_a_jpeg(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo_id = app.create_photo(&fixture, b"<html>").await.id;

    let response = app.upload_photo(&fixture.agent, photo_id, b"<html>").await;

    response.assert_error(422, "invalid_image");
}

#[sqlx::test(migrations = false)]
async fn stores_nothing_of_an_interrupted_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo_id = app
        .create_photo(&fixture, b"first half, second half")
        .await
        .id;

    let response = app
        .put(format!("/photos/{photo_id}"))
        .with_user(&fixture.agent)
        .with_body(MULTIPART_TYPE, UNFINISHED_MULTIPART_BODY)
        .await;

    response.assert_status(422);
    assert_eq!(count_files(&app, "photos").await, 0);
    assert_eq!(count_files(&app, TEMPORARY_PREFIX).await, 0);
}

#[sqlx::test(migrations = false)]
async fn holds_no_connection_during_an_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo_id = app.create_photo(&fixture, b"file").await.id;
    let stalled_body = stream::iter([Ok::<_, Infallible>(Bytes::from(UNFINISHED_MULTIPART_BODY))])
        .chain(stream::pending());
    let request = app
        .put(format!("/photos/{photo_id}"))
        .with_user(&fixture.agent)
        .with_body(MULTIPART_TYPE, Body::from_stream(stalled_body));

    tokio::spawn(request.into_future());

    wait_until(async || count_files(&app, TEMPORARY_PREFIX).await == 1).await;
    wait_until(async || app.pool.num_idle() == app.pool.size() as usize).await;
}

#[sqlx::test(migrations = false)]
async fn does_not_confirm_upload_when_the_store_fails(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let jpeg = create_jpeg(64, 48);
    let photo_id = app.create_photo(&fixture, &jpeg).await.id;
    std::fs::write(
        app.storage_directory.path().join("photos"),
        "not a directory",
    )
    .unwrap();

    let response = app.upload_photo(&fixture.agent, photo_id, &jpeg).await;

    response.assert_error(503, "service_unavailable");
    assert_eq!(
        app.pull_changes(&fixture.agent).await["photos"][0]["uploadedAt"],
        Value::Null
    );
}

#[sqlx::test(migrations = false)]
async fn delivers_confirmed_upload_without_changing_any_version(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let jpeg = create_jpeg(30, 20);
    let photo_id = app.create_photo(&fixture, &jpeg).await.id;
    let cursor = app.pull_cursor(&fixture.agent).await;

    let photo = app
        .upload_photo(&fixture.agent, photo_id, &jpeg)
        .await
        .expect_json(200);

    let changes = app.pull_page(&fixture.agent, &cursor).await["changes"].take();
    assert!(photo["uploadedAt"].is_string());
    assert_eq!(photo["version"], 1);
    assert_eq!(changes["photos"], json!([photo]));
    assert_eq!(changes["evidence"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn takes_dimensions_from_the_file(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    create_uploaded_photo(&app, &fixture, &create_jpeg(30, 20)).await;

    let photo = app.pull_changes(&fixture.agent).await["photos"][0].take();

    assert_eq!([&photo["width"], &photo["height"]], [30, 20]);
}

#[sqlx::test(migrations = false)]
async fn changes_nothing_on_a_repeated_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let jpeg = create_jpeg(64, 48);
    let photo_id = create_uploaded_photo(&app, &fixture, &jpeg).await;
    let cursor = app.pull_cursor(&fixture.agent).await;

    app.upload_photo(&fixture.agent, photo_id, &jpeg)
        .await
        .assert_status(200);

    assert_eq!(
        app.pull_page(&fixture.agent, &cursor).await["cursor"],
        cursor
    );
    assert_eq!(count_files(&app, "photos").await, 1);
}

#[sqlx::test(migrations = false)]
async fn accepts_upload_after_the_event_closes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let jpeg = create_jpeg(64, 48);
    let photo_id = app.create_photo(&fixture, &jpeg).await.id;
    app.close_event(&fixture).await;

    let response = app.upload_photo(&fixture.agent, photo_id, &jpeg).await;

    response.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn accepts_deletion_of_only_an_outstanding_photo_after_the_event_closes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    let jpeg = create_jpeg(64, 48);
    let photos = [(); 2].map(|()| TestMutation::new_photo(evidence.id, &jpeg));
    app.send_sync(&fixture.agent, &Value::Null, &photos)
        .await
        .assert_status(200);
    app.upload_photo(&fixture.agent, photos[1].id, &jpeg)
        .await
        .assert_status(200);
    app.close_event(&fixture).await;
    let deletions = photos.map(|photo| photo.create_edit(1, json!({ "deleted": true })));

    let response = app
        .send_sync(&fixture.agent, &Value::Null, &deletions)
        .await;

    assert_eq!(
        collect_field(&response.parse_json()["results"], "code"),
        json!([null, "event_closed"])
    );
}
