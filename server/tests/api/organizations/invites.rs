use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::TeamScenario;
use crate::support::*;

const EMAIL: &str = "bo@example.test";

#[sqlx::test(migrations = false)]
async fn refuses_invite_without_permission(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let manager = team.add_member(MANAGER).await;
    let profile_id = team.get_profile_id(VIEWER).await;

    let response = team.send_invites(&manager, &[EMAIL], profile_id).await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn refuses_invite_to_profile_with_permission_that_sender_lacks(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let member = team.add_member_with_permissions(&["member.manage"]).await;
    let profile_id = team.get_profile_id(ADMINISTRATOR).await;

    let response = team.send_invites(&member, &[EMAIL], profile_id).await;

    response.assert_error(403, "permission_denied");
    assert_eq!(team.app.mailbox.count_emails(), 0);
}

#[sqlx::test(migrations = false)]
async fn rejects_project_that_sender_cannot_see(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let project_id = team.add_project().await;
    let member = team.add_member_with_permissions(&["member.manage"]).await;

    let response = team.invite_to_project(&member, EMAIL, project_id).await;

    response.assert_field_error("projectIds", "invalid");
}

#[sqlx::test(migrations = false)]
async fn rejects_unknown_profile(pool: PgPool) {
    let team = TeamScenario::new(pool).await;

    let response = team
        .send_invites(&team.administrator, &[EMAIL], Uuid::new_v4())
        .await;

    response.assert_field_error("profileId", "invalid");
}

#[sqlx::test(migrations = false)]
async fn identifies_malformed_address_and_sends_nothing(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let profile_id = team.get_profile_id(VIEWER).await;

    let response = team
        .send_invites(&team.administrator, &[EMAIL, "cy@"], profile_id)
        .await;

    response.assert_field_error("emails[1]", "invalid");
    assert_eq!(team.app.mailbox.count_emails(), 0);
}

#[sqlx::test(migrations = false)]
async fn invites_each_new_address_once(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;
    let profile_id = team.get_profile_id(MANAGER).await;

    let emails = [EMAIL, " BO@example.test", &viewer.email];
    let response = team
        .send_invites(&team.administrator, &emails, profile_id)
        .await;

    let expected_results = json!([
        { "email": EMAIL, "outcome": "sent" },
        { "email": viewer.email, "outcome": "already_member" },
    ]);
    assert_eq!(response.expect_json(200), expected_results);
    assert_eq!(team.app.mailbox.count_emails(), 1);
}

#[sqlx::test(migrations = false)]
async fn writes_invite_in_language_of_organization(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    team.app
        .execute_sql("UPDATE organizations SET report_language = 'pt-BR'")
        .await;

    let code = team.invite_viewer(EMAIL).await;

    let email = team.app.mailbox.get_last_email(EMAIL);
    assert_eq!(email.subject, "Participe de Acme Inspections no Pinproof");
    assert!(
        email
            .text
            .contains(&format!("https://pinproof.test/open/join#code={code}"))
    );
}

#[sqlx::test(migrations = false)]
async fn keeps_organization_name_as_text_in_email(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    team.app
        .execute_sql(r"UPDATE organizations SET name = E'<b>R&D\nLab'")
        .await;

    team.invite_viewer(EMAIL).await;

    let email = team.app.mailbox.get_last_email(EMAIL);
    assert_eq!(email.subject, "Join <b>R&D Lab on Pinproof");
    assert!(email.html.contains("Join &#60;b&#62;R&#38;D"));
    assert!(!email.html.contains("<b>"));
}

#[sqlx::test(migrations = false)]
async fn keeps_invite_when_mail_server_is_unreachable(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let profile_id = team.get_profile_id(VIEWER).await;
    team.app.mailbox.set_unreachable(true);

    let response = team
        .send_invites(&team.administrator, &[EMAIL], profile_id)
        .await;

    response.assert_error(503, "service_unavailable");
    assert_eq!(team.read_member(EMAIL).await["status"], "invited");
}

#[sqlx::test(migrations = false)]
async fn does_not_resend_to_active_member(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;

    let response = team.resend_invite(&team.administrator, &viewer.email).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_resend_without_permission(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let manager = team.add_member(MANAGER).await;
    team.invite_viewer(EMAIL).await;

    let response = team.resend_invite(&manager, EMAIL).await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn renews_expired_invite_with_new_code(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let user = team.app.create_user("Ana").await;
    let first_code = team.invite_viewer(&user.email).await;
    team.app
        .execute_sql("UPDATE memberships SET invite_expires_at = now() WHERE status = 'invited'")
        .await;

    team.resend_invite(&team.administrator, &user.email)
        .await
        .assert_status(204);

    let second_code = team.app.mailbox.get_last_code(&user.email);
    team.app
        .join_organization(&user, &first_code)
        .await
        .assert_error(422, "invalid_invite");
    team.app
        .join_organization(&user, &second_code)
        .await
        .assert_status(200);
}
