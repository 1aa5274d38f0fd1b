import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { listHistoryItems } from '../../utils/evidenceText';
import { formatShortDateTime } from '../../utils/formatDate';
import AppText from '../AppText';
import FieldChanges from './FieldChanges';

/** A record's audit trail as sentences, with long values compared side by side. */
const EvidenceHistory = ({ auditEntries }) => {
  const { t } = useTranslation('evidence');
  const items = listHistoryItems(auditEntries);

  return (
    <View style={styles.history}>
      <AppText variant="title" role="heading">
        {t('history.title')}
      </AppText>
      {items.length === 0 && <AppText color={colors.textSecondary}>{t('history.empty')}</AppText>}
      {items.map(({ id, at, sentence, isConflict, changes }) => (
        <View key={id} style={styles.item}>
          <View accessible style={styles.row}>
            <View style={[styles.dot, isConflict && styles.conflictDot]} />
            <AppText style={styles.sentence}>{sentence}</AppText>
            <AppText variant="meta" color={colors.textSecondary} style={styles.time}>
              {formatShortDateTime(at)}
            </AppText>
          </View>
          <FieldChanges
            changes={changes}
            isConflict={isConflict}
            beforeLabel={t(isConflict ? 'history.kept' : 'history.before')}
            afterLabel={t(isConflict ? 'history.notApplied' : 'history.after')}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  history: { gap: spacing.md },
  item: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  conflictDot: { backgroundColor: colors.warningSolid },
  sentence: { flex: 1 },
  time: { maxWidth: '35%', marginTop: 2, textAlign: 'right' },
});

export default EvidenceHistory;
