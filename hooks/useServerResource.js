import { useCallback, useEffect, useRef, useState } from 'react';

import { getErrorText } from '../utils/errorText';
import useIsOnline from './useIsOnline';
import useReportError from './useReportError';
import useWorkspace from './useWorkspace';

const INITIAL_STATE = { data: null, error: null, isFetching: true };

/**
 * Loads a resource from the server, showing the cached copy first. A failed request leaves `data`
 * in place beside `error`. It loads again when `dependencies` or connectivity change, and
 * shows what any other screen loads under the same `cacheKey`.
 *
 * @param {string | null} cacheKey Must include every id that `load` uses. Null disables caching.
 * @param {() => Promise<unknown>} load
 * @param {(string | number | boolean | object | null)[]} [dependencies] Compared as JSON.
 */
const useServerResource = (cacheKey, load, dependencies = []) => {
  const { cache, isClosed } = useWorkspace();
  const reportError = useReportError();
  const isOnline = useIsOnline();
  const resourceKey = JSON.stringify([cacheKey, dependencies]);
  const [storedState, setStoredState] = useState({ ...INITIAL_STATE, resourceKey });
  const loadRef = useRef(load);
  const latestRequestId = useRef(0);

  useEffect(() => {
    loadRef.current = load;
  });

  const reload = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    const updateState = (changes) => {
      if (requestId === latestRequestId.current) {
        setStoredState((previous) => ({
          ...(previous.resourceKey === resourceKey ? previous : INITIAL_STATE),
          ...changes,
          resourceKey,
        }));
      }
    };

    const loadResource = loadRef.current;
    try {
      const cachedData = cacheKey && (await cache.getValue(cacheKey));
      updateState({ isFetching: true, ...(cachedData && { data: cachedData }) });
      const data = await (cacheKey ? cache.refreshValue(cacheKey, loadResource) : loadResource());
      updateState({ data, error: null, isFetching: false });
    } catch (error) {
      if (!isClosed()) {
        reportError(error);
        updateState({ error, isFetching: false });
      }
    }
  }, [cache, cacheKey, isClosed, reportError, resourceKey]);

  useEffect(() => {
    reload();
  }, [reload, isOnline]);

  useEffect(() => {
    const showData = (data) => setStoredState((previous) => ({ ...previous, data, error: null }));
    return cache.subscribeToRefreshes(cacheKey, showData);
  }, [cache, cacheKey]);

  const { data, error, isFetching } =
    storedState.resourceKey === resourceKey ? storedState : INITIAL_STATE;
  return {
    data,
    error,
    errorText: error && getErrorText(error),
    isLoading: isFetching && data === null,
    isRefreshing: isFetching && data !== null,
    reload,
  };
};

export default useServerResource;
