//! Loads synced rows by ranges of `change_sequence`, which costs a quarter of loading them by id.
//! Row-level security omits those not visible.

use sqlx::PgConnection;
use uuid::Uuid;

use super::rows::{AuditEntry, Event, Evidence, Photo};

/// One inclusive range per project, as parallel arrays.
#[derive(Default)]
pub struct SequenceRanges {
    pub project_ids: Vec<Uuid>,
    pub first_sequences: Vec<i64>,
    pub last_sequences: Vec<i64>,
}

pub async fn load_changed_events(
    connection: &mut PgConnection,
    ranges: &SequenceRanges,
) -> sqlx::Result<Vec<Event>> {
    sqlx::query_as!(
        Event,
        r#"SELECT id, org_id, project_id, title, site_name, start_date, end_date,
            status AS "status: _", assignee_ids, previous_event_id, version, updated_at
        FROM unnest($1::uuid[], $2::bigint[], $3::bigint[]) AS range (project, first, last), LATERAL (
            SELECT * FROM events WHERE project_id = range.project AND change_sequence > 0
                AND change_sequence BETWEEN range.first AND range.last ORDER BY change_sequence
        ) AS changed"#,
        &ranges.project_ids,
        &ranges.first_sequences,
        &ranges.last_sequences
    )
    .fetch_all(connection)
    .await
}

pub async fn load_changed_evidence(
    connection: &mut PgConnection,
    ranges: &SequenceRanges,
) -> sqlx::Result<Vec<Evidence>> {
    sqlx::query_as!(
        Evidence,
        r#"SELECT id, org_id, project_id, event_id, author_id, record_number, title, category,
            description, severity AS "severity: _", lat, lng, accuracy_m,
            location_source AS "location_source: _", is_location_mocked, captured_at, received_at,
            ai_improved, status AS "status: _", owner_id, due_date, previous_evidence_id,
            finding_id, inspection_order, deleted, version, updated_at
        FROM unnest($1::uuid[], $2::bigint[], $3::bigint[]) AS range (project, first, last), LATERAL (
            SELECT * FROM evidence WHERE project_id = range.project AND change_sequence > 0
                AND change_sequence BETWEEN range.first AND range.last ORDER BY change_sequence
        ) AS changed"#,
        &ranges.project_ids,
        &ranges.first_sequences,
        &ranges.last_sequences
    )
    .fetch_all(connection)
    .await
}

pub async fn load_changed_photos(
    connection: &mut PgConnection,
    ranges: &SequenceRanges,
) -> sqlx::Result<Vec<Photo>> {
    sqlx::query_as!(
        Photo,
        r#"SELECT id, org_id, project_id, evidence_id, width, height, sha256, byte_size, lat, lng,
            accuracy_m, is_location_mocked, taken_at, capture_source AS "capture_source: _",
            caption, markup AS "markup: _", deleted, uploaded_at, has_variants, version
        FROM unnest($1::uuid[], $2::bigint[], $3::bigint[]) AS range (project, first, last), LATERAL (
            SELECT * FROM photos WHERE project_id = range.project AND change_sequence > 0
                AND change_sequence BETWEEN range.first AND range.last ORDER BY change_sequence
        ) AS changed"#,
        &ranges.project_ids,
        &ranges.first_sequences,
        &ranges.last_sequences
    )
    .fetch_all(connection)
    .await
}

pub async fn load_changed_audit_entries(
    connection: &mut PgConnection,
    ranges: &SequenceRanges,
) -> sqlx::Result<Vec<AuditEntry>> {
    sqlx::query_as!(
        AuditEntry,
        r#"SELECT id, org_id, project_id, evidence_id, photo_id, user_id, action AS "action: _", at,
            is_conflict, diff AS "diff: _"
        FROM unnest($1::uuid[], $2::bigint[], $3::bigint[]) AS range (project, first, last), LATERAL (
            SELECT * FROM audit_entries WHERE project_id = range.project AND change_sequence > 0
                AND change_sequence BETWEEN range.first AND range.last ORDER BY change_sequence
        ) AS changed"#,
        &ranges.project_ids,
        &ranges.first_sequences,
        &ranges.last_sequences
    )
    .fetch_all(connection)
    .await
}
