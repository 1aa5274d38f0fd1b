//! Tests of the HTTP API and the database, each on a fresh PostgreSQL database.

mod auth;
mod cleanup;
mod database_roles;
mod http;
mod jobs;
mod live_updates;
mod migrations;
mod organizations;
mod orphaned_files;
mod permissions;
mod photos;
mod process;
mod reports;
mod route_access;
mod row_security;
mod storage;
mod support;
mod sync;
mod templates;
mod terms;
mod text_suggestions;
