import * as ImagePicker from 'expo-image-picker';

import { camera } from '../../services/device/camera';
import { gallery } from '../../services/device/gallery';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestCameraPermissionsAsync: async () => ({ status: 'granted' }),
  },
}));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestMediaLibraryPermissionsAsync: async () => ({ status: 'granted' }),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

describe.each([
  ['camera', camera],
  ['gallery', gallery],
])('%s permission', (_name, adapter) => {
  it('is read without a prompt', async () => {
    expect(await adapter.getPermission()).toEqual({ status: 'undetermined' });
  });

  it('is requested with a prompt', async () => {
    expect(await adapter.requestPermission()).toEqual({ status: 'granted' });
  });
});

describe('selectImages', () => {
  it('resolves to an empty list when the user cancels', async () => {
    expect(await gallery.selectImages({ maxCount: 1 })).toEqual([]);
  });

  it('asks for at most maxCount images with their EXIF data', async () => {
    await gallery.selectImages({ maxCount: 7 });

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 7, exif: true }),
    );
  });

  it('gives an image without EXIF data an empty object', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
      assets: [{ uri: 'file:///cache/a.png', mimeType: 'image/png', fileSize: 10, exif: null }],
    });

    expect(await gallery.selectImages({ maxCount: 1 })).toEqual([
      { uri: 'file:///cache/a.png', mimeType: 'image/png', byteSize: 10, exif: {} },
    ]);
  });
});
