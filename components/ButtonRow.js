import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** The style that a Button takes from its enclosing ButtonRow. */
export const ButtonLayoutContext = createContext(null);

/** Buttons that share a row, and wrap onto separate rows when their labels do not fit. */
const ButtonRow = ({ style, children }) => (
  <View style={[styles.row, style]}>
    <ButtonLayoutContext value={styles.button}>{children}</ButtonLayoutContext>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '35%', maxWidth: '100%' },
});

export default ButtonRow;
