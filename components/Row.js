import { Pressable, StyleSheet, View } from 'react-native';

import useLayoutSpace from '../hooks/useLayoutSpace';
import { colors, pressedStyle, sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconCircle from './IconCircle';

/**
 * A list row. With `onPress` it is a button that ends in a chevron; `right` replaces the chevron
 * (null removes it), and `left` replaces the icon. So that words fit, a very narrow layout omits
 * `icon` and puts `value` and `accessory` (a badge or controls) below the label.
 */
const Row = ({
  label,
  description,
  value,
  accessory,
  icon,
  isDestructive = false,
  iconTone = isDestructive ? 'danger' : 'primary',
  isDisabled = false,
  onPress,
  left,
  right = onPress && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />,
  style,
  ...viewProps
}) => {
  const { isVeryNarrow } = useLayoutSpace();

  const iconCircle = icon && !isVeryNarrow && <IconCircle icon={icon} tone={iconTone} />;
  // A pressable row opens its whole value.
  const valueLineCount = onPress ? 2 : undefined;
  const enabledColor = isDestructive ? colors.danger : colors.text;
  const content = (
    <>
      {left ?? iconCircle}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={isDisabled ? colors.textSecondary : enabledColor}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="meta" color={colors.textSecondary}>
            {description}
          </AppText>
        ) : null}
        {value && isVeryNarrow ? (
          <AppText color={colors.textSecondary} numberOfLines={valueLineCount}>
            {value}
          </AppText>
        ) : null}
        {accessory && isVeryNarrow ? (
          <View style={styles.stackedAccessory}>{accessory}</View>
        ) : null}
      </View>
      {value && !isVeryNarrow ? (
        <AppText
          color={colors.textSecondary}
          align="right"
          numberOfLines={valueLineCount}
          style={onPress ? styles.value : styles.wideValue}
        >
          {value}
        </AppText>
      ) : null}
      {!isVeryNarrow && accessory}
      {right}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, style, pressed && pressedStyle]}
      {...viewProps}
    >
      {content}
    </Pressable>
  ) : (
    <View style={[styles.row, style]} {...viewProps}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainAction,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: 2 },
  stackedAccessory: { alignItems: 'flex-end' },
  value: { maxWidth: '50%' },
  wideValue: { maxWidth: '60%' },
});

export default Row;
