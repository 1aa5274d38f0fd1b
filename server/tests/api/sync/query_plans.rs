//! The work that a page of changes costs, counted by PostgreSQL's statistics.

use serde_json::Value;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{PgConnection, PgPool};

use crate::support::*;

async fn count_index_reads(connection: &mut PgConnection, table_name: &str) -> i64 {
    sqlx::query_scalar(
        "SELECT sum(pg_stat_get_xact_tuples_returned(indexrelid))::bigint
         FROM pg_index WHERE indrelid = $1::regclass",
    )
    .bind(table_name)
    .fetch_one(connection)
    .await
    .unwrap()
}

/// Returns how many index entries of `table_name` are read to list 50 of 402 undelivered changes.
async fn count_index_reads_for_page(pool: PgPool, table_name: &str) -> i64 {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let mutations = [fixture.event.id; 200].map(TestMutation::new_evidence);
    let response = app
        .send_sync(&fixture.agent, &Value::Null, &mutations)
        .await;
    response.assert_status(200);
    let tenant = app.create_tenant(&fixture.agent);
    let mut transaction = tenant.begin_snapshot().await.unwrap();

    let initial_count = count_index_reads(&mut transaction, table_name).await;
    sqlx::query("SELECT FROM list_changes(ARRAY[$1], '{0}', 50)")
        .bind(fixture.project.id)
        .execute(&mut *transaction)
        .await
        .unwrap();
    count_index_reads(&mut transaction, table_name).await - initial_count
}

#[sqlx::test(migrations = false)]
async fn reads_no_more_records_than_a_page_holds(pool: PgPool) {
    let read_count = count_index_reads_for_page(pool, "evidence").await;

    assert!((1..=50).contains(&read_count), "read_count {read_count}");
}

#[sqlx::test(migrations = false)]
async fn does_not_check_membership_for_each_change(pool: PgPool) {
    let read_count = count_index_reads_for_page(pool, "memberships").await;

    assert!((1..10).contains(&read_count), "read_count {read_count}");
}

#[sqlx::test(migrations = false)]
async fn reuses_plans_of_range_queries(
    pool_options: PgPoolOptions,
    connect_options: PgConnectOptions,
) {
    let pool_options = pool_options.max_connections(1);
    let app = TestApp::new(pool_options.connect_with(connect_options).await.unwrap()).await;
    let fixture = app.create_event_fixture().await;

    app.create_evidence(&fixture).await;

    let custom_plan_counts: Vec<i64> = sqlx::query_scalar(
        "SELECT custom_plans FROM pg_prepared_statements WHERE statement LIKE $1",
    )
    .bind("%) AS changed")
    .fetch_all(&app.pool)
    .await
    .unwrap();
    assert_eq!(custom_plan_counts, [0, 0, 0]);
}
