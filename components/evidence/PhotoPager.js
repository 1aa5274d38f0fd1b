import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { getPhotoLabel } from '../../utils/evidenceText';
import AppText from '../AppText';
import PhotoPage from './PhotoPage';

/** Full-width photos that page horizontally. Pressing one calls `onOpenPhoto(index)`. */
const PhotoPager = ({ photos, height, onOpenPhoto }) => {
  const { t } = useTranslation('evidence');
  const { width } = useWindowDimensions();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const index = Math.min(Math.max(scrolledIndex, 0), photos.length - 1);
  const { caption } = photos[index];

  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, itemIndex) => ({
          length: width,
          offset: width * itemIndex,
          index: itemIndex,
        })}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index: itemIndex }) => (
          <PhotoPage
            photo={item}
            label={getPhotoLabel(photos, itemIndex)}
            style={{ width, height }}
            onPress={() => onOpenPhoto(itemIndex)}
          />
        )}
      />
      <View aria-hidden style={styles.footer}>
        {caption ? (
          <AppText
            variant="metaStrong"
            color={colors.onDark}
            numberOfLines={1}
            style={[styles.label, styles.caption]}
          >
            {caption}
          </AppText>
        ) : null}
        <AppText variant="metaStrong" color={colors.onDark} style={[styles.label, styles.counter]}>
          {t('photos.counter', { position: index + 1, total: photos.length })}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: radii.sheet + spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  label: {
    overflow: 'hidden',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.darkOverlay,
  },
  caption: { flexShrink: 1 },
  counter: { flexShrink: 0, marginLeft: 'auto' },
});

export default PhotoPager;
