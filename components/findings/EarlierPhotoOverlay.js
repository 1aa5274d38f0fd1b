import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import usePhotoUri from '../../hooks/usePhotoUri';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import AppText from '../AppText';
import CameraPill from '../evidence/CameraPill';

const OVERLAY_OPACITY = 0.35;

/** A faint `photo` over a camera frame of `width` by `height`, with the switch that hides it. */
const EarlierPhotoOverlay = ({ photo, width, height }) => {
  const { t } = useTranslation('findings');
  const [isVisible, setIsVisible] = useState(true);
  const uri = usePhotoUri(photo, 'original');

  if (!uri) return null;

  // The screen is locked to portrait, so a landscape photo is repeated with the device on its side.
  const isLandscape = photo.width > photo.height;
  const imageLayout = isLandscape
    ? { width: height, height: width, transform: [{ rotate: '90deg' }] }
    : { width, height };

  return (
    <View style={[styles.frame, { width, height }]}>
      {isVisible && (
        <Image
          aria-hidden
          source={{ uri }}
          contentFit="contain"
          style={[styles.image, imageLayout]}
        />
      )}
      <View style={styles.controls}>
        {isVisible && isLandscape && (
          <AppText
            variant="meta"
            color={colors.onDark}
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.hint}
          >
            {t('reinspection.turnSideways')}
          </AppText>
        )}
        <CameraPill
          role="switch"
          icon="layers-outline"
          label={t('reinspection.overlay')}
          isActive={isVisible}
          onPress={() => setIsVisible(!isVisible)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  image: { position: 'absolute', opacity: OVERLAY_OPACITY, pointerEvents: 'none' },
  controls: { position: 'absolute', bottom: spacing.sm, alignItems: 'center', gap: spacing.xs },
  hint: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.darkOverlay,
  },
});

export default EarlierPhotoOverlay;
