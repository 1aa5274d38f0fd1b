//! PDF rendering, in four stages: `shaping` turns text into glyphs; the parts (`cover`, `summary`,
//! `register`, `entry`) build blocks that `pagination` places on pages; `drawing` hands the pages
//! to krilla; and `photo_embedding` writes the photos and the pages to the file.

mod block;
mod components;
mod cover;
mod description;
mod drawing;
mod entry;
mod fonts;
mod object_writer;
mod page_frame;
mod pagination;
mod photo_embedding;
mod register;
mod report;
mod shaping;
mod styles;
mod summary;
mod terms;
mod verification;

pub use fonts::FontLibrary;
pub use report::render_pdf;
pub use terms::render_terms_pdf;
