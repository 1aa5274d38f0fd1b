//! The account policies, exercised in SQL without the checks of any handler.

use pinproof_server::database::Transaction;
use pinproof_server::error::{ApiError, ErrorCode};
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::support::*;

async fn list_names(pool: &PgPool, sql: &'static str) -> Vec<String> {
    sqlx::query_scalar(sql).fetch_all(pool).await.unwrap()
}

/// Runs `sql` as `member`, and returns the number of rows that it affected or its error code.
async fn execute_as(app: &TestApp, member: &TestUser, sql: &str) -> Result<u64, ErrorCode> {
    let mut transaction = app.create_tenant(member).begin_write().await.unwrap();
    let result = sqlx::query(AssertSqlSafe(sql))
        .execute(&mut *transaction)
        .await;
    result
        .map(|result| result.rows_affected())
        .map_err(|error| ApiError::from(error).get_code())
}

/// Returns the readable tables in which the transaction sees a row of the organization.
async fn list_tables_with_visible_rows(mut transaction: Transaction, org_id: Uuid) -> Vec<String> {
    sqlx::query_scalar(
        "SELECT table_name::text FROM information_schema.columns
         WHERE table_schema = 'public' AND column_name = 'org_id'
             AND xpath_exists('//row', query_to_xml(
                 format('SELECT org_id FROM %I WHERE org_id = %L', table_name, $1), false, false, ''))
         ORDER BY table_name",
    )
    .bind(org_id).fetch_all(&mut *transaction).await.unwrap()
}

#[sqlx::test(migrations = false)]
async fn enables_row_level_security_on_every_table(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let table_names = list_names(
        &app.pool,
        "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity",
    )
    .await;

    assert_eq!(table_names, ["_sqlx_migrations"]);
}

#[sqlx::test(migrations = false)]
async fn forces_row_level_security_on_no_table(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let table_names = list_names(
        &app.pool,
        "SELECT relname::text FROM pg_class WHERE relforcerowsecurity",
    )
    .await;

    assert_eq!(table_names, [""; 0]);
}

#[sqlx::test(migrations = false)]
async fn fixes_search_path_of_every_security_definer_function(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let function_names = list_names(
        &app.pool,
        "SELECT proname::text FROM pg_proc
         WHERE pronamespace = 'public'::regnamespace AND prosecdef
             AND coalesce(proconfig::text, '') NOT LIKE '%search_path=%'",
    )
    .await;

    assert_eq!(function_names, [""; 0]);
}

#[sqlx::test(migrations = false)]
async fn hides_every_table_from_member_of_another_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.create_evidence(&fixture).await;
    let outsider = app.create_organization().await.administrator;
    let member_transaction = app
        .create_tenant(&fixture.administrator)
        .begin_read()
        .await
        .unwrap();
    let outsider_transaction = app.create_tenant(&outsider).begin_read().await.unwrap();

    let org_id = fixture.organization.id;
    let member_tables = list_tables_with_visible_rows(member_transaction, org_id).await;
    let outsider_tables = list_tables_with_visible_rows(outsider_transaction, org_id).await;

    assert!(member_tables.contains(&"evidence".to_owned()));
    assert_eq!(outsider_tables, [""; 0]);
}

#[sqlx::test(migrations = false)]
async fn hides_every_table_from_member_who_is_removed_during_transaction(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.create_evidence(&fixture).await;
    let transaction = app
        .create_tenant(&fixture.agent)
        .begin_read()
        .await
        .unwrap();

    app.remove_member(&fixture.agent).await;

    let table_names = list_tables_with_visible_rows(transaction, fixture.organization.id).await;
    assert_eq!(table_names, [""; 0]);
}

#[sqlx::test(migrations = false)]
async fn shows_only_own_organization_and_its_users(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    app.create_organization().await;

    assert_eq!(
        execute_as(
            &app,
            &organization.administrator,
            "SELECT id FROM organizations"
        )
        .await,
        Ok(1)
    );
    assert_eq!(
        execute_as(&app, &organization.administrator, "SELECT id FROM users").await,
        Ok(1)
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_insert_into_another_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let other_org_id = app.create_organization().await.id;

    let sql = format!(
        "INSERT INTO profiles (org_id, name, permissions) VALUES ('{other_org_id}', 'x', '{{}}')"
    );
    let result = execute_as(&app, &organization.administrator, &sql).await;

    assert_eq!(result, Err(ErrorCode::PermissionDenied));
}

#[sqlx::test(migrations = false)]
async fn updates_no_row_without_permission(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let manager = app.create_member(&organization, MANAGER).await;

    for sql in [
        "UPDATE organizations SET name = 'x'",
        "UPDATE profiles SET permissions = '{}'",
        "UPDATE memberships SET status = 'removed'",
        "DELETE FROM profiles",
    ] {
        assert_eq!(execute_as(&app, &manager, sql).await, Ok(0), "{sql}");
    }
}

#[sqlx::test(migrations = false)]
async fn denies_credentials_and_immutable_rows_to_administrator(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;

    for sql in [
        "SELECT password_hash FROM users",
        "SELECT FROM sessions",
        "SELECT FROM magic_links",
        "UPDATE memberships SET user_id = NULL",
        "UPDATE organization_counters SET change_sequence = 0",
        "UPDATE terms_versions SET body = ''",
        "DELETE FROM terms_acceptances",
    ] {
        let result = execute_as(&app, &organization.administrator, sql).await;
        assert_eq!(result, Err(ErrorCode::PermissionDenied), "{sql}");
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_to_reactivate_member_without_invite(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    app.remove_member(&app.create_member(&organization, VIEWER).await)
        .await;

    let sql = "UPDATE memberships SET status = 'active' WHERE status = 'removed'";
    let result = execute_as(&app, &organization.administrator, sql).await;

    assert_eq!(result, Ok(0));
}

#[sqlx::test(migrations = false)]
async fn keeps_last_administrator_even_for_table_owner(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_organization().await;

    let error = sqlx::query("DELETE FROM memberships")
        .execute(&app.pool)
        .await
        .unwrap_err();

    assert_eq!(
        ApiError::from(error).get_code(),
        ErrorCode::LastAdministrator
    );
}

#[sqlx::test(migrations = false)]
async fn leaves_no_role_or_user_on_connection_after_refused_transaction(
    pool_options: sqlx::postgres::PgPoolOptions,
    connect_options: sqlx::postgres::PgConnectOptions,
) {
    let pool = pool_options
        .max_connections(1)
        .connect_with(connect_options)
        .await
        .unwrap();
    let app = TestApp::new(pool).await;
    let outsider = app
        .create_user("Ana")
        .await
        .select_organization(Uuid::new_v4());

    app.get("/members")
        .with_user(&outsider)
        .await
        .assert_error(403, "membership_required");

    let connection_state: (bool, Option<Uuid>) =
        sqlx::query_as("SELECT current_user = session_user, get_current_user_id()")
            .fetch_one(&app.pool)
            .await
            .unwrap();
    assert_eq!(connection_state, (true, None));
}
