import { Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedStyle, sizes, spacing } from '../../theme';
import AppText from '../AppText';

/** A text button after an optional `prompt`, such as "New here? Create an account". */
const PromptLink = ({ prompt, label, onPress, style }) => (
  <View style={[styles.row, style]}>
    {prompt ? (
      <AppText color={colors.textSecondary} align="center">
        {prompt}
      </AppText>
    ) : null}
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && pressedStyle]}
    >
      <AppText variant="label" color={colors.primary}>
        {label}
      </AppText>
    </Pressable>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  button: { justifyContent: 'center', minHeight: sizes.touchTarget },
});

export default PromptLink;
