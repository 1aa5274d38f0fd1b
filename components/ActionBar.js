import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import AppText, { PinnedTextContext } from './AppText';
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
      <PinnedTextContext value>
        {note ? (
          <AppText color={colors.textOnTint} align="center">
            {note}
          </AppText>
        ) : null}
        <ButtonRow>{children}</ButtonRow>
      </PinnedTextContext>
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
