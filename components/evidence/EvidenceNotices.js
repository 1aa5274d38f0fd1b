import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../utils/errorText';
import Banner from '../Banner';

/** Whatever needs attention on a record: deletion, refusal by the server, failed uploads. */
const EvidenceNotices = ({ evidence, onResolve, onRetryUpload }) => {
  const { t } = useTranslation('evidence');

  return (
    <>
      {evidence.deleted && (
        <Banner
          tone="neutral"
          icon="trash-outline"
          title={t('detail.deletedTitle')}
          message={t('detail.deletedMessage')}
        />
      )}
      {evidence.syncState === 'error' ? (
        <Banner
          tone="danger"
          title={t('detail.refusedTitle')}
          message={getErrorText(evidence.errorCode ?? 'unknown')}
          actionLabel={t('detail.resolve')}
          onAction={onResolve}
        />
      ) : (
        evidence.photos.some(({ uploadState }) => uploadState === 'failed') && (
          <Banner
            tone="danger"
            message={t('detail.uploadFailed')}
            actionLabel={t('common:actions.retry')}
            onAction={onRetryUpload}
          />
        )
      )}
    </>
  );
};

export default EvidenceNotices;
