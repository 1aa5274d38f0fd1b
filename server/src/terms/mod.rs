//! Terms of use. A user's current version is the latest of the selected organization, or the
//! server's default while it has published none. Versions are immutable.

mod acceptances;
mod translations;
mod versions;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(versions::get_current_terms))
        .routes(routes!(versions::get_terms_pdf))
        .routes(routes!(versions::publish_terms))
        .routes(routes!(acceptances::accept_terms))
        .routes(routes!(acceptances::list_acceptances))
}
