//! What a renderer receives besides the report, and what it returns.
//!
//! A renderer is a blocking function
//! `fn(&Report, &RenderContext, &mut dyn Write) -> Result<Vec<ReportWarning>, RenderError>`.
//! Its output is append-only, so that the file can be hashed while it is written.

use std::io;

use bytes::Bytes;
use serde::Serialize;
use utoipa::ToSchema;

use super::Photo;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub enum PhotoSize {
    /// At most 240 pixels on the long edge.
    Thumbnail,
    /// The size that the requested photo quality selects.
    Full,
}

/// Supplies photos one at a time, so that memory use does not grow with the photo count.
pub trait PhotoSource: Sync {
    /// Blocks until the photo is read, as an upright three-component sRGB JPEG.
    fn read_jpeg(&self, photo: &Photo, size: PhotoSize) -> io::Result<Bytes>;
}

#[derive(Clone, Copy)]
pub struct RenderContext<'a> {
    pub photos: &'a dyn PhotoSource,
    /// Receives the completed fraction, from 0 to 1. Cheap enough to call for every entry.
    pub on_progress: &'a (dyn Fn(f32) + Sync),
}

impl RenderContext<'_> {
    pub fn report_progress(&self, completed_count: usize, total_count: usize) {
        (self.on_progress)(completed_count as f32 / total_count.max(1) as f32);
    }
}

/// A defect of a finished report that its requester should know about.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ReportWarning {
    /// No installed font has some character, which is drawn as a box.
    MissingGlyphs,
    /// Photos that had not been uploaded are absent.
    OutstandingPhotos,
    /// Uploaded photos that could not be decoded are absent.
    UnreadablePhotos,
}

#[derive(Debug, thiserror::Error)]
pub enum RenderError {
    #[error("reading a photo or writing the report failed: {0}")]
    Io(#[from] io::Error),
    #[error("encoding the report failed: {0}")]
    Encoding(Box<dyn std::error::Error + Send + Sync>),
}

impl RenderError {
    /// Wraps a format library's error: `.map_err(RenderError::from_encoder)`.
    pub fn from_encoder(error: impl Into<Box<dyn std::error::Error + Send + Sync>>) -> Self {
        Self::Encoding(error.into())
    }
}
