use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::TeamScenario;
use crate::support::*;

const EMAIL: &str = "bo@example.test";
const OTHER_EMAIL: &str = "ana@example.test";

impl TeamScenario {
    async fn invite_viewers(&self, emails: &[&str]) -> TestResponse {
        let profile_id = self.get_profile_id(VIEWER).await;
        self.send_invites(&self.administrator, emails, profile_id)
            .await
    }

    /// Invites `EMAIL` once from each of `sender_count` new organizations.
    async fn invite_from_other_organizations(&self, sender_count: usize) {
        for _ in 0..sender_count {
            let organization = self.app.create_organization().await;
            self.app
                .invite_viewer(&organization, &organization.administrator, EMAIL)
                .await;
        }
    }

    async fn exhaust_recipient_limits(&self) {
        self.app
            .execute_sql(
                "UPDATE rate_limits SET attempt_count = 5 WHERE name = 'max_invites_per_recipient'",
            )
            .await;
    }

    /// `subject` is a recipient's address or a sender's id.
    async fn count_invites(&self, subject: impl ToString) -> i64 {
        sqlx::query_scalar(
            "SELECT coalesce(sum(attempt_count), 0) FROM rate_limits
             WHERE subject = $1 AND name LIKE 'max_invites_%'",
        )
        .bind(subject.to_string())
        .fetch_one(&self.app.pool)
        .await
        .unwrap()
    }
}

#[sqlx::test(migrations = false)]
async fn counts_each_invited_address_against_the_sender(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    team.invite_viewer("cy@example.test").await;
    team.app
        .execute_sql("UPDATE rate_limits SET attempt_count = 499")
        .await;

    let response = team.invite_viewers(&[EMAIL, OTHER_EMAIL]).await;

    response.assert_rate_limited("max_invites_per_day", 500);
}

#[sqlx::test(migrations = false)]
async fn limits_invites_to_one_address_across_senders(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    team.invite_from_other_organizations(5).await;

    let response = team.invite_viewers(&["BO@example.test"]).await;

    response.assert_rate_limited("max_invites_per_recipient", 5);
    assert_eq!(team.app.mailbox.count_emails(), 5);
}

#[sqlx::test(migrations = false)]
async fn sends_only_five_of_concurrent_invites_to_one_address(pool: PgPool) {
    let team = TeamScenario::new(pool).await;

    let responses = join_all((0..8).map(|_| team.invite_viewers(&[EMAIL]))).await;

    assert_eq!(count_responses(&responses, 200), 5);
    assert_eq!(count_responses(&responses, 429), 3);
}

#[sqlx::test(migrations = false)]
async fn keeps_the_emailed_code_when_a_resend_is_limited(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    team.invite_from_other_organizations(4).await;
    let code = team.invite_viewer(EMAIL).await;

    let response = team.resend_invite(&team.administrator, EMAIL).await;

    response.assert_rate_limited("max_invites_per_recipient", 5);
    let user = team.app.sign_in_with_code(EMAIL).await;
    team.app
        .join_organization(&user, &code)
        .await
        .assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn does_not_count_the_other_addresses_of_a_limited_request(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    team.invite_from_other_organizations(5).await;
    for _ in 0..5 {
        team.invite_viewers(&[OTHER_EMAIL, EMAIL])
            .await
            .assert_status(429);
    }

    let response = team.invite_viewers(&[OTHER_EMAIL]).await;

    response.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn does_not_count_invites_of_a_sender_without_permission(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let manager = team.add_member(MANAGER).await;
    let profile_id = team.get_profile_id(VIEWER).await;
    for _ in 0..5 {
        team.send_invites(&manager, &[EMAIL], profile_id)
            .await
            .assert_status(403);
    }

    let response = team.invite_viewers(&[EMAIL]).await;

    response.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn does_not_count_invites_with_an_unknown_profile(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    for _ in 0..5 {
        team.send_invites(&team.administrator, &[EMAIL], Uuid::new_v4())
            .await
            .assert_status(422);
    }

    let response = team.invite_viewers(&[EMAIL]).await;

    response.assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn names_every_recipient_that_is_at_the_limit(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    team.invite_viewers(&[EMAIL, OTHER_EMAIL])
        .await
        .assert_status(200);
    team.exhaust_recipient_limits().await;

    let response = team
        .invite_viewers(&[EMAIL, "cy@example.test", OTHER_EMAIL])
        .await;

    assert_eq!(
        response.expect_json(429)["recipients"],
        json!([OTHER_EMAIL, EMAIL])
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_a_recipient_alike_with_and_without_an_account(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    team.invite_from_other_organizations(5).await;
    let body_without_account = team.invite_viewers(&[EMAIL]).await.expect_json(429);
    team.app.sign_in_with_code(EMAIL).await;

    let response = team.invite_viewers(&[EMAIL]).await;

    assert_eq!(response.expect_json(429), body_without_account);
}

#[sqlx::test(migrations = false)]
async fn does_not_count_the_address_of_a_member(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;

    team.invite_viewers(&[&viewer.email, EMAIL])
        .await
        .assert_status(200);

    assert_eq!(team.count_invites(&viewer.email).await, 0);
    assert_eq!(team.count_invites(team.administrator.id).await, 1);
}

#[sqlx::test(migrations = false)]
async fn accepts_a_request_that_lists_a_member_who_is_at_the_limit(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let code = team.invite_viewer(EMAIL).await;
    let user = team.app.sign_in_with_code(EMAIL).await;
    team.app
        .join_organization(&user, &code)
        .await
        .assert_status(200);
    team.exhaust_recipient_limits().await;

    let response = team.invite_viewers(&[EMAIL, OTHER_EMAIL]).await;

    assert_eq!(
        collect_field(&response.expect_json(200), "outcome"),
        json!(["already_member", "sent"])
    );
}

#[sqlx::test(migrations = false)]
async fn counts_the_address_of_a_removed_member(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let viewer = team.add_member(VIEWER).await;
    team.delete_member(&team.administrator, &viewer)
        .await
        .assert_status(204);

    team.invite_viewer(&viewer.email).await;

    assert_eq!(team.count_invites(&viewer.email).await, 1);
}

#[sqlx::test(migrations = false)]
async fn counts_invites_that_are_stored_while_the_mail_server_is_unreachable(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    team.app.mailbox.set_unreachable(true);

    team.invite_viewers(&[EMAIL, OTHER_EMAIL])
        .await
        .assert_status(503);

    assert_eq!(team.count_invites(team.administrator.id).await, 2);
}

#[sqlx::test(migrations = false)]
async fn does_not_count_invites_with_a_profile_that_the_sender_cannot_grant(pool: PgPool) {
    let team = TeamScenario::new(pool).await;
    let member = team.add_member_with_permissions(&["member.manage"]).await;
    let profile_id = team.get_profile_id(ADMINISTRATOR).await;

    team.send_invites(&member, &[EMAIL], profile_id)
        .await
        .assert_status(403);

    assert_eq!(team.count_invites(EMAIL).await, 0);
}
