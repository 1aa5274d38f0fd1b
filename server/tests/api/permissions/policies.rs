//! Organization isolation, and the PostgreSQL behaviours that the policies are designed around.

use pinproof_server::auth::Tenant;
use serde_json::{Value, json};
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::support::*;

const FOREIGN_KEY_VIOLATION: &str = "23503";
const INSUFFICIENT_PRIVILEGE: &str = "42501";

/// `create_photo` leaves a row in each of these tables.
async fn count_readable_rows(tenant: &Tenant) -> i64 {
    let mut transaction = tenant.begin_read().await.unwrap();
    sqlx::query_scalar(
        "SELECT count(*) FROM (
            SELECT FROM projects UNION ALL SELECT FROM events UNION ALL SELECT FROM evidence
            UNION ALL SELECT FROM photos UNION ALL SELECT FROM audit_entries
            UNION ALL SELECT FROM mutation_results) AS readable",
    )
    .fetch_one(&mut *transaction)
    .await
    .unwrap()
}

/// Returns the number of affected rows, or the SQLSTATE of the error.
async fn execute_as(app: &TestApp, member: &TestUser, statement: &str) -> Result<u64, String> {
    let mut transaction = app.create_tenant(member).begin_write().await.unwrap();
    let result = sqlx::query(AssertSqlSafe(statement))
        .execute(&mut *transaction)
        .await;
    result
        .map(|result| result.rows_affected())
        .map_err(get_sqlstate)
}

fn get_sqlstate(error: sqlx::Error) -> String {
    error
        .as_database_error()
        .unwrap()
        .code()
        .unwrap()
        .into_owned()
}

#[sqlx::test(migrations = false)]
async fn hides_rows_from_another_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.create_photo(&fixture, b"file").await;
    let outsider = app.create_organization().await.administrator;

    let row_count = count_readable_rows(&app.create_tenant(&outsider)).await;

    assert_eq!(row_count, 0);
}

/// The other tests connect as the role in `DATABASE_URL`, which in CI is a plain owner.
#[sqlx::test(migrations = false)]
#[ignore = "needs TEST_SUPERUSER_DATABASE_URL"]
async fn hides_rows_from_another_organization_with_superuser(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let url = std::env::var("TEST_SUPERUSER_DATABASE_URL").unwrap();
    app.create_photo(&fixture, b"file").await;
    let outsider = app.create_organization().await;
    let options = url
        .parse::<PgConnectOptions>()
        .unwrap()
        .database(app.pool.connect_options().get_database().unwrap());
    let superuser_pool = PgPool::connect_with(options).await.unwrap();
    let tenant = Tenant::new(
        superuser_pool.clone(),
        outsider.administrator.id,
        outsider.id,
    );

    let row_count = count_readable_rows(&tenant).await;

    superuser_pool.close().await;
    assert_eq!(row_count, 0);
}

#[sqlx::test(migrations = false)]
async fn lists_no_changes_of_another_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let outsider = app.create_organization().await.administrator;
    let statement = format!(
        "SELECT FROM list_changes('{{{}}}', '{{0}}', 10)",
        fixture.project.id
    );

    let row_count = execute_as(&app, &outsider, &statement).await;

    assert_eq!(row_count, Ok(0));
}

#[sqlx::test(migrations = false)]
async fn refuses_create_with_the_id_of_another_organizations_row(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    let other_fixture = app.create_event_fixture().await;
    let mutations = [
        fixture.project.create_edit(0, json!({})),
        evidence.create_edit(0, json!({ "eventId": other_fixture.event.id })),
    ];

    let body = app
        .send_sync(&other_fixture.administrator, &Value::Null, &mutations)
        .await
        .expect_json(403);

    assert_eq!(collect_field(&body["results"], "row"), json!([null, null]));
}

#[sqlx::test(migrations = false)]
async fn refuses_confirming_an_upload_in_another_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo = app.create_photo(&fixture, b"file").await;
    let outsider = app.create_organization().await.administrator;
    let statement = format!("SELECT WHERE confirm_photo_upload('{}', 1, 1, 1)", photo.id);

    let row_count = execute_as(&app, &outsider, &statement).await;

    assert_eq!(row_count, Ok(0));
}

#[sqlx::test(migrations = false)]
async fn evaluates_visible_projects_once_per_statement(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let mut transaction = app
        .create_tenant(&fixture.agent)
        .begin_read()
        .await
        .unwrap();

    let plan: Vec<String> = sqlx::query_scalar("EXPLAIN SELECT FROM evidence")
        .fetch_all(&mut *transaction)
        .await
        .unwrap();

    assert!(plan.concat().contains("hashed SubPlan"), "plan: {plan:?}");
}

#[sqlx::test(migrations = false)]
async fn returns_new_project_to_its_creator(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let statement = "INSERT INTO projects (id, name) VALUES (gen_random_uuid(), 'New') RETURNING *";

    let row_count = execute_as(&app, &fixture.administrator, statement).await;

    assert_eq!(row_count, Ok(1));
}

#[sqlx::test(migrations = false)]
async fn reports_update_that_matches_no_row_as_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let edit = TestMutation::new_evidence(fixture.event.id).create_edit(1, json!({}));

    let result = app.send_mutation(&fixture.administrator, &edit).await;

    assert_eq!(result["code"], "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn refuses_audit_entry_whose_project_differs_from_its_record(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    let statement = format!(
        "INSERT INTO audit_entries (project_id, evidence_id, action) VALUES ('{}', '{}', 'aiAccept')",
        Uuid::new_v4(),
        evidence.id
    );

    let result = execute_as(&app, &fixture.agent, &statement).await;

    assert_eq!(result.unwrap_err(), FOREIGN_KEY_VIOLATION);
}

#[sqlx::test(migrations = false)]
async fn refuses_child_row_of_a_parent_in_another_organization(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.create_photo(&fixture, b"file").await;
    let other_organization = app.create_organization().await;

    let result = sqlx::query("UPDATE photos SET org_id = $1")
        .bind(other_organization.id)
        .execute(&app.pool)
        .await;

    assert_eq!(get_sqlstate(result.unwrap_err()), FOREIGN_KEY_VIOLATION);
}

#[sqlx::test(migrations = false)]
async fn refuses_edit_that_accompanies_a_permitted_delete(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    let deleter = app
        .create_member_with_permissions(
            &fixture.organization,
            &["project.manage", "evidence.delete"],
        )
        .await;
    let edit = evidence.create_edit(1, json!({ "deleted": true, "title": "Edited" }));

    let result = app.send_mutation(&deleter, &edit).await;

    assert_eq!(result["code"], "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn refuses_writes_that_only_the_database_may_make(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.create_photo(&fixture, b"file").await;
    let statements = [
        "UPDATE evidence SET author_id = get_current_user_id()",
        "UPDATE evidence SET event_id = event_id",
        "UPDATE evidence SET record_number = 9",
        "UPDATE evidence SET version = 9",
        "UPDATE evidence SET captured_at = now()",
        "UPDATE evidence SET lat = 0, location_source = 'manual'",
        "UPDATE evidence SET previous_evidence_id = id",
        "UPDATE evidence SET finding_id = id",
        "UPDATE evidence SET inspection_order = 9",
        "UPDATE evidence SET is_location_mocked = false",
        "UPDATE events SET previous_event_id = id",
        "UPDATE photos SET is_location_mocked = false",
        "UPDATE photos SET sha256 = ''",
        "UPDATE photos SET uploaded_at = now()",
        "DELETE FROM evidence",
        "INSERT INTO audit_entries (project_id, evidence_id, action)
         SELECT project_id, id, 'edit' FROM evidence",
    ];

    for statement in statements {
        let result = execute_as(&app, &fixture.administrator, statement).await;

        assert_eq!(
            result,
            Err(INSUFFICIENT_PRIVILEGE.to_owned()),
            "{statement}"
        );
    }
}
