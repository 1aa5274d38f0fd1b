use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

fn build_shape(shape_type: &str, points: Value) -> Value {
    json!({ "type": shape_type, "color": "red", "points": points, "text": null })
}

fn build_arrow() -> Value {
    build_shape("arrow", json!([[0.25, 0.5], [0.75, 0.125]]))
}

fn build_pen_stroke(point_count: usize) -> Value {
    build_shape("pen", json!(vec![[0.5, 0.5]; point_count]))
}

#[sqlx::test(migrations = false)]
async fn versions_and_audits_a_markup_edit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo = app.create_photo(&fixture, b"file").await;
    let edit = photo.create_edit(1, json!({ "markup": [build_arrow()] }));

    app.save_row(&fixture.agent, edit).await;

    let changes = app.pull_changes(&fixture.agent).await;
    assert_eq!(changes["photos"][0]["markup"], json!([build_arrow()]));
    assert_eq!(changes["photos"][0]["version"], 2);
    assert_eq!(
        changes["auditEntries"][2]["diff"],
        json!({ "markup": { "before": [], "after": [build_arrow()] } })
    );
}

#[sqlx::test(migrations = false)]
async fn refuses_a_markup_edit_in_a_closed_event(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo = app.create_photo(&fixture, b"file").await;
    app.close_event(&fixture).await;
    let edit = photo.create_edit(1, json!({ "markup": [build_arrow()] }));

    let result = app.send_mutation(&fixture.agent, &edit).await;

    assert_eq!(result["code"], "event_closed");
}

#[sqlx::test(migrations = false)]
async fn refuses_malformed_or_oversized_markup(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let photo = app.create_photo(&fixture, b"file").await;
    let long_text =
        json!({ "type": "text", "color": "red", "points": [[0, 0]], "text": "a".repeat(81) });
    let cases = [
        (vec![build_arrow(); 101], "markup"),
        (vec![build_pen_stroke(500); 11], "markup"),
        (vec![build_pen_stroke(501)], "markup[0].points"),
        (
            vec![build_shape("arrow", json!([[0, 0]]))],
            "markup[0].points",
        ),
        (
            vec![build_shape("pen", json!([[0, 1.1]]))],
            "markup[0].points",
        ),
        (vec![build_shape("text", json!([[0, 0]]))], "markup[0].text"),
        (vec![long_text], "markup[0].text"),
    ];

    for (markup, expected_field_name) in cases {
        let edit = photo.create_edit(1, json!({ "markup": markup }));

        let result = app.send_mutation(&fixture.agent, &edit).await;

        assert!(
            result["fields"][expected_field_name].is_string(),
            "{result}"
        );
    }
}
