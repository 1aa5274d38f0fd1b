import { matchesSearch } from '../../../utils/search';

describe('matchesSearch', () => {
  it('ignores case, diacritics, word order and surrounding spaces', () => {
    expect(matchesSearch(' SOUZA joao ', ['João Souza', null])).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesSearch('joao reid', ['João Souza'])).toBe(false);
  });
});
