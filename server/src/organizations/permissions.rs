use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, ToSchema, sqlx::Type,
)]
#[sqlx(type_name = "text")]
pub enum Permission {
    #[serde(rename = "project.manage")]
    #[sqlx(rename = "project.manage")]
    ProjectManage,
    #[serde(rename = "event.manage")]
    #[sqlx(rename = "event.manage")]
    EventManage,
    #[serde(rename = "evidence.create")]
    #[sqlx(rename = "evidence.create")]
    EvidenceCreate,
    #[serde(rename = "evidence.editOwn")]
    #[sqlx(rename = "evidence.editOwn")]
    EvidenceEditOwn,
    #[serde(rename = "evidence.editAny")]
    #[sqlx(rename = "evidence.editAny")]
    EvidenceEditAny,
    #[serde(rename = "evidence.delete")]
    #[sqlx(rename = "evidence.delete")]
    EvidenceDelete,
    #[serde(rename = "report.export")]
    #[sqlx(rename = "report.export")]
    ReportExport,
    #[serde(rename = "template.manage")]
    #[sqlx(rename = "template.manage")]
    TemplateManage,
    #[serde(rename = "member.manage")]
    #[sqlx(rename = "member.manage")]
    MemberManage,
}

/// Fails with `PermissionDenied` unless the transaction's user holds `permission`.
///
/// The policies enforce permissions, but an `UPDATE` or `DELETE` that they filter matches no row
/// and raises no error. Calling this first distinguishes "forbidden" from "not found".
pub async fn require_permission(
    transaction: &mut PgConnection,
    permission: Permission,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        r#"SELECT has_permission($1) AS "is_held!""#,
        permission as Permission
    )
    .fetch_one(transaction)
    .await?
    .then_some(())
    .ok_or(ApiError::PermissionDenied)
}
