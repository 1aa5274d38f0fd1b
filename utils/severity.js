export const SEVERITIES_DESCENDING = ['high', 'medium', 'low'];

/** Returns the highest severity among `records`, or null when none has one. */
export const findHighestSeverity = (records) =>
  SEVERITIES_DESCENDING.find((severity) =>
    records.some((record) => record.severity === severity),
  ) ?? null;
