//! Which of an event's records a report holds.

use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Severity;
use crate::http::date_rules::{check_not_before, check_year};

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
