//! Decodes uploaded images and derives the files that the app and the reports display.
//!
//! Generic code is compiled in the calling crate, at that crate's optimization level. The public
//! functions are therefore not generic, which keeps them fast in a debug build of the server.
//! They are CPU-bound: call them from a blocking thread.

mod logo;
mod markup;
mod photo;
mod source;

pub use logo::{MAX_LOGO_PIXELS, normalize_logo};
pub use markup::{ImagePoint, MarkupColor, MarkupGeometry, MarkupShape};
pub use photo::{
    MAX_PHOTO_PIXELS, PhotoVariants, create_marked_up_variants, create_photo_variants,
    read_jpeg_dimensions,
};

/// The size of an image in pixels.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Dimensions {
    pub width: u32,
    pub height: u32,
}

impl Dimensions {
    /// Scales down, never up, so that neither edge exceeds `max_edge` or falls below one pixel.
    fn limit_long_edge(self, max_edge: u32) -> Self {
        let scale = (f64::from(max_edge) / f64::from(self.width.max(self.height))).min(1.0);
        let scale_edge = |edge: u32| ((f64::from(edge) * scale).round() as u32).max(1);
        Self {
            width: scale_edge(self.width),
            height: scale_edge(self.height),
        }
    }
}

/// An upright sRGB image file without metadata.
#[derive(Clone, Debug)]
pub struct EncodedImage {
    pub bytes: Vec<u8>,
    pub dimensions: Dimensions,
}

#[derive(Debug, thiserror::Error)]
pub enum ImagingError {
    #[error("pixel_count {pixel_count} exceeds max_pixels {max_pixels}")]
    TooManyPixels { pixel_count: u64, max_pixels: u64 },
    #[error("image is invalid or its format is unsupported: {0}")]
    InvalidImage(#[from] image::ImageError),
    #[error("resizing failed: {0}")]
    Resize(#[from] fast_image_resize::ResizeError),
    #[error("pixel buffer is invalid: {0}")]
    PixelBuffer(#[from] fast_image_resize::ImageBufferError),
    #[error("JPEG encoding failed: {0}")]
    JpegEncoding(#[from] jpeg_encoder::EncodingError),
}
