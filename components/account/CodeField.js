import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { fonts, MAX_COMPACT_FONT_SCALE, typography } from '../../theme';
import TextField from '../TextField';

/** The field for an emailed sign-in or invite code. */
const CodeField = (textFieldProps) => {
  const { t } = useTranslation('account');

  return (
    <TextField
      hasFloatingLabel
      placeholder={t('fields.codePlaceholder')}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      inputStyle={styles.input}
      {...textFieldProps}
    />
  );
};

const styles = StyleSheet.create({
  input: { fontFamily: fonts.medium, fontSize: typography.header.fontSize, letterSpacing: 2 },
});

export default CodeField;
