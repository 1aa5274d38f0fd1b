import { useTranslation } from 'react-i18next';

import { severityStyles } from '../theme';
import Badge from './Badge';

/** Renders nothing when `severity` is null. */
const SeverityBadge = ({ severity }) => {
  const { t } = useTranslation('common');

  return severity ? (
    <Badge label={t(`severity.${severity}`)} {...severityStyles[severity]} />
  ) : null;
};

export default SeverityBadge;
