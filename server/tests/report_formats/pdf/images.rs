use std::sync::Mutex;

use super::*;

#[test]
fn draws_the_logo_undistorted_on_every_page() {
    let mut report = create_report(1, 0);
    report.template.logo = Some(create_logo());

    let pdf = render_and_parse(&report);

    let logos = [1, 2, 3].map(|page_number| pdf.list_images(page_number).remove(0));
    let sizes = logos.map(|logo| (logo.width.round(), logo.height.round()));
    assert_eq!(sizes, [(165.0, 44.0), (75.0, 20.0), (75.0, 20.0)]);
}

#[test]
fn embeds_each_photo_unmodified_and_uncropped_in_its_position() {
    let mut report = create_report(1, 2);
    report.entries[0].photos[0].width = 960;
    let source = FakePhotoSource::default();

    let images = render_and_parse(&report).list_images(FIRST_ENTRY_PAGE);

    let photos = report.entries[0].photos.iter();
    let jpegs: Vec<_> = photos
        .map(|photo| source.read_jpeg(photo, PhotoSize::Full).unwrap())
        .collect();
    assert_eq!([&images[0].bytes, &images[1].bytes], [&jpegs[0], &jpegs[1]]);
    assert_eq!(images[0].pixel_size, (12, 24));
    assert_eq!((images[0].height / images[0].width * 100.0).round(), 200.0);
}

#[test]
fn reports_increasing_progress_up_to_one() {
    let fractions = Mutex::new(Vec::new());
    let context = RenderContext {
        photos: &FakePhotoSource::default(),
        on_progress: &|fraction| fractions.lock().unwrap().push(fraction),
    };
    let mut file = tempfile::tempfile().unwrap();

    render_with_bundled_fonts(&create_report(3, 2), &context, &mut file).unwrap();

    let fractions = fractions.into_inner().unwrap();
    assert!(fractions.is_sorted());
    assert_eq!(fractions.last(), Some(&1.0));
}

#[test]
fn fails_when_a_photo_cannot_be_read() {
    let context = RenderContext {
        photos: &FailingPhotoSource,
        on_progress: &|_| {},
    };
    let mut file = tempfile::tempfile().unwrap();

    let result = render_with_bundled_fonts(&create_report(10, 2), &context, &mut file);

    assert!(matches!(result, Err(RenderError::Io(_))));
}
