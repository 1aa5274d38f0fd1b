import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

const groupByPosition = (pins) =>
  Object.values(
    pins.reduce((groups, pin) => {
      const key = `${pin.lat},${pin.lng}`;
      return { ...groups, [key]: [...(groups[key] ?? []), pin] };
    }, {}),
  );

/** A MapView with one button per position. */
const FakeMapView = ({ ref, pins = [], getMarkerLabel, onMarkerPress, onRegionChange }) => {
  useImperativeHandle(ref, () => ({ showRegion: onRegionChange }));

  return (
    <View>
      {groupByPosition(pins).map((markerPins) => (
        <Pressable
          key={markerPins[0].id}
          role="button"
          aria-label={getMarkerLabel(markerPins)}
          onPress={() => onMarkerPress(markerPins)}
        />
      ))}
    </View>
  );
};

export default FakeMapView;
