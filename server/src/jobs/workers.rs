use std::sync::Arc;
use std::time::Duration;

use apalis::prelude::{
    AbortError, Attempt, BackendExt, Data, Monitor, TaskId, WorkerBuilder, WorkerBuilderExt,
};
use apalis_postgres::{Config, PostgresStorage};
use uuid::Uuid;

use super::notifications::listen_for_jobs;
use super::{Job, JobError};
use crate::error::BoxError;
use crate::photos::{CreateMarkupVariantsJob, CreateVariantsJob};
use crate::reports::RenderReportJob;
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
const RESTART_DELAY: Duration = Duration::from_secs(1);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
/// A killed worker's job is queued again after this many heartbeat intervals.
const MISSED_HEARTBEATS: usize = 3;
const MAX_RETRY_DELAY_SECONDS: i32 = 3600;
/// A job that is still running then is resumed by another instance or the next start.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Runs one worker per job type until shutdown, then waits for running jobs.
pub async fn run_workers(state: AppState) -> Result<(), BoxError> {
    let shutdown = async {
        state.shutdown.cancelled().await;
        Ok(())
    };
    Ok(create_monitor(&state).run_with_signal(shutdown).await?)
}

fn create_monitor(state: &AppState) -> Monitor {
    let mut monitor = Monitor::new();
    monitor = register_worker::<CreateVariantsJob>(monitor, state);
    monitor = register_worker::<CreateMarkupVariantsJob>(monitor, state);
    monitor = register_worker::<RenderReportJob>(monitor, state);
    // A database outage ends a worker, and without a restart the monitor with it.
    monitor
        .shutdown_timeout(SHUTDOWN_TIMEOUT)
        .should_restart(|worker, error| {
            tracing::error!(worker = worker.name(), %error, "job worker stopped");
            !worker.is_shutting_down()
        })
}

fn register_worker<J: Job>(monitor: Monitor, state: &AppState) -> Monitor {
    let state = state.clone();
    monitor.register(move |restart_count| {
        // A larger batch stalls heartbeats under a backlog, and jobs then start twice.
        let config = Config::default()
            .queue(J::QUEUE)
            .batch_size(1)
            .heartbeat_interval(HEARTBEAT_INTERVAL)
            .missed_heartbeats(MISSED_HEARTBEATS);
        let backend = PostgresStorage::<J>::new(&state.pool)
            .with_config(config)
            .poll_with_stream(listen_for_jobs(state.pool.clone(), J::QUEUE))
            .poll_with_interval(POLL_INTERVAL)
            .before_start(move |_| async move {
                if restart_count > 0 {
                    tokio::time::sleep(RESTART_DELAY).await;
                }
                Ok(())
            });
        // A reused name would keep the previous worker's unfinished job locked.
        WorkerBuilder::new(format!("{}-{}", J::QUEUE, Uuid::new_v4()))
            .backend(backend)
            .concurrency(J::CONCURRENCY)
            .data(state.clone())
            .build(handle_job::<J>)
    })
}

async fn handle_job<J: Job>(
    job: J,
    state: Data<AppState>,
    attempt: Attempt,
    job_id: TaskId,
) -> Result<(), BoxError> {
    let attempt_number = attempt.current();
    let Err(error) = run_attempt(job, &state, attempt_number).await else {
        return Ok(());
    };
    tracing::warn!(queue = J::QUEUE, %job_id, attempt_number, ?error, "job attempt failed");
    match error {
        JobError::Permanent(source) => Err(AbortError::new(source).into()),
        JobError::Transient(source) => {
            let delay_seconds = compute_retry_delay_seconds(attempt_number);
            sqlx::query!(
                "SELECT delay_job($1, $2)",
                job_id.to_string(),
                delay_seconds
            )
            .execute(&state.pool)
            .await?;
            Err(source)
        }
    }
}

/// Returns `JobError::Permanent` only once the failure has been recorded.
async fn run_attempt<J: Job>(
    job: J,
    state: &AppState,
    attempt_number: usize,
) -> Result<(), JobError> {
    let job = Arc::new(job);
    let max_attempts = usize::from(J::MAX_ATTEMPTS);
    // apalis ignores its own attempt limit when it requeues the job of a killed worker.
    let source = if attempt_number > max_attempts {
        format!("attempt {attempt_number} exceeds max_attempts {max_attempts}").into()
    } else {
        match run_in_task(job.clone(), state.clone()).await {
            Err(JobError::Permanent(source)) => source,
            Err(JobError::Transient(source)) if attempt_number == max_attempts => source,
            result => return result,
        }
    };
    job.record_failure(state).await?;
    Err(JobError::Permanent(source))
}

/// A separate task turns a panic into an error and keeps a slow poll from delaying heartbeats.
async fn run_in_task<J: Job>(job: Arc<J>, state: AppState) -> Result<(), JobError> {
    tokio::spawn(async move { job.run(&state).await }).await?
}

fn compute_retry_delay_seconds(attempt_number: usize) -> i32 {
    let exponent = u32::try_from(attempt_number.saturating_sub(1)).unwrap_or(u32::MAX);
    2_i32.saturating_pow(exponent).min(MAX_RETRY_DELAY_SECONDS)
}
