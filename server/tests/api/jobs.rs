use pinproof_server::jobs::{Job, delete_finished_jobs, enqueue_job, run_workers};
use pinproof_server::photos::{CreateVariantsJob, PhotoVariant, get_variant_key};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

/// Returns the storage key of the original that the queued job reads.
async fn enqueue_variants_job(app: &TestApp) -> String {
    let job = CreateVariantsJob {
        org_id: Uuid::new_v4(),
        photo_id: Uuid::new_v4(),
    };
    enqueue_job(&mut app.pool.acquire().await.unwrap(), &job)
        .await
        .unwrap();
    get_variant_key(job.org_id, job.photo_id, PhotoVariant::Original)
}

async fn store_file(app: &TestApp, key: &str, content: Vec<u8>) {
    app.state
        .storage
        .put_bytes(key, content.into())
        .await
        .unwrap();
}

/// Returns the status and attempt count of every job.
async fn list_jobs(app: &TestApp) -> Vec<(String, i32)> {
    sqlx::query_as("SELECT status, attempts FROM apalis.jobs")
        .fetch_all(&app.pool)
        .await
        .unwrap()
}

/// Runs the workers until the only job has `status`, and returns its attempt count.
async fn run_until_status(app: &TestApp, status: &str) -> i32 {
    let mut state = app.state.clone();
    state.shutdown = state.shutdown.child_token();
    let workers = tokio::spawn(run_workers(state.clone()));
    wait_until(async || list_jobs(app).await[0].0 == status).await;
    state.shutdown.cancel();
    workers.await.unwrap().unwrap();
    list_jobs(app).await[0].1
}

#[sqlx::test(migrations = false)]
async fn queues_nothing_when_the_transaction_rolls_back(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let administrator = app.create_organization().await.administrator;
    let mut transaction = app
        .create_tenant(&administrator)
        .begin_write()
        .await
        .unwrap();
    let job = CreateVariantsJob {
        org_id: Uuid::new_v4(),
        photo_id: Uuid::new_v4(),
    };
    enqueue_job(&mut transaction, &job).await.unwrap();

    transaction.rollback().await.unwrap();

    assert_eq!(list_jobs(&app).await, []);
}

#[sqlx::test(migrations = false)]
async fn delays_the_retry_of_a_transient_error(pool: PgPool) {
    let app = TestApp::new(pool).await;
    enqueue_variants_job(&app).await;
    app.execute_sql("UPDATE apalis.jobs SET attempts = 9").await;

    let attempt_count = run_until_status(&app, "Failed").await;

    let delay_minutes: i32 = sqlx::query_scalar(
        "SELECT extract(minute FROM run_at - done_at)::integer FROM apalis.jobs",
    )
    .fetch_one(&app.pool)
    .await
    .unwrap();
    assert_eq!((attempt_count, delay_minutes), (10, 8));
}

#[sqlx::test(migrations = false)]
async fn completes_job_once_a_transient_error_clears(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let key = enqueue_variants_job(&app).await;
    run_until_status(&app, "Failed").await;
    store_file(&app, &key, create_jpeg(8, 8)).await;

    let attempt_count = run_until_status(&app, "Done").await;

    assert!(attempt_count > 1);
}

#[sqlx::test(migrations = false)]
async fn does_not_retry_a_permanent_error(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let key = enqueue_variants_job(&app).await;
    store_file(&app, &key, b"not a JPEG".to_vec()).await;

    let attempt_count = run_until_status(&app, "Killed").await;

    assert_eq!(attempt_count, 1);
}

#[sqlx::test(migrations = false)]
async fn does_not_run_job_whose_attempts_ended_in_crashes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let key = enqueue_variants_job(&app).await;
    store_file(&app, &key, create_jpeg(8, 8)).await;
    sqlx::query("UPDATE apalis.jobs SET attempts = $1")
        .bind(i32::from(CreateVariantsJob::MAX_ATTEMPTS))
        .execute(&app.pool)
        .await
        .unwrap();

    run_until_status(&app, "Killed").await;

    assert_eq!(app.state.storage.list("photos").await.unwrap().len(), 1);
}

#[sqlx::test(migrations = false)]
async fn resumes_job_of_a_killed_worker(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let key = enqueue_variants_job(&app).await;
    store_file(&app, &key, create_jpeg(8, 8)).await;
    app.execute_sql(
        "INSERT INTO apalis.workers (id, worker_type, storage_name, last_seen)
         VALUES ('killed', 'photo_variants', 'PgStorage', now() - interval '16 seconds');
         UPDATE apalis.jobs SET status = 'Running', lock_by = 'killed'",
    )
    .await;

    let attempt_count = run_until_status(&app, "Done").await;

    assert_eq!(attempt_count, 2);
}

#[sqlx::test(migrations = false)]
async fn deletes_only_finished_jobs(pool: PgPool) {
    let app = TestApp::new(pool).await;
    enqueue_variants_job(&app).await;
    app.execute_sql("UPDATE apalis.jobs SET status = 'Done', done_at = now() - interval '2 days'")
        .await;
    enqueue_variants_job(&app).await;

    delete_finished_jobs(&app.pool).await.unwrap();

    assert_eq!(list_jobs(&app).await, [("Pending".to_owned(), 0)]);
}
