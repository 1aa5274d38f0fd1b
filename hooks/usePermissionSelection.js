import { useState } from 'react';

import { includesPermissions } from '../utils/team';
import { toggleValue } from '../utils/toggleValue';
import usePermissions from './usePermissions';

/**
 * Tracks edits to `initialPermissions`. `isReadOnly` is true when those include one that the user
 * lacks, since the server would refuse to store it again.
 */
const usePermissionSelection = (initialPermissions) => {
  const { permissions: heldPermissions } = usePermissions();
  const [permissions, setPermissions] = useState(initialPermissions);

  return {
    permissions,
    heldPermissions,
    toggleSelection: (permission) => setPermissions((current) => toggleValue(current, permission)),
    isReadOnly: !includesPermissions(heldPermissions, initialPermissions),
    hasChanges:
      permissions.length !== initialPermissions.length ||
      !includesPermissions(initialPermissions, permissions),
  };
};

export default usePermissionSelection;
