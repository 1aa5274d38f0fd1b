use axum::Json;
use axum::extract::{Multipart, Path, State};
use axum::http::header::{CONTENT_LENGTH, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::limits::PHOTO_BYTE_LIMIT;
use super::upload::{receive_file, store_photo};
use super::variants::{PhotoVariant, get_variant_key};
use crate::auth::{Tenant, TenantHeader};
use crate::error::{ApiError, ApiResult};
use crate::http::multipart::{FileUpload, create_upload_body_limit};
use crate::http::openapi::BinaryFile;
use crate::state::AppState;
use crate::sync::load_photos;
use crate::sync::rows::Photo;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_photo))
        .layer(create_upload_body_limit(PHOTO_BYTE_LIMIT))
        .routes(routes!(download_original))
        .routes(routes!(download_thumbnail))
}

/// Stores the file of a synced photo. It is durable on success, and repeating it is harmless.
///
/// The file must be a JPEG whose SHA-256 equals the photo's `sha256`.
#[utoipa::path(
    put, path = "/photos/{id}", tag = "photos", params(TenantHeader, ("id" = Uuid, Path)),
    request_body(content = FileUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = Photo)),
)]
async fn upload_photo(
    State(state): State<AppState>,
    tenant: Tenant,
    Path(id): Path<Uuid>,
    multipart: Multipart,
) -> ApiResult<Json<Photo>> {
    // The body is read before any refusal: a client that is still sending would see a reset
    // connection instead of the reason.
    let file = receive_file(&state.storage, multipart).await?;
    Ok(Json(store_photo(&state.storage, &tenant, id, file).await?))
}

/// Returns the uploaded file, or 404 while `uploadedAt` is null.
#[utoipa::path(
    get, path = "/photos/{id}/original", tag = "photos", params(TenantHeader, ("id" = Uuid, Path)),
    responses((status = OK, body = BinaryFile, content_type = "image/jpeg")),
)]
async fn download_original(
    State(state): State<AppState>,
    tenant: Tenant,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    serve_variant(&state, &tenant, id, PhotoVariant::Original).await
}

/// Returns the thumbnail, or 404 while `hasVariants` is false.
#[utoipa::path(
    get, path = "/photos/{id}/thumbnail", tag = "photos", params(TenantHeader, ("id" = Uuid, Path)),
    responses((status = OK, body = BinaryFile, content_type = "image/jpeg")),
)]
async fn download_thumbnail(
    State(state): State<AppState>,
    tenant: Tenant,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    serve_variant(&state, &tenant, id, PhotoVariant::Thumbnail).await
}

async fn serve_variant(
    state: &AppState,
    tenant: &Tenant,
    photo_id: Uuid,
    variant: PhotoVariant,
) -> ApiResult<Response> {
    let mut transaction = tenant.begin_read().await?;
    let photo = load_photos(&mut transaction, &[photo_id]).await?.pop();
    transaction.commit().await?;
    let is_stored = photo.is_some_and(|photo| match variant {
        PhotoVariant::Original => photo.uploaded_at.is_some(),
        _ => photo.has_variants,
    });
    if !is_stored {
        return Err(ApiError::NotFound);
    }

    let file = state
        .storage
        .open(&get_variant_key(tenant.org_id, photo_id, variant))
        .await?;
    let headers = [
        (CONTENT_TYPE, "image/jpeg".to_owned()),
        (CONTENT_LENGTH, file.byte_size.to_string()),
    ];
    Ok((headers, file.body).into_response())
}
