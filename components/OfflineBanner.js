import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../hooks/useSyncStatus';
import Banner from './Banner';

/** Renders nothing while the device is online. Props override those of the Banner. */
const OfflineBanner = (bannerProps) => {
  const { t } = useTranslation('common');
  const { isOnline } = useSyncStatus();

  return isOnline ? null : (
    <Banner
      isFullWidth
      tone="warning"
      icon="cloud-offline-outline"
      message={t('states.offline')}
      {...bannerProps}
    />
  );
};

export default OfflineBanner;
