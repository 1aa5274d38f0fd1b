use bytes::Bytes;
use pinproof_imaging::{PhotoVariants, create_photo_variants};
use serde::{Deserialize, Serialize};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use crate::jobs::{Job, JobError};
use crate::state::AppState;
use crate::storage::Storage;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum PhotoVariant {
    /// The uploaded bytes, unmodified.
    Original,
    Print,
    Email,
    Thumbnail,
}

impl PhotoVariant {
    pub(super) fn get_name(self) -> &'static str {
        match self {
            Self::Original => "original",
            Self::Print => "print",
            Self::Email => "email",
            Self::Thumbnail => "thumbnail",
        }
    }
}

pub fn get_variant_key(org_id: Uuid, photo_id: Uuid, variant: PhotoVariant) -> String {
    format!("photos/{org_id}/{}/{photo_id}.jpg", variant.get_name())
}

pub(super) fn list_variant_files(variants: PhotoVariants) -> [(PhotoVariant, Bytes); 3] {
    [
        (PhotoVariant::Print, variants.print.bytes.into()),
        (PhotoVariant::Email, variants.email.bytes.into()),
        (PhotoVariant::Thumbnail, variants.thumbnail.bytes.into()),
    ]
}

/// Derives and stores the variants of an uploaded photo. Repeating it writes the same bytes.
pub async fn store_variants(
    storage: &Storage,
    org_id: Uuid,
    photo_id: Uuid,
) -> Result<(), JobError> {
    let original_key = get_variant_key(org_id, photo_id, PhotoVariant::Original);
    let original = storage.get_bytes(&original_key).await?;
    let variants = spawn_blocking(move || create_photo_variants(&original))
        .await?
        .map_err(|error| JobError::Permanent(error.into()))?;

    for (variant, bytes) in list_variant_files(variants) {
        let key = get_variant_key(org_id, photo_id, variant);
        storage.put_bytes(&key, bytes).await?;
    }
    Ok(())
}

/// Resizes a photo once after its upload, so that an export only copies JPEG bytes.
#[derive(Deserialize, Serialize)]
pub struct CreateVariantsJob {
    pub org_id: Uuid,
    pub photo_id: Uuid,
}

impl Job for CreateVariantsJob {
    const QUEUE: &'static str = "photo_variants";
    /// With the backoff, this outlasts a storage outage of eight hours.
    const MAX_ATTEMPTS: u16 = 20;
    const CONCURRENCY: usize = 2;

    async fn run(&self, state: &AppState) -> Result<(), JobError> {
        store_variants(&state.storage, self.org_id, self.photo_id).await?;
        sqlx::query!(
            "SELECT confirm_photo_variants($1, $2)",
            self.org_id,
            self.photo_id
        )
        .execute(&state.pool)
        .await?;
        Ok(())
    }
}
