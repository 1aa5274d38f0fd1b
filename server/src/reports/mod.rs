//! Report exports: one format-neutral model, and a renderer of it for each file format.
//! See docs/reports.md.

mod archive;
pub mod docx;
mod file_hash;
mod file_name;
mod follow_up;
mod job;
mod job_state;
mod loader;
pub mod model;
mod ooxml;
pub mod pdf;
mod photo_source;
pub mod pptx;
mod queries;
mod routes;
mod selection;
mod types;
mod verification_page;
pub mod xlsx;

pub use job::RenderReportJob;
pub use routes::create_routes;
