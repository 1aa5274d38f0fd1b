use pinproof_server::error::ApiError;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::case_table::{Action, Scenario, list_failed_cases};
use crate::support::*;

const ALLOWED: &str = "allowed";
const PERMISSION_DENIED: &str = "permission_denied";

#[sqlx::test(migrations = false)]
async fn api_agrees_with_the_permission_cases(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let failed_cases = list_failed_cases(&app, async |action, scenario| {
        attempt_through_api(&app, action, scenario).await
    })
    .await;

    assert_eq!(failed_cases, Vec::<String>::new());
}

#[sqlx::test(migrations = false)]
async fn policies_agree_with_the_permission_cases(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let failed_cases = list_failed_cases(&app, async |action, scenario| {
        attempt_in_sql(&app, action, scenario).await
    })
    .await;

    assert_eq!(failed_cases, Vec::<String>::new());
}

async fn attempt_through_api(app: &TestApp, action: Action, scenario: &Scenario) -> String {
    let Scenario {
        actor,
        project,
        event,
        evidence,
        photo,
    } = scenario;
    let mutation = match action {
        Action::ReadEvidence => {
            let evidence_ids = collect_field(&app.pull_changes(actor).await["evidence"], "id");
            return describe_access(evidence_ids != json!([]));
        }
        Action::CreateProject => TestMutation::new_project(&[]),
        Action::EditProject => project.create_edit(2, json!({ "name": "Edited" })),
        Action::CreateEvent => TestMutation::new_event(project.id),
        Action::EditEvent => event.create_edit(2, json!({ "title": "Edited" })),
        Action::CreateEvidence => TestMutation::new_evidence(event.id),
        Action::EditEvidence => evidence.create_edit(1, json!({ "title": "Edited" })),
        Action::DeleteEvidence => evidence.create_edit(1, json!({ "deleted": true })),
        Action::RestoreEvidence => evidence.create_edit(1, json!({ "deleted": false })),
        Action::AddPhoto => TestMutation::new_photo(evidence.id, b"file"),
        Action::EditPhoto => photo.create_edit(1, json!({ "caption": "Edited" })),
    };
    let result = app.send_mutation(actor, &mutation).await;
    result["code"].as_str().unwrap_or(ALLOWED).to_owned()
}

async fn attempt_in_sql(app: &TestApp, action: Action, scenario: &Scenario) -> String {
    let Scenario {
        actor,
        project,
        event,
        evidence,
        photo,
    } = scenario;
    let (statement, id) = match action {
        Action::ReadEvidence => ("SELECT FROM evidence WHERE id = $1", evidence.id),
        Action::CreateProject => ("INSERT INTO projects (id, name) VALUES ($1, 'New')", Uuid::new_v4()),
        Action::EditProject => ("UPDATE projects SET name = 'Edited' WHERE id = $1", project.id),
        Action::CreateEvent => (
            "INSERT INTO events (id, project_id, title, start_date)
             VALUES (gen_random_uuid(), $1, 'New', current_date)",
            project.id,
        ),
        Action::EditEvent => ("UPDATE events SET title = 'Edited' WHERE id = $1", event.id),
        Action::CreateEvidence => (
            "INSERT INTO evidence (id, event_id, title, captured_at)
             VALUES (gen_random_uuid(), $1, 'New', now())",
            event.id,
        ),
        Action::EditEvidence => ("UPDATE evidence SET title = 'Edited' WHERE id = $1", evidence.id),
        Action::DeleteEvidence => ("UPDATE evidence SET deleted = true WHERE id = $1", evidence.id),
        Action::RestoreEvidence => ("UPDATE evidence SET deleted = false WHERE id = $1", evidence.id),
        Action::AddPhoto => (
            "INSERT INTO photos (id, evidence_id, width, height, sha256, byte_size, taken_at, capture_source)
             VALUES (gen_random_uuid(), $1, 1, 1, '', 1, now(), 'camera')",
            evidence.id,
        ),
        Action::EditPhoto => ("UPDATE photos SET caption = 'Edited' WHERE id = $1", photo.id),
    };
    let mut transaction = app.create_tenant(actor).begin_write().await.unwrap();
    match sqlx::query(statement)
        .bind(id)
        .execute(&mut *transaction)
        .await
    {
        Ok(result) => describe_access(result.rows_affected() == 1),
        Err(error) => json!(ApiError::from(error).get_code())
            .as_str()
            .unwrap()
            .to_owned(),
    }
}

fn describe_access(is_allowed: bool) -> String {
    if is_allowed {
        ALLOWED
    } else {
        PERMISSION_DENIED
    }
    .to_owned()
}
