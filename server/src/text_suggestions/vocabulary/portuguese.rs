use super::{Command, CommandContext, Vocabulary};
use crate::text_suggestions::words::PhraseList;

pub const VOCABULARY: Vocabulary = Vocabulary {
    marker_words: PhraseList(
        "não, uma, com, em, na, do, da, dos, das, ao, é, o, os, foi, tem, sem, pelo, pela, há, \
         são, estão",
    ),
    negations: PhraseList(
        "não, nao, nunca, jamais, nem, nenhum, nenhuma, ninguém, nada, sem, tampouco",
    ),
    determiners: PhraseList(
        "o, a, os, as, um, uma, este, esta, esse, essa, aquele, aquela, cada, do, da, dos, das, \
         no, na, nos, nas, ao, à, num, numa, neste, nesta, nesse, nessa, naquele, deste, desse, \
         daquele, pelo, pela, pro, seu, sua",
    ),
    function_words: PhraseList(
        "eu, ele, ela, eles, elas, se, é, está, estão, foi, tem, e, mas, ou, que, de, em, com, \
         por, para, pra",
    ),
    valid_repeats: PhraseList("se, é, para"),
    fillers: PhraseList("hã, ãh, ahn, hum, humm, hmm, eh, éé, ééé, né, tipo assim"),
    delimited_fillers: PhraseList("tipo, sabe"),
    opening_fillers: PhraseList("então, bom, enfim"),
    subject_openers: PhraseList("o, a, os, as, um, uma, eu, ele, ela, eles, elas, tem, há"),
    sentence_openers: PhraseList(
        "não, também, falta, faltam, precisa, favor, recomendo, trocar, refazer, verificar, \
         chamar, avisar, corrigir, substituir",
    ),
    noun_modifiers: PhraseList(
        "de, em, por, sem, outro, mesmo, único, último, primeiro, segundo, terceiro, algum, \
         nenhum, qualquer, certo, tal, meio, bater, bate, bateu, bateram, marcar, registrar, \
         instalar, falta, tem",
    ),
    noun_complements: PhraseList("de, do, da, dos, das"),
    headings: PhraseList(
        "pendências, observação, observações, nota, itens, seguinte, seguintes, causa, local, \
         recomendação, ação, conclusão",
    ),
    contrast_openers: PhraseList("mas, porém"),
    commands: &[
        Command::new("vírgula", ",", CommandContext::Any),
        Command::new("ponto final", ".", CommandContext::Any),
        Command::new("ponto e vírgula", ";", CommandContext::Any),
        Command::new("ponto de interrogação", "?", CommandContext::Any),
        Command::new("ponto de exclamação", "!", CommandContext::Any),
        Command::new(
            "novo parágrafo, ponto parágrafo",
            "\n\n",
            CommandContext::Any,
        ),
        Command::new("nova linha", "\n", CommandContext::BeforeSentence),
        Command::new("ponto", ".", CommandContext::BeforeSentence),
        Command::new("dois pontos", ":", CommandContext::AfterHeading),
    ],
    written_forms: &[
        ("tá", "está"),
        ("tô", "estou"),
        ("tava", "estava"),
        ("tavam", "estavam"),
        ("pra", "para"),
        ("pras", "para as"),
    ],
};
