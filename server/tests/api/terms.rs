use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const ACCEPTED_AT: &str = "2026-03-02T09:30:00Z";
const BACKDATE_TERMS: &str = "UPDATE terms_versions SET published_at = '2026-01-01'";

async fn publish_terms(app: &TestApp, user: &TestUser, version: &str) -> TestResponse {
    let body = json!({ "version": version, "body": "# Site rules\n\nWear a helmet." });
    app.post("/terms").with_user(user).with_json(body).await
}

async fn accept_terms(
    app: &TestApp,
    user: &TestUser,
    terms: &Value,
    accepted_at: &str,
) -> TestResponse {
    let path = format!("/terms/{}/accept", get_text(terms, "id"));
    app.post(path)
        .with_user(user)
        .with_json(json!({ "acceptedAt": accepted_at }))
        .await
}

async fn accept_current_terms(app: &TestApp, user: &TestUser, accepted_at: &str) {
    let terms = app.read_json(user, "/terms/current").await;
    accept_terms(app, user, &terms, accepted_at)
        .await
        .assert_status(204);
}

async fn download_pdf(app: &TestApp, user: &TestUser, terms: &Value) -> TestResponse {
    app.get(format!("/terms/{}/pdf", get_text(terms, "id")))
        .with_user(user)
        .await
}

async fn download_current_pdf(app: &TestApp, user: &TestUser, language: &str) -> TestResponse {
    let id = get_text(&app.read_json(user, "/terms/current").await, "id");
    app.get(format!("/terms/{id}/pdf?language={language}"))
        .with_user(user)
        .await
}

fn list_heading_indexes(text: &Value) -> Vec<usize> {
    let body = get_text(text, "body");
    let headings = body
        .lines()
        .enumerate()
        .filter(|(_, line)| line.starts_with("# "));
    headings.map(|(index, _)| index).collect()
}

fn read_first_page(response: &TestResponse) -> String {
    let document = lopdf::Document::load_mem(&response.body).unwrap();
    document.extract_text(&[1]).unwrap()
}

#[sqlx::test(migrations = false)]
async fn returns_default_terms_to_user_without_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let terms = app.read_json(&user, "/terms/current").await;

    assert_eq!(terms["orgId"], json!(null));
    assert_eq!(terms["version"], "1.0");
    assert_eq!(terms["accepted"], false);
}

#[sqlx::test(migrations = false)]
async fn refuses_to_publish_without_permission(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let manager = app.create_member(&organization, MANAGER).await;

    let response = publish_terms(&app, &manager, "2.0").await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn rejects_blank_version(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;

    let response = publish_terms(&app, &organization.administrator, " ").await;

    response.assert_field_error("version", "required");
}

#[sqlx::test(migrations = false)]
async fn rejects_version_that_is_already_published(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    publish_terms(&app, &organization.administrator, "2.0")
        .await
        .assert_status(200);

    let response = publish_terms(&app, &organization.administrator, "2.0").await;

    response.assert_field_error("version", "taken");
}

#[sqlx::test(migrations = false)]
async fn requires_new_acceptance_of_latest_version(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let agent = app.create_member(&organization, FIELD_AGENT).await;
    publish_terms(&app, &organization.administrator, "v9")
        .await
        .assert_status(200);
    accept_current_terms(&app, &agent, ACCEPTED_AT).await;

    publish_terms(&app, &organization.administrator, "v10")
        .await
        .assert_status(200);

    let terms = app.read_json(&agent, "/terms/current").await;
    assert_eq!(terms["version"], "v10");
    assert_eq!(terms["accepted"], false);
}

#[sqlx::test(migrations = false)]
async fn keeps_default_terms_for_other_organizations(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let other_organization = app.create_organization().await;

    publish_terms(&app, &organization.administrator, "2.0")
        .await
        .assert_status(200);

    let terms = app
        .read_json(&other_organization.administrator, "/terms/current")
        .await;
    assert_eq!(terms["orgId"], json!(null));
}

#[sqlx::test(migrations = false)]
async fn does_not_find_terms_of_another_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let terms = publish_terms(&app, &organization.administrator, "2.0")
        .await
        .expect_json(200);
    let outsider = app.create_organization().await.administrator;

    download_pdf(&app, &outsider, &terms)
        .await
        .assert_error(404, "not_found");
    accept_terms(&app, &outsider, &terms, ACCEPTED_AT)
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn rejects_malformed_acceptance_time(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let terms = app.read_json(&user, "/terms/current").await;

    let response = accept_terms(&app, &user, &terms, "yesterday").await;

    response.assert_field_error("acceptedAt", "invalid");
}

#[sqlx::test(migrations = false)]
async fn records_acceptance(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    accept_current_terms(&app, &user, ACCEPTED_AT).await;

    assert_eq!(
        app.read_json(&user, "/terms/current").await["accepted"],
        true
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_list_of_acceptances_without_permission(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let manager = app.create_member(&organization, MANAGER).await;

    let response = app.get("/terms/acceptances").with_user(&manager).await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn lists_first_acceptance_of_each_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let agent = app.create_member(&organization, FIELD_AGENT).await;
    app.execute_sql(BACKDATE_TERMS).await;
    accept_current_terms(&app, &agent, ACCEPTED_AT).await;
    accept_current_terms(&app, &agent, "2026-04-01T00:00:00Z").await;

    let acceptances = app
        .read_json(&organization.administrator, "/terms/acceptances")
        .await;

    assert_eq!(
        collect_field(&acceptances, "displayName"),
        json!(["Administrator", "Field agent"])
    );
    assert_eq!(
        collect_field(&acceptances, "acceptedAt"),
        json!([null, ACCEPTED_AT])
    );
}

#[sqlx::test(migrations = false)]
async fn replaces_acceptance_time_from_wrong_device_clock(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;

    accept_current_terms(&app, &organization.administrator, "2099-01-01T00:00:00Z").await;

    let (accepted_at, received_at): (DateTime<Utc>, DateTime<Utc>) =
        sqlx::query_as("SELECT accepted_at, received_at FROM terms_acceptances")
            .fetch_one(&app.pool)
            .await
            .unwrap();
    assert_eq!(accepted_at, received_at);
}

#[sqlx::test(migrations = false)]
async fn serves_terms_as_pdf(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let terms = publish_terms(&app, &organization.administrator, "2.0")
        .await
        .expect_json(200);

    let response = download_pdf(&app, &organization.administrator, &terms).await;

    assert_eq!(response.headers["content-type"], "application/pdf");
    let text = read_first_page(&response);
    assert!(text.contains("helmet"), "text: {text}");
}

#[sqlx::test(migrations = false)]
async fn titles_and_dates_pdf_in_language_and_time_zone_of_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let administrator = app.create_organization().await.administrator;
    let terms = publish_terms(&app, &administrator, "2.0")
        .await
        .expect_json(200);
    app.execute_sql(
        "UPDATE organizations SET report_language = 'es', time_zone = 'America/Lima';
         UPDATE terms_versions SET published_at = '2026-03-02T01:00:00Z'",
    )
    .await;

    let text = read_first_page(&download_pdf(&app, &administrator, &terms).await);

    assert!(text.contains("Términos de uso"), "text: {text}");
    assert!(
        text.contains("publicada el 1 de marzo de 2026"),
        "text: {text}"
    );
}

#[sqlx::test(migrations = false)]
async fn titles_pdf_of_default_terms_in_english(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let administrator = app.create_organization().await.administrator;
    app.execute_sql("UPDATE organizations SET report_language = 'es'")
        .await;
    let terms = app.read_json(&administrator, "/terms/current").await;

    let text = read_first_page(&download_pdf(&app, &administrator, &terms).await);

    assert!(text.contains("Terms of use"), "text: {text}");
}

#[sqlx::test(migrations = false)]
async fn translates_every_section_of_default_terms(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let terms = app.read_json(&user, "/terms/current").await;

    let translations = &terms["translations"];
    assert_eq!(
        collect_field(translations, "language"),
        json!(["pt-BR", "es"])
    );
    assert_eq!(
        list_heading_indexes(&translations[0]),
        list_heading_indexes(&terms)
    );
    assert_eq!(
        list_heading_indexes(&translations[1]),
        list_heading_indexes(&terms)
    );
}

#[sqlx::test(migrations = false)]
async fn does_not_translate_terms_of_organization_with_the_default_version_number(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let administrator = app.create_organization().await.administrator;

    let response = publish_terms(&app, &administrator, "1.0").await;

    assert_eq!(response.expect_json(200)["translations"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn serves_pdf_of_default_terms_in_requested_language(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let text = read_first_page(&download_current_pdf(&app, &user, "pt-BR").await);

    assert!(text.contains("Termos de uso"), "text: {text}");
    assert!(text.contains("Suas responsabilidades"), "text: {text}");
}

#[sqlx::test(migrations = false)]
async fn ignores_requested_language_for_pdf_of_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let administrator = app.create_organization().await.administrator;
    publish_terms(&app, &administrator, "2.0")
        .await
        .assert_status(200);

    let text = read_first_page(&download_current_pdf(&app, &administrator, "es").await);

    assert!(text.contains("Terms of use"), "text: {text}");
    assert!(text.contains("helmet"), "text: {text}");
}

#[sqlx::test(migrations = false)]
async fn rejects_unknown_pdf_language(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let response = download_current_pdf(&app, &user, "fr").await;

    response.assert_error(422, "validation_failed");
}
