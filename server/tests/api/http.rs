use sqlx::PgPool;

use crate::support::*;

#[sqlx::test(migrations = false)]
async fn answers_unknown_path_with_error_body(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.get("/unknown").await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn refuses_transaction_of_non_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let member = app.create_member(&organization, VIEWER).await;
    let mut transaction = app.create_tenant(&member).begin_write().await.unwrap();
    pinproof_server::organizations::load_directory(&mut transaction)
        .await
        .unwrap();
    transaction.commit().await.unwrap();
    app.remove_member(&member).await;

    let result = app.create_tenant(&member).begin_snapshot().await;

    assert!(matches!(
        result,
        Err(pinproof_server::error::ApiError::MembershipRequired)
    ));
}
