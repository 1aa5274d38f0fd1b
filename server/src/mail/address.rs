use lettre::Address;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The longest address that SMTP can carry (RFC 5321, 4.5.3.1.3).
const MAX_ADDRESS_BYTES: usize = 254;

/// An email address. Surrounding whitespace and letter case are ignored.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let address = text.trim().to_lowercase();
        let is_valid = address.len() <= MAX_ADDRESS_BYTES
            && garde::rules::email::parse_email(&address).is_ok()
            && address.parse::<Address>().is_ok();
        is_valid
            .then_some(Self(address))
            .ok_or("expected an email address")
    }
}
