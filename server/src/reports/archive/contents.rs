//! Loads the rows of an archive in a tenant transaction.

use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, Limit};
use crate::sync::rows::{AuditEntry, Evidence, Photo};
use crate::sync::{load_audit_entries, load_evidence, load_photos};

/// The rows are held in memory, unlike the photos.
const RECORD_LIMIT: Limit = Limit {
    name: "max_archive_records",
    value: 20_000,
};

pub struct ArchiveContents {
    /// Undeleted, in order of capture time.
    pub records: Vec<Evidence>,
    /// By record id: the undeleted photos, in order of capture time.
    pub photos: HashMap<Uuid, Vec<Photo>>,
    /// Oldest first. It also covers deleted records.
    pub history: Vec<AuditEntry>,
    /// By record id: the number of the finding's first record, which the app and reports show.
    pub numbers: HashMap<Uuid, i32>,
    pub user_names: HashMap<Uuid, Option<String>>,
}

pub async fn load_contents(
    transaction: &mut PgConnection,
    event_id: Uuid,
) -> ApiResult<ArchiveContents> {
    let numbers = load_numbers(transaction, event_id).await?;
    if numbers.len() as u64 > RECORD_LIMIT.value {
        return Err(ApiError::LimitExceeded(RECORD_LIMIT));
    }
    let record_ids: Vec<_> = numbers.keys().copied().collect();
    let mut records = load_evidence(transaction, &record_ids).await?;
    records.retain(|record| !record.deleted);
    records.sort_by_key(|record| (record.captured_at, record.record_number));
    Ok(ArchiveContents {
        records,
        photos: load_photos_by_record(transaction, &record_ids).await?,
        history: load_history(transaction, event_id, &record_ids).await?,
        numbers,
        user_names: load_user_names(transaction).await?,
    })
}

/// Stops one record past the limit.
async fn load_numbers(
    transaction: &mut PgConnection,
    event_id: Uuid,
) -> sqlx::Result<HashMap<Uuid, i32>> {
    let rows = sqlx::query!(
        "SELECT record.id, first.record_number
         FROM evidence AS record JOIN evidence AS first ON first.id = record.finding_id
         WHERE record.event_id = $1 LIMIT $2",
        event_id,
        RECORD_LIMIT.value as i64 + 1
    )
    .fetch_all(transaction)
    .await?;
    Ok(rows.iter().map(|row| (row.id, row.record_number)).collect())
}

async fn load_photos_by_record(
    transaction: &mut PgConnection,
    record_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<Photo>>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM photos WHERE evidence_id = ANY ($1) AND NOT deleted",
        record_ids
    )
    .fetch_all(&mut *transaction)
    .await?;
    let mut photos = load_photos(transaction, &ids).await?;
    photos.sort_by_key(|photo| (photo.taken_at, photo.id));
    let mut photos_by_record: HashMap<_, Vec<_>> = HashMap::new();
    for photo in photos {
        (photos_by_record.entry(photo.evidence_id).or_default()).push(photo);
    }
    Ok(photos_by_record)
}

/// The conditions on the project and the sequence select the index `audit_entries_changes`.
async fn load_history(
    transaction: &mut PgConnection,
    event_id: Uuid,
    record_ids: &[Uuid],
) -> sqlx::Result<Vec<AuditEntry>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM audit_entries
         WHERE project_id = (SELECT project_id FROM events WHERE id = $1) AND change_sequence > 0
             AND evidence_id IN (SELECT unnest($2::uuid[]))",
        event_id,
        record_ids
    )
    .fetch_all(&mut *transaction)
    .await?;
    load_audit_entries(transaction, &ids).await
}

async fn load_user_names(
    transaction: &mut PgConnection,
) -> sqlx::Result<HashMap<Uuid, Option<String>>> {
    let rows = sqlx::query!(
        "SELECT users.id, coalesce(display_name, email) AS name
         FROM memberships JOIN users ON users.id = user_id WHERE org_id = get_current_org_id()"
    )
    .fetch_all(transaction)
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.name)).collect())
}
