use axum::Json;
use axum::extract::{Multipart, Path};
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use pinproof_imaging::{EncodedImage, ImagingError, MAX_LOGO_PIXELS, normalize_logo};
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::{Template, begin_template_change, commit_template_change};
use crate::auth::{Tenant, TenantHeader};
use crate::blocking::run_with_permit;
use crate::database::require_affected_row;
use crate::error::{ApiError, ApiResult, Limit};
use crate::http::multipart::{FileUpload, copy_uploaded_file};
use crate::organizations::{Permission, require_permission};

pub const LOGO_BYTE_LIMIT: Limit = Limit {
    name: "max_logo_bytes",
    value: 5 * 1024 * 1024,
};
const LOGO_PIXEL_LIMIT: Limit = Limit {
    name: "max_logo_pixels",
    value: MAX_LOGO_PIXELS,
};

/// A file of a few kilobytes can decode to 300 MB, so only one is decoded at a time.
static DECODING_PERMITS: Semaphore = Semaphore::const_new(1);

/// Returns the logo as a PNG of at most 1024 pixels on its long edge.
#[utoipa::path(
    get, path = "/templates/{id}/logo", tag = "templates", params(TenantHeader),
    responses((status = OK, content_type = "image/png")),
)]
pub async fn download_logo(tenant: Tenant, Path(id): Path<Uuid>) -> ApiResult<impl IntoResponse> {
    let mut transaction = tenant.begin_read().await?;
    let png = sqlx::query_scalar!("SELECT logo_png FROM templates WHERE id = $1", id)
        .fetch_optional(&mut *transaction)
        .await?
        .flatten()
        .ok_or(ApiError::NotFound)?;
    Ok(([(header::CONTENT_TYPE, "image/png")], png))
}

/// Sets or replaces the logo with a PNG, JPEG or WebP file. Needs `template.manage`.
#[utoipa::path(
    put, path = "/templates/{id}/logo", tag = "templates", params(TenantHeader),
    request_body(content = FileUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = Template)),
)]
pub async fn upload_logo(
    tenant: Tenant,
    Path(id): Path<Uuid>,
    mut multipart: Multipart,
) -> ApiResult<Json<Template>> {
    let mut file = Vec::new();
    copy_uploaded_file(&mut multipart, LOGO_BYTE_LIMIT, &mut file).await?;
    // Decoding is costly, so it follows a permission check and holds no connection or lock.
    require_permission(&mut *tenant.begin_read().await?, Permission::TemplateManage).await?;
    let logo = run_with_permit(&DECODING_PERMITS, move || normalize_logo(&file))
        .await?
        .map_err(|error| match error {
            ImagingError::TooManyPixels { .. } => ApiError::LimitExceeded(LOGO_PIXEL_LIMIT),
            _ => ApiError::InvalidImage,
        })?;
    store_logo(&tenant, id, Some(&logo)).await.map(Json)
}

/// Removes the logo, if there is one. Needs `template.manage`.
#[utoipa::path(
    delete, path = "/templates/{id}/logo", tag = "templates", params(TenantHeader),
    responses((status = NO_CONTENT)),
)]
pub async fn delete_logo(tenant: Tenant, Path(id): Path<Uuid>) -> ApiResult<StatusCode> {
    store_logo(&tenant, id, None).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn store_logo(tenant: &Tenant, id: Uuid, logo: Option<&EncodedImage>) -> ApiResult<Template> {
    let mut transaction = begin_template_change(tenant).await?;
    let query = sqlx::query!(
        "UPDATE templates SET logo_png = $2, logo_width = $3, logo_height = $4, updated_at = now()
         WHERE id = $1",
        id,
        logo.map(|logo| logo.bytes.as_slice()),
        logo.map(|logo| logo.dimensions.width as i32),
        logo.map(|logo| logo.dimensions.height as i32),
    );
    require_affected_row(query.execute(&mut *transaction).await?)?;
    commit_template_change(transaction, id).await
}
