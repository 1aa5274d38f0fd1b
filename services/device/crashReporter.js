import Constants from 'expo-constants';

// A build without Firebase files does not link the native module, and importing it would throw.
const crashlyticsModule = Constants.expoConfig.extra.crashlyticsEnabled
  ? require('@react-native-firebase/crashlytics')
  : null;

// getCrashlytics() also installs the handlers for uncaught exceptions and rejections.
const crashlytics = crashlyticsModule?.getCrashlytics();

export const crashReporter = {
  recordError: (error) => crashlyticsModule?.recordError(crashlytics, error),
};
