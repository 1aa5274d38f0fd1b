//! The body of every failed response. The app depends on these codes, so they never change.

use std::collections::BTreeMap;
use std::fmt;

use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// For developers. The app chooses the user's text by `code`.
    pub message: String,
    /// The invalid fields of a `validation_failed` error, by their names in the request.
    #[schema(required)]
    pub fields: Option<BTreeMap<String, FieldCode>>,
    #[schema(required)]
    pub limit: Option<Limit>,
    /// The addresses of the request that are at `max_invites_per_recipient`. Otherwise absent.
    #[serde(skip_serializing_if = "Vec::is_empty")]
    pub recipients: Vec<String>,
}

/// The limit that a request exceeded.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
pub struct Limit {
    pub name: &'static str,
    pub value: u64,
}

impl fmt::Display for Limit {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{} {}", self.name, self.value)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldCode {
    Required,
    TooShort,
    TooLong,
    Invalid,
    Taken,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidCredentials,
    InvalidCode,
    TokenExpired,
    Unauthenticated,
    SessionRevoked,
    MembershipRequired,
    MembershipNotRestored,
    PermissionDenied,
    EventClosed,
    ProjectArchived,
    NotFound,
    VersionConflict,
    LastAdministrator,
    ProfileInUse,
    AlreadyMember,
    PayloadTooLarge,
    ValidationFailed,
    LimitExceeded,
    ParentMissing,
    InvalidInvite,
    WrongPassword,
    HashMismatch,
    InvalidImage,
    EmptyReport,
    UnsupportedLanguage,
    RateLimited,
    QuotaExceeded,
    InternalError,
    ServiceUnavailable,
}

impl ErrorCode {
    pub fn get_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            InvalidCredentials | InvalidCode | TokenExpired | Unauthenticated | SessionRevoked => {
                StatusCode::UNAUTHORIZED
            }
            MembershipRequired
            | MembershipNotRestored
            | PermissionDenied
            | EventClosed
            | ProjectArchived => StatusCode::FORBIDDEN,
            NotFound => StatusCode::NOT_FOUND,
            VersionConflict | LastAdministrator | ProfileInUse | AlreadyMember => {
                StatusCode::CONFLICT
            }
            PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            ValidationFailed | LimitExceeded | ParentMissing | InvalidInvite | WrongPassword
            | HashMismatch | InvalidImage | EmptyReport | UnsupportedLanguage => {
                StatusCode::UNPROCESSABLE_ENTITY
            }
            RateLimited | QuotaExceeded => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}
