import { isUnfinished } from '../utils/reports';
import { showErrorToast } from '../utils/toast';
import useApi from './useApi';
import useAsyncAction from './useAsyncAction';
import useAutoReload from './useAutoReload';
import useDescribedReports from './useDescribedReports';
import useServerResource from './useServerResource';
import useSession from './useSession';

const POLL_INTERVAL_MS = 1_000;

/** Polls a report until it finishes. `report` is `initialReport` until the server answers. */
const useReport = (initialReport) => {
  const api = useApi();
  const { orgId } = useSession();
  const { id } = initialReport;
  const { data, error, reload } = useServerResource(null, () => api.reports.getReport(orgId, id), [
    id,
  ]);
  const [report] = useDescribedReports([data ?? initialReport]) ?? [initialReport];
  const isUnavailable = error?.code === 'not_found';
  useAutoReload(reload, isUnfinished(report) && !isUnavailable ? POLL_INTERVAL_MS : null);

  const retry = useAsyncAction(
    async () => {
      await api.reports.retryReport(orgId, id);
      await reload();
    },
    { onError: showErrorToast },
  );

  return { report, error, isUnavailable, retry };
};

export default useReport;
