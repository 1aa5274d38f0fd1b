use pinproof_server::jobs::run_workers;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::ReportScenario;
use crate::support::{create_jpeg, wait_until, wait_until_blocked};

/// Runs the real workers until the report has `status`, and returns the report.
async fn run_workers_until(scenario: &ReportScenario, report_id: Uuid, status: &str) -> Value {
    let mut state = scenario.app.state.clone();
    state.shutdown = state.shutdown.child_token();
    let workers = tokio::spawn(run_workers(state.clone()));
    wait_until(async || scenario.get_report(report_id).await["status"] == status).await;
    state.shutdown.cancel();
    workers.await.unwrap().unwrap();
    scenario.get_report(report_id).await
}

#[sqlx::test(migrations = false)]
async fn worker_completes_a_queued_report(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;

    let report = run_workers_until(&scenario, report_id, "done").await;

    assert_eq!(report["progress"], 1.0);
    assert_eq!(report["recordCount"], 1);
}

#[sqlx::test(migrations = false)]
async fn fails_without_a_file_when_every_attempt_fails(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let record = scenario.add_record(json!({})).await;
    scenario
        .sync_photo_metadata(&record, &create_jpeg(64, 48), json!({}))
        .await;
    let claim_missing_file = "UPDATE photos SET uploaded_at = now(), has_variants = true";
    scenario.app.execute_sql(claim_missing_file).await;
    let report_id = scenario.queue_report(json!({})).await;

    let report = run_workers_until(&scenario, report_id, "failed").await;

    assert_eq!(report["errorCode"], "internal_error");
    let storage = &scenario.app.state.storage;
    assert_eq!(storage.list("reports").await.unwrap().len(), 0);
    assert_eq!(storage.list("temporary").await.unwrap().len(), 0);
}

#[sqlx::test(migrations = false)]
async fn completes_a_report_whose_worker_was_killed(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    scenario
        .app
        .execute_sql("UPDATE report_jobs SET status = 'running', progress = 0.6")
        .await;

    assert_eq!(scenario.run_job(report_id).await["status"], "done");
}

#[sqlx::test(migrations = false)]
async fn leaves_a_finished_report_unchanged_when_its_job_repeats(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    let expected_report = scenario.run_job(report_id).await;
    scenario.add_record(json!({})).await;

    scenario.run_job(report_id).await;
    scenario.fail_job(report_id).await;

    assert_eq!(scenario.get_report(report_id).await, expected_report);
}

#[sqlx::test(migrations = false)]
async fn fails_when_the_requester_has_been_removed(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    scenario.app.remove_member(&scenario.manager).await;

    assert_eq!(
        scenario.run_job(report_id).await["errorCode"],
        "permission_denied"
    );
}

#[sqlx::test(migrations = false)]
async fn fails_when_the_records_have_been_deleted(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let record = scenario.add_record(json!({})).await;
    let report_id = scenario.queue_report(json!({})).await;
    let deletion = record.create_edit(1, json!({ "deleted": true }));
    scenario
        .app
        .save_row(&scenario.fixture.agent, deletion)
        .await;

    assert_eq!(
        scenario.run_job(report_id).await["errorCode"],
        "empty_report"
    );
}

#[sqlx::test(migrations = false)]
async fn fails_when_the_template_has_been_deleted(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    scenario
        .app
        .execute_sql("UPDATE report_jobs SET template_id = gen_random_uuid()")
        .await;

    assert_eq!(
        scenario.run_job(report_id).await["errorCode"],
        "template_deleted"
    );
}

#[sqlx::test(migrations = false)]
async fn retries_a_failed_report_as_the_user_who_retries(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    let administrator = &scenario.fixture.administrator;
    scenario.app.remove_member(&scenario.manager).await;
    run_workers_until(&scenario, report_id, "failed").await;

    scenario
        .retry_report(administrator, report_id)
        .await
        .assert_status(200);

    let report = run_workers_until(&scenario, report_id, "done").await;
    assert_eq!(report["requestedBy"], json!(administrator.id));
}

#[sqlx::test(migrations = false)]
async fn ignores_the_retry_of_a_finished_report(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    let expected_report = scenario.run_job(report_id).await;

    let response = scenario.retry_report(&scenario.manager, report_id).await;

    assert_eq!(response.expect_json(200), expected_report);
}

#[sqlx::test(migrations = false)]
async fn omits_a_record_that_commits_while_the_report_loads(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool.clone()).await;
    // The loader reads the template after the event and before the records.
    let mut lock_holder = pool.begin().await.unwrap();
    let lock = sqlx::query("LOCK TABLE templates");
    lock.execute(&mut *lock_holder).await.unwrap();

    let (report, ()) = tokio::join!(scenario.run_job(report_id), async {
        wait_until_blocked(&pool).await;
        scenario.add_record(json!({})).await;
        lock_holder.commit().await.unwrap();
    });

    assert_eq!(report["status"], "done");
    assert_eq!(report["recordCount"], 1);
}
