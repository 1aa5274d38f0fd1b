import { Pressable, StyleSheet } from 'react-native';

import { colors, pressedStyle, radii, shadows, sizes } from '../theme';
import Icon from './Icon';

const PALETTES = {
  plain: { color: colors.text },
  primary: { color: colors.onPrimary, surface: { backgroundColor: colors.primary } },
  tonal: { color: colors.onPrimaryTint, surface: { backgroundColor: colors.primaryTintStrong } },
  floating: { color: colors.text, surface: { backgroundColor: colors.card, ...shadows.raised } },
  dark: { color: colors.onDark, surface: { backgroundColor: colors.darkFill } },
};

/** A round button without visible text. `label` is its accessible name. */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color = PALETTES[variant].color,
  size = sizes.touchTarget,
  isDisabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    style={({ pressed }) => [
      styles.button,
      { width: size, height: size },
      PALETTES[variant].surface,
      pressed && pressedStyle,
      isDisabled && styles.disabled,
      style,
    ]}
    {...pressableProps}
  >
    <Icon name={icon} size={24} color={color} />
  </Pressable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disabled: { opacity: 0.35 },
});

export default IconButton;
