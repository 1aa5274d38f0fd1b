import { useState } from 'react';

const FLASH_MODES = ['auto', 'on', 'off'];
// expo-camera takes zoom as a fraction of the device's maximum, not as a magnification.
const ZOOM_STEP = 0.15;
const MAX_ZOOM_LEVEL = 3;

/** The camera's controls. `zoom` is from 0 to 1; `zoomLevel` counts the steps that it spans. */
const useCameraSettings = () => {
  const [flashIndex, setFlashIndex] = useState(0);
  const [facing, setFacing] = useState('back');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(0);
  const zoomLevel = Math.round(zoom / ZOOM_STEP);

  return {
    flash: FLASH_MODES[flashIndex],
    facing,
    isTorchOn,
    zoom,
    zoomLevel,
    cycleFlash: () => setFlashIndex((flashIndex + 1) % FLASH_MODES.length),
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    cycleZoom: () => setZoom(zoomLevel >= MAX_ZOOM_LEVEL ? 0 : (zoomLevel + 1) * ZOOM_STEP),
    /** Each doubling of the pinch distance adds one step. */
    applyPinch: (scaleChange) =>
      setZoom((current) => Math.min(1, Math.max(0, current + Math.log2(scaleChange) * ZOOM_STEP))),
    toggleFacing: () => {
      setFacing(facing === 'back' ? 'front' : 'back');
      setIsTorchOn(false);
      setZoom(0);
    },
  };
};

export default useCameraSettings;
