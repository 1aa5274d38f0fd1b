//! An organization's settings, profiles and members, as the API returns them.
//!
//! Each function takes a tenant transaction, whose policies select the organization.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Permission;
use crate::error::ApiResult;
use crate::language::Language;

/// What a device caches in order to show names and derive its user's permissions offline.
#[derive(Debug, Serialize, ToSchema)]
pub struct Directory {
    pub organization: Organization,
    pub profiles: Vec<Profile>,
    /// Active and removed members, without invites.
    pub members: Vec<Member>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Organization {
    pub id: Uuid,
    pub name: String,
    /// An IANA time zone name.
    pub time_zone: String,
    pub report_language: Language,
    pub paper_size: PaperSize,
    pub categories: Vec<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum PaperSize {
    A4,
    Letter,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    pub id: Uuid,
    pub name: String,
    pub permissions: Vec<Permission>,
    /// Set on one member's own copy of a profile.
    #[schema(required)]
    pub custom_for_user_id: Option<Uuid>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub id: Uuid,
    /// Null for an invite.
    #[schema(required)]
    pub user_id: Option<Uuid>,
    #[schema(required)]
    pub display_name: Option<String>,
    /// Null once the account is deleted.
    #[schema(required)]
    pub email: Option<String>,
    /// Null for a removed member whose profile no longer exists.
    #[schema(required)]
    pub profile_id: Option<Uuid>,
    pub status: MemberStatus,
    /// The projects that an invite grants. Empty for any other status.
    pub project_ids: Vec<Uuid>,
    #[schema(required)]
    pub invite_expires_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub last_sync_at: Option<DateTime<Utc>>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum MemberStatus {
    Invited,
    Active,
    Removed,
}

pub async fn load_directory(transaction: &mut PgConnection) -> ApiResult<Directory> {
    let mut members = load_members(transaction, None).await?;
    members.retain(|member| member.status != MemberStatus::Invited);
    Ok(Directory {
        organization: load_organization(transaction).await?,
        profiles: load_profiles(transaction).await?,
        members,
    })
}

pub async fn load_organization(transaction: &mut PgConnection) -> ApiResult<Organization> {
    let organization = sqlx::query_as!(
        Organization,
        r#"SELECT id, name, time_zone, report_language AS "report_language: _",
                  paper_size AS "paper_size: _", categories
           FROM organizations"#,
    )
    .fetch_one(transaction)
    .await?;
    Ok(organization)
}

pub(super) async fn load_profiles(transaction: &mut PgConnection) -> ApiResult<Vec<Profile>> {
    let profiles = sqlx::query_as!(
        Profile,
        r#"SELECT id, name, permissions AS "permissions: _", custom_for_user_id
           FROM profiles ORDER BY created_at, name"#,
    )
    .fetch_all(transaction)
    .await?;
    Ok(profiles)
}

/// Loads every member, or only the one with `member_id`.
pub(super) async fn load_members(
    transaction: &mut PgConnection,
    member_id: Option<Uuid>,
) -> ApiResult<Vec<Member>> {
    let members = sqlx::query_as!(
        Member,
        r#"SELECT memberships.id, user_id, display_name, coalesce(email, invited_email) AS email,
                  profile_id, status AS "status: _",
                  CASE status WHEN 'invited' THEN invite_project_ids ELSE '{}' END AS "project_ids!",
                  invite_expires_at, last_sync_at
           FROM memberships LEFT JOIN users ON users.id = memberships.user_id
           WHERE $1::uuid IS NULL OR memberships.id = $1
           ORDER BY lower(coalesce(display_name, email, invited_email)), memberships.id"#,
        member_id,
    )
    .fetch_all(transaction)
    .await?;
    Ok(members)
}
