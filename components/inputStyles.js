import { StyleSheet } from 'react-native';

import { colors, fonts, radii, sizes, spacing, typography } from '../theme';

export const inputStyles = StyleSheet.create({
  outline: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  // lineHeight is omitted: on iOS it shifts the text of a single-line TextInput off centre.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
