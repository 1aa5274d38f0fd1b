import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { startDictation } from '../services/capture/dictation';
import useAdapters from './useAdapters';
import useAsyncAction from './useAsyncAction';
import useDevicePermission from './useDevicePermission';
import useIsOnline from './useIsOnline';

/**
 * Speech recognition for a screen; it ends when the screen loses focus or the app enters the
 * background. `onUtterance(transcript)` receives each completed utterance. `problem` names why the
 * last session failed, or is null.
 */
const useDictation = ({ languageTag, onUtterance }) => {
  const { speech } = useAdapters();
  const isOnline = useIsOnline();
  const permission = useDevicePermission(speech);
  const [isListening, setIsListening] = useState(false);
  const [partialTranscript, setPartialTranscript] = useState('');
  const [problem, setProblem] = useState(null);
  const sessionRef = useRef(null);
  const onUtteranceRef = useRef(onUtterance);

  useEffect(() => {
    onUtteranceRef.current = onUtterance;
  });

  const finishListening = useCallback(() => sessionRef.current?.finish(), []);
  useFocusEffect(useCallback(() => finishListening, [finishListening]));

  // A partial transcript exists only in memory, and a background process can be terminated.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') finishListening();
    });
    return () => subscription.remove();
  }, [finishListening]);

  const startAction = useAsyncAction(
    async () => {
      Keyboard.dismiss();
      if (!(await permission.requestPermission())) return;
      sessionRef.current = startDictation(speech, {
        languageTag,
        // A link that is up but carries no data fails with a network error; the retry avoids it.
        requiresOnDevice: !isOnline || problem === 'network',
        onPartial: setPartialTranscript,
        onUtterance: (transcript) => onUtteranceRef.current(transcript),
        onEnd: (endProblem) => {
          setIsListening(false);
          setProblem(endProblem);
        },
      });
      setProblem(null);
      setIsListening(true);
    },
    { onError: () => setProblem('unavailable') },
  );

  return {
    isListening,
    isActive: isListening || startAction.isRunning,
    partialTranscript,
    problem,
    permission,
    toggleListening: () => (isListening ? sessionRef.current.stop() : startAction.run()),
    /** Ends the session at once, after passing its partial transcript to `onUtterance`. */
    finishListening,
    dismissProblem: () => setProblem(null),
  };
};

export default useDictation;
