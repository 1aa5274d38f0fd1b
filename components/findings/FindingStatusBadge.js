import { useTranslation } from 'react-i18next';

import { findingStatusStyles } from '../../theme';
import Badge from '../Badge';

const FindingStatusBadge = ({ status }) => {
  const { t } = useTranslation('findings');

  return <Badge label={t(`status.${status}`)} {...findingStatusStyles[status]} />;
};

export default FindingStatusBadge;
