//! Loads synced rows by id, in sequence order. Row-level security omits those not visible.

use sqlx::PgConnection;
use uuid::Uuid;

use super::rows::{AuditEntry, Evidence, Photo, Project};

pub async fn load_projects(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Project>> {
    sqlx::query_as!(
        Project,
        r#"SELECT id, org_id, name, client, description, status AS "status: _", member_ids,
            created_by, version, updated_at
        FROM projects WHERE id = ANY ($1) ORDER BY change_sequence"#,
        ids
    )
    .fetch_all(connection)
    .await
}

pub async fn load_evidence(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Evidence>> {
    sqlx::query_as!(
        Evidence,
        r#"SELECT id, org_id, project_id, event_id, author_id, record_number, title, category,
            description, severity AS "severity: _", lat, lng, accuracy_m,
            location_source AS "location_source: _", is_location_mocked, captured_at, received_at,
            ai_improved, status AS "status: _", owner_id, due_date, previous_evidence_id,
            finding_id, inspection_order, deleted, version, updated_at
        FROM evidence WHERE id = ANY ($1) ORDER BY change_sequence"#,
        ids
    )
    .fetch_all(connection)
    .await
}

pub async fn load_photos(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Photo>> {
    sqlx::query_as!(
        Photo,
        r#"SELECT id, org_id, project_id, evidence_id, width, height, sha256, byte_size, lat, lng,
            accuracy_m, is_location_mocked, taken_at, capture_source AS "capture_source: _",
            caption, markup AS "markup: _", deleted, uploaded_at, has_variants, version
        FROM photos WHERE id = ANY ($1) ORDER BY change_sequence"#,
        ids
    )
    .fetch_all(connection)
    .await
}

pub async fn load_audit_entries(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<AuditEntry>> {
    sqlx::query_as!(
        AuditEntry,
        r#"SELECT id, org_id, project_id, evidence_id, photo_id, user_id, action AS "action: _", at,
            is_conflict, diff AS "diff: _"
        FROM audit_entries WHERE id = ANY ($1) ORDER BY change_sequence"#,
        ids
    )
    .fetch_all(connection)
    .await
}
