//! Translated labels and date formats, from `locales/reports/`.

use std::borrow::Cow;

use chrono::{DateTime, Datelike, NaiveDate, NaiveDateTime, Utc};
use chrono_tz::Tz;
use fluent_templates::fluent_bundle::FluentValue;
use fluent_templates::{LanguageIdentifier, Loader, static_loader};

use super::text::join_parts;
use super::{Location, Severity, TemplateField};
use crate::language::Language;

static_loader! {
    static MESSAGES = {
        locales: "./locales/reports",
        fallback_language: "en",
        // Bidi isolation marks would end up in spreadsheet cells and extracted text.
        customise: |bundle| bundle.set_use_isolating(false),
    };
}

/// Formats text in an organization's report language and time zone.
#[derive(Debug, Clone)]
pub struct Labels {
    language: LanguageIdentifier,
    pub time_zone: Tz,
}

impl Labels {
    pub fn new(language: Language, time_zone: Tz) -> Self {
        Self {
            language: language.to_identifier(),
            time_zone,
        }
    }

    /// The BCP 47 tag, for document metadata.
    pub fn get_language_tag(&self) -> String {
        self.language.to_string()
    }

    pub fn get_text(&self, message_id: &str) -> String {
        MESSAGES.lookup(&self.language, message_id)
    }

    pub fn format_message<const N: usize>(
        &self,
        message_id: &str,
        arguments: [(&'static str, FluentValue); N],
    ) -> String {
        let arguments = arguments.map(|(name, value)| (Cow::Borrowed(name), value));
        MESSAGES.lookup_with_args(&self.language, message_id, &arguments.into())
    }

    pub fn get_field_name(&self, field: TemplateField) -> String {
        self.get_text(match field {
            TemplateField::RecordNumber => "field-record-number",
            TemplateField::Title => "field-title",
            TemplateField::Category => "field-category",
            TemplateField::Severity => "field-severity",
            TemplateField::Description => "field-description",
            TemplateField::Photos => "field-photos",
            TemplateField::Coordinates => "field-coordinates",
            TemplateField::Author => "field-author",
            TemplateField::CapturedAt => "field-captured-at",
        })
    }

    pub fn get_severity_name(&self, severity: Severity) -> String {
        self.get_text(match severity {
            Severity::Low => "severity-low",
            Severity::Medium => "severity-medium",
            Severity::High => "severity-high",
        })
    }

    /// "Page 2 of 9". The arguments are text so that a format can pass its field codes.
    pub fn format_page_number(&self, page: &str, page_count: &str) -> String {
        let arguments = [("page", page.into()), ("count", page_count.into())];
        self.format_message("page-number", arguments)
    }

    /// "51.38738, 0.54296 (±5 m)" or "No location". The decimal point is the same in every
    /// language, so that the text can be pasted into a map.
    pub fn format_location(&self, location: Option<Location>) -> String {
        let Some(location) = location else {
            return self.get_text("no-location");
        };
        let coordinates = format!("{:.5}, {:.5}", location.latitude, location.longitude);
        let position = match location.accuracy_m {
            Some(accuracy_m) => format!("{coordinates} (±{:.0} m)", accuracy_m.max(1.0)),
            None => coordinates,
        };
        let flag = location.is_mocked.then(|| self.get_text("mocked-location"));
        join_parts([position].into_iter().chain(flag))
    }

    pub fn convert_to_local_time(&self, time: DateTime<Utc>) -> NaiveDateTime {
        time.with_timezone(&self.time_zone).naive_local()
    }

    /// "10:31".
    pub fn format_time(&self, time: DateTime<Utc>) -> String {
        self.convert_to_local_time(time).format("%H:%M").to_string()
    }

    /// "10 Jan 2027, 10:31".
    pub fn format_date_time(&self, time: DateTime<Utc>) -> String {
        let date = self.convert_to_local_time(time).date();
        let month = self.get_text(&format!("month-{}.short", date.month()));
        let time = self.format_time(time);
        format!("{} {month} {}, {time}", date.day(), date.year())
    }

    /// "12 January 2027, 17:20 (Europe/London)".
    pub fn format_zoned_date_time(&self, time: DateTime<Utc>) -> String {
        let date = self.format_date(self.convert_to_local_time(time).date());
        format!("{date}, {} ({})", self.format_time(time), self.time_zone)
    }

    /// "12 January 2027".
    pub fn format_date(&self, date: NaiveDate) -> String {
        let month = self.get_text(&format!("month-{}", date.month()));
        let arguments = [
            ("day", date.day().into()),
            ("month", month.into()),
            ("year", date.year().into()),
        ];
        self.format_message("long-date", arguments)
    }

    /// "8–12 January 2027", "28 January 2027 – 2 February 2027", or one date if they are equal.
    pub fn format_date_range(&self, start_date: NaiveDate, end_date: NaiveDate) -> String {
        let end_text = self.format_date(end_date);
        if start_date == end_date {
            end_text
        } else if start_date.with_day(1) == end_date.with_day(1) {
            format!("{}–{end_text}", start_date.day())
        } else {
            format!("{} – {end_text}", self.format_date(start_date))
        }
    }
}
