//! Reads the page of changes that follows a cursor.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::cursor::Cursor;
use super::range_queries::{
    SequenceRanges, load_changed_audit_entries, load_changed_events, load_changed_evidence,
    load_changed_photos,
};
use super::row_queries::load_projects;
use super::rows::{AuditEntry, Event, Evidence, Photo, Project};
use crate::auth::Tenant;
use crate::error::ApiResult;
use crate::organizations::{Directory, load_directory};

const MAX_CHANGES_PER_PAGE: u16 = 1000;

/// Current rows. A child may arrive on an earlier page than its parent.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Changes {
    /// The whole directory if any part of it changed since the cursor.
    #[schema(required)]
    directory: Option<Directory>,
    projects: Vec<Project>,
    events: Vec<Event>,
    evidence: Vec<Evidence>,
    photos: Vec<Photo>,
    audit_entries: Vec<AuditEntry>,
}

pub struct ChangePage {
    pub changes: Changes,
    pub visible_project_ids: Vec<Uuid>,
    pub cursor: Cursor,
    pub has_more: bool,
    pub epoch_changed: bool,
    /// The member's recorded last sync is more than a minute old.
    pub is_last_sync_stale: bool,
}

/// The organization's current position, and what the user can see of it.
struct Head {
    epoch: Uuid,
    change_sequence: i64,
    directory_sequence: i64,
    visible_project_ids: Vec<Uuid>,
    is_last_sync_stale: bool,
}

/// A page's changes to one entity in one project.
struct ChangeGroup {
    project_id: Uuid,
    entity: String,
    first_sequence: i64,
    last_sequence: i64,
    change_count: i64,
}

/// Reads everything from one snapshot. Otherwise the cursor could pass a row that was committed
/// between the reads of two tables.
pub async fn read_change_page(tenant: &Tenant, cursor: Option<Cursor>) -> ApiResult<ChangePage> {
    let mut transaction = tenant.begin_snapshot_with_generic_plans().await?;
    let head = load_head(&mut transaction).await?;

    // A cursor ahead of the head means a restore whose epoch was not rotated.
    let epoch_changed = cursor.as_ref().is_some_and(|cursor| {
        cursor.epoch != head.epoch || cursor.change_sequence > head.change_sequence
    });
    let cursor = cursor.filter(|_| !epoch_changed).unwrap_or_default();

    let page = list_change_groups(&mut transaction, &head, &cursor).await?;
    let change_count: i64 = page.iter().map(|group| group.change_count).sum();
    let has_more = change_count == i64::from(MAX_CHANGES_PER_PAGE);
    let mut changes = Changes::default();
    if cursor.directory_sequence != Some(head.directory_sequence) {
        changes.directory = Some(load_directory(&mut transaction).await?);
    }
    load_changed_rows(&mut transaction, &page, &mut changes).await?;
    transaction.commit().await?;

    Ok(ChangePage {
        changes,
        cursor: advance_cursor(&cursor, &head, &page, has_more),
        visible_project_ids: head.visible_project_ids,
        has_more,
        epoch_changed,
        is_last_sync_stale: head.is_last_sync_stale,
    })
}

async fn load_head(connection: &mut PgConnection) -> sqlx::Result<Head> {
    sqlx::query_as!(
        Head,
        r#"SELECT epoch AS "epoch!", change_sequence AS "change_sequence!",
            directory_sequence AS "directory_sequence!",
            visible_project_ids AS "visible_project_ids!",
            is_last_sync_stale AS "is_last_sync_stale!"
        FROM get_sync_head()"#
    )
    .fetch_one(connection)
    .await
}

/// Returns the next page's groups, in ascending order of `last_sequence`.
async fn list_change_groups(
    connection: &mut PgConnection,
    head: &Head,
    cursor: &Cursor,
) -> sqlx::Result<Vec<ChangeGroup>> {
    let (project_ids, delivered_sequences): (Vec<Uuid>, Vec<i64>) = head
        .visible_project_ids
        .iter()
        .map(|&id| (id, cursor.get_project_sequence(id)))
        .filter(|&(_, sequence)| sequence < head.change_sequence)
        .unzip();
    if project_ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        ChangeGroup,
        r#"SELECT project_id AS "project_id!", entity AS "entity!",
            min(change_sequence) AS "first_sequence!", max(change_sequence) AS "last_sequence!",
            count(*) AS "change_count!"
        FROM list_changes($1, $2, $3) GROUP BY project_id, entity ORDER BY max(change_sequence)"#,
        &project_ids,
        &delivered_sequences,
        i32::from(MAX_CHANGES_PER_PAGE)
    )
    .fetch_all(connection)
    .await
}

/// Returns `None` if `page` has no change to `entity`.
fn select_ranges(page: &[ChangeGroup], entity: &str) -> Option<SequenceRanges> {
    let mut ranges = SequenceRanges::default();
    for group in page.iter().filter(|group| group.entity == entity) {
        ranges.project_ids.push(group.project_id);
        ranges.first_sequences.push(group.first_sequence);
        ranges.last_sequences.push(group.last_sequence);
    }
    (!ranges.project_ids.is_empty()).then_some(ranges)
}

async fn load_changed_rows(
    connection: &mut PgConnection,
    page: &[ChangeGroup],
    changes: &mut Changes,
) -> sqlx::Result<()> {
    if let Some(ranges) = select_ranges(page, "project") {
        changes.projects = load_projects(connection, &ranges.project_ids).await?;
    }
    if let Some(ranges) = select_ranges(page, "event") {
        changes.events = load_changed_events(connection, &ranges).await?;
    }
    if let Some(ranges) = select_ranges(page, "evidence") {
        changes.evidence = load_changed_evidence(connection, &ranges).await?;
    }
    if let Some(ranges) = select_ranges(page, "photo") {
        changes.photos = load_changed_photos(connection, &ranges).await?;
    }
    if let Some(ranges) = select_ranges(page, "audit_entry") {
        changes.audit_entries = load_changed_audit_entries(connection, &ranges).await?;
    }
    Ok(())
}

/// Omits the projects that are no longer visible, so each starts from zero if it returns.
fn advance_cursor(cursor: &Cursor, head: &Head, page: &[ChangeGroup], has_more: bool) -> Cursor {
    let mut next_cursor = Cursor {
        epoch: head.epoch,
        change_sequence: head.change_sequence,
        directory_sequence: Some(head.directory_sequence),
        ..Cursor::default()
    };
    let sequences = &mut next_cursor.project_sequences;
    let project_ids = head.visible_project_ids.iter();
    if has_more {
        sequences.extend(project_ids.map(|&id| (id, cursor.get_project_sequence(id))));
        sequences.extend(
            page.iter()
                .map(|group| (group.project_id, group.last_sequence)),
        );
    } else {
        sequences.extend(project_ids.map(|&id| (id, head.change_sequence)));
    }
    next_cursor
}
