//! The `pinproof-server` binary, run as a child process.

use std::io::{BufRead, BufReader, Lines, Read, Write};
use std::net::TcpStream;
use std::process::{Child, ChildStderr, Command, Stdio};

use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};

use crate::support::*;

const BINARY_PATH: &str = env!("CARGO_BIN_EXE_pinproof-server");

fn create_serve_command(app: &TestApp) -> Command {
    let mut command = Command::new(BINARY_PATH);
    command
        .arg("serve")
        .env_clear()
        .env(
            "DATABASE_URL",
            app.pool.connect_options().to_url_lossy().as_str(),
        )
        .env("LISTEN_ADDRESS", "127.0.0.1:0")
        .env("PUBLIC_URL", &app.state.config.public_url)
        .env("TOKEN_SECRET", &app.state.config.token_secret)
        .env("SMTP_URL", "smtp://mail.invalid")
        .env("MAIL_FROM", "no-reply@pinproof.test")
        .env("STORAGE_DIRECTORY", app.storage_directory.path());
    command
}

struct ServerProcess {
    child: Child,
    log_lines: Lines<BufReader<ChildStderr>>,
}

impl ServerProcess {
    /// Starts the server and opens a connection to it.
    fn start(app: &TestApp) -> (Self, TcpStream) {
        let mut child = create_serve_command(app)
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();
        let log_lines = BufReader::new(child.stderr.take().unwrap()).lines();
        let mut server = Self { child, log_lines };
        let address = get_text(&server.read_log_entry("listening"), "address");
        (server, TcpStream::connect(address).unwrap())
    }

    /// Blocks until the server logs `message`.
    fn read_log_entry(&mut self, message: &str) -> Value {
        self.log_lines
            .by_ref()
            .map(|line| serde_json::from_str::<Value>(&line.unwrap()).expect("log line is JSON"))
            .find(|entry| entry["message"] == message)
            .expect("server logs the message before it exits")
    }

    fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .unwrap()
                .success()
        );
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

#[test]
fn prints_openapi_without_configuration() {
    let output = Command::new(BINARY_PATH)
        .arg("print-openapi")
        .env_clear()
        .output()
        .unwrap();

    let document: Value = serde_json::from_slice(&output.stdout).unwrap();
    assert_eq!(document["info"]["title"], "Pinproof API");
}

#[sqlx::test(migrations = false)]
async fn refuses_to_start_without_token_secret(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let output = create_serve_command(&app)
        .env_remove("TOKEN_SECRET")
        .output()
        .unwrap();

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("TOKEN_SECRET"));
}

#[sqlx::test(migrations = false)]
async fn refuses_to_start_with_short_token_secret(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let output = create_serve_command(&app)
        .env("TOKEN_SECRET", "short")
        .output()
        .unwrap();

    assert!(!output.status.success());
    assert!(
        String::from_utf8_lossy(&output.stderr)
            .contains("TOKEN_SECRET has 5 bytes; the minimum is 32")
    );
}

#[sqlx::test(migrations = false)]
async fn logs_request_with_ids_and_without_secrets(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let (mut server, mut connection) = ServerProcess::start(&app);

    let token = &user.access_token;
    let request = format!(
        "GET /me?token={token} HTTP/1.1\r\nHost: pinproof.test\r\nX-Request-Id: request-1\r\n\
         Authorization: Bearer {token}\r\n\r\n"
    );
    connection.write_all(request.as_bytes()).unwrap();

    let entry = server.read_log_entry("finished processing request");
    assert_eq!(entry["span"]["request_id"], "request-1");
    assert_eq!(entry["span"]["user_id"], user.id.to_string());
    assert!(!entry.to_string().contains(token));
}

#[sqlx::test(migrations = false)]
async fn finishes_request_in_progress_after_sigterm(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("Ana").await;
    let (mut server, mut connection) = ServerProcess::start(&app);
    let body = format!(r#"{{"refreshToken":"{}"}}"#, user.refresh_token);
    let head = format!(
        "POST /auth/refresh HTTP/1.1\r\nHost: pinproof.test\r\nExpect: 100-continue\r\n\
         Content-Length: {}\r\n\r\n",
        body.len(),
    );
    connection.write_all(head.as_bytes()).unwrap();
    // The interim response shows that the handler is waiting for the body.
    connection.peek(&mut [0]).unwrap();

    server.send_sigterm();
    server.read_log_entry("draining");
    connection.write_all(body.as_bytes()).unwrap();

    let mut response = String::new();
    connection.read_to_string(&mut response).unwrap();
    assert!(response.contains("HTTP/1.1 200 OK"), "response: {response}");
    assert!(server.child.wait().unwrap().success());
}
