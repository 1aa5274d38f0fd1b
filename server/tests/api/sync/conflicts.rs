use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

/// Returns a record of the fixture's agent that another device has edited to version 2.
async fn create_evidence_edited_elsewhere(app: &TestApp, fixture: &EventFixture) -> TestMutation {
    let evidence = app.create_evidence(fixture).await;
    app.save_row(
        &fixture.administrator,
        evidence.create_edit(1, json!({ "title": "Theirs" })),
    )
    .await;
    evidence
}

#[sqlx::test(migrations = false)]
async fn rejects_stale_edit_with_the_server_copy(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = create_evidence_edited_elsewhere(&app, &fixture).await;
    let edit = evidence.create_edit(1, json!({ "title": "Mine" }));

    let body = app
        .send_sync(&fixture.agent, &Value::Null, &[edit])
        .await
        .expect_json(409);

    assert_eq!(body["results"][0]["code"], "version_conflict");
    assert_eq!(body["results"][0]["row"]["title"], "Theirs");
}

#[sqlx::test(migrations = false)]
async fn stores_losing_edit_in_the_audit_trail(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = create_evidence_edited_elsewhere(&app, &fixture).await;

    app.send_mutation(
        &fixture.agent,
        &evidence.create_edit(1, json!({ "title": "Mine" })),
    )
    .await;

    let entry = app.pull_changes(&fixture.agent).await["auditEntries"][2].take();
    assert_eq!(entry["isConflict"], true);
    assert_eq!(entry["userId"], json!(fixture.agent.id));
    assert_eq!(
        entry["diff"],
        json!({ "title": { "before": "Theirs", "after": "Mine" } })
    );
}

#[sqlx::test(migrations = false)]
async fn stores_resent_conflict_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let edit = create_evidence_edited_elsewhere(&app, &fixture)
        .await
        .create_edit(1, json!({}));
    app.send_mutation(&fixture.agent, &edit).await;

    let body = app
        .send_sync(&fixture.agent, &Value::Null, &[edit])
        .await
        .expect_json(409);

    assert_eq!(
        collect_field(&body["changes"]["auditEntries"], "isConflict"),
        json!([false, false, true])
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_both_queued_edits_when_another_device_edited_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = create_evidence_edited_elsewhere(&app, &fixture).await;
    let first_edit = evidence.create_edit(1, json!({ "title": "First" }));
    let second_edit = evidence.create_edit(1, json!({ "title": "Second" }));

    let first_result = app.send_mutation(&fixture.agent, &first_edit).await;
    let second_result = app.send_mutation(&fixture.agent, &second_edit).await;

    assert_eq!(first_result["status"], 409);
    assert_eq!(second_result["status"], 409);
    assert_eq!(
        app.pull_changes(&fixture.agent).await["evidence"][0]["title"],
        "Theirs"
    );
}

#[sqlx::test(migrations = false)]
async fn checks_permission_before_version(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = create_evidence_edited_elsewhere(&app, &fixture).await;
    app.close_event(&fixture).await;

    let result = app
        .send_mutation(&fixture.agent, &evidence.create_edit(1, json!({})))
        .await;

    assert_eq!(result["code"], "event_closed");
}

#[sqlx::test(migrations = false)]
async fn adds_photo_without_changing_the_record_version(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = create_evidence_edited_elsewhere(&app, &fixture).await;

    app.save_row(
        &fixture.agent,
        TestMutation::new_photo(evidence.id, b"file"),
    )
    .await;

    assert_eq!(
        app.pull_changes(&fixture.agent).await["evidence"][0]["version"],
        2
    );
}

#[sqlx::test(migrations = false)]
async fn accepts_same_photo_under_new_mutation_id(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo = app.create_photo(&fixture, b"file").await;

    let result = app
        .send_mutation(&fixture.agent, &photo.create_edit(0, json!({})))
        .await;

    assert_eq!(result["status"], 200);
}

#[sqlx::test(migrations = false)]
async fn stores_losing_caption_in_the_audit_trail(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo = app.create_photo(&fixture, b"file").await;
    app.save_row(
        &fixture.administrator,
        photo.create_edit(1, json!({ "caption": "Theirs" })),
    )
    .await;
    let edit = photo.create_edit(1, json!({ "caption": "Mine" }));

    let body = app
        .send_sync(&fixture.agent, &Value::Null, &[edit])
        .await
        .expect_json(409);

    let entry = &body["changes"]["auditEntries"][3];
    assert_eq!(entry["photoId"], json!(photo.id));
    assert_eq!(
        entry["diff"],
        json!({ "caption": { "before": "Theirs", "after": "Mine" } })
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_stale_project_and_event_edits(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let edits = [&fixture.project, &fixture.event].map(|row| row.create_edit(7, json!({})));

    let response = app
        .send_sync(&fixture.administrator, &Value::Null, &edits)
        .await;

    assert_eq!(
        collect_field(&response.expect_json(409)["results"], "status"),
        json!([409, 409])
    );
}
