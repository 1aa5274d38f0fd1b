//! Checks the stored originals against the hashes that the devices computed at capture.

use std::io::Write;

use futures_util::{StreamExt, stream};
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::{PhotoVariant, get_variant_key};
use crate::error::BoxError;
use crate::storage::{Storage, StorageError};

/// Rows are read in pages, so that a check of many hours holds no snapshot open.
const PAGE_SIZE: i64 = 1_000;
const CONCURRENCY: usize = 8;

struct StoredPhoto {
    id: Uuid,
    org_id: Uuid,
    sha256: String,
    project_name: String,
    record_number: i32,
}

/// Checks every uploaded photo of every organization, deleted ones included, and writes a line to
/// `output` for each defect. Returns the number of photos, or an error if any has a defect.
pub async fn verify_photos(
    pool: &PgPool,
    storage: &Storage,
    output: &mut impl Write,
) -> Result<usize, BoxError> {
    let (mut photo_count, mut defect_count) = (0, 0);
    let mut page = load_page(pool, None).await?;
    while let Some(last_id) = page.last().map(|photo| photo.id) {
        let mut results = stream::iter(page)
            .map(|photo| describe_defect(storage, photo))
            .buffered(CONCURRENCY);
        while let Some(result) = results.next().await {
            photo_count += 1;
            if let Some(description) = result? {
                defect_count += 1;
                writeln!(output, "{description}")?;
            }
        }
        page = load_page(pool, Some(last_id)).await?;
    }
    if defect_count > 0 {
        return Err(format!("{defect_count} of {photo_count} photos failed verification").into());
    }
    Ok(photo_count)
}

async fn load_page(pool: &PgPool, previous_id: Option<Uuid>) -> sqlx::Result<Vec<StoredPhoto>> {
    sqlx::query_as!(
        StoredPhoto,
        "SELECT photos.id, photos.org_id, sha256, projects.name AS project_name, record_number
         FROM photos
         JOIN evidence ON evidence.id = evidence_id
         JOIN projects ON projects.id = photos.project_id
         WHERE uploaded_at IS NOT NULL AND ($1::uuid IS NULL OR photos.id > $1)
         ORDER BY photos.id LIMIT $2",
        previous_id,
        PAGE_SIZE
    )
    .fetch_all(pool)
    .await
}

/// Returns `None` for an intact photo.
async fn describe_defect(
    storage: &Storage,
    photo: StoredPhoto,
) -> Result<Option<String>, BoxError> {
    let key = get_variant_key(photo.org_id, photo.id, PhotoVariant::Original);
    let defect = match storage.get_bytes(&key).await {
        Ok(bytes) => {
            let sha256 = spawn_blocking(|| hex::encode(Sha256::digest(bytes))).await?;
            if sha256 == photo.sha256 {
                return Ok(None);
            }
            "changed"
        }
        Err(StorageError::NotFound(_)) => "missing",
        Err(error) => return Err(format!("cannot read {key}: {error}").into()),
    };
    Ok(Some(format!(
        "{defect} {key} (project {:?}, record {})",
        photo.project_name, photo.record_number
    )))
}
