const ADDRESS_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d\u00a1-\uffff]+(-+[a-z\d\u00a1-\uffff]+)*\.)+[a-z\u00a1-\uffff]+$/;
const MAX_ADDRESS_LENGTH = 254;
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const QUOTED_DISPLAY_NAME_PATTERN = /["“][^"“”]*["”]\s*(?=<)/g;
const TOKEN_SEPARATOR_PATTERN = /[\s,;:<>()[\]"“”]+/;
const ENCLOSING_PUNCTUATION_PATTERN = /^['‘’*•-]+|['‘’.!?]+$/g;
// One dotted word between separators, such as "ana.example.com", is an address without its "@".
const MISTYPED_ADDRESS_PATTERN = /^[^\s@]+\.[a-z]{2,}$/i;

const normalizeAddress = (token) =>
  token.replace(ENCLOSING_PUNCTUATION_PATTERN, '').replaceAll('’', "'").toLowerCase();

const isValidAddress = (entry) => entry.length <= MAX_ADDRESS_LENGTH && ADDRESS_PATTERN.test(entry);

const extractFieldEntries = (field) => {
  if (MISTYPED_ADDRESS_PATTERN.test(field)) return [field];
  return field
    .split(TOKEN_SEPARATOR_PATTERN)
    .filter((token) => token.includes('@'))
    .map(normalizeAddress);
};

const extractLineEntries = (line) => {
  const fields = line
    .replace(QUOTED_DISPLAY_NAME_PATTERN, '')
    .split(/[,;]/)
    .map((field) => field.trim())
    .filter(Boolean);
  return line.includes('@') ? fields.flatMap(extractFieldEntries) : fields;
};

/**
 * Extracts the distinct addresses, in lower case, from text copied from a mail client, a
 * spreadsheet or a message. Names beside an address are ignored. A malformed address, or a line
 * without any, is returned in `invalidEntries`, so that nobody is omitted silently.
 *
 * @param {string} text
 * @returns {{ emails: string[], invalidEntries: string[] }}
 */
export const parseEmailList = (text) => {
  const lines = text.replace(INVISIBLE_CHARACTER_PATTERN, '').split(/[\r\n]+/);
  const entries = [...new Set(lines.flatMap(extractLineEntries))];
  return {
    emails: entries.filter(isValidAddress),
    invalidEntries: entries.filter((entry) => !isValidAddress(entry)),
  };
};
