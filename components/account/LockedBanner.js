import { useTranslation } from 'react-i18next';

import useSyncStatus from '../../hooks/useSyncStatus';
import Banner from '../Banner';

/** Tells a user whose session was revoked that their unsent work is kept. */
const LockedBanner = () => {
  const { t } = useTranslation('account');
  const { unsentCount } = useSyncStatus();

  return unsentCount > 0 ? (
    <Banner icon="shield-checkmark" message={t('locked.unsent', { count: unsentCount })} />
  ) : null;
};

export default LockedBanner;
