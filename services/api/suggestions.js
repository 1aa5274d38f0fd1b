/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {import('./client').Client} client */
export const createSuggestionsApi = ({ requestJson }) => ({
  /**
   * @param {string} orgId
   * @param {{ text: string, language: string }} data
   * @returns {Promise<Schemas['Suggestion']>}
   */
  improveText: (orgId, data) =>
    requestJson({ method: 'post', url: '/ai/improve', orgId, data, timeout: 60_000 }),
});
