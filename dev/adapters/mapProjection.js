// Web Mercator. A camera is { x, y, scale }: its centre in world units (0 to 1), and the width of
// the world in pixels.

const MIN_SCALE = 256;
const MAX_SCALE = 256 * 2 ** 21;

export const clampScale = (scale) => Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE);

export const projectPoint = ({ lat, lng }) => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
});

const unprojectLatitude = (y) => (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;

export const convertRegionToCamera = (region, { width, height }) => {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const projectLatitude = (lat) =>
    projectPoint({ lat: Math.min(Math.max(lat, -85), 85), lng: 0 }).y;
  const ySpan =
    projectLatitude(latitude - latitudeDelta / 2) - projectLatitude(latitude + latitudeDelta / 2);
  const scale = Math.min((width * 360) / longitudeDelta, height / ySpan);
  return { ...projectPoint({ lat: latitude, lng: longitude }), scale: clampScale(scale) };
};

export const convertCameraToRegion = ({ x, y, scale }, { width, height }) => ({
  latitude: unprojectLatitude(y),
  longitude: (x - 0.5) * 360,
  latitudeDelta:
    unprojectLatitude(y - height / scale / 2) - unprojectLatitude(y + height / scale / 2),
  longitudeDelta: (width / scale) * 360,
});
