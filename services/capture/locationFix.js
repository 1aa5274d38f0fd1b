export const FIX_TIMEOUT_MS = 10_000;
export const MAX_FIX_AGE_MS = 30_000;
const MAX_PRECISE_ACCURACY_M = 50;

/** @typedef {{ lat: number, lng: number, accuracyM: number | null, isLocationMocked?: boolean }} Fix */

export const isApproximate = ({ accuracyM }) => accuracyM > MAX_PRECISE_ACCURACY_M;

/** Providers and cameras report 0,0 when they have no position. */
export const isValidCoordinate = ({ lat, lng }) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);

/** A real fix is better than a mocked one, whatever accuracy that claims. */
const isBetterFix = (fix, otherFix) => {
  if (!otherFix) return true;
  if (Boolean(fix.isLocationMocked) !== Boolean(otherFix.isLocationMocked))
    return !fix.isLocationMocked;
  return (fix.accuracyM ?? Infinity) < (otherFix.accuracyM ?? Infinity);
};

/**
 * Returns a predicate that rejects cached fixes. A fix can carry satellite time, which differs from
 * a wrong device clock, so one that closely follows its predecessor is also live.
 */
const createFreshnessFilter = () => {
  let previousTimestamp = -Infinity;
  return ({ timestamp }) => {
    const intervalMs = timestamp - previousTimestamp;
    previousTimestamp = timestamp;
    const isConsecutive = intervalMs > 0 && intervalMs <= FIX_TIMEOUT_MS;
    return isConsecutive || Math.abs(Date.now() - timestamp) <= MAX_FIX_AGE_MS;
  };
};

/**
 * Calls `onFix(fix)` for each fresh, valid fix, and `onError(error)` if the provider cannot start.
 *
 * @returns {() => void} Stops the watch.
 */
export const watchFixes = (location, { onFix, onError }) => {
  const isFresh = createFreshnessFilter();
  let isActive = true;

  const unsubscribePromise = location
    .watchPosition(({ lat, lng, accuracyM, isLocationMocked, timestamp }) => {
      if (isActive && isFresh({ timestamp }) && isValidCoordinate({ lat, lng })) {
        // iOS reports an unknown accuracy as a negative number.
        onFix({ lat, lng, accuracyM: accuracyM >= 0 ? accuracyM : null, isLocationMocked });
      }
    })
    .catch((error) => {
      if (isActive) onError(error);
    });

  return () => {
    if (!isActive) return;
    isActive = false;
    unsubscribePromise.then((unsubscribe) => unsubscribe?.());
  };
};

/**
 * Searches for FIX_TIMEOUT_MS and calls `onFix(fix)` for each fix that is better than all
 * earlier ones and `initialFix`. Calls `onEnd()` at the timeout, or when the provider fails.
 *
 * @returns {() => void} Cancels the search without calling `onEnd`.
 */
export const searchBestFix = (location, { initialFix = null, onFix, onEnd }) => {
  let bestFix = initialFix;

  const cancelSearch = () => {
    clearTimeout(timeoutId);
    stopWatch();
  };
  const endSearch = () => {
    cancelSearch();
    onEnd?.();
  };

  const timeoutId = setTimeout(endSearch, FIX_TIMEOUT_MS);
  const stopWatch = watchFixes(location, {
    onFix: (fix) => {
      if (!isBetterFix(fix, bestFix)) return;
      bestFix = fix;
      onFix(fix);
    },
    onError: endSearch,
  });

  return cancelSearch;
};
