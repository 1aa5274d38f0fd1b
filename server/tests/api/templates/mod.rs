mod access;
mod editing;
mod logos;

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{MANAGER, TestApp, TestResponse, TestUser};

/// An organization with its first template.
struct TemplateScenario {
    app: TestApp,
    administrator: TestUser,
    /// Lacks `template.manage`.
    manager: TestUser,
    template_path: String,
}

impl TemplateScenario {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let organization = app.create_organization().await;
        let manager = app.create_member(&organization, MANAGER).await;
        let templates = app.get("/templates").with_user(&manager).await;
        Self {
            template_path: get_template_path(&templates.expect_json(200)[0]),
            administrator: organization.administrator,
            manager,
            app,
        }
    }

    async fn list_templates(&self) -> Value {
        let request = self.app.get("/templates").with_user(&self.administrator);
        request.await.expect_json(200)
    }

    async fn duplicate_template(&self, path: &str) -> Value {
        let request = self.app.post(format!("{path}/duplicate"));
        let response = request.with_user(&self.administrator).await;
        response.expect_json(200)
    }

    /// Posts a valid template with one property replaced.
    async fn create_template(&self, property: &str, value: impl Into<Value>) -> TestResponse {
        let mut body = create_request_body();
        body[property] = value.into();
        let request = self.app.post("/templates").with_user(&self.administrator);
        request.with_json(body).await
    }

    async fn delete_template(&self, path: &str) -> TestResponse {
        self.app.delete(path).with_user(&self.administrator).await
    }
}

fn get_template_path(template: &Value) -> String {
    format!("/templates/{}", template["id"].as_str().unwrap())
}

fn create_request_body() -> Value {
    json!({
        "name": "Client blue",
        "primaryColor": "#1E40AF",
        "headerText": "R&D survey",
        "footerText": null,
        "fields": ["capturedAt", "title", "author", "coordinates"],
    })
}
