import { location as nativeLocation } from '../../services/device/location';

const FIX_INTERVAL_MS = 1000;

const listeners = new Set();
let coordinates = null;
let stopSharedWatch = null;

const emitFix = (listener) => {
  if (!coordinates) return;
  const { latitude, longitude, accuracy } = coordinates;
  // An emulated position keeps the time at which it was set, and would count as stale.
  listener({ lat: latitude, lng: longitude, accuracyM: accuracy, timestamp: Date.now() });
};

// A device reports a fix every second to every watch; a browser reports only changes.
const startSharedWatch = () => {
  const watchId = navigator.geolocation.watchPosition(({ coords }) => {
    coordinates = coords;
    listeners.forEach(emitFix);
  });
  const intervalId = setInterval(() => listeners.forEach(emitFix), FIX_INTERVAL_MS);
  return () => {
    navigator.geolocation.clearWatch(watchId);
    clearInterval(intervalId);
    coordinates = null;
  };
};

/**
 * The location adapter on the Geolocation API. The browser build of expo-location labels fixes
 * with the browser's watch id, and drops them whenever that differs from its own.
 */
export const location = {
  ...nativeLocation,

  watchPosition: async (listener) => {
    if (listeners.size === 0) stopSharedWatch = startSharedWatch();
    listeners.add(listener);
    queueMicrotask(() => emitFix(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) stopSharedWatch();
    };
  },
};
