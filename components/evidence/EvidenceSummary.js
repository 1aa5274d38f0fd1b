import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import FindingStatusBadge from '../findings/FindingStatusBadge';
import IconLabel from '../IconLabel';
import SeverityBadge from '../SeverityBadge';
import SyncBadge from '../SyncBadge';

/** A record's badges, title and description. */
const EvidenceSummary = ({ evidence }) => {
  const { t } = useTranslation('evidence');
  const { findingNumber, title, category, description } = evidence;

  return (
    <View style={styles.summary}>
      <View style={[styles.badges, styles.badgeBar]}>
        <View style={styles.badges}>
          <SeverityBadge severity={evidence.severity} />
          {!evidence.isSuperseded && <FindingStatusBadge status={evidence.status} />}
          {evidence.isSuperseded && <Badge icon="repeat" label={t('findings:chain.superseded')} />}
          {category ? <Badge label={category} /> : null}
        </View>
        <SyncBadge {...evidence} hasConflict={false} />
      </View>
      <AppText variant="displaySmall" role="heading" selectable>
        {findingNumber === null
          ? title
          : t('detail.numberedTitle', { recordNumber: findingNumber, title })}
      </AppText>
      {description ? (
        <AppText variant="bodyLarge" color={colors.textOnTint} selectable>
          {description}
        </AppText>
      ) : null}
      {evidence.aiImproved && (
        <IconLabel variant="meta" icon="sparkles-outline" label={t('detail.aiImproved')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm + 2 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  badgeBar: { justifyContent: 'space-between' },
});

export default EvidenceSummary;
