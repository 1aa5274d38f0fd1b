use pinproof_server::text_suggestions::Note;

use crate::suggest_text;

async fn assert_rewrites(cases: &[(&str, &str, &str)]) {
    let mut suggestions = Vec::new();
    for (language_tag, text, _) in cases {
        suggestions.push(suggest_text(text, language_tag).await.expect(text));
    }
    let expected: Vec<_> = cases.iter().map(|case| case.2).collect();
    assert_eq!(suggestions, expected);
}

async fn assert_unchanged(cases: &[(&str, &str)]) {
    let cases: Vec<_> = cases.iter().map(|&(tag, text)| (tag, text, text)).collect();
    assert_rewrites(&cases).await;
}

#[tokio::test]
async fn removes_fillers() {
    assert_rewrites(&[
        ("en", "so um the gate is, uh, open", "The gate is open."),
        (
            "en",
            "Checked pipes, uh, valves and pumps.",
            "Checked pipes, valves and pumps.",
        ),
        (
            "pt",
            "então o portão está aberto, né?",
            "O portão está aberto.",
        ),
        (
            "es",
            "este el portón eh está abierto",
            "El portón está abierto.",
        ),
    ])
    .await;
}

#[tokio::test]
async fn keeps_fillers_that_are_words() {
    assert_unchanged(&[
        ("en", "The film is 80 um thick."),
        ("en", "Called the ER about the hum."),
        ("pt", "Um pilar tem um furo."),
        ("es", "Este no funciona."),
        ("es", "En el lado este la pintura se cae."),
        ("es", "Fachadas norte, este, oeste."),
    ])
    .await;
}

#[tokio::test]
async fn removes_restarts() {
    assert_rewrites(&[
        (
            "en",
            "The the leak is in the in the attic",
            "The leak is in the attic.",
        ),
        ("es", "fuga en la en la cocina", "Fuga en la cocina."),
    ])
    .await;
}

#[tokio::test]
async fn keeps_valid_repeats() {
    assert_unchanged(&[
        ("en", "The log was filled in in March."),
        ("en", "The keypad code is 4 4 7 7."),
        ("en", "Shipped from Walla Walla."),
        ("pt", "O reco reco vem do motor."),
    ])
    .await;
}

#[tokio::test]
async fn applies_spoken_punctuation() {
    assert_rewrites(&[
        (
            "en",
            "gate open comma lock cut period we called security",
            "Gate open, lock cut. We called security.",
        ),
        (
            "en",
            "gate open new paragraph lock cut",
            "Gate open.\n\nLock cut.",
        ),
        (
            "pt",
            "portão aberto ponto o cadeado sumiu",
            "Portão aberto. O cadeado sumiu.",
        ),
        ("es", "quién abrió signo de interrogación", "¿Quién abrió?"),
    ])
    .await;
}

#[tokio::test]
async fn keeps_commands_that_are_words() {
    assert_rewrites(&[
        (
            "en",
            "still in the notice period",
            "Still in the notice period.",
        ),
        (
            "en",
            "truck did not come to a full stop",
            "Truck did not come to a full stop.",
        ),
        (
            "en",
            "plumber ran new line to the tank",
            "Plumber ran new line to the tank.",
        ),
        (
            "en",
            "worker had colon surgery",
            "Worker had colon surgery.",
        ),
        ("pt", "medido ponto a ponto", "Medido ponto a ponto."),
        (
            "pt",
            "solda falhou em dois pontos",
            "Solda falhou em dois pontos.",
        ),
        (
            "es",
            "detectado punto caliente",
            "Detectado punto caliente.",
        ),
        (
            "es",
            "el operario sigue en coma",
            "El operario sigue en coma.",
        ),
    ])
    .await;
}

#[tokio::test]
async fn writes_quantities_in_digits_and_symbols() {
    assert_rewrites(&[
        ("en", "gap of two to three millimeters", "Gap of 2 to 3 mm."),
        ("en", "slope is sixteen percent", "Slope is 16%."),
        ("pt", "vão de três vírgula dois metros", "Vão de 3,2 m."),
        ("es", "faltan sesenta metros cúbicos", "Faltan 60 m³."),
    ])
    .await;
}

#[tokio::test]
async fn keeps_ambiguous_quantities() {
    assert_unchanged(&[
        ("en", "The supply is two twenty volts."),
        ("en", "The gap is point five millimeters."),
        ("en", "Two meters are unsealed."),
        ("en", "There are hundreds of pits."),
        ("pt", "Vala de um metro e meio."),
        ("pt", "Obra na Rua Quinze de Novembro."),
    ])
    .await;
}

#[tokio::test]
async fn corrects_english_grammar() {
    assert_rewrites(&[(
        "en",
        "i think it should of been sealed",
        "I think it should have been sealed.",
    )])
    .await;
}

#[tokio::test]
async fn keeps_trade_terms_identifiers_and_layout() {
    assert_unchanged(&[
        (
            "en",
            "The cant strip and the screed show spalling near MCC-4.",
        ),
        ("en", "kVA rating is approx. half of the load at -5 °C."),
        (
            "en",
            "Open items:\n- grout\n  - bay 2\n\nSee https://example.com/a_b",
        ),
    ])
    .await;
}

#[tokio::test]
async fn follows_language_of_text_over_language_of_user() {
    assert_rewrites(&[
        (
            "en-US",
            "falta um parafuso na base do corrimão",
            "Falta um parafuso na base do corrimão.",
        ),
        ("en-US", "falta um parafuso", "Falta um parafuso."),
        (
            "de-DE",
            "um the door is not closing at the top",
            "The door is not closing at the top.",
        ),
    ])
    .await;
}

#[tokio::test]
async fn keeps_tag_word_at_end_of_clause() {
    assert_rewrites(&[(
        "pt-BR",
        "a bomba tá sem pressão na saída tá",
        "A bomba está sem pressão na saída tá.",
    )])
    .await;
}

#[test]
fn refuses_text_without_supported_language() {
    for (language_tag, text) in [
        ("de-DE", "riss um das fenster"),
        ("en-US", "der riss um das fenster ist nicht verschlossen"),
        ("es-ES", "la fissure de la dalle n'est pas encore réparée"),
        ("pl-PL", "pęknięcie ściany i uszkodzona rura w piwnicy"),
        ("en-US", "北墙有一条裂缝，长约40厘米"),
        ("not a tag", "gate is open"),
        ("en", "... ,,, ???"),
        ("en", "🚧🚧🚧🚧🚧"),
    ] {
        assert!(Note::new(text, language_tag).is_none(), "{text}");
    }
}

#[tokio::test]
async fn keeps_text_that_has_only_fillers() {
    assert_unchanged(&[("en", "uh uh hmm uh")]).await;
}
