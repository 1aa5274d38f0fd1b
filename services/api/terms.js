/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {import('./client').Client} client */
export const createTermsApi = ({ requestJson, requestNoContent, downloadBytes }) => ({
  /**
   * @param {string | null} orgId Null selects the server's default terms.
   * @returns {Promise<Schemas['Terms']>}
   */
  getCurrentTerms: (orgId) => requestJson({ url: '/terms/current', orgId }),

  /**
   * @param {string} termsId
   * @param {Schemas['Language']} [language] Selects a translation instead of the original.
   * @returns {Promise<Uint8Array>}
   */
  downloadTermsPdf: (termsId, language) =>
    downloadBytes({ url: `/terms/${termsId}/pdf`, params: { language } }, 'application/pdf'),

  acceptTerms: (termsId, acceptedAt) =>
    requestNoContent({ method: 'post', url: `/terms/${termsId}/accept`, data: { acceptedAt } }),

  /**
   * @param {string} orgId
   * @param {{ version: string, body: string }} data
   * @returns {Promise<Schemas['Terms']>}
   */
  publishTerms: (orgId, data) => requestJson({ method: 'post', url: '/terms', orgId, data }),

  /** @returns {Promise<Schemas['TermsAcceptance'][]>} */
  listAcceptances: (orgId) => requestJson({ url: '/terms/acceptances', orgId }),
});
