import { useTranslation } from 'react-i18next';

import { PERMISSION_GROUPS } from '../../utils/team';
import RowGroup from '../RowGroup';
import ToggleRow from '../ToggleRow';

/** The grouped switches of a `usePermissionSelection`. */
const PermissionToggles = ({ selection }) => {
  const { t } = useTranslation('team');

  const renderToggle = (permission) => {
    const isHeld = selection.heldPermissions.includes(permission);
    const description = t(`permissions.${permission}.description`);
    return (
      <ToggleRow
        key={permission}
        label={t(`permissions.${permission}.label`)}
        description={isHeld ? description : t('profile.notHeld', { description })}
        isOn={selection.permissions.includes(permission)}
        isDisabled={selection.isReadOnly || !isHeld}
        onChange={() => selection.toggleSelection(permission)}
      />
    );
  };

  return Object.entries(PERMISSION_GROUPS).map(([groupName, permissions]) => (
    <RowGroup key={groupName} title={t(`permissionGroups.${groupName}`)}>
      {permissions.map(renderToggle)}
    </RowGroup>
  ));
};

export default PermissionToggles;
