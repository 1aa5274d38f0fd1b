import { Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedStyle, radii, shadows, spacing } from '../theme';

/** A white surface. With `onPress` it is a button, and must contain no other control. */
const Card = ({ onPress, style, ...viewProps }) =>
  onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.card, style, pressed && pressedStyle]}
      {...viewProps}
    />
  ) : (
    <View style={[styles.card, style]} {...viewProps} />
  );

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});

export default Card;
