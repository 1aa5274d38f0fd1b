use axum::Json;
use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{EngineName, Note, quota};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::ValidatedJson;
use crate::http::text::deserialize_trimmed;
use crate::state::AppState;

#[derive(Deserialize, Validate, ToSchema)]
pub struct SuggestionRequest {
    /// 10 to 5,000 characters, without surrounding whitespace.
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 10, max = 5000))]
    text: String,
    /// BCP 47 tag of the user's language. Any tag is accepted.
    #[garde(skip)]
    language: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Suggestion {
    suggestion: String,
    /// False when there is nothing to change.
    changed: bool,
    engine: EngineName,
    /// Suggestions that the user has left in this UTC day.
    remaining_count: i32,
}

/// Suggests better wording for a note. A user gets 50 suggestions per UTC day.
#[utoipa::path(
    post, path = "/ai/improve", tag = "suggestions",
    request_body = SuggestionRequest,
    responses((status = OK, body = Suggestion)),
)]
pub async fn improve_text(
    State(state): State<AppState>,
    user: CurrentUser,
    ValidatedJson(request): ValidatedJson<SuggestionRequest>,
) -> ApiResult<Json<Suggestion>> {
    let note = Note::new(&request.text, &request.language).ok_or(ApiError::UnsupportedLanguage)?;
    quota::require_remaining_quota(&user).await?;
    let (suggestion, engine) = state
        .suggester
        .suggest_text(&note)
        .await
        .map_err(ApiError::Internal)?;
    let remaining_count = quota::count_suggestion(&user).await?;
    Ok(Json(Suggestion {
        changed: suggestion != request.text,
        suggestion,
        engine,
        remaining_count,
    }))
}
