import { parseEmailList } from '../../../utils/emailList';

it.each([
  ['commas', 'ana@example.com,tom@example.org, '],
  ['semicolons', 'ana@example.com; tom@example.org;'],
  ['new lines', 'ana@example.com\r\n\r\ntom@example.org\n'],
  ['spaces and capitals', '  Ana@Example.com   TOM@example.org '],
  ['display names', 'Ana Souza <ana@example.com>; tom@example.org'],
  ['quoted names with commas', '"Souza, Ana" <ana@example.com>, "T.Reid" <tom@example.org>'],
  ['unquoted names with commas', 'Souza, Ana <ana@example.com>; Reid, Tom<tom@example.org>'],
  ['an address as the display name', "'ana@example.com' <ana@example.com>; tom@example.org"],
  ['spreadsheet rows', 'Ana Souza\tana@example.com\tLead\nTom Reid\ttom@example.org\tAgent'],
  ['CSV rows', 'Ana,Souza,ana@example.com\n"Tom","Reid","tom@example.org"'],
  ['mailto links', 'mailto:ana@example.com [mailto:tom@example.org]'],
  ['a bulleted list', '- ana@example.com (Ana)\n•tom@example.org'],
  ['a sentence', 'Please add ana@example.com and tom@example.org.'],
  ['invisible characters', '\u202aana@example.com\u202c\u00a0tom@\u200bexample.org'],
  ['repeated addresses', 'ana@example.com, tom@example.org, ANA@example.com'],
])('reads a list with %s', (_, text) => {
  expect(parseEmailList(text)).toEqual({
    emails: ['ana@example.com', 'tom@example.org'],
    invalidEntries: [],
  });
});

it('keeps punctuation inside an address', () => {
  expect(parseEmailList('sean.o’neil+site@mail.my-firm.co.uk').emails).toEqual([
    "sean.o'neil+site@mail.my-firm.co.uk",
  ]);
});

it.each([
  ['no top-level domain', 'tom@example, ana@example.com', 'tom@example'],
  ['no @', 'ana@example.com, tom.example.org', 'tom.example.org'],
  ['no separator', 'ana@example.com a@b.comc@d.com', 'a@b.comc@d.com'],
  ['consecutive dots', 'ana@example.com tom..reid@example.org', 'tom..reid@example.org'],
  ['only a name on its line', 'ana@example.com\nTom Reid', 'Tom Reid'],
])('reports an entry with %s', (_, text, invalidEntry) => {
  expect(parseEmailList(text)).toEqual({
    emails: ['ana@example.com'],
    invalidEntries: [invalidEntry],
  });
});

it('finds nothing in blank text', () => {
  expect(parseEmailList(' \n, ;')).toEqual({ emails: [], invalidEntries: [] });
});
