//! Converts serde and garde failures to field errors.

use std::collections::BTreeMap;

use garde::Validate;
use garde::i18n::{DefaultI18n, I18n};
use serde::{Deserialize, Deserializer};

use crate::error::{ApiError, ApiResult, FieldCode};

/// A list can hold an error per item, which would make the response larger than the request.
const MAX_REPORTED_ERRORS: usize = 100;

/// Deserializes `T`, from JSON text or a `serde_json::Value`, and applies its garde rules.
pub fn deserialize_and_validate<'de, T>(
    deserializer: impl Deserializer<'de, Error = serde_json::Error>,
) -> ApiResult<T>
where
    T: Deserialize<'de> + Validate<Context = ()>,
{
    let value: T = serde_path_to_error::deserialize(deserializer).map_err(map_serde_error)?;
    value.validate()?;
    Ok(value)
}

fn map_serde_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let cause = error.inner().to_string();
    let is_at_root = error.path().iter().len() == 0;
    let missing_field_name = cause
        .strip_prefix("missing field `")
        .and_then(|remainder| remainder.split('`').next());

    let field = match missing_field_name {
        Some(name) if is_at_root => Some((name.to_owned(), FieldCode::Required)),
        Some(name) => Some((format!("{}.{name}", error.path()), FieldCode::Required)),
        None if is_at_root || !error.inner().is_data() => None,
        None => Some((error.path().to_string(), FieldCode::Invalid)),
    };
    ApiError::ValidationFailed {
        message: error.to_string(),
        fields: field.into_iter().collect(),
    }
}

impl From<garde::Report> for ApiError {
    fn from(report: garde::Report) -> Self {
        let mut fields = BTreeMap::new();
        let mut messages = Vec::new();
        for (path, error) in report.iter().take(MAX_REPORTED_ERRORS) {
            messages.push(format!("{path}: {error}"));
            fields
                .entry(convert_to_camel_case(&path.to_string()))
                .or_insert_with(|| classify_garde_message(error.message()));
        }
        Self::ValidationFailed {
            message: messages.join("; "),
            fields,
        }
    }
}

/// garde reports only a message, not the rule that produced it.
fn classify_garde_message(message: &str) -> FieldCode {
    if message == DefaultI18n.length_lower_than(1) || message == DefaultI18n.required_not_set() {
        FieldCode::Required
    } else if message.starts_with("length is lower than") {
        FieldCode::TooShort
    } else if message.starts_with("length is greater than") {
        FieldCode::TooLong
    } else {
        FieldCode::Invalid
    }
}

fn convert_to_camel_case(snake_case: &str) -> String {
    let mut words = snake_case.split('_');
    let mut camel_case = words.next().unwrap_or_default().to_owned();
    for word in words {
        let mut characters = word.chars();
        camel_case.extend(characters.next().map(|first| first.to_ascii_uppercase()));
        camel_case.extend(characters);
    }
    camel_case
}
