import { useRef, useState } from 'react';

import { getErrorText, getFieldErrorTexts } from '../utils/errorText';
import useReportError from './useReportError';

/**
 * Tracks an action that the user starts. `run` passes its arguments to `action`, ignores a call
 * while one is running, never rejects, and resolves with whether the action succeeded.
 *
 * @param {(...parameters: any[]) => Promise<unknown>} action
 * @param {{ onError?: (error: Error) => void }} [options]
 */
const useAsyncAction = (action, { onError } = {}) => {
  const reportError = useReportError();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  // State updates too late to stop the second of two taps in one frame.
  const isRunningRef = useRef(false);

  const run = async (...parameters) => {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...parameters);
      return true;
    } catch (actionError) {
      reportError(actionError);
      setError(actionError);
      onError?.(actionError);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return {
    run,
    isRunning,
    error,
    errorText: error && getErrorText(error),
    fieldErrors: getFieldErrorTexts(error),
    reset: () => setError(null),
  };
};

export default useAsyncAction;
