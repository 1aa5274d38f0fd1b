//! Background jobs on apalis, queued in PostgreSQL.
//!
//! To add a job, implement [`Job`] and register the type in `workers::create_monitor`.

mod notifications;
mod workers;

use std::time::Duration;

use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};

pub use workers::run_workers;

use crate::error::BoxError;
use crate::state::AppState;

/// Queue attempts beyond `Job::MAX_ATTEMPTS`, in which only `Job::record_failure` is retried.
const FAILURE_RECORDING_ATTEMPTS: u16 = 10;
const FINISHED_JOB_RETENTION: Duration = Duration::from_hours(24);

/// A job's payload and handler. A job runs at least once, so the handler must be idempotent.
pub trait Job: Serialize + DeserializeOwned + Send + Sync + Unpin + 'static {
    const QUEUE: &'static str;
    /// Includes attempts that ended with the process being killed.
    const MAX_ATTEMPTS: u16;
    /// Jobs of this type that one server instance runs at once.
    const CONCURRENCY: usize;

    fn run(&self, state: &AppState) -> impl Future<Output = Result<(), JobError>> + Send;

    /// Called after a permanent error or the last attempt.
    fn record_failure(
        &self,
        _state: &AppState,
    ) -> impl Future<Output = Result<(), JobError>> + Send {
        async { Ok(()) }
    }
}

#[derive(Debug)]
pub enum JobError {
    /// The job is retried with exponential backoff. The `?` operator produces this variant.
    Transient(BoxError),
    /// Another attempt would fail in the same way.
    Permanent(BoxError),
}

impl<E: std::error::Error + Send + Sync + 'static> From<E> for JobError {
    fn from(error: E) -> Self {
        Self::Transient(error.into())
    }
}

/// Queues `job` in the transaction of `connection`. A worker starts it after the commit.
pub async fn enqueue_job<J: Job>(connection: &mut PgConnection, job: &J) -> sqlx::Result<()> {
    let max_attempt_count = i32::from(J::MAX_ATTEMPTS + FAILURE_RECORDING_ATTEMPTS);
    sqlx::query!(
        "SELECT enqueue_job($1, $2, $3)",
        J::QUEUE,
        Json(job) as _,
        max_attempt_count
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes old finished jobs and stopped workers, which apalis would keep forever.
pub async fn delete_finished_jobs(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT delete_finished_jobs(make_interval(secs => $1))",
        FINISHED_JOB_RETENTION.as_secs_f64()
    )
    .execute(pool)
    .await?;
    Ok(())
}
