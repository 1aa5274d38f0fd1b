import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../theme';
import Icon from './Icon';

/** A decorative icon on a tinted disc. */
const IconCircle = ({ icon, tone = 'primary', size = 36 }) => (
  <View
    style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].background }]}
  >
    <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
  </View>
);

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

export default IconCircle;
