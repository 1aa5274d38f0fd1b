use image::{ImageBuffer, ImageFormat, Rgba, RgbaImage};
use jpeg_encoder::ColorType;
use pinproof_imaging::{ImagingError, normalize_logo};

use crate::fixtures::*;

#[test]
fn keeps_the_transparency_of_png_and_webp_logos() {
    for format in [ImageFormat::Png, ImageFormat::WebP] {
        let file = encode_image(RgbaImage::from_pixel(8, 8, Rgba([10, 20, 30, 128])), format);

        let logo = normalize_logo(&file).unwrap();

        assert_eq!(image::guess_format(&logo.bytes).unwrap(), ImageFormat::Png);
        assert_eq!(read_pixel(&logo, 0, 0), [10, 20, 30, 128]);
    }
}

#[test]
fn expands_a_palette_with_transparency() {
    let mut file = Vec::new();
    let mut encoder = png::Encoder::new(&mut file, 2, 1);
    encoder.set_color(png::ColorType::Indexed);
    encoder.set_palette([RED, BLUE].concat());
    encoder.set_trns(vec![255, 0]);
    let mut writer = encoder.write_header().unwrap();
    writer.write_image_data(&[0, 1]).unwrap();
    writer.finish().unwrap();

    let logo = normalize_logo(&file).unwrap();

    assert_eq!(read_pixel(&logo, 0, 0), [220, 30, 30, 255]);
    assert_eq!(read_pixel(&logo, 1, 0)[3], 0);
}

#[test]
fn reduces_16_bit_channels_to_8_bits() {
    let pixels = ImageBuffer::from_pixel(8, 8, Rgba([u16::MAX, 0, 0, u16::MAX]));

    let logo = normalize_logo(&encode_image(pixels, ImageFormat::Png)).unwrap();

    let color_type = image::load_from_memory(&logo.bytes).unwrap().color();
    assert_eq!(color_type, image::ColorType::Rgba8);
    assert_eq!(read_pixel(&logo, 0, 0), [255, 0, 0, 255]);
}

#[test]
fn converts_a_cmyk_jpeg() {
    let jpeg = create_solid_jpeg(&[0, 255, 255, 0], ColorType::Cmyk, &[]);

    let logo = normalize_logo(&jpeg).unwrap();

    assert_color(read_pixel(&logo, 8, 8), [255, 0, 0]);
}

#[test]
fn applies_the_exif_orientation() {
    let logo = normalize_logo(&create_oriented_jpeg(96, 64, 6)).unwrap();

    assert_eq!(get_size(&logo), (64, 96));
}

#[test]
fn limits_very_wide_and_very_tall_logos() {
    for ((width, height), expected_size) in [((4096, 64), (1024, 16)), ((1, 4096), (1, 1024))] {
        let file = encode_image(RgbaImage::new(width, height), ImageFormat::Png);

        assert_eq!(get_size(&normalize_logo(&file).unwrap()), expected_size);
    }
}

#[test]
fn rejects_a_logo_over_the_pixel_limit() {
    let error = normalize_logo(&create_jpeg_declaring(5_001, 5_000)).unwrap_err();

    assert_eq!(
        error.to_string(),
        "pixel_count 25005000 exceeds max_pixels 25000000"
    );
}

#[test]
fn rejects_an_unsupported_format() {
    let result = normalize_logo(b"<svg xmlns='http://www.w3.org/2000/svg'/>");

    assert!(matches!(result, Err(ImagingError::InvalidImage(_))));
}
