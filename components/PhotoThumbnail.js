import { StyleSheet, View } from 'react-native';

import usePhotoUri from '../hooks/usePhotoUri';
import { colors, radii, sizes } from '../theme';
import Icon from './Icon';
import CroppedPhoto from './markup/CroppedPhoto';

/** A decorative square thumbnail with markup. Shows `icon` while `photo` is null or its file is unavailable. */
const PhotoThumbnail = ({ photo, size = sizes.thumbnail, icon = 'image-outline', style }) => {
  const uri = usePhotoUri(photo, 'thumbnail');

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
      <Icon name={icon} size={size * 0.36} color={colors.primary} />
      {uri ? (
        <CroppedPhoto photo={photo} uri={uri} recyclingKey={uri} width={size} height={size} />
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
