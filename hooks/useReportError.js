import { useMemo } from 'react';

import { createErrorReporter } from '../services/errorReporter';
import useAdapters from './useAdapters';

/** Returns `reportError(error)`, which sends unexpected errors to the crash reporter. */
const useReportError = () => {
  const { crashReporter } = useAdapters();
  return useMemo(() => createErrorReporter(crashReporter), [crashReporter]);
};

export default useReportError;
