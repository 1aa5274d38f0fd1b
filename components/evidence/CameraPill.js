import { Pressable, StyleSheet } from 'react-native';

import { colors, pressedStyle, radii, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

// Larger labels wrap the rows of pills, which shrinks the viewfinder.
const MAX_FONT_SCALE = 1.2;

/** A labelled control on the camera's dark background. Without `onPress` it is a read-out. */
const CameraPill = ({ icon, iconColor, label, isActive = false, role = 'button', ...props }) => {
  const color = isActive ? colors.dark : colors.onDark;

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'switch' ? isActive : undefined}
      style={({ pressed }) => [
        styles.pill,
        isActive && styles.activePill,
        ((pressed && props.onPress) || props.disabled) && pressedStyle,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
      <AppText variant="bodyMedium" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.darkFill,
  },
  activePill: { backgroundColor: colors.onDark },
});

export default CameraPill;
