import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useLayoutSpace from '../../hooks/useLayoutSpace';
import { colors, spacing } from '../../theme';
import { formatShortDateTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatList';
import { formatByteSize, getFailureText, isUnfinished } from '../../utils/reports';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import FormatTile from './FormatTile';
import { getDisplayStatus } from './getDisplayStatus';

const BADGES = {
  queued: { tone: 'primary', icon: 'time-outline' },
  running: { tone: 'primary', icon: 'sync' },
  done: { tone: 'success', icon: 'checkmark-circle' },
  incomplete: { tone: 'warning', icon: 'warning' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

/** With `showsEvent`, the card is titled by the event; otherwise by the template. */
const ReportCard = ({ report, showsEvent = false, onPress }) => {
  const { t } = useTranslation('reports');
  const { isVeryNarrow } = useLayoutSpace();
  const status = getDisplayStatus(report);

  return (
    <Card onPress={onPress} style={[styles.card, !isVeryNarrow && styles.row]}>
      <FormatTile format={report.format} />
      <View style={[styles.body, !isVeryNarrow && styles.rowBody]}>
        <AppText variant="title">
          {showsEvent ? (report.eventTitle ?? report.fileName) : report.templateName}
        </AppText>
        {showsEvent && (
          <AppText color={colors.textSecondary} numberOfLines={2}>
            {report.projectName}
          </AppText>
        )}
        <AppText variant="meta" color={colors.textSecondary}>
          {joinDetails([report.authorName, formatShortDateTime(report.createdAt)])}
        </AppText>
        <View style={styles.footer}>
          <Badge label={t(`statuses.${status}`)} {...BADGES[status]} />
          <AppText variant="meta" color={colors.textSecondary}>
            {joinDetails([
              t('recordCount', { count: report.recordCount }),
              report.byteSize && formatByteSize(report.byteSize),
            ])}
          </AppText>
        </View>
        {isUnfinished(report) && (
          <ProgressBar progress={report.progress} label={t('progress')} style={styles.outcome} />
        )}
        {report.status === 'failed' && (
          <AppText variant="meta" color={colors.danger} style={styles.outcome}>
            {getFailureText(report)}
          </AppText>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row' },
  body: { gap: 2 },
  rowBody: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  outcome: { marginTop: spacing.xs },
});

export default ReportCard;
