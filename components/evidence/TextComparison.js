import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { diffText } from '../../services/capture/textDiff';
import { colors, fonts, radii, spacing } from '../../theme';
import AppText from '../AppText';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/**
 * Two versions of a text side by side, or stacked at large font sizes. Differences are marked as
 * removed and added, or alike on both sides if `isConflict`, where neither replaces the other.
 */
const TextComparison = ({ before, after, beforeLabel, afterLabel, isConflict = false }) => {
  const { t } = useTranslation('evidence');
  const { fontScale } = useWindowDimensions();
  const segments = useMemo(() => diffText(before, after), [before, after]);
  const isSideBySide = fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;

  const renderSide = ({ side, text: sideText, label, labelColor }) => (
    <View
      accessible
      role="group"
      aria-label={t('common:field.labelWithValue', { label, value: sideText || t('values.empty') })}
      style={[styles.side, styles[side], isSideBySide && styles.column]}
    >
      <AppText variant="metaStrong" color={labelColor}>
        {label}
      </AppText>
      {segments[side].length === 0 ? (
        <AppText color={colors.textOnTint}>{t('values.empty')}</AppText>
      ) : (
        <AppText>
          {segments[side].map(({ text, isChanged }, index) => (
            <Text
              key={index}
              style={isChanged && styles[isConflict ? 'conflict' : `${side}Change`]}
            >
              {text}
            </Text>
          ))}
        </AppText>
      )}
    </View>
  );

  return (
    <View style={[styles.comparison, isSideBySide && styles.row]}>
      {renderSide({
        side: 'before',
        text: before,
        label: beforeLabel,
        labelColor: colors.textOnTint,
      })}
      {renderSide({
        side: 'after',
        text: after,
        label: afterLabel,
        labelColor: colors.onPrimaryTint,
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  comparison: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  side: { gap: spacing.xs, padding: spacing.md, borderWidth: 1, borderRadius: radii.card },
  before: { borderColor: colors.fill, backgroundColor: colors.fill },
  after: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  beforeChange: { color: colors.danger, textDecorationLine: 'line-through' },
  conflict: {
    fontFamily: fonts.semibold,
    color: colors.warning,
    backgroundColor: colors.warningTint,
  },
  afterChange: {
    fontFamily: fonts.semibold,
    color: colors.success,
    backgroundColor: colors.successTintStrong,
  },
});

export default TextComparison;
