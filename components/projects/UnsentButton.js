import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useSyncStatus from '../../hooks/useSyncStatus';
import { colors } from '../../theme';
import HeroButton from '../HeroButton';

/** Counts the saved work that has not reached the server. Renders nothing when there is none. */
const UnsentButton = () => {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { unsentCount, errorCount, draftCount } = useSyncStatus();

  const queuedCount = unsentCount - draftCount;
  if (queuedCount <= 0) return null;

  const content =
    errorCount > 0
      ? {
          icon: 'alert-circle',
          color: colors.danger,
          label: t('refusedCount', { count: errorCount }),
        }
      : {
          icon: 'cloud-upload-outline',
          label: t('unsentCount', { count: queuedCount }),
        };

  return <HeroButton {...content} onPress={() => navigation.navigate('SyncStatus')} />;
};

export default UnsentButton;
