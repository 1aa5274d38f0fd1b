use serde_json::{Value, json};
use sqlx::PgPool;

use super::ReportScenario;

/// The titles of the exported entries, from the bookmarks between the three sections' and the
/// appendix's.
async fn export_titles(scenario: &ReportScenario, filters: Value) -> Vec<String> {
    let pdf = scenario.export_pdf(json!({ "filters": filters })).await;
    let mut bookmarks = pdf.document.get_toc().unwrap().toc;
    bookmarks.pop();
    bookmarks
        .drain(3..)
        .map(|bookmark| bookmark.title)
        .collect()
}

async fn add_records_at(scenario: &ReportScenario, records: &[(&str, &str)]) {
    for (title, captured_at) in records {
        scenario
            .add_record(json!({ "title": title, "capturedAt": captured_at }))
            .await;
    }
}

#[sqlx::test(migrations = false)]
async fn orders_entries_by_capture_time(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let records = [
        ("Later", "2026-03-02T11:00:00Z"),
        ("Earlier", "2026-03-02T10:00:00Z"),
    ];
    add_records_at(&scenario, &records).await;

    assert_eq!(
        export_titles(&scenario, json!({})).await,
        ["2. Earlier", "1. Later"]
    );
}

#[sqlx::test(migrations = false)]
async fn includes_whole_days_in_the_organization_time_zone(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario
        .app
        .execute_sql("UPDATE organizations SET time_zone = 'Asia/Tokyo'")
        .await;
    let records = [
        ("Before", "2026-03-01T23:59:59+09:00"),
        ("First", "2026-03-02T00:00:00+09:00"),
        ("Last", "2026-03-03T23:59:59.999+09:00"),
        ("After", "2026-03-04T00:00:00+09:00"),
    ];
    add_records_at(&scenario, &records).await;

    let filters = json!({ "startDate": "2026-03-02", "endDate": "2026-03-03" });

    assert_eq!(
        export_titles(&scenario, filters).await,
        ["2. First", "3. Last"]
    );
}

#[sqlx::test(migrations = false)]
async fn starts_a_day_without_midnight_when_the_clocks_have_changed(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario
        .app
        .execute_sql("UPDATE organizations SET time_zone = 'America/Santiago'")
        .await;
    let records = [
        ("Before", "2024-09-07T23:59:00-04:00"),
        ("After", "2024-09-08T01:00:00-03:00"),
    ];
    add_records_at(&scenario, &records).await;

    let filters = json!({ "startDate": "2024-09-08" });

    assert_eq!(export_titles(&scenario, filters).await, ["2. After"]);
}

#[sqlx::test(migrations = false)]
async fn requires_both_a_listed_category_and_a_listed_severity(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario
        .add_record(json!({ "category": "Paving", "severity": "low" }))
        .await;
    scenario
        .add_record(json!({ "category": "Paving", "severity": "high" }))
        .await;
    scenario
        .add_record(json!({ "category": "Drainage", "severity": "high" }))
        .await;
    scenario.add_record(json!({})).await;

    let filters = json!({ "categories": ["Paving"], "severities": ["high", "medium"] });

    assert_eq!(export_titles(&scenario, filters).await, ["2. Cracked kerb"]);
}

#[sqlx::test(migrations = false)]
async fn omits_deleted_records(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario.add_record(json!({ "deleted": true })).await;
    scenario.add_record(json!({})).await;

    assert_eq!(
        export_titles(&scenario, json!({})).await,
        ["2. Cracked kerb"]
    );
}

#[sqlx::test(migrations = false)]
async fn keeps_the_name_of_an_author_who_has_left(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario.add_record(json!({})).await;
    scenario.app.remove_member(&scenario.fixture.agent).await;

    let lines = scenario.export_pdf(json!({})).await.list_all_lines();

    assert!(lines.contains(&"Field agent".to_owned()));
}

#[sqlx::test(migrations = false)]
async fn refuses_an_empty_selection(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario.add_record(json!({ "severity": "low" })).await;

    let fields = json!({ "filters": { "severities": ["high"] } });
    let response = scenario.request_report(&scenario.manager, fields).await;

    response.assert_error(422, "empty_report");
}
