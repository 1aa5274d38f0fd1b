use sqlx::PgPool;

use super::{TemplateScenario, create_request_body};

#[sqlx::test(migrations = false)]
async fn refuses_changes_without_permission(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;
    let (app, path) = (&scenario.app, &scenario.template_path);
    let requests = [
        app.post("/templates").with_json(create_request_body()),
        app.put(path).with_json(create_request_body()),
        app.post(format!("{path}/duplicate")),
        app.delete(path),
        app.put(format!("{path}/logo")).with_file(b"logo"),
        app.delete(format!("{path}/logo")),
    ];

    for request in requests {
        let response = request.with_user(&scenario.manager).await;

        response.assert_error(403, "permission_denied");
    }
}

#[sqlx::test(migrations = false)]
async fn filters_a_direct_update_without_permission(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;
    let tenant = scenario.app.create_tenant(&scenario.manager);
    let mut transaction = tenant.begin_write().await.unwrap();

    let query = sqlx::query("UPDATE templates SET name = 'Changed'");
    let result = query.execute(&mut *transaction).await.unwrap();

    assert_eq!(result.rows_affected(), 0);
}

#[sqlx::test(migrations = false)]
async fn hides_the_templates_of_another_organization(pool: PgPool) {
    let scenario = TemplateScenario::new(pool).await;
    let (app, path) = (&scenario.app, &scenario.template_path);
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
