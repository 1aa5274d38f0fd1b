import { parseTermsBody } from '../../../utils/termsBody';

it('separates paragraphs at blank lines', () => {
  expect(parseTermsBody('First\nline.\r\n \r\nSecond.\n')).toEqual([
    { isHeading: false, text: 'First\nline.' },
    { isHeading: false, text: 'Second.' },
  ]);
});

it('recognizes a heading without blank lines around it', () => {
  expect(parseTermsBody('Item #1.\n# Photos\nThey are yours.')).toEqual([
    { isHeading: false, text: 'Item #1.' },
    { isHeading: true, text: 'Photos' },
    { isHeading: false, text: 'They are yours.' },
  ]);
});
