/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {import('./client').Client} client */
export const createPhotosApi = ({ uploadFile, downloadBytes }) => ({
  /** @returns {Promise<Schemas['Photo']>} */
  uploadPhoto: (orgId, photoId, uploadPart) =>
    uploadFile({ url: `/photos/${photoId}`, orgId }, uploadPart),

  /**
   * @param {string} orgId
   * @param {string} photoId
   * @param {'original' | 'thumbnail'} variant
   * @returns {Promise<Uint8Array>}
   */
  downloadPhoto: (orgId, photoId, variant) =>
    downloadBytes({ url: `/photos/${photoId}/${variant}`, orgId }, 'image/jpeg'),
});
