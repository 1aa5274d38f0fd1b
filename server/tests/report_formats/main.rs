//! Tests of the report model and of each renderer. They need no database.

mod fixtures;
mod follow_up;
mod model;
mod office;
mod pdf;
mod pdf_reader;
mod photo_labels;
