import { createFakePermission } from './createFakePermission';

let recognition = null;

const endRecognition = () => {
  const endedRecognition = recognition;
  recognition = null;
  endedRecognition?.onEnd();
};

const failRecognition = (errorCode) => {
  recognition.onError(errorCode);
  endRecognition();
};

/** Drives the fake recognizer. Exposed as `window.pinproof.speech`. */
export const speechControls = {
  isPermissionGranted: true,
  hasOfflineModel: true,
  emitResult: (transcript, { isFinal = true } = {}) =>
    recognition.onResult({ transcript, isFinal }),
  emitError: failRecognition,
};

/** The speech adapter without audio: transcripts come from `speechControls`. */
export const speech = {
  ...createFakePermission(speechControls),

  startRecognition: (options) => {
    recognition = options;
    console.info('Dictate with: pinproof.speech.emitResult("crack in the east wall")');
    if (options.requiresOnDevice && !speechControls.hasOfflineModel) {
      queueMicrotask(() => failRecognition('language-not-supported'));
    }
  },

  stopRecognition: endRecognition,
  abortRecognition: endRecognition,

  canDownloadModel: () => true,

  downloadModel: async () => {
    speechControls.hasOfflineModel = true;
  },
};
