use std::sync::Arc;

use jpeg_encoder::ColorType;
use parley::fontique::Blob;
use parley::{FontContext, GenericFamily};
use pinproof_imaging::{
    MarkupColor, MarkupGeometry, MarkupShape, PhotoVariants, create_marked_up_variants,
};

use crate::fixtures::*;

const WHITE: [u8; 3] = [255, 255, 255];

fn draw_shape(jpeg: &[u8], geometry: MarkupGeometry, color: MarkupColor) -> PhotoVariants {
    let font = include_bytes!("../../../fonts/Inter_600SemiBold.ttf");
    let mut fonts = FontContext::new();
    let families = (fonts.collection).register_fonts(Blob::new(Arc::new(&font[..])), None);
    let family_ids = families.into_iter().map(|(family_id, _)| family_id);
    (fonts.collection).set_generic_families(GenericFamily::SansSerif, family_ids);
    create_marked_up_variants(jpeg, &[MarkupShape { geometry, color }], &mut fonts).unwrap()
}

/// Draws in white on a 1000 x 500 photo, whose pixels therefore equal canvas units.
fn draw_white_shape(geometry: MarkupGeometry) -> PhotoVariants {
    draw_shape(
        &create_jpeg(1000, 500, |_| {}),
        geometry,
        MarkupColor::White,
    )
}

/// Compares brightness, since JPEG subsamples the colour of a thin line.
fn is_bright([red, green, blue, _]: [u8; 4]) -> bool {
    red.min(green).min(blue) > 180
}

#[test]
fn draws_into_every_variant() {
    let (tail, head) = ([0.1, 0.75], [0.9, 0.75]);

    let variants = draw_white_shape(MarkupGeometry::Arrow { tail, head });

    assert_color(read_pixel(&variants.print, 500, 375), WHITE);
    assert!(is_bright(read_pixel(&variants.email, 320, 240)));
    assert!(is_bright(read_pixel(&variants.thumbnail, 120, 90)));
}

#[test]
fn leaves_the_inside_of_an_ellipse_unchanged() {
    let corners = [[0.9, 0.9], [0.6, 0.3]];

    let variants = draw_white_shape(MarkupGeometry::Ellipse { corners });

    assert!(is_bright(read_pixel(&variants.print, 600, 300)));
    assert_color(read_pixel(&variants.print, 750, 300), BLUE);
}

#[test]
fn draws_a_dot_for_a_pen_stroke_of_one_point() {
    let points = vec![[0.75, 0.5]];

    let variants = draw_white_shape(MarkupGeometry::Pen { points });

    assert!(is_bright(read_pixel(&variants.print, 750, 250)));
}

#[test]
fn outlines_a_shape_in_a_contrasting_color() {
    let points = vec![[0.6, 0.5], [0.9, 0.5]];
    let jpeg = create_jpeg(1000, 500, |_| {});

    let variants = draw_shape(&jpeg, MarkupGeometry::Pen { points }, MarkupColor::Blue);

    assert!(is_bright(read_pixel(&variants.print, 750, 258)));
}

#[test]
fn centers_text_on_its_point() {
    let (center, text) = ([0.75, 0.5], "I".into());

    let variants = draw_white_shape(MarkupGeometry::Text { center, text });

    assert!(is_bright(read_pixel(&variants.print, 750, 236)));
    assert!(is_bright(read_pixel(&variants.print, 750, 263)));
}

#[test]
fn positions_shapes_on_the_upright_photo() {
    let jpeg = create_oriented_jpeg(1000, 500, 6);
    let points = vec![[0.2, 0.9]];

    let variants = draw_shape(&jpeg, MarkupGeometry::Pen { points }, MarkupColor::White);

    assert!(is_bright(read_pixel(&variants.print, 100, 900)));
}

#[test]
fn ignores_text_without_visible_glyphs() {
    let jpeg = create_solid_jpeg(&BLUE, ColorType::Rgb, &[]);
    let (center, text) = ([0.5, 0.5], "\n\u{200B}".into());

    let variants = draw_shape(
        &jpeg,
        MarkupGeometry::Text { center, text },
        MarkupColor::Red,
    );

    assert_color(read_pixel(&variants.print, 16, 16), BLUE);
}
