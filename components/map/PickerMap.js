import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useAdapters from '../../hooks/useAdapters';
import { colors, spacing } from '../../theme';
import { computeBoundingRegion, scaleRegion, SITE_DELTA } from '../../utils/mapRegion';
import LocateButton from './LocateButton';
import MapButton from './MapButton';
import MapPin from './MapPin';

const ZOOM_FACTOR = 4;

/** A map that moves under a fixed pin, whose position is the centre of `region`. */
const PickerMap = ({ region, onRegionChange }) => {
  const { t } = useTranslation('map');
  const { MapView } = useAdapters().map;
  const mapRef = useRef(null);

  const showRegion = (nextRegion) => mapRef.current.showRegion(nextRegion);

  return (
    <View style={styles.frame}>
      <MapView ref={mapRef} initialRegion={region} onRegionChange={onRegionChange} />
      <View aria-hidden style={styles.upperHalf}>
        <MapPin isLarge color={colors.primary} icon="checkmark" />
      </View>
      <View style={styles.controls}>
        <MapButton
          icon="add"
          label={t('zoomIn')}
          onPress={() => showRegion(scaleRegion(region, 1 / ZOOM_FACTOR))}
        />
        <MapButton
          icon="remove"
          label={t('zoomOut')}
          onPress={() => showRegion(scaleRegion(region, ZOOM_FACTOR))}
        />
        <LocateButton onLocated={(fix) => showRegion(computeBoundingRegion([fix], SITE_DELTA))} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  upperHalf: {
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', right: spacing.gutter, bottom: spacing.lg, gap: spacing.sm },
});

export default PickerMap;
