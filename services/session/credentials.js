const STORAGE_KEY = 'credentials';

/**
 * @typedef {object} Credentials
 * @property {string} userId
 * @property {string} email
 * @property {import('../api/client').Tokens | null} tokens Null once the session is revoked.
 */

/** @returns {Promise<Credentials | null>} */
export const loadCredentials = async (secureStorage) =>
  JSON.parse(await secureStorage.getItem(STORAGE_KEY));

/** @param {Credentials} credentials */
export const saveCredentials = (secureStorage, credentials) =>
  secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));

export const deleteCredentials = (secureStorage) => secureStorage.deleteItem(STORAGE_KEY);
