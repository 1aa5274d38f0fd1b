use serde_json::json;
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use uuid::Uuid;

use super::{FIRST_ENTRY_PAGE, PdfFile, ReportScenario};
use crate::support::create_jpeg;

impl ReportScenario {
    /// Sends no credentials.
    async fn read_verification_page(&self, id: impl std::fmt::Display, status: u16) -> String {
        let response = self.app.get(format!("/verify/{id}")).await;
        String::from_utf8(response.assert_status(status).body.to_vec()).unwrap()
    }
}

#[sqlx::test(migrations = false)]
async fn publishes_the_hash_of_the_downloaded_file_in_every_format(pool: PgPool) {
    let (scenario, _) = ReportScenario::with_queued_report(pool).await;

    for format in ["pdf", "docx", "pptx", "xlsx"] {
        let report_id = scenario.queue_report(json!({ "format": format })).await;
        scenario.run_job(report_id).await;

        let file = scenario.download_report(&scenario.manager, report_id).await;
        let page = scenario.read_verification_page(report_id, 200).await;
        assert!(
            page.contains(&hex::encode(Sha256::digest(file.body))),
            "{format}"
        );
    }
}

#[sqlx::test(migrations = false)]
async fn prints_the_page_address_and_each_capture_hash(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let (record, jpeg) = (scenario.add_record(json!({})).await, create_jpeg(64, 48));
    scenario.add_photo(&record, &jpeg, json!({})).await;
    let report_id = scenario.queue_report(json!({})).await;

    scenario.run_job(report_id).await;

    let file = scenario.download_report(&scenario.manager, report_id).await;
    let lines = PdfFile::parse(&file.body).list_all_lines();
    assert!(lines.contains(&format!("https://pinproof.test/verify/{report_id}")));
    assert!(lines.contains(&hex::encode(Sha256::digest(jpeg))));
}

#[sqlx::test(migrations = false)]
async fn flags_the_mocked_location_of_a_record_and_of_its_photo(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let fields = json!({ "lat": 51.5, "lng": -0.1, "isLocationMocked": true });
    let record = scenario.add_record(fields.clone()).await;
    scenario
        .add_photo(&record, &create_jpeg(64, 48), fields)
        .await;

    let lines = scenario
        .export_pdf(json!({}))
        .await
        .list_lines(FIRST_ENTRY_PAGE);

    let flagged_lines = lines
        .iter()
        .filter(|line| line.ends_with(" · Simulated location"));
    assert_eq!(flagged_lines.count(), 2, "{lines:?}");
}

#[sqlx::test(migrations = false)]
async fn reveals_nothing_of_the_project_or_its_records(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    scenario.run_job(report_id).await;

    let page = scenario.read_verification_page(report_id, 200).await;

    let private_texts = ["Harbour bridge", "Deck inspection", "Cracked kerb", ".pdf"];
    assert_eq!(private_texts.map(|text| page.contains(text)), [false; 4]);
}

#[sqlx::test(migrations = false)]
async fn shows_the_issuer_as_text_and_as_it_was_named_then(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    let app = &scenario.app;
    app.execute_sql("UPDATE organizations SET name = '<b>Medway'")
        .await;
    scenario.run_job(report_id).await;
    app.execute_sql("UPDATE organizations SET name = 'Renamed'")
        .await;

    let page = scenario.read_verification_page(report_id, 200).await;

    assert!(page.contains("<bdi>&#60;b&#62;Medway</bdi>"), "{page}");
}

#[sqlx::test(migrations = false)]
async fn uses_the_language_of_the_organization(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;
    (scenario
        .app
        .execute_sql("UPDATE organizations SET report_language = 'pt-BR'"))
    .await;
    scenario.run_job(report_id).await;

    let page = scenario.read_verification_page(report_id, 200).await;

    assert!(page.contains("<h1>Verificar um relatório</h1>"));
}

#[sqlx::test(migrations = false)]
async fn explains_the_link_of_an_unfinished_unknown_or_malformed_id(pool: PgPool) {
    let (scenario, report_id) = ReportScenario::with_queued_report(pool).await;

    for id in [
        report_id.to_string(),
        Uuid::new_v4().to_string(),
        "3f0c2b7e".into(),
    ] {
        let page = scenario.read_verification_page(id, 404).await;

        assert!(page.contains("<h2>No report has this link</h2>"));
    }
}
