use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::watch;
use uuid::Uuid;

/// This instance's sockets, by the id of the organization or user that they watch.
///
/// A watch channel merges signals, so a slow socket accumulates no backlog.
#[derive(Clone, Default)]
pub struct Subscriptions {
    senders: Arc<Mutex<HashMap<Uuid, watch::Sender<()>>>>,
}

impl Subscriptions {
    /// The receiver starts out signalled, which covers whatever happened before this call.
    pub(super) fn subscribe(&self, id: Uuid) -> watch::Receiver<()> {
        let mut receiver = self.lock_senders().entry(id).or_default().subscribe();
        receiver.mark_changed();
        receiver
    }

    pub(super) fn notify_subscribers(&self, id: Uuid) {
        if let Some(sender) = self.lock_senders().get(&id) {
            sender.send_replace(());
        }
    }

    pub(super) fn notify_all_subscribers(&self) {
        for sender in self.lock_senders().values() {
            sender.send_replace(());
        }
    }

    /// Frees the channel of `id` once its last receiver has been dropped.
    pub(super) fn remove_if_unused(&self, id: Uuid) {
        let mut senders = self.lock_senders();
        if senders.get(&id).is_some_and(watch::Sender::is_closed) {
            senders.remove(&id);
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, watch::Sender<()>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
