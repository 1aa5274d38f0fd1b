import { useEffect, useReducer } from 'react';

import { formatRelativeTime } from '../utils/formatDate';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns `timestamp` as "2 min ago" (null for null), and re-renders as the text ages. */
const useRelativeTime = (timestamp) => {
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(forceRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return timestamp && formatRelativeTime(timestamp);
};

export default useRelativeTime;
