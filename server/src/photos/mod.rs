//! Photo files: upload, derived variants and download. Their metadata travels through `sync`.

mod integrity;
mod limits;
mod markup_variants;
mod routes;
mod upload;
mod variants;

pub use integrity::verify_photos;
pub use limits::check_photo_size;
pub use markup_variants::{CreateMarkupVariantsJob, MarkedUpPhoto};
pub use routes::create_routes;
pub use variants::{CreateVariantsJob, PhotoVariant, get_variant_key, store_variants};
