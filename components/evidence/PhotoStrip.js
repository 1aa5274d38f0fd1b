import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedStyle, radii, spacing } from '../../theme';
import { getPhotoLabel } from '../../utils/evidenceText';
import { MAX_PHOTOS_PER_RECORD } from '../../utils/limits';
import AppText from '../AppText';
import ChipRow from '../ChipRow';
import Field from '../Field';
import Icon from '../Icon';
import PhotoThumbnail from '../PhotoThumbnail';
import DraftPhotoSheet from './DraftPhotoSheet';

const TILE_SIZE = 84;

/** The photos of `draftPhotos` (see useDraftPhotos), between the camera and gallery buttons. */
const PhotoStrip = ({ draftId, draftPhotos, onOpenCamera }) => {
  const { t } = useTranslation('evidence');
  const [selectedPhotoId, setSelectedPhotoId] = useState(null);
  const { photos, pendingCount, isFull, importFromGallery } = draftPhotos;
  const selectedIndex = photos.findIndex(({ id }) => id === selectedPhotoId);

  const renderSourceButton = ({ icon, label, onPress }) =>
    !isFull && (
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => [styles.tile, styles.sourceButton, pressed && pressedStyle]}
      >
        <Icon name={icon} size={26} color={colors.primary} />
        <AppText variant="metaStrong" color={colors.onPrimaryTint}>
          {label}
        </AppText>
      </Pressable>
    );

  return (
    <Field hint={isFull ? t('photos.full', { count: MAX_PHOTOS_PER_RECORD }) : undefined}>
      <ChipRow>
        {renderSourceButton({
          icon: 'camera-outline',
          label: t('photos.add'),
          onPress: onOpenCamera,
        })}
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={getPhotoLabel(photos, index)}
            onPress={() => setSelectedPhotoId(photo.id)}
            style={({ pressed }) => pressed && pressedStyle}
          >
            <PhotoThumbnail photo={photo} size={TILE_SIZE} />
            {photo.caption ? (
              <View style={styles.captionMark}>
                <Icon name="chatbox-ellipses" size={12} color={colors.onDark} />
              </View>
            ) : null}
          </Pressable>
        ))}
        {Array.from({ length: pendingCount }, (_, index) => (
          <View key={index} style={styles.tile}>
            <ActivityIndicator color={colors.primary} aria-label={t('photos.storing')} />
          </View>
        ))}
        {renderSourceButton({
          icon: 'images-outline',
          label: t('photos.gallery'),
          onPress: importFromGallery,
        })}
      </ChipRow>
      {selectedIndex >= 0 && (
        <DraftPhotoSheet
          draftId={draftId}
          photo={photos[selectedIndex]}
          title={t('photos.position', { position: selectedIndex + 1, total: photos.length })}
          onClose={() => setSelectedPhotoId(null)}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
  sourceButton: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  captionMark: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.darkOverlay,
  },
});

export default PhotoStrip;
