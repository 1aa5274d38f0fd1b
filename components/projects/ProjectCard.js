import { useTranslation } from 'react-i18next';

import useRelativeTime from '../../hooks/useRelativeTime';
import { colors } from '../../theme';
import AppText from '../AppText';
import IconLabel from '../IconLabel';
import PhotoCard from '../PhotoCard';
import SyncBadge from '../SyncBadge';
import CountSummary from './CountSummary';
import TitleRow from './TitleRow';

const ProjectCard = ({ project, onPress }) => {
  const { t } = useTranslation('projects');
  const { syncState, hasConflict, lastSyncedAt } = project;
  const lastSyncText = useRelativeTime(lastSyncedAt);
  const isSynced = syncState === 'synced' && !hasConflict && lastSyncedAt;

  return (
    <PhotoCard
      photo={project.coverPhoto}
      icon="folder-outline"
      onPress={onPress}
      footer={
        <>
          <CountSummary
            text={t('eventCount', { count: project.eventCount })}
            highSeverityCount={project.highSeverityCount}
          />
          {isSynced ? (
            <IconLabel variant="meta" icon="cloud-done-outline" label={lastSyncText} />
          ) : (
            <SyncBadge syncState={syncState} hasConflict={hasConflict} />
          )}
        </>
      }
    >
      <TitleRow title={project.name} status={project.status} />
      {project.client ? (
        <AppText color={colors.textSecondary} numberOfLines={2}>
          {project.client}
        </AppText>
      ) : null}
    </PhotoCard>
  );
};

export default ProjectCard;
