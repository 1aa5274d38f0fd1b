use std::time::Duration;

use futures_util::future::BoxFuture;
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::EmailAddress;
use crate::config::Config;
use crate::error::BoxError;

const SEND_TIMEOUT: Duration = Duration::from_secs(15);

#[derive(Clone)]
pub struct Email {
    pub recipient: EmailAddress,
    pub subject: String,
    pub text: String,
    pub html: String,
}

pub trait MailTransport: Send + Sync {
    fn send_email(&self, email: Email) -> BoxFuture<'_, Result<(), BoxError>>;
}

pub struct SmtpTransport {
    client: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpTransport {
    pub fn new(config: &Config) -> Result<Self, BoxError> {
        let client = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .map_err(|error| format!("SMTP_URL is invalid: {error}"))?
            .build();
        Ok(Self {
            client,
            sender: config.mail_from.clone(),
        })
    }
}

impl MailTransport for SmtpTransport {
    fn send_email(&self, email: Email) -> BoxFuture<'_, Result<(), BoxError>> {
        Box::pin(async move {
            let message = Message::builder()
                .message_id(None)
                .from(self.sender.clone())
                .to(Mailbox::new(None, email.recipient.as_str().parse()?))
                .subject(email.subject)
                .multipart(MultiPart::alternative_plain_html(email.text, email.html))?;
            tokio::time::timeout(SEND_TIMEOUT, self.client.send(message)).await??;
            Ok(())
        })
    }
}
