//! Which of an event's records a report holds.

use chrono::{Datelike, NaiveDate};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Severity;

/// An empty list or a null date restricts nothing.
#[derive(Debug, Clone, Default, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase", default)]
pub struct ReportFilters {
    /// First day, inclusive, in the organization's time zone.
    #[garde(inner(custom(check_year)))]
    pub start_date: Option<NaiveDate>,
    /// Last day, inclusive, in the organization's time zone.
    #[garde(inner(custom(check_year), custom(check_not_before(self.start_date))))]
    pub end_date: Option<NaiveDate>,
    #[garde(length(max = 200), inner(length(chars, max = 60)))]
    pub categories: Vec<String>,
    #[garde(length(max = 3))]
    pub severities: Vec<Severity>,
}

fn check_year(date: &NaiveDate, _context: &()) -> garde::Result {
    match date.year() {
        1..=9999 => Ok(()),
        year => Err(garde::Error::new(format!(
            "year {year} is not from 1 to 9999"
        ))),
    }
}

fn check_not_before(start_date: Option<NaiveDate>) -> impl Fn(&NaiveDate, &()) -> garde::Result {
    move |&end_date, _context| {
        if start_date > Some(end_date) {
            return Err(garde::Error::new("endDate is before startDate"));
        }
        Ok(())
    }
}
