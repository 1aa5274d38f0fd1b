//! What handlers and jobs share. Anything that must outlive a request is in PostgreSQL or storage.

use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::auth::TokenKeys;
use crate::config::Config;
use crate::error::BoxError;
use crate::live_updates::Subscriptions;
use crate::mail::MailTransport;
use crate::reports::pdf::FontLibrary;
use crate::storage::{CommitActivity, Storage};
use crate::text_suggestions::Suggester;

#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    /// Connects as the owner, who bypasses row-level security. Use `Tenant` for tenant data.
    pub pool: PgPool,
    pub token_keys: Arc<TokenKeys>,
    pub mail_transport: Arc<dyn MailTransport>,
    pub fonts: FontLibrary,
    pub storage: Storage,
    pub commit_activity: CommitActivity,
    pub subscriptions: Subscriptions,
    pub suggester: Arc<Suggester>,
    /// Open WebSockets, which the HTTP server no longer tracks after the upgrade.
    pub sockets: TaskTracker,
    /// Cancelled when the server begins to shut down.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub async fn new(
        config: Config,
        pool: PgPool,
        mail_transport: Arc<dyn MailTransport>,
    ) -> Result<Self, BoxError> {
        Ok(Self {
            token_keys: Arc::new(TokenKeys::new(&config.token_secret)?),
            mail_transport,
            fonts: FontLibrary::load(config.font_directory.as_deref())
                .map_err(|error| format!("cannot read FONT_DIRECTORY: {error}"))?,
            storage: Storage::connect(&config.storage).await?,
            commit_activity: CommitActivity::default(),
            subscriptions: Subscriptions::default(),
            suggester: Arc::new(Suggester::new(&config.language_model)?),
            sockets: TaskTracker::new(),
            shutdown: CancellationToken::new(),
            pool,
            config: Arc::new(config),
        })
    }
}
