use futures_util::future::join_all;
use sqlx::PgPool;

use super::{TEXT, request_suggestion};
use crate::support::*;

/// Returns a user who has had 50 suggestions today.
async fn create_user_without_quota(app: &TestApp) -> TestUser {
    let user = app.create_user("Ana").await;
    app.execute_sql(
        "INSERT INTO suggestion_usage (user_id, suggestion_count) SELECT id, 50 FROM users",
    )
    .await;
    user
}

async fn request_remaining_count(app: &TestApp, user: &TestUser) -> serde_json::Value {
    request_suggestion(app, user, TEXT).await.expect_json(200)["remainingCount"].take()
}

#[sqlx::test(migrations = false)]
async fn refuses_fifty_first_suggestion(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = create_user_without_quota(&app).await;

    let response = request_suggestion(&app, &user, TEXT).await;

    response.assert_error(429, "quota_exceeded");
}

#[sqlx::test(migrations = false)]
async fn grants_exactly_fifty_concurrent_requests(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let responses = join_all((0..60).map(|_| request_suggestion(&app, &user, TEXT))).await;

    assert_eq!(count_responses(&responses, 200), 50);
    assert_eq!(count_responses(&responses, 429), 10);
}

#[sqlx::test(migrations = false)]
async fn resets_on_next_utc_day(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = create_user_without_quota(&app).await;

    app.execute_sql("UPDATE suggestion_usage SET usage_date = usage_date - 1")
        .await;

    assert_eq!(request_remaining_count(&app, &user).await, 49);
}

#[sqlx::test(migrations = false)]
async fn counts_each_user_separately(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_user_without_quota(&app).await;
    let other_user = app.create_user("Rui").await;

    assert_eq!(request_remaining_count(&app, &other_user).await, 49);
}

#[sqlx::test(migrations = false)]
async fn does_not_count_failed_request(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    request_suggestion(&app, &user, "curto")
        .await
        .assert_status(422);

    assert_eq!(request_remaining_count(&app, &user).await, 49);
}

#[sqlx::test(migrations = false)]
async fn hides_usage_from_other_users(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_user_without_quota(&app).await;
    let other_user = app.create_organization().await.administrator;
    let mut transaction = app.create_tenant(&other_user).begin_read().await.unwrap();

    let rows = sqlx::query("SELECT FROM suggestion_usage")
        .fetch_all(&mut *transaction)
        .await
        .unwrap();

    assert_eq!(rows.len(), 0);
}
