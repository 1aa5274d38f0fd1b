import { useRef } from 'react';

import { isUnfinished } from '../utils/reports';
import useApi from './useApi';
import useAutoReload from './useAutoReload';
import useDescribedReports from './useDescribedReports';
import useServerResource from './useServerResource';
import useSession from './useSession';

const PAGE_SIZE = 50;
const POLL_INTERVAL_MS = 2_000;

/**
 * Loads `reports`: those of one event, or of every visible project, newest first.
 * Polls while one is unfinished. `loadNextPage` adds a page.
 *
 * @param {string} [eventId]
 */
const useReports = (eventId) => {
  const api = useApi();
  const { orgId } = useSession();
  const pageCountRef = useRef(1);

  const loadPages = async () => {
    const items = [];
    let hasMore = true;
    while (hasMore && items.length < pageCountRef.current * PAGE_SIZE) {
      const before = items.at(-1)?.createdAt;
      const page = await api.reports.listReports(orgId, { eventId, before, limit: PAGE_SIZE });
      items.push(...page);
      hasMore = page.length === PAGE_SIZE;
    }
    return { items, hasMore };
  };

  const resource = useServerResource(`reports:${orgId}:${eventId ?? 'all'}`, loadPages);
  const { data, reload } = resource;
  const reports = useDescribedReports(data?.items);
  useAutoReload(reload, data?.items.some(isUnfinished) ? POLL_INTERVAL_MS : null);

  const loadNextPage = () => {
    if (!data?.hasMore || resource.isRefreshing || resource.error) return;
    pageCountRef.current = Math.ceil(data.items.length / PAGE_SIZE) + 1;
    reload();
  };

  return { ...resource, reports, loadNextPage };
};

export default useReports;
