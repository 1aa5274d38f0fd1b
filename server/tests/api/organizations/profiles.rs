use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::TeamScenario;
use crate::support::*;

impl TeamScenario {
    async fn create_profile(
        &self,
        user: &TestUser,
        name: &str,
        permissions: &[&str],
    ) -> TestResponse {
        let body = json!({ "name": name, "permissions": permissions });
        self.app
            .post("/profiles")
            .with_user(user)
            .with_json(body)
            .await
    }

    async fn update_profile(
        &self,
        user: &TestUser,
        profile_id: Uuid,
        permissions: &[&str],
    ) -> TestResponse {
        let body = json!({ "name": "Surveyor", "permissions": permissions });
        self.app
            .put(format!("/profiles/{profile_id}"))
            .with_user(user)
            .with_json(body)
            .await
    }

    async fn delete_profile(&self, user: &TestUser, profile_id: Uuid) -> TestResponse {
        self.app
            .delete(format!("/profiles/{profile_id}"))
            .with_user(user)
            .await
    }
}

#[sqlx::test(migrations = false)]
async fn lists_default_profiles(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;

    let profiles = team.app.read_json(&viewer, "/profiles").await;

    assert_eq!(
        collect_field(&profiles, "name"),
        json!(["Administrator", "Manager", "Field agent", "Viewer"])
    );
}

#[sqlx::test(migrations = false)]
async fn does_not_find_profile_of_another_organization(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let other_organization = team.app.create_organization().await;
    let profile_id = team.app.get_profile_id(&other_organization, VIEWER).await;

    team.update_profile(&team.administrator, profile_id, &[])
        .await
        .assert_error(404, "not_found");
    team.delete_profile(&team.administrator, profile_id)
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_profile_changes_without_permission(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let manager = team.add_member(MANAGER).await;
    let profile_id = team.get_profile_id(VIEWER).await;

    team.create_profile(&manager, "Surveyor", &[])
        .await
        .assert_error(403, "permission_denied");
    team.update_profile(&manager, profile_id, &[])
        .await
        .assert_error(403, "permission_denied");
    team.delete_profile(&manager, profile_id)
        .await
        .assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn refuses_new_profile_with_permission_that_creator_lacks(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let member = team.add_member_with_permissions(&["member.manage"]).await;

    let response = team
        .create_profile(&member, "Surveyor", &["report.export"])
        .await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_add_permission_to_own_profile(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let member = team.add_member_with_permissions(&["member.manage"]).await;
    let profile_id = get_text(&team.read_member(&member.email).await, "profileId");

    let permissions = ["member.manage", "report.export"];
    let response = team
        .update_profile(&member, profile_id.parse().unwrap(), &permissions)
        .await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn rejects_unknown_permission(pool: PgPool) {
    let team = TeamScenario::new(pool).await;

    let response = team
        .create_profile(&team.administrator, "Surveyor", &["everything"])
        .await;

    response.assert_field_error("permissions[0]", "invalid");
}

#[sqlx::test(migrations = false)]
async fn rejects_name_of_existing_profile(pool: PgPool) {
    let team = TeamScenario::new(pool).await;

    let response = team
        .create_profile(&team.administrator, " viewer", &[])
        .await;

    response.assert_field_error("name", "taken");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_reduce_profile_of_last_administrator(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let profile_id = team.get_profile_id(ADMINISTRATOR).await;

    let response = team
        .update_profile(&team.administrator, profile_id, &["member.manage"])
        .await;

    response.assert_error(409, "last_administrator");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_delete_profile_of_member(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    team.add_member(VIEWER).await;
    let profile_id = team.get_profile_id(VIEWER).await;

    let response = team.delete_profile(&team.administrator, profile_id).await;

    response.assert_error(409, "profile_in_use");
}

#[sqlx::test(migrations = false)]
async fn creates_profile_without_repeated_permissions(pool: PgPool) {
    let team = TeamScenario::new(pool).await;

    let permissions = ["report.export", "event.manage", "report.export"];
    let response = team
        .create_profile(&team.administrator, "Surveyor", &permissions)
        .await;

    assert_eq!(
        response.expect_json(200)["permissions"],
        json!(["event.manage", "report.export"])
    );
}

#[sqlx::test(migrations = false)]
async fn applies_profile_change_to_its_members(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;
    let profile_id = team.get_profile_id(VIEWER).await;

    team.update_profile(&team.administrator, profile_id, &["report.export"])
        .await
        .assert_status(200);

    let account = team.app.read_json(&viewer, "/me").await;
    assert_eq!(
        account["organizations"][0]["permissions"],
        json!(["report.export"])
    );
}

#[sqlx::test(migrations = false)]
async fn deletes_profile_that_only_removed_members_had(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;
    team.app.remove_member(&viewer).await;
    let profile_id = team.get_profile_id(VIEWER).await;

    team.delete_profile(&team.administrator, profile_id)
        .await
        .assert_status(204);

    let profiles = team.app.read_json(&team.administrator, "/profiles").await;
    assert_eq!(
        collect_field(&profiles, "name"),
        json!(["Administrator", "Manager", "Field agent"])
    );
}
