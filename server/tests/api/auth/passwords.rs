use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const NEW_PASSWORD: &str = "a new passphrase";

async fn set_password(
    app: &TestApp,
    user: &TestUser,
    password: &str,
    current_password: Option<&str>,
) -> TestResponse {
    let body = json!({ "password": password, "currentPassword": current_password });
    app.put("/me/password")
        .with_user(user)
        .with_json(body)
        .await
}

#[sqlx::test(migrations = false)]
async fn rejects_sign_in_with_malformed_address(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.sign_in("ana at example.test", PASSWORD).await;

    response.assert_field_error("email", "invalid");
}

#[sqlx::test(migrations = false)]
async fn rejects_sign_in_with_wrong_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user_with_password().await;

    let response = app.sign_in(&user.email, "incorrect password").await;

    response.assert_error(401, "invalid_credentials");
}

#[sqlx::test(migrations = false)]
async fn answers_unknown_address_like_account_without_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let known_response = app.sign_in(&user.email, PASSWORD).await;
    let unknown_response = app.sign_in("unknown@example.test", PASSWORD).await;

    known_response.assert_error(401, "invalid_credentials");
    assert_eq!(
        unknown_response.expect_json(401),
        known_response.parse_json()
    );
}

#[sqlx::test(migrations = false)]
async fn signs_in_with_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user_with_password().await;

    let session = app.sign_in(&user.email, PASSWORD).await.expect_json(200);

    let access_token = get_text(&session, "accessToken");
    let account = app
        .get("/me")
        .with_access_token(&access_token)
        .await
        .expect_json(200);
    let expected_user =
        json!({ "id": user.id, "email": user.email, "displayName": "Ana", "hasPassword": true });
    assert_eq!(session["user"], expected_user);
    assert_eq!(account["user"], expected_user);
}

#[sqlx::test(migrations = false)]
async fn ignores_capitals_and_spaces_in_address(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user_with_password().await;

    let response = app
        .sign_in(&format!(" {} ", user.email.to_uppercase()), PASSWORD)
        .await;

    assert_eq!(response.expect_json(200)["user"]["id"], json!(user.id));
}

#[sqlx::test(migrations = false)]
async fn rejects_short_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let response = set_password(&app, &user, "1234567", None).await;

    response.assert_field_error("password", "too_short");
}

#[sqlx::test(migrations = false)]
async fn requires_current_password_to_change_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user_with_password().await;

    let response = set_password(&app, &user, NEW_PASSWORD, None).await;

    response.assert_field_error("currentPassword", "required");
}

#[sqlx::test(migrations = false)]
async fn rejects_wrong_current_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user_with_password().await;

    let response = set_password(&app, &user, NEW_PASSWORD, Some("incorrect password")).await;

    response.assert_error(422, "wrong_password");
}

#[sqlx::test(migrations = false)]
async fn replaces_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user_with_password().await;

    set_password(&app, &user, NEW_PASSWORD, Some(PASSWORD))
        .await
        .assert_status(204);

    app.sign_in(&user.email, PASSWORD).await.assert_status(401);
    app.sign_in(&user.email, NEW_PASSWORD)
        .await
        .assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn resets_password_after_sign_in_by_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let email = app.create_user_with_password().await.email;
    let user = app.sign_in_with_code(&email).await;

    set_password(&app, &user, NEW_PASSWORD, None)
        .await
        .assert_status(204);

    app.sign_in(&email, NEW_PASSWORD).await.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn refuses_reset_15_minutes_after_sign_in_by_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let email = app.create_user_with_password().await.email;
    let user = app.sign_in_with_code(&email).await;
    app.execute_sql("UPDATE sessions SET created_at = created_at - interval '15 minutes'")
        .await;

    let response = set_password(&app, &user, NEW_PASSWORD, None).await;

    response.assert_field_error("currentPassword", "required");
}

#[sqlx::test(migrations = false)]
async fn revokes_only_other_sessions_when_password_changes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let other_device = app.sign_in_with_code(&user.email).await;

    set_password(&app, &user, NEW_PASSWORD, None)
        .await
        .assert_status(204);

    app.get("/me")
        .with_user(&other_device)
        .await
        .assert_error(401, "session_revoked");
    app.get("/me").with_user(&user).await.assert_status(200);
}

/// Runs `request` while another device's password change commits.
async fn run_during_password_change(
    app: &TestApp,
    request: impl Future<Output = TestResponse>,
) -> TestResponse {
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::raw_sql("UPDATE users SET password_hash = 'replaced'; DELETE FROM sessions")
        .execute(&mut *transaction)
        .await
        .unwrap();
    let (response, ()) = tokio::join!(request, async {
        wait_until_blocked(&app.pool).await;
        transaction.commit().await.unwrap();
    });
    response
}

#[sqlx::test(migrations = false)]
async fn rejects_sign_in_whose_password_is_replaced_during_verification(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user_with_password().await;

    let response = run_during_password_change(&app, app.sign_in(&user.email, PASSWORD)).await;

    response.assert_error(401, "invalid_credentials");
}

#[sqlx::test(migrations = false)]
async fn rejects_password_change_whose_session_is_revoked_during_hashing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let request = set_password(&app, &user, NEW_PASSWORD, None);

    let response = run_during_password_change(&app, request).await;

    response.assert_error(401, "session_revoked");
}
