use serde_json::{Value, json};
use sqlx::PgPool;

use super::TeamScenario;
use crate::support::*;

fn create_settings() -> Value {
    json!({
        "name": "Norte Engenharia",
        "timeZone": "America/Sao_Paulo",
        "reportLanguage": "pt-BR",
        "paperSize": "letter",
        "categories": ["Roof", "Drainage"],
    })
}

async fn save_settings(app: &TestApp, user: &TestUser, settings: &Value) -> TestResponse {
    app.put("/orgs/current")
        .with_user(user)
        .with_json(settings)
        .await
}

#[sqlx::test(migrations = false)]
async fn rejects_organization_without_name(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let response = app
        .post("/orgs")
        .with_user(&user)
        .with_json(json!({ "timeZone": "UTC" }))
        .await;

    response.assert_field_error("name", "required");
}

#[sqlx::test(migrations = false)]
async fn rejects_unknown_time_zone(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let body = json!({ "name": "Acme", "timeZone": "Europe/Atlantis" });
    let response = app.post("/orgs").with_user(&user).with_json(body).await;

    response.assert_field_error("timeZone", "invalid");
}

#[sqlx::test(migrations = false)]
async fn makes_creator_administrator(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let body = json!({ "name": " Acme ", "timeZone": "Europe/Lisbon" });
    let organization = app
        .post("/orgs")
        .with_user(&user)
        .with_json(body)
        .await
        .expect_json(200);

    assert_eq!(organization["name"], "Acme");
    assert_eq!(organization["profileName"], "Administrator");
    assert_eq!(organization["permissions"].as_array().unwrap().len(), 9);
}

#[sqlx::test(migrations = false)]
async fn starts_with_categories_in_report_language(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let body = json!({ "name": "Acme", "timeZone": "Europe/Madrid", "reportLanguage": "es" });
    let organization = app
        .post("/orgs")
        .with_user(&user)
        .with_json(body)
        .await
        .expect_json(200);

    let member = user.select_organization(get_text(&organization, "id").parse().unwrap());
    let settings = app.read_json(&member, "/orgs/current").await;
    assert_eq!(settings["categories"][0], "Estructura");
}

#[sqlx::test(migrations = false)]
async fn names_default_profiles_in_report_language(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let body = json!({ "name": "Acme", "timeZone": "Europe/Madrid", "reportLanguage": "es" });
    let response = app.post("/orgs").with_user(&user).with_json(body).await;

    assert_eq!(response.expect_json(200)["profileName"], "Administrador");
}

#[sqlx::test(migrations = false)]
async fn requires_organization_header(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let response = app.get("/orgs/current").with_user(&user).await;

    response.assert_field_error("X-Org-Id", "required");
}

#[sqlx::test(migrations = false)]
async fn refuses_settings_change_without_permission(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let manager = team.add_member(MANAGER).await;

    let response = save_settings(&team.app, &manager, &create_settings()).await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn rejects_long_category(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let mut settings = create_settings();
    settings["categories"] = json!(["Roof", "x".repeat(61)]);

    let response = save_settings(&team.app, &team.administrator, &settings).await;

    response.assert_field_error("categories[1]", "too_long");
}

#[sqlx::test(migrations = false)]
async fn drops_blank_and_repeated_categories(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let mut settings = create_settings();
    settings["categories"] = json!([" Roof ", "", "roof", "Drainage"]);

    let response = save_settings(&team.app, &team.administrator, &settings).await;

    assert_eq!(
        response.expect_json(200)["categories"],
        json!(["Roof", "Drainage"])
    );
}

#[sqlx::test(migrations = false)]
async fn shows_saved_settings_to_every_member(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;
    let mut settings = create_settings();

    save_settings(&team.app, &team.administrator, &settings)
        .await
        .assert_status(200);

    settings["id"] = json!(team.organization.id);
    assert_eq!(team.app.read_json(&viewer, "/orgs/current").await, settings);
}
