export const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED_PERMISSION = { status: 'denied', granted: false, canAskAgain: false };
export const UNDETERMINED_PERMISSION = {
  status: 'undetermined',
  granted: false,
  canAskAgain: true,
};

export const createFakePermission = () => ({
  getPermission: jest.fn(async () => GRANTED_PERMISSION),
  requestPermission: jest.fn(async () => GRANTED_PERMISSION),
});

/** A location provider that is silent until `emitFix` is called. */
export const createFakeLocation = () => {
  const listeners = new Set();
  return {
    ...createFakePermission(),
    watchPosition: async (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitFix: (fix) => listeners.forEach((listener) => listener({ timestamp: Date.now(), ...fix })),
    countWatches: () => listeners.size,
  };
};

export const createFakeSpeech = () => {
  let recognition;
  return {
    ...createFakePermission(),
    startRecognition: jest.fn((options) => {
      recognition = options;
    }),
    stopRecognition: jest.fn(() => recognition.onEnd()),
    abortRecognition: jest.fn(() => recognition.onEnd()),
    canDownloadModel: jest.fn(() => true),
    downloadModel: jest.fn(async () => {}),
    emitPartial: (transcript) => recognition.onResult({ transcript, isFinal: false }),
    emitFinal: (transcript) => recognition.onResult({ transcript, isFinal: true }),
    emitError: (errorCode) => {
      recognition.onError(errorCode);
      recognition.onEnd();
    },
  };
};
