use chrono::Utc;
use futures_util::future::join_all;
use pinproof_server::auth::TokenKeys;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

/// Returns the successor of `refresh_token`.
async fn rotate_token(app: &TestApp, refresh_token: &str) -> String {
    get_text(
        &app.refresh_session(refresh_token).await.expect_json(200),
        "refreshToken",
    )
}

async fn get_session_path(app: &TestApp, user: &TestUser) -> String {
    let sessions = app.read_json(user, "/me/sessions").await;
    format!("/me/sessions/{}", get_text(&sessions[0], "id"))
}

#[sqlx::test(migrations = false)]
async fn rejects_access_token_signed_with_another_secret(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let claims = app
        .state
        .token_keys
        .decode_access_token(&user.access_token)
        .unwrap();
    let other_keys = TokenKeys::new("another-secret-of-at-least-32-bytes").unwrap();

    let response = app
        .get("/me")
        .with_access_token(&other_keys.encode_access_token(&claims).unwrap())
        .await;

    response.assert_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn reports_expired_access_token(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let keys = &app.state.token_keys;
    let mut claims = keys.decode_access_token(&user.access_token).unwrap();
    claims.expires_at = Utc::now().timestamp() - 1;

    let response = app
        .get("/me")
        .with_access_token(&keys.encode_access_token(&claims).unwrap())
        .await;

    response.assert_error(401, "token_expired");
}

#[sqlx::test(migrations = false)]
async fn rejects_unknown_refresh_token(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.refresh_session("unknown").await;

    response.assert_error(401, "session_revoked");
}

#[sqlx::test(migrations = false)]
async fn rejects_refresh_token_unused_for_90_days(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    app.execute_sql("UPDATE sessions SET expires_at = expires_at - interval '90 days'")
        .await;

    let response = app.refresh_session(&user.refresh_token).await;

    response.assert_error(401, "session_revoked");
}

#[sqlx::test(migrations = false)]
async fn extends_session_at_each_refresh(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let advance_89_days = "UPDATE sessions SET expires_at = expires_at - interval '89 days'";
    app.execute_sql(advance_89_days).await;
    let next_token = rotate_token(&app, &user.refresh_token).await;
    app.execute_sql(advance_89_days).await;

    let response = app.refresh_session(&next_token).await;

    response.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn issues_new_tokens_at_refresh(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let tokens = app
        .refresh_session(&user.refresh_token)
        .await
        .expect_json(200);

    assert_ne!(tokens["refreshToken"], user.refresh_token);
    app.get("/me")
        .with_access_token(&get_text(&tokens, "accessToken"))
        .await
        .assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn accepts_previous_refresh_token_after_lost_response(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let lost_token = rotate_token(&app, &user.refresh_token).await;

    let resent_token = rotate_token(&app, &user.refresh_token).await;

    assert_eq!(resent_token, lost_token);
}

#[sqlx::test(migrations = false)]
async fn keeps_every_result_of_concurrent_refreshes_valid(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let next_tokens = join_all((0..10).map(|_| rotate_token(&app, &user.refresh_token))).await;

    for next_token in next_tokens {
        app.refresh_session(&next_token).await.assert_status(200);
    }
}

#[sqlx::test(migrations = false)]
async fn rejects_previous_refresh_token_once_successor_is_used(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let next_token = rotate_token(&app, &user.refresh_token).await;
    rotate_token(&app, &next_token).await;

    let response = app.refresh_session(&user.refresh_token).await;

    response.assert_error(401, "session_revoked");
}

#[sqlx::test(migrations = false)]
async fn does_not_report_revocation_when_database_is_unavailable(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    app.pool.close().await;

    let response = app.refresh_session(&user.refresh_token).await;

    response.assert_error(503, "service_unavailable");
}

#[sqlx::test(migrations = false)]
async fn ends_both_tokens_at_sign_out(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    app.post("/auth/sign-out")
        .with_user(&user)
        .await
        .assert_status(204);

    app.get("/me")
        .with_user(&user)
        .await
        .assert_error(401, "session_revoked");
    app.refresh_session(&user.refresh_token)
        .await
        .assert_error(401, "session_revoked");
}

#[sqlx::test(migrations = false)]
async fn lists_own_sessions_with_current_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    app.sign_in_with_code(&user.email).await;
    app.create_user("Bo").await;

    let sessions = app.read_json(&user, "/me/sessions").await;

    assert_eq!(
        collect_field(&sessions, "deviceName"),
        json!(["Test device", "Pixel 9"])
    );
    assert_eq!(collect_field(&sessions, "isCurrent"), json!([true, false]));
}

#[sqlx::test(migrations = false)]
async fn refuses_to_revoke_session_of_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let other_user = app.create_user("Bo").await;

    let response = app
        .delete(get_session_path(&app, &other_user).await)
        .with_user(&user)
        .await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn revokes_lost_device_at_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let lost_device = app.sign_in_with_code(&user.email).await;

    app.delete(get_session_path(&app, &lost_device).await)
        .with_user(&user)
        .await
        .assert_status(204);

    app.get("/me")
        .with_user(&lost_device)
        .await
        .assert_error(401, "session_revoked");
}
