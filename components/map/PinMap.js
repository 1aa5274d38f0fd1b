import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useAdapters from '../../hooks/useAdapters';
import i18n from '../../locales';
import { spacing } from '../../theme';
import { canSeparatePins, computeBoundingRegion, SITE_DELTA } from '../../utils/mapRegion';
import { findHighestSeverity } from '../../utils/severity';
import LocateButton from './LocateButton';
import MapButton from './MapButton';
import MapMarker from './MapMarker';
import PinPreview from './PinPreview';

const renderMarker = (pins, isSelected) => <MapMarker pins={pins} isSelected={isSelected} />;

const getMarkerLabel = (pins) => {
  const severity = i18n.t(`common:severity.${findHighestSeverity(pins) ?? 'none'}`);
  return pins.length === 1
    ? i18n.t('map:pinLabel', { title: pins[0].title, severity })
    : i18n.t('map:clusterLabel', { count: pins.length, severity });
};

/** The map of at least one pin, with its controls. `children` float at the top. */
const PinMap = ({ pins, onShowList, children }) => {
  const { t } = useTranslation('map');
  const { MapView } = useAdapters().map;
  const [initialRegion] = useState(() => computeBoundingRegion(pins));
  const [selectedIds, setSelectedIds] = useState(new Set());
  const [isDeviceLocated, setIsDeviceLocated] = useState(false);
  const mapRef = useRef(null);
  const regionRef = useRef(initialRegion);

  const selectedPins = pins.filter(({ id }) => selectedIds.has(id));

  const selectPins = (markerPins) => setSelectedIds(new Set(markerPins.map(({ id }) => id)));

  const showPins = (markerPins) => {
    selectPins([]);
    mapRef.current.showRegion(computeBoundingRegion(markerPins));
  };

  const handleMarkerPress = (markerPins) => {
    if (canSeparatePins(markerPins, regionRef.current)) showPins(markerPins);
    else selectPins(selectedIds.has(markerPins[0].id) ? [] : markerPins);
  };

  const handleLocated = (fix) => {
    setIsDeviceLocated(true);
    mapRef.current.showRegion(computeBoundingRegion([fix], SITE_DELTA));
  };

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        pins={pins}
        selectedPinId={selectedPins.length === 1 ? selectedPins[0].id : null}
        showsUserLocation={isDeviceLocated}
        renderMarker={renderMarker}
        getMarkerLabel={getMarkerLabel}
        onMarkerPress={handleMarkerPress}
        onPress={() => selectPins([])}
        onRegionChange={(region) => {
          regionRef.current = region;
        }}
      />
      {children}
      <View aria-live="polite" style={styles.bottomOverlay}>
        {selectedPins.length > 0 ? (
          <PinPreview pins={selectedPins} onClose={() => selectPins([])} />
        ) : (
          <View style={styles.controls}>
            <MapButton icon="list" label={t('showList')} onPress={onShowList} />
            <MapButton icon="scan-outline" label={t('showAll')} onPress={() => showPins(pins)} />
            <LocateButton onLocated={handleLocated} />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bottomOverlay: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    // Keeps the Google logo visible, as the Maps terms require.
    paddingBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
  controls: { flexDirection: 'row', alignSelf: 'flex-end', gap: spacing.sm },
});

export default PinMap;
