import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { getFailureText, isUnfinished, REPORT_FORMATS } from '../../utils/reports';
import AppText from '../AppText';
import IconCircle from '../IconCircle';
import ProgressBar from '../ProgressBar';
import { getDisplayStatus } from './getDisplayStatus';

const ICONS = {
  done: { icon: 'checkmark', tone: 'success' },
  incomplete: { icon: 'warning-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

/** The status of a report, with its progress, file name or reason of failure. */
const ReportOutcome = ({ report }) => {
  const { t } = useTranslation('reports');
  const { status, format, progress, fileName } = report;
  const displayStatus = getDisplayStatus(report);

  const getMessage = () => {
    if (status === 'failed') return getFailureText(report);
    return status === 'done' ? fileName : t('report.canLeave');
  };

  return (
    <View style={styles.outcome}>
      <IconCircle size={76} icon={REPORT_FORMATS[format].icon} {...ICONS[displayStatus]} />
      <AppText variant="displaySmall" role="heading" aria-live="polite" align="center">
        {t(`report.headings.${displayStatus}`)}
      </AppText>
      {isUnfinished(report) && (
        <View style={styles.progress}>
          <ProgressBar progress={progress} label={t('progress')} style={styles.bar} />
          <AppText variant="label" color={colors.onPrimaryTint} aria-hidden>
            {t('percentage', { progress })}
          </AppText>
        </View>
      )}
      <AppText color={colors.textSecondary} align="center" style={styles.message}>
        {getMessage()}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  progress: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.md },
  bar: { flex: 1 },
  message: { alignSelf: 'stretch' },
});

export default ReportOutcome;
