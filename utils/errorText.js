import i18n from '../locales';

/**
 * Returns the sentence that the user reads for a failure.
 *
 * @param {string | { code?: string, limit?: { name?: string, value: number } | null }} error
 *   An error or its code.
 */
export const getErrorText = (error) => {
  const { code = 'unknown', limit } = typeof error === 'string' ? { code: error } : error;
  return i18n.t([`errors:limits.${limit?.name}`, `errors:${code}`, 'errors:unknown'], {
    context: limit ? 'withValue' : undefined,
    value: limit?.value,
  });
};

/** Returns a sentence per field name for the field codes of `error`, which may be null. */
export const getFieldErrorTexts = (error) =>
  Object.fromEntries(
    Object.entries(error?.fields ?? {}).map(([fieldName, fieldCode]) => [
      fieldName,
      i18n.t([`errors:fields.${fieldCode}`, 'errors:fields.invalid']),
    ]),
  );
