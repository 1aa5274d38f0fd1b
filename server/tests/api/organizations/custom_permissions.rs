use serde_json::json;
use sqlx::PgPool;

use super::TeamScenario;
use crate::support::*;

#[sqlx::test(migrations = false)]
async fn refuses_custom_profile_of_another_member(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;
    let agent = team.add_member(FIELD_AGENT).await;
    let member = team
        .customize_member(&team.administrator, &agent, &[])
        .await
        .expect_json(200);
    let profile_id = get_text(&member, "profileId").parse().unwrap();

    let response = team
        .assign_profile(&team.administrator, &viewer, profile_id)
        .await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn customizes_one_member_only(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let member = team.add_member(VIEWER).await;
    let other_member = team.add_member(VIEWER).await;

    team.customize_member(&team.administrator, &member, &["report.export"])
        .await
        .assert_status(200);

    assert_eq!(
        team.read_permissions(&member).await,
        json!(["report.export"])
    );
    assert_eq!(team.read_permissions(&other_member).await, json!([]));
}

#[sqlx::test(migrations = false)]
async fn replaces_earlier_customization(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let member = team.add_member(VIEWER).await;
    team.customize_member(&team.administrator, &member, &["report.export"])
        .await
        .assert_status(200);

    team.customize_member(&team.administrator, &member, &["event.manage"])
        .await
        .assert_status(200);

    assert_eq!(
        team.read_permissions(&member).await,
        json!(["event.manage"])
    );
}

#[sqlx::test(migrations = false)]
async fn deletes_custom_profile_when_member_gets_another(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let member = team.add_member(VIEWER).await;
    team.customize_member(&team.administrator, &member, &["report.export"])
        .await
        .assert_status(200);
    let profile_id = team.get_profile_id(MANAGER).await;

    team.assign_profile(&team.administrator, &member, profile_id)
        .await
        .assert_status(200);

    let profiles = team.app.read_json(&member, "/profiles").await;
    assert_eq!(
        collect_field(&profiles, "customForUserId"),
        json!([null, null, null, null])
    );
}

#[sqlx::test(migrations = false)]
async fn keeps_name_of_removed_member_who_had_custom_profile(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let agent = team.add_member(FIELD_AGENT).await;
    team.customize_member(&team.administrator, &agent, &[])
        .await
        .assert_status(200);

    team.delete_member(&team.administrator, &agent)
        .await
        .assert_status(204);

    let member = team.read_member(&agent.email).await;
    assert_eq!(member["status"], "removed");
    assert_eq!(member["displayName"], "Field agent");
}
