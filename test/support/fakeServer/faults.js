/**
 * A fault is an API error code (`token_expired` for 401, `version_conflict` for 409,
 * `rate_limited` for 429, `service_unavailable` for 503, ...) or one of:
 *
 * - `disconnect`: the connection closes before the request is processed.
 * - `lostResponse`: the request is processed, then the connection closes.
 * - `timeout`: the request is never answered.
 * - `captivePortal`: the answer is 200 with HTML.
 *
 * `route` is a key such as `POST /sync` or `PUT /photos/{id}`; without it, any route matches.
 */
export const createFaults = () => {
  let rules = [];

  const addRule = (rule) => rules.push({ skipCount: 0, count: 1, ...rule });

  return {
    /** Fails `count` requests, after letting `skipCount` pass. */
    failNext: (fault, options) => addRule({ fault, ...options }),

    /** Fails every request until `clearFaults`. */
    failAll: (fault, options) => addRule({ fault, ...options, count: Infinity }),

    clearFaults: () => {
      rules = [];
    },

    /** Processes the next request, and delays its response until `release` is called. */
    holdNextResponse: (route) => {
      const hold = {};
      const processed = new Promise((resolve) => (hold.notifyProcessed = resolve));
      hold.released = new Promise((resolve) => (hold.release = resolve));
      addRule({ route, hold });
      return { processed, release: hold.release };
    },

    /** Returns the rule that applies to this request, or an empty one. */
    takeRule: (route) => {
      const rule = rules.find(
        (candidate) => candidate.count > 0 && (candidate.route ?? route) === route,
      );
      if (!rule || rule.skipCount-- > 0) {
        return {};
      }
      rule.count -= 1;
      return rule;
    },
  };
};
