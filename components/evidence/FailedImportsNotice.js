import { useTranslation } from 'react-i18next';

import Notice from './Notice';

/**
 * Shown while photos of `draftPhotos` (see useDraftPhotos) could not be stored.
 * `onRemedy` precedes either action.
 */
const FailedImportsNotice = ({ draftPhotos, onRemedy }) => {
  const { t } = useTranslation('evidence');
  const { failedImports, retryFailedImports, dismissFailedImports } = draftPhotos;

  if (failedImports.length === 0) return null;

  const applyRemedy = (remedy) => {
    onRemedy?.();
    remedy();
  };

  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={t('photos.importFailed', { count: failedImports.length })}
      message={t('photos.importFailedMessage')}
      actions={[
        {
          icon: 'close',
          label: t('photos.leaveOut'),
          onPress: () => applyRemedy(dismissFailedImports),
        },
        {
          icon: 'refresh',
          label: t('common:actions.retry'),
          onPress: () => applyRemedy(retryFailedImports),
        },
      ]}
    />
  );
};

export default FailedImportsNotice;
