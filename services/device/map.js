import Constants from 'expo-constants';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const CLUSTER_RADIUS = 44;
const ANIMATION_DURATION_MS = 300;
const MARKER_RASTERIZATION_DURATION_MS = 500;
const PIN_ANCHOR = { x: 0.5, y: 1 };
const CLUSTER_ANCHOR = { x: 0.5, y: 0.5 };

// ClusteredMapView rebuilds its index whenever its children change, so everything except the pins
// reaches the markers through this context.
const MarkerContext = createContext(null);

const PinMarker = ({ pins, coordinate }) => {
  const { selectedPinId, renderMarker, getMarkerLabel, onMarkerPress } = useContext(MarkerContext);
  const isSelected = pins.length === 1 && pins[0].id === selectedPinId;
  const label = getMarkerLabel(pins);
  const appearanceKey = `${label}:${isSelected}`;
  const [rasterizedKey, setRasterizedKey] = useState(null);

  // Google Maps rasterizes a marker on every frame while tracksViewChanges is true.
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setRasterizedKey(appearanceKey),
      MARKER_RASTERIZATION_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [appearanceKey]);

  return (
    <Marker
      coordinate={coordinate}
      anchor={pins.length === 1 ? PIN_ANCHOR : CLUSTER_ANCHOR}
      zIndex={isSelected ? 1 : 0}
      accessibilityLabel={label}
      tracksViewChanges={rasterizedKey !== appearanceKey}
      stopPropagation
      onPress={() => onMarkerPress(pins)}
    >
      {renderMarker(pins, isSelected)}
    </Marker>
  );
};

/**
 * A Google map that fills its parent and clusters `pins` (`{ id, lat, lng }`, a stable array).
 * A marker stands for an array of pins: `renderMarker(pins, isSelected)`, `getMarkerLabel(pins)`
 * and `onMarkerPress(pins)`. `ref.current.showRegion(region)` moves the camera.
 */
const MapView = ({
  ref,
  initialRegion,
  pins,
  showsUserLocation,
  onPress,
  onRegionChange,
  ...markerProps
}) => {
  const mapRef = useRef(null);
  const clusterIndexRef = useRef(null);

  useImperativeHandle(ref, () => ({
    showRegion: (region) => mapRef.current.animateToRegion(region, ANIMATION_DURATION_MS),
  }));

  const markers = useMemo(
    () =>
      pins?.map((pin) => (
        <PinMarker
          key={pin.id}
          pins={[pin]}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
        />
      )),
    [pins],
  );

  // The library copies the props of each child into the properties of its GeoJSON feature.
  const renderCluster = ({ id, geometry }) => (
    <PinMarker
      key={`cluster-${id}`}
      pins={clusterIndexRef.current
        .getLeaves(id, Infinity)
        .flatMap(({ properties }) => properties.pins)}
      coordinate={{ latitude: geometry.coordinates[1], longitude: geometry.coordinates[0] }}
    />
  );

  return (
    <MarkerContext value={markerProps}>
      <ClusteredMapView
        ref={mapRef}
        superClusterRef={clusterIndexRef}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        radius={CLUSTER_RADIUS}
        renderCluster={renderCluster}
        // The layout animation crashes iOS on a fast zoom; the spiral misplaces coincident pins.
        animationEnabled={false}
        spiralEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsMyLocationButton={false}
        showsUserLocation={showsUserLocation}
        onPress={onPress}
        onRegionChangeComplete={(region) => onRegionChange(region)}
        style={StyleSheet.absoluteFill}
      >
        {markers}
      </ClusteredMapView>
    </MarkerContext>
  );
};

export const map = {
  // The Google Maps SDK terminates the app when a map is mounted without a key.
  isConfigured: Constants.expoConfig.extra.hasGoogleMapsKey[Platform.OS],
  MapView,
};
