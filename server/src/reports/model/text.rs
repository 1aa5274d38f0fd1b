//! The sentences and captions that every format prints identically.

use super::{Entry, Report, TemplateField};

/// A longer list of categories is abbreviated, so that it fits on the cover.
const MAX_LISTED_CATEGORIES: usize = 6;

/// A labelled value, such as "Client" and "City Works Department".
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Fact {
    pub label: String,
    pub value: String,
}

impl Report {
    /// "Riverside Depot – Retaining wall survey", for document metadata.
    pub fn format_title(&self) -> String {
        format!("{} – {}", self.cover.project_name, self.cover.event_title)
    }

    /// The cover's facts in reading order, without those that have no value.
    pub fn list_cover_facts(&self) -> Vec<Fact> {
        let Self { cover, labels, .. } = self;
        let end_date = cover.end_date.unwrap_or(cover.start_date);
        let visit = labels.format_date_range(cover.start_date, end_date);
        let issued = labels.format_zoned_date_time(cover.issued_at);
        let counts = [
            ("records", self.entries.len().into()),
            ("photos", self.count_photos().into()),
        ];
        let contents = labels.format_message("contents-counts", counts);
        let progress = (self.follow_up).map(|progress| labels.format_progress(progress));
        [
            ("client", cover.client.clone()),
            ("site", cover.site_name.clone()),
            ("visit", Some(visit)),
            ("prepared-by", Some(cover.prepared_by.clone())),
            ("issued", Some(issued)),
            ("contents", Some(contents)),
            ("selection", self.format_filters()),
            ("follow-up", progress),
        ]
        .into_iter()
        .filter_map(|(message_id, value)| {
            Some(Fact {
                label: labels.get_text(message_id),
                value: value.filter(|value| !value.is_empty())?,
            })
        })
        .collect()
    }

    /// A field's value as text. `None` if the entry has no value, and for `Photos`.
    pub fn format_field(&self, entry: &Entry, field: TemplateField) -> Option<String> {
        let labels = &self.labels;
        let value = match field {
            TemplateField::RecordNumber => entry.record_number.to_string(),
            TemplateField::Title => entry.title.clone(),
            TemplateField::Category => entry.category.clone()?,
            TemplateField::Severity => labels.get_severity_name(entry.severity?),
            TemplateField::Description => entry.description.clone(),
            TemplateField::Photos => return None,
            TemplateField::Coordinates => labels.format_location(entry.location),
            TemplateField::Author => entry.author_name.clone(),
            TemplateField::CapturedAt => labels.format_date_time(entry.captured_at),
        };
        Some(value).filter(|value| !value.trim().is_empty())
    }

    /// The entry's title, or its capture time if the template omits titles.
    pub fn format_entry_title(&self, entry: &Entry) -> String {
        if self.has_field(TemplateField::Title) {
            entry.title.clone()
        } else {
            self.labels.format_date_time(entry.captured_at)
        }
    }

    /// "13. Drain cover displaced", without the number if the template omits it.
    pub fn format_entry_heading(&self, entry: &Entry) -> String {
        let title = self.format_entry_title(entry);
        if self.has_field(TemplateField::RecordNumber) {
            format!("{}. {title}", entry.record_number)
        } else {
            title
        }
    }

    /// "13.2 · 10:31 · North face". The date is added if it is not the record's date, and in a
    /// pair: "13.1 · Before · 8 Jan 2027, 10:31".
    pub fn format_photo_caption(&self, entry: &Entry, photo_index: usize) -> String {
        let labels = &self.labels;
        let photo = &entry.photos[photo_index];
        let get_date = |time| labels.convert_to_local_time(time).date();
        let is_same_date = get_date(photo.taken_at) == get_date(entry.captured_at);
        let includes_date = !is_same_date || photo.stage.is_some();
        let parts = [
            self.format_photo_number(entry, photo),
            photo.stage.map(|stage| labels.get_stage_name(stage)),
            Some(self.format_photo_time(photo, includes_date)),
            (photo.is_location_mocked).then(|| labels.get_text("mocked-location")),
            photo.caption.clone(),
        ];
        join_parts(parts.into_iter().flatten())
    }

    /// States the filters, so that a partial report is not mistaken for the whole event.
    fn format_filters(&self) -> Option<String> {
        let Self {
            filters, labels, ..
        } = self;
        let format_bound = |message_id, date| {
            labels.format_message(message_id, [("date", labels.format_date(date).into())])
        };
        let dates = match (filters.start_date, filters.end_date) {
            (Some(start_date), Some(end_date)) => labels.format_date_range(start_date, end_date),
            (Some(start_date), None) => format_bound("from-date", start_date),
            (None, Some(end_date)) => format_bound("until-date", end_date),
            (None, None) => String::new(),
        };
        let severities: Vec<_> = (filters.severities.iter())
            .map(|&severity| labels.get_severity_name(severity))
            .collect();
        let mut categories = filters.categories.clone();
        if categories.len() > MAX_LISTED_CATEGORIES {
            categories.truncate(MAX_LISTED_CATEGORIES);
            categories.push("…".to_owned());
        }
        let text = join_parts([dates, categories.join(", "), severities.join(", ")]);
        Some(text).filter(|text| !text.is_empty())
    }
}

pub(super) fn join_parts(parts: impl IntoIterator<Item = String>) -> String {
    let parts: Vec<_> = parts.into_iter().filter(|part| !part.is_empty()).collect();
    parts.join(" · ")
}
