mod download;
mod integrity;
mod limits;
mod upload;

use uuid::Uuid;

use crate::support::*;

async fn create_uploaded_photo(app: &TestApp, fixture: &EventFixture, file: &[u8]) -> Uuid {
    let photo_id = app.create_photo(fixture, file).await.id;
    app.upload_photo(&fixture.agent, photo_id, file)
        .await
        .assert_status(200);
    photo_id
}
