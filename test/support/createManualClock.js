/** A clock for `openWorkspace` whose time and timers move only in `advance`. */
export const createManualClock = (startTime = Date.now()) => {
  const timers = new Map();
  let currentTime = startTime;
  let elapsedMs = 0;
  let nextTimeoutId = 1;

  return {
    now: () => currentTime,
    setTimeout: (callback, delayMs) => {
      timers.set(nextTimeoutId, { callback, dueMs: elapsedMs + delayMs });
      return nextTimeoutId++;
    },
    clearTimeout: (timeoutId) => timers.delete(timeoutId),

    /** Moves time forward and fires the timers that are due. */
    advance: (durationMs) => {
      currentTime += durationMs;
      elapsedMs += durationMs;
      for (const [timeoutId, { callback, dueMs }] of [...timers]) {
        if (dueMs <= elapsedMs && timers.delete(timeoutId)) {
          callback();
        }
      }
    },

    /** Changes the time of day without affecting timers, as the device's settings do. */
    setTime: (time) => {
      currentTime = time;
    },
  };
};
