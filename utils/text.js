const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;

/**
 * Normalizes line ends, trims, and removes unpaired surrogates and control characters other than
 * line feed and tab. PostgreSQL cannot store U+0000, and an unpaired surrogate is invalid UTF-8.
 *
 * @param {string | null | undefined} text
 */
export const cleanText = (text) =>
  (text ?? '')
    .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : ''))
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .trim();

/** Applies `cleanText` and replaces each run of whitespace with one space. */
export const cleanLine = (text) => cleanText(text).replace(/\s+/g, ' ');

/** Counts Unicode code points, as the server does; `length` counts UTF-16 code units. */
export const countCharacters = (text) => Array.from(text).length;

/** Returns at most the first `maxLength` code points of `text`. */
export const truncateText = (text, maxLength) => Array.from(text).slice(0, maxLength).join('');

/** Removes case and diacritics, so that "ação" matches "Acao". */
export const normalizeSearchText = (text) =>
  cleanLine(text).normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
