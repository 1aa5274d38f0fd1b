//! Offline sync of projects, events, evidence and photo metadata. See docs/sync-protocol.md.

mod changes;
mod cursor;
mod maintenance;
pub mod markup;
mod mutation_data;
mod mutations;
mod range_queries;
mod routes;
mod row_queries;
pub mod rows;

pub use maintenance::{delete_expired_mutation_results, rotate_epoch};
pub use routes::create_routes;
pub use row_queries::{load_audit_entries, load_evidence, load_photos};
