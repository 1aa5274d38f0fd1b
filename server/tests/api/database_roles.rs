//! The server with each kind of role in `DATABASE_URL`.

use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use uuid::Uuid;

use crate::support::*;

const ACCOUNTS_MIGRATION: &str = include_str!("../../migrations/0001_accounts.sql");

async fn execute_sql(connection: &mut PgConnection, sql: &str) {
    sqlx::raw_sql(AssertSqlSafe(sql))
        .execute(connection)
        .await
        .unwrap();
}

fn generate_name() -> String {
    format!("pinproof_test_{}", Uuid::new_v4().simple())
}

#[sqlx::test(migrations = false)]
async fn creates_role_while_another_migration_is_creating_it(pool: PgPool) {
    // The cluster already has the real role, so the statements run with another name.
    let role_name = generate_name();
    let (role_statements, _) = ACCOUNTS_MIGRATION.split_once("CREATE FUNCTION").unwrap();
    let role_statements = role_statements.replace("pinproof_tenant", &role_name);
    let mut first_transaction = pool.begin().await.unwrap();
    let mut second_connection = pool.acquire().await.unwrap();
    execute_sql(&mut first_transaction, &role_statements).await;

    tokio::join!(
        execute_sql(&mut second_connection, &role_statements),
        async {
            wait_until_blocked(&pool).await;
            first_transaction.commit().await.unwrap();
        }
    );

    let can_use_role: bool = sqlx::query_scalar("SELECT pg_has_role($1, 'USAGE')")
        .bind(&role_name)
        .fetch_one(&pool)
        .await
        .unwrap();
    execute_sql(&mut second_connection, &format!("DROP ROLE {role_name}")).await;
    assert!(can_use_role);
}

mod with_superuser {
    use serde_json::{Value, json};
    use sqlx::postgres::PgConnectOptions;

    use super::*;

    /// Since PostgreSQL 16, only the creator of `pinproof_tenant` can grant it. This gives
    /// `role_name` the creator's membership, which does not yet allow using the role.
    fn create_admin_grant_sql(role_name: &str) -> String {
        format!(
            "DO $$ BEGIN
                 IF current_setting('server_version_num')::integer >= 160000
                     AND to_regrole('pinproof_tenant') IS NOT NULL THEN
                     EXECUTE 'GRANT pinproof_tenant TO {role_name} WITH ADMIN TRUE, INHERIT FALSE, SET FALSE';
                 END IF;
             END $$"
        )
    }

    /// Runs the server as a new role with `role_attributes`, on a database that the role owns. Returns
    /// the names that `GET /members` shows to the administrator of one of two organizations.
    async fn list_visible_members(role_attributes: &str) -> Value {
        let superuser_url = std::env::var("TEST_SUPERUSER_DATABASE_URL").unwrap();
        let options: PgConnectOptions = superuser_url.parse().unwrap();
        let mut superuser = PgConnection::connect_with(&options).await.unwrap();
        let (name, password) = (generate_name(), generate_name());
        execute_sql(
            &mut superuser,
            &format!("CREATE ROLE {name} LOGIN {role_attributes} PASSWORD '{password}'"),
        )
        .await;
        execute_sql(
            &mut superuser,
            &format!("CREATE DATABASE {name} OWNER {name}"),
        )
        .await;

        execute_sql(&mut superuser, &create_admin_grant_sql(&name)).await;

        let options = options.username(&name).password(&password).database(&name);
        let app = TestApp::new(PgPool::connect_with(options).await.unwrap()).await;
        let organization = app.create_organization().await;
        app.create_member(&app.create_organization().await, VIEWER)
            .await;
        let members = app.read_json(&organization.administrator, "/members").await;

        app.pool.close().await;
        execute_sql(
            &mut superuser,
            &format!("DROP DATABASE {name} WITH (FORCE)"),
        )
        .await;
        execute_sql(&mut superuser, &format!("DROP ROLE {name}")).await;
        collect_field(&members, "displayName")
    }

    #[tokio::test]
    #[ignore = "needs TEST_SUPERUSER_DATABASE_URL"]
    async fn isolates_organizations_when_connected_as_superuser() {
        assert_eq!(
            list_visible_members("SUPERUSER").await,
            json!(["Administrator"])
        );
    }

    #[tokio::test]
    #[ignore = "needs TEST_SUPERUSER_DATABASE_URL"]
    async fn isolates_organizations_when_connected_as_plain_owner() {
        assert_eq!(
            list_visible_members("CREATEROLE").await,
            json!(["Administrator"])
        );
    }
}
