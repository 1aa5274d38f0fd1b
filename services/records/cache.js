/**
 * A key-value table for JSON values that must be readable offline.
 *
 * @param {import('../workspace').Context} context
 */
export const createCache = ({ database }) => ({
  /** Resolves with the stored value, or with null. */
  getValue: async (key) => {
    const row = await database.read((connection) =>
      connection.getFirst('SELECT value FROM cache WHERE key = $key', { key }),
    );
    return row && JSON.parse(row.value);
  },

  /** Stores any JSON-serializable value. */
  setValue: (key, value) =>
    database.write((connection) =>
      connection.run('REPLACE INTO cache (key, value) VALUES ($key, $json)', {
        key,
        json: JSON.stringify(value ?? null),
      }),
    ),
});
