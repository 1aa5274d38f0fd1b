import { isValidCoordinate } from './locationFix';

const EXIF_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;

/**
 * Returns the RFC 3339 time at which the photo was taken, or null. Without an offset tag, the time
 * is read in the device's time zone.
 */
export const parseExifTime = ({ DateTimeOriginal, OffsetTimeOriginal }) => {
  const match = EXIF_TIME_PATTERN.exec(DateTimeOriginal ?? '');
  if (!match) return null;
  const [, year, month, day, time] = match;
  const offset = /^[+-]\d{2}:\d{2}$/.test(OffsetTimeOriginal) ? OffsetTimeOriginal : '';
  const date = new Date(`${year}-${month}-${day}T${time}${offset}`);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
};

// Android reports signed degrees; iOS reports a magnitude and a hemisphere.
const applyHemisphere = (degrees, reference) =>
  reference === 'S' || reference === 'W' ? -Math.abs(degrees) : Number(degrees);

// Android reports a rational as a string such as "47/10"; iOS reports a number.
const parseRational = (value) => {
  const [numerator, denominator = 1] = String(value).split('/').map(Number);
  return denominator === 0 ? NaN : numerator / denominator;
};

/** Returns the `{ lat, lng, accuracyM }` at which the photo was taken, or null. */
export const parseExifFix = (exif) => {
  const fix = {
    lat: applyHemisphere(exif.GPSLatitude, exif.GPSLatitudeRef),
    lng: applyHemisphere(exif.GPSLongitude, exif.GPSLongitudeRef),
    accuracyM: parseRational(exif.GPSHPositioningError) || null,
  };
  return isValidCoordinate(fix) ? fix : null;
};
