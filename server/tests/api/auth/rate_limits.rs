use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const EMAIL: &str = "ana@example.test";
const WRONG_CODE: &str = "ABCD-EFGH";

async fn fail_code_attempts(app: &TestApp, attempt_count: usize) {
    for _ in 0..attempt_count {
        app.redeem_code(EMAIL, WRONG_CODE)
            .await
            .assert_error(401, "invalid_code");
    }
}

async fn redeem_wrong_token(app: &TestApp, forwarded_for: &str) -> TestResponse {
    app.post("/auth/magic/redeem")
        .with_header("X-Forwarded-For", forwarded_for)
        .with_json(json!({ "token": "wrong", "deviceName": "Pixel 9" }))
        .await
}

/// Brings every counter that exists to the limit of failures per client.
async fn exhaust_counters(app: &TestApp) {
    app.execute_sql("UPDATE rate_limits SET attempt_count = 100")
        .await;
}

#[sqlx::test(migrations = false)]
async fn refuses_correct_password_after_ten_failures(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user_with_password().await;
    for _ in 0..10 {
        app.sign_in(&user.email, "incorrect password")
            .await
            .assert_status(401);
    }

    let response = app.sign_in(&user.email, PASSWORD).await;

    response.assert_rate_limited("max_password_failures", 10);
}

#[sqlx::test(migrations = false)]
async fn does_not_count_successful_sign_ins(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user_with_password().await;

    for _ in 0..11 {
        app.sign_in(&user.email, PASSWORD).await.assert_status(200);
    }
}

#[sqlx::test(migrations = false)]
async fn limits_guesses_of_current_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user_with_password().await;
    let body = json!({ "password": PASSWORD, "currentPassword": "incorrect password" });
    app.put("/me/password")
        .with_user(&user)
        .with_json(&body)
        .await
        .assert_status(422);
    exhaust_counters(&app).await;

    let response = app
        .put("/me/password")
        .with_user(&user)
        .with_json(&body)
        .await;

    response.assert_rate_limited("max_password_failures", 10);
}

#[sqlx::test(migrations = false)]
async fn allows_only_ten_of_concurrent_code_guesses(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let responses = join_all((0..20).map(|_| app.redeem_code(EMAIL, WRONG_CODE))).await;

    assert_eq!(count_responses(&responses, 401), 10);
    assert_eq!(count_responses(&responses, 429), 10);
}

#[sqlx::test(migrations = false)]
async fn accepts_link_while_code_guesses_are_limited(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.request_magic_link(EMAIL).await.assert_status(204);
    fail_code_attempts(&app, 10).await;

    let response = app.redeem_token(&app.mailbox.get_last_token(EMAIL)).await;

    response.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn restarts_count_after_15_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    fail_code_attempts(&app, 10).await;
    app.execute_sql("UPDATE rate_limits SET expires_at = expires_at - interval '15 minutes'")
        .await;

    fail_code_attempts(&app, 10).await;

    app.redeem_code(EMAIL, WRONG_CODE)
        .await
        .assert_rate_limited("max_code_failures", 10);
}

#[sqlx::test(migrations = false)]
async fn limits_emails_to_one_address(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for _ in 0..5 {
        app.request_magic_link(EMAIL).await.assert_status(204);
    }

    let response = app.request_magic_link("ANA@example.test").await;

    response.assert_rate_limited("max_magic_links", 5);
    assert_eq!(app.mailbox.count_emails(), 5);
}

#[sqlx::test(migrations = false)]
async fn does_not_count_emails_that_could_not_be_sent(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.mailbox.set_unreachable(true);
    for _ in 0..5 {
        app.request_magic_link(EMAIL).await.assert_status(503);
    }
    app.mailbox.set_unreachable(false);

    let response = app.request_magic_link(EMAIL).await;

    response.assert_status(204);
}

#[sqlx::test(migrations = false)]
async fn limits_unredeemed_links_of_one_client(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.request_magic_link(EMAIL).await.assert_status(204);
    exhaust_counters(&app).await;

    let response = app.request_magic_link("bo@example.test").await;

    response.assert_rate_limited("max_failures_per_client", 100);
}

#[sqlx::test(migrations = false)]
async fn does_not_count_redeemed_link_against_client(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.sign_in_with_code(EMAIL).await;

    let attempt_count: i32 =
        sqlx::query_scalar("SELECT attempt_count FROM rate_limits WHERE subject = '127.0.0.1'")
            .fetch_one(&app.pool)
            .await
            .unwrap();
    assert_eq!(attempt_count, 0);
}

#[sqlx::test(migrations = false)]
async fn ignores_forwarded_address_by_default(pool: PgPool) {
    let app = TestApp::new(pool).await;
    redeem_wrong_token(&app, "192.0.2.1")
        .await
        .assert_status(401);
    exhaust_counters(&app).await;

    let response = redeem_wrong_token(&app, "192.0.2.2").await;

    response.assert_rate_limited("max_failures_per_client", 100);
}

#[sqlx::test(migrations = false)]
async fn identifies_client_by_last_address_in_configured_header(pool: PgPool) {
    let app = TestApp::with_arguments(pool, &["--client-ip-header=X-Forwarded-For"]).await;
    redeem_wrong_token(&app, "192.0.2.1")
        .await
        .assert_status(401);
    exhaust_counters(&app).await;

    redeem_wrong_token(&app, "192.0.2.2, 192.0.2.1")
        .await
        .assert_status(429);
    redeem_wrong_token(&app, "192.0.2.1, 192.0.2.2")
        .await
        .assert_status(401);
}

#[sqlx::test(migrations = false)]
async fn limits_guesses_of_invite_codes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    for _ in 0..10 {
        app.join_organization(&user, WRONG_CODE)
            .await
            .assert_error(422, "invalid_invite");
    }

    let response = app.join_organization(&user, WRONG_CODE).await;

    response.assert_rate_limited("max_join_failures", 10);
}
