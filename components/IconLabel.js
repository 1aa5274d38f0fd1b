import { StyleSheet, View } from 'react-native';

import { colors, spacing, typography } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** A short text with an optional leading icon in the same colour. */
const IconLabel = ({ icon, label, variant = 'body', color = colors.textSecondary, style }) => (
  <View style={[styles.row, style]}>
    {icon && <Icon isInline name={icon} size={typography[variant].fontSize + 2} color={color} />}
    <AppText variant={variant} color={color} style={styles.label}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1, minWidth: 0 },
});

export default IconLabel;
