import { findHighestSeverity } from '../../../utils/severity';

describe('findHighestSeverity', () => {
  it.each([
    [['low', 'high', 'medium'], 'high'],
    [[null, 'low', 'medium'], 'medium'],
    [[null], null],
  ])('reduces %j to %s', (severities, expectedSeverity) => {
    expect(findHighestSeverity(severities.map((severity) => ({ severity })))).toBe(
      expectedSeverity,
    );
  });
});
