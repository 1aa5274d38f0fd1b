import { useEffect, useImperativeHandle, useRef } from 'react';

import { camera as nativeCamera } from '../../services/device/camera';

/** Exposed as `window.pinproof.camera`. A device takes up to seconds for a shot; a browser, none. */
export const cameraControls = { shotDelayMs: 0 };

/**
 * In a browser, expo-camera reports that it is ready before its video has a frame, and a shot at
 * that moment fails. This view reports it when the video has enough data.
 */
const CameraView = ({ ref, onCameraReady, ...props }) => {
  const nativeRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => {
      await new Promise((resolve) => setTimeout(resolve, cameraControls.shotDelayMs));
      const { uri } = await nativeRef.current.takePictureAsync();
      // The URI is stored in the draft, and the browser's is a data URI of megabytes.
      return { uri: URL.createObjectURL(await (await fetch(uri)).blob()) };
    },
  }));

  useEffect(() => {
    // Media events do not bubble, so the listener is for the capture phase.
    document.addEventListener('canplaythrough', onCameraReady, true);
    return () => document.removeEventListener('canplaythrough', onCameraReady, true);
  }, [onCameraReady]);

  return <nativeCamera.CameraView ref={nativeRef} {...props} />;
};

export const camera = { ...nativeCamera, CameraView };
