//! What a report says about the follow-up of findings. See docs/follow-up.md.

use std::collections::HashSet;

use chrono::NaiveDate;
use uuid::Uuid;

use super::text::join_parts;
use super::{Entry, FindingStatus, Labels, Photo};

/// A finding as one of its records states it.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct FindingState {
    pub status: FindingStatus,
    pub owner_name: Option<String>,
    pub due_date: Option<NaiveDate>,
}

/// A follow-up event's checklist. The report's filters do not apply to it.
#[derive(Debug, Clone, Copy)]
pub struct FollowUpProgress {
    pub reinspected_count: i64,
    pub remaining_count: i64,
}

/// A photo's side in a re-inspection's comparison.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum PhotoStage {
    Before,
    After,
}

impl FindingState {
    /// Whether it differs from the state of a new record.
    pub fn is_tracked(&self) -> bool {
        self.status != FindingStatus::Open || self.owner_name.is_some() || self.due_date.is_some()
    }

    pub fn is_resolved(&self) -> bool {
        matches!(self.status, FindingStatus::Fixed | FindingStatus::Verified)
    }
}

impl Entry {
    /// Puts an earlier photo before each of the entry's own, so that rows of two form pairs.
    /// Surplus earlier photos are omitted, but an entry without photos shows the first.
    pub fn pair_photos(&mut self, earlier_photos: &[Photo]) {
        if earlier_photos.is_empty() {
            return;
        }
        let own_photos = std::mem::take(&mut self.photos);
        for index in 0..own_photos.len().max(1) {
            for (photos, stage) in [
                (earlier_photos, PhotoStage::Before),
                (&own_photos, PhotoStage::After),
            ] {
                self.photos.extend(photos.get(index).map(|photo| Photo {
                    stage: Some(stage),
                    ..photo.clone()
                }));
            }
        }
    }

    /// Removes photos, and pairs the others again so that each keeps its side of the row.
    pub fn remove_photos(&mut self, photo_ids: &HashSet<Uuid>) {
        let earlier_photos: Vec<_>;
        (earlier_photos, self.photos) = (std::mem::take(&mut self.photos).into_iter())
            .filter(|photo| !photo_ids.contains(&photo.id))
            .partition(|photo| photo.stage == Some(PhotoStage::Before));
        self.pair_photos(&earlier_photos);
    }

    pub fn has_photo_pairs(&self) -> bool {
        self.photos.iter().any(|photo| photo.stage.is_some())
    }

    /// The first photo that was taken for this record.
    pub fn find_main_photo(&self) -> Option<&Photo> {
        (self.photos.iter()).find(|photo| photo.stage != Some(PhotoStage::Before))
    }
}

impl Labels {
    pub fn get_status_name(&self, status: FindingStatus) -> String {
        self.get_text(match status {
            FindingStatus::Open => "status-open",
            FindingStatus::Fixed => "status-fixed",
            FindingStatus::Verified => "status-verified",
            FindingStatus::NoAction => "status-no-action",
        })
    }

    pub fn get_stage_name(&self, stage: PhotoStage) -> String {
        self.get_text(match stage {
            PhotoStage::Before => "before",
            PhotoStage::After => "after",
        })
    }

    /// "Status: Fixed".
    pub fn format_status(&self, finding: &FindingState) -> String {
        self.format_labelled_value("status", self.get_status_name(finding.status))
    }

    /// "Owner: Tom Okafor · Due: 12 February 2027". `None` if it has neither.
    pub fn format_assignment(&self, finding: &FindingState) -> Option<String> {
        let due_date = finding.due_date.map(|date| self.format_date(date));
        let parts = [("owner", finding.owner_name.clone()), ("due", due_date)]
            .into_iter()
            .filter_map(|(message_id, value)| Some(self.format_labelled_value(message_id, value?)));
        Some(join_parts(parts)).filter(|text| !text.is_empty())
    }

    /// "3 findings re-inspected, 2 not yet re-inspected".
    pub fn format_progress(&self, progress: FollowUpProgress) -> String {
        let arguments = [
            ("reinspected", progress.reinspected_count.into()),
            ("remaining", progress.remaining_count.into()),
        ];
        self.format_message("follow-up-counts", arguments)
    }

    fn format_labelled_value(&self, message_id: &str, value: String) -> String {
        format!("{}: {value}", self.get_text(message_id))
    }
}
