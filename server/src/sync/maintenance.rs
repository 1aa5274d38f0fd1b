//! Operations on the sync state of all organizations, run as the owner.

use sqlx::PgPool;
use uuid::Uuid;

/// A device that resends a mutation later than this gets a conflict instead of the stored result.
const MUTATION_RESULT_RETENTION_DAYS: i32 = 180;

/// Invalidates every cursor. Run it after restoring a backup, before serving again.
pub async fn rotate_epoch(pool: &PgPool) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!("UPDATE sync_state SET epoch = gen_random_uuid() RETURNING epoch")
        .fetch_one(pool)
        .await
}

pub async fn delete_expired_mutation_results(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM mutation_results WHERE created_at < now() - make_interval(days => $1)",
        MUTATION_RESULT_RETENTION_DAYS
    )
    .execute(pool)
    .await?;
    Ok(())
}
