//! Report exports: one format-neutral model, and a renderer of it for each file format.
//! See docs/reports.md.

mod file_name;
mod job;
mod job_state;
mod loader;
pub mod model;
pub mod pdf;
mod photo_source;
mod queries;
mod routes;
mod selection;
mod types;

pub use job::RenderReportJob;
pub use routes::create_routes;
