use std::io::Cursor;
use std::process::{Command, Output};

use pinproof_server::photos::{PhotoVariant, get_variant_key};
use serde_json::{Value, json};
use sqlx::PgPool;
use tempfile::TempDir;
use zip::ZipArchive;

use super::ReportScenario;
use crate::support::{TestResponse, TestUser, collect_field, create_jpeg};

pub(super) struct ExtractedArchive {
    directory: TempDir,
    photo_paths: Vec<String>,
}

impl ExtractedArchive {
    fn read_file(&self, path: &str) -> Vec<u8> {
        std::fs::read(self.directory.path().join(path)).unwrap()
    }

    pub(super) fn read_json(&self, path: &str) -> Value {
        serde_json::from_slice(&self.read_file(path)).unwrap()
    }

    fn run_command(&self, program: &str, arguments: &[&str]) -> (bool, String) {
        let mut command = Command::new(program);
        command
            .args(arguments)
            .current_dir(&self.directory)
            .env("LC_ALL", "C");
        let Output { status, stdout, .. } = command.output().unwrap();
        (status.success(), String::from_utf8(stdout).unwrap())
    }

    fn check_manifest(&self) -> (bool, String) {
        self.run_command("sha256sum", &["--strict", "-c", "SHA256SUMS"])
    }
}

impl ReportScenario {
    pub(super) async fn request_archive(&self, user: &TestUser) -> TestResponse {
        let path = format!("/events/{}/archive", self.fixture.event.id);
        self.app.get(path).with_user(user).await
    }

    pub(super) async fn extract_archive(&self) -> ExtractedArchive {
        let response = self.request_archive(&self.manager).await;
        let mut zip = ZipArchive::new(Cursor::new(&response.assert_status(200).body)).unwrap();
        let directory = TempDir::new().unwrap();
        zip.extract(&directory).unwrap();
        let paths = zip.file_names().map(|path| String::from(path.unwrap()));
        let photo_paths = paths.filter(|path| path.ends_with(".jpg")).collect();
        ExtractedArchive {
            directory,
            photo_paths,
        }
    }

    async fn add_record_with_photo(&self, fields: Value) -> uuid::Uuid {
        let record = self.add_record(fields).await;
        self.add_photo(&record, &create_jpeg(64, 48), json!({}))
            .await
            .id
    }
}

#[sqlx::test(migrations = false)]
async fn refuses_a_member_without_the_permission(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;

    let response = scenario.request_archive(&scenario.fixture.agent).await;

    response.assert_error(403, "permission_denied");
}

#[sqlx::test(migrations = false)]
async fn hides_the_event_of_an_invisible_project_or_another_organization(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let (app, organization) = (&scenario.app, &scenario.fixture.organization);
    let exporter = app
        .create_member_with_permissions(organization, &["report.export"])
        .await;
    let outsider = app.create_organization().await.administrator;

    for user in [exporter, outsider] {
        scenario
            .request_archive(&user)
            .await
            .assert_error(404, "not_found");
    }
}

#[sqlx::test(migrations = false)]
async fn holds_each_original_under_its_number_and_title(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario.add_record_with_photo(json!({})).await;

    let archive = scenario.extract_archive().await;

    assert_eq!(
        archive.read_file("photos/0001-01 Cracked kerb.jpg"),
        create_jpeg(64, 48)
    );
}

#[sqlx::test(migrations = false)]
async fn gives_safe_names_that_sha256sum_accepts(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    for title in ["../..\\Bay 3: \"crack\"?", "Contenção 墙体", "..."] {
        scenario
            .add_record_with_photo(json!({ "title": title }))
            .await;
    }

    let output = scenario.extract_archive().await.check_manifest();

    let expected_output = "README.txt: OK\nrecords.geojson: OK\nhistory.json: OK\n\
        photos/0001-01 Bay 3 crack.jpg: OK\nphotos/0002-01 Contenção 墙体.jpg: OK\n\
        photos/0003-01.jpg: OK\n";
    assert_eq!(output, (true, expected_output.into()));
}

#[sqlx::test(migrations = false)]
async fn numbers_the_photos_of_two_reinspections_under_the_original_number(pool: PgPool) {
    let mut scenario = ReportScenario::new(pool).await;
    let original = scenario.add_record(json!({})).await;
    scenario.start_follow_up().await;
    for _ in 0..2 {
        (scenario.add_record_with_photo(json!({ "previousEvidenceId": original.id }))).await;
    }

    let archive = scenario.extract_archive().await;

    let expected_paths = [
        "photos/0001-01 Cracked kerb.jpg",
        "photos/0001-02 Cracked kerb.jpg",
    ];
    assert_eq!(archive.photo_paths, expected_paths);
}

#[sqlx::test(migrations = false)]
async fn omits_deleted_and_outstanding_photos(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let (record, jpeg) = (scenario.add_record(json!({})).await, create_jpeg(64, 48));
    scenario
        .sync_photo_metadata(&record, &jpeg, json!({}))
        .await;
    scenario
        .add_photo(&record, &jpeg, json!({ "deleted": true }))
        .await;

    let archive = scenario.extract_archive().await;

    let photos = &archive.read_json("records.geojson")["features"][0]["properties"]["photos"];
    assert_eq!(collect_field(photos, "path"), json!([null]));
    assert_eq!(archive.photo_paths, [""; 0]);
    assert!(archive.check_manifest().0);
}

#[sqlx::test(migrations = false)]
async fn fails_its_manifest_for_a_photo_that_storage_lost_or_changed(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let (org_id, storage) = (
        scenario.fixture.organization.id,
        &scenario.app.state.storage,
    );
    let get_key = |photo_id| get_variant_key(org_id, photo_id, PhotoVariant::Original);
    let lost_key = get_key(scenario.add_record_with_photo(json!({})).await);
    let changed_key = get_key(scenario.add_record_with_photo(json!({})).await);
    storage.delete(&lost_key).await.unwrap();
    storage
        .put_bytes(&changed_key, create_jpeg(8, 8).into())
        .await
        .unwrap();

    let (_, output) = scenario.extract_archive().await.check_manifest();

    assert_eq!(output.matches(".jpg: FAILED").count(), 2, "{output}");
}

#[sqlx::test(migrations = false)]
async fn keeps_a_deleted_record_only_in_the_history(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    let record = scenario.add_record(json!({})).await;
    let deletion = record.create_edit(1, json!({ "deleted": true }));
    scenario
        .app
        .save_row(&scenario.fixture.agent, deletion)
        .await;

    let archive = scenario.extract_archive().await;

    let actions = collect_field(&archive.read_json("history.json"), "action");
    assert_eq!(actions, json!(["create", "delete"]));
    assert_eq!(archive.read_json("records.geojson")["features"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn writes_longitude_first_and_no_geometry_without_a_location(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario.add_record(json!({})).await;
    let fields = json!({ "lat": null, "lng": null, "accuracyM": null, "locationSource": "none" });
    scenario.add_record(fields).await;

    let geojson = scenario
        .extract_archive()
        .await
        .read_json("records.geojson");

    let expected_geometries =
        json!([{ "type": "Point", "coordinates": [-0.12783, 51.50742] }, null]);
    assert_eq!(
        collect_field(&geojson["features"], "geometry"),
        expected_geometries
    );
}

#[sqlx::test(migrations = false)]
#[ignore = "needs ogrinfo; set TEST_OGRINFO"]
async fn writes_geojson_that_ogrinfo_reads(pool: PgPool) {
    let scenario = ReportScenario::new(pool).await;
    scenario.add_record_with_photo(json!({})).await;
    let archive = scenario.extract_archive().await;

    let (_, output) = archive.run_command("ogrinfo", &["-ro", "-al", "records.geojson"]);

    for expected_line in [
        "Feature Count: 1",
        "number (Integer) = 1",
        "title (String) = Cracked kerb",
        "POINT (-0.12783 51.50742)",
    ] {
        assert!(output.contains(expected_line), "{output}");
    }
}
