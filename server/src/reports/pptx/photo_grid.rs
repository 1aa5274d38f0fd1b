//! Arranges an entry's photos and their captions on one slide.

use std::ops::Range;

use crate::reports::model::{Color, Entry, Report};
use crate::reports::ooxml::geometry::Frame;
use crate::reports::ooxml::picture::Picture;
use crate::reports::ooxml::shape::{Shape, Text};

use super::master::BODY_FONT;

const MAX_PHOTOS_PER_SLIDE: usize = 4;
/// A photo moves to the next slide if it would make any photo's long edge shorter than this.
const MIN_LONG_EDGE: f64 = 150.0;
const GAP: f64 = 12.0;
const CAPTION_GAP: f64 = 4.0;

#[derive(Default)]
pub struct PhotoGrid<'a> {
    pub pictures: Vec<Picture<'a>>,
    /// Each photo's backdrop and caption.
    pub shapes: Vec<Shape>,
}

impl<'a> PhotoGrid<'a> {
    /// Takes as many photos from `start_index` on as fit, and at least one if any remain.
    /// A before and after pair has a slide to itself.
    pub fn new(report: &Report, entry: &'a Entry, start_index: usize, bounds: Frame) -> Self {
        let remaining_count = entry.photos.len() - start_index;
        if entry.has_photo_pairs() && remaining_count >= 2 {
            return Self::arrange_photos(report, entry, &(start_index..start_index + 2), 2, bounds);
        }
        let max_count = remaining_count.min(MAX_PHOTOS_PER_SLIDE);
        let arrange_photos = |photo_count: usize| {
            let indices = start_index..start_index + photo_count;
            (1..=photo_count)
                .map(|column_count| {
                    Self::arrange_photos(report, entry, &indices, column_count, bounds)
                })
                .max_by(|first, second| {
                    first
                        .get_min_long_edge()
                        .total_cmp(&second.get_min_long_edge())
                })
        };
        ((1..=max_count).rev().filter_map(arrange_photos))
            .find(|grid| grid.pictures.len() == 1 || grid.get_min_long_edge() >= MIN_LONG_EDGE)
            .unwrap_or_default()
    }

    fn arrange_photos(
        report: &Report,
        entry: &'a Entry,
        photo_indices: &Range<usize>,
        column_count: usize,
        bounds: Frame,
    ) -> Self {
        let indices: Vec<_> = photo_indices.clone().collect();
        let row_count = indices.len().div_ceil(column_count);
        let width = (bounds.width + GAP) / column_count as f64 - GAP;
        let height = (bounds.height + GAP) / row_count as f64 - GAP;

        let mut grid = Self::default();
        for (row_index, row) in indices.chunks(column_count).enumerate() {
            let y = bounds.y + (height + GAP) * row_index as f64;
            grid.add_row(report, entry, row, Frame::new(bounds.x, y, width, height));
        }
        grid
    }

    /// Backdrops of equal size keep the row regular, whatever the photos' shapes.
    fn add_row(
        &mut self,
        report: &Report,
        entry: &'a Entry,
        photo_indices: &[usize],
        first_cell: Frame,
    ) {
        let captions: Vec<_> = (photo_indices.iter())
            .map(|&index| report.format_photo_caption(entry, index).replace('\n', " "))
            .map(|caption| Text::new(caption, BODY_FONT).with_color(Color::SECONDARY_TEXT))
            .collect();
        let caption_heights =
            (captions.iter()).map(|caption| caption.measure_height(first_cell.width));
        let caption_height = caption_heights.fold(0.0, f64::max);
        let height = (first_cell.height - CAPTION_GAP - caption_height).max(0.0);

        let mut cell = first_cell;
        for (&photo_index, caption) in photo_indices.iter().zip(captions) {
            let backdrop = Frame { height, ..cell };
            let mut picture = Picture::from_entry_photo(report, entry, photo_index, backdrop);
            picture.frame = picture.frame.center_in(backdrop);
            self.pictures.push(picture);
            self.shapes.push(Shape {
                frame: backdrop,
                fill: Some(Color::FILL),
                ..Shape::default()
            });
            let caption_frame = cell.trim_top(height + CAPTION_GAP);
            (self.shapes).push(Shape::from_texts(caption_frame, vec![caption]));
            cell.x += cell.width + GAP;
        }
    }

    fn get_min_long_edge(&self) -> f64 {
        let frames = self.pictures.iter().map(|picture| picture.frame);
        (frames.map(|frame| frame.width.max(frame.height))).fold(f64::INFINITY, f64::min)
    }
}
