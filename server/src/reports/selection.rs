//! Counts and loads the records that a report's filters select, in a tenant transaction.

use chrono::{DateTime, NaiveDate, NaiveTime, TimeZone, Utc};
use chrono_tz::{GapInfo, Tz};
use sqlx::PgConnection;
use uuid::Uuid;

use super::follow_up::count_earlier_photos;
use super::model::{Entry, FindingState, FindingStatus, Location, ReportFilters, Severity};
use crate::error::{ApiError, ApiResult, Limit};

const RECORD_LIMIT: Limit = Limit {
    name: "max_report_records",
    value: 5_000,
};
const PHOTO_LIMIT: Limit = Limit {
    name: "max_report_photos",
    value: 10_000,
};

pub struct Selection<'a> {
    event_id: Uuid,
    filters: &'a ReportFilters,
    start_time: Option<DateTime<Utc>>,
    /// Exclusive.
    end_time: Option<DateTime<Utc>>,
}

pub struct SelectionCounts {
    pub record_count: i32,
    /// Includes the "before" photos of re-inspections.
    pub photo_count: i32,
    pub outstanding_photo_count: i32,
}

impl<'a> Selection<'a> {
    pub fn new(event_id: Uuid, filters: &'a ReportFilters, time_zone: Tz) -> Self {
        let day_after_end = filters.end_date.and_then(|date| date.succ_opt());
        Self {
            event_id,
            filters,
            start_time: (filters.start_date).and_then(|date| find_start_of_day(date, time_zone)),
            end_time: day_after_end.and_then(|date| find_start_of_day(date, time_zone)),
        }
    }

    pub async fn count_rows(&self, transaction: &mut PgConnection) -> ApiResult<SelectionCounts> {
        let row = sqlx::query!(
            r#"SELECT count(*)::int AS "record_count!",
                      coalesce(sum(uploaded_count), 0)::int AS "photo_count!",
                      coalesce(sum(total_count - uploaded_count), 0)::int AS "outstanding_photo_count!",
                      array_agg(id) FILTER (WHERE finding_id <> id) AS reinspection_ids
               FROM select_report_evidence($1, $2, $3, $4, $5) AS evidence,
               LATERAL (SELECT count(*) AS total_count, count(uploaded_at) AS uploaded_count
                        FROM photos WHERE evidence_id = evidence.id AND NOT deleted) AS counts"#,
            self.event_id,
            self.start_time,
            self.end_time,
            &self.filters.categories,
            &self.filters.severities as &[Severity],
        )
        .fetch_one(&mut *transaction)
        .await?;
        let earlier_photo_count = match &row.reinspection_ids {
            Some(ids) => count_earlier_photos(transaction, ids).await?,
            None => 0,
        };
        Ok(SelectionCounts {
            record_count: row.record_count,
            photo_count: row.photo_count + earlier_photo_count,
            outstanding_photo_count: row.outstanding_photo_count,
        })
    }

    /// Returns the counts of a report with or without photos, or refuses an empty or oversized one.
    pub async fn check_limits(
        &self,
        transaction: &mut PgConnection,
        includes_photos: bool,
    ) -> ApiResult<SelectionCounts> {
        let mut counts = self.count_rows(transaction).await?;
        if !includes_photos {
            counts.photo_count = 0;
            counts.outstanding_photo_count = 0;
        }
        if counts.record_count == 0 {
            Err(ApiError::EmptyReport)
        } else if counts.record_count as u64 > RECORD_LIMIT.value {
            Err(ApiError::LimitExceeded(RECORD_LIMIT))
        } else if counts.photo_count as u64 > PHOTO_LIMIT.value {
            Err(ApiError::LimitExceeded(PHOTO_LIMIT))
        } else {
            Ok(counts)
        }
    }

    /// Returns the evidence ids and their entries, without photos, in order of capture time.
    pub async fn load_entries(
        &self,
        transaction: &mut PgConnection,
    ) -> ApiResult<(Vec<Uuid>, Vec<Entry>)> {
        let rows = sqlx::query!(
            r#"SELECT evidence.id AS "id!", title AS "title!",
                      CASE WHEN finding_id = evidence.id THEN record_number ELSE (
                          SELECT record_number FROM evidence AS first
                          WHERE first.id = evidence.finding_id
                      ) END AS "finding_number!",
                      category, severity AS "severity: Severity", description AS "description!",
                      lat, lng, accuracy_m, captured_at AS "captured_at!",
                      is_location_mocked AS "is_location_mocked!",
                      status AS "status!: FindingStatus", due_date,
                      coalesce(owners.display_name, owners.email) AS owner_name,
                      coalesce(users.display_name, users.email, '') AS "author_name!"
               FROM select_report_evidence($1, $2, $3, $4, $5) AS evidence
               LEFT JOIN users ON users.id = author_id
               LEFT JOIN users AS owners ON owners.id = owner_id
               ORDER BY captured_at, record_number"#,
            self.event_id,
            self.start_time,
            self.end_time,
            &self.filters.categories,
            &self.filters.severities as &[Severity],
        )
        .fetch_all(transaction)
        .await?;

        let entries = rows.into_iter().map(|row| {
            let location = row.lat.zip(row.lng).map(|(latitude, longitude)| Location {
                latitude,
                longitude,
                accuracy_m: row.accuracy_m,
                is_mocked: row.is_location_mocked,
            });
            let entry = Entry {
                record_number: row.finding_number.into(),
                title: row.title,
                category: row.category,
                severity: row.severity,
                description: row.description,
                location,
                author_name: row.author_name,
                captured_at: row.captured_at,
                photos: Vec::new(),
                finding: Some(FindingState {
                    status: row.status,
                    owner_name: row.owner_name,
                    due_date: row.due_date,
                }),
            };
            (row.id, entry)
        });
        Ok(entries.unzip())
    }
}

/// Where clocks go forward at midnight, as in Santiago, the day starts when that gap ends.
fn find_start_of_day(date: NaiveDate, time_zone: Tz) -> Option<DateTime<Utc>> {
    let midnight = date.and_time(NaiveTime::MIN);
    let start = time_zone.from_local_datetime(&midnight).earliest();
    let start = start.or_else(|| GapInfo::new(&midnight, &time_zone)?.end)?;
    Some(start.to_utc())
}
