import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, MAX_COMPACT_FONT_SCALE, pressedStyle, radii, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** Switches a marked-up photo to its original and back. It looks small so as to hide little of it. */
const OriginalToggle = ({ showsOriginal, onChange, style }) => {
  const { t } = useTranslation('markup');
  const color = showsOriginal ? colors.dark : colors.onDark;

  return (
    <Pressable
      role="switch"
      aria-label={t('original')}
      aria-checked={showsOriginal}
      onPress={() => onChange(!showsOriginal)}
      style={({ pressed }) => [styles.target, pressed && pressedStyle, style]}
    >
      <View style={[styles.pill, showsOriginal && styles.activePill]}>
        <Icon name={showsOriginal ? 'eye' : 'eye-outline'} size={16} color={color} />
        <AppText variant="metaStrong" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('original')}
        </AppText>
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.darkOverlay,
  },
  activePill: { backgroundColor: colors.onDark },
});

export default OriginalToggle;
