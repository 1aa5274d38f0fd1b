use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn records_only_the_changed_fields(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;

    app.save_row(
        &fixture.agent,
        evidence.create_edit(1, json!({ "severity": "high" })),
    )
    .await;

    let changes = app.pull_changes(&fixture.agent).await;
    assert_eq!(
        changes["auditEntries"][1]["diff"],
        json!({ "severity": { "before": null, "after": "high" } })
    );
}

#[sqlx::test(migrations = false)]
async fn records_deletion_and_restoration(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = app.create_evidence(&fixture).await;

    app.save_row(
        &fixture.agent,
        evidence.create_edit(1, json!({ "deleted": true })),
    )
    .await;
    app.save_row(
        &fixture.agent,
        evidence.create_edit(2, json!({ "deleted": false })),
    )
    .await;

    let changes = app.pull_changes(&fixture.agent).await;
    assert_eq!(
        collect_field(&changes["auditEntries"], "action"),
        json!(["create", "delete", "restore"])
    );
}

#[sqlx::test(migrations = false)]
async fn records_nothing_for_an_edit_that_returns_the_server_copy(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id)
        .with_fields(json!({ "lat": 51.507_421_234_567_89, "locationSource": "manual" }));
    let server_copy = app.send_mutation(&fixture.agent, &evidence).await["row"].take();

    app.save_row(&fixture.agent, evidence.create_edit(1, server_copy))
        .await;

    let changes = app.pull_changes(&fixture.agent).await;
    assert_eq!(
        collect_field(&changes["auditEntries"], "action"),
        json!(["create"])
    );
}

#[sqlx::test(migrations = false)]
async fn records_accepted_suggestion_with_the_original_text(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let evidence = TestMutation::new_evidence(fixture.event.id)
        .with_fields(json!({ "aiImproved": true, "aiOriginalText": "um two mil wide" }));

    app.save_row(&fixture.agent, evidence).await;

    let entry = app.pull_changes(&fixture.agent).await["auditEntries"][1].take();
    assert_eq!(entry["action"], "aiAccept");
    assert_eq!(
        entry["diff"],
        json!({ "description": { "before": "um two mil wide", "after": "2 mm wide" } })
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_changes_to_the_audit_trail_even_by_the_owner(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    app.create_evidence(&fixture).await;

    for statement in [
        "UPDATE audit_entries SET diff = '{}'",
        "DELETE FROM audit_entries",
        "TRUNCATE audit_entries",
    ] {
        let error = sqlx::query(statement).execute(&app.pool).await.unwrap_err();

        assert!(
            error.to_string().contains("append-only"),
            "{statement}: {error}"
        );
    }
}
