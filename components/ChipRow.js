import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

/** Chips that scroll horizontally to the screen's edges. Its parent has the standard gutter. */
const ChipRow = ({ style, ...scrollViewProps }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.row, style]}
    contentContainerStyle={styles.content}
    {...scrollViewProps}
  />
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

export default ChipRow;
