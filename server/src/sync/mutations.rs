//! Validates a request's mutations and applies them. The rules for applying one are in SQL.

use std::collections::BTreeMap;

use serde::de::value::StrDeserializer;
use serde::{Deserialize, Serialize};
use serde_json::value::{RawValue, to_raw_value};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::mutation_data::{EventData, EvidenceData, PhotoData, ProjectData};
use super::rows::{Event, Evidence, Photo, Project};
use crate::auth::Tenant;
use crate::error::{ApiError, ApiResult, ErrorCode, FieldCode, Limit};
use crate::http::deserialize_and_validate;
use crate::photos::check_photo_size;

#[derive(Clone, Copy, Deserialize, Serialize)]
#[serde(rename_all = "lowercase")]
enum Entity {
    Project,
    Event,
    Evidence,
    Photo,
}

/// `data` stays unparsed here, so that a malformed one is refused alone.
#[derive(Deserialize, Serialize)]
#[serde(rename_all(deserialize = "camelCase"))]
pub struct Mutation {
    mutation_id: Uuid,
    entity: Entity,
    id: Uuid,
    base_version: i32,
    data: Box<RawValue>,
}

/// One change to one row. `baseVersion` is the version that was edited, or 0 to create the row.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "entity", rename_all = "lowercase")]
#[schema(as = Mutation)]
#[expect(dead_code, reason = "describes Mutation in the OpenAPI document")]
pub enum MutationSchema {
    #[serde(rename_all = "camelCase")]
    Project {
        mutation_id: Uuid,
        id: Uuid,
        base_version: i32,
        data: ProjectData,
    },
    #[serde(rename_all = "camelCase")]
    Event {
        mutation_id: Uuid,
        id: Uuid,
        base_version: i32,
        data: EventData,
    },
    #[serde(rename_all = "camelCase")]
    Evidence {
        mutation_id: Uuid,
        id: Uuid,
        base_version: i32,
        data: EvidenceData,
    },
    #[serde(rename_all = "camelCase")]
    Photo {
        mutation_id: Uuid,
        id: Uuid,
        base_version: i32,
        data: PhotoData,
    },
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum SyncedRow {
    Project(Project),
    Event(Event),
    Evidence(Evidence),
    Photo(Photo),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MutationResult {
    mutation_id: Uuid,
    /// 200, 403, 409 or 422.
    pub status: u16,
    #[schema(required)]
    code: Option<ErrorCode>,
    /// For 200 and 409, the server's row when the mutation was first processed.
    #[schema(required)]
    row: Option<SyncedRow>,
    /// The invalid fields of `data`, for `validation_failed`.
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    fields: BTreeMap<String, FieldCode>,
    /// Present for `limit_exceeded`.
    #[serde(skip_serializing_if = "Option::is_none")]
    limit: Option<Limit>,
}

impl MutationResult {
    fn new(mutation_id: Uuid, code: Option<ErrorCode>) -> Self {
        Self {
            mutation_id,
            status: code.map_or(200, |code| code.get_status().as_u16()),
            code,
            row: None,
            fields: BTreeMap::new(),
            limit: None,
        }
    }

    fn from_error(mutation_id: Uuid, error: ApiError) -> Self {
        let result = Self::new(mutation_id, Some(error.get_code()));
        match error {
            ApiError::ValidationFailed { fields, .. } => Self { fields, ..result },
            ApiError::LimitExceeded(limit) => Self {
                limit: Some(limit),
                ..result
            },
            _ => result,
        }
    }
}

/// The output of the SQL function `apply_mutation`.
struct Outcome {
    code: Option<String>,
    server_row: Option<String>,
    limit_value: Option<i64>,
}

/// Applies `mutations` in order, in one transaction, and returns their results in that order.
pub async fn apply_mutations(
    tenant: &Tenant,
    mutations: Vec<Mutation>,
) -> ApiResult<Vec<MutationResult>> {
    let mut valid_mutations = Vec::new();
    let mut refusals = Vec::new();
    for (index, mutation) in mutations.into_iter().enumerate() {
        match convert_to_columns(mutation.entity, &mutation.data) {
            Ok(data) => valid_mutations.push(Mutation { data, ..mutation }),
            Err(error) => refusals.push((
                index,
                MutationResult::from_error(mutation.mutation_id, error),
            )),
        }
    }

    let outcomes = execute_mutations(tenant, &valid_mutations).await?;
    let mut results = valid_mutations
        .iter()
        .zip(outcomes)
        .map(|(mutation, outcome)| convert_outcome(mutation, outcome))
        .collect::<Result<Vec<_>, _>>()
        .map_err(ApiError::internal)?;
    for (index, refusal) in refusals {
        results.insert(index, refusal);
    }
    Ok(results)
}

/// Validates `data` and returns it normalized, under its column names.
fn convert_to_columns(entity: Entity, data: &RawValue) -> ApiResult<Box<RawValue>> {
    let columns = match entity {
        Entity::Project => to_raw_value(&deserialize_and_validate::<ProjectData>(data)?),
        Entity::Event => to_raw_value(&deserialize_and_validate::<EventData>(data)?),
        Entity::Evidence => to_raw_value(&deserialize_and_validate::<EvidenceData>(data)?),
        Entity::Photo => {
            let photo: PhotoData = deserialize_and_validate(data)?;
            check_photo_size(
                photo.byte_size,
                u64::from(photo.width) * u64::from(photo.height),
            )?;
            to_raw_value(&photo)
        }
    };
    columns.map_err(ApiError::internal)
}

/// Sends the whole batch as one statement, which keeps the organization's lock short.
async fn execute_mutations(tenant: &Tenant, mutations: &[Mutation]) -> ApiResult<Vec<Outcome>> {
    if mutations.is_empty() {
        return Ok(Vec::new());
    }
    let mut transaction = tenant.begin_write().await?;
    let outcomes = sqlx::query_as!(
        Outcome,
        "SELECT code, server_row::text, limit_value FROM apply_mutations($1)",
        Json(mutations) as _
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(outcomes)
}

fn convert_outcome(mutation: &Mutation, outcome: Outcome) -> serde_json::Result<MutationResult> {
    let code = outcome
        .code
        .map(|code| ErrorCode::deserialize(StrDeserializer::<serde_json::Error>::new(&code)))
        .transpose()?;
    Ok(MutationResult {
        row: outcome
            .server_row
            .map(|json| parse_row(mutation.entity, &json))
            .transpose()?,
        limit: outcome.limit_value.map(|value| Limit {
            name: "max_photos_per_record",
            value: value.unsigned_abs(),
        }),
        ..MutationResult::new(mutation.mutation_id, code)
    })
}

fn parse_row(entity: Entity, json: &str) -> serde_json::Result<SyncedRow> {
    match entity {
        Entity::Project => serde_json::from_str(json).map(SyncedRow::Project),
        Entity::Event => serde_json::from_str(json).map(SyncedRow::Event),
        Entity::Evidence => serde_json::from_str(json).map(SyncedRow::Evidence),
        Entity::Photo => serde_json::from_str(json).map(SyncedRow::Photo),
    }
}
