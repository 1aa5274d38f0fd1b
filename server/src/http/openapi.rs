//! The parts of the OpenAPI document that all routes share.

use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, RefOr, ResponseBuilder};
use utoipa::{Modify, OpenApi, ToSchema};

use crate::error::ErrorBody;

/// Every route needs a bearer token unless it declares `security(())`.
#[derive(OpenApi)]
#[openapi(
    info(title = "Pinproof API"),
    components(schemas(ErrorBody)),
    security(("bearer" = [])),
    modifiers(&BearerScheme),
)]
pub struct ApiDocument;

/// The bytes of a file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct BinaryFile(pub Vec<u8>);

struct BearerScheme;

impl Modify for BearerScheme {
    fn modify(&self, document: &mut utoipa::openapi::OpenApi) {
        let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
        document
            .components
            .get_or_insert_default()
            .add_security_scheme("bearer", scheme);
        // utoipa fills this from Cargo.toml, with an empty name when it has no license.
        document.info.license = None;
    }
}

/// Declares the error body as the default response of every operation, and gives each response
/// the description that OpenAPI 3.1 requires.
pub fn complete_responses(document: &mut utoipa::openapi::OpenApi) {
    let error_response = ResponseBuilder::new()
        .description("The request failed.")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            for response in responses.values_mut() {
                if let RefOr::T(response) = response
                    && response.description.is_empty()
                {
                    response.description = "The request succeeded.".to_owned();
                }
            }
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
}
