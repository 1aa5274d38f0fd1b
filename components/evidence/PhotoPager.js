import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { getPhotoLabel } from '../../utils/evidenceText';
import AppText from '../AppText';
import OriginalToggle from '../markup/OriginalToggle';
import PhotoPage from './PhotoPage';

/** Full-width photos that page horizontally; `index` is the visible one. Both handlers take an index. */
const PhotoPager = ({ photos, index, height, onIndexChange, onOpenPhoto }) => {
  const { t } = useTranslation('evidence');
  const { width } = useWindowDimensions();
  const [showsOriginal, setShowsOriginal] = useState(false);
  const { caption, markup } = photos[index];

  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        extraData={showsOriginal}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, itemIndex) => ({
          length: width,
          offset: width * itemIndex,
          index: itemIndex,
        })}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          onIndexChange(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index: itemIndex }) => (
          <PhotoPage
            photo={item}
            label={getPhotoLabel(photos, itemIndex)}
            width={width}
            height={height}
            showsOriginal={showsOriginal}
            onPress={() => onOpenPhoto(itemIndex)}
          />
        )}
      />
      <View style={styles.footer}>
        <View aria-hidden style={styles.captionArea}>
          {caption ? (
            <AppText
              variant="metaStrong"
              color={colors.onDark}
              numberOfLines={1}
              style={styles.label}
            >
              {caption}
            </AppText>
          ) : null}
        </View>
        {markup.length > 0 && (
          <OriginalToggle showsOriginal={showsOriginal} onChange={setShowsOriginal} />
        )}
        {photos.length > 1 && (
          <AppText aria-hidden variant="metaStrong" color={colors.onDark} style={styles.label}>
            {t('photos.counter', { position: index + 1, total: photos.length })}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: radii.sheet,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  captionArea: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
  label: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.darkOverlay,
  },
});

export default PhotoPager;
