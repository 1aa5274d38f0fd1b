import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { colors, MAX_COMPACT_FONT_SCALE, pressedStyle, radii, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import PhotoThumbnail from '../PhotoThumbnail';

const SHUTTER_SIZE = 80;

/** The shutter stays enabled during a shot, and counts the presses that wait for the camera. */
const ShutterBar = ({
  lastPhoto,
  photoCount,
  queuedShotCount,
  isShutterDisabled,
  onShutter,
  onDone,
}) => {
  const { t } = useTranslation('evidence');

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {photoCount > 0 && (
          <View
            accessible
            role="img"
            aria-live="polite"
            aria-label={t('camera.photoCount', { count: photoCount })}
            style={styles.lastPhoto}
          >
            <PhotoThumbnail photo={lastPhoto} size={sizes.mainAction} style={styles.thumbnail} />
            <View style={styles.count}>
              <AppText
                variant="metaStrong"
                color={colors.onPrimary}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {photoCount}
              </AppText>
            </View>
          </View>
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t('camera.shutter')}
        disabled={isShutterDisabled}
        onPress={onShutter}
        style={({ pressed }) => [styles.shutter, (pressed || isShutterDisabled) && pressedStyle]}
      >
        <View aria-hidden style={styles.shutterDisc}>
          {queuedShotCount > 0 && <ActivityIndicator size="large" color={colors.primary} />}
          {queuedShotCount > 1 && (
            <AppText variant="label" maxFontSizeMultiplier={1.2} style={styles.queuedShotCount}>
              {queuedShotCount}
            </AppText>
          )}
        </View>
      </Pressable>
      <View style={styles.side}>
        <Button
          label={t('common:actions.done')}
          labelProps={{ numberOfLines: 1, adjustsFontSizeToFit: true }}
          onPress={onDone}
          style={styles.doneButton}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  side: { flex: 1 },
  lastPhoto: { alignSelf: 'flex-start', marginLeft: spacing.sm },
  thumbnail: { borderWidth: 2, borderColor: colors.onDark, borderRadius: radii.card },
  count: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    alignItems: 'center',
    minWidth: spacing.xl,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onDark,
    borderRadius: radii.pill,
  },
  shutterDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onDark,
  },
  queuedShotCount: { position: 'absolute' },
  doneButton: { alignSelf: 'flex-end', minWidth: 88, maxWidth: '100%' },
});

export default ShutterBar;
