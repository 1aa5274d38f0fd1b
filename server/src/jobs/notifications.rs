//! Wakes a worker when a job is queued.
//!
//! apalis's own listener reconnects without a delay, which occupies a core for as long as
//! connecting fails at once, as it does when the database's host name does not resolve.

use std::time::Duration;

use futures_util::stream::{self, BoxStream, StreamExt};
use serde::Deserialize;
use sqlx::PgPool;
use sqlx::postgres::PgListener;

use crate::database::connect_listener;
use crate::error::BoxError;

/// A trigger of apalis notifies this channel of each inserted job.
const CHANNEL: &str = "apalis::job::insert";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Deserialize)]
struct InsertedJob {
    job_type: String,
}

/// Yields when `queue` may have a new job.
pub fn listen_for_jobs(pool: PgPool, queue: &'static str) -> BoxStream<'static, ()> {
    stream::unfold((pool, None), move |(pool, mut listener)| async move {
        if let Err(error) = wait_for_job(&pool, &mut listener, queue).await {
            tracing::warn!(queue, %error, "job listener failed");
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
        Some(((), (pool, listener)))
    })
    .boxed()
}

/// Also returns when the connection is lost. The next call then reconnects.
async fn wait_for_job(
    pool: &PgPool,
    listener: &mut Option<PgListener>,
    queue: &str,
) -> Result<(), BoxError> {
    let mut connected_listener = match listener.take() {
        Some(listener) => listener,
        None => connect_listener(pool, CHANNEL).await?,
    };
    while let Some(notification) = connected_listener.try_recv().await? {
        if serde_json::from_str::<InsertedJob>(notification.payload())?.job_type == queue {
            *listener = Some(connected_listener);
            break;
        }
    }
    Ok(())
}
