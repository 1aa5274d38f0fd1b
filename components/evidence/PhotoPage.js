import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import usePhotoUri from '../../hooks/usePhotoUri';
import { colors, pressedStyle } from '../../theme';
import IconLabel from '../IconLabel';

const PhotoPage = ({ photo, label, style, onPress }) => {
  const { t } = useTranslation('evidence');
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
        <IconLabel
          icon="cloud-download-outline"
          label={t('photos.unavailable')}
          color={colors.onDark}
        />
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.darkFill },
});

export default PhotoPage;
