import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import { countOverdueDays } from '../../utils/findings';
import { formatShortDate, getCurrentDate } from '../../utils/formatDate';
import IconLabel from '../IconLabel';

/** The due date of `record`, or in red how long it is overdue. Renders nothing without one. */
const DueLabel = ({ record, isLarge = false }) => {
  const { t } = useTranslation('findings');

  if (!record.dueDate) return null;

  const overdueDayCount = countOverdueDays(record, getCurrentDate());
  return overdueDayCount > 0 ? (
    <IconLabel
      icon="alarm"
      variant={isLarge ? 'label' : 'metaStrong'}
      color={colors.danger}
      label={t('overdue', { count: overdueDayCount })}
    />
  ) : (
    <IconLabel
      icon="calendar-outline"
      variant={isLarge ? 'body' : 'meta'}
      label={t('due', { date: formatShortDate(record.dueDate) })}
    />
  );
};

export default DueLabel;
