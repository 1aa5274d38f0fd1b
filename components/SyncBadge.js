import { useTranslation } from 'react-i18next';

import Badge from './Badge';
import IconLabel from './IconLabel';

/** The most urgent sync state of a row and its photos. `version` is 0 until the server has the row. */
const SyncBadge = ({
  syncState,
  version,
  hasConflict = false,
  photoCount = 0,
  uploadedPhotoCount = photoCount,
}) => {
  const { t } = useTranslation('common');

  if (syncState === 'error') {
    return <Badge tone="danger" icon="cloud-offline-outline" label={t('sync.error')} />;
  }
  if (hasConflict) {
    return <Badge tone="warning" icon="git-compare-outline" label={t('sync.conflict')} />;
  }
  if (syncState === 'local') return <Badge icon="create-outline" label={t('sync.local')} />;
  if (version !== 0 && uploadedPhotoCount < photoCount) {
    const label = t('sync.photoProgress', { uploadedCount: uploadedPhotoCount, count: photoCount });
    return <Badge tone="primary" icon="cloud-upload-outline" label={label} />;
  }
  if (syncState === 'pending') {
    return <Badge tone="primary" icon="cloud-upload-outline" label={t('sync.pending')} />;
  }
  return <IconLabel variant="meta" icon="cloud-done-outline" label={t('sync.synced')} />;
};

export default SyncBadge;
