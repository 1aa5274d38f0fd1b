//! Access rules for projects, events, evidence and photos.

mod case_table;
mod cases;
mod policies;
