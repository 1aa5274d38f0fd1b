use super::{Command, CommandContext, Vocabulary};
use crate::text_suggestions::words::PhraseList;

pub const VOCABULARY: Vocabulary = Vocabulary {
    marker_words: PhraseList(
        "the, and, is, are, was, were, not, with, of, on, at, from, has, have, there, this, \
         that, it, for, near, needs, be",
    ),
    negations: PhraseList(
        "no, not, never, none, nobody, nothing, nowhere, neither, nor, without, cannot, cant, \
         wont, dont, doesnt, didnt, isnt, arent, wasnt, werent, hasnt, havent, hadnt, couldnt, \
         shouldnt, wouldnt",
    ),
    determiners: PhraseList(
        "the, a, an, this, that, these, those, each, every, any, another, some, its, their, \
         our, his, her, my",
    ),
    function_words: PhraseList(
        "i, we, he, she, it, they, there, is, are, was, were, has, have, had, be, will, and, \
         but, or, of, to, in, on, at, for, from, with, by, near, under, behind",
    ),
    valid_repeats: PhraseList("that, had, her, there"),
    fillers: PhraseList("um, umm, uh, uhh, uhm, er, erm, hmm, hmmm"),
    delimited_fillers: PhraseList("you know, like, basically"),
    opening_fillers: PhraseList("so, okay so, ok so, alright so, so yeah, so basically, basically"),
    subject_openers: PhraseList("the, a, an, i, we, he, she, it, it's, they, there, there's, this"),
    sentence_openers: PhraseList(
        "no, not, also, please, needs, need, must, should, recommend, replace, repair, check, \
         call, see, work, contractor, tenant",
    ),
    noun_modifiers: PhraseList(
        "one, same, first, last, long, short, extended, whole, entire, dry, wet, cold, peak, \
         time, hour, day, week, month, year, cure, curing, drying, cooling, waiting, \
         monitoring, reporting, billing, test, testing, trial, notice, grace, rest, warranty, \
         liability, retention, maintenance, inspection, construction, contract, rental, return, \
         shutdown, to, in, needs, install, installed",
    ),
    noun_complements: PhraseList("of"),
    headings: PhraseList(
        "items, note, notes, defects, findings, following, follows, action, actions, location, \
         cause, status, recommendation, missing, required",
    ),
    contrast_openers: PhraseList(
        "but i, but we, but he, but she, but it, but they, but there, but the, so i, so we",
    ),
    commands: &[
        Command::new("comma", ",", CommandContext::Any),
        Command::new("full stop", ".", CommandContext::Any),
        Command::new("semicolon, semi colon", ";", CommandContext::Any),
        Command::new("question mark", "?", CommandContext::Any),
        Command::new(
            "exclamation mark, exclamation point",
            "!",
            CommandContext::Any,
        ),
        Command::new("new paragraph", "\n\n", CommandContext::Any),
        Command::new("new line", "\n", CommandContext::BeforeSentence),
        Command::new("period", ".", CommandContext::BeforeSentence),
        Command::new("colon", ":", CommandContext::AfterHeading),
    ],
    written_forms: &[
        ("dont", "don't"),
        ("doesnt", "doesn't"),
        ("didnt", "didn't"),
        ("isnt", "isn't"),
        ("arent", "aren't"),
        ("wasnt", "wasn't"),
        ("werent", "weren't"),
        ("hasnt", "hasn't"),
        ("havent", "haven't"),
        ("couldnt", "couldn't"),
        ("shouldnt", "shouldn't"),
        ("gonna", "going to"),
        ("monday", "Monday"),
        ("tuesday", "Tuesday"),
        ("wednesday", "Wednesday"),
        ("thursday", "Thursday"),
        ("friday", "Friday"),
        ("saturday", "Saturday"),
        ("sunday", "Sunday"),
    ],
};
