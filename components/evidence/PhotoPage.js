import { Image } from 'expo-image';
import { Pressable, StyleSheet } from 'react-native';

import usePhotoUri from '../../hooks/usePhotoUri';
import { colors, pressedStyle } from '../../theme';
import PhotoPlaceholder from './PhotoPlaceholder';

const PhotoPage = ({ photo, label, style, onPress }) => {
  const uri = usePhotoUri(photo, 'original');

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.page, style, pressed && pressedStyle]}
    >
      {uri ? (
        <Image source={uri} alt="" contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <PhotoPlaceholder photo={photo} />
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.darkFill },
});

export default PhotoPage;
