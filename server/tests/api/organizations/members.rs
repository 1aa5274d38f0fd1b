use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn assign_profile(
    app: &TestApp,
    user: &TestUser,
    member: &TestUser,
    profile_id: Uuid,
) -> TestResponse {
    let path = format!("/members/{}", app.get_member_id(member).await);
    app.patch(path)
        .with_user(user)
        .with_json(json!({ "profileId": profile_id }))
        .await
}

async fn customize_member(
    app: &TestApp,
    user: &TestUser,
    member: &TestUser,
    permissions: &[&str],
) -> TestResponse {
    let path = format!("/members/{}/permissions", app.get_member_id(member).await);
    app.put(path)
        .with_user(user)
        .with_json(json!({ "permissions": permissions }))
        .await
}

async fn delete_member(app: &TestApp, user: &TestUser, member: &TestUser) -> TestResponse {
    let path = format!("/members/{}", app.get_member_id(member).await);
    app.delete(path).with_user(user).await
}

async fn read_permissions(app: &TestApp, member: &TestUser) -> serde_json::Value {
    app.read_json(member, "/me").await["organizations"][0]["permissions"].take()
}

#[sqlx::test(migrations = false)]
async fn lists_invites_only_for_holder_of_member_manage(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let viewer = app.create_member(&organization, VIEWER).await;
    app.invite_viewer(
        &organization,
        &organization.administrator,
        "bo@example.test",
    )
    .await;

    let all_members = app.read_json(&organization.administrator, "/members").await;
    let visible_members = app.read_json(&viewer, "/members").await;

    assert_eq!(
        collect_field(&all_members, "status"),
        json!(["active", "invited", "active"])
    );
    assert_eq!(
        collect_field(&visible_members, "status"),
        json!(["active", "active"])
    );
}

#[sqlx::test(migrations = false)]
async fn does_not_find_member_of_another_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let viewer = app.create_member(&organization, VIEWER).await;
    let other_organization = app.create_organization().await;
    let profile_id = app.get_profile_id(&other_organization, VIEWER).await;
    let outsider = &other_organization.administrator;

    assign_profile(&app, outsider, &viewer, profile_id)
        .await
        .assert_error(404, "not_found");
    customize_member(&app, outsider, &viewer, &[])
        .await
        .assert_error(404, "not_found");
    delete_member(&app, outsider, &viewer)
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_member_changes_without_permission(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let manager = app.create_member(&organization, MANAGER).await;
    let agent = app.create_member(&organization, FIELD_AGENT).await;
    let profile_id = app.get_profile_id(&organization, VIEWER).await;

    assign_profile(&app, &manager, &agent, profile_id)
        .await
        .assert_error(403, "permission_denied");
    customize_member(&app, &manager, &agent, &[])
        .await
        .assert_error(403, "permission_denied");
    delete_member(&app, &manager, &agent)
        .await
        .assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_grant_permission_that_user_lacks(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let member = app
        .create_member_with_permissions(&organization, &["member.manage"])
        .await;
    let profile_id = app.get_profile_id(&organization, ADMINISTRATOR).await;

    assign_profile(&app, &member, &member, profile_id)
        .await
        .assert_error(403, "permission_denied");
    customize_member(&app, &member, &member, &["report.export"])
        .await
        .assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn rejects_profile_of_another_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let viewer = app.create_member(&organization, VIEWER).await;
    let profile_id = app
        .get_profile_id(&app.create_organization().await, MANAGER)
        .await;

    let response = assign_profile(&app, &organization.administrator, &viewer, profile_id).await;

    response.assert_field_error("profileId", "invalid");
}

#[sqlx::test(migrations = false)]
async fn refuses_custom_profile_of_another_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let viewer = app.create_member(&organization, VIEWER).await;
    let agent = app.create_member(&organization, FIELD_AGENT).await;
    let member = customize_member(&app, &organization.administrator, &agent, &[])
        .await
        .expect_json(200);
    let profile_id = get_text(&member, "profileId").parse().unwrap();

    let response = assign_profile(&app, &organization.administrator, &viewer, profile_id).await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn keeps_last_administrator(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let user = &organization.administrator;
    let profile_id = app.get_profile_id(&organization, MANAGER).await;

    assign_profile(&app, user, user, profile_id)
        .await
        .assert_error(409, "last_administrator");
    customize_member(&app, user, user, &[])
        .await
        .assert_error(409, "last_administrator");
    delete_member(&app, user, user)
        .await
        .assert_error(409, "last_administrator");
}

#[sqlx::test(migrations = false)]
async fn keeps_one_of_two_administrators_who_leave_concurrently(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let first_user = &organization.administrator;
    let second_user = app.create_member(&organization, ADMINISTRATOR).await;

    let (first_response, second_response) = tokio::join!(
        delete_member(&app, first_user, first_user),
        app.delete("/me").with_user(&second_user),
    );

    let mut statuses = [
        first_response.status.as_u16(),
        second_response.status.as_u16(),
    ];
    statuses.sort();
    assert_eq!(statuses, [204, 409]);
}

#[sqlx::test(migrations = false)]
async fn lets_administrator_take_lesser_profile_when_another_remains(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let member = app.create_member(&organization, ADMINISTRATOR).await;
    let profile_id = app.get_profile_id(&organization, VIEWER).await;

    assign_profile(&app, &member, &member, profile_id)
        .await
        .assert_status(200);

    assert_eq!(read_permissions(&app, &member).await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn customizes_one_member_only(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let member = app.create_member(&organization, VIEWER).await;
    let other_member = app.create_member(&organization, VIEWER).await;

    customize_member(
        &app,
        &organization.administrator,
        &member,
        &["report.export"],
    )
    .await
    .assert_status(200);

    assert_eq!(
        read_permissions(&app, &member).await,
        json!(["report.export"])
    );
    assert_eq!(read_permissions(&app, &other_member).await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn replaces_earlier_customization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let member = app.create_member(&organization, VIEWER).await;
    customize_member(
        &app,
        &organization.administrator,
        &member,
        &["report.export"],
    )
    .await
    .assert_status(200);

    customize_member(
        &app,
        &organization.administrator,
        &member,
        &["event.manage"],
    )
    .await
    .assert_status(200);

    assert_eq!(
        read_permissions(&app, &member).await,
        json!(["event.manage"])
    );
}

#[sqlx::test(migrations = false)]
async fn deletes_custom_profile_when_member_gets_another(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let member = app.create_member(&organization, VIEWER).await;
    customize_member(
        &app,
        &organization.administrator,
        &member,
        &["report.export"],
    )
    .await
    .assert_status(200);
    let profile_id = app.get_profile_id(&organization, MANAGER).await;

    assign_profile(&app, &organization.administrator, &member, profile_id)
        .await
        .assert_status(200);

    let profiles = app.read_json(&member, "/profiles").await;
    assert_eq!(
        collect_field(&profiles, "customForUserId"),
        json!([null, null, null, null])
    );
}

#[sqlx::test(migrations = false)]
async fn ends_access_of_removed_member_at_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let agent = app.create_member(&organization, FIELD_AGENT).await;

    delete_member(&app, &organization.administrator, &agent)
        .await
        .assert_status(204);

    app.get("/members")
        .with_user(&agent)
        .await
        .assert_error(403, "membership_required");
}

#[sqlx::test(migrations = false)]
async fn keeps_name_of_removed_member_who_had_custom_profile(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let agent = app.create_member(&organization, FIELD_AGENT).await;
    customize_member(&app, &organization.administrator, &agent, &[])
        .await
        .assert_status(200);

    delete_member(&app, &organization.administrator, &agent)
        .await
        .assert_status(204);

    let member = app
        .read_member(&organization.administrator, &agent.email)
        .await;
    assert_eq!(member["status"], "removed");
    assert_eq!(member["displayName"], "Field agent");
}
