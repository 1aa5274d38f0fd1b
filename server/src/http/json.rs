//! The extractor for JSON request bodies.

use axum::body::Bytes;
use axum::extract::{FromRequest, Request};
use axum::http::StatusCode;
use garde::Validate;
use serde::de::DeserializeOwned;

use super::text::clean_json_text;
use super::validation::deserialize_and_validate;
use crate::error::{ApiError, ApiResult, Limit};

pub const JSON_BODY_LIMIT: Limit = Limit {
    name: "max_json_body_bytes",
    value: 8 * 1024 * 1024,
};

/// A JSON body that passed its garde rules. No string in it, at any depth, contains U+0000 or an
/// unpaired surrogate.
pub struct ValidatedJson<T>(pub T);

impl<S, T> FromRequest<S> for ValidatedJson<T>
where
    S: Send + Sync,
    T: DeserializeOwned + Validate<Context = ()>,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let body =
            Bytes::from_request(request, state)
                .await
                .map_err(|rejection| match rejection.status() {
                    StatusCode::PAYLOAD_TOO_LARGE => ApiError::PayloadTooLarge(JSON_BODY_LIMIT),
                    _ => ApiError::invalid_request(rejection),
                })?;
        let json = clean_json_text(&body);
        let mut deserializer = serde_json::Deserializer::from_slice(&json);
        let value = deserialize_and_validate(&mut deserializer)?;
        deserializer.end().map_err(ApiError::invalid_request)?;
        Ok(Self(value))
    }
}
