//! Data that an earlier release stored is whole after the later migrations.

use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn delivers_rows_stored_at_migration_9(pool: PgPool) {
    sqlx::migrate!().run_to(9, &pool).await.unwrap();
    let data_sql = include_str!("schema_9_data.sql");
    sqlx::raw_sql(data_sql).execute(&pool).await.unwrap();
    let (user_id, email, org_id): (Uuid, String, Uuid) = sqlx::query_as(
        "SELECT user_id, email, org_id FROM memberships JOIN users ON users.id = user_id",
    )
    .fetch_one(&pool)
    .await
    .unwrap();

    let app = TestApp::new(pool).await;
    let user = app.create_user_session(user_id, email).await;
    let changes = app.pull_changes(&user.select_organization(org_id)).await;

    assert_eq!(
        [
            collect_field(&changes["projects"], "name"),
            collect_field(&changes["events"], "title"),
            collect_field(&changes["evidence"], "title"),
            collect_field(&changes["photos"], "caption"),
            collect_field(&changes["auditEntries"], "action"),
        ],
        [
            json!(["Harbour"]),
            json!(["Quay survey"]),
            json!(["Loose bollard"]),
            json!(["Base plate"]),
            json!(["create", "create"]),
        ]
    );
}
