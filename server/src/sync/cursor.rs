use std::collections::BTreeMap;

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

/// How far a device has read one organization. It grants no access, so it is not signed.
#[derive(Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct Cursor {
    pub epoch: Uuid,
    /// The organization's `change_sequence` when this cursor was issued.
    pub change_sequence: i64,
    pub directory_sequence: Option<i64>,
    /// The last delivered `change_sequence` of each project that was visible.
    pub project_sequences: BTreeMap<Uuid, i64>,
}

impl Cursor {
    pub fn decode(encoded: &str) -> Option<Self> {
        serde_json::from_slice(&URL_SAFE_NO_PAD.decode(encoded).ok()?).ok()
    }

    pub fn encode(&self) -> String {
        URL_SAFE_NO_PAD.encode(serde_json::json!(self).to_string())
    }

    /// A project that the cursor does not list is delivered from its first change.
    pub fn get_project_sequence(&self, project_id: Uuid) -> i64 {
        self.project_sequences
            .get(&project_id)
            .copied()
            .unwrap_or(0)
    }
}
