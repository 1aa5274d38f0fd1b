mod custom_permissions;
mod invite_limits;
mod invites;
mod joining;
mod members;
mod profiles;
mod settings;

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

/// An organization whose only member is `administrator`.
struct TeamScenario {
    app: TestApp,
    organization: TestOrganization,
    administrator: TestUser,
}

impl TeamScenario {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let organization = app.create_organization().await;
        Self {
            administrator: organization.administrator.clone(),
            organization,
            app,
        }
    }

    async fn add_member(&self, profile_name: &str) -> TestUser {
        self.app
            .create_member(&self.organization, profile_name)
            .await
    }

    async fn add_member_with_permissions(&self, permissions: &[&str]) -> TestUser {
        self.app
            .create_member_with_permissions(&self.organization, permissions)
            .await
    }

    async fn add_project(&self) -> Uuid {
        let project = TestMutation::new_project(&[]);
        self.app.save_row(&self.administrator, project).await.id
    }

    async fn get_profile_id(&self, name: &str) -> Uuid {
        self.app.get_profile_id(&self.organization, name).await
    }

    /// Returns the entry of `GET /members` that has `email`, as the administrator sees it.
    async fn read_member(&self, email: &str) -> Value {
        let members = self.app.read_json(&self.administrator, "/members").await;
        let mut members = members.as_array().unwrap().iter();
        let member = members.find(|member| member["email"] == email);
        member.expect("a member has the email address").clone()
    }

    async fn read_permissions(&self, member: &TestUser) -> Value {
        self.app.read_json(member, "/me").await["organizations"][0]["permissions"].take()
    }

    /// Invites `email` as a viewer, from the administrator, and returns the emailed code.
    async fn invite_viewer(&self, email: &str) -> String {
        self.app
            .invite_viewer(&self.organization, &self.administrator, email)
            .await
    }

    async fn send_invites(
        &self,
        sender: &TestUser,
        emails: &[&str],
        profile_id: Uuid,
    ) -> TestResponse {
        let body = json!({ "emails": emails, "profileId": profile_id, "projectIds": [] });
        self.app
            .post("/invites")
            .with_user(sender)
            .with_json(body)
            .await
    }

    async fn invite_to_project(
        &self,
        sender: &TestUser,
        email: &str,
        project_id: Uuid,
    ) -> TestResponse {
        let profile_id = self.get_profile_id(VIEWER).await;
        let body =
            json!({ "emails": [email], "profileId": profile_id, "projectIds": [project_id] });
        self.app
            .post("/invites")
            .with_user(sender)
            .with_json(body)
            .await
    }

    async fn resend_invite(&self, sender: &TestUser, email: &str) -> TestResponse {
        let id = get_text(&self.read_member(email).await, "id");
        self.app
            .post(format!("/invites/{id}/resend"))
            .with_user(sender)
            .await
    }

    async fn assign_profile(
        &self,
        user: &TestUser,
        member: &TestUser,
        profile_id: Uuid,
    ) -> TestResponse {
        let path = format!("/members/{}", self.app.get_member_id(member).await);
        let body = json!({ "profileId": profile_id });
        self.app.patch(path).with_user(user).with_json(body).await
    }

    async fn customize_member(
        &self,
        user: &TestUser,
        member: &TestUser,
        permissions: &[&str],
    ) -> TestResponse {
        let path = format!(
            "/members/{}/permissions",
            self.app.get_member_id(member).await
        );
        let body = json!({ "permissions": permissions });
        self.app.put(path).with_user(user).with_json(body).await
    }

    async fn delete_member(&self, user: &TestUser, member: &TestUser) -> TestResponse {
        let path = format!("/members/{}", self.app.get_member_id(member).await);
        self.app.delete(path).with_user(user).await
    }
}
