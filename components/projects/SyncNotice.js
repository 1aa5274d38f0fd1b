import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../utils/errorText';
import Banner from '../Banner';
import OfflineBanner from '../OfflineBanner';
import ConflictSheet from './ConflictSheet';

/** The most urgent sync message for a project or event: refused, in conflict, or offline. */
const SyncNotice = ({ record }) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const { isAccessible } = record.project ?? record;

  if (record.syncState === 'error' || !isAccessible) {
    return (
      <Banner
        isFullWidth
        tone="danger"
        title={t('sync.error')}
        message={isAccessible ? getErrorText(record.errorCode) : t('notice.accessLost')}
        actionLabel={t('notice.review')}
        onAction={() => navigation.navigate('SyncStatus')}
      />
    );
  }

  if (!record.hasConflict) return <OfflineBanner />;

  return (
    <>
      <Banner
        isFullWidth
        tone="warning"
        icon="git-compare-outline"
        title={t('sync.conflict')}
        message={t('notice.conflictMessage')}
        actionLabel={t('notice.review')}
        onAction={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <ConflictSheet record={record} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
};

export default SyncNotice;
