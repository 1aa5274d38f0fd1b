import { useTranslation } from 'react-i18next';

import Badge from './Badge';
import IconLabel from './IconLabel';

/** The sync state of a row and its photos. The state that most needs attention takes precedence. */
const SyncBadge = ({
  syncState,
  hasConflict = false,
  photoCount = 0,
  uploadedPhotoCount = photoCount,
  failedPhotoCount = 0,
}) => {
  const { t } = useTranslation('common');

  if (syncState === 'error') {
    return <Badge tone="danger" icon="cloud-offline-outline" label={t('sync.error')} />;
  }
  if (hasConflict) {
    return <Badge tone="warning" icon="git-compare-outline" label={t('sync.conflict')} />;
  }
  if (syncState === 'local') return <Badge icon="create-outline" label={t('sync.local')} />;
  if (syncState === 'pending') {
    return <Badge tone="primary" icon="cloud-upload-outline" label={t('sync.pending')} />;
  }
  if (failedPhotoCount > 0) {
    const label = t('sync.photosFailed', { count: failedPhotoCount });
    return <Badge tone="danger" icon="cloud-offline-outline" label={label} />;
  }
  if (uploadedPhotoCount < photoCount) {
    const label = t('sync.photoProgress', { uploadedCount: uploadedPhotoCount, count: photoCount });
    return <Badge tone="primary" icon="cloud-upload-outline" label={label} />;
  }
  return <IconLabel variant="meta" icon="cloud-done-outline" label={t('sync.synced')} />;
};

export default SyncBadge;
