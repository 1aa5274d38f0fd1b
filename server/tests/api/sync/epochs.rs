use pinproof_server::sync::rotate_epoch;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn delivers_everything_again_in_a_new_epoch(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let cursor = app.pull_cursor(&fixture.agent).await;
    rotate_epoch(&app.pool).await.unwrap();

    let page = app.pull_page(&fixture.agent, &cursor).await;

    assert_eq!(page["epochChanged"], true);
    assert_eq!(
        collect_field(&page["changes"]["events"], "id"),
        json!([fixture.event.id])
    );
}

#[sqlx::test(migrations = false)]
async fn treats_cursor_ahead_of_the_server_as_a_new_epoch(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let cursor = app.pull_cursor(&fixture.agent).await;
    app.execute_sql("UPDATE organization_counters SET change_sequence = change_sequence - 1")
        .await;

    let page = app.pull_page(&fixture.agent, &cursor).await;

    assert_eq!(page["epochChanged"], true);
}

#[sqlx::test(migrations = false)]
async fn reports_membership_that_ended_within_the_cursors_epoch(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let cursor = app.pull_cursor(&fixture.agent).await;
    app.remove_member(&fixture.agent).await;

    let response = app.send_sync(&fixture.agent, &cursor, &[]).await;

    response.assert_error(403, "membership_required");
}

#[sqlx::test(migrations = false)]
async fn reports_membership_that_a_restored_backup_lacks(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let cursor = app.pull_cursor(&fixture.agent).await;
    app.execute_sql(
        "DELETE FROM memberships USING users
         WHERE users.id = user_id AND display_name = 'Field agent'",
    )
    .await;
    rotate_epoch(&app.pool).await.unwrap();

    let response = app.send_sync(&fixture.agent, &cursor, &[]).await;

    response.assert_error(403, "membership_not_restored");
}
