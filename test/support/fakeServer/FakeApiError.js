const STATUSES = {
  invalid_credentials: 401,
  invalid_code: 401,
  token_expired: 401,
  unauthenticated: 401,
  session_revoked: 401,
  membership_required: 403,
  membership_not_restored: 403,
  permission_denied: 403,
  event_closed: 403,
  project_archived: 403,
  not_found: 404,
  version_conflict: 409,
  last_administrator: 409,
  payload_too_large: 413,
  rate_limited: 429,
  quota_exceeded: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** A failure with one of the API's error codes. Unlisted codes have status 422. */
export class FakeApiError extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.status = STATUSES[code] ?? 422;
    this.body = { code, message: code, fields: null, limit: null, ...details };
  }
}

/** Returns `value`, or throws `code` if it is falsy. */
export const requireValue = (value, code) => {
  if (!value) {
    throw new FakeApiError(code);
  }
  return value;
};
