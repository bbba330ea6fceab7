//! Text that is validated while it is deserialized.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Trims `input` and checks that it has 1 to `max_length` Unicode code points.
/// PostgreSQL cannot store NUL, so that character is refused.
pub fn validate_text(input: &str, max_length: usize) -> Result<String, String> {
    let text = input.trim();
    if text.contains('\0') {
        return Err("must not contain a NUL character".to_owned());
    }
    if !(1..=max_length).contains(&text.chars().count()) {
        return Err(format!("must have 1 to {max_length} characters"));
    }
    Ok(text.to_owned())
}

/// Declares a string type that [`validate_text`] checks: `define_text!(Note, 200);`.
#[macro_export]
macro_rules! define_text {
    ($(#[$attribute:meta])* $name:ident, $max_length:literal) => {
        $(#[$attribute])*
        #[derive(Clone, Debug, PartialEq, Eq, serde::Serialize, serde::Deserialize)]
        #[serde(try_from = "String")]
        pub struct $name(String);

        impl $name {
            pub fn as_str(&self) -> &str {
                &self.0
            }
        }

        impl std::ops::Deref for $name {
            type Target = str;

            fn deref(&self) -> &str {
                self.as_str()
            }
        }

        impl From<$name> for String {
            fn from(text: $name) -> Self {
                text.0
            }
        }

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(input: String) -> Result<Self, String> {
                $crate::text::validate_text(&input, $max_length).map(Self)
            }
        }

        impl utoipa::PartialSchema for $name {
            fn schema() -> utoipa::openapi::RefOr<utoipa::openapi::Schema> {
                utoipa::openapi::ObjectBuilder::new()
                    .schema_type(utoipa::openapi::Type::String)
                    .min_length(Some(1))
                    .max_length(Some($max_length))
                    .into()
            }
        }

        impl utoipa::ToSchema for $name {}
    };
}

define_text!(Nickname, 30);
define_text!(
    /// The name of a group, account, category or person.
    Name,
    60
);
define_text!(Note, 200);

const MAX_EMAIL_LENGTH: usize = 254;

/// An email address. The server trims and lowercases it.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Email)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        let text = validate_text(&input.to_lowercase(), MAX_EMAIL_LENGTH)?;
        // Quoted local parts and IP literals are valid, but they give one mailbox many spellings.
        let is_plain = text.is_ascii() && !text.contains(['"', '[']);
        match text.parse::<lettre::Address>() {
            Ok(address) if is_plain && address.domain().contains('.') => Ok(Self(text)),
            _ => Err("must be an email address".to_owned()),
        }
    }
}
