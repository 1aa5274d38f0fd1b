import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, MAX_COMPACT_FONT_SCALE, pressedStyle, radii, spacing } from '../../theme';
import { REPORT_FORMATS } from '../../utils/reports';
import AppText from '../AppText';
import Field from '../Field';
import Icon from '../Icon';

const MIN_WIDTH_FOR_ONE_ROW = 375;

const FormatField = ({ value, onChange }) => {
  const { t } = useTranslation('reports');
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ONE_ROW;

  return (
    <Field label={t('export.format')}>
      <View role="radiogroup" aria-label={t('export.format')} style={styles.tiles}>
        {Object.entries(REPORT_FORMATS).map(([format, { icon }]) => {
          const isSelected = format === value;
          const color = isSelected ? colors.onPrimaryTint : colors.textOnTint;
          return (
            <Pressable
              key={format}
              role="radio"
              aria-label={t(`formats.${format}`)}
              aria-checked={isSelected}
              onPress={() => onChange(format)}
              style={({ pressed }) => [
                styles.tile,
                isNarrow && styles.halfWidthTile,
                isNarrow && fontScale <= 1 && styles.inlineTile,
                isSelected && styles.selectedTile,
                pressed && pressedStyle,
              ]}
            >
              <Icon name={icon} size={24} color={color} />
              <AppText
                variant="metaStrong"
                color={color}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {t(`formats.${format}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  halfWidthTile: { flexBasis: '40%' },
  inlineTile: { flexDirection: 'row' },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});

export default FormatField;
