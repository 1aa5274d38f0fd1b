/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {import('./client').Client} client */
export const createAccountApi = ({ requestJson, requestNoContent }) => ({
  /** @returns {Promise<Schemas['Account']>} The user and their organizations. */
  getAccount: () => requestJson({ url: '/me' }),

  /** @returns {Promise<Schemas['User']>} */
  updateDisplayName: (displayName) =>
    requestJson({ method: 'patch', url: '/me', data: { displayName } }),

  /** @param {{ password: string, currentPassword?: string }} data */
  setPassword: (data) => requestNoContent({ method: 'put', url: '/me/password', data }),

  deleteAccount: () => requestNoContent({ method: 'delete', url: '/me' }),

  /** @returns {Promise<Schemas['DeviceSession'][]>} */
  listSessions: () => requestJson({ url: '/me/sessions' }),

  revokeSession: (sessionId) =>
    requestNoContent({ method: 'delete', url: `/me/sessions/${sessionId}` }),
});
