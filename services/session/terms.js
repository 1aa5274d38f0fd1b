/** Returns the cache key of the terms that apply in `orgId`, or of the default terms for null. */
export const getTermsCacheKey = (orgId) => `terms:${orgId ?? 'default'}`;

const getAcceptanceCacheKey = (termsId) => `termsAcceptance:${termsId}`;

/** Keeps the current terms, and acceptances that the server has not received, in `cache`. */
export const createTermsService = ({ api, cache }) => {
  /** Returns the cached terms if the server has no acceptance of them, with any local one. */
  const readUnconfirmedTerms = async (orgId) => {
    const terms = await cache.getValue(getTermsCacheKey(orgId));
    if (!terms || terms.accepted) {
      return { terms: null, acceptedAt: null };
    }
    return { terms, acceptedAt: await cache.getValue(getAcceptanceCacheKey(terms.id)) };
  };

  return {
    /** Returns the cached terms if the user has yet to accept them, else null. */
    getUnacceptedTerms: async (orgId) => {
      const { terms, acceptedAt } = await readUnconfirmedTerms(orgId);
      return acceptedAt ? null : terms;
    },

    /** Records the acceptance on the device. `refreshTerms` sends it. */
    queueAcceptance: (termsId) =>
      cache.setValue(getAcceptanceCacheKey(termsId), new Date().toISOString()),

    /** Sends a queued acceptance, then caches and returns the current terms. */
    refreshTerms: async (orgId) => {
      const { terms, acceptedAt } = await readUnconfirmedTerms(orgId);
      if (acceptedAt) {
        await api.terms.acceptTerms(terms.id, acceptedAt).catch((error) => {
          // A database restore can remove the version; that must not block its replacement.
          if (error.code !== 'not_found') {
            throw error;
          }
        });
      }
      return cache.refreshValue(getTermsCacheKey(orgId), () => api.terms.getCurrentTerms(orgId));
    },
  };
};
