import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import EventList from '../../components/events/EventList';
import OpenFindingList from '../../components/findings/OpenFindingList';
import Header from '../../components/Header';
import EvidenceMap from '../../components/map/EvidenceMap';
import PendingScreen from '../../components/PendingScreen';
import DetailTabs from '../../components/projects/DetailTabs';
import ProjectHeading from '../../components/projects/ProjectHeading';
import ProjectMenu from '../../components/projects/ProjectMenu';
import SyncNotice from '../../components/projects/SyncNotice';
import Screen from '../../components/Screen';
import useFindingCounts from '../../hooks/useFindingCounts';
import usePermissions from '../../hooks/usePermissions';
import useProject from '../../hooks/useProject';

const TAB_NAMES = ['events', 'findings', 'map'];

const ProjectDetailScreen = ({ navigation, route }) => {
  const { projectId } = route.params;
  const { t } = useTranslation('projects');
  const insets = useSafeAreaInsets();
  const { getDenialCode } = usePermissions();
  const [tabName, setTabName] = useState('events');
  const query = useProject(projectId);
  const findingCounts = useFindingCounts(projectId);

  const project = query.data;
  if (!project) {
    return (
      <PendingScreen
        query={query}
        title={t('detail.title')}
        missingTitle={t('detail.unavailable')}
      />
    );
  }

  const denialCode = getDenialCode('event.create', { project });
  const hasAddButton = tabName === 'events' && denialCode !== 'permission_denied';

  const heading = (
    <DetailTabs
      heading={<ProjectHeading project={project} findingCounts={findingCounts} />}
      tabs={TAB_NAMES.map((value) => ({ value, label: t(`detail.${value}Tab`) }))}
      value={tabName}
      onChange={setTabName}
    />
  );

  const listHeader = (
    <>
      {heading}
      <SyncNotice record={project} />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t('detail.title')}
          onBack={navigation.goBack}
          right={<ProjectMenu project={project} />}
        />
      }
      actionNote={denialCode && t('detail.archivedNote')}
      actions={
        hasAddButton && (
          <Button
            icon="add"
            label={t('detail.addEvent')}
            isDisabled={denialCode !== null}
            onPress={() => navigation.navigate('EventForm', { projectId })}
          />
        )
      }
    >
      {tabName === 'events' && (
        <EventList
          projectId={projectId}
          canCreate={denialCode === null}
          bottomInset={hasAddButton ? 0 : insets.bottom}
          header={listHeader}
        />
      )}
      {tabName === 'findings' && (
        <OpenFindingList
          projectId={projectId}
          counts={findingCounts}
          header={listHeader}
          bottomInset={insets.bottom}
        />
      )}
      {tabName === 'map' && (
        <EvidenceMap projectId={projectId} header={heading} bottomInset={insets.bottom} />
      )}
    </Screen>
  );
};

export default ProjectDetailScreen;
