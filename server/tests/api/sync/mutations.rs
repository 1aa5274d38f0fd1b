use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn refuses_non_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let user = app
        .create_user("Outsider")
        .await
        .select_organization(organization.id);

    let response = app
        .send_sync(&user, &Value::Null, &[TestMutation::new_project(&[])])
        .await;

    response.assert_error(403, "membership_required");
}

#[sqlx::test(migrations = false)]
async fn applies_parent_and_children_of_one_request_in_order(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let administrator = app.create_organization().await.administrator;
    let project = TestMutation::new_project(&[]);
    let event = TestMutation::new_event(project.id);
    let evidence = TestMutation::new_evidence(event.id);
    let photo = TestMutation::new_photo(evidence.id, b"file");

    let response = app
        .send_sync(
            &administrator,
            &Value::Null,
            &[project, event, evidence, photo],
        )
        .await;

    assert_eq!(
        collect_field(&response.expect_json(200)["results"], "status"),
        json!([200, 200, 200, 200])
    );
}

#[sqlx::test(migrations = false)]
async fn returns_same_row_in_result_and_changes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id);

    let body = app
        .send_sync(&fixture.agent, &Value::Null, &[evidence])
        .await
        .expect_json(200);

    assert_eq!(body["results"][0]["row"], body["changes"]["evidence"][0]);
}

#[sqlx::test(migrations = false)]
async fn ignores_fields_that_the_server_sets(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id).with_fields(json!({
        "authorId": fixture.administrator.id, "orgId": Uuid::new_v4(), "version": 9,
        "recordNumber": 9,
    }));

    let row = app.send_mutation(&fixture.agent, &evidence).await["row"].take();

    assert_eq!(row["authorId"], json!(fixture.agent.id));
    assert_eq!(row["orgId"], json!(fixture.organization.id));
    assert_eq!(row["version"], 1);
    assert_eq!(row["recordNumber"], 1);
}

#[sqlx::test(migrations = false)]
async fn numbers_concurrent_records_without_gaps(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    futures_util::future::join_all((0..4).map(|_| app.create_evidence(&fixture))).await;

    let changes = app.pull_changes(&fixture.agent).await;

    assert_eq!(
        collect_field(&changes["evidence"], "recordNumber"),
        json!([1, 2, 3, 4])
    );
}

#[sqlx::test(migrations = false)]
async fn numbers_records_per_project(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.create_evidence(&fixture).await;
    let project = app
        .save_row(&fixture.administrator, TestMutation::new_project(&[]))
        .await;
    let event = app
        .save_row(&fixture.administrator, TestMutation::new_event(project.id))
        .await;

    let result = app
        .send_mutation(
            &fixture.administrator,
            &TestMutation::new_evidence(event.id),
        )
        .await;

    assert_eq!(result["row"]["recordNumber"], 1);
}

#[sqlx::test(migrations = false)]
async fn applies_four_records_when_the_second_of_five_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let closed_event =
        TestMutation::new_event(fixture.project.id).with_fields(json!({ "status": "closed" }));
    let closed_id = app.save_row(&fixture.administrator, closed_event).await.id;
    let open_id = fixture.event.id;
    let mutations = [open_id, closed_id, open_id, open_id, open_id].map(TestMutation::new_evidence);

    let body = app
        .send_sync(&fixture.agent, &Value::Null, &mutations)
        .await
        .expect_json(200);

    assert_eq!(
        collect_field(&body["results"], "status"),
        json!([200, 403, 200, 200, 200])
    );
    assert_eq!(
        collect_field(&body["changes"]["evidence"], "recordNumber"),
        json!([1, 2, 3, 4])
    );
}

#[sqlx::test(migrations = false)]
async fn answers_with_the_status_that_every_result_shares(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.close_event(&fixture).await;
    let mutations = [fixture.event.id; 2].map(TestMutation::new_evidence);

    let body = app
        .send_sync(&fixture.agent, &Value::Null, &mutations)
        .await
        .expect_json(403);

    assert_eq!(
        collect_field(&body["results"], "code"),
        json!(["event_closed", "event_closed"])
    );
}

#[sqlx::test(migrations = false)]
async fn applies_refused_mutation_after_event_reopens(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.close_event(&fixture).await;
    let evidence = TestMutation::new_evidence(fixture.event.id);
    app.send_mutation(&fixture.agent, &evidence).await;
    app.save_row(
        &fixture.administrator,
        fixture.event.create_edit(2, json!({ "status": "open" })),
    )
    .await;

    let result = app.send_mutation(&fixture.agent, &evidence).await;

    assert_eq!(result["status"], 200);
}

#[sqlx::test(migrations = false)]
async fn refuses_children_of_missing_parents(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let administrator = app.create_organization().await.administrator;
    let mutations = [
        TestMutation::new_event(Uuid::new_v4()),
        TestMutation::new_evidence(Uuid::new_v4()),
        TestMutation::new_photo(Uuid::new_v4(), b"file"),
    ];

    let body = app
        .send_sync(&administrator, &Value::Null, &mutations)
        .await
        .expect_json(422);

    assert_eq!(
        collect_field(&body["results"], "code"),
        json!(["parent_missing", "parent_missing", "parent_missing"])
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_to_move_accepted_record_to_another_event(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    let other_event = TestMutation::new_event(fixture.project.id);
    let edit = evidence.create_edit(1, json!({ "eventId": other_event.id }));
    app.save_row(&fixture.administrator, other_event).await;

    let result = app.send_mutation(&fixture.agent, &edit).await;

    assert_eq!(result["code"], "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn keeps_capture_time_and_gps_location_in_an_edit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let edit = app.create_evidence(&fixture).await.create_edit(
        1,
        json!({
            "title": "Edited", "capturedAt": "2020-01-01T00:00:00Z", "lat": 10.0,
            "locationSource": "manual",
        }),
    );

    let row = app.send_mutation(&fixture.agent, &edit).await["row"].take();

    assert_eq!(row["title"], "Edited");
    assert_eq!(row["capturedAt"], "2026-03-02T09:30:00Z");
    assert_eq!(row["lat"], 51.50742);
    assert_eq!(row["locationSource"], "gps");
}

#[sqlx::test(migrations = false)]
async fn accepts_manual_location_for_record_without_one(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id)
        .with_fields(json!({ "lat": null, "lng": null, "locationSource": "none" }));
    let edit = evidence.create_edit(
        1,
        json!({ "lat": 1.5, "lng": 2.5, "locationSource": "manual" }),
    );
    app.save_row(&fixture.agent, evidence).await;

    let row = app.send_mutation(&fixture.agent, &edit).await["row"].take();

    assert_eq!(row["lat"], 1.5);
    assert_eq!(row["locationSource"], "manual");
}
