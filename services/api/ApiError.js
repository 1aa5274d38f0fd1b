export const NETWORK_ERROR = 'network_error';

/** A failed request. `code` is the server's stable error code, or `network_error`. */
export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {string} details.code
   * @param {string} [details.message]
   * @param {number | null} [details.status] HTTP status, or null when no response arrived.
   * @param {Record<string, string> | null} [details.fields] Error code per field name.
   * @param {{ name: string, value: number } | null} [details.limit]
   * @param {string[]} [details.recipients] The addresses that are at their invite limit.
   */
  constructor({
    code,
    message = code,
    status = null,
    fields = null,
    limit = null,
    recipients = [],
  }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.limit = limit;
    this.recipients = recipients;
  }
}
