//! Behaviour that all routes share.

use pinproof_server::http::middleware::apply_middleware;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn send_account_update(app: &TestApp, body: impl Into<String>) -> TestResponse {
    let user = app.create_user("Ana").await;
    app.patch("/me")
        .with_user(&user)
        .with_body("application/json", body.into())
        .await
}

#[sqlx::test(migrations = false)]
async fn answers_unknown_path_with_error_body(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let body = app.get("/unknown").await.expect_json(404);

    assert_eq!(
        body,
        json!({ "code": "not_found", "message": body["message"], "fields": null, "limit": null })
    );
}

#[sqlx::test(migrations = false)]
async fn answers_malformed_path_parameter_with_error_body(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let response = app.delete("/me/sessions/not-a-uuid").with_user(&user).await;

    response.assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn answers_panic_with_error_body(pool: PgPool) {
    let app = TestApp::new(pool).await;
    async fn panic_in_handler() {
        panic!("handler failed");
    }
    let routes = axum::Router::new().route("/panic", axum::routing::get(panic_in_handler));
    let router = apply_middleware(routes, &app.state.config).with_state(app.state.clone());

    let response = TestApp { router, ..app }.get("/panic").await;

    response.assert_error(500, "internal_error");
}

#[sqlx::test(migrations = false)]
async fn hides_cause_of_internal_error(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.execute_sql("ALTER TABLE sessions RENAME TO renamed_sessions")
        .await;

    let body = app.refresh_session("token").await.expect_json(500);

    assert_eq!(
        body["message"],
        "see the server log entry with this x-request-id"
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_malformed_json(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = send_account_update(&app, r#"{"displayName": "#).await;

    response.assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn names_field_of_wrong_type(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = send_account_update(&app, r#"{"displayName": 7}"#).await;

    response.assert_field_error("displayName", "invalid");
}

#[sqlx::test(migrations = false)]
async fn cleans_null_character_and_unpaired_surrogate(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = send_account_update(&app, r#"{"displayName": "A\u0000na \ud83d"}"#).await;

    assert_eq!(response.expect_json(200)["displayName"], "Ana \u{fffd}");
}

#[sqlx::test(migrations = false)]
async fn names_limit_of_oversized_body(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let body = send_account_update(&app, " ".repeat(8 * 1024 * 1024 + 1))
        .await
        .expect_json(413);

    assert_eq!(
        body["limit"],
        json!({ "name": "max_json_body_bytes", "value": 8_388_608 })
    );
}

#[sqlx::test(migrations = false)]
async fn identifies_each_request(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.get("/health").await;

    assert!(Uuid::try_parse_ascii(response.headers["x-request-id"].as_bytes()).is_ok());
}

#[sqlx::test(migrations = false)]
async fn forbids_caching_by_default(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let response = app.get("/me").with_user(&user).await;

    assert_eq!(response.headers["cache-control"], "no-store");
}

#[sqlx::test(migrations = false)]
async fn allows_only_configured_origins(pool: PgPool) {
    let app =
        TestApp::with_arguments(pool, &["--cors-origins=https://a.test, https://b.test/"]).await;

    let allowed_response = app
        .get("/health")
        .with_header("Origin", "https://b.test")
        .await;
    let other_response = app
        .get("/health")
        .with_header("Origin", "https://c.test")
        .await;

    assert_eq!(
        allowed_response.headers["access-control-allow-origin"],
        "https://b.test"
    );
    assert_eq!(
        other_response.headers.get("access-control-allow-origin"),
        None
    );
}

#[sqlx::test(migrations = false)]
async fn is_ready_when_database_answers(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.get("/ready").await;

    response.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn is_healthy_but_not_ready_without_database(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.pool.close().await;

    app.get("/health").await.assert_status(200);
    app.get("/ready")
        .await
        .assert_error(503, "service_unavailable");
}
