import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, markupColors, pressedStyle, radii, sizes } from '../../theme';
import Icon from '../Icon';

const SWATCH_SIZE = 34;

const ColorPicker = ({ value, onChange }) => {
  const { t } = useTranslation('markup');

  return (
    <View role="radiogroup" aria-label={t('colorsLabel')} style={styles.picker}>
      {Object.entries(markupColors).map(([name, { color, outline }]) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={t(`colors.${name}`)}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={({ pressed }) => [styles.button, pressed && pressedStyle]}
        >
          <View style={[styles.ring, name === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {name === value && <Icon name="checkmark" size={20} color={outline} />}
            </View>
          </View>
        </Pressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { flexGrow: 1, flexDirection: 'row' },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.mainAction,
  },
  ring: { padding: 3, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.pill },
  selectedRing: { borderColor: colors.onDark },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radii.pill,
  },
});

export default ColorPicker;
