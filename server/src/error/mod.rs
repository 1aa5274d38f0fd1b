//! The error type of every handler, and its conversion to a response.

mod body;
mod database;

use std::collections::BTreeMap;

use axum::Json;
use axum::response::{IntoResponse, Response};

pub use body::{ErrorBody, ErrorCode, FieldCode, Limit};

pub type BoxError = Box<dyn std::error::Error + Send + Sync>;
pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("email or password is incorrect")]
    InvalidCredentials,
    #[error("sign-in token or code is incorrect, used or expired")]
    InvalidCode,
    #[error("access token has expired")]
    TokenExpired,
    #[error("Authorization header is missing or invalid")]
    Unauthenticated,
    #[error("session was revoked or has expired")]
    SessionRevoked,
    #[error("user is not an active member of the organization")]
    MembershipRequired,
    #[error("user is not an active member, and the cursor predates a database restore")]
    MembershipNotRestored,
    #[error("user lacks a permission that the operation requires")]
    PermissionDenied,
    #[error("event is closed")]
    EventClosed,
    #[error("project is archived")]
    ProjectArchived,
    #[error("resource does not exist or is not visible to the user")]
    NotFound,
    #[error("baseVersion differs from the stored version")]
    VersionConflict,
    #[error("organization must keep one active member who holds every permission")]
    LastAdministrator,
    #[error("profile is assigned to a member or an invite")]
    ProfileInUse,
    #[error("user is already a member of the organization")]
    AlreadyMember,
    #[error("body exceeds {0}")]
    PayloadTooLarge(Limit),
    #[error("{message}")]
    ValidationFailed {
        message: String,
        fields: BTreeMap<String, FieldCode>,
    },
    #[error("request exceeds {0}")]
    LimitExceeded(Limit),
    #[error("parent row does not exist")]
    ParentMissing,
    #[error("invite code is incorrect, used, expired or for another email address")]
    InvalidInvite,
    #[error("currentPassword is incorrect")]
    WrongPassword,
    #[error("SHA-256 of the file differs from the photo's sha256")]
    HashMismatch,
    #[error("file is not an image in a supported format")]
    InvalidImage,
    #[error("no evidence matches the report's filters")]
    EmptyReport,
    #[error("text is not in English, Portuguese or Spanish")]
    UnsupportedLanguage,
    #[error("attempts exceed {0}")]
    RateLimited(Limit),
    #[error("invites exceed {limit}")]
    RecipientsRateLimited {
        limit: Limit,
        recipients: Vec<String>,
    },
    #[error("usage exceeds {0}")]
    QuotaExceeded(Limit),
    #[error("internal error: {0}")]
    Internal(BoxError),
    #[error("service unavailable: {0}")]
    ServiceUnavailable(BoxError),
}

impl ApiError {
    /// A defect. The cause is logged and never sent to the client.
    pub fn internal(cause: impl Into<BoxError>) -> Self {
        Self::Internal(cause.into())
    }

    /// A failure of the database, storage or mail server that a retry may overcome.
    pub fn unavailable(cause: impl Into<BoxError>) -> Self {
        Self::ServiceUnavailable(cause.into())
    }

    /// `field_name` is the name in the request, in camelCase.
    pub fn invalid_field(field_name: &str, code: FieldCode) -> Self {
        Self::ValidationFailed {
            message: format!("{field_name} failed validation: {code:?}"),
            fields: BTreeMap::from([(field_name.to_owned(), code)]),
        }
    }

    /// A malformed request that no single field accounts for.
    pub fn invalid_request(message: impl ToString) -> Self {
        Self::ValidationFailed {
            message: message.to_string(),
            fields: BTreeMap::new(),
        }
    }

    pub fn get_code(&self) -> ErrorCode {
        match self {
            Self::InvalidCredentials => ErrorCode::InvalidCredentials,
            Self::InvalidCode => ErrorCode::InvalidCode,
            Self::TokenExpired => ErrorCode::TokenExpired,
            Self::Unauthenticated => ErrorCode::Unauthenticated,
            Self::SessionRevoked => ErrorCode::SessionRevoked,
            Self::MembershipRequired => ErrorCode::MembershipRequired,
            Self::MembershipNotRestored => ErrorCode::MembershipNotRestored,
            Self::PermissionDenied => ErrorCode::PermissionDenied,
            Self::EventClosed => ErrorCode::EventClosed,
            Self::ProjectArchived => ErrorCode::ProjectArchived,
            Self::NotFound => ErrorCode::NotFound,
            Self::VersionConflict => ErrorCode::VersionConflict,
            Self::LastAdministrator => ErrorCode::LastAdministrator,
            Self::ProfileInUse => ErrorCode::ProfileInUse,
            Self::AlreadyMember => ErrorCode::AlreadyMember,
            Self::PayloadTooLarge(_) => ErrorCode::PayloadTooLarge,
            Self::ValidationFailed { .. } => ErrorCode::ValidationFailed,
            Self::LimitExceeded(_) => ErrorCode::LimitExceeded,
            Self::ParentMissing => ErrorCode::ParentMissing,
            Self::InvalidInvite => ErrorCode::InvalidInvite,
            Self::WrongPassword => ErrorCode::WrongPassword,
            Self::HashMismatch => ErrorCode::HashMismatch,
            Self::InvalidImage => ErrorCode::InvalidImage,
            Self::EmptyReport => ErrorCode::EmptyReport,
            Self::UnsupportedLanguage => ErrorCode::UnsupportedLanguage,
            Self::RateLimited(_) | Self::RecipientsRateLimited { .. } => ErrorCode::RateLimited,
            Self::QuotaExceeded(_) => ErrorCode::QuotaExceeded,
            Self::Internal(_) => ErrorCode::InternalError,
            Self::ServiceUnavailable(_) => ErrorCode::ServiceUnavailable,
        }
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::internal(error)
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let mut body = ErrorBody {
            code: self.get_code(),
            message: self.to_string(),
            fields: None,
            limit: None,
            recipients: Vec::new(),
        };
        match self {
            Self::ValidationFailed { fields, .. } if !fields.is_empty() => {
                body.fields = Some(fields)
            }
            Self::PayloadTooLarge(limit)
            | Self::LimitExceeded(limit)
            | Self::RateLimited(limit)
            | Self::QuotaExceeded(limit) => body.limit = Some(limit),
            Self::RecipientsRateLimited { limit, recipients } => {
                body.limit = Some(limit);
                body.recipients = recipients;
            }
            Self::Internal(cause) | Self::ServiceUnavailable(cause) => {
                tracing::error!(%cause, "request failed");
                body.message = "see the server log entry with this x-request-id".to_owned();
            }
            _ => {}
        }
        (body.code.get_status(), Json(body)).into_response()
    }
}
