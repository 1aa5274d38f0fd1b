//! Receives, verifies and stores a photo's file. No connection or lock is held during a transfer.

use std::path::Path;

use axum::extract::Multipart;
use pinproof_imaging::{Dimensions, ImagingError, read_jpeg_dimensions};
use sha2::{Digest, Sha256};
use tempfile::TempPath;
use tokio::io::BufWriter;
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::limits::{PHOTO_BYTE_LIMIT, PHOTO_PIXEL_LIMIT};
use super::variants::{CreateVariantsJob, PhotoVariant, get_variant_key};
use crate::auth::Tenant;
use crate::blocking::run_with_permit;
use crate::error::{ApiError, ApiResult};
use crate::http::multipart::{copy_uploaded_file, discard_remaining_fields};
use crate::jobs::enqueue_job;
use crate::storage::Storage;
use crate::sync::load_photos;
use crate::sync::rows::Photo;

const WRITE_BUFFER_BYTES: usize = 256 * 1024;

/// Verification holds a whole file in memory.
static VERIFICATION_PERMITS: Semaphore = Semaphore::const_new(8);

struct VerifiedFile {
    dimensions: Dimensions,
    byte_size: usize,
}

/// Writes the request's file to temporary storage. Dropping the returned path deletes it.
pub async fn receive_file(storage: &Storage, mut multipart: Multipart) -> ApiResult<TempPath> {
    let result = write_temporary_file(storage, &mut multipart).await;
    if let Err(ApiError::ServiceUnavailable(_)) = result {
        discard_remaining_fields(&mut multipart).await;
    }
    result
}

async fn write_temporary_file(storage: &Storage, multipart: &mut Multipart) -> ApiResult<TempPath> {
    let (file, path) = storage.create_temporary_file()?.into_parts();
    let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, tokio::fs::File::from_std(file));
    copy_uploaded_file(multipart, PHOTO_BYTE_LIMIT, &mut writer).await?;
    Ok(path)
}

/// Stores the file at `path` as the photo's original and only then confirms the upload. A repeated
/// upload is stored again, which repairs a file that a restore lacks.
pub async fn store_photo(
    storage: &Storage,
    tenant: &Tenant,
    photo_id: Uuid,
    path: TempPath,
) -> ApiResult<Photo> {
    let expected_sha256 = authorize_upload(tenant, photo_id).await?;
    let file_path = path.to_path_buf();
    let file = run_with_permit(&VERIFICATION_PERMITS, move || {
        verify_file(&file_path, &expected_sha256)
    })
    .await??;
    let key = get_variant_key(tenant.org_id, photo_id, PhotoVariant::Original);
    storage.put_file(&key, path).await?;
    confirm_upload(tenant, photo_id, file).await
}

/// Returns the SHA-256 that the file must have.
async fn authorize_upload(tenant: &Tenant, photo_id: Uuid) -> ApiResult<String> {
    let mut transaction = tenant.begin_read().await?;
    let photo = sqlx::query!(
        r#"SELECT sha256, can_upload_photo(photos) AS "can_upload!" FROM photos WHERE id = $1"#,
        photo_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    transaction.commit().await?;
    photo
        .can_upload
        .then_some(photo.sha256)
        .ok_or(ApiError::PermissionDenied)
}

/// Reads only the JPEG's header. A truncated JPEG decodes without error, so the hash is the guard.
fn verify_file(path: &Path, expected_sha256: &str) -> ApiResult<VerifiedFile> {
    let jpeg = std::fs::read(path).map_err(ApiError::unavailable)?;
    if hex::encode(Sha256::digest(&jpeg)) != expected_sha256 {
        return Err(ApiError::HashMismatch);
    }
    let dimensions = read_jpeg_dimensions(&jpeg).map_err(|error| match error {
        ImagingError::TooManyPixels { .. } => ApiError::LimitExceeded(PHOTO_PIXEL_LIMIT),
        _ => ApiError::InvalidImage,
    })?;
    Ok(VerifiedFile {
        dimensions,
        byte_size: jpeg.len(),
    })
}

async fn confirm_upload(tenant: &Tenant, photo_id: Uuid, file: VerifiedFile) -> ApiResult<Photo> {
    let mut transaction = tenant.begin_write().await?;
    // The photo limits keep these values within i32.
    let is_first_upload = sqlx::query_scalar!(
        r#"SELECT confirm_photo_upload($1, $2, $3, $4) AS "is_first_upload!""#,
        photo_id,
        file.dimensions.width as i32,
        file.dimensions.height as i32,
        file.byte_size as i32
    )
    .fetch_one(&mut *transaction)
    .await?;
    if is_first_upload {
        let job = CreateVariantsJob {
            org_id: tenant.org_id,
            photo_id,
        };
        enqueue_job(&mut transaction, &job).await?;
    }
    // Access may have ended while the file was being stored.
    let photo = load_photos(&mut transaction, &[photo_id])
        .await?
        .pop()
        .filter(|photo| photo.uploaded_at.is_some())
        .ok_or(ApiError::PermissionDenied)?;
    transaction.commit().await?;
    Ok(photo)
}
