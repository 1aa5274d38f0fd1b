import { Pressable, StyleSheet } from 'react-native';

import { colors, pressedStyle, radii, sizes, spacing } from '../theme';
import IconLabel from './IconLabel';

/** `role` is "radio" in a single choice, "checkbox" in a multiple choice, otherwise "button". */
const Chip = ({ label, icon, isSelected = false, role = 'button', ...pressableProps }) => (
  <Pressable
    role={role}
    aria-label={label}
    aria-checked={role === 'button' ? undefined : isSelected}
    style={({ pressed }) => [styles.target, pressed && pressedStyle]}
    {...pressableProps}
  >
    <IconLabel
      icon={icon}
      label={label}
      variant="bodyMedium"
      color={isSelected ? colors.onPrimary : colors.textOnTint}
      style={[styles.chip, isSelected && styles.selectedChip]}
    />
  </Pressable>
);

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  chip: {
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.primary },
});

export default Chip;
