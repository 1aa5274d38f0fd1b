//! Account requests that tests of several routes use to arrange or observe state.

use serde_json::{Value, json};

use super::{TestApp, TestOrganization, TestResponse, TestUser};

pub const PASSWORD: &str = "correct horse battery";

impl TestApp {
    /// Creates a user whose password is `PASSWORD`.
    pub async fn create_user_with_password(&self) -> TestUser {
        let user = self.create_user("Ana").await;
        let body = json!({ "password": PASSWORD });
        self.put("/me/password")
            .with_user(&user)
            .with_json(body)
            .await
            .assert_status(204);
        user
    }

    pub async fn sign_in(&self, email: &str, password: &str) -> TestResponse {
        let body = json!({ "email": email, "password": password, "deviceName": "Pixel 9" });
        self.post("/auth/password").with_json(body).await
    }

    pub async fn request_magic_link(&self, email: &str) -> TestResponse {
        self.post("/auth/magic")
            .with_json(json!({ "email": email }))
            .await
    }

    pub async fn redeem_code(&self, email: &str, code: &str) -> TestResponse {
        let body = json!({ "email": email, "code": code, "deviceName": "Pixel 9" });
        self.post("/auth/magic/redeem").with_json(body).await
    }

    pub async fn redeem_token(&self, token: &str) -> TestResponse {
        let body = json!({ "token": token, "deviceName": "Pixel 9" });
        self.post("/auth/magic/redeem").with_json(body).await
    }

    /// Signs in with an emailed code and returns the user of the new session.
    pub async fn sign_in_with_code(&self, email: &str) -> TestUser {
        self.request_magic_link(email).await.assert_status(204);
        let code = self.mailbox.get_last_code(email);
        let session = self.redeem_code(email, &code).await.expect_json(200);
        TestUser {
            id: get_text(&session["user"], "id").parse().unwrap(),
            email: email.to_owned(),
            access_token: get_text(&session, "accessToken"),
            refresh_token: get_text(&session, "refreshToken"),
            org_id: None,
        }
    }

    pub async fn refresh_session(&self, refresh_token: &str) -> TestResponse {
        self.post("/auth/refresh")
            .with_json(json!({ "refreshToken": refresh_token }))
            .await
    }

    /// Invites `email` as a viewer and returns the emailed code.
    pub async fn invite_viewer(
        &self,
        organization: &TestOrganization,
        sender: &TestUser,
        email: &str,
    ) -> String {
        let profile_id = self.get_profile_id(organization, super::VIEWER).await;
        let body = json!({ "emails": [email], "profileId": profile_id, "projectIds": [] });
        self.post("/invites")
            .with_user(sender)
            .with_json(body)
            .await
            .assert_status(200);
        self.mailbox.get_last_code(email)
    }

    pub async fn join_organization(&self, user: &TestUser, code: &str) -> TestResponse {
        self.post("/orgs/join")
            .with_user(user)
            .with_json(json!({ "code": code }))
            .await
    }

    /// Returns the body of a successful GET.
    pub async fn read_json(&self, user: &TestUser, path: &str) -> Value {
        self.get(path).with_user(user).await.expect_json(200)
    }
}

#[track_caller]
pub fn get_text(object: &Value, field_name: &str) -> String {
    object[field_name]
        .as_str()
        .expect("field is a string")
        .to_owned()
}
