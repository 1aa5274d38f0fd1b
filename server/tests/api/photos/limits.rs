use sqlx::PgPool;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn refuses_file_over_20_megabytes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo_id = app.create_photo(&fixture, b"file").await.id;

    let response = app
        .upload_photo(&fixture.agent, photo_id, &vec![0; 20 * 1024 * 1024 + 1])
        .await;

    assert_eq!(
        response.expect_json(413)["limit"]["name"],
        "max_photo_bytes"
    );
}

#[sqlx::test(migrations = false)]
async fn accepts_file_of_20_megabytes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let mut jpeg = create_jpeg(64, 48);
    jpeg.resize(20 * 1024 * 1024, 0);
    let photo_id = app.create_photo(&fixture, &jpeg).await.id;

    let response = app.upload_photo(&fixture.agent, photo_id, &jpeg).await;

    response.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn refuses_header_that_claims_over_50_megapixels(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let mut jpeg = create_jpeg(64, 48);
    let frame_offset = jpeg
        .windows(2)
        .position(|marker| marker == [0xff, 0xc0])
        .unwrap();
    let dimensions = [10_000_u16.to_be_bytes(); 2].concat();
    jpeg[frame_offset + 5..frame_offset + 9].copy_from_slice(&dimensions);
    let photo_id = app.create_photo(&fixture, &jpeg).await.id;

    let response = app.upload_photo(&fixture.agent, photo_id, &jpeg).await;

    assert_eq!(
        response.expect_json(422)["limit"]["name"],
        "max_photo_pixels"
    );
}
