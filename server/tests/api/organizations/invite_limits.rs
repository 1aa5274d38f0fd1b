use futures_util::future::join_all;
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
