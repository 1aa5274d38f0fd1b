import { StyleSheet } from 'react-native';

import { radii, spacing, tones } from '../theme';
import IconLabel from './IconLabel';

/** `tone` is a key of `tones`. */
const Badge = ({ label, icon, tone = 'neutral', style }) => (
  <IconLabel
    icon={icon}
    label={label}
    variant="metaStrong"
    color={tones[tone].foreground}
    style={[styles.badge, { backgroundColor: tones[tone].background }, style]}
  />
);

const styles = StyleSheet.create({
  badge: { paddingVertical: 3, paddingHorizontal: spacing.sm, borderRadius: radii.card },
});

export default Badge;
