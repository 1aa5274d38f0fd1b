//! Scheduled deletion of expired data. Every instance runs the schedule: each step is idempotent,
//! and expiry is enforced on use, so nothing depends on when or how often it runs.

use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::error::BoxError;
use crate::state::AppState;
use crate::{jobs, storage, sync};

/// An expired invite stays listed for this long, so that it can be resent.
const EXPIRED_INVITE_RETENTION_DAYS: i32 = 30;

/// Runs the schedule until the server shuts down.
pub async fn run_cleanup_schedule(state: AppState) -> Result<(), BoxError> {
    let shutdown = state.shutdown.clone();
    let schedule = state.config.cleanup_schedule.clone();
    let job = Job::new_async(schedule.as_str(), move |_, _| {
        let state = state.clone();
        Box::pin(async move {
            if let Err(error) = run_cleanup(&state).await {
                tracing::error!(%error, "cleanup failed");
            }
        })
    })
    .map_err(|error| format!("CLEANUP_SCHEDULE {schedule:?} is invalid: {error}"))?;

    let mut scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    shutdown.cancelled().await;
    scheduler.shutdown().await?;
    Ok(())
}

pub async fn run_cleanup(state: &AppState) -> Result<(), BoxError> {
    delete_expired_rows(&state.pool).await?;
    jobs::delete_finished_jobs(&state.pool).await?;
    sync::delete_expired_mutation_results(&state.pool).await?;
    storage::delete_orphaned_files(state).await?;
    Ok(())
}

async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    let queries = [
        sqlx::query!("DELETE FROM magic_links WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM rate_limits WHERE expires_at <= now()"),
        sqlx::query!(
            "DELETE FROM memberships
             WHERE status = 'invited' AND invite_expires_at <= now() - make_interval(days => $1)",
            EXPIRED_INVITE_RETENTION_DAYS,
        ),
    ];
    for query in queries {
        query.execute(pool).await?;
    }
    Ok(())
}
