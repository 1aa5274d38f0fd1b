use pinproof_imaging::MAX_PHOTO_PIXELS;

use crate::error::{ApiError, ApiResult, Limit};

pub const PHOTO_BYTE_LIMIT: Limit = Limit {
    name: "max_photo_bytes",
    value: 20 * 1024 * 1024,
};
pub const PHOTO_PIXEL_LIMIT: Limit = Limit {
    name: "max_photo_pixels",
    value: MAX_PHOTO_PIXELS,
};

/// Refuses the metadata of a photo whose file the upload would refuse.
pub fn check_photo_size(byte_size: u64, pixel_count: u64) -> ApiResult<()> {
    if byte_size > PHOTO_BYTE_LIMIT.value {
        return Err(ApiError::LimitExceeded(PHOTO_BYTE_LIMIT));
    }
    if pixel_count > PHOTO_PIXEL_LIMIT.value {
        return Err(ApiError::LimitExceeded(PHOTO_PIXEL_LIMIT));
    }
    Ok(())
}
