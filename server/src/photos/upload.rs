//! Receives, verifies and stores a photo's file. No connection or lock is held during a transfer.

use axum::extract::Multipart;
use axum::extract::multipart::{Field, MultipartError};
use axum::http::StatusCode;
use pinproof_imaging::{Dimensions, ImagingError, read_jpeg_dimensions};
use sha2::{Digest, Sha256};
use tempfile::TempPath;
use tokio::io::{AsyncWriteExt, BufWriter};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::limits::{PHOTO_BYTE_LIMIT, PHOTO_PIXEL_LIMIT};
use super::variants::{CreateVariantsJob, PhotoVariant, get_variant_key};
use crate::auth::Tenant;
use crate::error::{ApiError, ApiResult, FieldCode};
use crate::jobs::enqueue_job;
use crate::storage::Storage;
use crate::sync::load_photos;
use crate::sync::rows::Photo;

const FILE_FIELD_NAME: &str = "file";
const WRITE_BUFFER_BYTES: usize = 256 * 1024;

/// A request's file in temporary storage. Dropping it deletes the file.
pub struct ReceivedFile {
    path: TempPath,
    sha256: String,
    byte_size: u64,
}

pub async fn receive_file(storage: &Storage, mut multipart: Multipart) -> ApiResult<ReceivedFile> {
    while let Some(field) = multipart
        .next_field()
        .await
        .map_err(convert_multipart_error)?
    {
        if field.name() == Some(FILE_FIELD_NAME) {
            return write_temporary_file(storage, field).await;
        }
    }
    Err(ApiError::invalid_field(
        FILE_FIELD_NAME,
        FieldCode::Required,
    ))
}

/// Stores `file` as the photo's original and only then confirms the upload. A repeated upload is
/// stored again, which repairs a file that a restore lacks.
pub async fn store_photo(
    storage: &Storage,
    tenant: &Tenant,
    photo_id: Uuid,
    file: ReceivedFile,
) -> ApiResult<Photo> {
    if file.sha256 != authorize_upload(tenant, photo_id).await? {
        return Err(ApiError::HashMismatch);
    }
    let dimensions = read_dimensions(&file.path).await?;
    let key = get_variant_key(tenant.org_id, photo_id, PhotoVariant::Original);
    storage.put_file(&key, file.path).await?;
    confirm_upload(tenant, photo_id, dimensions, file.byte_size).await
}

async fn write_temporary_file(storage: &Storage, mut field: Field<'_>) -> ApiResult<ReceivedFile> {
    let (file, path) = storage.create_temporary_file()?.into_parts();
    let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, tokio::fs::File::from_std(file));
    let mut hasher = Sha256::new();
    let mut byte_size = 0;
    while let Some(chunk) = field.chunk().await.map_err(convert_multipart_error)? {
        byte_size += chunk.len() as u64;
        if byte_size > PHOTO_BYTE_LIMIT.value {
            return Err(ApiError::PayloadTooLarge(PHOTO_BYTE_LIMIT));
        }
        hasher.update(&chunk);
        writer
            .write_all(&chunk)
            .await
            .map_err(ApiError::unavailable)?;
    }
    writer.flush().await.map_err(ApiError::unavailable)?;
    Ok(ReceivedFile {
        path,
        sha256: hex::encode(hasher.finalize()),
        byte_size,
    })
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

async fn read_dimensions(path: &TempPath) -> ApiResult<Dimensions> {
    let path = path.to_path_buf();
    spawn_blocking(move || {
        let jpeg = std::fs::read(path).map_err(ApiError::unavailable)?;
        read_jpeg_dimensions(&jpeg).map_err(|error| match error {
            ImagingError::TooManyPixels { .. } => ApiError::LimitExceeded(PHOTO_PIXEL_LIMIT),
            _ => ApiError::InvalidImage,
        })
    })
    .await?
}

async fn confirm_upload(
    tenant: &Tenant,
    photo_id: Uuid,
    dimensions: Dimensions,
    byte_size: u64,
) -> ApiResult<Photo> {
    let mut transaction = tenant.begin_write().await?;
    // The photo limits keep these values within i32.
    let is_first_upload = sqlx::query_scalar!(
        r#"SELECT confirm_photo_upload($1, $2, $3, $4) AS "is_first_upload!""#,
        photo_id,
        dimensions.width as i32,
        dimensions.height as i32,
        byte_size as i32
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

fn convert_multipart_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => ApiError::PayloadTooLarge(PHOTO_BYTE_LIMIT),
        _ => ApiError::invalid_request(error.body_text()),
    }
}
