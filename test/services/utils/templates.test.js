import { parseColor } from '../../../utils/templates';

describe('parseColor', () => {
  it.each([
    ['#1D4ED8', '#1D4ED8'],
    [' 1d4ed8 ', '#1D4ED8'],
    ['#0af', '#00AAFF'],
    ['#1D4E', null],
    ['blue', null],
    ['', null],
  ])('converts %j to %j', (text, expectedColor) => {
    expect(parseColor(text)).toBe(expectedColor);
  });
});
