use std::time::Duration;

use sqlx::PgPool;
use tokio::time::{interval, timeout};

const WAIT_TIMEOUT: Duration = Duration::from_secs(30);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// Polls `is_satisfied` until it returns true, and fails the test after `WAIT_TIMEOUT`.
pub async fn wait_until(is_satisfied: impl AsyncFn() -> bool) {
    let poll = async {
        let mut timer = interval(POLL_INTERVAL);
        while !is_satisfied().await {
            timer.tick().await;
        }
    };
    timeout(WAIT_TIMEOUT, poll)
        .await
        .expect("condition is met within WAIT_TIMEOUT");
}

/// Waits until a connection to the database of `pool` is waiting for a lock.
pub async fn wait_until_blocked(pool: &PgPool) {
    let sql = "SELECT EXISTS (SELECT FROM pg_stat_activity
                              WHERE datname = current_database() AND wait_event_type = 'Lock')";
    wait_until(async || sqlx::query_scalar(sql).fetch_one(pool).await.unwrap()).await;
}
