//! English grammar corrections from harper-core.

use std::sync::{LazyLock, Mutex, PoisonError};

use harper_core::linting::{LintGroup, Linter};
use harper_core::spell::FstDictionary;
use harper_core::{Dialect, Document, remove_overlaps};

/// An allowlist, since harper's spelling and style rules rewrite trade terms ("spalling").
const ENABLED_RULES: [&str; 16] = [
    "CapitalizePersonalPronouns",
    "DidPast",
    "DoToDueTo",
    "ItsContraction",
    "ModalOf",
    "Months",
    "MoreBetter",
    "PronounInflectionBe",
    "PronounVerbAgreement",
    "SimplePastToPastParticiple",
    "SupposedTo",
    "TheirToThere",
    "ThenThan",
    "ThereToTheir",
    "Theres",
    "ToTwoToo",
];

/// Loaded at first use, since the dictionary takes about 160 MB.
static LINTER: LazyLock<Mutex<LintGroup>> = LazyLock::new(|| {
    let mut linter = LintGroup::new_curated(FstDictionary::curated(), Dialect::American);
    linter.set_all_rules_to(Some(false));
    for rule in ENABLED_RULES {
        linter.config.set_rule_enabled(rule, true);
    }
    Mutex::new(linter)
});

/// Applies each correction that has exactly one candidate. Blocks the thread.
pub fn correct_grammar(text: &str) -> String {
    let document = Document::new_plain_english_curated(text);
    // The linter's only state is a cache, so a panic on one note does not affect the next.
    let mut lints = LINTER
        .lock()
        .unwrap_or_else(PoisonError::into_inner)
        .lint(&document);
    remove_overlaps(&mut lints);
    lints.sort_by_key(|lint| lint.span.start);

    let mut characters: Vec<char> = text.chars().collect();
    for lint in lints.iter().rev() {
        if let [suggestion] = lint.suggestions.as_slice() {
            suggestion.apply(lint.span, &mut characters);
        }
    }
    characters.into_iter().collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn enables_only_rules_that_exist() {
        let linter = LINTER.lock().unwrap();

        let unknown_rules: Vec<_> = ENABLED_RULES
            .into_iter()
            .filter(|rule| !linter.contains_key(rule))
            .collect();

        assert_eq!(unknown_rules, [""; 0]);
    }
}
