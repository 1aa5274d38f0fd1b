import { useTranslation } from 'react-i18next';

import useSyncStatus from '../../hooks/useSyncStatus';
import { formatShortDateTime } from '../../utils/formatDate';
import Row from '../Row';

const summarizeStatus = ({
  isLoading,
  isOnline,
  isSyncing,
  errorCode,
  errorCount,
  unsentCount,
}) => {
  if (isLoading) return { key: 'checking', tone: 'neutral', icon: 'cloud-outline' };
  if (errorCount > 0) {
    return { key: 'failed', count: errorCount, tone: 'danger', icon: 'alert-circle-outline' };
  }
  if (unsentCount > 0) {
    return { key: 'unsent', count: unsentCount, tone: 'primary', icon: 'cloud-upload-outline' };
  }
  if (isSyncing) return { key: 'syncing', tone: 'primary', icon: 'sync-outline' };
  if (!isOnline || errorCode) {
    return { key: 'disconnected', tone: 'warning', icon: 'cloud-offline-outline' };
  }
  return { key: 'synced', tone: 'success', icon: 'cloud-done-outline' };
};

/** One row with the overall sync state and the time of the last sync. */
const SyncSummaryRow = (rowProps) => {
  const { t } = useTranslation('menu');
  const status = useSyncStatus();
  const { key, count, tone, icon } = summarizeStatus(status);

  return (
    <Row
      icon={icon}
      iconTone={tone}
      label={t(`sync.summary.${key}`, { count })}
      description={
        status.lastSyncedAt &&
        t('sync.lastSynced', { time: formatShortDateTime(status.lastSyncedAt) })
      }
      {...rowProps}
    />
  );
};

export default SyncSummaryRow;
