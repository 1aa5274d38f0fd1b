use serde_json::json;
use sqlx::PgPool;

use super::{FIRST_ENTRY_PAGE, ReportScenario};
use crate::support::{TestMutation, create_jpeg};

impl ReportScenario {
    /// Makes a new follow-up of the scenario's event the event that records and exports use.
    pub(super) async fn start_follow_up(&mut self) {
        let fixture = &mut self.fixture;
        let event = TestMutation::new_event(fixture.project.id)
            .with_fields(json!({ "previousEventId": fixture.event.id }));
        fixture.event = self.app.save_row(&fixture.administrator, event).await;
    }

    pub(super) async fn add_reinspection(
        &self,
        previous: &TestMutation,
        status: &str,
    ) -> TestMutation {
        (self.add_record(json!({ "previousEvidenceId": previous.id, "status": status }))).await
    }

    async fn add_dated_photo(&self, record: &TestMutation, date: &str) {
        let fields = json!({ "takenAt": format!("{date}T12:00:00Z") });
        self.add_photo(record, &create_jpeg(64, 48), fields).await;
    }

    async fn add_photos(&self, record: &TestMutation, photo_count: usize) {
        for _ in 0..photo_count {
            self.add_photo(record, &create_jpeg(64, 48), json!({}))
                .await;
        }
    }

    /// The lines of the PDF that contain `text`.
    async fn find_lines(&self, text: &str) -> Vec<String> {
        let mut lines = self.export_pdf(json!({})).await.list_all_lines();
        lines.retain(|line| line.contains(text));
        lines
    }
}

#[sqlx::test(migrations = false)]
async fn pairs_dated_photos_under_the_original_number(pool: PgPool) {
    let mut scenario = ReportScenario::new(pool).await;
    let original = scenario.add_record(json!({})).await;
    scenario.add_dated_photo(&original, "2026-03-02").await;
    scenario.start_follow_up().await;
    let reinspection = scenario.add_reinspection(&original, "fixed").await;
    scenario.add_dated_photo(&reinspection, "2026-04-07").await;

    let captions = scenario.find_lines(" · ").await;

    let expected_captions = [
        "1.1 · Before · 2 Mar 2026, 12:00",
        "1.2 · After · 7 Apr 2026, 12:00",
    ];
    assert_eq!(captions, expected_captions);
}

#[sqlx::test(migrations = false)]
async fn labels_the_photos_of_two_reinspections_uniquely(pool: PgPool) {
    let mut scenario = ReportScenario::new(pool).await;
    let original = scenario.add_record(json!({})).await;
    scenario.add_dated_photo(&original, "2026-03-02").await;
    scenario.start_follow_up().await;
    for date in ["2026-04-07", "2026-04-08"] {
        let reinspection = scenario.add_reinspection(&original, "open").await;
        scenario.add_dated_photo(&reinspection, date).await;
    }

    let captions = scenario.find_lines(" · ").await;

    let expected_captions = [
        "1.1 · Before · 2 Mar 2026, 12:00",
        "1.2 · After · 7 Apr 2026, 12:00",
        "1.3 · Before · 2 Mar 2026, 12:00",
        "1.4 · After · 8 Apr 2026, 12:00",
    ];
    assert_eq!(captions, expected_captions);
}

#[sqlx::test(migrations = false)]
async fn takes_earlier_photos_from_the_latest_inspection_that_has_any(pool: PgPool) {
    let mut scenario = ReportScenario::new(pool).await;
    let first = scenario.add_record(json!({})).await;
    scenario.add_dated_photo(&first, "2026-03-02").await;
    scenario.start_follow_up().await;
    let second = scenario.add_reinspection(&first, "open").await;
    scenario.add_dated_photo(&second, "2026-04-07").await;
    scenario.start_follow_up().await;
    let third = scenario.add_reinspection(&second, "open").await;
    scenario.start_follow_up().await;
    scenario.add_reinspection(&third, "fixed").await;

    let captions = scenario.find_lines("Before").await;

    assert_eq!(captions, ["1.1 · Before · 7 Apr 2026, 12:00"]);
}

#[sqlx::test(migrations = false)]
async fn previews_the_photo_count_of_the_finished_report(pool: PgPool) {
    let mut scenario = ReportScenario::new(pool).await;
    let original = scenario.add_record(json!({})).await;
    scenario.add_photos(&original, 2).await;
    scenario.start_follow_up().await;
    // These entries show 1 + 0, 1 + 1 and 2 + 3 earlier and own photos.
    for own_count in [0, 1, 3] {
        let reinspection = scenario.add_reinspection(&original, "open").await;
        scenario.add_photos(&reinspection, own_count).await;
    }

    let preview = scenario.preview_report(&scenario.manager, json!({})).await;
    let report = scenario
        .run_job(scenario.queue_report(json!({})).await)
        .await;

    assert_eq!(preview.expect_json(200)["photoCount"], 8);
    assert_eq!(report["photoCount"], 8);
}

#[sqlx::test(migrations = false)]
async fn counts_only_open_findings_as_not_yet_reinspected(pool: PgPool) {
    let mut scenario = ReportScenario::new(pool).await;
    let original = scenario.add_record(json!({})).await;
    for fields in [
        json!({}),
        json!({ "status": "noAction" }),
        json!({ "deleted": true }),
    ] {
        scenario.add_record(fields).await;
    }
    scenario.start_follow_up().await;
    scenario.add_reinspection(&original, "open").await;
    scenario.add_record(json!({})).await;

    let lines = scenario.find_lines("re-inspected").await;

    assert_eq!(lines, ["1 finding re-inspected, 1 not yet re-inspected"]);
}

#[sqlx::test(migrations = false)]
async fn keeps_the_earlier_event_as_it_was(pool: PgPool) {
    let mut scenario = ReportScenario::new(pool).await;
    let original_event = scenario.fixture.event.clone();
    let original = scenario
        .add_record(json!({ "dueDate": "2026-04-01" }))
        .await;
    scenario.start_follow_up().await;
    scenario.add_reinspection(&original, "fixed").await;
    scenario.fixture.event = original_event;

    assert_eq!(scenario.find_lines("Status").await, ["Status: Open"]);
}

#[sqlx::test(migrations = false)]
async fn prints_the_owner_and_due_date(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let fields = json!({ "ownerId": scenario.manager.id, "dueDate": "2026-04-01" });
    scenario.add_record(fields).await;
    (scenario
        .app
        .execute_sql("UPDATE users SET display_name = 'Ana Souza'"))
    .await;

    let lines = scenario
        .export_pdf(json!({}))
        .await
        .list_lines(FIRST_ENTRY_PAGE);

    assert!(
        lines.contains(&"Owner: Ana Souza · Due: 1 April 2026".into()),
        "{lines:?}"
    );
}

#[sqlx::test(migrations = false)]
async fn omits_the_status_when_no_record_uses_follow_up(pool: PgPool) {
    let (scenario, _) = ReportScenario::with_queued_report(pool).await;

    assert_eq!(scenario.find_lines("Status").await, [""; 0]);
}
