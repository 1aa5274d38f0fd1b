import useLocalQuery from './useLocalQuery';
import useSession from './useSession';

/** Loads the selected organization's settings. `data` is null before the first sync. */
const useSyncedOrganization = () => {
  const { orgId } = useSession();
  return useLocalQuery(({ directory }) => directory.getOrganization(orgId), [orgId]);
};

export default useSyncedOrganization;
