import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedTextContext } from '../../components/AppText';
import Banner from '../../components/Banner';
import CameraPill from '../../components/evidence/CameraPill';
import CameraPreview from '../../components/evidence/CameraPreview';
import CameraTopBar from '../../components/evidence/CameraTopBar';
import CameraUnavailable from '../../components/evidence/CameraUnavailable';
import FailedImportsNotice from '../../components/evidence/FailedImportsNotice';
import PermissionSheet from '../../components/evidence/PermissionSheet';
import ShutterBar from '../../components/evidence/ShutterBar';
import useAdapters from '../../hooks/useAdapters';
import useCameraSettings from '../../hooks/useCameraSettings';
import useDevicePermission from '../../hooks/useDevicePermission';
import useDraftPhotos from '../../hooks/useDraftPhotos';
import useLiveFix from '../../hooks/useLiveFix';
import useShutter from '../../hooks/useShutter';
import { colors, spacing } from '../../theme';
import { MAX_PHOTOS_PER_RECORD } from '../../utils/limits';

const CameraScreen = ({ navigation, route }) => {
  const { t } = useTranslation('evidence');
  const insets = useSafeAreaInsets();
  const { camera } = useAdapters();
  const permission = useDevicePermission(camera, { onMount: 'request' });
  const draftPhotos = useDraftPhotos(route.params.draftId);
  const photoCount = draftPhotos.photos.length + draftPhotos.pendingCount;
  // In a re-inspection, each shot advances to the finding's next earlier photo.
  const { earlierPhotos = [] } = route.params;
  const earlierPhoto = earlierPhotos[photoCount] ?? earlierPhotos.at(-1);
  const liveFix = useLiveFix();
  const settings = useCameraSettings();
  const [status, setStatus] = useState('starting');
  const cameraRef = useRef(null);
  const shutter = useShutter({ cameraRef, liveFix, onShot: draftPhotos.addPhoto });

  const handleDone = () => {
    if (navigation.isFocused()) navigation.goBack();
  };

  const gallerySheet = (
    <PermissionSheet name="gallery" permission={draftPhotos.galleryPermission} />
  );

  if (permission.isDenied || status === 'failed') {
    const handleGallery = async () => {
      if (await draftPhotos.importFromGallery()) handleDone();
    };
    return (
      <CameraUnavailable
        isDenied={permission.isDenied}
        onRetry={() => setStatus('starting')}
        onGallery={handleGallery}
        onClose={handleDone}
      >
        {gallerySheet}
      </CameraUnavailable>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <CameraTopBar fix={liveFix.fix} settings={settings} onClose={handleDone} />
      <View style={styles.stage}>
        {permission.isGranted && (
          <CameraPreview
            ref={cameraRef}
            settings={settings}
            earlierPhoto={earlierPhoto}
            onCameraReady={() => setStatus('ready')}
            onMountError={() => setStatus('failed')}
          />
        )}
        {status === 'starting' && (
          <ActivityIndicator
            size="large"
            color={colors.onDark}
            aria-label={t('common:states.loading')}
          />
        )}
        <ScrollView alwaysBounceVertical={false} style={styles.notices}>
          <PinnedTextContext value>
            <FailedImportsNotice draftPhotos={draftPhotos} />
            {draftPhotos.isFull && (
              <Banner tone="warning" message={t('photos.full', { count: MAX_PHOTOS_PER_RECORD })} />
            )}
          </PinnedTextContext>
        </ScrollView>
      </View>
      <View style={styles.tools}>
        <CameraPill
          role="switch"
          icon="flashlight-outline"
          label={t('camera.torch')}
          isActive={settings.isTorchOn}
          onPress={settings.toggleTorch}
        />
        <CameraPill
          label={t(settings.zoomLevel ? 'camera.zoomLevel' : 'camera.zoom', {
            level: settings.zoomLevel,
          })}
          isActive={settings.zoomLevel > 0}
          onPress={settings.cycleZoom}
        />
        <CameraPill
          icon="images-outline"
          label={t('photos.gallery')}
          disabled={draftPhotos.isFull}
          onPress={draftPhotos.importFromGallery}
        />
      </View>
      <ShutterBar
        lastPhoto={draftPhotos.photos.at(-1) ?? null}
        photoCount={photoCount}
        queuedShotCount={shutter.queuedShotCount}
        isShutterDisabled={
          status !== 'ready' || shutter.queuedShotCount >= draftPhotos.remainingCount
        }
        onShutter={shutter.queueShot}
        onDone={handleDone}
      />
      {gallerySheet}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  notices: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    maxHeight: '95%',
  },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
});

export default CameraScreen;
