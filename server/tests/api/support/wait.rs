use std::time::Duration;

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
