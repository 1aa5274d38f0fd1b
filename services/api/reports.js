/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {import('./client').Client} client */
export const createReportsApi = ({ requestJson, getUrl, createHeaders }) => {
  /** @returns {Promise<Schemas['Report']>} */
  const getReport = (orgId, reportId) => requestJson({ url: `/reports/${reportId}`, orgId });

  /** @returns {Promise<Schemas['ReportPreview']>} */
  const previewReport = (orgId, data) =>
    requestJson({ method: 'post', url: '/reports/preview', orgId, data });

  return {
    getReport,
    previewReport,

    /** @returns {Promise<Schemas['Report']>} */
    createReport: (orgId, data) => requestJson({ method: 'post', url: '/reports', orgId, data }),

    /**
     * @param {string} orgId
     * @param {{ eventId?: string, before?: string, limit?: number }} [params]
     * @returns {Promise<Schemas['Report'][]>}
     */
    listReports: (orgId, params) => requestJson({ url: '/reports', orgId, params }),

    /** @returns {Promise<Schemas['Report']>} */
    retryReport: (orgId, reportId) =>
      requestJson({ method: 'post', url: `/reports/${reportId}/retry`, orgId }),

    /**
     * Returns the arguments of `files.downloadFile`, which streams a report to disk. Reading the
     * report first refreshes an expired access token and rejects behind a captive portal.
     *
     * @returns {Promise<{ url: string, headers: Record<string, string> }>}
     */
    prepareFileDownload: async (orgId, reportId) => {
      await getReport(orgId, reportId);
      return { url: getUrl(`/reports/${reportId}/file`), headers: createHeaders(orgId) };
    },

    /** The same for an event's archive. The preview needs the same access as the archive. */
    prepareArchiveDownload: async (orgId, eventId) => {
      await previewReport(orgId, { eventId });
      return { url: getUrl(`/events/${eventId}/archive`), headers: createHeaders(orgId) };
    },
  };
};
