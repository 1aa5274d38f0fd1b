/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {import('./client').Client} client */
export const createAuthApi = ({ requestJson, requestNoContent }) => ({
  /**
   * @param {{ email: string, password: string, deviceName: string }} data
   * @returns {Promise<Schemas['Session']>}
   */
  signInWithPassword: (data) =>
    requestJson({ method: 'post', url: '/auth/password', data, isPublic: true }),

  /** @param {{ email: string, language?: string }} data */
  sendMagicLink: (data) =>
    requestNoContent({ method: 'post', url: '/auth/magic', data, isPublic: true }),

  /**
   * @param {({ token: string } | { email: string, code: string }) & { deviceName: string }} data
   * @returns {Promise<Schemas['Session']>}
   */
  redeemMagicLink: (data) =>
    requestJson({ method: 'post', url: '/auth/magic/redeem', data, isPublic: true }),

  signOut: () => requestNoContent({ method: 'post', url: '/auth/sign-out' }),
});
