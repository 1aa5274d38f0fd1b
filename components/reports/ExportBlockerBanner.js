import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useSyncNow from '../../hooks/useSyncNow';
import { NETWORK_ERROR } from '../../services/api/ApiError';
import Banner from '../Banner';

/** Explains a blocker of `form` (from useExportForm) that no option can remove. */
const ExportBlockerBanner = ({ form: { blocker, unsentCount, errorCount, preview } }) => {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const syncNow = useSyncNow();

  if (blocker === 'unsent') {
    const remedy =
      errorCount > 0
        ? {
            message: t('export.refusedMessage', { count: errorCount }),
            actionLabel: t('common:notice.review'),
            onAction: () => navigation.navigate('SyncStatus'),
          }
        : {
            message: t('export.unsentMessage'),
            actionLabel: t(syncNow.isRunning ? 'export.syncing' : 'export.syncNow'),
            onAction: syncNow.run,
          };
    return (
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        title={t('export.unsentTitle', { count: unsentCount })}
        {...remedy}
      />
    );
  }

  if (blocker !== 'unreachable') return null;

  const explanation =
    preview.error.code === NETWORK_ERROR
      ? {
          tone: 'warning',
          icon: 'cloud-offline-outline',
          title: t('offlineTitle'),
          message: t('export.offlineMessage'),
        }
      : { tone: 'danger', message: preview.errorText };
  return (
    <Banner {...explanation} actionLabel={t('common:actions.retry')} onAction={preview.reload} />
  );
};

export default ExportBlockerBanner;
