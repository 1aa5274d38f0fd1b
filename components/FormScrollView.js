import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

// The action bar follows the keyboard, so the caret must clear both.
const CARET_OFFSET = sizes.mainAction + 2 * spacing.md + spacing.xxl;

/** Scrolling content with the standard gutter, which keeps the focused field above the keyboard. */
const FormScrollView = ({ contentContainerStyle, ...scrollViewProps }) => {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.xl },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
});

export default FormScrollView;
