//! How a user becomes a member: by creating an organization or redeeming an invite.

use axum::Json;
use axum::extract::State;
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{MAX_NAME_LENGTH, Permission};
use crate::auth::{CurrentUser, TypedCode};
use crate::database::Transaction;
use crate::error::{ApiError, ApiResult};
use crate::http::ValidatedJson;
use crate::http::text::deserialize_trimmed;
use crate::language::Language;
use crate::rate_limits::{JOIN_FAILURES, limit_failures};
use crate::state::AppState;

/// An organization in which the user is an active member, and their access to it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnOrganization {
    id: Uuid,
    name: String,
    profile_name: String,
    permissions: Vec<Permission>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateOrganizationRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    name: String,
    /// An IANA time zone name.
    #[schema(value_type = String)]
    time_zone: Tz,
    report_language: Option<Language>,
}

/// Creates an organization with the default profiles. The user becomes its administrator.
#[utoipa::path(
    post, path = "/orgs", tag = "organizations",
    request_body = CreateOrganizationRequest,
    responses((status = OK, body = OwnOrganization)),
)]
pub async fn create_organization(
    user: CurrentUser,
    ValidatedJson(request): ValidatedJson<CreateOrganizationRequest>,
) -> ApiResult<Json<OwnOrganization>> {
    let language = request.report_language.unwrap_or_default();
    let mut transaction = user.begin_transaction().await?;
    let org_id = sqlx::query_scalar!(
        r#"SELECT create_organization($1, $2, $3, $4) AS "org_id!""#,
        request.name,
        request.time_zone.name(),
        language as Language,
        &list_default_categories(language).map(String::from),
    )
    .fetch_one(&mut *transaction)
    .await?;
    commit_enrollment(transaction, org_id).await.map(Json)
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct JoinRequest {
    code: TypedCode,
}

/// Redeems an invite that was sent to the user's email address.
#[utoipa::path(
    post, path = "/orgs/join", tag = "organizations",
    request_body = JoinRequest,
    responses((status = OK, body = OwnOrganization)),
)]
pub async fn join_organization(
    State(state): State<AppState>,
    user: CurrentUser,
    ValidatedJson(request): ValidatedJson<JoinRequest>,
) -> ApiResult<Json<OwnOrganization>> {
    let attempt = redeem_invite(&user, state.token_keys.hash_secret(request.code.as_str()));
    limit_failures(
        &state.pool,
        &[JOIN_FAILURES.select_counter(user.id)],
        attempt,
    )
    .await
    .map(Json)
}

pub async fn load_own_organizations(
    transaction: &mut PgConnection,
) -> ApiResult<Vec<OwnOrganization>> {
    let organizations = sqlx::query_as!(
        OwnOrganization,
        r#"SELECT id AS "id!", name AS "name!", profile_name AS "profile_name!",
                  permissions AS "permissions!: _"
           FROM list_own_organizations() ORDER BY lower(name), id"#,
    )
    .fetch_all(transaction)
    .await?;
    Ok(organizations)
}

async fn redeem_invite(user: &CurrentUser, code_hash: Vec<u8>) -> ApiResult<OwnOrganization> {
    let mut transaction = user.begin_transaction().await?;
    let org_id = sqlx::query_scalar!(r#"SELECT redeem_invite($1) AS "org_id!""#, code_hash)
        .fetch_one(&mut *transaction)
        .await?;
    commit_enrollment(transaction, org_id).await
}

async fn commit_enrollment(
    mut transaction: Transaction,
    org_id: Uuid,
) -> ApiResult<OwnOrganization> {
    let organization = load_own_organizations(&mut transaction)
        .await?
        .into_iter()
        .find(|organization| organization.id == org_id)
        .ok_or(ApiError::MembershipRequired)?;
    transaction.commit().await?;
    Ok(organization)
}

fn list_default_categories(language: Language) -> [&'static str; 6] {
    match language {
        Language::English => [
            "Structure",
            "Electrical",
            "Plumbing",
            "Safety",
            "Equipment",
            "Environment",
        ],
        Language::Portuguese => [
            "Estrutura",
            "Elétrica",
            "Hidráulica",
            "Segurança",
            "Equipamento",
            "Meio ambiente",
        ],
        Language::Spanish => [
            "Estructura",
            "Electricidad",
            "Plomería",
            "Seguridad",
            "Equipo",
            "Medio ambiente",
        ],
    }
}
