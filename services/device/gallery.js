import * as ImagePicker from 'expo-image-picker';

export const gallery = {
  getPermission: () => ImagePicker.getMediaLibraryPermissionsAsync(),
  requestPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),

  /**
   * Opens the system photo picker. Resolves to `[{ uri, mimeType, byteSize, exif }]`, which is
   * empty if the user cancels. Each `uri` is a copy in the cache directory.
   */
  selectImages: async ({ maxCount }) => {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      exif: true,
      quality: 1,
    });
    return (assets ?? []).map(({ uri, mimeType, fileSize, exif }) => ({
      uri,
      mimeType,
      byteSize: fileSize,
      exif: exif ?? {},
    }));
  },
};
