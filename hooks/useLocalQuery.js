import { useCallback, useEffect, useState } from 'react';

import useReportError from './useReportError';
import useWorkspace from './useWorkspace';

// Typing and syncing write many times a second; each query reloads at most this often.
const MIN_RELOAD_INTERVAL_MS = 100;

const INITIAL_STATE = { data: undefined, error: null, isLoading: true };

/** Calls `task` now and on each request, never concurrently or within the minimum interval. */
const startThrottledTask = (task) => {
  let isBusy = false;
  let isRequested = false;
  let isStopped = false;
  let timeoutId;

  const requestRun = async () => {
    isRequested = isBusy;
    if (isBusy) {
      return;
    }
    isBusy = true;
    await task(() => isStopped);
    if (!isStopped) {
      timeoutId = setTimeout(() => {
        isBusy = false;
        if (isRequested) {
          requestRun();
        }
      }, MIN_RELOAD_INTERVAL_MS);
    }
  };

  const stop = () => {
    isStopped = true;
    clearTimeout(timeoutId);
  };

  requestRun();
  return { requestRun, stop };
};

/**
 * Runs a workspace query, and again whenever the database or `dependencies` change. `data` is
 * undefined until the first result, then keeps its last value, and its identity while it is equal.
 *
 * @template T
 * @param {(workspace: import('../services/workspace').Workspace) => Promise<T>} load
 * @param {unknown[]} dependencies
 * @returns {{ data: T | undefined, error: Error | null, isLoading: boolean, reload: () => void }}
 */
const useLocalQuery = (load, dependencies) => {
  const workspace = useWorkspace();
  const reportError = useReportError();
  const [state, setState] = useState(INITIAL_STATE);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let lastJson = null;
    const { requestRun, stop } = startThrottledTask(async (isStopped) => {
      try {
        const data = await load(workspace);
        const json = JSON.stringify(data);
        if (!isStopped() && json !== lastJson) {
          lastJson = json;
          setState({ data, error: null, isLoading: false });
        }
      } catch (error) {
        if (!isStopped() && !workspace.isClosed()) {
          lastJson = null;
          reportError(error);
          setState(({ data }) => ({ data, error, isLoading: false }));
        }
      }
    });
    const unsubscribe = workspace.subscribe(requestRun);
    return () => {
      unsubscribe();
      stop();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `dependencies` covers `load`.
  }, [workspace, reloadCount, ...dependencies]);

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);

  return { ...state, reload };
};

export default useLocalQuery;
