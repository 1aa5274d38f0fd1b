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
    pub captions: Vec<Shape>,
}

impl<'a> PhotoGrid<'a> {
    /// Takes as many photos from `start_index` on as fit, and at least one if any remain.
    pub fn new(report: &Report, entry: &'a Entry, start_index: usize, bounds: Frame) -> Self {
        let max_count = (entry.photos.len() - start_index).min(MAX_PHOTOS_PER_SLIDE);
        let arrange_photos = |photo_count: usize| {
            let indices = start_index..start_index + photo_count;
            (1..=photo_count)
                .map(|column_count| Self::arrange(report, entry, &indices, column_count, bounds))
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

    fn arrange(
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
        let mut row_y = bounds.y;
        for row in indices.chunks(column_count) {
            let mut row_bottom = row_y;
            for (column_index, &photo_index) in row.iter().enumerate() {
                let x = bounds.x + (width + GAP) * column_index as f64;
                let cell = Frame::new(x, row_y, width, height);
                row_bottom = row_bottom.max(grid.add_photo(report, entry, photo_index, cell));
            }
            row_y = row_bottom + GAP;
        }
        grid
    }

    /// Returns the bottom edge of the caption.
    fn add_photo(
        &mut self,
        report: &Report,
        entry: &'a Entry,
        photo_index: usize,
        cell: Frame,
    ) -> f64 {
        let caption = report.format_photo_caption(entry, photo_index);
        let caption = caption.replace('\n', " ");
        let caption = Text::new(caption, BODY_FONT).with_color(Color::SECONDARY_TEXT);
        let caption_height = caption.measure_height(cell.width);
        let height = (cell.height - CAPTION_GAP - caption_height).max(0.0);
        let picture =
            Picture::from_entry_photo(report, entry, photo_index, Frame { height, ..cell });
        let caption_y = picture.frame.get_bottom() + CAPTION_GAP;
        let caption_frame = Frame::new(cell.x, caption_y, cell.width, caption_height);
        self.pictures.push(picture);
        (self.captions).push(Shape::from_texts(caption_frame, vec![caption]));
        caption_frame.get_bottom()
    }

    fn get_min_long_edge(&self) -> f64 {
        let frames = self.pictures.iter().map(|picture| picture.frame);
        (frames.map(|frame| frame.width.max(frame.height))).fold(f64::INFINITY, f64::min)
    }
}
