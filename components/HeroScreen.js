import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme';
import Screen from './Screen';

/**
 * The frame of a scroll view that starts with a Hero and has an opaque content container.
 * Keeps the status bar and the overscroll area above the Hero violet.
 */
const HeroScreen = ({ children }) => {
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <View style={[styles.violet, styles.overscroll]} />
      {children}
      <View style={[styles.violet, { height: insets.top }]} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  violet: { position: 'absolute', top: 0, right: 0, left: 0, backgroundColor: colors.primary },
  overscroll: { height: '40%' },
});

export default HeroScreen;
