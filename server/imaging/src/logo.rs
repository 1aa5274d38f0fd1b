use std::io::Cursor;

use image::{ImageError, ImageFormat, ImageReader};

use crate::source::{Channels, check_pixel_count, decode_image, get_dimensions};
use crate::{EncodedImage, ImagingError};

pub const MAX_LOGO_PIXELS: u64 = 25_000_000;

/// Enough for 300 dpi at the widest size that a report prints a logo.
const MAX_LOGO_EDGE: u32 = 1024;

/// Converts a PNG, JPEG or WebP file to an 8-bit RGBA PNG of at most 1024 px on the long edge.
pub fn normalize_logo(file: &[u8]) -> Result<EncodedImage, ImagingError> {
    let decoder = ImageReader::new(Cursor::new(file))
        .with_guessed_format()
        .map_err(ImageError::from)?
        .into_decoder()?;
    check_pixel_count(&decoder, MAX_LOGO_PIXELS)?;
    let image = decode_image(decoder, Channels::Rgba, MAX_LOGO_EDGE)?;

    let mut bytes = Vec::new();
    image.write_to(Cursor::new(&mut bytes), ImageFormat::Png)?;
    Ok(EncodedImage {
        bytes,
        dimensions: get_dimensions(&image),
    })
}
