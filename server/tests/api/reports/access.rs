use serde_json::json;
use sqlx::PgPool;

use super::ReportScenario;
use crate::support::{TestUser, VIEWER};

async fn assert_report_is_hidden(
    scenario: &ReportScenario,
    user: &TestUser,
    report_id: uuid::Uuid,
) {
    let app = &scenario.app;
    assert_eq!(
        app.get("/reports").with_user(user).await.expect_json(200),
        json!([])
    );
    let response = app
        .get(format!("/reports/{report_id}"))
        .with_user(user)
        .await;
    response.assert_error(404, "not_found");
    scenario
        .download_report(user, report_id)
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_export_preview_or_retry_without_the_permission(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    let agent = &scenario.fixture.agent;

    let responses = [
        scenario.request_report(agent, json!({})).await,
        scenario.preview_report(agent, json!({})).await,
        scenario.retry_report(agent, report_id).await,
    ];

    for response in responses {
        response.assert_error(403, "permission_denied");
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_to_export_an_event_of_an_invisible_project(pool: PgPool) {
    let (scenario, _) = ReportScenario::with_queued_report(pool).await;
    let organization = &scenario.fixture.organization;
    let exporter = scenario
        .app
        .create_member_with_permissions(organization, &["report.export"])
        .await;

    let response = scenario.request_report(&exporter, json!({})).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn lets_a_viewer_of_the_project_download(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    let ReportScenario { app, fixture, .. } = &scenario;
    let viewer = app.create_member(&fixture.organization, VIEWER).await;
    let edit = fixture
        .project
        .create_edit(1, json!({ "memberIds": [viewer.id] }));
    app.save_row(&fixture.administrator, edit).await;
    scenario.run_job(report_id).await;

    scenario
        .download_report(&viewer, report_id)
        .await
        .assert_status(200);
}

#[sqlx::test(migrations = false)]
async fn hides_a_report_from_a_member_outside_its_project(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    let viewer = scenario
        .app
        .create_member(&scenario.fixture.organization, VIEWER)
        .await;
    scenario.run_job(report_id).await;

    assert_report_is_hidden(&scenario, &viewer, report_id).await;
}

#[sqlx::test(migrations = false)]
async fn hides_a_report_from_another_organization(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    let outsider = scenario.app.create_organization().await.administrator;
    scenario.run_job(report_id).await;

    assert_report_is_hidden(&scenario, &outsider, report_id).await;
}

#[sqlx::test(migrations = false)]
async fn policy_refuses_an_insert_without_the_permission(pool: PgPool) {
    let (scenario, _) = ReportScenario::with_queued_report(pool).await;
    let tenant = scenario.app.create_tenant(&scenario.fixture.agent);
    let mut transaction = tenant.begin_write().await.unwrap();

    let result = sqlx::query(
        "INSERT INTO report_jobs (project_id, event_id, format, template_id, template_name, filters,
             photo_quality, file_name, record_count, photo_count)
         SELECT project_id, event_id, format, template_id, template_name, filters,
             photo_quality, file_name, record_count, photo_count FROM report_jobs",
    )
    .execute(&mut *transaction)
    .await;

    assert!(
        result
            .unwrap_err()
            .to_string()
            .contains("row-level security")
    );
}

#[sqlx::test(migrations = false)]
async fn policy_refuses_a_retry_that_would_read_as_another_user(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    scenario.fail_job(report_id).await;
    let tenant = scenario.app.create_tenant(&scenario.manager);
    let mut transaction = tenant.begin_write().await.unwrap();

    let result = sqlx::query(
        "UPDATE report_jobs SET status = 'queued', error_code = NULL, requested_by = $1",
    )
    .bind(scenario.fixture.administrator.id)
    .execute(&mut *transaction)
    .await;

    assert!(
        result
            .unwrap_err()
            .to_string()
            .contains("row-level security")
    );
}
