import { useTranslation } from 'react-i18next';

import Notice from './Notice';

/** Shown while photos of `draftPhotos` (see useDraftPhotos) could not be stored. */
const FailedImportsNotice = ({ draftPhotos }) => {
  const { t } = useTranslation('evidence');
  const { failedImports, retryFailedImports, dismissFailedImports } = draftPhotos;

  if (failedImports.length === 0) return null;

  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={t('photos.importFailed', { count: failedImports.length })}
      message={t('photos.importFailedMessage')}
      actions={[
        { icon: 'close', label: t('photos.leaveOut'), onPress: dismissFailedImports },
        { icon: 'refresh', label: t('common:actions.retry'), onPress: retryFailedImports },
      ]}
    />
  );
};

export default FailedImportsNotice;
