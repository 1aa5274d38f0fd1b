import { useTranslation } from 'react-i18next';

import useIsOnline from '../hooks/useIsOnline';
import Banner from './Banner';

/** Renders nothing while the device is online. Props override those of the Banner. */
const OfflineBanner = (bannerProps) => {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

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
