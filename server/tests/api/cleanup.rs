use pinproof_server::cleanup::run_cleanup;
use sqlx::PgPool;

use crate::support::*;

/// Creates a session, a magic link, an invite and four rate-limit counters.
async fn create_expiring_rows(app: &TestApp) {
    let organization = app.create_organization().await;
    app.invite_viewer(
        &organization,
        &organization.administrator,
        "bo@example.test",
    )
    .await;
    app.request_magic_link("bo@example.test")
        .await
        .assert_status(204);
}

async fn count_expiring_rows(app: &TestApp) -> Vec<i64> {
    sqlx::query_scalar(
        "SELECT ARRAY[(SELECT count(*) FROM sessions),
                      (SELECT count(*) FROM magic_links),
                      (SELECT count(*) FROM memberships WHERE status = 'invited'),
                      (SELECT count(*) FROM rate_limits)]",
    )
    .fetch_one(&app.pool)
    .await
    .unwrap()
}

#[sqlx::test(migrations = false)]
async fn keeps_current_rows_and_recently_expired_invite(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_expiring_rows(&app).await;
    app.execute_sql("UPDATE memberships SET invite_expires_at = now() - interval '29 days'")
        .await;

    run_cleanup(&app.state).await.unwrap();

    assert_eq!(count_expiring_rows(&app).await, [1, 1, 1, 4]);
}

#[sqlx::test(migrations = false)]
async fn deletes_expired_rows_when_two_instances_run_together(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_expiring_rows(&app).await;
    app.execute_sql(
        "UPDATE sessions SET expires_at = now();
         UPDATE magic_links SET expires_at = now();
         UPDATE rate_limits SET expires_at = now();
         UPDATE memberships SET invite_expires_at = now() - interval '30 days'",
    )
    .await;

    tokio::try_join!(run_cleanup(&app.state), run_cleanup(&app.state)).unwrap();

    assert_eq!(count_expiring_rows(&app).await, [0, 0, 0, 0]);
}
