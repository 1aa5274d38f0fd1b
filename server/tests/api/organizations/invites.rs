use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

const EMAIL: &str = "bo@example.test";

async fn send_invites(
    app: &TestApp,
    sender: &TestUser,
    emails: &[&str],
    profile_id: Uuid,
) -> TestResponse {
    let body = json!({ "emails": emails, "profileId": profile_id, "projectIds": [] });
    app.post("/invites").with_user(sender).with_json(body).await
}

async fn get_resend_path(app: &TestApp, organization: &TestOrganization, email: &str) -> String {
    let invite = app.read_member(&organization.administrator, email).await;
    format!("/invites/{}/resend", get_text(&invite, "id"))
}

#[sqlx::test(migrations = false)]
async fn refuses_invite_without_permission(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let manager = app.create_member(&organization, MANAGER).await;
    let profile_id = app.get_profile_id(&organization, VIEWER).await;

    let response = send_invites(&app, &manager, &[EMAIL], profile_id).await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn refuses_invite_to_profile_with_permission_that_sender_lacks(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let member = app
        .create_member_with_permissions(&organization, &["member.manage"])
        .await;
    let profile_id = app.get_profile_id(&organization, ADMINISTRATOR).await;

    let response = send_invites(&app, &member, &[EMAIL], profile_id).await;

    response.assert_error(403, "permission_denied");
    assert_eq!(app.mailbox.count_emails(), 0);
}

#[sqlx::test(migrations = false)]
async fn rejects_project_that_sender_cannot_see(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let EventFixture {
        organization,
        project,
        ..
    } = app.create_event_fixture().await;
    let member = app
        .create_member_with_permissions(&organization, &["member.manage"])
        .await;
    let profile_id = app.get_profile_id(&organization, VIEWER).await;

    let body = json!({ "emails": [EMAIL], "profileId": profile_id, "projectIds": [project.id] });
    let response = app
        .post("/invites")
        .with_user(&member)
        .with_json(body)
        .await;

    response.assert_field_error("projectIds", "invalid");
}

#[sqlx::test(migrations = false)]
async fn rejects_unknown_profile(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;

    let response = send_invites(&app, &organization.administrator, &[EMAIL], Uuid::new_v4()).await;

    response.assert_field_error("profileId", "invalid");
}

#[sqlx::test(migrations = false)]
async fn identifies_malformed_address_and_sends_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let profile_id = app.get_profile_id(&organization, VIEWER).await;

    let response = send_invites(
        &app,
        &organization.administrator,
        &[EMAIL, "cy@"],
        profile_id,
    )
    .await;

    response.assert_field_error("emails[1]", "invalid");
    assert_eq!(app.mailbox.count_emails(), 0);
}

#[sqlx::test(migrations = false)]
async fn invites_each_new_address_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let viewer = app.create_member(&organization, VIEWER).await;
    let profile_id = app.get_profile_id(&organization, MANAGER).await;

    let emails = [EMAIL, " BO@example.test", &viewer.email];
    let response = send_invites(&app, &organization.administrator, &emails, profile_id).await;

    let expected_results = json!([
        { "email": EMAIL, "outcome": "sent" },
        { "email": viewer.email, "outcome": "already_member" },
    ]);
    assert_eq!(response.expect_json(200), expected_results);
    assert_eq!(app.mailbox.count_emails(), 1);
}

#[sqlx::test(migrations = false)]
async fn writes_invite_in_language_of_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    app.execute_sql("UPDATE organizations SET report_language = 'pt-BR'")
        .await;

    let code = app
        .invite_viewer(&organization, &organization.administrator, EMAIL)
        .await;

    let email = app.mailbox.get_last_email(EMAIL);
    assert_eq!(email.subject, "Participe de Acme Inspections no Pinproof");
    assert!(
        email
            .text
            .contains(&format!("https://pinproof.test/open/join#code={code}"))
    );
}

#[sqlx::test(migrations = false)]
async fn keeps_organization_name_as_text_in_email(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    app.execute_sql(r"UPDATE organizations SET name = E'<b>R&D\nLab'")
        .await;

    app.invite_viewer(&organization, &organization.administrator, EMAIL)
        .await;

    let email = app.mailbox.get_last_email(EMAIL);
    assert_eq!(email.subject, "Join <b>R&D Lab on Pinproof");
    assert!(email.html.contains("Join &#60;b&#62;R&#38;D"));
    assert!(!email.html.contains("<b>"));
}

#[sqlx::test(migrations = false)]
async fn keeps_invite_when_mail_server_is_unreachable(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let profile_id = app.get_profile_id(&organization, VIEWER).await;
    app.mailbox.set_unreachable(true);

    let response = send_invites(&app, &organization.administrator, &[EMAIL], profile_id).await;

    response.assert_error(503, "service_unavailable");
    assert_eq!(
        app.read_member(&organization.administrator, EMAIL).await["status"],
        "invited"
    );
}

#[sqlx::test(migrations = false)]
async fn does_not_resend_to_active_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let viewer = app.create_member(&organization, VIEWER).await;
    let path = get_resend_path(&app, &organization, &viewer.email).await;

    let response = app.post(path).with_user(&organization.administrator).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_resend_without_permission(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let manager = app.create_member(&organization, MANAGER).await;
    app.invite_viewer(&organization, &organization.administrator, EMAIL)
        .await;

    let response = app
        .post(get_resend_path(&app, &organization, EMAIL).await)
        .with_user(&manager)
        .await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn renews_expired_invite_with_new_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let user = app.create_user("Ana").await;
    let first_code = app
        .invite_viewer(&organization, &organization.administrator, &user.email)
        .await;
    app.execute_sql("UPDATE memberships SET invite_expires_at = now() WHERE status = 'invited'")
        .await;
    let path = get_resend_path(&app, &organization, &user.email).await;

    app.post(path)
        .with_user(&organization.administrator)
        .await
        .assert_status(204);

    let second_code = app.mailbox.get_last_code(&user.email);
    app.join_organization(&user, &first_code)
        .await
        .assert_error(422, "invalid_invite");
    app.join_organization(&user, &second_code)
        .await
        .assert_status(200);
}
