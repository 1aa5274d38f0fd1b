//! Supplies a renderer with photos from storage.

use std::collections::HashSet;
use std::io;

use bytes::Bytes;
use futures_util::{StreamExt, stream};
use tokio::runtime::Handle;
use uuid::Uuid;

use super::model::{Photo, PhotoSize, PhotoSource};
use super::pdf::FontLibrary;
use super::types::PhotoQuality;
use crate::jobs::{Job, JobError};
use crate::photos::{CreateVariantsJob, MarkedUpPhoto, PhotoVariant, get_variant_key};
use crate::state::AppState;
use crate::storage::Storage;

pub struct StoredPhotoSource {
    pub storage: Storage,
    pub fonts: FontLibrary,
    pub runtime: Handle,
    pub org_id: Uuid,
    pub quality: PhotoQuality,
}

impl PhotoSource for StoredPhotoSource {
    fn read_jpeg(&self, photo: &Photo, size: PhotoSize) -> io::Result<Bytes> {
        let variant = match (size, self.quality) {
            (PhotoSize::Thumbnail, _) => PhotoVariant::Thumbnail,
            (PhotoSize::Full, PhotoQuality::Email) => PhotoVariant::Email,
            (PhotoSize::Full, PhotoQuality::Print) => PhotoVariant::Print,
        };
        if photo.markup.is_empty() {
            let key = get_variant_key(self.org_id, photo.id, variant);
            let bytes = self.storage.get_bytes_blocking(&key, &self.runtime);
            return bytes.map_err(io::Error::other);
        }
        let photo = MarkedUpPhoto {
            org_id: self.org_id,
            photo_id: photo.id,
            markup: &photo.markup,
        };
        let reading = photo.read_variant(&self.storage, &self.fonts, variant);
        self.runtime.block_on(reading).map_err(io::Error::other)
    }
}

/// Derives the variants of `photo_ids` now, instead of waiting for their queued jobs.
/// Returns the ids of the photos that cannot be decoded.
pub async fn derive_variants(
    state: &AppState,
    org_id: Uuid,
    photo_ids: Vec<Uuid>,
    on_progress: impl Fn(f32),
) -> Result<HashSet<Uuid>, JobError> {
    let photo_count = photo_ids.len() as f32;
    let mut results = stream::iter(photo_ids)
        .map(|photo_id| async move {
            (
                photo_id,
                CreateVariantsJob { org_id, photo_id }.run(state).await,
            )
        })
        .buffer_unordered(CreateVariantsJob::CONCURRENCY)
        .enumerate();

    let mut unreadable_ids = HashSet::new();
    while let Some((index, (photo_id, result))) = results.next().await {
        match result {
            Err(JobError::Permanent(error)) => {
                tracing::warn!(%photo_id, %error, "report omits a photo that cannot be decoded");
                unreadable_ids.insert(photo_id);
            }
            result => result?,
        }
        on_progress((index + 1) as f32 / photo_count);
    }
    Ok(unreadable_ids)
}
