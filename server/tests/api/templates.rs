use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{MANAGER, TestApp, TestResponse, TestUser, VIEWER};

/// An organization with its first template.
pub struct Fixture {
    pub app: TestApp,
    pub administrator: TestUser,
    /// Lacks `template.manage`.
    pub manager: TestUser,
    pub template_path: String,
}

impl Fixture {
    pub async fn new(pool: PgPool) -> Self {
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

    pub async fn list_templates(&self) -> Value {
        let request = self.app.get("/templates").with_user(&self.administrator);
        request.await.expect_json(200)
    }

    pub async fn duplicate_template(&self, path: &str) -> Value {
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

pub fn get_template_path(template: &Value) -> String {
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

/// The properties that a request sets.
fn select_editable_properties(template: &Value) -> Value {
    let names = ["name", "primaryColor", "headerText", "footerText", "fields"];
    Value::from_iter(names.map(|name| (name, template[name].clone())))
}

#[sqlx::test(migrations = false)]
async fn lists_the_first_template_to_any_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let viewer = app.create_member(&organization, VIEWER).await;

    let response = app.get("/templates").with_user(&viewer).await;

    let expected_template = json!({
        "name": "Standard",
        "primaryColor": "#7C3AED",
        "headerText": null,
        "footerText": null,
        "fields": [
            "recordNumber", "title", "category", "severity", "photos", "description",
            "coordinates", "author", "capturedAt",
        ],
    });
    let template = &response.expect_json(200)[0];
    assert_eq!(select_editable_properties(template), expected_template);
}

#[sqlx::test(migrations = false)]
async fn refuses_changes_without_permission(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let (app, path) = (&fixture.app, &fixture.template_path);
    let requests = [
        app.post("/templates").with_json(create_request_body()),
        app.put(path).with_json(create_request_body()),
        app.post(format!("{path}/duplicate")),
        app.delete(path),
        app.put(format!("{path}/logo")).with_file(b"logo"),
        app.delete(format!("{path}/logo")),
    ];

    for request in requests {
        let response = request.with_user(&fixture.manager).await;

        response.assert_error(403, "permission_denied");
    }
}

#[sqlx::test(migrations = false)]
async fn filters_a_direct_update_without_permission(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let tenant = fixture.app.create_tenant(&fixture.manager);
    let mut transaction = tenant.begin_write().await.unwrap();

    let query = sqlx::query("UPDATE templates SET name = 'Changed'");
    let result = query.execute(&mut *transaction).await.unwrap();

    assert_eq!(result.rows_affected(), 0);
}

#[sqlx::test(migrations = false)]
async fn hides_the_templates_of_another_organization(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let (app, path) = (&fixture.app, &fixture.template_path);
    let other_administrator = app.create_organization().await.administrator;
    let requests = [
        app.put(path).with_json(create_request_body()),
        app.post(format!("{path}/duplicate")),
        app.delete(path),
        app.delete(format!("{path}/logo")),
    ];

    for request in requests {
        let response = request.with_user(&other_administrator).await;

        response.assert_error(404, "not_found");
    }
}

#[sqlx::test(migrations = false)]
async fn rejects_invalid_properties(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let cases = [
        ("name", "  ".to_owned(), "required"),
        ("name", "é".repeat(121), "too_long"),
        ("headerText", "x".repeat(121), "too_long"),
        ("footerText", "x".repeat(121), "too_long"),
        ("primaryColor", "blue".to_owned(), "invalid"),
        ("primaryColor", "#12345G".to_owned(), "invalid"),
        ("primaryColor", "#1234".to_owned(), "invalid"),
    ];

    for (property, value, expected_code) in cases {
        let response = fixture.create_template(property, value).await;

        response.assert_field_error(property, expected_code);
    }
}

#[sqlx::test(migrations = false)]
async fn rejects_fields_that_omit_a_required_one_or_repeat_one(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let field_lists = [
        json!(["author", "capturedAt"]),
        json!(["coordinates", "capturedAt"]),
        json!(["coordinates", "author"]),
        json!(["title", "coordinates", "author", "capturedAt", "title"]),
    ];

    for fields in field_lists {
        let response = fixture.create_template("fields", fields).await;

        response.assert_field_error("fields", "invalid");
    }
}

#[sqlx::test(migrations = false)]
async fn normalizes_a_color_as_people_type_it(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    for color in ["#11AAFF", "11AAFF", "#11aaff", " 11aAfF ", "#1AF", "1af"] {
        let response = fixture.create_template("primaryColor", color).await;

        assert_eq!(response.expect_json(200)["primaryColor"], "#11AAFF");
    }
}

#[sqlx::test(migrations = false)]
async fn joins_the_lines_of_a_pasted_footer(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let response = fixture
        .create_template("footerText", "Acme\r\nLeeds\n")
        .await;

    assert_eq!(response.expect_json(200)["footerText"], "Acme Leeds");
}

#[sqlx::test(migrations = false)]
async fn lists_a_new_template_after_the_default(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let response = fixture.create_template("name", " Client blue ").await;

    let template = response.expect_json(200);
    assert_eq!(select_editable_properties(&template), create_request_body());
    assert_eq!(fixture.list_templates().await[1], template);
}

#[sqlx::test(migrations = false)]
async fn updates_a_template(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let request = fixture.app.put(&fixture.template_path);
    let request = request.with_user(&fixture.administrator);
    let response = request.with_json(create_request_body()).await;

    response.assert_status(200);
    let template = &fixture.list_templates().await[0];
    assert_eq!(select_editable_properties(template), create_request_body());
}

#[sqlx::test(migrations = false)]
async fn numbers_each_duplicate(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let first_copy = fixture.duplicate_template(&fixture.template_path).await;
    let second_copy = fixture.duplicate_template(&fixture.template_path).await;

    assert_eq!(first_copy["name"], "Standard (2)");
    assert_eq!(second_copy["name"], "Standard (3)");
}

#[sqlx::test(migrations = false)]
async fn keeps_the_name_of_a_duplicate_within_the_limit(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let original = fixture.create_template("name", "é".repeat(120)).await;

    let path = get_template_path(&original.expect_json(200));
    let copy = fixture.duplicate_template(&path).await;

    assert_eq!(copy["name"], format!("{} (2)", "é".repeat(116)));
}

#[sqlx::test(migrations = false)]
async fn reports_a_missing_template(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let path = format!("/templates/{}", Uuid::new_v4());
    let response = fixture.delete_template(&path).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn deletes_a_template(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let copy = fixture.duplicate_template(&fixture.template_path).await;

    let response = fixture.delete_template(&fixture.template_path).await;

    response.assert_status(204);
    assert_eq!(fixture.list_templates().await, json!([copy]));
}

#[sqlx::test(migrations = false)]
async fn keeps_the_last_template(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    let response = fixture.delete_template(&fixture.template_path).await;

    assert_eq!(response.expect_json(422)["limit"]["name"], "min_templates");
    assert_eq!(fixture.list_templates().await[0]["name"], "Standard");
}
