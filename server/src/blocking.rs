//! Bounds the memory of blocking work that requests start.

use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;

use crate::error::{ApiError, ApiResult};

/// Runs `work` on a blocking thread once one of `permits` is free.
pub async fn run_with_permit<T: Send + 'static>(
    permits: &'static Semaphore,
    work: impl FnOnce() -> T + Send + 'static,
) -> ApiResult<T> {
    let permit = permits.acquire().await.map_err(ApiError::internal)?;
    // The task owns the permit, because it keeps running if the request is cancelled.
    let task = spawn_blocking(move || {
        let _permit = permit;
        work()
    });
    Ok(task.await?)
}
