import { parseExifFix, parseExifTime } from '../../../services/capture/exif';

describe('parseExifTime', () => {
  it('applies the offset tag', () => {
    const exif = { DateTimeOriginal: '2026:03:04 09:15:00', OffsetTimeOriginal: '-03:00' };

    expect(parseExifTime(exif)).toBe('2026-03-04T12:15:00.000Z');
  });

  it('reads a time without an offset in the device time zone', () => {
    const expectedTime = new Date(2026, 2, 4, 9, 15).toISOString();

    expect(parseExifTime({ DateTimeOriginal: '2026:03:04 09:15:00' })).toBe(expectedTime);
  });

  it.each([undefined, '', '0000:00:00 00:00:00'])('returns null for %p', (DateTimeOriginal) => {
    expect(parseExifTime({ DateTimeOriginal })).toBeNull();
  });
});

describe('parseExifFix', () => {
  it.each([
    ['unsigned degrees', 23.5, 46.6],
    ['signed degrees', -23.5, -46.6],
  ])('locates %s in the southern and western hemispheres', (_name, GPSLatitude, GPSLongitude) => {
    const exif = { GPSLatitude, GPSLatitudeRef: 'S', GPSLongitude, GPSLongitudeRef: 'W' };

    expect(parseExifFix(exif)).toEqual({ lat: -23.5, lng: -46.6, accuracyM: null });
  });

  it('keeps the positioning error as the accuracy', () => {
    const exif = { GPSLatitude: 51.4, GPSLongitude: 0.5, GPSHPositioningError: 4.7 };

    expect(parseExifFix(exif)).toEqual({ lat: 51.4, lng: 0.5, accuracyM: 4.7 });
  });

  it.each([
    ['47/10', 4.7],
    ['47/0', null],
  ])('reads the rational positioning error %p as %p', (GPSHPositioningError, expectedAccuracyM) => {
    const exif = { GPSLatitude: 51.4, GPSLongitude: 0.5, GPSHPositioningError };

    expect(parseExifFix(exif).accuracyM).toBe(expectedAccuracyM);
  });

  it.each([
    ['missing tags', {}],
    ['redacted tags', { GPSLatitude: 0, GPSLongitude: 0 }],
    ['an impossible latitude', { GPSLatitude: 91, GPSLongitude: 10 }],
  ])('returns null for %s', (_name, exif) => {
    expect(parseExifFix(exif)).toBeNull();
  });
});
