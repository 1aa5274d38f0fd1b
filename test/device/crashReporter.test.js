const loadCrashReporter = ({ crashlyticsEnabled, createCrashlyticsModule }) => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { crashlyticsEnabled } } }));
  jest.doMock('@react-native-firebase/crashlytics', createCrashlyticsModule);
  return require('../../services/device/crashReporter').crashReporter;
};

afterEach(() => jest.restoreAllMocks());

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

  it('records an unhandled rejection in a release build', () => {
    const recordError = jest.fn();
    const enablePromiseRejectionTracker = jest.fn();
    global.HermesInternal = { enablePromiseRejectionTracker };
    jest.replaceProperty(global, '__DEV__', false);
    loadCrashReporter({
      crashlyticsEnabled: true,
      createCrashlyticsModule: () => ({ getCrashlytics: () => 'instance', recordError }),
    });
    const error = new Error('failure');

    enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

    expect(recordError).toHaveBeenCalledWith('instance', error);
  });

  it('does not load Crashlytics when the build has no Firebase files', () => {
    const createCrashlyticsModule = jest.fn();
    const crashReporter = loadCrashReporter({ crashlyticsEnabled: false, createCrashlyticsModule });

    crashReporter.recordError(new Error('failure'));

    expect(createCrashlyticsModule).not.toHaveBeenCalled();
  });
});
