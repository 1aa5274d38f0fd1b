//! The emails that the server sends. Each holds a link and a code that do the same thing.
//!
//! A link's secret is in the fragment, which browsers send to no server and so to no log.

use askama::Template;

use super::translations::Translator;
use super::{Email, EmailAddress};
use crate::auth::TypedCode;
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::state::AppState;

pub struct SignInEmail<'a> {
    pub language: Language,
    pub token: &'a str,
    pub code: &'a TypedCode,
    pub lifetime_minutes: i32,
}

impl SignInEmail<'_> {
    pub async fn send(&self, state: &AppState, recipient: EmailAddress) -> ApiResult<()> {
        let content = Content {
            translator: Translator {
                language: self.language,
                message_id: "sign-in-email",
                arguments: &[("minutes", &self.lifetime_minutes.to_string())],
            },
            link: format!(
                "{}/open/sign-in#token={}",
                state.config.public_url, self.token
            ),
            code: self.code,
        };
        content.send(state, recipient).await
    }
}

pub struct InviteEmail<'a> {
    pub language: Language,
    pub sender_name: &'a str,
    pub organization_name: &'a str,
    pub code: &'a TypedCode,
    pub lifetime_days: i32,
}

impl InviteEmail<'_> {
    pub async fn send(&self, state: &AppState, recipient: &EmailAddress) -> ApiResult<()> {
        let content = Content {
            translator: Translator {
                language: self.language,
                message_id: "invite-email",
                arguments: &[
                    ("sender", self.sender_name),
                    ("organization", self.organization_name),
                    ("email", recipient.as_str()),
                    ("days", &self.lifetime_days.to_string()),
                ],
            },
            link: format!("{}/open/join#code={}", state.config.public_url, self.code),
            code: self.code,
        };
        content.send(state, recipient.clone()).await
    }
}

struct Content<'a> {
    translator: Translator<'a>,
    link: String,
    code: &'a TypedCode,
}

#[derive(Template)]
#[template(path = "mail/email.txt")]
struct TextPart<'a> {
    content: &'a Content<'a>,
}

#[derive(Template)]
#[template(path = "mail/email.html")]
struct HtmlPart<'a> {
    content: &'a Content<'a>,
}

impl Content<'_> {
    async fn send(&self, state: &AppState, recipient: EmailAddress) -> ApiResult<()> {
        let email = Email {
            recipient,
            subject: self
                .translator
                .translate("subject")
                .replace(char::is_control, " "),
            text: TextPart { content: self }
                .render()
                .map_err(ApiError::internal)?,
            html: HtmlPart { content: self }
                .render()
                .map_err(ApiError::internal)?,
        };
        state
            .mail_transport
            .send_email(email)
            .await
            .map_err(|error| ApiError::unavailable(format!("cannot send email: {error}")))
    }
}
