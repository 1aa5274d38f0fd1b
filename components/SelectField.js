import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedStyle, sizes, spacing } from '../theme';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import { inputStyles } from './inputStyles';

/** A field whose `value` (display text) is chosen in a picker that `onPress` opens. */
const SelectField = ({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  error,
  ...fieldProps
}) => {
  const { t } = useTranslation('common');
  const isClearable = Boolean(onClear && value);

  return (
    <Field label={label} error={error} {...fieldProps}>
      <View style={[inputStyles.outline, inputStyles.row, error && styles.invalid]}>
        <Pressable
          role="button"
          aria-label={t('field.labelWithValue', { label, value: value || placeholder })}
          onPress={onPress}
          style={({ pressed }) => [inputStyles.row, styles.button, pressed && pressedStyle]}
        >
          <AppText
            variant="bodyLarge"
            color={value ? colors.text : colors.textSecondary}
            numberOfLines={2}
            style={styles.value}
          >
            {value || placeholder}
          </AppText>
          {!isClearable && <Icon name={icon} color={colors.textSecondary} />}
        </Pressable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            label={t('field.clear', { label })}
            color={colors.textSecondary}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  invalid: { borderColor: colors.danger },
  button: { flex: 1, gap: spacing.sm, minHeight: sizes.touchTarget, padding: spacing.md },
  value: { flex: 1 },
});

export default SelectField;
