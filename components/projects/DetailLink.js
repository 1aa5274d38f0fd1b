import { Pressable, StyleSheet } from 'react-native';

import { colors, pressedStyle, sizes, typography } from '../../theme';
import IconLabel from '../IconLabel';

/** A tappable fact in a DetailHeading. */
const DetailLink = ({ icon, label, onPress }) => (
  <Pressable
    role="button"
    onPress={onPress}
    style={({ pressed }) => [styles.link, pressed && pressedStyle]}
  >
    <IconLabel icon={icon} label={label} variant="bodyMedium" color={colors.primary} />
  </Pressable>
);

// The target extends beyond its line of text without making the line taller.
const TARGET_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

const styles = StyleSheet.create({
  link: { marginVertical: -TARGET_PADDING, paddingVertical: TARGET_PADDING },
});

export default DetailLink;
