import { cleanLine, cleanText, countCharacters, normalizeSearchText } from '../../../utils/text';

it.each([
  ['U+0000', 'a\u0000b', 'ab'],
  ['an unpaired high surrogate', 'a\ud83db', 'ab'],
  ['an unpaired low surrogate', 'a\ude00b', 'ab'],
  ['surrounding whitespace', ' \n a \t', 'a'],
  ['carriage returns', 'a\r\nb\rc', 'a\nb\nc'],
])('cleanText removes %s', (_, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

it('cleanText keeps emoji, tabs and line feeds', () => {
  expect(cleanText('🧱\ta\nb')).toBe('🧱\ta\nb');
});

it('cleanLine joins lines with one space', () => {
  expect(cleanLine('Bay 3\n\n  north')).toBe('Bay 3 north');
});

it('countCharacters counts an emoji once', () => {
  expect(countCharacters('a🧱')).toBe(2);
});

it('normalizeSearchText removes case and diacritics', () => {
  expect(normalizeSearchText('Infiltração')).toBe('infiltracao');
});
