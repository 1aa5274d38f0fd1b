mod language_model;
mod quota;

use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

/// Portuguese, so that these tests do not load the English dictionary.
const TEXT: &str = "hum trinca de quarenta centímetros na na parede";
const BUILT_IN_SUGGESTION: &str = "Trinca de 40 cm na parede.";

async fn request_suggestion(app: &TestApp, user: &TestUser, text: &str) -> TestResponse {
    let body = json!({ "text": text, "language": "pt-BR" });
    app.post("/ai/improve")
        .with_user(user)
        .with_json(body)
        .await
}

#[sqlx::test(migrations = false)]
async fn rejects_text_under_ten_characters_after_trimming(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let response = request_suggestion(&app, &user, "  vão úmido  ").await;

    response.assert_field_error("text", "too_short");
}

#[sqlx::test(migrations = false)]
async fn rejects_text_over_description_limit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let response = request_suggestion(&app, &user, &"a".repeat(5001)).await;

    response.assert_field_error("text", "too_long");
}

#[sqlx::test(migrations = false)]
async fn returns_suggestion_with_remaining_count(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let body = request_suggestion(&app, &user, TEXT).await.expect_json(200);

    assert_eq!(
        body,
        json!({
            "suggestion": BUILT_IN_SUGGESTION,
            "changed": true,
            "engine": "builtIn",
            "remainingCount": 49,
        })
    );
}

#[sqlx::test(migrations = false)]
async fn reports_no_change_for_clean_text_of_ten_characters(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let body = request_suggestion(&app, &user, "Vão úmido.\n")
        .await
        .expect_json(200);

    assert_eq!(body["changed"], false);
}

#[sqlx::test(migrations = false)]
async fn rejects_unsupported_language_without_using_quota(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let response = request_suggestion(&app, &user, "北墙有一条裂缝，长约40厘米").await;

    response.assert_error(422, "unsupported_language");
    let next_body = request_suggestion(&app, &user, TEXT).await.expect_json(200);
    assert_eq!(next_body["remainingCount"], 49);
}
