import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, sizes } from '../../theme';
import Icon from '../Icon';

const PIN_PATH =
  'M16 1C7.7 1 1 7.6 1 15.8c0 4.3 1.8 7.7 4.6 10.6L16 37l10.4-10.6c2.8-2.9 4.6-6.3 4.6-10.6C31 7.6 24.3 1 16 1Z';
const HEIGHT_RATIO = 38 / 32;

/** A pin whose tip is at the bottom centre of the view. */
const MapPin = ({ color, icon, isLarge = false }) => {
  const width = isLarge ? 46 : 34;

  return (
    <View collapsable={false} style={styles.target}>
      <View>
        <Svg width={width} height={width * HEIGHT_RATIO} viewBox="0 0 32 38">
          <Path
            d={PIN_PATH}
            fill={color}
            stroke={colors.card}
            strokeWidth={1.6}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={[styles.head, { width, height: width }]}>
          <Icon name={icon} size={width * 0.52} color={colors.card} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The size is fixed because Android keeps the bitmap size that a marker had when it was added.
  target: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.mainAction,
  },
  head: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});

export default MapPin;
