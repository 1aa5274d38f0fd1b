import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

const JPEG_QUALITY = 0.8;
const JPEG_END_MARKER = [0xff, 0xd9];

// On Android, saveAsync ignores the result of Bitmap.compress, so it resolves on a full disk.
const checkJpegComplete = async (uri) => {
  const file = new File(uri);
  const bytes = await file.bytes();
  const lastBytes = bytes.slice(-JPEG_END_MARKER.length);
  if (JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte)) return;
  file.delete();
  throw new Error(`JPEG ${uri} has no end marker after ${bytes.length} bytes`);
};

export const images = {
  /**
   * Encodes the image at `sourceUri` as an upright JPEG in the cache directory, with its long edge
   * at most `maxEdgePx`. Resolves to `{ uri, width, height }`.
   */
  convertToJpeg: async (sourceUri, maxEdgePx) => {
    const context = ImageManipulator.manipulate(sourceUri);
    const sharedObjects = [context];
    const renderImage = async () => {
      const image = await context.renderAsync();
      sharedObjects.push(image);
      return image;
    };

    try {
      // The rendered size has the EXIF orientation applied; the size that a picker reports may not.
      let image = await renderImage();
      if (Math.max(image.width, image.height) > maxEdgePx) {
        context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
        image = await renderImage();
      }
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      if (Platform.OS === 'android') await checkJpegComplete(uri);
      return { uri, width, height };
    } finally {
      // Each bitmap holds tens of megabytes of native memory until it is released.
      sharedObjects.forEach((sharedObject) => sharedObject.release());
    }
  },
};
