import { useTranslation } from 'react-i18next';

import { EMPTY_FILTERS, formatCounts } from '../../utils/reports';
import Banner from '../Banner';

/** What a report would hold, and what it would lack. `preview` is null while it loads. */
const SelectionStatus = ({ preview, draftCount, onFiltersChange }) => {
  const { t } = useTranslation('reports');

  if (!preview) {
    return (
      <Banner
        tone="neutral"
        icon="hourglass-outline"
        title={t('export.counting')}
        message={t('export.countingMessage')}
      />
    );
  }

  if (preview.recordCount === 0) {
    return (
      <Banner
        tone="warning"
        title={t('export.empty')}
        actionLabel={t('export.clearFilters')}
        onAction={() => onFiltersChange(EMPTY_FILTERS)}
      />
    );
  }

  const { outstandingPhotoCount } = preview;
  const omissions = [
    outstandingPhotoCount > 0 && t('export.outstandingPhotos', { count: outstandingPhotoCount }),
    draftCount > 0 && t('export.drafts', { count: draftCount }),
  ].filter(Boolean);

  return (
    <Banner
      tone={omissions.length > 0 ? 'warning' : 'success'}
      title={t('export.ready', formatCounts(preview))}
      message={omissions.join('\n') || t('export.readyMessage')}
    />
  );
};

export default SelectionStatus;
