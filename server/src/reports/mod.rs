//! Report exports: one format-neutral model, and a renderer of it for each file format.

pub mod model;
pub mod pdf;
