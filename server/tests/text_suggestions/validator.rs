use pinproof_server::text_suggestions::{Note, Rejection, validate_suggestion};

const TEXT: &str =
    "the RCD in DB-2 of zone B did not trip at thirty milliamps or 150 mA says Okafor";
const SUGGESTION: &str = "The RCD in DB-2 of zone B didn't trip at 30 mA or 150mA, says Okafor.";

fn validate(text: &str, language_tag: &str, suggestion: &str) -> Result<(), Rejection> {
    validate_suggestion(&Note::new(text, language_tag).unwrap(), suggestion)
}

/// Asserts the result for `SUGGESTION` with each replacement in turn.
fn assert_rejects_edits(edits: &[(&str, &str)], expected: Rejection) {
    for (from, to) in edits {
        let result = validate(TEXT, "en", &SUGGESTION.replace(from, to));
        assert_eq!(result.as_ref(), Err(&expected), "{from} -> {to}");
    }
}

#[test]
fn accepts_same_facts_in_written_form() {
    assert_eq!(validate(TEXT, "en", SUGGESTION), Ok(()));
}

#[test]
fn rejects_changed_number() {
    assert_rejects_edits(
        &[
            ("30", "13"),
            ("30", "-30"),
            (" or 150mA", ""),
            ("trip", "trip two times"),
            ("DB-2", "DB-3"),
        ],
        Rejection::Quantities,
    );
}

#[test]
fn rejects_swapped_numbers() {
    assert_rejects_edits(
        &[("30 mA or 150mA", "150 mA or 30 mA")],
        Rejection::Quantities,
    );
}

#[test]
fn rejects_changed_unit() {
    assert_rejects_edits(&[("30 mA", "30 A"), ("30 mA", "30")], Rejection::Quantities);
}

#[test]
fn rejects_changed_identifier_or_name() {
    assert_rejects_edits(
        &[
            ("RCD", "Rad"),
            ("zone B", "zone C"),
            ("Okafor", "O'Connor"),
            ("says", "says Dave"),
        ],
        Rejection::Identifiers,
    );
}

#[test]
fn rejects_changed_negation() {
    assert_rejects_edits(
        &[("didn't", "did"), ("says", "never says")],
        Rejection::Negations,
    );
}

#[test]
fn rejects_translation() {
    let result = validate(
        "a porta do depósito está quebrada desde ontem",
        "pt",
        "The door of the storeroom has been broken since yesterday.",
    );

    assert_eq!(result, Err(Rejection::Language));
}

#[test]
fn rejects_translation_of_short_note() {
    assert_eq!(
        validate("porta quebrada", "pt", "Puerta rota."),
        Err(Rejection::Content)
    );
}

#[test]
fn rejects_empty_suggestion() {
    assert_eq!(validate("gate is open", "en", ""), Err(Rejection::Content));
}
