use pinproof_server::sync::delete_expired_mutation_results;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn applies_each_resent_mutation_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id);
    let mutations = [
        evidence.clone(),
        TestMutation::new_photo(evidence.id, b"file"),
        evidence.create_edit(1, json!({ "title": "Edited" })),
        evidence.create_edit(2, json!({ "title": "Edited", "deleted": true })),
    ];
    let first_body = app
        .send_sync(&fixture.agent, &Value::Null, &mutations)
        .await
        .expect_json(200);

    let body = app
        .send_sync(&fixture.agent, &Value::Null, &mutations)
        .await
        .expect_json(200);

    assert_eq!(body["results"], first_body["results"]);
    assert_eq!(
        collect_field(&body["changes"]["auditEntries"], "action"),
        json!(["create", "create", "edit", "delete"])
    );
}

#[sqlx::test(migrations = false)]
async fn applies_concurrent_duplicates_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id);

    let (first_result, second_result) = tokio::join!(
        app.send_mutation(&fixture.agent, &evidence),
        app.send_mutation(&fixture.agent, &evidence),
    );

    assert_eq!(first_result["status"], 200);
    assert_eq!(first_result, second_result);
}

#[sqlx::test(migrations = false)]
async fn replays_the_version_that_the_mutation_produced(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    app.save_row(
        &fixture.administrator,
        evidence.create_edit(1, json!({ "title": "Newer" })),
    )
    .await;

    let result = app.send_mutation(&fixture.agent, &evidence).await;

    assert_eq!(result["row"]["version"], 1);
}

#[sqlx::test(migrations = false)]
async fn replays_result_after_event_closes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    app.close_event(&fixture).await;

    let result = app.send_mutation(&fixture.agent, &evidence).await;

    assert_eq!(result["status"], 200);
}

#[sqlx::test(migrations = false)]
async fn does_not_replay_result_to_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;
    let viewer = app.create_member(&fixture.organization, VIEWER).await;

    let result = app.send_mutation(&viewer, &evidence).await;

    assert_eq!(result["code"], "permission_denied");
    assert_eq!(result["row"], Value::Null);
}

#[sqlx::test(migrations = false)]
async fn keeps_results_for_180_days(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.execute_sql(
        "UPDATE mutation_results
         SET created_at = now() - interval '1 day' * CASE entity WHEN 'project' THEN 179 ELSE 181 END",
    )
    .await;
    delete_expired_mutation_results(&app.pool).await.unwrap();

    let response = app
        .send_sync(
            &fixture.administrator,
            &Value::Null,
            &[fixture.project, fixture.event],
        )
        .await;

    assert_eq!(
        collect_field(&response.expect_json(200)["results"], "status"),
        json!([200, 409])
    );
}
