use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn create_profile(
    app: &TestApp,
    user: &TestUser,
    name: &str,
    permissions: &[&str],
) -> TestResponse {
    let body = json!({ "name": name, "permissions": permissions });
    app.post("/profiles").with_user(user).with_json(body).await
}

async fn update_profile(
    app: &TestApp,
    user: &TestUser,
    profile_id: Uuid,
    permissions: &[&str],
) -> TestResponse {
    let body = json!({ "name": "Surveyor", "permissions": permissions });
    app.put(format!("/profiles/{profile_id}"))
        .with_user(user)
        .with_json(body)
        .await
}

async fn delete_profile(app: &TestApp, user: &TestUser, profile_id: Uuid) -> TestResponse {
    app.delete(format!("/profiles/{profile_id}"))
        .with_user(user)
        .await
}

#[sqlx::test(migrations = false)]
async fn lists_default_profiles(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let viewer = app.create_member(&organization, VIEWER).await;

    let profiles = app.read_json(&viewer, "/profiles").await;

    assert_eq!(
        collect_field(&profiles, "name"),
        json!(["Administrator", "Manager", "Field agent", "Viewer"])
    );
}

#[sqlx::test(migrations = false)]
async fn does_not_find_profile_of_another_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let other_organization = app.create_organization().await;
    let profile_id = app.get_profile_id(&other_organization, VIEWER).await;

    update_profile(&app, &organization.administrator, profile_id, &[])
        .await
        .assert_error(404, "not_found");
    delete_profile(&app, &organization.administrator, profile_id)
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_profile_changes_without_permission(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let manager = app.create_member(&organization, MANAGER).await;
    let profile_id = app.get_profile_id(&organization, VIEWER).await;

    create_profile(&app, &manager, "Surveyor", &[])
        .await
        .assert_error(403, "permission_denied");
    update_profile(&app, &manager, profile_id, &[])
        .await
        .assert_error(403, "permission_denied");
    delete_profile(&app, &manager, profile_id)
        .await
        .assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn refuses_new_profile_with_permission_that_creator_lacks(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let member = app
        .create_member_with_permissions(&organization, &["member.manage"])
        .await;

    let response = create_profile(&app, &member, "Surveyor", &["report.export"]).await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_add_permission_to_own_profile(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let member = app
        .create_member_with_permissions(&organization, &["member.manage"])
        .await;
    let profile_id = get_text(&app.read_member(&member, &member.email).await, "profileId");

    let permissions = ["member.manage", "report.export"];
    let response = update_profile(&app, &member, profile_id.parse().unwrap(), &permissions).await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn rejects_unknown_permission(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;

    let response = create_profile(
        &app,
        &organization.administrator,
        "Surveyor",
        &["everything"],
    )
    .await;

    response.assert_field_error("permissions[0]", "invalid");
}

#[sqlx::test(migrations = false)]
async fn rejects_name_of_existing_profile(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;

    let response = create_profile(&app, &organization.administrator, " viewer", &[]).await;

    response.assert_field_error("name", "taken");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_reduce_profile_of_last_administrator(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let profile_id = app.get_profile_id(&organization, ADMINISTRATOR).await;

    let response = update_profile(
        &app,
        &organization.administrator,
        profile_id,
        &["member.manage"],
    )
    .await;

    response.assert_error(409, "last_administrator");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_delete_profile_of_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    app.create_member(&organization, VIEWER).await;
    let profile_id = app.get_profile_id(&organization, VIEWER).await;

    let response = delete_profile(&app, &organization.administrator, profile_id).await;

    response.assert_error(409, "profile_in_use");
}

#[sqlx::test(migrations = false)]
async fn creates_profile_without_repeated_permissions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;

    let permissions = ["report.export", "event.manage", "report.export"];
    let response =
        create_profile(&app, &organization.administrator, "Surveyor", &permissions).await;

    assert_eq!(
        response.expect_json(200)["permissions"],
        json!(["event.manage", "report.export"])
    );
}

#[sqlx::test(migrations = false)]
async fn applies_profile_change_to_its_members(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let viewer = app.create_member(&organization, VIEWER).await;
    let profile_id = app.get_profile_id(&organization, VIEWER).await;

    update_profile(
        &app,
        &organization.administrator,
        profile_id,
        &["report.export"],
    )
    .await
    .assert_status(200);

    let account = app.read_json(&viewer, "/me").await;
    assert_eq!(
        account["organizations"][0]["permissions"],
        json!(["report.export"])
    );
}

#[sqlx::test(migrations = false)]
async fn deletes_profile_that_only_removed_members_had(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let viewer = app.create_member(&organization, VIEWER).await;
    app.remove_member(&viewer).await;
    let profile_id = app.get_profile_id(&organization, VIEWER).await;

    delete_profile(&app, &organization.administrator, profile_id)
        .await
        .assert_status(204);

    let profiles = app
        .read_json(&organization.administrator, "/profiles")
        .await;
    assert_eq!(
        collect_field(&profiles, "name"),
        json!(["Administrator", "Manager", "Field agent"])
    );
}
