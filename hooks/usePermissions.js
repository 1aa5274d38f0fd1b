import { useMemo } from 'react';

import { getDenialCode } from '../utils/permissions';
import useLocalQuery from './useLocalQuery';
import useSession from './useSession';

/**
 * Returns the user's permissions in the selected organization, from the last sync or, before it,
 * from the session. `utils/permissions.js` lists the actions and targets.
 */
const usePermissions = () => {
  const { user, orgId, organization } = useSession();
  const { data } = useLocalQuery(
    async ({ directory }) => ({ orgId, permissions: await directory.getOwnPermissions(orgId) }),
    [orgId],
  );
  const syncedPermissions = data?.orgId === orgId ? data.permissions : null;
  const knownPermissions = syncedPermissions ?? organization?.permissions;
  const userId = user?.id;

  return useMemo(() => {
    const permissions = knownPermissions ?? [];
    const actor = { userId, permissions };
    return {
      permissions,
      holdsPermission: (name) => permissions.includes(name),
      getDenialCode: (action, target) => getDenialCode(actor, action, target),
      isAllowed: (action, target) => getDenialCode(actor, action, target) === null,
    };
  }, [userId, knownPermissions]);
};

export default usePermissions;
