import { location as nativeLocation } from '../../services/device/location';

const FIX_INTERVAL_MS = 1000;

/**
 * The location adapter with a watch on the Geolocation API. The browser build of expo-location
 * confuses its own watch ids with the browser's and then drops every fix.
 */
export const location = {
  ...nativeLocation,

  watchPosition: async (listener) => {
    let position = null;
    const emitFix = () =>
      position &&
      listener({
        lat: position.coords.latitude,
        lng: position.coords.longitude,
        accuracyM: position.coords.accuracy,
        // An emulated position keeps the time at which it was set, and would count as stale.
        timestamp: Date.now(),
      });
    const watchId = navigator.geolocation.watchPosition(
      (newPosition) => {
        position = newPosition;
        emitFix();
      },
      null,
      { maximumAge: Infinity },
    );
    // A phone reports a fix every second; a browser reports only changes.
    const intervalId = setInterval(emitFix, FIX_INTERVAL_MS);

    return () => {
      clearInterval(intervalId);
      navigator.geolocation.clearWatch(watchId);
    };
  },
};
