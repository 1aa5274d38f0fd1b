use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{FIRST_ENTRY_PAGE, ReportScenario};
use crate::support::{TestMutation, collect_field};

/// Returns the file name of a report of an event titled `title`, without its date and extension.
async fn get_file_name_stem(pool: PgPool, title: &str) -> String {
    let scenario = ReportScenario::new(pool).await;
    let edit = scenario
        .fixture
        .event
        .create_edit(1, json!({ "title": title }));
    scenario.app.save_row(&scenario.manager, edit).await;
    scenario.add_record(json!({})).await;
    let report = scenario
        .get_report(scenario.queue_report(json!({})).await)
        .await;
    let (stem, _) = report["fileName"]
        .as_str()
        .unwrap()
        .rsplit_once(" - ")
        .unwrap();
    stem.to_owned()
}

async fn list_report_ids(scenario: &ReportScenario, query: &str) -> Value {
    let request = scenario.app.get(format!("/reports?{query}"));
    collect_field(
        &request.with_user(&scenario.manager).await.expect_json(200),
        "id",
    )
}

#[sqlx::test(migrations = false)]
async fn rejects_invalid_fields(pool: PgPool) {
    let (scenario, _) = ReportScenario::with_queued_report(pool).await;
    let reversed_dates = json!({ "startDate": "2026-03-02", "endDate": "2026-03-01" });
    let cases = [
        (json!({ "format": "odt" }), "format", "invalid"),
        (
            json!({ "templateId": Uuid::new_v4() }),
            "templateId",
            "invalid",
        ),
        (
            json!({ "summary": "é".repeat(5_001) }),
            "summary",
            "too_long",
        ),
        (
            json!({ "filters": reversed_dates }),
            "filters.endDate",
            "invalid",
        ),
        (
            json!({ "filters": { "startDate": "-9000-01-01" } }),
            "filters.startDate",
            "invalid",
        ),
    ];

    for (fields, field_name, expected_code) in cases {
        let response = scenario.request_report(&scenario.manager, fields).await;
        response.assert_field_error(field_name, expected_code);
    }
}

#[sqlx::test(migrations = false)]
async fn limits_the_unfinished_reports_of_one_user(pool: PgPool) {
    let (scenario, _) = ReportScenario::with_queued_report(pool).await;
    for _ in 0..9 {
        scenario.queue_report(json!({})).await;
    }

    let response = scenario.request_report(&scenario.manager, json!({})).await;

    let expected_limit = json!({ "name": "max_unfinished_reports", "value": 10 });
    assert_eq!(response.expect_json(429)["limit"], expected_limit);
}

#[sqlx::test(migrations = false)]
async fn has_no_file_while_queued(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;

    let response = scenario.download_report(&scenario.manager, report_id).await;

    assert_eq!(scenario.get_report(report_id).await["status"], "queued");
    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn serves_the_file_with_its_type_size_and_name(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    scenario
        .app
        .execute_sql("UPDATE report_jobs SET file_name = 'Inspeção 1.pdf'")
        .await;
    let report = scenario.run_job(report_id).await;

    let response = scenario.download_report(&scenario.manager, report_id).await;

    assert_eq!(response.headers["content-type"], "application/pdf");
    assert_eq!(
        response.headers["content-disposition"],
        "attachment; filename*=UTF-8''Inspe%C3%A7%C3%A3o%201.pdf"
    );
    assert_eq!(report["byteSize"], response.body.len());
}

#[sqlx::test(migrations = false)]
async fn renders_each_office_format(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario.add_record(json!({})).await;
    let cases = [
        ("docx", "word/document.xml"),
        ("pptx", "ppt/presentation.xml"),
        ("xlsx", "xl/workbook.xml"),
    ];

    for (format, expected_part) in cases {
        let response = scenario.export_report(json!({ "format": format })).await;
        let mut package = zip::ZipArchive::new(std::io::Cursor::new(response.body)).unwrap();
        assert!(package.by_name(expected_part).is_ok(), "{format}");
    }
}

#[sqlx::test(migrations = false)]
async fn prints_the_event_its_requester_and_the_summary(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario.add_record(json!({})).await;

    let pdf = scenario
        .export_pdf(json!({ "summary": "The deck is sound." }))
        .await;

    let expected_cover = [
        "Acme Inspections",
        "Harbour bridge",
        "Deck inspection",
        "Visit",
        "2 March 2026",
        "Prepared by",
        "Manager",
    ];
    assert_eq!(pdf.list_lines(1)[..7], expected_cover);
    assert!(pdf.list_lines(2).contains(&"The deck is sound.".to_owned()));
}

#[sqlx::test(migrations = false)]
async fn follows_the_organization_language_time_zone_and_paper_size(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario.add_record(json!({})).await;
    let settings = "UPDATE organizations
        SET report_language = 'pt-BR', time_zone = 'America/Sao_Paulo', paper_size = 'letter'";
    scenario.app.execute_sql(settings).await;

    let pdf = scenario.export_pdf(json!({})).await;

    let expected_facts = ["Autor", "Field agent", "Data e hora", "2 mar 2026, 06:30"];
    assert_eq!(pdf.list_lines(FIRST_ENTRY_PAGE)[5..9], expected_facts);
    assert_eq!(pdf.get_page_size(FIRST_ENTRY_PAGE), (612.0, 792.0));
}

#[sqlx::test(migrations = false)]
async fn removes_reserved_characters_from_the_file_name(pool: PgPool) {
    let stem = get_file_name_stem(pool, "../Pier #3: \"north\"/south?").await;

    assert_eq!(stem, "Harbour bridge - Pier 3 north south");
}

#[sqlx::test(migrations = false)]
async fn shortens_a_long_file_name_between_characters(pool: PgPool) {
    let stem = get_file_name_stem(pool, &"裂".repeat(120)).await;

    assert_eq!(stem, format!("Harbour bridge - {}", "裂".repeat(33)));
}

#[sqlx::test(migrations = false)]
async fn lists_reports_newest_first_in_pages(pool: PgPool) {
    let (scenario, first_id) = ReportScenario::with_queued_report(pool).await;
    let second_id = scenario.queue_report(json!({})).await;
    let third_id = scenario.queue_report(json!({})).await;
    let second = scenario.get_report(second_id).await;
    let next_page_query = format!("before={}", second["createdAt"].as_str().unwrap());

    assert_eq!(
        list_report_ids(&scenario, "limit=2").await,
        json!([third_id, second_id])
    );
    assert_eq!(
        list_report_ids(&scenario, &next_page_query).await,
        json!([first_id])
    );
}

#[sqlx::test(migrations = false)]
async fn lists_only_the_reports_of_the_given_event(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    let ReportScenario {
        app,
        fixture,
        manager,
    } = &scenario;
    let other_event = app
        .save_row(manager, TestMutation::new_event(fixture.project.id))
        .await;
    app.save_row(manager, TestMutation::new_evidence(other_event.id))
        .await;
    scenario
        .queue_report(json!({ "eventId": other_event.id }))
        .await;

    let report_ids = list_report_ids(&scenario, &format!("eventId={}", fixture.event.id)).await;

    assert_eq!(report_ids, json!([report_id]));
}

#[sqlx::test(migrations = false)]
async fn previews_the_last_sync_of_each_assignee(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let ReportScenario {
        app,
        fixture,
        manager,
    } = &scenario;
    let edit = fixture
        .event
        .create_edit(1, json!({ "assigneeIds": [fixture.agent.id] }));
    app.save_row(manager, edit).await;
    app.execute_sql("UPDATE memberships SET last_sync_at = '2026-03-02T10:00:00Z'")
        .await;

    let preview = scenario
        .preview_report(manager, json!({}))
        .await
        .expect_json(200);

    let expected_assignee = json!({
        "userId": fixture.agent.id, "displayName": "Field agent", "lastSyncAt": "2026-03-02T10:00:00Z",
    });
    assert_eq!(preview["assignees"], json!([expected_assignee]));
}
