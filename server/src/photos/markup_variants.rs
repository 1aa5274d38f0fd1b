//! The report variants of a photo with its markup drawn in.
//!
//! They are a cache. Each key holds a digest of the markup, so a file is never stale, and a missing
//! one is derived when it is read, so deleting one is always safe.

use bytes::Bytes;
use pinproof_imaging::{MarkupColor, MarkupGeometry, MarkupShape, create_marked_up_variants};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use sqlx::types::Json;
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::variants::{PhotoVariant, get_variant_key, list_variant_files};
use crate::error::BoxError;
use crate::jobs::{Job, JobError};
use crate::reports::pdf::FontLibrary;
use crate::state::AppState;
use crate::storage::{Storage, StorageError};
use crate::sync::markup::{Shape, ShapeColor, ShapeType};

/// Part of every key. Increment it when the same markup is drawn differently.
const RENDERER_VERSION: u32 = 1;

pub struct MarkedUpPhoto<'a> {
    pub org_id: Uuid,
    pub photo_id: Uuid,
    pub markup: &'a [Shape],
}

impl MarkedUpPhoto<'_> {
    /// Reads a derived variant with the markup drawn in.
    pub async fn read_variant(
        &self,
        storage: &Storage,
        fonts: &FontLibrary,
        variant: PhotoVariant,
    ) -> Result<Bytes, BoxError> {
        let key = self.get_key(variant);
        match storage.get_bytes(&key).await {
            Err(StorageError::NotFound(_)) => {}
            result => return Ok(result?),
        }
        let files = (self.store_variants(storage, fonts).await)
            .map_err(|(JobError::Transient(error) | JobError::Permanent(error))| error)?;
        let file = files.into_iter().find(|(file_key, _)| *file_key == key);
        Ok(file.ok_or(StorageError::NotFound(key))?.1)
    }

    /// Returns the key and the bytes of each stored file.
    async fn store_variants(
        &self,
        storage: &Storage,
        fonts: &FontLibrary,
    ) -> Result<Vec<(String, Bytes)>, JobError> {
        let original_key = get_variant_key(self.org_id, self.photo_id, PhotoVariant::Original);
        let original = storage.get_bytes(&original_key).await?;
        let shapes: Vec<_> = self.markup.iter().map(convert_shape).collect();
        let fonts = fonts.clone();
        let variants = spawn_blocking(move || {
            create_marked_up_variants(&original, &shapes, &mut fonts.create_context())
        })
        .await?
        .map_err(|error| JobError::Permanent(error.into()))?;

        let mut files = Vec::new();
        for (variant, bytes) in list_variant_files(variants) {
            let key = self.get_key(variant);
            storage.put_bytes(&key, bytes.clone()).await?;
            files.push((key, bytes));
        }
        Ok(files)
    }

    fn get_key_prefix(&self) -> String {
        format!("photos/{}/markup/{}", self.org_id, self.photo_id)
    }

    fn get_key(&self, variant: PhotoVariant) -> String {
        let json = serde_json::to_vec(&(RENDERER_VERSION, self.markup)).expect("shapes serialize");
        let digest = hex::encode(Sha256::digest(json));
        let (prefix, name) = (self.get_key_prefix(), variant.get_name());
        format!("{prefix}/{digest}-{name}.jpg")
    }
}

/// Sync has validated the point count of each shape type.
fn convert_shape(shape: &Shape) -> MarkupShape {
    let points = &shape.points;
    let geometry = match shape.shape_type {
        ShapeType::Arrow => MarkupGeometry::Arrow {
            tail: points[0],
            head: points[1],
        },
        ShapeType::Ellipse => MarkupGeometry::Ellipse {
            corners: [points[0], points[1]],
        },
        ShapeType::Pen => MarkupGeometry::Pen {
            points: points.clone(),
        },
        ShapeType::Text => MarkupGeometry::Text {
            center: points[0],
            text: shape.text.clone().unwrap_or_default(),
        },
    };
    let color = match shape.color {
        ShapeColor::Red => MarkupColor::Red,
        ShapeColor::Yellow => MarkupColor::Yellow,
        ShapeColor::Blue => MarkupColor::Blue,
        ShapeColor::White => MarkupColor::White,
    };
    MarkupShape { geometry, color }
}

/// Draws a photo's current markup ahead of any export, and deletes the files of earlier markup.
/// The SQL trigger `enqueue_markup_variants` queues it.
#[derive(Deserialize, Serialize)]
pub struct CreateMarkupVariantsJob {
    pub photo_id: Uuid,
}

impl Job for CreateMarkupVariantsJob {
    const QUEUE: &'static str = "markup_variants";
    /// An export derives whatever this job did not.
    const MAX_ATTEMPTS: u16 = 5;
    const CONCURRENCY: usize = 1;

    async fn run(&self, state: &AppState) -> Result<(), JobError> {
        let row = sqlx::query!(
            r#"SELECT org_id, markup AS "markup: Json<Vec<Shape>>" FROM photos WHERE id = $1"#,
            self.photo_id
        )
        .fetch_one(&state.pool)
        .await?;
        let photo = MarkedUpPhoto {
            org_id: row.org_id,
            photo_id: self.photo_id,
            markup: &row.markup,
        };

        let current_files = if photo.markup.is_empty() {
            Vec::new()
        } else {
            photo.store_variants(&state.storage, &state.fonts).await?
        };
        for file in state.storage.list(&photo.get_key_prefix()).await? {
            if current_files.iter().all(|(key, _)| *key != file.key) {
                state.storage.delete(&file.key).await?;
            }
        }
        Ok(())
    }
}
