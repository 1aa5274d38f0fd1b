use image::{ImageFormat, RgbImage};
use jpeg_encoder::ColorType;
use moxcms::ColorProfile;
use pinproof_imaging::{ImagingError, create_photo_variants, read_jpeg_dimensions};

use crate::fixtures::*;

#[test]
fn limits_the_long_edge_of_each_variant() {
    let variants = create_photo_variants(&create_jpeg(1600, 1200, |_| {})).unwrap();

    assert_eq!(get_size(&variants.print), (1280, 960));
    assert_eq!(get_size(&variants.email), (640, 480));
    assert_eq!(get_size(&variants.thumbnail), (240, 180));
}

#[test]
fn does_not_enlarge_a_small_photo() {
    let variants = create_photo_variants(&create_jpeg(100, 60, |_| {})).unwrap();

    assert_eq!(get_size(&variants.print), (100, 60));
}

#[test]
fn keeps_one_pixel_of_a_very_narrow_photo() {
    let variants = create_photo_variants(&create_jpeg(4000, 2, |_| {})).unwrap();

    assert_eq!(get_size(&variants.thumbnail), (240, 1));
}

#[test]
fn applies_every_exif_orientation() {
    // (orientation, upright size, a pixel in the red quadrant)
    let cases = [
        (1, (96, 64), (8, 8)),
        (2, (96, 64), (88, 8)),
        (3, (96, 64), (88, 56)),
        (4, (96, 64), (8, 56)),
        (5, (64, 96), (8, 8)),
        (6, (64, 96), (56, 8)),
        (7, (64, 96), (56, 88)),
        (8, (64, 96), (8, 88)),
    ];
    for (orientation, expected_size, (x, y)) in cases {
        let variants = create_photo_variants(&create_oriented_jpeg(96, 64, orientation)).unwrap();

        assert_eq!(get_size(&variants.thumbnail), expected_size);
        assert_color(read_pixel(&variants.thumbnail, x, y), RED);
    }
}

#[test]
fn reads_upright_dimensions() {
    let dimensions = read_jpeg_dimensions(&create_oriented_jpeg(96, 64, 6)).unwrap();

    assert_eq!((dimensions.width, dimensions.height), (64, 96));
}

#[test]
fn decodes_a_progressive_photo() {
    let jpeg = create_jpeg(96, 64, |encoder| encoder.set_progressive(true));

    let variants = create_photo_variants(&jpeg).unwrap();

    assert_color(read_pixel(&variants.print, 8, 8), RED);
}

#[test]
fn converts_a_greyscale_photo_to_rgb() {
    let profile = ColorProfile::new_gray_with_gamma(2.2).encode().unwrap();
    let jpeg = create_solid_jpeg(&[90], ColorType::Luma, &profile);

    let print = create_photo_variants(&jpeg).unwrap().print;

    let color_type = image::load_from_memory(&print.bytes).unwrap().color();
    assert_eq!(color_type, image::ColorType::Rgb8);
    assert_color(read_pixel(&print, 8, 8), [90, 90, 90]);
}

#[test]
fn converts_cmyk_and_ycck_photos_to_rgb() {
    for color_type in [ColorType::Cmyk, ColorType::CmykAsYcck] {
        let jpeg = create_solid_jpeg(&[255, 0, 0, 0], color_type, &[]);

        let variants = create_photo_variants(&jpeg).unwrap();

        assert_color(read_pixel(&variants.print, 8, 8), [0, 255, 255]);
    }
}

#[test]
fn converts_display_p3_to_srgb() {
    let profile = ColorProfile::new_display_p3().encode().unwrap();
    let jpeg = create_solid_jpeg(&[200, 80, 60], ColorType::Rgb, &profile);

    let variants = create_photo_variants(&jpeg).unwrap();

    assert_color(read_pixel(&variants.print, 8, 8), [216, 70, 51]);
}

#[test]
fn ignores_a_malformed_icc_profile() {
    let jpeg = create_solid_jpeg(&RED, ColorType::Rgb, b"not a profile");

    let variants = create_photo_variants(&jpeg).unwrap();

    assert_color(read_pixel(&variants.print, 8, 8), RED);
}

#[test]
fn rejects_a_photo_over_the_pixel_limit() {
    let error = create_photo_variants(&create_jpeg_declaring(10_000, 5_001)).unwrap_err();

    assert_eq!(
        error.to_string(),
        "pixel_count 50010000 exceeds max_pixels 50000000"
    );
}

#[test]
fn rejects_a_photo_that_is_not_a_jpeg() {
    let png = encode_image(RgbImage::new(8, 8), ImageFormat::Png);

    let result = read_jpeg_dimensions(&png);

    assert!(matches!(result, Err(ImagingError::InvalidImage(_))));
}
