import { createEmitter } from '../../utils/createEmitter';

/**
 * A key-value table for JSON values that must be readable offline.
 *
 * @param {import('../workspace').Context} context
 */
export const createCache = ({ database }) => {
  const refreshEmitter = createEmitter();
  const storedRequestIds = new Map();
  let lastRequestId = 0;

  /** Resolves with the stored value, or with null. */
  const getValue = async (key) => {
    const row = await database.read((connection) =>
      connection.getFirst('SELECT value FROM cache WHERE key = $key', { key }),
    );
    return row && JSON.parse(row.value);
  };

  /** Stores any JSON-serializable value. */
  const setValue = (key, value) =>
    database.write((connection) =>
      connection.run('REPLACE INTO cache (key, value) VALUES ($key, $json)', {
        key,
        json: JSON.stringify(value ?? null),
      }),
    );

  /**
   * Stores the result of `load`, unless a refresh of `key` that started later has stored its own.
   * Resolves with the stored value.
   */
  const refreshValue = async (key, load) => {
    const requestId = (lastRequestId += 1);
    const value = await load();
    if (requestId < storedRequestIds.get(key)) {
      return getValue(key);
    }
    storedRequestIds.set(key, requestId);
    await setValue(key, value);
    refreshEmitter.emit(key, value);
    return value;
  };

  /** Calls `listener(value)` after each refresh of `key`. Returns a function that unsubscribes. */
  const subscribeToRefreshes = (key, listener) =>
    refreshEmitter.subscribe((refreshedKey, value) => refreshedKey === key && listener(value));

  return { getValue, setValue, refreshValue, subscribeToRefreshes };
};
