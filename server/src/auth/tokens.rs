//! Everything that depends on `TOKEN_SECRET`: access tokens, and the hashes of stored secrets.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::{TimeDelta, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::errors::ErrorKind;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, BoxError};

const MIN_SECRET_BYTES: usize = 32;
const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Deserialize, Serialize)]
pub struct AccessClaims {
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    /// Seconds since the Unix epoch.
    #[serde(rename = "exp")]
    pub expires_at: i64,
}

impl AccessClaims {
    pub fn new(session_id: Uuid) -> Self {
        Self {
            session_id,
            expires_at: (Utc::now() + ACCESS_TOKEN_LIFETIME).timestamp(),
        }
    }
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    hmac: Hmac<Sha256>,
}

impl TokenKeys {
    pub fn new(secret: &str) -> Result<Self, BoxError> {
        let secret = secret.as_bytes();
        if secret.len() < MIN_SECRET_BYTES {
            let byte_count = secret.len();
            return Err(format!(
                "TOKEN_SECRET has {byte_count} bytes; the minimum is {MIN_SECRET_BYTES}"
            )
            .into());
        }
        let mut validation = Validation::new(Algorithm::HS256);
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
            hmac: Hmac::new_from_slice(secret)?,
        })
    }

    pub fn encode_access_token(&self, claims: &AccessClaims) -> ApiResult<String> {
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    pub fn decode_access_token(&self, token: &str) -> ApiResult<AccessClaims> {
        match jsonwebtoken::decode(token, &self.decoding_key, &self.validation) {
            Ok(token) => Ok(token.claims),
            Err(error) if *error.kind() == ErrorKind::ExpiredSignature => {
                Err(ApiError::TokenExpired)
            }
            Err(_) => Err(ApiError::Unauthenticated),
        }
    }

    /// The stored form of a token or code. It is keyed, so that a copy of the database is not
    /// enough to search the small space of typed codes.
    pub fn hash_secret(&self, secret: &str) -> Vec<u8> {
        self.compute_hmac("hash:", secret)
    }

    /// The successor is derived instead of random, so that a refresh that is repeated, or that
    /// arrives after its own retry, yields the token that the device may already hold.
    pub fn derive_next_refresh_token(&self, refresh_token: &str) -> String {
        BASE64_URL_SAFE_NO_PAD.encode(self.compute_hmac("refresh:", refresh_token))
    }

    fn compute_hmac(&self, purpose: &str, value: &str) -> Vec<u8> {
        let hmac = self.hmac.clone().chain_update(purpose).chain_update(value);
        hmac.finalize().into_bytes().to_vec()
    }
}

/// Returns 256 random bits in a form that is safe in a URL.
pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}
