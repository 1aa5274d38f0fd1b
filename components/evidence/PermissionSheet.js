import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import ConfirmSheet from '../ConfirmSheet';

/** Explains a denied `permission` (see useDevicePermission), and closes once it is granted. */
const PermissionSheet = ({ name, permission }) => {
  const { t } = useTranslation('evidence');
  const { systemSettings } = useAdapters();

  return (
    <ConfirmSheet
      isVisible={permission.isDenied}
      title={t(`permissions.${name}.title`)}
      message={t(`permissions.${name}.message`)}
      confirmLabel={t('permissions.openSettings')}
      cancelLabel={t('permissions.notNow')}
      onConfirm={() => systemSettings.openSettings()}
      onClose={permission.dismissDenial}
    />
  );
};

export default PermissionSheet;
