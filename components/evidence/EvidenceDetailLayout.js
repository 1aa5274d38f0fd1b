import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../theme';
import Header from '../Header';
import IconButton from '../IconButton';
import MoreButton from '../MoreButton';
import PhotoPager from './PhotoPager';
import StatusBarScrim from './StatusBarScrim';

const PAGER_HEIGHT_RATIO = 0.4;

/**
 * Photos above a scrolling card. The buttons that float on the photos give way to a standard header
 * once the card reaches them. `menuActions` are those of an ActionSheet, and `pagerProps` go
 * to the PhotoPager.
 */
const EvidenceDetailLayout = ({ title, photos, onBack, menuActions, pagerProps, children }) => {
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

  const renderMenuButton = (variant) => (
    <MoreButton variant={variant} title={title} actions={menuActions} />
  );

  const header = (
    <Header title={t('evidence:detail.title')} onBack={onBack} right={renderMenuButton('plain')} />
  );

  const floatingHeader = (
    <>
      {isFocused && <StatusBar style="light" />}
      <StatusBarScrim height={insets.top + sizes.touchTarget} />
      <View style={[styles.floatingButtons, { paddingTop: insets.top + spacing.sm }]}>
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
        {hasPhotos && <PhotoPager photos={photos} height={pagerHeight} {...pagerProps} />}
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
  floatingButtons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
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
