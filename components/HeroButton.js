import { Pressable, StyleSheet } from 'react-native';

import { colors, pressedStyle, radii, sizes, spacing } from '../theme';
import IconLabel from './IconLabel';

/** A white pill for the `right` of a Hero. */
const HeroButton = ({ icon, label, color = colors.primary, ...pressableProps }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, pressed && pressedStyle]}
    {...pressableProps}
  >
    <IconLabel variant="metaStrong" icon={icon} label={label} color={color} style={styles.pill} />
  </Pressable>
);

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
  pill: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});

export default HeroButton;
