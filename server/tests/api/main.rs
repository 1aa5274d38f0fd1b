//! Tests of the HTTP API and the database, each on a fresh PostgreSQL database.

mod http;
mod support;
mod sync;
