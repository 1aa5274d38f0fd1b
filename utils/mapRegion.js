/** @typedef {{ latitude: number, longitude: number, latitudeDelta: number, longitudeDelta: number }} Region */

// About 55 m of latitude: the closest view that every map provider can show.
const MIN_DELTA = 0.0005;
// About 2 m: pins this close overlap at every zoom level.
const MAX_COINCIDENT_DELTA = 0.00002;
const MAX_LATITUDE_DELTA = 140;
const MAX_LONGITUDE_DELTA = 340;
const MARGIN_FACTOR = 1.6;
const MIN_ZOOM_GAIN = 1.5;

export const SITE_DELTA = 0.002;

export const WORLD_REGION = { latitude: 20, longitude: 0, latitudeDelta: 100, longitudeDelta: 100 };

const computeRange = (values) => {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  return { center: (minimum + maximum) / 2, span: maximum - minimum };
};

const computeRanges = (points) => [
  computeRange(points.map(({ lat }) => lat)),
  computeRange(points.map(({ lng }) => lng)),
];

/** Multiplies the deltas of `region` by `factor`, within the limits of the map. */
export const scaleRegion = (region, factor) => ({
  ...region,
  latitudeDelta: Math.min(region.latitudeDelta * factor, MAX_LATITUDE_DELTA),
  longitudeDelta: Math.min(region.longitudeDelta * factor, MAX_LONGITUDE_DELTA),
});

/**
 * Returns the region that contains `points` with a margin.
 *
 * @param {{ lat: number, lng: number }[]} points At least one.
 * @returns {Region}
 */
export const computeBoundingRegion = (points, minDelta = MIN_DELTA) => {
  const [latitudeRange, longitudeRange] = computeRanges(points);
  const region = {
    latitude: latitudeRange.center,
    longitude: longitudeRange.center,
    latitudeDelta: Math.max(latitudeRange.span, minDelta / MARGIN_FACTOR),
    longitudeDelta: Math.max(longitudeRange.span, minDelta / MARGIN_FACTOR),
  };
  return scaleRegion(region, MARGIN_FACTOR);
};

/** Returns whether zooming in from `currentRegion` would move `pins` apart. */
export const canSeparatePins = (pins, currentRegion) => {
  if (computeRanges(pins).every(({ span }) => span <= MAX_COINCIDENT_DELTA)) return false;
  const { latitudeDelta, longitudeDelta } = computeBoundingRegion(pins);
  return (
    currentRegion.latitudeDelta > latitudeDelta * MIN_ZOOM_GAIN &&
    currentRegion.longitudeDelta > longitudeDelta * MIN_ZOOM_GAIN
  );
};
