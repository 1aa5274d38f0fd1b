import { useSyncExternalStore } from 'react';

import useLocalQuery from './useLocalQuery';
import useSession from './useSession';
import useWorkspace from './useWorkspace';

const loadSummary = async (workspace, orgId) => {
  const { totalCount, ...counts } = await workspace.unsent.countUnsent();
  const lastSyncedAt = await workspace.directory.getLastSyncedAt(orgId);
  return { ...counts, unsentCount: totalCount, lastSyncedAt };
};

const EMPTY_SUMMARY = {
  unsentCount: 0,
  errorCount: 0,
  draftCount: 0,
  photoCount: 0,
  lastSyncedAt: null,
};

/**
 * Returns the sync engine's status and the counts of unsent work in all organizations.
 * `lastSyncedAt` belongs to the selected organization, and is null until its first sync completes.
 */
const useSyncStatus = () => {
  const { sync } = useWorkspace();
  const { orgId } = useSession();
  const status = useSyncExternalStore(sync.subscribe, sync.getStatus);
  const { data = EMPTY_SUMMARY, isLoading } = useLocalQuery(
    (workspace) => loadSummary(workspace, orgId),
    [orgId],
  );

  return { ...status, ...data, isLoading, syncNow: sync.syncNow };
};

export default useSyncStatus;
