import { ApiError } from './api/ApiError';

/**
 * Creates `reportError`. It skips an `ApiError`: lost connections and refusals are expected, and
 * the server logs its own faults.
 *
 * @param {{ recordError: (error: Error) => void }} crashReporter
 * @returns {(error: Error) => void}
 */
export const createErrorReporter = (crashReporter) => (error) => {
  if (!(error instanceof ApiError)) {
    crashReporter.recordError(error);
  }
};
