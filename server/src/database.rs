//! The connection pool and migrations.

use std::time::Duration;

use apalis_postgres::PostgresStorage;
use sqlx::postgres::{PgListener, PgPoolOptions, PgQueryResult};
use sqlx::{Connection, PgPool, Postgres};

use crate::config::DatabaseConfig;
use crate::error::{ApiError, ApiResult, BoxError};

pub type Transaction = sqlx::Transaction<'static, Postgres>;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
/// SQLx pings a connection on release. One that is reused within this time needs no second ping.
const MAX_UNTESTED_IDLE_DURATION: Duration = Duration::from_millis(100);

pub async fn connect(config: &DatabaseConfig) -> Result<PgPool, BoxError> {
    PgPoolOptions::new()
        .max_connections(config.database_max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNTESTED_IDLE_DURATION {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect(&config.database_url)
        .await
        .map_err(|error| format!("cannot connect to DATABASE_URL: {error}").into())
}

/// Listens on `channel`. When the connection is lost, `try_recv` returns `None` at once.
pub async fn connect_listener(pool: &PgPool, channel: &str) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(channel).await?;
    Ok(listener)
}

/// Applies pending migrations. An advisory lock serializes instances that start together.
pub async fn migrate(pool: &PgPool) -> Result<(), BoxError> {
    sqlx::migrate!().run(pool).await?;
    PostgresStorage::setup(pool).await?;
    Ok(())
}

/// Fails with `NotFound` if a write matched no row, which is also how a policy filters one.
pub fn require_affected_row(result: PgQueryResult) -> ApiResult<()> {
    match result.rows_affected() {
        0 => Err(ApiError::NotFound),
        _ => Ok(()),
    }
}
