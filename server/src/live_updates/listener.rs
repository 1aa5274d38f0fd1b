use std::time::Duration;

use crate::database::connect_listener;
use crate::error::BoxError;
use crate::state::AppState;

/// Each payload is the id of a changed organization, or of a user whose access may have ended.
const CHANNEL: &str = "live_updates";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// Passes PostgreSQL notifications to this instance's sockets until shutdown.
pub async fn forward_notifications(state: AppState) -> Result<(), BoxError> {
    let forward_forever = async {
        loop {
            if let Err(error) = forward_until_disconnected(&state).await {
                tracing::warn!(%error, "live update listener failed");
            }
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
    };
    state.shutdown.run_until_cancelled(forward_forever).await;
    Ok(())
}

async fn forward_until_disconnected(state: &AppState) -> sqlx::Result<()> {
    let mut listener = connect_listener(&state.pool, CHANNEL).await?;
    // Notifications that were sent while nothing listened are lost.
    state.subscriptions.notify_all_subscribers();

    while let Some(notification) = listener.try_recv().await? {
        state.commit_activity.record_commit();
        if let Ok(id) = notification.payload().parse() {
            state.subscriptions.notify_subscribers(id);
        }
    }
    Ok(())
}
