import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import AppText from './AppText';

/** A label above a control, with its `error` (or `hint`) and `counter` below. */
const Field = ({ label, isOptional = false, error, hint, counter, style, children }) => {
  const { t } = useTranslation('common');
  const message = error || hint;

  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="label" color={colors.textOnTint}>
          {isOptional ? t('field.optional', { label }) : label}
        </AppText>
      ) : null}
      {children}
      {message || counter ? (
        <View style={styles.footer}>
          <AppText
            variant={error ? 'body' : 'meta'}
            role={error ? 'alert' : undefined}
            aria-live="polite"
            color={error ? colors.danger : colors.textSecondary}
            style={styles.message}
          >
            {message}
          </AppText>
          {counter}
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});

export default Field;
