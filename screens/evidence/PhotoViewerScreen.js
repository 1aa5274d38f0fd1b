import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import PhotoFacts from '../../components/evidence/PhotoFacts';
import ZoomablePhoto from '../../components/evidence/ZoomablePhoto';
import IconButton from '../../components/IconButton';
import PendingScreen from '../../components/PendingScreen';
import useLocalQuery from '../../hooks/useLocalQuery';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';

const PhotoViewerScreen = ({ navigation, route }) => {
  const { evidenceId, initialIndex } = route.params;
  const { t } = useTranslation('evidence');
  const insets = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const query = useLocalQuery(
    (workspace) => workspace.evidence.getEvidence(evidenceId),
    [evidenceId],
  );

  const photos = query.data?.photos ?? [];
  // A sync can remove photos while the viewer is open.
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  const positionLabel = t('photos.position', { position: index + 1, total: photos.length });

  if (!photo && !query.isLoading) {
    return (
      <PendingScreen
        query={query}
        title={t('detail.title')}
        missingTitle={t('markup:missingTitle')}
      />
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.topBar}>
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          color={colors.onDark}
          onPress={() => navigation.goBack()}
        />
        <AppText variant="title" role="heading" color={colors.onDark} style={styles.title}>
          {photo ? positionLabel : null}
        </AppText>
        {photos.length > 1 && (
          <>
            <IconButton
              variant="dark"
              icon="chevron-back"
              label={t('photos.previous')}
              isDisabled={index === 0}
              onPress={() => setSelectedIndex(index - 1)}
            />
            <IconButton
              variant="dark"
              icon="chevron-forward"
              label={t('photos.next')}
              isDisabled={index === photos.length - 1}
              onPress={() => setSelectedIndex(index + 1)}
            />
          </>
        )}
      </View>
      {photo && (
        <>
          <ZoomablePhoto key={photo.id} photo={photo} label={photo.caption ?? positionLabel} />
          <View style={styles.footer}>
            {photo.caption ? (
              <AppText
                variant="bodyLarge"
                color={colors.onDark}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {photo.caption}
              </AppText>
            ) : null}
            <PhotoFacts photo={photo} color={colors.divider} />
          </View>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark },
  topBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  title: { flex: 1 },
  footer: { gap: spacing.xs, paddingVertical: spacing.lg, paddingHorizontal: spacing.gutter },
});

export default PhotoViewerScreen;
