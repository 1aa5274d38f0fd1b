import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

/** `progress` is in the range 0 to 1; `label` is the accessible name. */
const ProgressBar = ({ progress, label, style }) => {
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTintStrong,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
});

export default ProgressBar;
