//! Requests that upload one file as the multipart field `file`.

use axum::extract::multipart::MultipartError;
use axum::extract::{DefaultBodyLimit, Multipart};
use axum::http::StatusCode;
use tokio::io::{AsyncWrite, AsyncWriteExt};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, FieldCode, Limit};

const FILE_FIELD_NAME: &str = "file";
/// Room for the boundaries and headers around the largest file.
const MULTIPART_OVERHEAD_BYTES: usize = 64 * 1024;

/// A multipart body with one file.
#[derive(ToSchema)]
pub struct FileUpload {
    #[schema(value_type = String, format = Binary)]
    pub file: Vec<u8>,
}

/// Replaces the limit for JSON bodies on a route that calls `copy_uploaded_file`.
pub fn create_upload_body_limit(byte_limit: Limit) -> DefaultBodyLimit {
    DefaultBodyLimit::max(byte_limit.value as usize + MULTIPART_OVERHEAD_BYTES)
}

/// Streams the file to `destination`, and stops reading as soon as it exceeds `byte_limit`.
pub async fn copy_uploaded_file(
    multipart: &mut Multipart,
    byte_limit: Limit,
    destination: &mut (impl AsyncWrite + Unpin),
) -> ApiResult<()> {
    let convert_error = |error: MultipartError| match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => ApiError::PayloadTooLarge(byte_limit),
        _ => ApiError::invalid_request(error.body_text()),
    };
    while let Some(mut field) = multipart.next_field().await.map_err(convert_error)? {
        if field.name() != Some(FILE_FIELD_NAME) {
            continue;
        }
        let mut byte_count = 0;
        while let Some(chunk) = field.chunk().await.map_err(convert_error)? {
            byte_count += chunk.len() as u64;
            if byte_count > byte_limit.value {
                return Err(ApiError::PayloadTooLarge(byte_limit));
            }
            destination
                .write_all(&chunk)
                .await
                .map_err(ApiError::unavailable)?;
        }
        return destination.flush().await.map_err(ApiError::unavailable);
    }
    Err(ApiError::invalid_field(
        FILE_FIELD_NAME,
        FieldCode::Required,
    ))
}

/// Reads the rest of the body, up to the route's limit. A client that is still sending when the
/// response is written sees a reset connection instead.
pub async fn discard_remaining_fields(multipart: &mut Multipart) {
    while let Ok(Some(_)) = multipart.next_field().await {}
}
