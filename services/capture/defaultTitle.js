const MAX_WORD_COUNT = 8;
const MAX_CHARACTER_COUNT = 60;

// A full stop ends a sentence only before whitespace, so "4.5 mm" stays whole.
const SENTENCE_END_PATTERN = /[.!?](?:\s|$)|[。\n]/;

/** Returns the first words of the first sentence of `description`, or '' if it has none. */
export const extractTitle = (description) => {
  const [sentence] = description.trim().split(SENTENCE_END_PATTERN);
  const words = sentence.trim().split(/\s+/);
  const characters = [...words.slice(0, MAX_WORD_COUNT).join(' ')];
  const isTruncated = words.length > MAX_WORD_COUNT || characters.length > MAX_CHARACTER_COUNT;
  const [initial = '', ...rest] = characters.slice(0, MAX_CHARACTER_COUNT);
  const title = (initial.toUpperCase() + rest.join('')).replace(/[\s,;:]+$/, '');
  return isTruncated ? `${title}…` : title;
};
