import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

/**
 * Zoom and pan for a photo that is fitted into a viewport: pinch, drag, double tap to toggle the
 * zoom, and tap to centre a point.
 */
const usePhotoZoom = (aspectRatio) => {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  const fittedWidth = Math.min(viewport.width, viewport.height * aspectRatio);

  const constrainTransform = ({ scale, x, y }) => {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * scale - viewport.width) / 2);
    const maxY = Math.max(0, ((fittedWidth / aspectRatio) * scale - viewport.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Scales by `factor` around a point of the viewport, which keeps its position on screen. */
  const computeZoom = (factor, pointX, pointY) => {
    'worklet';
    const { scale, x, y } = transform.get();
    const ratio = clamp(scale * factor, 1, MAX_SCALE) / scale;
    const originX = pointX - viewport.width / 2;
    const originY = pointY - viewport.height / 2;
    return constrainTransform({
      scale: scale * ratio,
      x: originX + (x - originX) * ratio,
      y: originY + (y - originY) * ratio,
    });
  };

  const computePan = (deltaX, deltaY) => {
    'worklet';
    const { scale, x, y } = transform.get();
    return constrainTransform({ scale, x: x + deltaX, y: y + deltaY });
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    transform.set(computeZoom(scaleChange, focalX, focalY)),
  );
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => transform.set(computePan(changeX, changeY)));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const factor = transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE;
      transform.set(withTiming(computeZoom(factor, x, y)));
    });
  const tap = Gesture.Tap().onStart(({ x, y }) =>
    transform.set(withTiming(computePan(viewport.width / 2 - x, viewport.height / 2 - y))),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap)),
    animatedStyle,
    handleLayout: ({ nativeEvent }) => setViewport(nativeEvent.layout),
    zoomBy: (factor) =>
      transform.set(withTiming(computeZoom(factor, viewport.width / 2, viewport.height / 2))),
  };
};

export default usePhotoZoom;
