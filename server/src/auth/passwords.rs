//! Argon2id password hashing, off the async threads.

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use tokio::sync::Semaphore;

use crate::blocking::run_with_permit;
use crate::error::{ApiError, ApiResult};

/// Each hash takes 19 MiB, so a burst of sign-ins waits instead of exhausting memory.
static HASHING_PERMITS: Semaphore = Semaphore::const_new(4);

pub async fn hash_password(password: String) -> ApiResult<String> {
    run_with_permit(&HASHING_PERMITS, move || {
        Argon2::default().hash_password(password.as_bytes())
    })
    .await?
    .map(|hash| hash.to_string())
    .map_err(ApiError::internal)
}

/// Takes as long without a `stored_hash` as with one, so that the response time does not reveal
/// whether an address has an account.
pub async fn verify_password(password: String, stored_hash: Option<String>) -> ApiResult<bool> {
    let Some(stored_hash) = stored_hash else {
        hash_password(password).await?;
        return Ok(false);
    };
    let hash = PasswordHash::new(&stored_hash).map_err(ApiError::internal)?;
    run_with_permit(&HASHING_PERMITS, move || {
        Argon2::default()
            .verify_password(password.as_bytes(), &hash)
            .is_ok()
    })
    .await
}
