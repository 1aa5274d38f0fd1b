import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import MarkupOverlay from './MarkupOverlay';
import SelectionFrame from './SelectionFrame';

// Generous, since a gloved finger slips and presses slowly.
const TOUCH_RADIUS_PX = 28;
const MIN_DRAG_DISTANCE_PX = 8;
const MAX_TAP_DURATION_MS = 5000;

/** The whole photo, as large as fits, taking the taps and drags of `editor` (see useMarkupEditor). */
const MarkupCanvas = ({ uri, editor, hint }) => {
  const { t } = useTranslation('markup');
  const [viewport, setViewport] = useState({ width: 1, height: 1 });
  const { canvas, visibleShapes, selectedShape } = editor;
  const scale = Math.min(viewport.width / canvas.width, viewport.height / canvas.height);

  const createTouch = ({ x, y }) => ({
    point: [
      (x - viewport.width / 2) / scale + canvas.width / 2,
      (y - viewport.height / 2) / scale + canvas.height / 2,
    ],
    radius: TOUCH_RADIUS_PX / scale,
  });

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE_PX)
    .onBegin((event) => editor.beginTouch(createTouch(event)))
    .onStart((event) => {
      editor.startDrag();
      editor.continueDrag(createTouch(event));
    })
    .onUpdate((event) => editor.continueDrag(createTouch(event)))
    .onEnd((_event, isSuccessful) => (isSuccessful ? editor.finishDrag() : editor.cancelDrag()));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart((event) => editor.applyTap(createTouch(event)));

  const handleAccessibilityAction = () =>
    editor.applyTap(createTouch({ x: viewport.width / 2, y: viewport.height / 2 }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="img"
        aria-label={t('canvasLabel', { count: visibleShapes.length })}
        accessibilityHint={hint}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <View
          style={[styles.photo, { width: canvas.width * scale, height: canvas.height * scale }]}
        >
          <Image source={uri} alt="" contentFit="fill" style={StyleSheet.absoluteFill} />
          <MarkupOverlay shapes={visibleShapes} canvas={canvas} />
          {selectedShape && <SelectionFrame shape={selectedShape} canvas={canvas} scale={scale} />}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { position: 'absolute', pointerEvents: 'none' },
});

export default MarkupCanvas;
