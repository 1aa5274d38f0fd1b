const loadCrashReporter = ({ crashlyticsEnabled, createCrashlyticsModule }) => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { crashlyticsEnabled } } }));
  jest.doMock('@react-native-firebase/crashlytics', createCrashlyticsModule);
  return require('../../services/device/crashReporter').crashReporter;
};

describe('crashReporter', () => {
  it('records the error in Crashlytics when the build has Firebase files', () => {
    const recordError = jest.fn();
    const crashReporter = loadCrashReporter({
      crashlyticsEnabled: true,
      createCrashlyticsModule: () => ({ getCrashlytics: () => 'instance', recordError }),
    });
    const error = new Error('failure');

    crashReporter.recordError(error);

    expect(recordError).toHaveBeenCalledWith('instance', error);
  });

  it('does not load Crashlytics when the build has no Firebase files', () => {
    const createCrashlyticsModule = jest.fn();
    const crashReporter = loadCrashReporter({ crashlyticsEnabled: false, createCrashlyticsModule });

    crashReporter.recordError(new Error('failure'));

    expect(createCrashlyticsModule).not.toHaveBeenCalled();
  });
});
