import { Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedStyle, radii, sizes, spacing, tones } from '../../theme';
import Field from '../Field';
import IconLabel from '../IconLabel';

/** Radio buttons for `optionStyles`, a map of values to `{ tone, icon }`, sized by `optionLayout`. */
const ToneRadioField = ({
  label,
  hint,
  optionStyles,
  optionLayout,
  getOptionLabel,
  value,
  onSelect,
}) => {
  const renderOption = ([optionValue, { tone, icon }]) => {
    const isSelected = optionValue === value;
    const { foreground, background } = tones[tone];
    const optionLabel = getOptionLabel(optionValue);
    return (
      <Pressable
        key={optionValue}
        role="radio"
        aria-label={optionLabel}
        aria-checked={isSelected}
        onPress={() => onSelect(optionValue)}
        style={({ pressed }) => [
          styles.option,
          optionLayout,
          isSelected && [styles.selected, { borderColor: foreground, backgroundColor: background }],
          pressed && pressedStyle,
        ]}
      >
        <IconLabel
          icon={icon}
          label={optionLabel}
          variant="label"
          color={isSelected ? foreground : colors.textOnTint}
        />
      </Pressable>
    );
  };

  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {Object.entries(optionStyles).map(renderOption)}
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
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  selected: { paddingHorizontal: spacing.xs, borderWidth: 2 },
});

export default ToneRadioField;
