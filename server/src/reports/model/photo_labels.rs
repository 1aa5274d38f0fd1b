//! The label that identifies a photo in its caption and in the verification appendix.

use std::collections::HashMap;

use super::text::join_parts;
use super::{Entry, Photo, Report, TemplateField};

impl Report {
    /// Numbers the photos that share a record number, as two re-inspections of one finding do. If
    /// the template omits record numbers, it numbers those that share a displayed time instead.
    pub fn number_photos(&mut self) {
        let has_record_numbers = self.has_field(TemplateField::RecordNumber);
        let mut photo_counts: HashMap<String, usize> = HashMap::new();
        for entry in &mut self.entries {
            for photo in &mut entry.photos {
                let prefix = if has_record_numbers {
                    entry.record_number.to_string()
                } else {
                    self.labels.format_date_time(photo.taken_at)
                };
                let photo_count = photo_counts.entry(prefix).or_default();
                *photo_count += 1;
                photo.number = *photo_count;
            }
        }
    }

    /// "13.2", or "8 Jan 2027, 10:31 (2)" if the template omits record numbers.
    pub fn format_photo_label(&self, entry: &Entry, photo: &Photo) -> String {
        self.format_photo_number(entry, photo)
            .unwrap_or_else(|| self.format_photo_time(photo, true))
    }

    /// "13.2 · 8 Jan 2027, 10:31".
    pub fn format_dated_photo_label(&self, entry: &Entry, photo: &Photo) -> String {
        let number = self.format_photo_number(entry, photo);
        join_parts(
            number
                .into_iter()
                .chain([self.format_photo_time(photo, true)]),
        )
    }

    /// "13.2". `None` if the template omits record numbers.
    pub(super) fn format_photo_number(&self, entry: &Entry, photo: &Photo) -> Option<String> {
        self.has_field(TemplateField::RecordNumber)
            .then(|| format!("{}.{}", entry.record_number, photo.number))
    }

    /// "10:31", or "10:31 (2)" for the second photo of that minute if the time is its label.
    pub(super) fn format_photo_time(&self, photo: &Photo, includes_date: bool) -> String {
        let time = if includes_date {
            self.labels.format_date_time(photo.taken_at)
        } else {
            self.labels.format_time(photo.taken_at)
        };
        if self.has_field(TemplateField::RecordNumber) || photo.number == 1 {
            time
        } else {
            format!("{time} ({})", photo.number)
        }
    }
}
