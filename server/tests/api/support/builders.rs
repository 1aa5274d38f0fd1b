//! Creates users, organizations and members directly in the database.

use pinproof_server::auth::Tenant;
use pinproof_server::auth::sessions::{SignInMethod, create_session};
use uuid::Uuid;

use super::TestApp;

pub const ADMINISTRATOR: &str = "Administrator";
pub const MANAGER: &str = "Manager";
pub const FIELD_AGENT: &str = "Field agent";
pub const VIEWER: &str = "Viewer";

/// A signed-in user who has no password.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub access_token: String,
    pub refresh_token: String,
    /// Sent as `X-Org-Id`.
    pub org_id: Option<Uuid>,
}

impl TestUser {
    /// The same user with `org_id` selected, whether or not they are a member of it.
    pub fn select_organization(&self, org_id: Uuid) -> Self {
        Self {
            org_id: Some(org_id),
            ..self.clone()
        }
    }
}

pub struct TestOrganization {
    pub id: Uuid,
    pub administrator: TestUser,
}

impl TestApp {
    /// Creates a user who belongs to no organization.
    pub async fn create_user(&self, display_name: &str) -> TestUser {
        let id = Uuid::new_v4();
        let email = format!("{id}@example.test");
        sqlx::query("INSERT INTO users (id, email, display_name) VALUES ($1, $2, $3)")
            .bind(id)
            .bind(&email)
            .bind(display_name)
            .execute(&self.pool)
            .await
            .unwrap();
        self.create_user_session(id, email).await
    }

    pub async fn create_user_session(&self, id: Uuid, email: String) -> TestUser {
        let keys = &self.state.token_keys;
        let tokens = create_session(&self.pool, keys, id, "Test device", SignInMethod::Password)
            .await
            .unwrap();
        TestUser {
            id,
            email,
            access_token: tokens.access_token,
            refresh_token: tokens.refresh_token,
            org_id: None,
        }
    }

    /// Creates "Acme Inspections", in UTC and English, and its administrator.
    pub async fn create_organization(&self) -> TestOrganization {
        let user = self.create_user(ADMINISTRATOR).await;
        let id = sqlx::query_scalar(
            "SELECT create_organization('Acme Inspections', 'UTC', 'en', '{}')
             FROM set_config('pinproof.user_id', $1::text, true)",
        )
        .bind(user.id)
        .fetch_one(&self.pool)
        .await
        .unwrap();
        TestOrganization {
            id,
            administrator: user.select_organization(id),
        }
    }

    /// Creates an active member whose display name is `profile_name`.
    pub async fn create_member(
        &self,
        organization: &TestOrganization,
        profile_name: &str,
    ) -> TestUser {
        let user = self.create_user(profile_name).await;
        sqlx::query(
            "INSERT INTO memberships (org_id, user_id, profile_id, status)
             VALUES ($1, $2, $3, 'active')",
        )
        .bind(organization.id)
        .bind(user.id)
        .bind(self.get_profile_id(organization, profile_name).await)
        .execute(&self.pool)
        .await
        .unwrap();
        user.select_organization(organization.id)
    }

    /// Creates an active member with a new profile that has exactly `permissions`.
    pub async fn create_member_with_permissions(
        &self,
        organization: &TestOrganization,
        permissions: &[&str],
    ) -> TestUser {
        let profile_name = Uuid::new_v4().to_string();
        sqlx::query("INSERT INTO profiles (org_id, name, permissions) VALUES ($1, $2, $3)")
            .bind(organization.id)
            .bind(&profile_name)
            .bind(permissions)
            .execute(&self.pool)
            .await
            .unwrap();
        self.create_member(organization, &profile_name).await
    }

    pub async fn remove_member(&self, member: &TestUser) {
        sqlx::query("UPDATE memberships SET status = 'removed' WHERE id = $1")
            .bind(self.get_member_id(member).await)
            .execute(&self.pool)
            .await
            .unwrap();
    }

    pub async fn get_profile_id(&self, organization: &TestOrganization, name: &str) -> Uuid {
        sqlx::query_scalar(
            "SELECT id FROM profiles WHERE org_id = $1 AND name = $2 AND custom_for_user_id IS NULL",
        )
        .bind(organization.id)
        .bind(name)
        .fetch_one(&self.pool)
        .await
        .unwrap()
    }

    pub async fn get_member_id(&self, member: &TestUser) -> Uuid {
        sqlx::query_scalar("SELECT id FROM memberships WHERE org_id = $1 AND user_id = $2")
            .bind(member.org_id)
            .bind(member.id)
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    /// For tests that run SQL directly against the policies.
    pub fn create_tenant(&self, member: &TestUser) -> Tenant {
        Tenant::new(self.pool.clone(), member.id, member.org_id.unwrap())
    }
}
