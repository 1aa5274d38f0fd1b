import Constants from 'expo-constants';

// A build without Firebase files does not link the native module, and importing it would throw.
const crashlyticsModule = Constants.expoConfig.extra.crashlyticsEnabled
  ? require('@react-native-firebase/crashlytics')
  : null;

// getCrashlytics() also installs the handler for uncaught exceptions.
const crashlytics = crashlyticsModule?.getCrashlytics();

export const crashReporter = {
  recordError: (error) => crashlyticsModule?.recordError(crashlytics, error),
};

// Crashlytics tracks the rejections of the `promise` package only, which Hermes does not use. In a
// development build, React Native's own tracker displays them.
if (crashlytics && !__DEV__) {
  global.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => crashReporter.recordError(error),
  });
}
