import { normalizeSearchText } from './text';

/** Returns whether every word of `query` occurs in `values`, ignoring case and diacritics. */
export const matchesSearch = (query, values) => {
  const searchableText = normalizeSearchText(values.filter(Boolean).join(' '));
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => searchableText.includes(word));
};
