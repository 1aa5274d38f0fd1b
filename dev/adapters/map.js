import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Supercluster from 'supercluster';

import {
  clampScale,
  convertCameraToRegion,
  convertRegionToCamera,
  projectPoint,
} from './mapProjection';
import { createTileStyle } from './mapTile';

const CLUSTER_OPTIONS = { radius: 44, extent: 256, maxZoom: 21 };
const MAX_CLICK_DISTANCE_PX = 4;
const WHEEL_DISTANCE_PER_ZOOM_LEVEL = 300;
const SURFACE_STYLE = { position: 'absolute', inset: 0, touchAction: 'none', cursor: 'grab' };

const createClusterIndex = (pins = []) =>
  new Supercluster(CLUSTER_OPTIONS).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

const listVisibleMarkers = (clusterIndex, camera, size) => {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = convertCameraToRegion(
    camera,
    size,
  );
  const bounds = [
    longitude - longitudeDelta / 2,
    latitude - latitudeDelta / 2,
    longitude + longitudeDelta / 2,
    latitude + latitudeDelta / 2,
  ];
  const zoom = Math.log2(camera.scale / CLUSTER_OPTIONS.extent);

  return clusterIndex.getClusters(bounds, zoom).map((feature) => {
    const [lng, lat] = feature.geometry.coordinates;
    const { x, y } = projectPoint({ lat, lng });
    const leaves = feature.properties.cluster
      ? clusterIndex.getLeaves(feature.id, Infinity)
      : [feature];
    return {
      pins: leaves.map(({ properties }) => properties.pin),
      left: size.width / 2 + (x - camera.x) * camera.scale,
      top: size.height / 2 + (y - camera.y) * camera.scale,
    };
  });
};

const MapSurface = ({
  ref,
  size,
  initialRegion,
  pins,
  selectedPinId,
  renderMarker,
  getMarkerLabel,
  onMarkerPress,
  onPress,
  onRegionChange,
}) => {
  const [camera, setCamera] = useState(() => convertRegionToCamera(initialRegion, size));
  const dragStartRef = useRef(null);
  const clusterIndex = useMemo(() => createClusterIndex(pins), [pins]);

  useImperativeHandle(ref, () => ({
    showRegion: (region) => setCamera(convertRegionToCamera(region, size)),
  }));

  const reportRegion = useEffectEvent(() => onRegionChange(convertCameraToRegion(camera, size)));
  useEffect(() => {
    reportRegion();
  }, [camera]);

  const handlePointerDown = ({ target, pointerId, clientX, clientY }) => {
    target.setPointerCapture(pointerId);
    dragStartRef.current = { clientX, clientY, camera };
  };

  const handlePointerMove = ({ buttons, clientX, clientY }) => {
    const start = dragStartRef.current;
    if (!start || buttons === 0) return;
    setCamera({
      ...camera,
      x: start.camera.x - (clientX - start.clientX) / camera.scale,
      y: start.camera.y - (clientY - start.clientY) / camera.scale,
    });
  };

  const handleClick = ({ clientX, clientY }) => {
    const start = dragStartRef.current;
    const distance = Math.hypot(clientX - start.clientX, clientY - start.clientY);
    if (distance <= MAX_CLICK_DISTANCE_PX) onPress?.();
  };

  const handleWheel = ({ deltaY }) =>
    setCamera({
      ...camera,
      scale: clampScale(camera.scale * 2 ** (-deltaY / WHEEL_DISTANCE_PER_ZOOM_LEVEL)),
    });

  return (
    <View onWheel={handleWheel} style={StyleSheet.absoluteFill}>
      <div
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onClick={handleClick}
        style={{ ...SURFACE_STYLE, ...createTileStyle(camera, size) }}
      />
      {listVisibleMarkers(clusterIndex, camera, size).map(({ pins: markerPins, left, top }) => {
        const isPin = markerPins.length === 1;
        return (
          <Pressable
            key={markerPins[0].id}
            role="button"
            aria-label={getMarkerLabel(markerPins)}
            onPress={() => onMarkerPress(markerPins)}
            style={[isPin ? styles.pin : styles.cluster, { left, top }]}
          >
            {renderMarker(markerPins, isPin && markerPins[0].id === selectedPinId)}
          </Pressable>
        );
      })}
    </View>
  );
};

/** The MapView of services/device/map.js on a drawn background: drag to pan, wheel to zoom. */
const MapView = (mapProps) => {
  const [size, setSize] = useState(null);

  // A screen that another one covers is laid out with a size of zero.
  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  };

  return (
    <View onLayout={handleLayout} style={styles.frame}>
      {size && <MapSurface size={size} {...mapProps} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFillObject, overflow: 'clip' },
  pin: { position: 'absolute', transform: 'translate(-50%, -100%)' },
  cluster: { position: 'absolute', transform: 'translate(-50%, -50%)' },
});

// `?hasMapKeys=false` previews a build without Maps keys.
const isConfigured = new URLSearchParams(window.location.search).get('hasMapKeys') !== 'false';

export const map = { isConfigured, MapView };
