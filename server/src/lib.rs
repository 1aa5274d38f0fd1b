//! The Pinproof server: one module per feature, and the modules that support them.

pub mod auth;
mod blocking;
pub mod cleanup;
pub mod config;
pub mod database;
pub mod error;
pub mod health;
pub mod http;
pub mod jobs;
pub mod language;
pub mod live_updates;
pub mod mail;
pub mod organizations;
pub mod photos;
pub mod rate_limits;
pub mod reports;
pub mod router;
pub mod server;
pub mod state;
pub mod storage;
pub mod sync;
pub mod templates;
pub mod terms;
pub mod text_suggestions;
