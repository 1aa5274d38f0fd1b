use std::io::Cursor;

use image::codecs::jpeg::JpegDecoder;
use image::{DynamicImage, ImageDecoder};
use jpeg_encoder::{ColorType, Encoder};
use parley::FontContext;

use crate::markup::{MarkupShape, draw_markup};
use crate::source::{
    Channels, check_pixel_count, decode_image, get_dimensions, is_transposed, resize_image,
};
use crate::{Dimensions, EncodedImage, ImagingError};

pub const MAX_PHOTO_PIXELS: u64 = 50_000_000;

/// Baseline RGB JPEG files, which every report format embeds without decoding them.
#[derive(Debug)]
pub struct PhotoVariants {
    /// At most 1280 px on the long edge.
    pub print: EncodedImage,
    /// At most 640 px on the long edge.
    pub email: EncodedImage,
    /// At most 240 px on the long edge.
    pub thumbnail: EncodedImage,
}

/// Returns the dimensions after EXIF orientation, without decoding the pixels.
pub fn read_jpeg_dimensions(jpeg: &[u8]) -> Result<Dimensions, ImagingError> {
    let mut decoder = open_jpeg(jpeg)?;
    let (mut width, mut height) = decoder.dimensions();
    if is_transposed(decoder.orientation()?) {
        (width, height) = (height, width);
    }
    Ok(Dimensions { width, height })
}

/// Derives the variants of an uploaded photo.
pub fn create_photo_variants(jpeg: &[u8]) -> Result<PhotoVariants, ImagingError> {
    encode_variants(&decode_for_print(jpeg)?)
}

/// Derives the variants with `shapes` drawn in. Text is set in the sans-serif family of `fonts`.
pub fn create_marked_up_variants(
    jpeg: &[u8],
    shapes: &[MarkupShape],
    fonts: &mut FontContext,
) -> Result<PhotoVariants, ImagingError> {
    encode_variants(&draw_markup(&decode_for_print(jpeg)?, shapes, fonts))
}

fn decode_for_print(jpeg: &[u8]) -> Result<DynamicImage, ImagingError> {
    decode_image(open_jpeg(jpeg)?, Channels::Rgb, 1280)
}

/// Resizes each variant from the next larger one.
fn encode_variants(print: &DynamicImage) -> Result<PhotoVariants, ImagingError> {
    let email = resize_image(print, Channels::Rgb, 640)?;
    let thumbnail = resize_image(&email, Channels::Rgb, 240)?;
    Ok(PhotoVariants {
        print: encode_jpeg(print, 80)?,
        email: encode_jpeg(&email, 65)?,
        thumbnail: encode_jpeg(&thumbnail, 75)?,
    })
}

fn open_jpeg(jpeg: &[u8]) -> Result<impl ImageDecoder, ImagingError> {
    let decoder = JpegDecoder::new(Cursor::new(jpeg))?;
    check_pixel_count(&decoder, MAX_PHOTO_PIXELS)?;
    Ok(decoder)
}

fn encode_jpeg(image: &DynamicImage, quality: u8) -> Result<EncodedImage, ImagingError> {
    let dimensions = get_dimensions(image);
    let mut bytes = Vec::new();
    Encoder::new(&mut bytes, quality).encode(
        image.as_bytes(),
        dimensions.width as u16,
        dimensions.height as u16,
        ColorType::Rgb,
    )?;
    Ok(EncodedImage { bytes, dimensions })
}
