import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../theme';
import AppText from './AppText';
import ButtonRow from './ButtonRow';

/** Buttons pinned above the home indicator, or above the open keyboard if `followsKeyboard`. */
const ActionBar = ({ note, followsKeyboard, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      enabled={followsKeyboard}
      offset={{ opened: insets.bottom }}
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {note ? (
        <AppText
          color={colors.textOnTint}
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {note}
        </AppText>
      ) : null}
      <ButtonRow>{children}</ButtonRow>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});

export default ActionBar;
