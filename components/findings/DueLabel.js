import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import { isOverdue } from '../../utils/findings';
import { formatShortDate, getCurrentDate } from '../../utils/formatDate';
import IconLabel from '../IconLabel';

/** The due date of `record`, in red once it is overdue. Renders nothing without one. */
const DueLabel = ({ record, isLarge = false }) => {
  const { t } = useTranslation('findings');

  if (!record.dueDate) return null;

  const date = formatShortDate(record.dueDate);
  return isOverdue(record, getCurrentDate()) ? (
    <IconLabel
      icon="alarm"
      variant={isLarge ? 'label' : 'metaStrong'}
      color={colors.danger}
      label={t('overdue', { date })}
    />
  ) : (
    <IconLabel
      icon="calendar-outline"
      variant={isLarge ? 'body' : 'meta'}
      label={t('due', { date })}
    />
  );
};

export default DueLabel;
