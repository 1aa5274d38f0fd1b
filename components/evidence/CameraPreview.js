import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import useAdapters from '../../hooks/useAdapters';
import EarlierPhotoOverlay from '../findings/EarlierPhotoOverlay';

const SENSOR_ASPECT_RATIO = 3 / 4;

/** The largest preview of the whole frame that fits its parent, with pinch to zoom. */
const CameraPreview = ({ settings, earlierPhoto, ...cameraProps }) => {
  const { CameraView } = useAdapters().camera;
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const width = Math.min(bounds.width, bounds.height * SENSOR_ASPECT_RATIO);
  const frameSize = { width, height: width / SENSOR_ASPECT_RATIO };

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => settings.applyPinch(scaleChange));

  return (
    <GestureDetector gesture={pinch}>
      <View style={styles.bounds} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
        <CameraView
          facing={settings.facing}
          flash={settings.flash}
          enableTorch={settings.isTorchOn}
          zoom={settings.zoom}
          ratio="4:3"
          responsiveOrientationWhenOrientationLocked
          style={frameSize}
          {...cameraProps}
        />
        {earlierPhoto && <EarlierPhotoOverlay photo={earlierPhoto} {...frameSize} />}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  bounds: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});

export default CameraPreview;
