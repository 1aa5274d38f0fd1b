import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

const FIRST_ANDROID_API_WITH_MODEL_DOWNLOAD = 33;

// Android reports a missing on-device recognizer as a failure of the microphone.
const normalizeErrorCode = (errorCode, requiresOnDevice) =>
  errorCode === 'audio-capture' &&
  requiresOnDevice &&
  !ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
    ? 'on-device-not-supported'
    : errorCode;

export const speech = {
  /** Covers the microphone and, on iOS, speech recognition. */
  getPermission: () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
  requestPermission: () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),

  /**
   * Starts continuous recognition. `onResult({ transcript, isFinal })` receives one utterance at a
   * time: partial results replace each other until a final one. `onError(code)` receives a Web
   * Speech API error code or `on-device-not-supported`. `onEnd()` is always the last call.
   */
  startRecognition: ({ languageTag, requiresOnDevice, onResult, onError, onEnd }) => {
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) =>
        onResult({ transcript: results[0]?.transcript ?? '', isFinal }),
      ),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) =>
        onError(normalizeErrorCode(error, requiresOnDevice)),
      ),
      ExpoSpeechRecognitionModule.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        onEnd();
      }),
    ];
    ExpoSpeechRecognitionModule.start({
      lang: languageTag,
      requiresOnDeviceRecognition: requiresOnDevice,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      iosTaskHint: 'dictation',
    });
  },

  /** Ends recognition after the final result of the current utterance. */
  stopRecognition: () => ExpoSpeechRecognitionModule.stop(),

  /** Ends recognition without a final result. */
  abortRecognition: () => ExpoSpeechRecognitionModule.abort(),

  /** iOS installs language models only through the system's keyboard settings. */
  canDownloadModel: () =>
    Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_API_WITH_MODEL_DOWNLOAD,

  downloadModel: (languageTag) =>
    ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: languageTag }),
};
