/** A local write that was refused. `code`, `fields` and `limit` match the server's error body. */
export class RecordError extends Error {
  /**
   * @param {'validation_failed' | 'limit_exceeded' | 'not_found'} code
   * @param {string} message
   * @param {{ fields?: Record<string, string>, limit?: { name: string, value: number } }} [details]
   */
  constructor(code, message, { fields = null, limit = null } = {}) {
    super(message);
    this.name = 'RecordError';
    this.code = code;
    this.fields = fields;
    this.limit = limit;
  }
}

/** Returns `value`, or throws `not_found` if it is null. */
export const requireFound = (value, entity, id) => {
  if (!value) {
    throw new RecordError('not_found', `${entity} ${id} does not exist`);
  }
  return value;
};

/** Throws `limit_exceeded` if `value` is greater than `maximum`. */
export const checkLimit = (name, value, maximum) => {
  if (value > maximum) {
    throw new RecordError('limit_exceeded', `value ${value} exceeds ${name} ${maximum}`, {
      limit: { name, value: maximum },
    });
  }
};
