//! garde rules for dates in request bodies.

use chrono::{Datelike, NaiveDate};

/// Accepts any year that RFC 3339 and PostgreSQL share, since a device's clock may be wrong.
pub fn check_year(date: &impl Datelike, _context: &()) -> garde::Result {
    match date.year() {
        1..=9999 => Ok(()),
        year => Err(garde::Error::new(format!(
            "year {year} is not from 1 to 9999"
        ))),
    }
}

/// Returns the rule of an end date. Without a `start_date`, it accepts any.
pub fn check_not_before(
    start_date: Option<NaiveDate>,
) -> impl Fn(&NaiveDate, &()) -> garde::Result {
    move |&end_date, _context| {
        if start_date > Some(end_date) {
            return Err(garde::Error::new("endDate is before startDate"));
        }
        Ok(())
    }
}
