import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme';

/** A gradient that keeps a light status bar legible on a photo. */
const StatusBarScrim = ({ height }) => (
  <Svg aria-hidden width="100%" height={height} style={styles.scrim}>
    <Defs>
      <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={colors.dark} stopOpacity={0.7} />
        <Stop offset="1" stopColor={colors.dark} stopOpacity={0} />
      </LinearGradient>
    </Defs>
    <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
  </Svg>
);

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});

export default StatusBarScrim;
