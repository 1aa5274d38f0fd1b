import { StyleSheet, View } from 'react-native';

import { colors, radii, severityStyles, sizes, spacing, tones } from '../../theme';
import { findHighestSeverity } from '../../utils/severity';
import AppText from '../AppText';
import MapPin from './MapPin';

const UNRATED_STYLE = { tone: 'neutral', icon: 'ellipse' };

/** A pin for one record, or a counted disc for several, in the colour of the worst severity. */
const MapMarker = ({ pins, isSelected }) => {
  const { tone, icon } = severityStyles[findHighestSeverity(pins)] ?? UNRATED_STYLE;
  const backgroundColor = tones[tone].solid;

  if (pins.length === 1) return <MapPin color={backgroundColor} icon={icon} isLarge={isSelected} />;

  return (
    <View collapsable={false} style={styles.cluster}>
      <View style={[styles.halo, { backgroundColor }]} />
      <View style={[styles.disc, { backgroundColor }]}>
        <AppText
          variant={pins.length < 1000 ? 'label' : 'metaStrong'}
          color={colors.card}
          allowFontScaling={false}
        >
          {pins.length}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cluster: { width: sizes.mainAction, height: sizes.mainAction, padding: spacing.sm - 1 },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, opacity: 0.2 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
});

export default MapMarker;
