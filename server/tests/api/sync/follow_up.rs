use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

fn build_reinspection(event_id: Uuid, previous: &TestMutation) -> TestMutation {
    TestMutation::new_evidence(event_id).with_fields(json!({ "previousEvidenceId": previous.id }))
}

async fn create_other_project(app: &TestApp, fixture: &EventFixture) -> Uuid {
    let project = TestMutation::new_project(&[fixture.agent.id]);
    app.save_row(&fixture.administrator, project).await.id
}

#[sqlx::test(migrations = false)]
async fn starts_an_open_finding_with_a_new_record(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id);

    let row = app.send_mutation(&fixture.agent, &evidence).await["row"].take();

    assert_eq!(row["status"], "open");
    assert_eq!(row["findingId"], json!(evidence.id));
    assert_eq!(row["inspectionOrder"], 1_772_443_800_000_i64);
}

#[sqlx::test(migrations = false)]
async fn links_every_reinspection_to_the_first_record(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let first = TestMutation::new_evidence(fixture.event.id);
    let second = build_reinspection(fixture.event.id, &first);
    let third = build_reinspection(fixture.event.id, &second);
    let first_id = first.id;

    let response = app
        .send_sync(&fixture.agent, &Value::Null, &[first, second, third])
        .await;

    assert_eq!(
        collect_field(
            &response.expect_json(200)["changes"]["evidence"],
            "findingId"
        ),
        json!([first_id, first_id, first_id])
    );
}

#[sqlx::test(migrations = false)]
async fn orders_a_reinspection_after_its_record_despite_a_slow_clock(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let first = app.create_evidence(&fixture).await;
    let reinspection = build_reinspection(fixture.event.id, &first)
        .with_fields(json!({ "capturedAt": "1970-01-01T00:00:00Z" }));

    let row = app.send_mutation(&fixture.agent, &reinspection).await["row"].take();

    assert_eq!(row["inspectionOrder"], 1_772_443_800_001_i64);
}

#[sqlx::test(migrations = false)]
async fn reinspects_a_record_of_a_closed_event_without_changing_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let first = app.create_evidence(&fixture).await;
    app.close_event(&fixture).await;
    let follow_up = TestMutation::new_event(fixture.project.id)
        .with_fields(json!({ "previousEventId": fixture.event.id }));
    let follow_up = app.save_row(&fixture.administrator, follow_up).await;
    let reinspection =
        build_reinspection(follow_up.id, &first).with_fields(json!({ "status": "verified" }));

    app.save_row(&fixture.agent, reinspection).await;

    let rows = app.pull_changes(&fixture.agent).await["evidence"].take();
    assert_eq!(collect_field(&rows, "status"), json!(["open", "verified"]));
    assert_eq!(collect_field(&rows, "version"), json!([1, 1]));
}

#[sqlx::test(migrations = false)]
async fn refuses_a_reinspection_of_another_projects_record(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let first = app.create_evidence(&fixture).await;
    let other_event = TestMutation::new_event(create_other_project(&app, &fixture).await);
    let other_event = app.save_row(&fixture.administrator, other_event).await;

    let result = app
        .send_mutation(&fixture.agent, &build_reinspection(other_event.id, &first))
        .await;

    assert_eq!(result["code"], "parent_missing");
}

#[sqlx::test(migrations = false)]
async fn refuses_a_follow_up_of_another_projects_event(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let follow_up = TestMutation::new_event(create_other_project(&app, &fixture).await)
        .with_fields(json!({ "previousEventId": fixture.event.id }));

    let result = app.send_mutation(&fixture.administrator, &follow_up).await;

    assert_eq!(result["code"], "parent_missing");
}

#[sqlx::test(migrations = false)]
async fn accepts_a_refused_reinspection_once_its_record_has_arrived(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let first = TestMutation::new_evidence(fixture.event.id);
    let reinspection = build_reinspection(fixture.event.id, &first);
    let early_result = app.send_mutation(&fixture.agent, &reinspection).await;
    app.save_row(&fixture.agent, first).await;

    let result = app.send_mutation(&fixture.agent, &reinspection).await;

    assert_eq!(early_result["code"], "parent_missing");
    assert_eq!(result["status"], 200);
}

#[sqlx::test(migrations = false)]
async fn ignores_an_edit_of_the_link_and_of_the_mocked_flag(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let first = app.create_evidence(&fixture).await;
    let second = build_reinspection(fixture.event.id, &first)
        .with_fields(json!({ "isLocationMocked": true }));
    let second = app.save_row(&fixture.agent, second).await;
    let edit = second.create_edit(
        1,
        json!({ "previousEvidenceId": null, "isLocationMocked": false }),
    );

    let row = app.send_mutation(&fixture.agent, &edit).await["row"].take();

    assert_eq!(row["previousEvidenceId"], json!(first.id));
    assert_eq!(row["isLocationMocked"], true);
}

#[sqlx::test(migrations = false)]
async fn audits_status_owner_and_due_date(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    let fields =
        json!({ "status": "noAction", "ownerId": fixture.agent.id, "dueDate": "2026-04-01" });

    app.save_row(&fixture.agent, evidence.create_edit(1, fields))
        .await;

    assert_eq!(
        app.pull_changes(&fixture.agent).await["auditEntries"][1]["diff"],
        json!({
            "status": { "before": "open", "after": "noAction" },
            "ownerId": { "before": null, "after": fixture.agent.id },
            "dueDate": { "before": null, "after": "2026-04-01" },
        })
    );
}

#[sqlx::test(migrations = false)]
async fn drops_an_owner_from_another_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let other_organization = app.create_organization().await;
    let evidence = TestMutation::new_evidence(fixture.event.id)
        .with_fields(json!({ "ownerId": other_organization.administrator.id }));

    let result = app.send_mutation(&fixture.agent, &evidence).await;

    assert_eq!(result["status"], 200);
    assert_eq!(result["row"]["ownerId"], Value::Null);
}

#[sqlx::test(migrations = false)]
async fn refuses_a_status_change_by_an_owner_who_cannot_edit_the_record(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id)
        .with_fields(json!({ "ownerId": fixture.agent.id }));
    let evidence = app.save_row(&fixture.administrator, evidence).await;
    let edit = evidence.create_edit(1, json!({ "status": "fixed" }));

    let result = app.send_mutation(&fixture.agent, &edit).await;

    assert_eq!(result["code"], "permission_denied");
}
