import { useTranslation } from 'react-i18next';

import ErrorState from '../../components/ErrorState';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SkeletonList from '../../components/SkeletonList';
import OrganizationForm from '../../components/team/OrganizationForm';
import useSyncedOrganization from '../../hooks/useSyncedOrganization';
import useSyncStatus from '../../hooks/useSyncStatus';

const OrganizationSettingsScreen = ({ navigation }) => {
  const { t } = useTranslation('team');
  const { data: organization, isLoading } = useSyncedOrganization();
  const { isSyncing, syncNow } = useSyncStatus();

  if (organization) return <OrganizationForm organization={organization} />;

  return (
    <Screen header={<Header title={t('settings.title')} onBack={navigation.goBack} />}>
      {isLoading || isSyncing ? (
        <SkeletonList hasThumbnail={false} />
      ) : (
        <ErrorState message={t('settings.notSynced')} onRetry={syncNow} />
      )}
    </Screen>
  );
};

export default OrganizationSettingsScreen;
