use serde_json::json;
use sqlx::PgPool;

use super::TeamScenario;
use crate::support::*;

#[sqlx::test(migrations = false)]
async fn rejects_invite_of_another_address(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let user = team.app.create_user("Ana").await;
    let code = team.invite_viewer(&user.email).await;
    let other_user = team.app.create_user("Bo").await;

    let response = team.app.join_organization(&other_user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn rejects_invite_after_14_days(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let user = team.app.create_user("Ana").await;
    let code = team.invite_viewer(&user.email).await;
    team.app
        .execute_sql(
            "UPDATE memberships SET invite_expires_at = invite_expires_at - interval '14 days'",
        )
        .await;

    let response = team.app.join_organization(&user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn rejects_revoked_invite(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let user = team.app.create_user("Ana").await;
    let code = team.invite_viewer(&user.email).await;
    let invite = team.read_member(&user.email).await;
    let path = format!("/members/{}", get_text(&invite, "id"));
    team.app
        .delete(path)
        .with_user(&team.administrator)
        .await
        .assert_status(204);

    let response = team.app.join_organization(&user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn rejects_invite_of_removed_sender(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let sender = team.add_member(ADMINISTRATOR).await;
    let user = team.app.create_user("Ana").await;
    let code = team
        .app
        .invite_viewer(&team.organization, &sender, &user.email)
        .await;
    team.app.remove_member(&sender).await;

    let response = team.app.join_organization(&user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn rejects_invite_of_sender_who_was_given_a_lesser_profile(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let sender = team.add_member(ADMINISTRATOR).await;
    let user = team.app.create_user("Ana").await;
    let code = team
        .app
        .invite_viewer(&team.organization, &sender, &user.email)
        .await;
    let profile_id = team.get_profile_id(MANAGER).await;
    team.assign_profile(&team.administrator, &sender, profile_id)
        .await
        .assert_status(200);

    let response = team.app.join_organization(&user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn ends_only_invites_that_exceed_the_reduced_profile_of_their_sender(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let permissions = ["member.manage", "evidence.create", "evidence.editOwn"];
    let sender = team.add_member_with_permissions(&permissions).await;
    let (viewer, agent) = (
        team.app.create_user("Ana").await,
        team.app.create_user("Bo").await,
    );
    let viewer_code = team
        .app
        .invite_viewer(&team.organization, &sender, &viewer.email)
        .await;
    let profile_id = team.get_profile_id(FIELD_AGENT).await;
    team.send_invites(&sender, &[&agent.email], profile_id)
        .await
        .assert_status(200);
    let agent_code = team.app.mailbox.get_last_code(&agent.email);

    team.app
        .execute_sql(
            "UPDATE profiles SET permissions = '{member.manage}'
             WHERE 'member.manage' = ANY (permissions) AND name <> 'Administrator'",
        )
        .await;

    team.app
        .join_organization(&viewer, &viewer_code)
        .await
        .assert_status(200);
    team.app
        .join_organization(&agent, &agent_code)
        .await
        .assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn rejects_used_invite(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let user = team.app.create_user("Ana").await;
    let code = team.invite_viewer(&user.email).await;
    team.app
        .join_organization(&user, &code)
        .await
        .assert_status(200);
    team.app
        .remove_member(&user.select_organization(team.organization.id))
        .await;

    let response = team.app.join_organization(&user, &code).await;

    response.assert_error(422, "invalid_invite");
}

#[sqlx::test(migrations = false)]
async fn joins_with_profile_of_invite(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let user = team.app.create_user("Ana").await;
    let code = team.invite_viewer(&user.email).await;

    let response = team.app.join_organization(&user, &code).await;

    let expected_organization = json!({
        "id": team.organization.id,
        "name": "Acme Inspections",
        "profileName": "Viewer",
        "permissions": [],
    });
    assert_eq!(response.expect_json(200), expected_organization);
}

#[sqlx::test(migrations = false)]
async fn accepts_code_in_lower_case_without_dash(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let user = team.app.create_user("Ana").await;
    let code = team.invite_viewer(&user.email).await;

    let response = team
        .app
        .join_organization(&user, &code.to_lowercase().replace('-', ""))
        .await;

    response.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn adds_member_to_projects_of_invite(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let project_id = team.add_project().await;
    let user = team.app.create_user("Ana").await;
    team.invite_to_project(&team.administrator, &user.email, project_id)
        .await
        .assert_status(200);

    team.app
        .join_organization(&user, &team.app.mailbox.get_last_code(&user.email))
        .await
        .assert_status(200);

    let changes = team
        .app
        .pull_changes(&user.select_organization(team.organization.id))
        .await;
    assert_eq!(
        collect_field(&changes["projects"], "id"),
        json!([project_id])
    );
}

#[sqlx::test(migrations = false)]
async fn restores_removed_member_with_profile_of_new_invite(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let member = team.add_member(MANAGER).await;
    team.app.remove_member(&member).await;
    let code = team.invite_viewer(&member.email).await;

    let response = team.app.join_organization(&member, &code).await;

    assert_eq!(response.expect_json(200)["profileName"], "Viewer");
    assert_eq!(
        collect_field(&team.app.read_json(&member, "/members").await, "status"),
        json!(["active", "active"])
    );
}
