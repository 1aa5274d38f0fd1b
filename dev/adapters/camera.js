import { useEffect } from 'react';

import { camera as nativeCamera } from '../../services/device/camera';

/**
 * In a browser, expo-camera reports that it is ready before its video has a frame, and a shot at
 * that moment fails. This view reports it when the video has enough data.
 */
const CameraView = ({ onCameraReady, ...props }) => {
  useEffect(() => {
    // Media events do not bubble, so the listener is for the capture phase.
    document.addEventListener('canplaythrough', onCameraReady, true);
    return () => document.removeEventListener('canplaythrough', onCameraReady, true);
  }, [onCameraReady]);

  return <nativeCamera.CameraView {...props} />;
};

export const camera = { ...nativeCamera, CameraView };
