use std::time::{Duration, SystemTime};

use super::TEMPORARY_PREFIX;
use crate::error::BoxError;
use crate::state::AppState;

const REPORT_PREFIX: &str = "reports";
/// Far longer than any upload or export, so an older file is not about to be confirmed.
const MIN_ORPHAN_AGE: Duration = Duration::from_hours(24);

/// Deletes unfinished files, and the files of exports that never recorded them.
///
/// Each export attempt writes a new key, so an old key that no row references never gains one.
/// Photos are exempt: a photo's row exists before its file and is never deleted, and after a
/// database restore a file without a row may be the only copy.
pub async fn delete_orphaned_files(state: &AppState) -> Result<(), BoxError> {
    let report_keys = list_old_keys(state, REPORT_PREFIX).await?;
    let mut orphaned_keys = sqlx::query_scalar!(
        r#"SELECT unnest($1::text[]) AS "key!" EXCEPT SELECT file_key FROM report_jobs"#,
        &report_keys
    )
    .fetch_all(&state.pool)
    .await?;
    orphaned_keys.extend(list_old_keys(state, TEMPORARY_PREFIX).await?);

    for key in orphaned_keys {
        state.storage.delete(&key).await?;
        tracing::info!(key, "deleted orphaned file");
    }
    Ok(())
}

async fn list_old_keys(state: &AppState, prefix: &str) -> Result<Vec<String>, BoxError> {
    let cutoff_time = SystemTime::now() - MIN_ORPHAN_AGE;
    let files = state.storage.list(prefix).await?.into_iter();
    let old_files = files.filter(|file| file.modified_at < cutoff_time);
    Ok(old_files.map(|file| file.key).collect())
}
