use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const EMAIL: &str = "ana@example.test";

/// Requests a link for `EMAIL` and returns its token and code.
async fn issue_link(app: &TestApp) -> (String, String) {
    app.request_magic_link(EMAIL).await.assert_status(204);
    (
        app.mailbox.get_last_token(EMAIL),
        app.mailbox.get_last_code(EMAIL),
    )
}

#[sqlx::test(migrations = false)]
async fn rejects_address_that_holds_a_header(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app
        .request_magic_link("ana@example.test\r\nBcc: bo@example.test")
        .await;

    response.assert_field_error("email", "invalid");
    assert_eq!(app.mailbox.count_emails(), 0);
}

#[sqlx::test(migrations = false)]
async fn reports_unreachable_mail_server(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.mailbox.set_unreachable(true);

    let response = app.request_magic_link(EMAIL).await;

    response.assert_error(503, "service_unavailable");
}

#[sqlx::test(migrations = false)]
async fn emails_link_and_code_as_text_and_html(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let (token, code) = issue_link(&app).await;

    let email = app.mailbox.get_last_email(EMAIL);
    let expected_link = format!("https://pinproof.test/open/sign-in#token={token}");
    assert_eq!(email.subject, "Sign in to Pinproof");
    assert!(email.text.contains(&expected_link));
    assert!(email.html.contains(&expected_link));
    assert!(email.html.contains(&code));
}

#[sqlx::test(migrations = false)]
async fn writes_email_in_language_of_device(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let body = json!({ "email": EMAIL, "language": "es-MX" });
    app.post("/auth/magic")
        .with_json(body)
        .await
        .assert_status(204);

    assert_eq!(
        app.mailbox.get_last_email(EMAIL).subject,
        "Inicia sesión en Pinproof"
    );
}

#[sqlx::test(migrations = false)]
async fn rejects_code_without_address(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let body = json!({ "code": "ABCD-EFGH", "deviceName": "Pixel 9" });
    let response = app.post("/auth/magic/redeem").with_json(body).await;

    response.assert_error(422, "validation_failed");
}

#[sqlx::test(migrations = false)]
async fn rejects_wrong_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    issue_link(&app).await;

    let response = app.redeem_code(EMAIL, "ABCD-EFGH").await;

    response.assert_error(401, "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn rejects_code_of_another_address(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (_, code) = issue_link(&app).await;

    let response = app.redeem_code("bo@example.test", &code).await;

    response.assert_error(401, "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn rejects_link_after_15_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (token, _) = issue_link(&app).await;
    app.execute_sql("UPDATE magic_links SET expires_at = expires_at - interval '15 minutes'")
        .await;

    let response = app.redeem_token(&token).await;

    response.assert_error(401, "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn creates_account_at_first_redemption(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (token, _) = issue_link(&app).await;

    let user = app.redeem_token(&token).await.expect_json(200)["user"].take();

    assert_eq!(
        user,
        json!({ "id": user["id"], "email": EMAIL, "displayName": null, "hasPassword": false })
    );
}

#[sqlx::test(migrations = false)]
async fn signs_in_to_existing_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let signed_in_user = app.sign_in_with_code(&user.email).await;

    assert_eq!(signed_in_user.id, user.id);
}

#[sqlx::test(migrations = false)]
async fn accepts_address_and_code_as_people_type_them(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (_, code) = issue_link(&app).await;

    let response = app
        .redeem_code("Ana@Example.test ", &code.to_lowercase().replace('-', " "))
        .await;

    assert_eq!(response.expect_json(200)["user"]["email"], EMAIL);
}

#[sqlx::test(migrations = false)]
async fn accepts_code_of_earlier_email(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (_, earlier_code) = issue_link(&app).await;
    issue_link(&app).await;

    let response = app.redeem_code(EMAIL, &earlier_code).await;

    response.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn consumes_link_when_code_is_used(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (token, code) = issue_link(&app).await;
    app.redeem_code(EMAIL, &code).await.assert_status(200);

    let response = app.redeem_token(&token).await;

    response.assert_error(401, "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn redeems_link_once_when_requests_race(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (token, _) = issue_link(&app).await;

    let responses = join_all((0..4).map(|_| app.redeem_token(&token))).await;

    assert_eq!(count_responses(&responses, 200), 1);
    assert_eq!(count_responses(&responses, 401), 3);
}

#[sqlx::test(migrations = false)]
async fn keeps_link_redeemable_after_mail_scanner_opens_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (token, _) = issue_link(&app).await;

    app.get(format!("/open/sign-in?token={token}"))
        .await
        .assert_status(200);
    app.get(format!("/auth/magic/redeem?token={token}"))
        .await
        .assert_status(404);

    app.redeem_token(&token).await.assert_status(200);
    app.redeem_token(&token)
        .await
        .assert_error(401, "invalid_code");
}

#[sqlx::test(migrations = false)]
async fn forbids_scripts_of_link_page_to_send_requests(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.get("/open/sign-in").await;

    let policy = response.headers["content-security-policy"]
        .to_str()
        .unwrap();
    assert!(policy.starts_with("default-src 'none';"));
    assert!(!policy.contains("connect-src"));
}

#[sqlx::test(migrations = false)]
async fn writes_link_page_in_language_of_browser(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app
        .get("/open/join")
        .with_header("Accept-Language", "pt-BR,en;q=0.8")
        .await;

    let html = String::from_utf8_lossy(&response.body);
    assert!(html.contains(r#"<a href="pinproof://join">Abrir o Pinproof</a>"#));
}
