use std::fs::File;
use std::path::PathBuf;
use std::time::{Duration, SystemTime};

use pinproof_server::storage::delete_orphaned_files;
use sqlx::PgPool;

use crate::support::*;

/// Returns the path of the stored file.
async fn store_file(app: &TestApp, key: &str, age_hours: u64) -> PathBuf {
    app.state
        .storage
        .put_bytes(key, "content".into())
        .await
        .unwrap();
    let path = app.storage_directory.path().join(key);
    let modified_at = SystemTime::now() - Duration::from_hours(age_hours);
    File::open(&path)
        .unwrap()
        .set_modified(modified_at)
        .unwrap();
    path
}

#[sqlx::test(migrations = false)]
async fn deletes_old_files_that_nothing_references(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let report_path = store_file(&app, "reports/org/abandoned.pdf", 25).await;
    let temporary_path = store_file(&app, "temporary/abandoned", 25).await;

    delete_orphaned_files(&app.state).await.unwrap();

    assert!(!report_path.exists());
    assert!(!temporary_path.exists());
}

#[sqlx::test(migrations = false)]
async fn keeps_recent_files_that_may_yet_be_confirmed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let report_path = store_file(&app, "reports/org/unconfirmed.pdf", 23).await;
    let temporary_path = store_file(&app, "temporary/unfinished", 23).await;

    delete_orphaned_files(&app.state).await.unwrap();

    assert!(report_path.exists());
    assert!(temporary_path.exists());
}

#[sqlx::test(migrations = false)]
async fn keeps_photo_that_has_no_row(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let path = store_file(&app, "photos/org/original/photo.jpg", 1000).await;

    delete_orphaned_files(&app.state).await.unwrap();

    assert!(path.exists());
}

#[sqlx::test(migrations = false)]
async fn keeps_file_of_a_finished_report(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_event_fixture().await;
    let path = store_file(&app, "reports/org/finished.pdf", 1000).await;
    app.execute_sql(
        "INSERT INTO report_jobs (org_id, project_id, event_id, requested_by, format, template_id,
            template_name, filters, photo_quality, status, file_name, file_key, byte_size,
            record_count, photo_count, file_sha256, issuer_name, issued_at)
         SELECT org_id, project_id, id, (SELECT created_by FROM projects), 'pdf', gen_random_uuid(),
            'Standard', '{}', 'print', 'done', 'Report.pdf', 'reports/org/finished.pdf', 7, 1, 0,
            repeat('0', 64), 'Medway', now()
         FROM events",
    )
    .await;

    delete_orphaned_files(&app.state).await.unwrap();

    assert!(path.exists());
}
