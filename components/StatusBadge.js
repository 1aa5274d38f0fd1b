import { useTranslation } from 'react-i18next';

import Badge from './Badge';

const STATUS_TONES = { active: 'success', open: 'success', archived: 'neutral', closed: 'neutral' };

/** The `status` of a project or an event. */
const StatusBadge = ({ status }) => {
  const { t } = useTranslation('common');

  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
};

export default StatusBadge;
