import {
  formatDateRange,
  formatRelativeTime,
  formatShortDateTime,
} from '../../../utils/formatDate';
import { formatAccuracy, formatCoordinates } from '../../../utils/formatLocation';

// Timestamps without an offset are local, so the results hold in every time zone.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00') }));

describe('formatDateRange', () => {
  it.each([
    ['2027-01-08', null, '8 Jan'],
    ['2027-01-08', '2027-01-08', '8 Jan'],
    ['2027-01-08', '2027-01-12', '8–12 Jan'],
    ['2027-01-28', '2027-02-02', '28 Jan – 2 Feb'],
    ['2026-03-08', '2026-03-12', '8–12 Mar 2026'],
    ['2026-12-28', '2027-01-02', '28 Dec 2026 – 2 Jan 2027'],
  ])('formats %s to %s as %s', (startDate, endDate, expectedText) => {
    expect(formatDateRange(startDate, endDate)).toBe(expectedText);
  });
});

describe('formatShortDateTime', () => {
  it.each([
    ['2027-01-10T10:31:00', '10:31'],
    ['2027-01-09T10:31:00', '9 Jan, 10:31'],
    ['2026-01-09T10:31:00', '9 Jan 2026'],
  ])('formats %s as %s', (timestamp, expectedText) => {
    expect(formatShortDateTime(timestamp)).toBe(expectedText);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-10T12:05:00', 'Just now'],
    ['2027-01-10T11:58:00', '2 min ago'],
    ['2027-01-10T09:00:00', '3 h ago'],
    ['2027-01-09T09:00:00', '1 day ago'],
    ['2027-01-01T09:00:00', '1 Jan'],
  ])('formats %s as %s', (timestamp, expectedText) => {
    expect(formatRelativeTime(timestamp)).toBe(expectedText);
  });
});

describe('formatCoordinates', () => {
  it('shows five decimals, also for zero', () => {
    expect(formatCoordinates({ lat: 51.387424, lng: 0 })).toBe('51.38742, 0.00000');
  });

  it('names a missing location', () => {
    expect(formatCoordinates({ lat: null, lng: null })).toBe('No location');
  });
});

describe('formatAccuracy', () => {
  it('never claims an accuracy of zero metres', () => {
    expect(formatAccuracy(0.3)).toBe('±1 m');
  });
});
