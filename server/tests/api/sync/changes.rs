use std::collections::HashSet;

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn set_project_members(
    app: &TestApp,
    fixture: &EventFixture,
    base_version: i32,
    member_ids: Value,
) {
    let edit = fixture
        .project
        .create_edit(base_version, json!({ "memberIds": member_ids }));
    app.save_row(&fixture.administrator, edit).await;
}

#[sqlx::test(migrations = false)]
async fn returns_nothing_when_nothing_changed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let cursor = app.pull_cursor(&fixture.agent).await;

    let page = app.pull_page(&fixture.agent, &cursor).await;

    assert_eq!(
        page,
        json!({
            "results": [],
            "changes": {
                "directory": null, "projects": [], "events": [], "evidence": [], "photos": [],
                "auditEntries": [],
            },
            "visibleProjectIds": [fixture.project.id],
            "cursor": cursor,
            "hasMore": false,
            "epochChanged": false,
        })
    );
}

#[sqlx::test(migrations = false)]
async fn delivers_deleted_record(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    let cursor = app.pull_cursor(&fixture.administrator).await;
    app.save_row(
        &fixture.agent,
        evidence.create_edit(1, json!({ "deleted": true })),
    )
    .await;

    let page = app.pull_page(&fixture.administrator, &cursor).await;

    assert_eq!(
        collect_field(&page["changes"]["evidence"], "deleted"),
        json!([true])
    );
}

#[sqlx::test(migrations = false)]
async fn delivers_every_row_once_in_pages_of_1000(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let user = &fixture.administrator;
    let other_project = app.save_row(user, TestMutation::new_project(&[])).await;
    let other_event = app
        .save_row(user, TestMutation::new_event(other_project.id))
        .await;
    for event_id in [fixture.event.id, other_event.id, fixture.event.id] {
        let mutations = [event_id; 200].map(TestMutation::new_evidence);
        app.send_sync(user, &Value::Null, &mutations)
            .await
            .assert_status(200);
    }

    let first_page = app.pull_page(user, &Value::Null).await;
    let second_page = app.pull_page(user, &first_page["cursor"]).await;

    let row_ids = [&first_page, &second_page].map(|page| {
        ["projects", "events", "evidence", "auditEntries"]
            .iter()
            .flat_map(|name| page["changes"][name].as_array().unwrap())
            .map(|row| row["id"].as_str().unwrap())
            .collect::<Vec<_>>()
    });
    assert_eq!([row_ids[0].len(), row_ids[1].len()], [1000, 204]);
    assert_eq!(HashSet::<&str>::from_iter(row_ids.concat()).len(), 1204);
    assert_eq!(
        [&first_page["hasMore"], &second_page["hasMore"]],
        [true, false]
    );
}

#[sqlx::test(migrations = false)]
async fn gives_distinct_sequences_within_the_counter_despite_refusals(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let event_ids = [Uuid::new_v4(), fixture.event.id].repeat(100);
    let mutations = Vec::from_iter(event_ids.into_iter().map(TestMutation::new_evidence));

    app.send_sync(&fixture.agent, &Value::Null, &mutations)
        .await
        .assert_status(200);

    let sequence_count: i64 = sqlx::query_scalar(
        "SELECT count(*) FROM (
            SELECT change_sequence FROM evidence UNION SELECT change_sequence FROM audit_entries
        ) AS changes WHERE change_sequence <= (SELECT change_sequence FROM organization_counters)",
    )
    .fetch_one(&app.pool)
    .await
    .unwrap();
    assert_eq!(sequence_count, 200);
}

#[sqlx::test(migrations = false)]
async fn delivers_transaction_that_started_first_and_committed_last(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let mut transaction = app
        .create_tenant(&fixture.agent)
        .begin_write()
        .await
        .unwrap();
    sqlx::query(
        "INSERT INTO evidence (id, event_id, title, captured_at)
         VALUES (gen_random_uuid(), $1, 'Started first', now())",
    )
    .bind(fixture.event.id)
    .execute(&mut *transaction)
    .await
    .unwrap();
    let pull_then_commit = async {
        wait_until_blocked(&app.pool).await;
        let cursor = app.pull_cursor(&fixture.administrator).await;
        transaction.commit().await.unwrap();
        cursor
    };
    let (_, cursor) = tokio::join!(app.create_evidence(&fixture), pull_then_commit);

    let page = app.pull_page(&fixture.administrator, &cursor).await;

    assert_eq!(
        collect_field(&page["changes"]["evidence"], "title"),
        json!(["Started first", "Cracked kerb"])
    );
}

#[sqlx::test(migrations = false)]
async fn delivers_whole_history_of_newly_visible_project_only(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    let viewer = app.create_member(&fixture.organization, VIEWER).await;
    app.save_row(
        &fixture.administrator,
        TestMutation::new_project(&[viewer.id]),
    )
    .await;
    let cursor = app.pull_cursor(&viewer).await;
    set_project_members(&app, &fixture, 1, json!([viewer.id])).await;

    let changes = app.pull_page(&viewer, &cursor).await["changes"].take();

    assert_eq!(
        collect_field(&changes["projects"], "id"),
        json!([fixture.project.id])
    );
    assert_eq!(
        collect_field(&changes["events"], "id"),
        json!([fixture.event.id])
    );
    assert_eq!(
        collect_field(&changes["evidence"], "id"),
        json!([evidence.id])
    );
    assert_eq!(
        collect_field(&changes["auditEntries"], "evidenceId"),
        json!([evidence.id])
    );
}

#[sqlx::test(migrations = false)]
async fn omits_project_that_is_no_longer_visible(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let cursor = app.pull_cursor(&fixture.agent).await;
    set_project_members(&app, &fixture, 1, json!([])).await;

    let page = app.pull_page(&fixture.agent, &cursor).await;

    assert_eq!(page["visibleProjectIds"], json!([]));
    assert_eq!(page["changes"]["projects"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn delivers_project_from_the_start_when_access_returns(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let cursor = app.pull_cursor(&fixture.agent).await;
    set_project_members(&app, &fixture, 1, json!([])).await;
    let cursor = app.pull_page(&fixture.agent, &cursor).await["cursor"].take();
    set_project_members(&app, &fixture, 2, json!([fixture.agent.id])).await;

    let page = app.pull_page(&fixture.agent, &cursor).await;

    assert_eq!(
        collect_field(&page["changes"]["events"], "id"),
        json!([fixture.event.id])
    );
}

#[sqlx::test(migrations = false)]
async fn delivers_directory_after_a_member_joins(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let cursor = app.pull_cursor(&fixture.agent).await;
    app.create_member(&fixture.organization, VIEWER).await;

    let page = app.pull_page(&fixture.agent, &cursor).await;

    assert_eq!(
        collect_field(&page["changes"]["directory"]["members"], "displayName"),
        json!([ADMINISTRATOR, FIELD_AGENT, VIEWER])
    );
}
