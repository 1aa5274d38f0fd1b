use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{TemplateScenario, create_request_body, get_template_path};
use crate::support::{TestApp, VIEWER};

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
async fn rejects_invalid_properties(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;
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
        let response = scenario.create_template(property, value).await;

        response.assert_field_error(property, expected_code);
    }
}

#[sqlx::test(migrations = false)]
async fn rejects_fields_that_omit_a_required_one_or_repeat_one(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;
    let field_lists = [
        json!(["author", "capturedAt"]),
        json!(["coordinates", "capturedAt"]),
        json!(["coordinates", "author"]),
        json!(["title", "coordinates", "author", "capturedAt", "title"]),
    ];

    for fields in field_lists {
        let response = scenario.create_template("fields", fields).await;

        response.assert_field_error("fields", "invalid");
    }
}

#[sqlx::test(migrations = false)]
async fn normalizes_a_color_as_people_type_it(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;

    for color in ["#11AAFF", "11AAFF", "#11aaff", " 11aAfF ", "#1AF", "1af"] {
        let response = scenario.create_template("primaryColor", color).await;

        assert_eq!(response.expect_json(200)["primaryColor"], "#11AAFF");
    }
}

#[sqlx::test(migrations = false)]
async fn joins_the_lines_of_a_pasted_footer(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;

    let response = scenario
        .create_template("footerText", "Acme\r\nLeeds\n")
        .await;

    assert_eq!(response.expect_json(200)["footerText"], "Acme Leeds");
}

#[sqlx::test(migrations = false)]
async fn lists_a_new_template_after_the_default(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;

    let response = scenario.create_template("name", " Client blue ").await;

    let template = response.expect_json(200);
    assert_eq!(select_editable_properties(&template), create_request_body());
    assert_eq!(scenario.list_templates().await[1], template);
}

#[sqlx::test(migrations = false)]
async fn updates_a_template(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;

    let request = scenario.app.put(&scenario.template_path);
    let request = request.with_user(&scenario.administrator);
    let response = request.with_json(create_request_body()).await;

    response.assert_status(200);
    let template = &scenario.list_templates().await[0];
    assert_eq!(select_editable_properties(template), create_request_body());
}

#[sqlx::test(migrations = false)]
async fn numbers_each_duplicate(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;

    let first_copy = scenario.duplicate_template(&scenario.template_path).await;
    let second_copy = scenario.duplicate_template(&scenario.template_path).await;

    assert_eq!(first_copy["name"], "Standard (2)");
    assert_eq!(second_copy["name"], "Standard (3)");
}

#[sqlx::test(migrations = false)]
async fn keeps_the_name_of_a_duplicate_within_the_limit(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;
    let original = scenario.create_template("name", "é".repeat(120)).await;

    let path = get_template_path(&original.expect_json(200));
    let copy = scenario.duplicate_template(&path).await;

    assert_eq!(copy["name"], format!("{} (2)", "é".repeat(116)));
}

#[sqlx::test(migrations = false)]
async fn reports_a_missing_template(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;

    let path = format!("/templates/{}", Uuid::new_v4());
    let response = scenario.delete_template(&path).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn deletes_a_template(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;
    let copy = scenario.duplicate_template(&scenario.template_path).await;

    let response = scenario.delete_template(&scenario.template_path).await;

    response.assert_status(204);
    assert_eq!(scenario.list_templates().await, json!([copy]));
}

#[sqlx::test(migrations = false)]
async fn keeps_the_last_template(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;

    let response = scenario.delete_template(&scenario.template_path).await;

    assert_eq!(response.expect_json(422)["limit"]["name"], "min_templates");
    assert_eq!(scenario.list_templates().await[0]["name"], "Standard");
}
