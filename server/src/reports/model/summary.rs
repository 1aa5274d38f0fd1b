//! What every format shows in the summary and the register.

use super::{Report, Severity, SeverityColors, TemplateField};

pub struct CountTile {
    pub label: String,
    pub count: usize,
    pub colors: SeverityColors,
}

impl Report {
    /// The number of records, then that of each severity unless the template omits severity.
    pub fn list_count_tiles(&self) -> Vec<CountTile> {
        let mut tiles = vec![CountTile {
            label: self.labels.get_text("records"),
            count: self.entries.len(),
            colors: None.into(),
        }];
        if self.has_field(TemplateField::Severity) {
            let severities = [Severity::High, Severity::Medium, Severity::Low];
            tiles.extend(severities.map(|severity| self.create_severity_tile(severity)));
        }
        tiles
    }

    /// Says how many records the location plot lacks, if any.
    pub fn format_unlocated_note(&self) -> Option<String> {
        let entries = self.entries.iter();
        let count = entries.filter(|entry| entry.location.is_none()).count();
        let arguments = [("count", count.into())];
        (count > 0).then(|| self.labels.format_message("unlocated-records", arguments))
    }

    /// The title column is always present, because it identifies the entry.
    pub fn has_register_column(&self, field: TemplateField) -> bool {
        match field {
            TemplateField::Title => true,
            TemplateField::Photos => self.count_photos() > 0,
            _ => self.has_field(field),
        }
    }

    /// The title column holds the capture time if the template omits titles.
    pub fn format_register_heading(&self, field: TemplateField) -> String {
        self.labels.get_field_name(match field {
            TemplateField::Title if !self.has_field(field) => TemplateField::CapturedAt,
            _ => field,
        })
    }

    fn create_severity_tile(&self, severity: Severity) -> CountTile {
        let entries = self.entries.iter();
        let matches = entries.filter(|entry| entry.severity == Some(severity));
        CountTile {
            label: self.labels.get_severity_name(severity),
            count: matches.count(),
            colors: Some(severity).into(),
        }
    }
}
