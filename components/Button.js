import { useContext } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedStyle, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import { ButtonLayoutContext } from './ButtonRow';
import Icon from './Icon';

const createPalette = (color, backgroundColor, borderColor = colors.transparent) => ({
  color,
  surface: { backgroundColor, borderColor },
});

const PALETTES = {
  primary: createPalette(colors.onPrimary, colors.primary),
  secondary: createPalette(colors.primary, colors.card, colors.primary),
  tonal: createPalette(colors.onPrimaryTint, colors.primaryTintStrong),
  text: createPalette(colors.primary, colors.transparent),
  danger: createPalette(colors.onPrimary, colors.danger),
  dangerText: createPalette(colors.danger, colors.transparent),
};
const DISABLED_PALETTE = createPalette(colors.textOnTint, colors.divider);

/**
 * `variant` is a key of PALETTES. `isCompact` lowers the height from 56 to 48.
 * `disabledReason` disables the button and shows the reason below it.
 */
const Button = ({
  label,
  icon,
  isIconTrailing = false,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  labelProps,
  style,
  ...pressableProps
}) => {
  const layoutStyle = useContext(ButtonLayoutContext);
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const { color, surface } = isUnavailable ? DISABLED_PALETTE : PALETTES[variant];

  return (
    <View style={[styles.container, layoutStyle, style]}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason || undefined}
        disabled={isUnavailable || isLoading}
        style={({ pressed }) => [
          styles.button,
          isCompact && styles.compact,
          isIconTrailing && styles.reversed,
          surface,
          pressed && pressedStyle,
        ]}
        {...pressableProps}
      >
        {isLoading && <ActivityIndicator color={color} aria-hidden />}
        {!isLoading && icon && (
          <Icon isInline name={icon} size={isCompact ? 18 : 20} color={color} />
        )}
        <AppText
          variant={isCompact ? 'label' : 'title'}
          color={color}
          align="center"
          style={styles.label}
          {...labelProps}
        >
          {label}
        </AppText>
      </Pressable>
      {disabledReason ? (
        <AppText variant="meta" color={colors.textOnTint} align="center">
          {disabledReason}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.sm, maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.mainAction,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  compact: { minHeight: sizes.touchTarget },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
});

export default Button;
