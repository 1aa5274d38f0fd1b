use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use bytes::Bytes;
use serde::Deserialize;
use tokio::time::{Instant, interval_at, sleep, timeout};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const CHANGED_MESSAGE: &str = r#"{"type":"changed"}"#;
const MAX_MESSAGE_BYTES: usize = 4096;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
/// Below the 60-second idle timeout that is common in proxies.
const PING_INTERVAL: Duration = Duration::from_secs(30);
/// Each message makes a device sync, so changes within this interval share one.
const MIN_MESSAGE_INTERVAL: Duration = Duration::from_millis(500);
/// A refusal's close code is this plus its HTTP status.
const CLOSE_CODE_OFFSET: u16 = 4000;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(connect_live_updates))
}

/// Sent as a message because a URL ends up in logs and a browser cannot set WebSocket headers.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Credentials {
    access_token: String,
    org_id: Uuid,
}

/// Opens a WebSocket that announces changes in one organization.
///
/// The client's first message is `{"accessToken","orgId"}`. The server sends `{"type":"changed"}`
/// once it has accepted them and after each change. When access is refused or ends, it closes
/// with 4000 plus the HTTP status as the code, and the error code as the reason.
#[utoipa::path(get, path = "/live", tag = "sync", security(()), responses((status = SWITCHING_PROTOCOLS)))]
async fn connect_live_updates(
    State(state): State<AppState>,
    upgrade: WebSocketUpgrade,
) -> Response {
    upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(|socket| {
            state
                .sockets
                .clone()
                .track_future(handle_socket(state, socket))
        })
}

async fn handle_socket(state: AppState, mut socket: WebSocket) {
    let frame = match serve_subscription(&state, &mut socket).await {
        Ok(()) => CloseFrame {
            code: close_code::AWAY,
            reason: "".into(),
        },
        Err(error) => create_refusal_frame(&error),
    };
    if let Err(error) = socket.send(Message::Close(Some(frame))).await {
        tracing::debug!(%error, "WebSocket was already closed");
    }
}

async fn serve_subscription(state: &AppState, socket: &mut WebSocket) -> ApiResult<()> {
    let credentials = receive_credentials(socket)
        .await
        .ok_or(ApiError::Unauthenticated)?;
    let user = CurrentUser::authenticate(state, &credentials.access_token).await?;
    let result = send_changes(state, socket, user.id, &credentials).await;
    state.subscriptions.remove_if_unused(user.id);
    state.subscriptions.remove_if_unused(credentials.org_id);
    result
}

async fn receive_credentials(socket: &mut WebSocket) -> Option<Credentials> {
    let message = timeout(AUTHENTICATION_TIMEOUT, socket.recv())
        .await
        .ok()??
        .ok()?;
    serde_json::from_slice(&message.into_data()).ok()
}

/// Returns `Ok` when the client leaves or the server shuts down.
async fn send_changes(
    state: &AppState,
    socket: &mut WebSocket,
    user_id: Uuid,
    credentials: &Credentials,
) -> ApiResult<()> {
    let mut access_changes = state.subscriptions.subscribe(user_id);
    let mut organization_changes = state.subscriptions.subscribe(credentials.org_id);
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    loop {
        // Both receivers start out signalled, and `biased` checks access before anything is sent.
        let message = tokio::select! {
            biased;
            () = state.shutdown.cancelled() => return Ok(()),
            _ = access_changes.changed() => {
                check_access(state, credentials).await?;
                continue;
            }
            received = socket.recv() => match received {
                Some(Ok(_)) => continue,
                _ => return Ok(()),
            },
            _ = organization_changes.changed() => Message::text(CHANGED_MESSAGE),
            _ = ping_timer.tick() => Message::Ping(Bytes::new()),
        };
        if socket.send(message).await.is_err() {
            return Ok(());
        }
        sleep(MIN_MESSAGE_INTERVAL).await;
    }
}

async fn check_access(state: &AppState, credentials: &Credentials) -> ApiResult<()> {
    let user = CurrentUser::authenticate(state, &credentials.access_token).await?;
    let transaction = user.select_tenant(credentials.org_id).begin_read().await?;
    Ok(transaction.commit().await?)
}

fn create_refusal_frame(error: &ApiError) -> CloseFrame {
    let code = error.get_code();
    CloseFrame {
        code: CLOSE_CODE_OFFSET + code.get_status().as_u16(),
        reason: serde_json::json!(code).as_str().unwrap_or_default().into(),
    }
}
