import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import useSyncStatus from '../../hooks/useSyncStatus';
import { colors } from '../../theme';
import AppText from '../AppText';

/** Fills in for a photo on a dark background: a spinner while it loads, or why it cannot. */
const PhotoPlaceholder = ({ photo }) => {
  const { t } = useTranslation('evidence');
  const { isOnline, errorCode } = useSyncStatus();

  if (photo.localPath || (photo.uploadedAt && isOnline && !errorCode)) {
    return <ActivityIndicator color={colors.onDark} aria-label={t('common:states.loading')} />;
  }
  return (
    <AppText color={colors.onDark} align="center">
      {t(photo.uploadedAt ? 'photos.needsConnection' : 'photos.notUploaded')}
    </AppText>
  );
};

export default PhotoPlaceholder;
