use crate::reports::model::{Entry, Logo, Photo, PhotoSize, Report};

use super::geometry::Frame;

/// An image file in the package.
#[derive(Clone, Copy)]
pub enum Media<'a> {
    Logo(&'a Logo),
    /// A PNG file.
    QrCode(&'a [u8]),
    Photo(&'a Photo, PhotoSize),
}

impl Media<'_> {
    /// Derived from the file's identity, so that a template needs no lookup table.
    pub fn get_relationship_id(&self) -> String {
        match self {
            Self::Logo(_) => "logo".into(),
            Self::QrCode(_) => "qrCode".into(),
            Self::Photo(photo, PhotoSize::Full) => format!("photo{}", photo.id.simple()),
            Self::Photo(photo, PhotoSize::Thumbnail) => format!("thumbnail{}", photo.id.simple()),
        }
    }

    pub fn get_file_name(&self) -> String {
        let extension = match self {
            Self::Logo(_) | Self::QrCode(_) => "png",
            Self::Photo(..) => "jpeg",
        };
        format!("{}.{extension}", self.get_relationship_id())
    }
}

/// One use of an image. The constructors fit it inside `bounds` without cropping it.
pub struct Picture<'a> {
    pub media: Media<'a>,
    pub frame: Frame,
    pub alt_text: String,
}

impl<'a> Picture<'a> {
    pub fn from_logo(report: &'a Report, bounds: Frame) -> Option<Self> {
        let logo = report.template.logo.as_ref()?;
        let label = report.labels.get_text("logo");
        Some(Self {
            media: Media::Logo(logo),
            frame: bounds.fit_image(logo.width, logo.height),
            alt_text: format!("{label}: {}", report.cover.organization_name),
        })
    }

    /// `bounds` must be a square.
    pub fn from_qr_code(report: &'a Report, bounds: Frame) -> Self {
        Self {
            media: Media::QrCode(&report.verification_link.qr_code_png),
            frame: bounds,
            alt_text: report.labels.get_text("qr-code"),
        }
    }

    pub fn from_cover_photo(report: &'a Report, bounds: Frame) -> Option<Self> {
        let photo = report.find_cover_photo()?;
        let alt_text = report.cover.event_title.clone();
        Some(Self::from_photo(photo, PhotoSize::Full, bounds, alt_text))
    }

    pub fn from_thumbnail(report: &Report, entry: &'a Entry, bounds: Frame) -> Option<Self> {
        let photo = entry.find_main_photo()?;
        let alt_text = report.format_entry_heading(entry);
        Some(Self::from_photo(
            photo,
            PhotoSize::Thumbnail,
            bounds,
            alt_text,
        ))
    }

    pub fn from_entry_photo(
        report: &Report,
        entry: &'a Entry,
        photo_index: usize,
        bounds: Frame,
    ) -> Self {
        let title = report.format_entry_title(entry);
        let caption = report.format_photo_caption(entry, photo_index);
        let alt_text = format!("{title} ({caption})");
        Self::from_photo(
            &entry.photos[photo_index],
            PhotoSize::Full,
            bounds,
            alt_text,
        )
    }

    fn from_photo(photo: &'a Photo, size: PhotoSize, bounds: Frame, alt_text: String) -> Self {
        Self {
            media: Media::Photo(photo, size),
            frame: bounds.fit_image(photo.width, photo.height),
            alt_text,
        }
    }
}
