use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

async fn rename_user(app: &TestApp, user: &TestUser, display_name: &str) -> TestResponse {
    app.patch("/me")
        .with_user(user)
        .with_json(json!({ "displayName": display_name }))
        .await
}

#[sqlx::test(migrations = false)]
async fn lists_organization_with_profile_and_permissions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let agent = app.create_member(&organization, FIELD_AGENT).await;
    app.create_organization().await;

    let account = app.read_json(&agent, "/me").await;

    let expected_organization = json!({
        "id": organization.id,
        "name": "Acme Inspections",
        "profileName": "Field agent",
        "permissions": ["evidence.create", "evidence.editOwn"],
    });
    assert_eq!(account["organizations"], json!([expected_organization]));
}

#[sqlx::test(migrations = false)]
async fn omits_organization_of_removed_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let agent = app.create_member(&organization, FIELD_AGENT).await;
    app.remove_member(&agent).await;

    let account = app.read_json(&agent, "/me").await;

    assert_eq!(account["organizations"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn rejects_blank_display_name(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    let response = rename_user(&app, &user, "  ").await;

    response.assert_field_error("displayName", "required");
}

#[sqlx::test(migrations = false)]
async fn limits_display_name_in_characters(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;

    rename_user(&app, &user, &"é".repeat(80))
        .await
        .assert_status(200);
    rename_user(&app, &user, &"é".repeat(81))
        .await
        .assert_field_error("displayName", "too_long");
}

#[sqlx::test(migrations = false)]
async fn sends_new_display_name_to_other_members(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let agent = app.create_member(&organization, FIELD_AGENT).await;
    let cursor = app.pull_cursor(&organization.administrator).await;

    rename_user(&app, &agent, " Zoë Lima ")
        .await
        .assert_status(200);

    let page = app.pull_page(&organization.administrator, &cursor).await;
    let names = collect_field(&page["changes"]["directory"]["members"], "displayName");
    assert_eq!(names, json!(["Administrator", "Zoë Lima"]));
}

#[sqlx::test(migrations = false)]
async fn refuses_to_delete_account_of_last_administrator(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;

    let response = app
        .delete("/me")
        .with_user(&organization.administrator)
        .await;

    response.assert_error(409, "last_administrator");
    app.get("/members")
        .with_user(&organization.administrator)
        .await
        .assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn ends_credentials_of_deleted_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user_with_password().await;

    app.delete("/me").with_user(&user).await.assert_status(204);

    app.get("/me")
        .with_user(&user)
        .await
        .assert_error(401, "session_revoked");
    app.sign_in(&user.email, PASSWORD)
        .await
        .assert_error(401, "invalid_credentials");
}

#[sqlx::test(migrations = false)]
async fn keeps_evidence_and_name_of_deleted_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.create_evidence(&fixture).await;

    app.delete("/me")
        .with_user(&fixture.agent)
        .await
        .assert_status(204);

    let changes = app.pull_changes(&fixture.administrator).await;
    let author = &changes["directory"]["members"][1];
    assert_eq!(changes["evidence"][0]["authorId"], author["userId"]);
    assert_eq!(author["displayName"], "Field agent");
    assert_eq!(author["email"], json!(null));
    assert_eq!(author["status"], "removed");
}

#[sqlx::test(migrations = false)]
async fn creates_new_account_for_address_of_deleted_one(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    app.delete("/me").with_user(&user).await.assert_status(204);

    let new_user = app.sign_in_with_code(&user.email).await;

    assert_ne!(new_user.id, user.id);
}
