use serde_json::json;
use sqlx::PgPool;

use super::TeamScenario;
use crate::support::*;

#[sqlx::test(migrations = false)]
async fn lists_invites_only_for_holder_of_member_manage(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;
    team.invite_viewer("bo@example.test").await;

    let all_members = team.app.read_json(&team.administrator, "/members").await;
    let visible_members = team.app.read_json(&viewer, "/members").await;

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
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;
    let other_organization = team.app.create_organization().await;
    let profile_id = team.app.get_profile_id(&other_organization, VIEWER).await;
    let outsider = &other_organization.administrator;

    team.assign_profile(outsider, &viewer, profile_id)
        .await
        .assert_error(404, "not_found");
    team.customize_member(outsider, &viewer, &[])
        .await
        .assert_error(404, "not_found");
    team.delete_member(outsider, &viewer)
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_member_changes_without_permission(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let manager = team.add_member(MANAGER).await;
    let agent = team.add_member(FIELD_AGENT).await;
    let profile_id = team.get_profile_id(VIEWER).await;

    team.assign_profile(&manager, &agent, profile_id)
        .await
        .assert_error(403, "permission_denied");
    team.customize_member(&manager, &agent, &[])
        .await
        .assert_error(403, "permission_denied");
    team.delete_member(&manager, &agent)
        .await
        .assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_grant_permission_that_user_lacks(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let member = team.add_member_with_permissions(&["member.manage"]).await;
    let profile_id = team.get_profile_id(ADMINISTRATOR).await;

    team.assign_profile(&member, &member, profile_id)
        .await
        .assert_error(403, "permission_denied");
    team.customize_member(&member, &member, &["report.export"])
        .await
        .assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn rejects_profile_of_another_organization(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;
    let profile_id = team
        .app
        .get_profile_id(&team.app.create_organization().await, MANAGER)
        .await;

    let response = team
        .assign_profile(&team.administrator, &viewer, profile_id)
        .await;

    response.assert_field_error("profileId", "invalid");
}

#[sqlx::test(migrations = false)]
async fn keeps_last_administrator(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let user = &team.administrator;
    let profile_id = team.get_profile_id(MANAGER).await;

    team.assign_profile(user, user, profile_id)
        .await
        .assert_error(409, "last_administrator");
    team.customize_member(user, user, &[])
        .await
        .assert_error(409, "last_administrator");
    team.delete_member(user, user)
        .await
        .assert_error(409, "last_administrator");
}

#[sqlx::test(migrations = false)]
async fn keeps_one_of_two_administrators_who_leave_concurrently(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let first_user = &team.administrator;
    let second_user = team.add_member(ADMINISTRATOR).await;

    let (first_response, second_response) = tokio::join!(
        team.delete_member(first_user, first_user),
        team.app.delete("/me").with_user(&second_user)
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
    let team = TeamScenario::new(pool).await;
    let member = team.add_member(ADMINISTRATOR).await;
    let profile_id = team.get_profile_id(VIEWER).await;

    team.assign_profile(&member, &member, profile_id)
        .await
        .assert_status(200);

    assert_eq!(team.read_permissions(&member).await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn ends_access_of_removed_member_at_once(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let agent = team.add_member(FIELD_AGENT).await;

    team.delete_member(&team.administrator, &agent)
        .await
        .assert_status(204);

    team.app
        .get("/members")
        .with_user(&agent)
        .await
        .assert_error(403, "membership_required");
}
