import {
  appendTranscript,
  selectDefaultLanguageTag,
  startDictation,
} from '../../../services/capture/dictation';
import { createFakeSpeech } from '../../support/fakeCaptureAdapters';

const startSession = ({ requiresOnDevice = false } = {}) => {
  const speech = createFakeSpeech();
  const callbacks = { onPartial: jest.fn(), onUtterance: jest.fn(), onEnd: jest.fn() };
  const session = startDictation(speech, { languageTag: 'en-US', requiresOnDevice, ...callbacks });
  return { speech, session, ...callbacks };
};

describe('startDictation', () => {
  it('delivers the final result in place of the partial ones', () => {
    const { speech, session, onUtterance } = startSession();

    speech.emitPartial('crack in');
    speech.emitFinal('crack in bay 3');
    session.stop();

    expect(onUtterance.mock.calls).toEqual([['crack in bay 3']]);
  });

  it('keeps the partial result when a call interrupts the session', () => {
    const { speech, onUtterance } = startSession();

    speech.emitPartial('crack in');
    speech.emitError('interrupted');

    expect(onUtterance.mock.calls).toEqual([['crack in']]);
  });

  it('reports no problem when a stop is answered with a client error', () => {
    const { speech, session, onEnd } = startSession();
    speech.stopRecognition = () => speech.emitError('client');
    speech.emitPartial('crack in');

    session.stop();

    expect(onEnd.mock.calls).toEqual([[null]]);
  });

  it('reports a client error without a stop as an interruption', () => {
    const { speech, onEnd } = startSession();

    speech.emitError('client');

    expect(onEnd.mock.calls).toEqual([['interrupted']]);
  });

  it('aborts the recognizer on finish, so that no event reaches a later session', () => {
    const { speech, session } = startSession();

    session.finish();

    expect(speech.abortRecognition).toHaveBeenCalledTimes(1);
  });

  it('ignores a final result that arrives after finish', () => {
    const { speech, session, onUtterance } = startSession();
    speech.abortRecognition.mockImplementation(() => speech.emitFinal('crack in bay'));
    speech.emitPartial('crack in');

    session.finish();

    expect(onUtterance.mock.calls).toEqual([['crack in']]);
  });

  it('reports no problem for silence after speech', () => {
    const { speech, onEnd } = startSession();

    speech.emitFinal('crack');
    speech.emitError('no-speech');

    expect(onEnd).toHaveBeenCalledWith(null);
  });

  it.each([
    ['language-not-supported', true, 'missingModel'],
    ['service-not-allowed', true, 'missingModel'],
    ['network', true, 'missingModel'],
    ['language-not-supported', false, 'unsupportedLanguage'],
    ['no-speech', false, 'noSpeech'],
    ['audio-capture', false, 'interrupted'],
  ])('maps %s with requiresOnDevice %p to %s', (errorCode, requiresOnDevice, expectedProblem) => {
    const { speech, onEnd } = startSession({ requiresOnDevice });

    speech.emitError(errorCode);

    expect(onEnd).toHaveBeenCalledWith(expectedProblem);
  });
});

describe('appendTranscript', () => {
  it.each([
    ['', ' crack', 'crack'],
    ['Bay 3:', 'crack', 'Bay 3: crack'],
    ['Bay 3\n', 'crack', 'Bay 3\ncrack'],
  ])('joins %j and %j', (text, transcript, expectedText) => {
    expect(appendTranscript(text, transcript)).toBe(expectedText);
  });
});

describe('selectDefaultLanguageTag', () => {
  it.each([
    ['pt-PT', 'pt-PT'],
    ['en-BR', 'en-US'],
    ['ja-JP', 'ja-JP'],
  ])('maps the device language %s to %s', (deviceLanguageTag, expectedTag) => {
    expect(selectDefaultLanguageTag(deviceLanguageTag)).toBe(expectedTag);
  });
});
