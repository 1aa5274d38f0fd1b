//! Tests of the HTTP API and the database, each on a fresh PostgreSQL database.

mod http;
mod jobs;
mod live_updates;
mod orphaned_files;
mod permissions;
mod photos;
mod storage;
mod support;
mod sync;
mod template_logos;
mod templates;
