import { showErrorToast } from '../utils/toast';
import useLocalQuery from './useLocalQuery';
import useReportError from './useReportError';
import useSession from './useSession';
import useWorkspace from './useWorkspace';

/** Keeps an unpublished `{ version, body }` on the device. `storeDraft(null)` discards it. */
const useTermsDraft = () => {
  const { cache } = useWorkspace();
  const { orgId } = useSession();
  const reportError = useReportError();
  const cacheKey = `termsDraft:${orgId}`;
  const { data: draft, isLoading } = useLocalQuery(() => cache.getValue(cacheKey), [cacheKey]);

  const storeDraft = (texts) =>
    cache.setValue(cacheKey, texts).catch((error) => {
      reportError(error);
      showErrorToast('storage_failed');
    });

  return { draft, isLoading, storeDraft };
};

export default useTermsDraft;
