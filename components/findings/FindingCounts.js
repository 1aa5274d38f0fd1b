import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import IconLabel from '../IconLabel';

/** A project's counts of open and overdue findings, as facts of a DetailHeading. */
const FindingCounts = ({ openCount, overdueCount }) => {
  const { t } = useTranslation('findings');

  return (
    <>
      {openCount > 0 && (
        <IconLabel icon="flag-outline" label={t('project.openCount', { count: openCount })} />
      )}
      {overdueCount > 0 && (
        <IconLabel
          icon="alarm"
          variant="label"
          color={colors.danger}
          label={t('project.overdueCount', { count: overdueCount })}
        />
      )}
    </>
  );
};

export default FindingCounts;
