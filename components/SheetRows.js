import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Aligns the content of Rows with the title of the enclosing BottomSheet. */
const SheetRows = (viewProps) => <View style={styles.rows} {...viewProps} />;

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});

export default SheetRows;
