//! Settings, read from the environment or the command line.
//!
//! The types do not implement `Debug`, so that a secret cannot be logged by accident.

use std::net::SocketAddr;
use std::path::PathBuf;

use axum::http::{HeaderName, HeaderValue};
use clap::{Args, Parser};
use lettre::message::Mailbox;
use reqwest::Url;

use crate::storage::StorageConfig;
use crate::text_suggestions::LanguageModelConfig;

#[derive(Args, Clone)]
pub struct DatabaseConfig {
    /// PostgreSQL address. Its role owns the tables and needs CREATEROLE for the first migration.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Size of this instance's connection pool. Four connections listen for notifications.
    #[arg(long, env, default_value_t = 20, value_parser = clap::value_parser!(u32).range(6..))]
    pub database_max_connections: u32,
}

#[derive(Parser, Clone)]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseConfig,

    /// Address and port to listen on.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub listen_address: SocketAddr,

    /// Address at which users reach this server. Links in emails start with it.
    #[arg(long, env, value_parser = parse_public_url)]
    pub public_url: String,

    /// Random key of at least 32 bytes for tokens and codes. Changing it ends every session.
    #[arg(long, env, hide_env_values = true)]
    pub token_secret: String,

    /// SMTP server, such as `smtps://user:password@host` or `smtp://host:587?tls=required`.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of emails, such as `Pinproof <no-reply@example.com>`.
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Comma-separated origins from which a browser may call the API.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_origin)]
    pub cors_origins: Vec<HeaderValue>,

    /// Header whose last value a trusted proxy sets to the client's address, such as
    /// `X-Forwarded-For`. Without it, rate limits use the address of the connection.
    #[arg(long, env)]
    pub client_ip_header: Option<HeaderName>,

    #[command(flatten)]
    pub storage: StorageConfig,

    #[command(flatten)]
    pub language_model: LanguageModelConfig,

    /// When to delete expired data: a cron expression in UTC whose six fields start with seconds.
    #[arg(long, env, default_value = "0 17 * * * *")]
    pub cleanup_schedule: String,

    /// Directory of additional fonts for PDF files.
    #[arg(long, env)]
    pub font_directory: Option<PathBuf>,
}

/// Returns the URL without a trailing slash.
fn parse_public_url(value: &str) -> Result<String, String> {
    match Url::parse(value) {
        Ok(url) if matches!(url.scheme(), "http" | "https") => {
            Ok(url.as_str().trim_end_matches('/').to_owned())
        }
        _ => Err("expected an absolute http or https URL".to_owned()),
    }
}

/// Returns the origin as a browser sends it.
fn parse_origin(value: &str) -> Result<HeaderValue, String> {
    match value.trim().trim_end_matches('/') {
        "*" => Err("expected a list of origins; the wildcard is not supported".to_owned()),
        origin => HeaderValue::from_str(origin).map_err(|error| error.to_string()),
    }
}
