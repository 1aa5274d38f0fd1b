import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../theme';
import Header from '../Header';
import IconButton from '../IconButton';
import PhotoPager from './PhotoPager';

const PAGER_HEIGHT_RATIO = 0.4;

/**
 * Photos above a scrolling card. The buttons that float on the photos give way to a standard header
 * once the card reaches them. `onOpenMenu` is null when there is no menu.
 */
const EvidenceDetailLayout = ({ title, photos, onBack, onOpenMenu, onOpenPhoto, children }) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const pagerHeight = Math.round(useWindowDimensions().height * PAGER_HEIGHT_RATIO);
  const [isPagerCovered, setIsPagerCovered] = useState(false);
  const hasPhotos = photos.length > 0;

  const handleScroll = ({ nativeEvent }) => {
    const visiblePagerHeight = pagerHeight - radii.sheet - nativeEvent.contentOffset.y;
    setIsPagerCovered(visiblePagerHeight < insets.top + sizes.mainAction);
  };

  const renderMenuButton = (variant) =>
    onOpenMenu && (
      <IconButton
        variant={variant}
        icon="ellipsis-horizontal"
        label={t('actions.more')}
        onPress={onOpenMenu}
      />
    );

  const header = <Header title={title} onBack={onBack} right={renderMenuButton('plain')} />;

  const floatingHeader = (
    <>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <View style={styles.floatingButtons}>
        <IconButton
          variant="floating"
          icon="arrow-back"
          label={t('actions.back')}
          onPress={onBack}
        />
        {renderMenuButton('floating')}
      </View>
    </>
  );

  return (
    <>
      <View style={hasPhotos && styles.overlay}>
        {hasPhotos && !isPagerCovered ? floatingHeader : header}
      </View>
      <ScrollView scrollEventThrottle={32} onScroll={handleScroll}>
        {hasPhotos && <PhotoPager photos={photos} height={pagerHeight} onOpenPhoto={onOpenPhoto} />}
        <View style={[styles.card, hasPhotos && styles.overlappingCard]}>{children}</View>
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  statusBarScrim: { backgroundColor: colors.scrim },
  floatingButtons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  card: { gap: spacing.lg, padding: spacing.gutter, backgroundColor: colors.card },
  overlappingCard: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});

export default EvidenceDetailLayout;
