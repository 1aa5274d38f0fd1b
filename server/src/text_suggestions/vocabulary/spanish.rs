use super::{Command, CommandContext, Vocabulary};
use crate::text_suggestions::words::PhraseList;

pub const VOCABULARY: Vocabulary = Vocabulary {
    marker_words: PhraseList(
        "y, el, los, las, del, una, con, hay, sin, tiene, están, fue, pero, muy, en, al",
    ),
    negations: PhraseList(
        "no, nunca, jamás, ni, ningún, ninguno, ninguna, nadie, nada, sin, tampoco",
    ),
    determiners: PhraseList(
        "el, la, los, las, un, una, este, esta, ese, esa, aquel, aquella, cada, del, al, su",
    ),
    function_words: PhraseList(
        "yo, se, es, está, están, fue, hay, tiene, y, pero, o, que, a, de, en, con, por, para",
    ),
    valid_repeats: PhraseList("este, para"),
    fillers: PhraseList("eh, ehh, ehm, em, emm, mmm, hmm"),
    delimited_fillers: PhraseList("o sea, pues, digamos"),
    opening_fillers: PhraseList("este, bueno, pues, o sea, entonces"),
    subject_openers: PhraseList("el, la, los, las, un, una, yo, hay"),
    sentence_openers: PhraseList(
        "no, se, también, tampoco, falta, faltan, favor, recomiendo, cambiar, revisar, reparar, \
         llamar, avisar, corregir, sustituir",
    ),
    noun_modifiers: PhraseList(
        "a, de, en, por, sin, otro, mismo, único, último, primer, segundo, tercer, algún, \
         ningún, cualquier, cierto, tal, buen, medio, no, se, nadie, instalar, falta, hay",
    ),
    noun_complements: PhraseList("de, del"),
    headings: PhraseList(
        "faltantes, pendientes, observación, observaciones, nota, siguiente, siguientes, causa, \
         ubicación, recomendación, acción, conclusión",
    ),
    contrast_openers: PhraseList("pero"),
    commands: &[
        Command::new("coma", ",", CommandContext::OutsideSubjunctive),
        Command::new(
            "punto final, punto y seguido, punto seguido",
            ".",
            CommandContext::Any,
        ),
        Command::new("punto y coma", ";", CommandContext::Any),
        Command::new("signo de interrogación", "?", CommandContext::Any),
        Command::new("signo de exclamación", "!", CommandContext::Any),
        Command::new("punto y aparte, nuevo párrafo", "\n\n", CommandContext::Any),
        Command::new("nueva línea", "\n", CommandContext::BeforeSentence),
        Command::new("punto", ".", CommandContext::BeforeSentence),
        Command::new("dos puntos", ":", CommandContext::AfterHeading),
    ],
    written_forms: &[],
};
