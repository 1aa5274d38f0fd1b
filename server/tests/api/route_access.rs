//! Checks every operation in the OpenAPI document, so a new route is covered without a new test.

use axum::http::Method;
use pinproof_server::router::create_openapi;
use regex::Regex;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

/// In the document's order. `/live` takes its token in the first WebSocket message.
const PUBLIC_OPERATIONS: [&str; 10] = [
    "POST /auth/magic",
    "POST /auth/magic/redeem",
    "POST /auth/password",
    "POST /auth/refresh",
    "GET /health",
    "GET /live",
    "GET /open/join",
    "GET /open/sign-in",
    "GET /ready",
    "GET /verify/{id}",
];

struct Operation {
    method: Method,
    path: String,
    definition: Value,
}

impl Operation {
    fn get_name(&self) -> String {
        format!("{} {}", self.method, self.path)
    }

    /// Fills each path parameter with a random id.
    fn create_request(&self, app: &TestApp) -> TestRequest {
        let parameter = Regex::new(r"\{\w+\}").unwrap();
        let path = parameter.replace_all(&self.path, Uuid::new_v4().to_string());
        app.create_request(self.method.clone(), path)
    }

    fn takes_tenant_header(&self) -> bool {
        let mut parameters = self.definition["parameters"]
            .as_array()
            .into_iter()
            .flatten();
        parameters.any(|parameter| parameter["name"] == "X-Org-Id")
    }
}

fn list_operations() -> Vec<Operation> {
    let document = serde_json::to_value(create_openapi()).unwrap();
    let mut operations = Vec::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        for (method, definition) in methods.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                definition: definition.clone(),
            });
        }
    }
    operations
}

#[sqlx::test(migrations = false)]
async fn requires_authentication_on_every_route_that_is_not_public(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let operations = list_operations()
        .into_iter()
        .filter(|operation| !PUBLIC_OPERATIONS.contains(&operation.get_name().as_str()));

    for operation in operations {
        let response = operation.create_request(&app).await;

        assert_eq!(response.status, 401, "{}", operation.get_name());
    }
}

#[test]
fn documents_only_public_routes_as_public() {
    let public_names: Vec<_> = list_operations()
        .iter()
        .filter(|operation| operation.definition["security"] == json!([{}]))
        .map(Operation::get_name)
        .collect();

    assert_eq!(public_names, PUBLIC_OPERATIONS);
}

#[sqlx::test(migrations = false)]
async fn requires_membership_on_every_tenant_route_without_body(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let outsider = app
        .create_organization()
        .await
        .administrator
        .select_organization(organization.id);
    let operations = list_operations().into_iter().filter(|operation| {
        operation.takes_tenant_header() && operation.definition["requestBody"].is_null()
    });

    for operation in operations {
        let response = operation.create_request(&app).with_user(&outsider).await;

        assert_eq!(
            response.parse_json()["code"],
            "membership_required",
            "{}",
            operation.get_name()
        );
    }
}
