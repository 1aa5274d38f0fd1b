import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import usePhotoUri from '../../hooks/usePhotoUri';
import usePhotoZoom from '../../hooks/usePhotoZoom';
import { spacing } from '../../theme';
import IconButton from '../IconButton';
import MarkedUpImage from '../markup/MarkedUpImage';
import OriginalToggle from '../markup/OriginalToggle';
import PhotoPlaceholder from './PhotoPlaceholder';

/** A photo that fills its parent. The buttons and a tap are the alternatives to pinch and pan. */
const ZoomablePhoto = ({ photo, label }) => {
  const { t } = useTranslation('evidence');
  const uri = usePhotoUri(photo, 'original');
  const [showsOriginal, setShowsOriginal] = useState(false);
  const { gesture, animatedStyle, handleLayout, zoomBy } = usePhotoZoom(photo.width / photo.height);

  return (
    <View style={styles.viewport} onLayout={handleLayout}>
      {uri ? (
        <>
          <GestureDetector gesture={gesture}>
            <View style={StyleSheet.absoluteFill}>
              <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
                <MarkedUpImage
                  photo={photo}
                  uri={uri}
                  alt={label}
                  allowDownscaling={false}
                  showsOriginal={showsOriginal}
                />
              </Animated.View>
            </View>
          </GestureDetector>
          {photo.markup.length > 0 && (
            <OriginalToggle
              showsOriginal={showsOriginal}
              onChange={setShowsOriginal}
              style={styles.toggle}
            />
          )}
          <View style={styles.controls}>
            <IconButton
              variant="dark"
              icon="remove"
              label={t('photos.zoomOut')}
              onPress={() => zoomBy(0.5)}
            />
            <IconButton
              variant="dark"
              icon="add"
              label={t('photos.zoomIn')}
              onPress={() => zoomBy(2)}
            />
          </View>
        </>
      ) : (
        <PhotoPlaceholder photo={photo} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  toggle: { position: 'absolute', left: spacing.md, bottom: spacing.sm },
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});

export default ZoomablePhoto;
