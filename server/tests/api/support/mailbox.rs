use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use futures_util::future::BoxFuture;
use pinproof_server::error::BoxError;
use pinproof_server::mail::{Email, MailTransport};
use regex::Regex;

/// Keeps the emails that the server sends.
#[derive(Default)]
pub struct FakeMailbox {
    emails: Mutex<Vec<Email>>,
    is_unreachable: AtomicBool,
}

impl FakeMailbox {
    pub fn set_unreachable(&self, is_unreachable: bool) {
        self.is_unreachable.store(is_unreachable, Ordering::SeqCst);
    }

    pub fn count_emails(&self) -> usize {
        self.emails.lock().unwrap().len()
    }

    pub fn get_last_email(&self, recipient: &str) -> Email {
        let emails = self.emails.lock().unwrap();
        let email = emails
            .iter()
            .rfind(|email| email.recipient.as_str() == recipient);
        email.expect("recipient has an email").clone()
    }

    pub fn get_last_code(&self, recipient: &str) -> String {
        self.find_in_last_email(recipient, r"(?m)^([0-9A-Z]{4}-[0-9A-Z]{4})$")
    }

    pub fn get_last_token(&self, recipient: &str) -> String {
        self.find_in_last_email(recipient, r"#token=(\S+)")
    }

    fn find_in_last_email(&self, recipient: &str, pattern: &str) -> String {
        let text = self.get_last_email(recipient).text;
        Regex::new(pattern).unwrap().captures(&text).unwrap()[1].to_owned()
    }
}

impl MailTransport for FakeMailbox {
    fn send_email(&self, email: Email) -> BoxFuture<'_, Result<(), BoxError>> {
        Box::pin(async move {
            if self.is_unreachable.load(Ordering::SeqCst) {
                return Err("connection refused".into());
            }
            self.emails.lock().unwrap().push(email);
            Ok(())
        })
    }
}
