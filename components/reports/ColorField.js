import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedStyle, radii, sizes, spacing, templateColors } from '../../theme';
import { parseColor } from '../../utils/templates';
import Field from '../Field';
import Icon from '../Icon';
import TextField from '../TextField';

const SWATCH_SIZE = 36;

/** Preset colours above a field for a hexadecimal code. `value` is the text as typed. */
const ColorField = ({ value, error, onChangeText }) => {
  const { t } = useTranslation('reports');
  const selectedColor = parseColor(value);

  return (
    <Field label={t('color.label')}>
      <View role="radiogroup" aria-label={t('color.label')} style={styles.presets}>
        {Object.entries(templateColors).map(([name, color]) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`color.names.${name}`)}
            aria-checked={color === selectedColor}
            onPress={() => onChangeText(color)}
            style={({ pressed }) => [styles.target, pressed && pressedStyle]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === selectedColor && <Icon name="checkmark" color={colors.onPrimary} />}
            </View>
          </Pressable>
        ))}
      </View>
      <TextField
        hasFloatingLabel
        label={t('color.code')}
        value={value}
        error={error}
        onChangeText={onChangeText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        right={<View style={[styles.sample, { backgroundColor: selectedColor ?? colors.card }]} />}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: spacing.sm },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radii.pill,
  },
  sample: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    marginRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.input,
  },
});

export default ColorField;
