/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {import('./client').Client} client */
export const createTemplatesApi = ({
  requestJson,
  requestNoContent,
  uploadFile,
  downloadBytes,
}) => ({
  /** @returns {Promise<Schemas['Template'][]>} */
  listTemplates: (orgId) => requestJson({ url: '/templates', orgId }),

  /** @returns {Promise<Schemas['Template']>} */
  createTemplate: (orgId, data) => requestJson({ method: 'post', url: '/templates', orgId, data }),

  /** @returns {Promise<Schemas['Template']>} */
  updateTemplate: (orgId, templateId, data) =>
    requestJson({ method: 'put', url: `/templates/${templateId}`, orgId, data }),

  /** @returns {Promise<Schemas['Template']>} */
  duplicateTemplate: (orgId, templateId) =>
    requestJson({ method: 'post', url: `/templates/${templateId}/duplicate`, orgId }),

  deleteTemplate: (orgId, templateId) =>
    requestNoContent({ method: 'delete', url: `/templates/${templateId}`, orgId }),

  /** @returns {Promise<Schemas['Template']>} */
  uploadLogo: (orgId, templateId, uploadPart) =>
    uploadFile({ url: `/templates/${templateId}/logo`, orgId }, uploadPart),

  /** @returns {Promise<Uint8Array>} */
  downloadLogo: (orgId, templateId) =>
    downloadBytes({ url: `/templates/${templateId}/logo`, orgId }, 'image/png'),

  deleteLogo: (orgId, templateId) =>
    requestNoContent({ method: 'delete', url: `/templates/${templateId}/logo`, orgId }),
});
