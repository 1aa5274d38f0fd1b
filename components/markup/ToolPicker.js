import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedStyle, radii, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

const TOOL_ICONS = {
  arrow: 'arrow-forward',
  ellipse: 'ellipse-outline',
  pen: 'pencil',
  text: 'text',
  select: 'move',
};

const ToolPicker = ({ value, onChange }) => {
  const { t } = useTranslation('markup');

  return (
    <View role="radiogroup" aria-label={t('toolsLabel')} style={styles.picker}>
      {Object.entries(TOOL_ICONS).map(([tool, icon]) => {
        const isSelected = tool === value;
        const color = isSelected ? colors.dark : colors.onDark;
        return (
          <Pressable
            key={tool}
            role="radio"
            aria-label={t(`tools.${tool}`)}
            aria-checked={isSelected}
            onPress={() => onChange(tool)}
            style={({ pressed }) => [
              styles.tool,
              isSelected && styles.selectedTool,
              pressed && pressedStyle,
            ]}
          >
            <Icon
              name={icon}
              size={22}
              color={color}
              style={tool === 'arrow' && styles.diagonalIcon}
            />
            <AppText
              variant="metaStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(`tools.${tool}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card + spacing.xs,
    backgroundColor: colors.darkFill,
  },
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.mainAction,
    borderRadius: radii.card,
  },
  selectedTool: { backgroundColor: colors.onDark },
  diagonalIcon: { transform: [{ rotate: '-45deg' }] },
});

export default ToolPicker;
