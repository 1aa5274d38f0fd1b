import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isApproximate } from '../../services/capture/locationFix';
import { colors, spacing } from '../../theme';
import { formatAccuracy } from '../../utils/formatLocation';
import IconButton from '../IconButton';
import CameraPill from './CameraPill';

/** Close, the accuracy of the live `fix`, and the flash and lens controls of `settings`. */
const CameraTopBar = ({ fix, settings, onClose }) => {
  const { t } = useTranslation('evidence');
  const isReliable = fix && !fix.isLocationMocked && !isApproximate(fix);
  const accuracyLabel = fix?.accuracyM ? formatAccuracy(fix.accuracyM) : t('detail.gps');
  const fixLabel = fix?.isLocationMocked ? t('camera.mockedFix') : accuracyLabel;

  return (
    <View style={styles.bar}>
      <IconButton
        icon="close"
        label={t('common:actions.close')}
        color={colors.onDark}
        onPress={onClose}
      />
      <View style={styles.controls}>
        <CameraPill
          role="summary"
          icon="locate"
          iconColor={isReliable ? colors.successOnDark : colors.warningOnDark}
          label={fix ? fixLabel : t('camera.noFix')}
        />
        <CameraPill
          icon={settings.flash === 'off' ? 'flash-off' : 'flash'}
          label={t(`camera.flash.${settings.flash}`)}
          aria-label={t(`camera.flashLabel.${settings.flash}`)}
          isActive={settings.flash === 'on'}
          onPress={settings.cycleFlash}
        />
        <IconButton
          variant="dark"
          icon="camera-reverse-outline"
          label={t('camera.switchLens')}
          onPress={settings.toggleFacing}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: spacing.sm },
  controls: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});

export default CameraTopBar;
