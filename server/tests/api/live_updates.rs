use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use pinproof_server::live_updates::forward_notifications;
use serde_json::json;
use sqlx::PgPool;
use tokio::net::{TcpListener, TcpStream};
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};
use tokio_util::sync::DropGuard;

use crate::support::*;

const CHANGED: &str = r#"{"type":"changed"}"#;
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

/// A socket to a server on a loopback port. Dropping it shuts the server down.
struct TestSocket {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    _shutdown_guard: DropGuard,
}

impl TestSocket {
    async fn connect(app: &TestApp, user: &TestUser) -> Self {
        tokio::spawn(forward_notifications(app.state.clone()));
        wait_until(async || get_listener_process_id(app).await.is_some()).await;
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("ws://{}/live", listener.local_addr().unwrap());
        let server = axum::serve(listener, app.router.clone())
            .with_graceful_shutdown(app.state.shutdown.clone().cancelled_owned());
        tokio::spawn(server.into_future());

        let (mut stream, _) = connect_async(url).await.unwrap();
        let credentials = json!({ "accessToken": user.access_token, "orgId": user.org_id });
        stream
            .send(Message::text(credentials.to_string()))
            .await
            .unwrap();
        Self {
            stream,
            _shutdown_guard: app.state.shutdown.clone().drop_guard(),
        }
    }

    /// Connects and consumes the message that confirms the subscription.
    async fn subscribe(app: &TestApp, user: &TestUser) -> Self {
        let mut socket = Self::connect(app, user).await;
        assert_eq!(socket.receive_message().await, CHANGED);
        socket
    }

    /// Returns the next message's text, or the code and reason of a close frame.
    async fn receive_message(&mut self) -> String {
        let message = timeout(RECEIVE_TIMEOUT, self.stream.next()).await.unwrap();
        match message.unwrap().unwrap() {
            Message::Close(Some(frame)) => format!("{} {}", frame.code, frame.reason),
            message => message.to_string(),
        }
    }

    /// Skips announcements, which may precede the close frame when one commit causes both.
    async fn receive_close_message(&mut self) -> String {
        loop {
            let message = self.receive_message().await;
            if message != CHANGED {
                return message;
            }
        }
    }
}

async fn get_listener_process_id(app: &TestApp) -> Option<i32> {
    sqlx::query_scalar(
        "SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'",
    )
    .fetch_optional(&app.pool)
    .await
    .unwrap()
}

#[sqlx::test(migrations = false)]
async fn closes_socket_with_invalid_token(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut user = app.create_organization().await.administrator;
    user.access_token = "invalid".to_owned();

    let mut socket = TestSocket::connect(&app, &user).await;

    assert_eq!(socket.receive_message().await, "4401 unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn closes_socket_of_non_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let organization = app.create_organization().await;
    let outsider = app
        .create_user("Outsider")
        .await
        .select_organization(organization.id);

    let mut socket = TestSocket::connect(&app, &outsider).await;

    assert_eq!(socket.receive_message().await, "4403 membership_required");
}

#[sqlx::test(migrations = false)]
async fn announces_change_made_through_another_instance(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let other_instance = TestApp::new(app.pool.clone()).await;
    let mut socket = TestSocket::subscribe(&app, &fixture.administrator).await;

    other_instance.create_evidence(&fixture).await;

    assert_eq!(socket.receive_message().await, CHANGED);
}

#[sqlx::test(migrations = false)]
async fn records_commit_activity_of_another_instance(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let other_instance = TestApp::new(app.pool.clone()).await;
    let fixture = other_instance.create_event_fixture().await;
    let _socket = TestSocket::subscribe(&app, &fixture.administrator).await;
    assert!(!app.state.commit_activity.is_recent());

    // The activity expires, so each check follows a new commit.
    wait_until(async || {
        other_instance.create_evidence(&fixture).await;
        app.state.commit_activity.is_recent()
    })
    .await;
}

#[sqlx::test(migrations = false)]
async fn announces_possible_change_after_the_listener_reconnects(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let mut socket = TestSocket::subscribe(&app, &fixture.agent).await;

    sqlx::query("SELECT pg_terminate_backend($1)")
        .bind(get_listener_process_id(&app).await)
        .execute(&app.pool)
        .await
        .unwrap();

    assert_eq!(socket.receive_message().await, CHANGED);
}

#[sqlx::test(migrations = false)]
async fn closes_socket_of_revoked_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let mut socket = TestSocket::subscribe(&app, &fixture.agent).await;

    app.execute_sql("DELETE FROM sessions").await;

    assert_eq!(socket.receive_message().await, "4401 session_revoked");
}

#[sqlx::test(migrations = false)]
async fn closes_socket_of_removed_member(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let fixture = app.create_event_fixture().await;
    let mut socket = TestSocket::subscribe(&app, &fixture.agent).await;

    app.remove_member(&fixture.agent).await;

    assert_eq!(
        socket.receive_close_message().await,
        "4403 membership_required"
    );
}
