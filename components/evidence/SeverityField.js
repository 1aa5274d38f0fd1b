import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedStyle, radii, severityStyles, sizes, spacing, tones } from '../../theme';
import Field from '../Field';
import IconLabel from '../IconLabel';

/** Selecting the current severity clears it. */
const SeverityField = ({ value, onChange }) => {
  const { t } = useTranslation('evidence');

  const renderOption = ([severity, { tone, icon }]) => {
    const isSelected = severity === value;
    const { foreground, background } = tones[tone];
    const label = t(`common:severity.${severity}`);
    return (
      <Pressable
        key={severity}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? null : severity)}
        style={({ pressed }) => [
          styles.option,
          isSelected && [styles.selected, { borderColor: foreground, backgroundColor: background }],
          pressed && pressedStyle,
        ]}
      >
        <IconLabel
          icon={icon}
          label={label}
          variant="label"
          color={isSelected ? foreground : colors.textOnTint}
        />
      </Pressable>
    );
  };

  return (
    <Field label={t('fields.severity')}>
      <View role="radiogroup" aria-label={t('fields.severity')} style={styles.options}>
        {Object.entries(severityStyles).map(renderOption)}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '28%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  selected: { paddingHorizontal: spacing.xs, borderWidth: 2 },
});

export default SeverityField;
