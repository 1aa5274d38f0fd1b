import { isApproximate, searchBestFix } from '../../../services/capture/locationFix';
import { createFakeLocation } from '../../support/fakeCaptureAdapters';

const MINUTE_MS = 60_000;

const startSearch = (options) => {
  const location = createFakeLocation();
  const onFix = jest.fn();
  const onEnd = jest.fn();
  const cancelSearch = searchBestFix(location, { onFix, onEnd, ...options });
  return { location, onFix, onEnd, cancelSearch };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('searchBestFix', () => {
  it('prefers a fresh 30 m fix to a 20-minute-old 5 m fix', () => {
    const { location, onFix } = startSearch();

    location.emitFix({ lat: 10, lng: 10, accuracyM: 5, timestamp: Date.now() - 20 * MINUTE_MS });
    location.emitFix({ lat: 51.4, lng: 0.5, accuracyM: 30 });

    expect(onFix.mock.calls).toEqual([[{ lat: 51.4, lng: 0.5, accuracyM: 30 }]]);
  });

  it('reports no fix when the provider only repeats a 20-minute-old one', () => {
    const { location, onFix } = startSearch();
    const staleFix = { lat: 10, lng: 10, accuracyM: 5, timestamp: Date.now() - 20 * MINUTE_MS };

    location.emitFix(staleFix);
    location.emitFix(staleFix);

    expect(onFix).not.toHaveBeenCalled();
  });

  it('accepts a stream of satellite-timed fixes when the device clock is years wrong', () => {
    jest.setSystemTime(new Date('2015-01-01T00:00:00Z'));
    const { location, onFix } = startSearch();
    const timestamp = Date.parse('2027-01-10T10:00:00Z');

    location.emitFix({ lat: 51.4, lng: 0.5, accuracyM: 9, timestamp });
    location.emitFix({ lat: 51.4, lng: 0.5, accuracyM: 8, timestamp: timestamp + 1000 });

    expect(onFix.mock.calls).toEqual([[{ lat: 51.4, lng: 0.5, accuracyM: 8 }]]);
  });

  it('reports only fixes that improve on the accuracy so far', () => {
    const { location, onFix } = startSearch({ initialFix: { lat: 1, lng: 1, accuracyM: 20 } });

    location.emitFix({ lat: 2, lng: 2, accuracyM: 40 });
    location.emitFix({ lat: 3, lng: 3, accuracyM: 6 });
    location.emitFix({ lat: 4, lng: 4, accuracyM: 12 });

    expect(onFix.mock.calls).toEqual([[{ lat: 3, lng: 3, accuracyM: 6 }]]);
  });

  it('ignores the coordinate 0,0', () => {
    const { location, onFix } = startSearch();

    location.emitFix({ lat: 0, lng: 0, accuracyM: 5 });

    expect(onFix).not.toHaveBeenCalled();
  });

  it('ends after 10 seconds when the provider never starts', () => {
    const onEnd = jest.fn();
    searchBestFix({ watchPosition: () => new Promise(() => {}) }, { onFix: jest.fn(), onEnd });

    jest.advanceTimersByTime(10_000);

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('accepts a fix until the timeout and none after it', () => {
    const { location, onFix } = startSearch();

    jest.advanceTimersByTime(9_999);
    location.emitFix({ lat: 1, lng: 1, accuracyM: 20 });
    jest.advanceTimersByTime(1);
    location.emitFix({ lat: 2, lng: 2, accuracyM: 3 });

    expect(onFix.mock.calls).toEqual([[{ lat: 1, lng: 1, accuracyM: 20 }]]);
  });

  it('ends at once when location services are off', async () => {
    const onEnd = jest.fn();
    const location = { watchPosition: () => Promise.reject(new Error('services are disabled')) };

    searchBestFix(location, { onFix: jest.fn(), onEnd });
    await jest.advanceTimersByTimeAsync(0);

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('releases the provider when cancelled before the watch has started', async () => {
    const { location, cancelSearch } = startSearch();

    cancelSearch();
    await jest.advanceTimersByTimeAsync(0);

    expect(location.countWatches()).toBe(0);
  });
});

describe('isApproximate', () => {
  it.each([
    [50, false],
    [50.1, true],
    [null, false],
  ])('for an accuracy of %p m is %p', (accuracyM, expected) => {
    expect(isApproximate({ accuracyM })).toBe(expected);
  });
});
