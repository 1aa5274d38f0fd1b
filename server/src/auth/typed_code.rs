use std::fmt;

use serde::Deserialize;
use utoipa::ToSchema;

/// Crockford's base 32, which omits the letters that resemble digits.
const ALPHABET: &[u8] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const GROUP_LENGTH: usize = 4;

/// A code from an email, written `ABCD-EFGH`. Letter case, spaces and dashes are ignored, O is
/// read as 0, and I and L as 1.
#[derive(Deserialize, ToSchema)]
#[serde(from = "String")]
#[schema(value_type = String)]
pub struct TypedCode(String);

impl TypedCode {
    pub fn generate() -> Self {
        let characters = (0..2 * GROUP_LENGTH)
            .map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]));
        Self(characters.collect())
    }

    /// The normalized form, without a dash.
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl From<String> for TypedCode {
    fn from(text: String) -> Self {
        let characters = text
            .chars()
            .filter(char::is_ascii_alphanumeric)
            .map(|character| match character.to_ascii_uppercase() {
                'O' => '0',
                'I' | 'L' => '1',
                character => character,
            });
        Self(characters.collect())
    }
}

impl fmt::Display for TypedCode {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let (first_group, second_group) = self.0.split_at(self.0.len() / 2);
        write!(formatter, "{first_group}-{second_group}")
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn ignores_case_and_separators() {
        assert_eq!(
            TypedCode::from(" ab2d – 9fgh\n".to_owned()).as_str(),
            "AB2D9FGH"
        );
    }

    #[test]
    fn reads_similar_letters_as_digits() {
        assert_eq!(TypedCode::from("OoIi-Ll01".to_owned()).as_str(), "00111101");
    }
}
