use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

/// An organization, and a user who holds the code of an invite to it as a viewer.
struct InviteFixture {
    organization: TestOrganization,
    user: TestUser,
    code: String,
}

async fn create_invite_fixture(app: &TestApp) -> InviteFixture {
    let organization = app.create_organization().await;
    let user = app.create_user("Ana").await;
    let code = app
        .invite_viewer(&organization, &organization.administrator, &user.email)
        .await;
    InviteFixture {
        organization,
        user,
        code,
    }
}

#[sqlx::test(migrations = false)]
async fn rejects_invite_of_another_address(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let InviteFixture { code, .. } = create_invite_fixture(&app).await;
    let other_user = app.create_user("Bo").await;

    let response = app.join_organization(&other_user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn rejects_invite_after_14_days(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let InviteFixture { user, code, .. } = create_invite_fixture(&app).await;
    app.execute_sql(
        "UPDATE memberships SET invite_expires_at = invite_expires_at - interval '14 days'",
    )
    .await;

    let response = app.join_organization(&user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn rejects_revoked_invite(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let InviteFixture {
        organization,
        user,
        code,
    } = create_invite_fixture(&app).await;
    let invite = app
        .read_member(&organization.administrator, &user.email)
        .await;
    let path = format!("/members/{}", get_text(&invite, "id"));
    app.delete(path)
        .with_user(&organization.administrator)
        .await
        .assert_status(204);

    let response = app.join_organization(&user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn rejects_invite_of_removed_sender(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let sender = app.create_member(&organization, ADMINISTRATOR).await;
    let user = app.create_user("Ana").await;
    let code = app.invite_viewer(&organization, &sender, &user.email).await;
    app.remove_member(&sender).await;

    let response = app.join_organization(&user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn rejects_invite_of_sender_who_was_given_a_lesser_profile(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let sender = app.create_member(&organization, ADMINISTRATOR).await;
    let user = app.create_user("Ana").await;
    let code = app.invite_viewer(&organization, &sender, &user.email).await;
    app.patch(format!("/members/{}", app.get_member_id(&sender).await))
        .with_user(&organization.administrator)
        .with_json(json!({ "profileId": app.get_profile_id(&organization, MANAGER).await }))
        .await
        .assert_status(200);

    let response = app.join_organization(&user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn ends_only_invites_that_exceed_the_reduced_profile_of_their_sender(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let permissions = ["member.manage", "evidence.create", "evidence.editOwn"];
    let sender = app
        .create_member_with_permissions(&organization, &permissions)
        .await;
    let (viewer, agent) = (app.create_user("Ana").await, app.create_user("Bo").await);
    let viewer_code = app
        .invite_viewer(&organization, &sender, &viewer.email)
        .await;
    let profile_id = app.get_profile_id(&organization, FIELD_AGENT).await;
    app.post("/invites")
        .with_user(&sender)
        .with_json(json!({ "emails": [agent.email], "profileId": profile_id, "projectIds": [] }))
        .await
        .assert_status(200);
    let agent_code = app.mailbox.get_last_code(&agent.email);

    app.execute_sql(
        "UPDATE profiles SET permissions = '{member.manage}'
         WHERE 'member.manage' = ANY (permissions) AND name <> 'Administrator'",
    )
    .await;

    app.join_organization(&viewer, &viewer_code)
        .await
        .assert_status(200);
    app.join_organization(&agent, &agent_code)
        .await
        .assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn rejects_used_invite(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let InviteFixture {
        organization,
        user,
        code,
    } = create_invite_fixture(&app).await;
    app.join_organization(&user, &code).await.assert_status(200);
    app.remove_member(&user.select_organization(organization.id))
        .await;

    let response = app.join_organization(&user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn joins_with_profile_of_invite(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let InviteFixture {
        organization,
        user,
        code,
    } = create_invite_fixture(&app).await;

    let response = app.join_organization(&user, &code).await;

    let expected_organization = json!({
        "id": organization.id,
        "name": "Acme Inspections",
        "profileName": "Viewer",
        "permissions": [],
    });
    assert_eq!(response.expect_json(200), expected_organization);
}

#[sqlx::test(migrations = false)]
async fn accepts_code_in_lower_case_without_dash(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let InviteFixture { user, code, .. } = create_invite_fixture(&app).await;

    let response = app
        .join_organization(&user, &code.to_lowercase().replace('-', ""))
        .await;

    response.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn adds_member_to_projects_of_invite(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let EventFixture {
        organization,
        project,
        ..
    } = app.create_event_fixture().await;
    let user = app.create_user("Ana").await;
    let profile_id = app.get_profile_id(&organization, VIEWER).await;
    let body =
        json!({ "emails": [user.email], "profileId": profile_id, "projectIds": [project.id] });
    app.post("/invites")
        .with_user(&organization.administrator)
        .with_json(body)
        .await
        .assert_status(200);

    app.join_organization(&user, &app.mailbox.get_last_code(&user.email))
        .await
        .assert_status(200);

    let changes = app
        .pull_changes(&user.select_organization(organization.id))
        .await;
    assert_eq!(
        collect_field(&changes["projects"], "id"),
        json!([project.id])
    );
}

#[sqlx::test(migrations = false)]
async fn restores_removed_member_with_profile_of_new_invite(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let member = app.create_member(&organization, MANAGER).await;
    app.remove_member(&member).await;
    let code = app
        .invite_viewer(&organization, &organization.administrator, &member.email)
        .await;

    let response = app.join_organization(&member, &code).await;

    assert_eq!(response.expect_json(200)["profileName"], "Viewer");
    assert_eq!(
        collect_field(&app.read_json(&member, "/members").await, "status"),
        json!(["active", "active"])
    );
}
