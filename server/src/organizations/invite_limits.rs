//! Counts invite emails against their sender and each recipient.

use std::collections::BTreeSet;

use sqlx::PgPool;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::mail::EmailAddress;
use crate::rate_limits::{INVITES_PER_RECIPIENT, INVITES_PER_SENDER};

/// Emails that are counted before they are sent, which keeps concurrent requests within the limits.
/// It takes connections from the pool, so the caller must not hold the organization's lock.
pub struct EmailReservation {
    sender_id: Uuid,
    unused_recipients: BTreeSet<String>,
}

impl EmailReservation {
    /// Counts one email to each recipient, or fails and counts none.
    pub async fn reserve_emails(
        pool: &PgPool,
        sender_id: Uuid,
        recipients: &[EmailAddress],
    ) -> ApiResult<Self> {
        // A fixed lock order prevents deadlocks between requests that share recipients.
        let recipients: BTreeSet<_> = (recipients.iter())
            .map(|recipient| recipient.as_str().to_owned())
            .collect();

        let mut transaction = pool.begin().await?;
        INVITES_PER_SENDER
            .select_counter(sender_id)
            .add_attempts(&mut *transaction, recipients.len() as i32)
            .await?;
        let mut limited_recipients = Vec::new();
        for recipient in &recipients {
            let counter = INVITES_PER_RECIPIENT.select_counter(recipient);
            match counter.add_attempts(&mut *transaction, 1).await {
                Err(ApiError::RateLimited(_)) => limited_recipients.push(recipient.clone()),
                result => result?,
            }
        }
        if !limited_recipients.is_empty() {
            return Err(ApiError::RecipientsRateLimited {
                limit: INVITES_PER_RECIPIENT.to_limit(),
                recipients: limited_recipients,
            });
        }
        transaction.commit().await?;
        Ok(Self {
            sender_id,
            unused_recipients: recipients,
        })
    }

    pub fn has_recipient(&self, recipient: &EmailAddress) -> bool {
        self.unused_recipients.contains(recipient.as_str())
    }

    /// A stored invite counts even if its email fails, so the limits also bound the stored rows.
    pub fn mark_used(&mut self, recipient: &EmailAddress) {
        self.unused_recipients.remove(recipient.as_str());
    }

    pub async fn refund_unused_emails(self, pool: &PgPool) -> ApiResult<()> {
        let sender_counter = INVITES_PER_SENDER.select_counter(self.sender_id);
        for recipient in self.unused_recipients {
            let recipient_counter = INVITES_PER_RECIPIENT.select_counter(recipient);
            sender_counter.refund_attempt(pool).await?;
            recipient_counter.refund_attempt(pool).await?;
        }
        Ok(())
    }
}
