import { Camera, CameraView } from 'expo-camera';

export const camera = {
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  /** The preview component. Its ref has `takePictureAsync()`. */
  CameraView,
};
