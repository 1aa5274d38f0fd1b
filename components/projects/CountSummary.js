import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import AppText from '../AppText';

/** "4 events · 3 high", with the count of high-severity records in red when there are any. */
const CountSummary = ({ text, highSeverityCount }) => {
  const { t } = useTranslation('projects');

  return (
    <AppText variant="meta" color={colors.textSecondary}>
      {text}
      {highSeverityCount > 0 && (
        <>
          {' · '}
          <AppText variant="metaStrong" color={colors.danger}>
            {t('highSeverityCount', { count: highSeverityCount })}
          </AppText>
        </>
      )}
    </AppText>
  );
};

export default CountSummary;
