use std::collections::HashMap;

use fluent_templates::{Loader, static_loader};

use crate::language::Language;

static_loader! {
    static LOCALES = {
        locales: "locales/mail",
        fallback_language: "en",
        // Some mail clients draw the Unicode isolation marks around arguments as boxes.
        customise: |bundle| bundle.set_use_isolating(false),
    };
}

/// Looks up the attributes of one message in `locales/mail/`.
pub struct Translator<'a> {
    pub language: Language,
    pub message_id: &'static str,
    pub arguments: &'a [(&'static str, &'a str)],
}

impl Translator<'_> {
    pub fn translate(&self, attribute: &str) -> String {
        let arguments: HashMap<_, _> = self
            .arguments
            .iter()
            .map(|&(name, value)| (name.into(), value.into()))
            .collect();
        let text_id = format!("{}.{attribute}", self.message_id);
        LOCALES.lookup_with_args(&self.language.to_identifier(), &text_id, &arguments)
    }
}
