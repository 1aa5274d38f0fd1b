//! Fixed-window rate limits. The counts are in PostgreSQL, so all instances share them, and are
//! written outside the request's transaction, so a failed attempt's count commits.

use sqlx::{PgExecutor, PgPool};

use crate::error::{ApiError, ApiResult, Limit};

const QUARTER_HOUR_MINUTES: i32 = 15;
const DAY_MINUTES: i32 = 24 * 60;

/// Failed sign-ins and unredeemed links. High, because a whole office may share one address.
pub const FAILURES_PER_CLIENT: RateLimit =
    RateLimit::new("max_failures_per_client", 100, QUARTER_HOUR_MINUTES);
pub const PASSWORD_FAILURES: RateLimit =
    RateLimit::new("max_password_failures", 10, QUARTER_HOUR_MINUTES);
pub const CODE_FAILURES: RateLimit = RateLimit::new("max_code_failures", 10, QUARTER_HOUR_MINUTES);
pub const JOIN_FAILURES: RateLimit = RateLimit::new("max_join_failures", 10, QUARTER_HOUR_MINUTES);
pub const MAGIC_LINKS: RateLimit = RateLimit::new("max_magic_links", 5, QUARTER_HOUR_MINUTES);
pub const INVITES_PER_SENDER: RateLimit = RateLimit::new("max_invites_per_day", 500, DAY_MINUTES);
/// The window is short because any user can exhaust this limit, which blocks other senders too.
pub const INVITES_PER_RECIPIENT: RateLimit =
    RateLimit::new("max_invites_per_recipient", 5, QUARTER_HOUR_MINUTES);

#[derive(Clone, Copy)]
pub struct RateLimit {
    name: &'static str,
    max_attempts: i32,
    window_minutes: i32,
}

impl RateLimit {
    const fn new(name: &'static str, max_attempts: i32, window_minutes: i32) -> Self {
        Self {
            name,
            max_attempts,
            window_minutes,
        }
    }

    pub fn to_limit(self) -> Limit {
        Limit {
            name: self.name,
            value: self.max_attempts as u64,
        }
    }

    /// `subject` is what the limit applies to: an email address, a user id or a client address.
    pub fn select_counter(self, subject: impl ToString) -> AttemptCounter {
        AttemptCounter {
            limit: self,
            subject: subject.to_string(),
        }
    }
}

pub struct AttemptCounter {
    limit: RateLimit,
    subject: String,
}

impl AttemptCounter {
    /// Counts the attempts, or fails with `RateLimited` and counts none of them.
    pub async fn add_attempts(
        &self,
        executor: impl PgExecutor<'_>,
        attempt_count: i32,
    ) -> ApiResult<()> {
        let result = sqlx::query!(
            "INSERT INTO rate_limits AS stored (name, subject, attempt_count, expires_at)
             VALUES ($1, $2, $3, now() + make_interval(mins => $4))
             ON CONFLICT (name, subject) DO UPDATE
             SET attempt_count = $3 + CASE WHEN stored.expires_at > now()
                     THEN stored.attempt_count ELSE 0 END,
                 expires_at = CASE WHEN stored.expires_at > now()
                     THEN stored.expires_at ELSE excluded.expires_at END
             WHERE stored.expires_at <= now() OR stored.attempt_count + $3 <= $5",
            self.limit.name,
            self.subject,
            attempt_count,
            self.limit.window_minutes,
            self.limit.max_attempts,
        )
        .execute(executor)
        .await?;

        if result.rows_affected() == 0 {
            return Err(ApiError::RateLimited(self.limit.to_limit()));
        }
        Ok(())
    }

    pub async fn refund_attempt(&self, pool: &PgPool) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE rate_limits SET attempt_count = attempt_count - 1
             WHERE name = $1 AND subject = $2 AND attempt_count > 0",
            self.limit.name,
            self.subject,
        )
        .execute(pool)
        .await?;
        Ok(())
    }
}

/// Runs `attempt` unless a counter is at its limit, and leaves it counted only if it fails.
/// Counting before the attempt keeps concurrent guesses within the limit.
pub async fn limit_failures<T>(
    pool: &PgPool,
    counters: &[AttemptCounter],
    attempt: impl Future<Output = ApiResult<T>>,
) -> ApiResult<T> {
    for counter in counters {
        counter.add_attempts(pool, 1).await?;
    }
    let value = attempt.await?;
    for counter in counters {
        counter.refund_attempt(pool).await?;
    }
    Ok(value)
}
