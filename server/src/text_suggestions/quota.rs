//! The daily quota. A suggestion is counted once it exists, so a failure needs no refund.

use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, Limit};

const MAX_DAILY_SUGGESTIONS: i32 = 50;
const QUOTA_EXCEEDED: ApiError = ApiError::QuotaExceeded(Limit {
    name: "max_daily_suggestions",
    value: MAX_DAILY_SUGGESTIONS as u64,
});

/// Refuses before an engine runs. `count_suggestion` decides between concurrent requests.
pub async fn require_remaining_quota(user: &CurrentUser) -> ApiResult<()> {
    let mut transaction = user.begin_transaction().await?;
    let suggestion_count = sqlx::query_scalar!(
        "SELECT suggestion_count FROM suggestion_usage
         WHERE user_id = $1 AND usage_date = (now() AT TIME ZONE 'UTC')::date",
        user.id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    transaction.commit().await?;
    match suggestion_count {
        Some(MAX_DAILY_SUGGESTIONS..) => Err(QUOTA_EXCEEDED),
        _ => Ok(()),
    }
}

/// Atomically counts one suggestion, and returns the number that remain today.
pub async fn count_suggestion(user: &CurrentUser) -> ApiResult<i32> {
    let mut transaction = user.begin_transaction().await?;
    let suggestion_count = sqlx::query_scalar!(
        "INSERT INTO suggestion_usage AS stored (user_id) VALUES ($1)
         ON CONFLICT (user_id) DO UPDATE SET
             usage_date = greatest(stored.usage_date, excluded.usage_date),
             suggestion_count = CASE
                 WHEN stored.usage_date < excluded.usage_date THEN 1
                 ELSE stored.suggestion_count + 1
             END
         WHERE stored.usage_date < excluded.usage_date OR stored.suggestion_count < $2
         RETURNING suggestion_count",
        user.id,
        MAX_DAILY_SUGGESTIONS,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(QUOTA_EXCEEDED)?;
    transaction.commit().await?;
    Ok(MAX_DAILY_SUGGESTIONS - suggestion_count)
}
