import { findTimeZone, searchTimeZones } from '../../../utils/timeZones';

describe('time zones', () => {
  it.each([
    ['sao paulo', 'America/Sao_Paulo'],
    ['Manchester', 'Europe/London'],
    ['portugal lisbon', 'Europe/Lisbon'],
    ['America/New_York', 'America/New_York'],
    ['india +05:30', 'Asia/Kolkata'],
    ['utc', 'UTC'],
  ])('finds "%s" first', (query, expectedName) => {
    expect(searchTimeZones(query)[0].name).toBe(expectedName);
  });

  it('resolves the legacy name that a device reports', () => {
    expect(findTimeZone('Asia/Calcutta').name).toBe('Asia/Kolkata');
  });

  it('labels an unlisted zone with its name', () => {
    expect(findTimeZone('Etc/GMT+3').label).toBe('Etc/GMT+3');
  });
});
