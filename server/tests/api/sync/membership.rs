use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn get_last_sync_time(app: &TestApp, member: &TestUser) -> Option<DateTime<Utc>> {
    sqlx::query_scalar("SELECT last_sync_at FROM memberships WHERE user_id = $1")
        .bind(member.id)
        .fetch_one(&app.pool)
        .await
        .unwrap()
}

#[sqlx::test(migrations = false)]
async fn records_last_sync_at_most_once_a_minute(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.pull_changes(&fixture.agent).await;
    let first_sync_time = get_last_sync_time(&app, &fixture.agent).await;

    app.pull_changes(&fixture.agent).await;

    assert!(first_sync_time.is_some());
    assert_eq!(
        get_last_sync_time(&app, &fixture.agent).await,
        first_sync_time
    );
}

#[sqlx::test(migrations = false)]
async fn does_not_report_last_sync_as_a_directory_change(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let cursor = app.pull_cursor(&fixture.administrator).await;
    app.pull_changes(&fixture.agent).await;

    let page = app.pull_page(&fixture.administrator, &cursor).await;

    assert_eq!(page["changes"]["directory"], Value::Null);
}

#[sqlx::test(migrations = false)]
async fn adds_joining_member_to_the_projects_of_the_invite(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let user = app.create_user("Newcomer").await;

    sqlx::query(
        "INSERT INTO memberships (org_id, user_id, profile_id, status, invite_project_ids)
         VALUES ($1, $2, $3, 'active', ARRAY[$4])",
    )
    .bind(fixture.organization.id)
    .bind(user.id)
    .bind(app.get_profile_id(&fixture.organization, VIEWER).await)
    .bind(fixture.project.id)
    .execute(&app.pool)
    .await
    .unwrap();

    let changes = app.pull_changes(&fixture.administrator).await;
    assert_eq!(
        changes["projects"][0]["memberIds"],
        json!([fixture.agent.id, user.id])
    );
}

#[sqlx::test(migrations = false)]
async fn takes_removed_member_off_projects(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.remove_member(&fixture.agent).await;

    let changes = app.pull_changes(&fixture.administrator).await;

    assert_eq!(changes["projects"][0]["memberIds"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn drops_duplicate_and_unknown_project_members(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let project = TestMutation::new_project(&[fixture.agent.id, Uuid::new_v4(), fixture.agent.id]);

    let result = app.send_mutation(&fixture.administrator, &project).await;

    assert_eq!(result["row"]["memberIds"], json!([fixture.agent.id]));
}
