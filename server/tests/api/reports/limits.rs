use serde_json::json;
use sqlx::PgPool;

use super::ReportScenario;

/// Adds records to the project's only event, in one statement without triggers. Syncing this many
/// would take minutes.
async fn insert_records(scenario: &ReportScenario, record_count: i32) {
    let app = &scenario.app;
    app.execute_sql("ALTER TABLE evidence DISABLE TRIGGER USER")
        .await;
    sqlx::query(
        "INSERT INTO evidence (id, finding_id, org_id, project_id, event_id, author_id,
             record_number, title, captured_at, inspection_order, change_sequence)
         SELECT record_id, record_id, org_id, project_id, id, $1, number, 'Crack', now(), 0, 0
         FROM events, (
             SELECT gen_random_uuid() AS record_id, number FROM generate_series(1, $2) AS number
         ) AS records",
    )
    .bind(scenario.fixture.agent.id)
    .bind(record_count)
    .execute(&app.pool)
    .await
    .unwrap();
    app.execute_sql("ALTER TABLE evidence ENABLE TRIGGER USER")
        .await;
}

/// Gives every record of every event 50 uploaded photos, which have no files.
async fn insert_photos(scenario: &ReportScenario) {
    let sql = "ALTER TABLE photos DISABLE TRIGGER USER;
        INSERT INTO photos (id, org_id, project_id, evidence_id, created_by, width, height, sha256,
            byte_size, taken_at, capture_source, uploaded_at, change_sequence)
        SELECT gen_random_uuid(), org_id, project_id, id, author_id, 4, 3, '', 1, now(), 'camera', now(), 0
        FROM evidence, generate_series(1, 50)";
    scenario.app.execute_sql(sql).await;
}

/// Adds a re-inspection of every record to the scenario's event.
async fn insert_reinspections(scenario: &ReportScenario) {
    let tenant = scenario.app.create_tenant(&scenario.fixture.agent);
    let mut transaction = tenant.begin_write().await.unwrap();
    sqlx::query(
        "INSERT INTO evidence (id, event_id, previous_evidence_id, title, captured_at)
         SELECT gen_random_uuid(), $1, id, title, now() FROM evidence",
    )
    .bind(scenario.fixture.event.id)
    .execute(&mut *transaction)
    .await
    .unwrap();
    transaction.commit().await.unwrap();
}

#[sqlx::test(migrations = false)]
async fn refuses_more_records_than_the_limit(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    insert_records(&scenario, 5_001).await;

    let response = scenario.request_report(&scenario.manager, json!({})).await;

    let expected_limit = json!({ "name": "max_report_records", "value": 5_000 });
    assert_eq!(response.expect_json(422)["limit"], expected_limit);
}

#[sqlx::test(migrations = false)]
async fn refuses_more_photos_than_the_limit(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    insert_records(&scenario, 201).await;
    insert_photos(&scenario).await;

    let response = scenario.request_report(&scenario.manager, json!({})).await;

    let expected_limit = json!({ "name": "max_report_photos", "value": 10_000 });
    assert_eq!(response.expect_json(422)["limit"], expected_limit);
}

#[sqlx::test(migrations = false)]
async fn counts_earlier_photos_toward_the_limit(pool: PgPool) {
    let mut scenario = ReportScenario::new(pool).await;
    insert_records(&scenario, 101).await;
    scenario.start_follow_up().await;
    insert_reinspections(&scenario).await;
    insert_photos(&scenario).await;

    let response = scenario.request_report(&scenario.manager, json!({})).await;

    assert_eq!(
        response.expect_json(422)["limit"]["name"],
        "max_report_photos"
    );
}

#[sqlx::test(migrations = false)]
async fn streams_an_archive_at_the_record_limit(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    insert_records(&scenario, 20_000).await;

    let geojson = scenario
        .extract_archive()
        .await
        .read_json("records.geojson");

    assert_eq!(geojson["features"].as_array().unwrap().len(), 20_000);
}

#[sqlx::test(migrations = false)]
async fn refuses_an_archive_of_more_records_than_the_limit(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    insert_records(&scenario, 20_001).await;

    let response = scenario.request_archive(&scenario.manager).await;

    let expected_limit = json!({ "name": "max_archive_records", "value": 20_000 });
    assert_eq!(response.expect_json(422)["limit"], expected_limit);
}
