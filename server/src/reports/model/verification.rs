//! The contents of a report's verification appendix. See docs/verification.md.

use std::io::Cursor;

use image::{ImageFormat, Luma};
use qrcode::QrCode;

use super::{RenderError, Report};

const QR_MODULE_PIXELS: u32 = 8;

/// The address of the page that checks the finished file.
#[derive(Debug, Clone)]
pub struct VerificationLink {
    pub url: String,
    /// A square PNG that includes the quiet zone.
    pub qr_code_png: Vec<u8>,
}

/// One line of the appendix.
pub struct PhotoHash<'a> {
    /// The number in the photo's caption, or its time if the template omits record numbers.
    pub label: String,
    pub sha256: &'a str,
}

impl VerificationLink {
    pub fn new(url: String) -> Result<Self, RenderError> {
        let image = QrCode::new(&url)
            .map_err(RenderError::from_encoder)?
            .render::<Luma<u8>>()
            .module_dimensions(QR_MODULE_PIXELS, QR_MODULE_PIXELS)
            .build();
        let mut output = Cursor::new(Vec::new());
        (image.write_to(&mut output, ImageFormat::Png)).map_err(RenderError::from_encoder)?;
        Ok(Self {
            url,
            qr_code_png: output.into_inner(),
        })
    }
}

impl Report {
    /// In the order in which the entries show their photos.
    pub fn list_photo_hashes(&self) -> Vec<PhotoHash<'_>> {
        let hashes = self.entries.iter().flat_map(|entry| {
            entry.photos.iter().map(|photo| PhotoHash {
                label: self.format_photo_label(entry, photo),
                sha256: &photo.sha256,
            })
        });
        hashes.collect()
    }
}
