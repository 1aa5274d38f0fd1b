import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import usePhotoUri from '../hooks/usePhotoUri';
import { colors, radii, sizes } from '../theme';
import Icon from './Icon';

/** A decorative square thumbnail. Shows `icon` while `photo` is null or its file is unavailable. */
const PhotoThumbnail = ({ photo, size = sizes.thumbnail, icon = 'image-outline', style }) => {
  const uri = usePhotoUri(photo, 'thumbnail');

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
      <Icon name={icon} size={size * 0.36} color={colors.primary} />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
});

export default PhotoThumbnail;
