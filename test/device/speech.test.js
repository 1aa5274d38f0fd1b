import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { speech } from '../../services/device/speech';
import { describeOnPlatform } from '../support/describeOnPlatform';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: Object.assign(new (require('expo').EventEmitter)(), {
    start: jest.fn(),
    stop: jest.fn(),
    supportsOnDeviceRecognition: () => false,
    androidTriggerOfflineModelDownload: jest.fn(),
  }),
}));

const startRecognition = () => {
  const callbacks = { onResult: jest.fn(), onError: jest.fn(), onEnd: jest.fn() };
  speech.startRecognition({ languageTag: 'pt-BR', requiresOnDevice: true, ...callbacks });
  return callbacks;
};

afterEach(() => ExpoSpeechRecognitionModule.emit('end'));

describe('speech', () => {
  it('starts on-device recognition with partial results in the given language', () => {
    startRecognition();

    expect(ExpoSpeechRecognitionModule.start).toHaveBeenLastCalledWith(
      expect.objectContaining({
        lang: 'pt-BR',
        requiresOnDeviceRecognition: true,
        interimResults: true,
        continuous: true,
      }),
    );
  });

  it('passes on the first alternative of a result', () => {
    const { onResult } = startRecognition();

    ExpoSpeechRecognitionModule.emit('result', {
      isFinal: false,
      results: [{ transcript: 'trinca' }, { transcript: 'tranca' }],
    });

    expect(onResult).toHaveBeenCalledWith({ transcript: 'trinca', isFinal: false });
  });

  it('passes on the error code', () => {
    const { onError } = startRecognition();

    ExpoSpeechRecognitionModule.emit('error', { error: 'language-not-supported', message: '' });

    expect(onError).toHaveBeenCalledWith('language-not-supported');
  });

  it('tells a missing on-device recognizer from a microphone failure', () => {
    const { onError } = startRecognition();

    ExpoSpeechRecognitionModule.emit('error', { error: 'audio-capture', message: '' });

    expect(onError).toHaveBeenCalledWith('on-device-not-supported');
  });

  it('stops listening to events after the end', () => {
    const { onEnd } = startRecognition();

    ExpoSpeechRecognitionModule.emit('end');
    ExpoSpeechRecognitionModule.emit('end');

    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', 'model download', () => {
  it.each([
    [32, false],
    [33, true],
  ])('at API level %i is available: %p', (apiLevel, expectedAvailability) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    expect(speech.canDownloadModel()).toBe(expectedAvailability);
  });

  it('requests the given language', async () => {
    await speech.downloadModel('es-MX');

    expect(ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
      locale: 'es-MX',
    });
  });
});

describeOnPlatform('ios', 'model download', () => {
  it('is unavailable', () => {
    expect(speech.canDownloadModel()).toBe(false);
  });
});
