//! Names an archive's photos, and generates its other files.

use std::collections::HashMap;

use serde::Serialize;
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::contents::ArchiveContents;
use crate::photos::{PhotoVariant, get_variant_key};
use crate::reports::file_name::clean_name_part;
use crate::sync::rows::{AuditEntry, Evidence, Photo};

pub struct ArchiveFile {
    pub path: String,
    pub source: FileSource,
}

pub enum FileSource {
    Text(String),
    StorageKey(String),
}

#[derive(Serialize)]
#[serde(tag = "type")]
struct FeatureCollection<'a> {
    features: Vec<Feature<'a>>,
}

#[derive(Serialize)]
#[serde(tag = "type")]
struct Feature<'a> {
    /// Null for a record without a location.
    geometry: Option<Value>,
    properties: RecordProperties<'a>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct RecordProperties<'a> {
    number: i32,
    author_name: Option<&'a str>,
    owner_name: Option<&'a str>,
    #[serde(flatten)]
    record: &'a Evidence,
    photos: Vec<PhotoProperties<'a>>,
}

#[derive(Serialize)]
struct PhotoProperties<'a> {
    /// Null until the photo is uploaded.
    path: Option<String>,
    #[serde(flatten)]
    photo: &'a Photo,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct HistoryEntry<'a> {
    number: i32,
    user_name: Option<&'a str>,
    #[serde(flatten)]
    entry: &'a AuditEntry,
}

/// The manifest holds each photo's capture hash, so it also exposes damage in the server's storage.
pub fn list_files(contents: &ArchiveContents, readme: String) -> Vec<ArchiveFile> {
    let collection = FeatureCollection {
        features: contents.list_features(),
    };
    let mut files = Vec::new();
    let mut manifest = String::new();
    let mut add_file = |path: &str, sha256: &str, source| {
        manifest += &format!("{sha256}  {path}\n");
        let path = path.to_owned();
        files.push(ArchiveFile { path, source });
    };

    for (path, text) in [
        ("README.txt", readme),
        ("records.geojson", format_json(&collection)),
        ("history.json", format_json(&contents.list_history())),
    ] {
        let sha256 = hex::encode(Sha256::digest(&text));
        add_file(path, &sha256, FileSource::Text(text));
    }
    let photos = (collection.features.iter()).flat_map(|feature| &feature.properties.photos);
    for PhotoProperties { path, photo } in photos {
        if let Some(path) = path {
            let key = get_variant_key(photo.org_id, photo.id, PhotoVariant::Original);
            add_file(path, &photo.sha256, FileSource::StorageKey(key));
        }
    }
    files.push(ArchiveFile {
        path: "SHA256SUMS".to_owned(),
        source: FileSource::Text(manifest),
    });
    files
}

impl ArchiveContents {
    fn list_features(&self) -> Vec<Feature<'_>> {
        // Counted per number, which two re-inspections of one finding share.
        let mut photo_counts: HashMap<i32, usize> = HashMap::new();
        let features = self.records.iter().map(|record| {
            let number = self.numbers[&record.id];
            let photo_count = photo_counts.entry(number).or_default();
            let photos = (self.photos.get(&record.id).into_iter().flatten()).map(|photo| {
                let path = photo.uploaded_at.map(|_| {
                    *photo_count += 1;
                    format_photo_path(number, *photo_count, &record.title)
                });
                PhotoProperties { path, photo }
            });
            let position = record.lng.zip(record.lat);
            Feature {
                geometry: position.map(|point| json!({ "type": "Point", "coordinates": point })),
                properties: RecordProperties {
                    number,
                    author_name: self.find_user_name(record.author_id),
                    owner_name: record.owner_id.and_then(|id| self.find_user_name(id)),
                    record,
                    photos: photos.collect(),
                },
            }
        });
        features.collect()
    }

    fn list_history(&self) -> Vec<HistoryEntry<'_>> {
        let entries = self.history.iter().map(|entry| HistoryEntry {
            number: self.numbers[&entry.evidence_id],
            user_name: self.find_user_name(entry.user_id),
            entry,
        });
        entries.collect()
    }

    fn find_user_name(&self, user_id: Uuid) -> Option<&str> {
        self.user_names.get(&user_id)?.as_deref()
    }
}

/// "photos/0013-02 Drain cover displaced.jpg". It has no character that `sha256sum` escapes.
fn format_photo_path(number: i32, photo_number: usize, title: &str) -> String {
    let name = format!("{number:04}-{photo_number:02} {}", clean_name_part(title));
    format!("photos/{}.jpg", name.trim_end())
}

fn format_json(value: &impl Serialize) -> String {
    serde_json::to_string_pretty(value).expect("rows have only string keys")
}
