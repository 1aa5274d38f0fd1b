//! Reads the permission cases that the app's tests also run, and arranges the rows of each.

use std::collections::HashMap;

use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

const CASES_JSON: &str = include_str!("../../../../test/fixtures/permissionCases.json");

#[derive(Deserialize)]
struct CaseTable {
    profiles: HashMap<String, Vec<String>>,
    cases: Vec<PermissionCase>,
}

/// The fields are in the order of the table's `columns`.
#[derive(Debug, Deserialize)]
pub struct PermissionCase {
    profile: String,
    pub action: Action,
    record: String,
    event: String,
    project: String,
    is_project_member: bool,
    is_same_organization: bool,
    pub expected: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum Action {
    ReadEvidence,
    CreateProject,
    EditProject,
    CreateEvent,
    EditEvent,
    CreateEvidence,
    EditEvidence,
    DeleteEvidence,
    RestoreEvidence,
    AddPhoto,
    EditPhoto,
}

/// The user who acts, and the rows of one case. The project and the event are at version 2.
pub struct Scenario {
    pub actor: TestUser,
    pub project: TestMutation,
    pub event: TestMutation,
    pub evidence: TestMutation,
    pub photo: TestMutation,
}

/// Runs every case in an organization of its own, and describes those whose outcome is unexpected.
pub async fn list_failed_cases(
    app: &TestApp,
    attempt_action: impl AsyncFn(Action, &Scenario) -> String,
) -> Vec<String> {
    let table: CaseTable = serde_json::from_str(CASES_JSON).unwrap();
    let other_organization = app.create_organization().await;
    let mut failed_cases = Vec::new();
    for case in &table.cases {
        let organization = app.create_organization().await;
        let actor_organization = if case.is_same_organization {
            &organization
        } else {
            &other_organization
        };
        let actor = app.create_member(actor_organization, MANAGER).await;
        let scenario = arrange_scenario(app, case, &organization.administrator, actor).await;
        assign_permissions(app, &scenario.actor, &table.profiles[&case.profile]).await;

        let outcome = attempt_action(case.action, &scenario).await;
        if outcome != case.expected {
            failed_cases.push(format!("{case:?} gave {outcome}"));
        }
    }
    failed_cases
}

/// `actor` is still a Manager here, and so can author the record whatever the case's profile.
async fn arrange_scenario(
    app: &TestApp,
    case: &PermissionCase,
    administrator: &TestUser,
    actor: TestUser,
) -> Scenario {
    let member_ids = Vec::from_iter(case.is_project_member.then_some(actor.id));
    let project = TestMutation::new_project(&member_ids);
    let event = TestMutation::new_event(project.id);
    let evidence = TestMutation::new_evidence(event.id)
        .with_fields(json!({ "deleted": case.action == Action::RestoreEvidence }));
    let photo = TestMutation::new_photo(evidence.id, b"file");
    let author = if case.record == "own" {
        &actor
    } else {
        administrator
    };
    let event_edit = event.create_edit(1, json!({ "status": case.event }));
    let project_edit = project.create_edit(1, json!({ "status": case.project }));

    let mutations = [
        project,
        event,
        evidence.clone(),
        photo.clone(),
        event_edit.clone(),
        project_edit.clone(),
    ];
    let body = app
        .send_sync(author, &Value::Null, &mutations)
        .await
        .expect_json(200);
    assert_eq!(
        collect_field(&body["results"], "status"),
        json!([200, 200, 200, 200, 200, 200])
    );
    Scenario {
        actor,
        project: project_edit,
        event: event_edit,
        evidence,
        photo,
    }
}

async fn assign_permissions(app: &TestApp, member: &TestUser, permissions: &[String]) {
    sqlx::query(
        "WITH profile AS (
            INSERT INTO profiles (org_id, name, permissions) VALUES ($1, $2, $3) RETURNING id)
         UPDATE memberships SET profile_id = profile.id FROM profile WHERE user_id = $4",
    )
    .bind(member.org_id)
    .bind(Uuid::new_v4().to_string())
    .bind(permissions)
    .bind(member.id)
    .execute(&app.pool)
    .await
    .unwrap();
}
