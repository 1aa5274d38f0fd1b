/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {import('./client').Client} client */
export const createOrganizationsApi = ({ requestJson }) => ({
  /**
   * @param {{ name: string, timeZone: string, reportLanguage?: string }} data
   * @returns {Promise<Schemas['OwnOrganization']>}
   */
  registerOrganization: (data) => requestJson({ method: 'post', url: '/orgs', data }),

  /** @returns {Promise<Schemas['OwnOrganization']>} */
  joinOrganization: (code) => requestJson({ method: 'post', url: '/orgs/join', data: { code } }),

  /** @returns {Promise<Schemas['Organization']>} */
  updateOrganization: (orgId, data) =>
    requestJson({ method: 'put', url: '/orgs/current', orgId, data }),
});
