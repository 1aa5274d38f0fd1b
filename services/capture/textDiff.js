import { diffWordsWithSpace } from 'diff';

// Comparing two unrelated long texts is quadratic; past this distance, all text counts as changed.
const MAX_EDIT_LENGTH = 600;

const selectSegments = (changes, excludedKind) =>
  changes
    .filter((change) => !change[excludedKind])
    .map(({ value, added, removed }) => ({ text: value, isChanged: added || removed }));

/**
 * Compares two texts word by word. Each side's segments concatenate to its exact text.
 *
 * @returns {Record<'before' | 'after', { text: string, isChanged: boolean }[]>}
 */
export const diffText = (before, after) => {
  const changes = diffWordsWithSpace(before, after, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
    { value: before, added: false, removed: true },
    { value: after, added: true, removed: false },
  ];
  return { before: selectSegments(changes, 'added'), after: selectSegments(changes, 'removed') };
};
