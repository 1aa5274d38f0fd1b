import { ApiError } from './api/ApiError';
import { RecordError } from './records/RecordError';

/**
 * Creates `reportError`. It skips `ApiError` and `RecordError`: lost connections, refusals and
 * invalid input are expected, and the server logs its own faults.
 *
 * @param {{ recordError: (error: Error) => void }} crashReporter
 * @returns {(error: Error) => void}
 */
export const createErrorReporter = (crashReporter) => (error) => {
  if (!(error instanceof ApiError || error instanceof RecordError)) {
    crashReporter.recordError(error);
  }
};
