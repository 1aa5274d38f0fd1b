import { extractTitle } from '../../../services/capture/defaultTitle';

describe('extractTitle', () => {
  it.each([
    ['the first sentence', 'crack in bay 3. It runs to the top.', 'Crack in bay 3'],
    ['the first line', 'Loose cover\nNear the gate', 'Loose cover'],
    ['a decimal number whole', 'Gap of 4.5 mm', 'Gap of 4.5 mm'],
    ['eight words of a long sentence', 'a b c d e f g h, i j', 'A b c d e f g h…'],
    ['60 characters of an unbroken text', '裂'.repeat(80), `${'裂'.repeat(60)}…`],
    ['nothing of a blank text', ' \n ', ''],
  ])('keeps %s', (_name, description, expectedTitle) => {
    expect(extractTitle(description)).toBe(expectedTitle);
  });
});
