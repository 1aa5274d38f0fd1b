use std::process::ExitCode;

use clap::Parser;
use pinproof_server::config::{Config, DatabaseConfig};
use pinproof_server::error::BoxError;
use pinproof_server::storage::{Storage, StorageConfig};
use pinproof_server::{database, photos, router, server, sync};
use tokio::runtime::Runtime;
use tracing_subscriber::EnvFilter;

/// The server of the Pinproof app.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Apply pending migrations, then serve the API until SIGTERM or SIGINT.
    Serve(Box<Config>),
    /// Apply pending migrations.
    Migrate(DatabaseConfig),
    /// Write the OpenAPI document to standard output.
    PrintOpenapi,
    /// Make every device download its data again. Run it after restoring a backup.
    RotateSyncEpoch(DatabaseConfig),
    /// Name each stored photo that is missing or no longer has its capture hash, and fail if any.
    VerifyPhotos {
        #[command(flatten)]
        database: DatabaseConfig,
        #[command(flatten)]
        storage: StorageConfig,
    },
}

fn main() -> ExitCode {
    let command = Command::parse();
    initialize_logging();
    match run_in_runtime(command) {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error}");
            ExitCode::FAILURE
        }
    }
}

fn run_in_runtime(command: Command) -> Result<(), BoxError> {
    let runtime = Runtime::new()?;
    let result = runtime.block_on(run_command(command));
    // Dropping the runtime would wait without limit for a render that the drain has abandoned.
    runtime.shutdown_background();
    result
}

async fn run_command(command: Command) -> Result<(), BoxError> {
    match command {
        Command::Serve(config) => server::serve(*config).await?,
        Command::Migrate(config) => database::migrate(&database::connect(&config).await?).await?,
        Command::PrintOpenapi => println!("{}", router::create_openapi().to_pretty_json()?),
        Command::RotateSyncEpoch(config) => {
            let epoch = sync::rotate_epoch(&database::connect(&config).await?).await?;
            println!("sync epoch is now {epoch}");
        }
        Command::VerifyPhotos { database, storage } => {
            let pool = database::connect(&database).await?;
            let storage = Storage::connect(&storage).await?;
            let count = photos::verify_photos(&pool, &storage, &mut std::io::stdout()).await?;
            println!("all {count} photos have their capture hash");
        }
    }
    Ok(())
}

/// Writes one JSON object per event to standard error, filtered by `RUST_LOG`.
fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("info,sqlx::postgres::notice=warn"));
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .init();
}
