//! Start-up and graceful shutdown.

use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio::task::JoinSet;

use crate::config::Config;
use crate::error::BoxError;
use crate::mail::SmtpTransport;
use crate::state::AppState;
use crate::{cleanup, database, jobs, live_updates, router};

/// Below the 30 seconds that container platforms allow between SIGTERM and SIGKILL.
const DRAIN_TIMEOUT: Duration = Duration::from_secs(25);

type Services = JoinSet<Result<(), BoxError>>;

/// Runs until a termination signal arrives or a service stops, then lets work in progress finish.
pub async fn serve(config: Config) -> Result<(), BoxError> {
    let mail_transport = Arc::new(SmtpTransport::new(&config)?);
    let pool = database::connect(&config.database).await?;
    database::migrate(&pool).await?;
    let state = AppState::new(config, pool, mail_transport).await?;

    let mut terminate_signal = signal(SignalKind::terminate())?;
    let mut interrupt_signal = signal(SignalKind::interrupt())?;
    let mut services = start_services(&state);
    tokio::select! {
        _ = terminate_signal.recv() => {}
        _ = interrupt_signal.recv() => {}
        Some(result) = services.join_next() => result??,
    }

    tracing::info!("draining");
    state.shutdown.cancel();
    tokio::time::timeout(DRAIN_TIMEOUT, join_services(services))
        .await
        .map_err(|_| format!("work was still in progress after {DRAIN_TIMEOUT:?}"))?
}

/// Each service runs until `state.shutdown` is cancelled.
fn start_services(state: &AppState) -> Services {
    let mut services = Services::new();
    services.spawn(serve_http(state.clone()));
    services.spawn(jobs::run_workers(state.clone()));
    services.spawn(live_updates::forward_notifications(state.clone()));
    services.spawn(cleanup::run_cleanup_schedule(state.clone()));
    services
}

async fn join_services(mut services: Services) -> Result<(), BoxError> {
    while let Some(result) = services.join_next().await {
        result??;
    }
    Ok(())
}

async fn serve_http(state: AppState) -> Result<(), BoxError> {
    let address = state.config.listen_address;
    let listener = TcpListener::bind(address)
        .await
        .map_err(|error| format!("cannot listen on LISTEN_ADDRESS {address}: {error}"))?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    // With Nagle's algorithm, a small streamed file waits 40 ms for the acknowledgement of its headers.
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "setting TCP_NODELAY failed");
        }
    });

    let shutdown = state.shutdown.clone().cancelled_owned();
    let sockets = state.sockets.clone();
    let service = router::create_router(state).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown)
        .await?;
    sockets.close();
    sockets.wait().await;
    Ok(())
}
