use std::net::{Ipv4Addr, SocketAddr};
use std::sync::Arc;

use axum::Router;
use axum::extract::connect_info::MockConnectInfo;
use axum::http::Method;
use clap::Parser;
use pinproof_server::config::Config;
use pinproof_server::state::AppState;
use pinproof_server::{database, router};
use sqlx::PgPool;
use tempfile::TempDir;

use super::TestRequest;
use super::mailbox::FakeMailbox;

pub struct TestApp {
    /// Connects as the owner, who bypasses row-level security.
    pub pool: PgPool,
    pub state: AppState,
    pub router: Router,
    pub mailbox: Arc<FakeMailbox>,
    pub storage_directory: TempDir,
}

impl TestApp {
    /// Migrates the database of a `#[sqlx::test(migrations = false)]` and builds the router.
    pub async fn new(pool: PgPool) -> Self {
        Self::with_arguments(pool, &[]).await
    }

    /// `arguments` are further options of `serve`, such as `--cors-origins=https://a.test`.
    pub async fn with_arguments(pool: PgPool, arguments: &[&str]) -> Self {
        database::migrate(&pool).await.unwrap();

        let storage_directory = TempDir::new().unwrap();
        let storage_argument =
            format!("--storage-directory={}", storage_directory.path().display());
        let required_arguments = [
            "serve",
            "--database-url=unused",
            "--smtp-url=unused",
            "--public-url=https://pinproof.test",
            "--token-secret=a-secret-that-only-the-tests-ever-use",
            "--mail-from=no-reply@pinproof.test",
            &storage_argument,
        ];
        let config = Config::try_parse_from(required_arguments.iter().chain(arguments)).unwrap();

        let mailbox = Arc::new(FakeMailbox::default());
        let state = AppState::new(config, pool.clone(), mailbox.clone())
            .await
            .unwrap();
        let client_address = SocketAddr::from((Ipv4Addr::LOCALHOST, 0));
        let router = router::create_router(state.clone()).layer(MockConnectInfo(client_address));
        Self {
            pool,
            state,
            router,
            mailbox,
            storage_directory,
        }
    }

    pub fn create_request(&self, method: Method, path: impl AsRef<str>) -> TestRequest {
        TestRequest::new(self.router.clone(), method, path.as_ref())
    }

    pub fn get(&self, path: impl AsRef<str>) -> TestRequest {
        self.create_request(Method::GET, path)
    }

    pub fn post(&self, path: impl AsRef<str>) -> TestRequest {
        self.create_request(Method::POST, path)
    }

    pub fn put(&self, path: impl AsRef<str>) -> TestRequest {
        self.create_request(Method::PUT, path)
    }

    pub fn patch(&self, path: impl AsRef<str>) -> TestRequest {
        self.create_request(Method::PATCH, path)
    }

    pub fn delete(&self, path: impl AsRef<str>) -> TestRequest {
        self.create_request(Method::DELETE, path)
    }

    /// Runs SQL as the owner, to arrange a state that the API cannot, such as an expired row.
    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::raw_sql(sql).execute(&self.pool).await.unwrap();
    }
}
