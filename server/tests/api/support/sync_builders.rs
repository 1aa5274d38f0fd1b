//! Creates projects, events, evidence and photos through the API, as a device does.

use image::codecs::jpeg::JpegEncoder;
use image::{Rgb, RgbImage};
use serde::Serialize;
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::{FIELD_AGENT, TestApp, TestOrganization, TestResponse, TestUser};

/// A mutation with valid default data. The constructors create a row with a new id.
#[derive(Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct TestMutation {
    pub mutation_id: Uuid,
    pub entity: &'static str,
    pub id: Uuid,
    pub base_version: i32,
    pub data: Value,
}

impl TestMutation {
    pub fn new_project(member_ids: &[Uuid]) -> Self {
        let data = json!({ "name": "Harbour bridge", "status": "active", "memberIds": member_ids });
        Self::new("project", data)
    }

    pub fn new_event(project_id: Uuid) -> Self {
        let data = json!({
            "projectId": project_id, "title": "Deck inspection", "startDate": "2026-03-02",
            "status": "open", "assigneeIds": [],
        });
        Self::new("event", data)
    }

    pub fn new_evidence(event_id: Uuid) -> Self {
        let data = json!({
            "eventId": event_id, "title": "Cracked kerb", "description": "2 mm wide",
            "lat": 51.50742, "lng": -0.12783, "accuracyM": 8.5, "locationSource": "gps",
            "capturedAt": "2026-03-02T09:30:00Z", "aiImproved": false, "deleted": false,
        });
        Self::new("evidence", data)
    }

    pub fn new_photo(evidence_id: Uuid, file: &[u8]) -> Self {
        let data = json!({
            "evidenceId": evidence_id, "width": 64, "height": 48,
            "sha256": hex::encode(Sha256::digest(file)), "byteSize": file.len(),
            "takenAt": "2026-03-02T09:30:00Z", "captureSource": "camera", "deleted": false,
        });
        Self::new("photo", data)
    }

    /// Replaces the data fields that the object `fields` holds.
    pub fn with_fields(mut self, fields: Value) -> Self {
        let Value::Object(fields) = fields else {
            panic!("fields is not an object");
        };
        self.data.as_object_mut().unwrap().extend(fields);
        self
    }

    /// A new mutation of the same row.
    pub fn create_edit(&self, base_version: i32, fields: Value) -> Self {
        Self {
            mutation_id: Uuid::new_v4(),
            base_version,
            ..self.clone()
        }
        .with_fields(fields)
    }

    fn new(entity: &'static str, data: Value) -> Self {
        Self {
            mutation_id: Uuid::new_v4(),
            entity,
            id: Uuid::new_v4(),
            base_version: 0,
            data,
        }
    }
}

/// An organization with one project, whose only member is `agent`, and one open event in it.
pub struct EventFixture {
    pub organization: TestOrganization,
    pub administrator: TestUser,
    pub agent: TestUser,
    pub project: TestMutation,
    pub event: TestMutation,
}

impl TestApp {
    pub async fn create_event_fixture(&self) -> EventFixture {
        let organization = self.create_organization().await;
        let administrator = organization.administrator.clone();
        let agent = self.create_member(&organization, FIELD_AGENT).await;
        let project = self
            .save_row(&administrator, TestMutation::new_project(&[agent.id]))
            .await;
        let event = self
            .save_row(&administrator, TestMutation::new_event(project.id))
            .await;
        EventFixture {
            organization,
            administrator,
            agent,
            project,
            event,
        }
    }

    /// Creates a record by the fixture's agent.
    pub async fn create_evidence(&self, fixture: &EventFixture) -> TestMutation {
        self.save_row(&fixture.agent, TestMutation::new_evidence(fixture.event.id))
            .await
    }

    /// Creates a record by the fixture's agent, and the metadata of `file` as its photo.
    pub async fn create_photo(&self, fixture: &EventFixture, file: &[u8]) -> TestMutation {
        let evidence = self.create_evidence(fixture).await;
        self.save_row(&fixture.agent, TestMutation::new_photo(evidence.id, file))
            .await
    }

    pub async fn close_event(&self, fixture: &EventFixture) {
        let edit = fixture.event.create_edit(1, json!({ "status": "closed" }));
        self.save_row(&fixture.administrator, edit).await;
    }

    pub async fn send_sync(
        &self,
        user: &TestUser,
        cursor: &Value,
        mutations: &[TestMutation],
    ) -> TestResponse {
        let body = json!({ "orgId": user.org_id, "cursor": cursor, "mutations": mutations });
        self.post("/sync").with_user(user).with_json(body).await
    }

    /// Returns the mutation's result, whatever its status.
    pub async fn send_mutation(&self, user: &TestUser, mutation: &TestMutation) -> Value {
        let response = self
            .send_sync(user, &Value::Null, std::slice::from_ref(mutation))
            .await;
        let body = response.parse_json();
        assert!(body["results"].is_array(), "request failed: {body}");
        body["results"][0].clone()
    }

    /// Asserts that the mutation is applied, and returns it.
    pub async fn save_row(&self, user: &TestUser, mutation: TestMutation) -> TestMutation {
        let result = self.send_mutation(user, &mutation).await;
        assert_eq!(result["status"], 200, "result: {result}");
        mutation
    }

    /// Returns the response body of a sync without mutations.
    pub async fn pull_page(&self, user: &TestUser, cursor: &Value) -> Value {
        self.send_sync(user, cursor, &[]).await.expect_json(200)
    }

    /// Returns the `cursor` of a device's first page.
    pub async fn pull_cursor(&self, user: &TestUser) -> Value {
        self.pull_page(user, &Value::Null).await["cursor"].take()
    }

    /// Returns the `changes` of a device's first page.
    pub async fn pull_changes(&self, user: &TestUser) -> Value {
        self.pull_page(user, &Value::Null).await["changes"].take()
    }

    pub async fn upload_photo(&self, user: &TestUser, photo_id: Uuid, file: &[u8]) -> TestResponse {
        self.put(format!("/photos/{photo_id}"))
            .with_user(user)
            .with_file(file)
            .await
    }
}

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut jpeg = Vec::new();
    let image = RgbImage::from_pixel(width, height, Rgb([200, 120, 40]));
    JpegEncoder::new(&mut jpeg).encode_image(&image).unwrap();
    jpeg
}

/// Returns one field of each object in the array `rows`, as an array.
pub fn collect_field(rows: &Value, field_name: &str) -> Value {
    let rows = rows.as_array().expect("rows is an array");
    rows.iter().map(|row| row[field_name].clone()).collect()
}
