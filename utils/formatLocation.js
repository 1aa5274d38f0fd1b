import i18n from '../locales';

const COORDINATE_DECIMAL_COUNT = 5;

/** "51.38742, 0.54318", or "No location" when `lat` or `lng` is null. */
export const formatCoordinates = ({ lat, lng }) =>
  Number.isFinite(lat) && Number.isFinite(lng)
    ? `${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`
    : i18n.t('common:location.none');

/** "±4 m" */
export const formatAccuracy = (accuracyM) =>
  i18n.t('common:location.accuracy', { meters: Math.max(1, Math.round(accuracyM)) });
