//! The steps that photos and logos share: size check, decoding, resizing, orientation and colour.

use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::{U8x3, U8x4};
use fast_image_resize::{FilterType, PixelTrait, ResizeAlg, ResizeOptions, Resizer};
use image::metadata::Orientation;
use image::{DynamicImage, ImageBuffer, ImageDecoder};
use moxcms::{CmsError, ColorProfile, DataColorSpace, Layout, TransformOptions};

use crate::{Dimensions, ImagingError};

#[derive(Clone, Copy)]
pub(crate) enum Channels {
    Rgb,
    Rgba,
}

/// Reads only the header: a file of a few kilobytes can declare gigabytes of pixels.
pub(crate) fn check_pixel_count(
    decoder: &impl ImageDecoder,
    max_pixels: u64,
) -> Result<(), ImagingError> {
    let (width, height) = decoder.dimensions();
    let pixel_count = u64::from(width) * u64::from(height);
    if pixel_count > max_pixels {
        return Err(ImagingError::TooManyPixels {
            pixel_count,
            max_pixels,
        });
    }
    Ok(())
}

/// Decodes to upright 8-bit sRGB pixels with a long edge of at most `max_edge`.
pub(crate) fn decode_image(
    mut decoder: impl ImageDecoder,
    channels: Channels,
    max_edge: u32,
) -> Result<DynamicImage, ImagingError> {
    let orientation = decoder.orientation()?;
    let icc_profile = decoder.icc_profile()?;
    let decoded = DynamicImage::from_decoder(decoder)?;
    let decoded = match channels {
        Channels::Rgb => decoded.into_rgb8().into(),
        Channels::Rgba => decoded.into_rgba8().into(),
    };

    // Resizing comes first so that the other steps process fewer pixels.
    let mut image = resize_image(&decoded, channels, max_edge)?;
    image.apply_orientation(orientation);
    // As in a browser, an image with a malformed profile is treated as sRGB.
    let converted =
        icc_profile.and_then(|profile| convert_to_srgb(&image, channels, &profile).ok());
    Ok(converted.unwrap_or(image))
}

pub(crate) fn resize_image(
    image: &DynamicImage,
    channels: Channels,
    max_edge: u32,
) -> Result<DynamicImage, ImagingError> {
    let dimensions = get_dimensions(image).limit_long_edge(max_edge);
    let bytes = match channels {
        Channels::Rgb => resize_pixels::<U8x3>(image, dimensions)?,
        Channels::Rgba => resize_pixels::<U8x4>(image, dimensions)?,
    };
    Ok(create_image(dimensions, channels, bytes))
}

/// Uses the typed interface, because the untyped one compiles the resizer for every pixel type.
fn resize_pixels<P: PixelTrait>(
    image: &DynamicImage,
    Dimensions { width, height }: Dimensions,
) -> Result<Vec<u8>, ImagingError> {
    let source = TypedImageRef::<P>::from_buffer(image.width(), image.height(), image.as_bytes())?;
    let mut bytes = vec![0; width as usize * height as usize * P::size()];
    let mut target = TypedImage::<P>::from_buffer(width, height, &mut bytes)?;
    let options = ResizeOptions::new().resize_alg(ResizeAlg::Convolution(FilterType::CatmullRom));
    Resizer::new().resize_typed(&source, &mut target, &options)?;
    Ok(bytes)
}

pub(crate) fn get_dimensions(image: &DynamicImage) -> Dimensions {
    Dimensions {
        width: image.width(),
        height: image.height(),
    }
}

pub(crate) fn is_transposed(orientation: Orientation) -> bool {
    use Orientation::{Rotate90, Rotate90FlipH, Rotate270, Rotate270FlipH};
    matches!(
        orientation,
        Rotate90 | Rotate270 | Rotate90FlipH | Rotate270FlipH
    )
}

fn convert_to_srgb(
    image: &DynamicImage,
    channels: Channels,
    icc_profile: &[u8],
) -> Result<DynamicImage, CmsError> {
    let profile = ColorProfile::new_from_slice(icc_profile)?;
    // Greyscale and CMYK pixels are RGB by now, so their profiles no longer describe them.
    if profile.color_space != DataColorSpace::Rgb {
        return Err(CmsError::InvalidLayout);
    }
    let layout = match channels {
        Channels::Rgb => Layout::Rgb,
        Channels::Rgba => Layout::Rgba,
    };
    let mut pixels = vec![0; image.as_bytes().len()];
    profile
        .create_transform_8bit(
            layout,
            &ColorProfile::new_srgb(),
            layout,
            TransformOptions::default(),
        )?
        .transform(image.as_bytes(), &mut pixels)?;
    Ok(create_image(get_dimensions(image), channels, pixels))
}

fn create_image(dimensions: Dimensions, channels: Channels, pixels: Vec<u8>) -> DynamicImage {
    let Dimensions { width, height } = dimensions;
    match channels {
        Channels::Rgb => ImageBuffer::from_raw(width, height, pixels).map(DynamicImage::ImageRgb8),
        Channels::Rgba => {
            ImageBuffer::from_raw(width, height, pixels).map(DynamicImage::ImageRgba8)
        }
    }
    .expect("pixels was allocated for these dimensions and channels")
}
