/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {import('./client').Client} client */
export const createProfilesApi = ({ requestJson, requestNoContent }) => ({
  /** @returns {Promise<Schemas['Profile'][]>} */
  listProfiles: (orgId) => requestJson({ url: '/profiles', orgId }),

  /** @returns {Promise<Schemas['Profile']>} */
  createPermissionProfile: (orgId, data) =>
    requestJson({ method: 'post', url: '/profiles', orgId, data }),

  /** @returns {Promise<Schemas['Profile']>} */
  updatePermissionProfile: (orgId, profileId, data) =>
    requestJson({ method: 'put', url: `/profiles/${profileId}`, orgId, data }),

  deleteProfile: (orgId, profileId) =>
    requestNoContent({ method: 'delete', url: `/profiles/${profileId}`, orgId }),
});
