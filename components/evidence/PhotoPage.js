import { Pressable, StyleSheet } from 'react-native';

import usePhotoUri from '../../hooks/usePhotoUri';
import { colors, pressedStyle } from '../../theme';
import CroppedPhoto from '../markup/CroppedPhoto';
import PhotoPlaceholder from './PhotoPlaceholder';

const PhotoPage = ({ photo, label, width, height, showsOriginal, onPress }) => {
  const uri = usePhotoUri(photo, 'original');

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.page, { width, height }, pressed && pressedStyle]}
    >
      {uri ? (
        <CroppedPhoto
          showsAllMarkup
          photo={photo}
          uri={uri}
          width={width}
          height={height}
          showsOriginal={showsOriginal}
        />
      ) : (
        <PhotoPlaceholder photo={photo} />
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.darkFill,
  },
});

export default PhotoPage;
