/** Each language is named in itself, so the names are not translated. */
const LANGUAGE_NAMES = {
  'en-US': 'English (US)',
  'en-GB': 'English (UK)',
  'en-AU': 'English (Australia)',
  'en-IN': 'English (India)',
  'pt-BR': 'Português (Brasil)',
  'pt-PT': 'Português (Portugal)',
  'es-ES': 'Español (España)',
  'es-MX': 'Español (México)',
  'fr-FR': 'Français',
  'de-DE': 'Deutsch',
  'it-IT': 'Italiano',
  'pl-PL': 'Polski',
};

const MAX_TAIL_CHARACTER_COUNT = 100;

const MISSING_MODEL_ERRORS = ['language-not-supported', 'service-not-allowed', 'network'];

const PROBLEMS_BY_ERROR = {
  'language-not-supported': 'unsupportedLanguage',
  'service-not-allowed': 'unavailable',
  'on-device-not-supported': 'needsConnection',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  network: 'network',
};

export const getLanguageName = (languageTag) => LANGUAGE_NAMES[languageTag] ?? languageTag;

export const listLanguageTags = (deviceLanguageTag) => [
  ...new Set([deviceLanguageTag, ...Object.keys(LANGUAGE_NAMES)]),
];

/**
 * Recognizers refuse tags that pair a language with an unrelated region, such as en-BR, so a
 * listed variant of the device's language is preferred.
 */
export const selectDefaultLanguageTag = (deviceLanguageTag) => {
  if (deviceLanguageTag in LANGUAGE_NAMES) return deviceLanguageTag;
  const [language] = deviceLanguageTag.split('-');
  const variant = Object.keys(LANGUAGE_NAMES).find((tag) => tag.startsWith(`${language}-`));
  return variant ?? deviceLanguageTag;
};

/** Appends `transcript` to `text` without altering `text`. The result is never truncated. */
export const appendTranscript = (text, transcript) => {
  const separator = /\S$/.test(text) ? ' ' : '';
  return text + separator + transcript.trim();
};

/** Returns the last words of a live transcript, which can grow to thousands of characters. */
export const extractTranscriptTail = (transcript) => {
  const characters = [...transcript.trim()];
  return characters.length > MAX_TAIL_CHARACTER_COUNT
    ? `…${characters.slice(-MAX_TAIL_CHARACTER_COUNT).join('')}`
    : characters.join('');
};

const classifyError = (errorCode, requiresOnDevice) =>
  requiresOnDevice && MISSING_MODEL_ERRORS.includes(errorCode)
    ? 'missingModel'
    : (PROBLEMS_BY_ERROR[errorCode] ?? 'interrupted');

/**
 * Runs one recognition session. Every recognized utterance reaches `onUtterance(transcript)` once,
 * including a partial one that the session ends on. `onEnd(problem | null)` is the last call.
 *
 * @returns {{ stop: () => void, finish: () => void }} `stop` waits for the recognizer's final
 *   result; `finish` delivers the current partial result and ends synchronously.
 */
export const startDictation = (
  speech,
  { languageTag, requiresOnDevice, onPartial, onUtterance, onEnd },
) => {
  let pendingTranscript = '';
  let hasUtterance = false;
  let isStopRequested = false;
  let hasEnded = false;
  let problem = null;

  const flushTranscript = () => {
    if (pendingTranscript.trim()) {
      hasUtterance = true;
      onUtterance(pendingTranscript);
    }
    pendingTranscript = '';
    onPartial('');
  };

  const endSession = () => {
    if (hasEnded) return;
    hasEnded = true;
    flushTranscript();
    // Silence after speech is the normal end of a continuous session.
    onEnd(problem === 'noSpeech' && hasUtterance ? null : problem);
  };

  speech.startRecognition({
    languageTag,
    requiresOnDevice,
    onResult: ({ transcript, isFinal }) => {
      if (hasEnded) return;
      pendingTranscript = transcript || pendingTranscript;
      if (isFinal) flushTranscript();
      else onPartial(pendingTranscript);
    },
    onError: (errorCode) => {
      // Android can answer a stop with this error in place of the final result.
      if (isStopRequested && errorCode === 'client') return;
      problem = classifyError(errorCode, requiresOnDevice);
    },
    onEnd: endSession,
  });

  return {
    stop: () => {
      isStopRequested = true;
      speech.stopRecognition();
    },
    finish: () => {
      if (hasEnded) return;
      endSession();
      // After a stop, the late result and end events would be delivered to the next session.
      speech.abortRecognition();
    },
  };
};
