mod access;
mod archive;
mod follow_up;
mod job;
mod limits;
mod markup;
mod photos;
mod requests;
mod selection;
mod verification;

// These two files also serve other test binaries, which use the rest of them.
#[allow(dead_code)]
#[path = "../../../imaging/tests/imaging/fixtures.rs"]
mod image_fixtures;
#[allow(dead_code)]
#[path = "../../report_formats/pdf_reader.rs"]
mod pdf_reader;

use pinproof_server::jobs::Job;
use pinproof_server::reports::RenderReportJob;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{EventFixture, MANAGER, TestApp, TestMutation, TestResponse, TestUser};
use pdf_reader::PdfFile;

/// In a report whose register fits on the summary page.
const FIRST_ENTRY_PAGE: u32 = 3;

/// An event without records, and a manager who exports it.
struct ReportScenario {
    app: TestApp,
    fixture: EventFixture,
    manager: TestUser,
}

impl ReportScenario {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let fixture = app.create_event_fixture().await;
        let manager = app.create_member(&fixture.organization, MANAGER).await;
        Self {
            app,
            fixture,
            manager,
        }
    }

    /// A scenario with one record, and the id of its queued PDF report.
    async fn with_queued_report(pool: PgPool) -> (Self, Uuid) {
        let scenario = Self::new(pool).await;
        scenario.add_record(json!({})).await;
        let report_id = scenario.queue_report(json!({})).await;
        (scenario, report_id)
    }

    async fn add_record(&self, fields: Value) -> TestMutation {
        let record = TestMutation::new_evidence(self.fixture.event.id).with_fields(fields);
        self.app.save_row(&self.fixture.agent, record).await
    }

    /// Syncs a photo's metadata without uploading its file.
    async fn sync_photo_metadata(
        &self,
        record: &TestMutation,
        jpeg: &[u8],
        fields: Value,
    ) -> TestMutation {
        let photo = TestMutation::new_photo(record.id, jpeg).with_fields(fields);
        self.app.save_row(&self.fixture.agent, photo).await
    }

    async fn add_photo(&self, record: &TestMutation, jpeg: &[u8], fields: Value) -> TestMutation {
        let photo = self.sync_photo_metadata(record, jpeg, fields).await;
        let response = self
            .app
            .upload_photo(&self.fixture.agent, photo.id, jpeg)
            .await;
        response.assert_status(200);
        photo
    }

    /// Requests a PDF of the event. `fields` adds to the request's body, or replaces in it.
    async fn request_report(&self, user: &TestUser, fields: Value) -> TestResponse {
        let mut body = json!({ "eventId": self.fixture.event.id, "format": "pdf" });
        body.as_object_mut()
            .unwrap()
            .extend(fields.as_object().unwrap().clone());
        self.app
            .post("/reports")
            .with_user(user)
            .with_json(body)
            .await
    }

    async fn queue_report(&self, fields: Value) -> Uuid {
        let report = self
            .request_report(&self.manager, fields)
            .await
            .expect_json(201);
        serde_json::from_value(report["id"].clone()).unwrap()
    }

    async fn preview_report(&self, user: &TestUser, filters: Value) -> TestResponse {
        let body = json!({ "eventId": self.fixture.event.id, "filters": filters });
        self.app
            .post("/reports/preview")
            .with_user(user)
            .with_json(body)
            .await
    }

    async fn retry_report(&self, user: &TestUser, report_id: Uuid) -> TestResponse {
        self.app
            .post(format!("/reports/{report_id}/retry"))
            .with_user(user)
            .await
    }

    async fn download_report(&self, user: &TestUser, report_id: Uuid) -> TestResponse {
        self.app
            .get(format!("/reports/{report_id}/file"))
            .with_user(user)
            .await
    }

    async fn get_report(&self, report_id: Uuid) -> Value {
        let request = self.app.get(format!("/reports/{report_id}"));
        request
            .with_user(&self.fixture.administrator)
            .await
            .expect_json(200)
    }

    /// Runs one attempt of the job, as a worker would, and returns the report.
    async fn run_job(&self, report_id: Uuid) -> Value {
        RenderReportJob { report_id }
            .run(&self.app.state)
            .await
            .unwrap();
        self.get_report(report_id).await
    }

    /// Fails the report, as a worker does after the last attempt.
    async fn fail_job(&self, report_id: Uuid) {
        RenderReportJob { report_id }
            .record_failure(&self.app.state)
            .await
            .unwrap();
    }

    /// Requests, renders and downloads a report.
    async fn export_report(&self, fields: Value) -> TestResponse {
        let report_id = self.queue_report(fields).await;
        self.run_job(report_id).await;
        self.download_report(&self.manager, report_id).await
    }

    async fn export_pdf(&self, fields: Value) -> PdfFile {
        PdfFile::parse(&self.export_report(fields).await.assert_status(200).body)
    }
}
