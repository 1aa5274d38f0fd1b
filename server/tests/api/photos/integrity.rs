use pinproof_server::photos::{PhotoVariant, get_variant_key, verify_photos};
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

/// An uploaded photo, and another that is still on its device.
struct StoredPhotoScenario {
    app: TestApp,
    fixture: EventFixture,
    photo: TestMutation,
    key: String,
}

impl StoredPhotoScenario {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let fixture = app.create_event_fixture().await;
        let (record, jpeg) = (app.create_evidence(&fixture).await, create_jpeg(64, 48));
        let [photo, outstanding_photo] =
            [(); 2].map(|()| TestMutation::new_photo(record.id, &jpeg));
        app.save_row(&fixture.agent, outstanding_photo).await;
        let photo = app.save_row(&fixture.agent, photo).await;
        (app.upload_photo(&fixture.agent, photo.id, &jpeg).await).assert_status(200);
        let key = get_variant_key(fixture.organization.id, photo.id, PhotoVariant::Original);
        Self {
            app,
            fixture,
            photo,
            key,
        }
    }

    /// Returns the result, with its error as text, and the output.
    async fn verify_photos(&self) -> (Result<usize, String>, String) {
        let mut output = Vec::new();
        let result = verify_photos(&self.app.pool, &self.app.state.storage, &mut output).await;
        (
            result.map_err(|error| error.to_string()),
            String::from_utf8(output).unwrap(),
        )
    }
}

#[sqlx::test(migrations = false)]
async fn accepts_an_intact_photo_and_skips_one_that_is_not_uploaded(pool: PgPool) {
    let scenario = StoredPhotoScenario::new(pool).await;

    assert_eq!(scenario.verify_photos().await, (Ok(1), String::new()));
}

#[sqlx::test(migrations = false)]
async fn names_a_photo_with_one_changed_byte(pool: PgPool) {
    let scenario = StoredPhotoScenario::new(pool).await;
    let (storage, key) = (&scenario.app.state.storage, &scenario.key);
    let mut jpeg = create_jpeg(64, 48);
    jpeg[200] ^= 1;
    storage.put_bytes(key, jpeg.into()).await.unwrap();

    let (result, output) = scenario.verify_photos().await;

    assert_eq!(result.unwrap_err(), "1 of 1 photos failed verification");
    assert_eq!(
        output,
        format!("changed {key} (project \"Harbour bridge\", record 1)\n")
    );
}

#[sqlx::test(migrations = false)]
async fn names_a_missing_photo_even_if_it_is_marked_deleted(pool: PgPool) {
    let scenario = StoredPhotoScenario::new(pool).await;
    let StoredPhotoScenario {
        app,
        fixture,
        photo,
        key,
    } = &scenario;
    (app.save_row(
        &fixture.agent,
        photo.create_edit(1, json!({ "deleted": true })),
    ))
    .await;
    app.state.storage.delete(key).await.unwrap();

    let (result, output) = scenario.verify_photos().await;

    assert!(result.is_err());
    assert!(output.starts_with(&format!("missing {key} ")), "{output}");
}
