import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { colors, MAX_COMPACT_FONT_SCALE, sizes, spacing, typography } from '../theme';
import { countCharacters } from '../utils/text';
import AppText from './AppText';
import Field from './Field';
import IconButton from './IconButton';
import { inputStyles } from './inputStyles';

const COUNTER_THRESHOLD_RATIO = 0.8;

/**
 * A labelled TextInput; `ref` and unlisted props go to the input.
 * `characterLimit` shows a counter near the limit and never truncates: the form validates it.
 * Inside the outline, `right` is a control beside the text and `accessory` a row below it.
 */
const TextField = ({
  label,
  value,
  error,
  hint,
  hasFloatingLabel = false,
  isOptional = false,
  isPassword = false,
  characterLimit,
  right,
  accessory,
  multiline = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const { t } = useTranslation('common');
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const characterCount = countCharacters((value ?? '').trim());
  const labelHeight =
    typography.metaStrong.lineHeight * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const highlightColor = (error && colors.danger) || (isFocused && colors.primary);

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  const counter = characterCount >= characterLimit * COUNTER_THRESHOLD_RATIO && (
    <AppText
      variant="meta"
      color={characterCount > characterLimit ? colors.danger : colors.textSecondary}
    >
      {t('field.characterCount', { characterCount, characterLimit })}
    </AppText>
  );

  return (
    <Field
      label={hasFloatingLabel ? null : label}
      isOptional={isOptional}
      error={error}
      hint={hint}
      counter={counter}
      style={style}
    >
      <View style={[inputStyles.outline, highlightColor && { borderColor: highlightColor }]}>
        {hasFloatingLabel && (
          <AppText
            variant="metaStrong"
            color={highlightColor || colors.textSecondary}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            aria-hidden
            style={[styles.outlineLabel, { top: -labelHeight / 2 - 1 }]}
          >
            {label}
          </AppText>
        )}
        <View style={inputStyles.row}>
          <TextInput
            aria-label={label}
            accessibilityHint={error || hint}
            value={value}
            multiline={multiline}
            secureTextEntry={isPassword && !isRevealed}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[
              inputStyles.text,
              hasFloatingLabel && styles.tallInput,
              multiline && styles.multilineInput,
              inputStyle,
            ]}
            {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
            {...inputProps}
          />
          {right}
          {isPassword && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
              color={colors.textSecondary}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
        </View>
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  outlineLabel: {
    position: 'absolute',
    left: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
  },
  tallInput: { minHeight: sizes.mainAction },
  multilineInput: {
    minHeight: 2 * sizes.touchTarget,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.title.lineHeight,
    textAlignVertical: 'top',
  },
  accessory: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});

export default TextField;
