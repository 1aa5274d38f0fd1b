use std::io::Cursor;

use image::{DynamicImage, ImageFormat};
use jpeg_encoder::{ColorType, Encoder};
use pinproof_imaging::EncodedImage;

pub const RED: [u8; 3] = [220, 30, 30];
pub const BLUE: [u8; 3] = [30, 30, 220];

/// Encodes a JPEG whose top-left quadrant is `RED` and whose other quadrants are `BLUE`.
pub fn create_jpeg(
    width: u16,
    height: u16,
    configure: impl FnOnce(&mut Encoder<&mut Vec<u8>>),
) -> Vec<u8> {
    let pixels = image::RgbImage::from_fn(width.into(), height.into(), |x, y| {
        let is_top_left = x < u32::from(width) / 2 && y < u32::from(height) / 2;
        image::Rgb(if is_top_left { RED } else { BLUE })
    });
    let mut bytes = Vec::new();
    let mut encoder = Encoder::new(&mut bytes, 95);
    configure(&mut encoder);
    encoder
        .encode(&pixels, width, height, ColorType::Rgb)
        .unwrap();
    bytes
}

/// Encodes a 32 x 32 JPEG of one colour, whose channels `color_type` describes.
pub fn create_solid_jpeg(pixel: &[u8], color_type: ColorType, icc_profile: &[u8]) -> Vec<u8> {
    let mut bytes = Vec::new();
    let mut encoder = Encoder::new(&mut bytes, 95);
    encoder.add_icc_profile(icc_profile).unwrap();
    encoder
        .encode(&pixel.repeat(32 * 32), 32, 32, color_type)
        .unwrap();
    bytes
}

pub fn create_oriented_jpeg(width: u16, height: u16, orientation: u8) -> Vec<u8> {
    // A big-endian TIFF header and one directory entry: tag 0x0112, type SHORT, count 1.
    let mut exif = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0".to_vec();
    exif.extend([orientation, 0, 0, 0, 0, 0, 0]);
    create_jpeg(width, height, |encoder| {
        encoder.add_exif_metadata(&exif).unwrap();
    })
}

/// Returns a small JPEG whose frame header declares the given dimensions.
pub fn create_jpeg_declaring(width: u16, height: u16) -> Vec<u8> {
    let mut jpeg = create_jpeg(16, 16, |_| {});
    let frame_offset = jpeg.windows(2).position(|marker| marker == [0xFF, 0xC0]);
    let dimensions = [height.to_be_bytes(), width.to_be_bytes()].concat();
    jpeg[frame_offset.unwrap() + 5..][..4].copy_from_slice(&dimensions);
    jpeg
}

pub fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Vec::new();
    image
        .into()
        .write_to(Cursor::new(&mut bytes), format)
        .unwrap();
    bytes
}

pub fn get_size(image: &EncodedImage) -> (u32, u32) {
    (image.dimensions.width, image.dimensions.height)
}

pub fn read_pixel(image: &EncodedImage, x: u32, y: u32) -> [u8; 4] {
    let decoded = image::load_from_memory(&image.bytes).unwrap();
    decoded.into_rgba8().get_pixel(x, y).0
}

/// Compares with a tolerance for JPEG quantization.
#[track_caller]
pub fn assert_color(actual: [u8; 4], expected: [u8; 3]) {
    let is_close = (0..3).all(|index| actual[index].abs_diff(expected[index]) <= 6);
    assert!(is_close, "color {actual:?} differs from {expected:?}");
}
