//! Maps database errors to API errors, so that a rule that PostgreSQL enforces is written once.

use sqlx::error::DatabaseError;

use super::{ApiError, FieldCode};

/// Raised by the SQL function `raise_api_error`, with an error code as the message.
const API_ERROR_SQLSTATE: &str = "PP000";
/// `insufficient_privilege`: a policy or a missing grant refused the write.
const INSUFFICIENT_PRIVILEGE_SQLSTATE: &str = "42501";
/// The classes connection exception, transaction rollback, insufficient resources and operator
/// intervention, and the code `idle_in_transaction_session_timeout`.
const TRANSIENT_SQLSTATE_PREFIXES: [&str; 5] = ["08", "40", "53", "57", "25P03"];

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if let Some(refusal) = error.as_database_error().and_then(map_refusal) {
            refusal
        } else if is_transient(&error) {
            Self::unavailable(error)
        } else {
            Self::internal(error)
        }
    }
}

fn map_refusal(error: &dyn DatabaseError) -> Option<ApiError> {
    match error.code()?.as_ref() {
        API_ERROR_SQLSTATE => map_raised_code(error.message()),
        INSUFFICIENT_PRIVILEGE_SQLSTATE => Some(ApiError::PermissionDenied),
        _ => map_constraint(error.constraint()?),
    }
}

fn map_raised_code(code: &str) -> Option<ApiError> {
    Some(match code {
        "already_member" => ApiError::AlreadyMember,
        "event_closed" => ApiError::EventClosed,
        "invalid_invite" => ApiError::InvalidInvite,
        "last_administrator" => ApiError::LastAdministrator,
        "membership_required" => ApiError::MembershipRequired,
        "not_found" => ApiError::NotFound,
        "parent_missing" => ApiError::ParentMissing,
        "permission_denied" => ApiError::PermissionDenied,
        "project_archived" => ApiError::ProjectArchived,
        _ => return None,
    })
}

fn map_constraint(constraint: &str) -> Option<ApiError> {
    Some(match constraint {
        "memberships_profile_required" => ApiError::ProfileInUse,
        "profiles_name_key" => ApiError::invalid_field("name", FieldCode::Taken),
        "terms_versions_version_key" => ApiError::invalid_field("version", FieldCode::Taken),
        _ => return None,
    })
}

fn is_transient(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|sqlstate| {
            TRANSIENT_SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| sqlstate.starts_with(prefix))
        }),
        _ => false,
    }
}
