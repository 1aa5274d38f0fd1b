use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn refuses_invalid_cursor(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let response = app
        .send_sync(&fixture.agent, &json!("not a cursor"), &[])
        .await;

    response.assert_field_error("cursor", "invalid");
}

#[sqlx::test(migrations = false)]
async fn refuses_more_than_200_mutations(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let mutations = [fixture.event.id; 201].map(TestMutation::new_evidence);

    let response = app
        .send_sync(&fixture.agent, &Value::Null, &mutations)
        .await;

    assert_eq!(
        response.expect_json(422)["limit"],
        json!({ "name": "max_mutations_per_request", "value": 200 })
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_body_over_8_megabytes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id)
        .with_fields(json!({ "description": "a".repeat(8 * 1024 * 1024) }));

    let response = app
        .send_sync(&fixture.agent, &Value::Null, &[evidence])
        .await;

    response.assert_error(413, "payload_too_large");
}

#[sqlx::test(migrations = false)]
async fn refuses_only_the_mutations_with_malformed_data(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let mut mutations = [fixture.event.id; 4].map(TestMutation::new_evidence);
    mutations[0].data = json!("not an object");
    mutations[2].data["severity"] = json!("urgent");

    let body = app
        .send_sync(&fixture.agent, &Value::Null, &mutations)
        .await
        .expect_json(200);

    assert_eq!(
        collect_field(&body["results"], "status"),
        json!([422, 200, 422, 200])
    );
    assert_eq!(
        body["results"][3]["mutationId"],
        json!(mutations[3].mutation_id)
    );
}

#[sqlx::test(migrations = false)]
async fn names_the_invalid_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id);
    let photo = TestMutation::new_photo(evidence.id, b"file");
    let cases = [
        (&fixture.project, "name", json!("  "), "required"),
        (
            &fixture.project,
            "client",
            json!("a".repeat(121)),
            "too_long",
        ),
        (&fixture.event, "startDate", json!("2026-02-30"), "invalid"),
        (&fixture.event, "endDate", json!("2026-03-01"), "invalid"),
        (&evidence, "title", json!("a".repeat(121)), "too_long"),
        (&evidence, "category", json!("a".repeat(61)), "too_long"),
        (
            &evidence,
            "description",
            json!("a".repeat(5001)),
            "too_long",
        ),
        (&evidence, "lat", json!(90.1), "invalid"),
        (&evidence, "lng", Value::Null, "invalid"),
        (&evidence, "accuracyM", json!(1e308), "invalid"),
        (
            &evidence,
            "capturedAt",
            json!("0000-01-01T00:00:00Z"),
            "invalid",
        ),
        (&photo, "sha256", json!("abc"), "invalid"),
        (&photo, "width", json!(0), "invalid"),
        (&photo, "caption", json!("a".repeat(201)), "too_long"),
    ];

    for (mutation, field_name, value, expected_code) in cases {
        let edit = mutation.create_edit(1, json!({ field_name: value }));

        let result = app.send_mutation(&fixture.administrator, &edit).await;

        assert_eq!(result["fields"], json!({ field_name: expected_code }));
    }
}

#[sqlx::test(migrations = false)]
async fn counts_text_length_in_characters(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id)
        .with_fields(json!({ "description": "😀".repeat(5000) }));

    let result = app.send_mutation(&fixture.agent, &evidence).await;

    assert_eq!(result["status"], 200);
}

#[sqlx::test(migrations = false)]
async fn trims_text_and_stores_blank_text_as_null(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id)
        .with_fields(json!({ "title": " Leak\n", "category": " " }));

    let row = app.send_mutation(&fixture.agent, &evidence).await["row"].take();

    assert_eq!(row["title"], "Leak");
    assert_eq!(row["category"], Value::Null);
}

#[sqlx::test(migrations = false)]
async fn cleans_null_character_and_unpaired_surrogate(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let mut mutations = [fixture.event.id; 2].map(TestMutation::new_evidence);
    mutations[0].data["description"] = json!("PLACEHOLDER");
    let body = json!({ "orgId": fixture.organization.id, "mutations": mutations })
        .to_string()
        .replace("PLACEHOLDER", r"a\u0000b\ud83dc");

    let response = app
        .post("/sync")
        .with_user(&fixture.agent)
        .with_body("application/json", body)
        .await;

    assert_eq!(
        collect_field(
            &response.expect_json(200)["changes"]["evidence"],
            "description"
        ),
        json!(["ab\u{fffd}c", "2 mm wide"])
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_metadata_of_oversized_photos(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo = TestMutation::new_photo(app.create_evidence(&fixture).await.id, b"file");
    let mutations = [
        photo.create_edit(0, json!({ "byteSize": 20 * 1024 * 1024 + 1 })),
        photo.create_edit(0, json!({ "width": 10_000, "height": 5001 })),
    ];

    let body = app
        .send_sync(&fixture.agent, &Value::Null, &mutations)
        .await
        .expect_json(422);

    assert_eq!(body["results"][0]["limit"]["name"], "max_photo_bytes");
    assert_eq!(body["results"][1]["limit"]["name"], "max_photo_pixels");
}

#[sqlx::test(migrations = false)]
async fn refuses_51st_photo_of_a_record(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    let photos = [evidence.id; 51].map(|id| TestMutation::new_photo(id, b"file"));

    let body = app
        .send_sync(&fixture.agent, &Value::Null, &photos)
        .await
        .expect_json(200);

    assert_eq!(body["results"][49]["status"], 200);
    assert_eq!(body["results"][50]["code"], "limit_exceeded");
    assert_eq!(
        body["results"][50]["limit"],
        json!({ "name": "max_photos_per_record", "value": 50 })
    );
}

#[sqlx::test(migrations = false)]
async fn does_not_count_deleted_photos_toward_the_limit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    let mut photos = [evidence.id; 51].map(|id| TestMutation::new_photo(id, b"file"));
    photos[0].data["deleted"] = json!(true);

    let body = app
        .send_sync(&fixture.agent, &Value::Null, &photos)
        .await
        .expect_json(200);

    assert_eq!(body["results"][50]["status"], 200);
}
