//! Follow-up queries of a report. docs/follow-up.md defines a finding and its latest record.

use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::FollowUpProgress;

/// Maps each re-inspection in `evidence_ids` to the record that supplies its "before" photos: the
/// finding's latest earlier record that is in another event and has an uploaded photo.
pub async fn load_earlier_record_ids(
    transaction: &mut PgConnection,
    evidence_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Uuid>> {
    let rows = sqlx::query!(
        "SELECT record.id, earlier.id AS earlier_id
         FROM evidence AS record, LATERAL (
             SELECT id FROM evidence
             WHERE finding_id = record.finding_id AND inspection_order < record.inspection_order
                 AND event_id <> record.event_id AND NOT deleted
                 AND EXISTS (SELECT FROM photos WHERE evidence_id = evidence.id
                     AND NOT photos.deleted AND uploaded_at IS NOT NULL)
             ORDER BY inspection_order DESC, id DESC LIMIT 1
         ) AS earlier
         WHERE record.id = ANY ($1) AND record.finding_id <> record.id",
        evidence_ids
    )
    .fetch_all(transaction)
    .await?;
    Ok(rows.iter().map(|row| (row.id, row.earlier_id)).collect())
}

/// Counts the "before" photos that `Entry::pair_photos` adds to the entries of `evidence_ids`.
pub async fn count_earlier_photos(
    transaction: &mut PgConnection,
    evidence_ids: &[Uuid],
) -> sqlx::Result<i32> {
    let pairs = load_earlier_record_ids(transaction, evidence_ids).await?;
    let (record_ids, earlier_ids): (Vec<_>, Vec<_>) = pairs.into_iter().unzip();
    sqlx::query_scalar!(
        r#"SELECT coalesce(sum(least(earlier_count, greatest(own_count, 1))), 0)::int AS "count!"
           FROM unnest($1::uuid[], $2::uuid[]) AS pairs (record_id, earlier_id), LATERAL (
               SELECT count(*) FILTER (WHERE evidence_id = record_id) AS own_count,
                      count(*) FILTER (WHERE evidence_id = earlier_id) AS earlier_count
               FROM photos
               WHERE evidence_id IN (record_id, earlier_id) AND NOT deleted
                   AND uploaded_at IS NOT NULL
           ) AS counts"#,
        &record_ids,
        &earlier_ids
    )
    .fetch_one(transaction)
    .await
}

/// Returns `None` unless the event follows up another.
pub async fn load_follow_up_progress(
    transaction: &mut PgConnection,
    event_id: Uuid,
) -> sqlx::Result<Option<FollowUpProgress>> {
    sqlx::query_as!(
        FollowUpProgress,
        r#"WITH RECURSIVE earlier_events (id) AS (
               SELECT previous_event_id FROM events WHERE id = $1
               UNION SELECT previous_event_id FROM events JOIN earlier_events USING (id)
           )
           SELECT
               (SELECT count(DISTINCT finding_id) FROM evidence
                WHERE event_id = $1 AND finding_id <> id AND NOT deleted) AS "reinspected_count!",
               (SELECT count(*) FROM evidence AS record
                WHERE event_id IN (SELECT id FROM earlier_events) AND status = 'open'
                    AND id = (SELECT id FROM evidence
                        WHERE finding_id = record.finding_id AND NOT deleted
                        ORDER BY inspection_order DESC, id DESC LIMIT 1)) AS "remaining_count!"
           FROM events WHERE id = $1 AND previous_event_id IS NOT NULL"#,
        event_id
    )
    .fetch_optional(transaction)
    .await
}
