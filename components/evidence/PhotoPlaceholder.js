import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import useSyncStatus from '../../hooks/useSyncStatus';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** Fills in for a photo on a dark background: a spinner while it loads, or why it cannot. */
const PhotoPlaceholder = ({ photo }) => {
  const { t } = useTranslation('evidence');
  const { isOnline, errorCode } = useSyncStatus();

  if (photo.localPath || (photo.uploadedAt && isOnline && !errorCode)) {
    return <ActivityIndicator color={colors.onDark} aria-label={t('common:states.loading')} />;
  }
  return (
    <View style={styles.placeholder}>
      <Icon
        name={photo.uploadedAt ? 'cloud-offline-outline' : 'phone-portrait-outline'}
        size={32}
        color={colors.divider}
      />
      <AppText color={colors.onDark} align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t(photo.uploadedAt ? 'photos.needsConnection' : 'photos.notUploaded')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xxl },
});

export default PhotoPlaceholder;
