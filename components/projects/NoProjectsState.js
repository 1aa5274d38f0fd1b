import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import usePermissions from '../../hooks/usePermissions';
import useProjectManagerNames from '../../hooks/useProjectManagerNames';
import useSyncStatus from '../../hooks/useSyncStatus';
import Button from '../Button';
import EmptyState from '../EmptyState';
import SkeletonList from '../SkeletonList';

/** An empty project list means "none exist" only after the first download has finished. */
const NoProjectsState = () => {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { isAllowed } = usePermissions();
  const { isLoading, isOnline, isSyncing, errorCode, lastSyncedAt, syncNow } = useSyncStatus();
  const [first, second] = useProjectManagerNames();

  if (lastSyncedAt === null) {
    if (isLoading || (isOnline && !errorCode)) return <SkeletonList />;
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('notDownloaded.title')}
        message={t('notDownloaded.message')}
      >
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common:actions.retry')}
          isLoading={isSyncing}
          onPress={() => syncNow()}
        />
      </EmptyState>
    );
  }

  if (isAllowed('project.create')) {
    return (
      <EmptyState
        icon="folder-open-outline"
        title={t('empty.title')}
        message={t('empty.creatorMessage')}
      >
        <Button icon="add" label={t('create')} onPress={() => navigation.navigate('ProjectForm')} />
      </EmptyState>
    );
  }

  const names = second ? t('empty.alternatives', { first, second }) : first;
  return (
    <EmptyState
      icon="folder-open-outline"
      title={t('empty.title')}
      message={t(names ? 'empty.memberMessage' : 'empty.memberMessageWithoutNames', { names })}
    />
  );
};

export default NoProjectsState;
