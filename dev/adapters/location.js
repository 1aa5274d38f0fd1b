import { location as nativeLocation } from '../../services/device/location';

/**
 * The location adapter with a watch on the Geolocation API. The browser build of expo-location
 * confuses its own watch ids with the browser's and then drops every fix.
 */
export const location = {
  ...nativeLocation,

  watchPosition: async (listener) => {
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      listener({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        // An emulated position keeps the time at which it was set, and would count as stale.
        timestamp: Date.now(),
      }),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
