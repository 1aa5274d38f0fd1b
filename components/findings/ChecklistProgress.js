import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import IconLabel from '../IconLabel';
import ProgressBar from '../ProgressBar';

/** Renders nothing for an empty checklist. */
const ChecklistProgress = ({ remainingCount, reinspectedCount }) => {
  const { t } = useTranslation('findings');

  const totalCount = remainingCount + reinspectedCount;
  if (totalCount === 0) return null;

  const progressText = t('checklist.progress', { doneCount: reinspectedCount, totalCount });

  return (
    <View style={styles.progress}>
      <View style={styles.texts}>
        <AppText variant="title">{progressText}</AppText>
        {remainingCount > 0 ? (
          <AppText color={colors.textSecondary}>
            {t('checklist.remaining', { count: remainingCount })}
          </AppText>
        ) : (
          <IconLabel
            icon="checkmark-circle"
            variant="label"
            color={colors.success}
            label={t('checklist.complete')}
          />
        )}
      </View>
      <ProgressBar progress={reinspectedCount / totalCount} label={progressText} />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

export default ChecklistProgress;
