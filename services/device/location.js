import * as Location from 'expo-location';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // With only GPS enabled, Android would prompt at every shot and refuse the watch if declined.
  mayShowUserSettingsDialog: false,
};

export const location = {
  getPermission: () => Location.getForegroundPermissionsAsync(),
  requestPermission: () => Location.requestForegroundPermissionsAsync(),

  /**
   * Calls `listener({ lat, lng, accuracyM, isLocationMocked, timestamp })` for each fix; the first
   * may be a cached one. Only Android reports a mocked fix. Resolves to the unsubscribe function,
   * and rejects if the provider cannot start.
   */
  watchPosition: async (listener) => {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords, mocked = false, timestamp }) =>
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          isLocationMocked: mocked,
          timestamp,
        }),
    );
    return () => subscription.remove();
  },
};
