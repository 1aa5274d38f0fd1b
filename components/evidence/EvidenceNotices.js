import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../utils/errorText';
import Banner from '../Banner';

/** Whatever needs attention on a record: deletion, refusal by the server, failed uploads. */
const EvidenceNotices = ({ evidence, onResolve }) => {
  const { t } = useTranslation('evidence');
  const hasFailedUpload = evidence.photos.some(({ uploadState }) => uploadState === 'failed');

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
      {evidence.syncState === 'error' && (
        <Banner
          tone="danger"
          title={t(hasFailedUpload ? 'detail.uploadFailedTitle' : 'detail.refusedTitle')}
          message={getErrorText(evidence.errorCode ?? 'unknown')}
          actionLabel={t('detail.resolve')}
          onAction={onResolve}
        />
      )}
    </>
  );
};

export default EvidenceNotices;
