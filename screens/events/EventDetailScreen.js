import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import EventHeading from '../../components/events/EventHeading';
import EventMenu from '../../components/events/EventMenu';
import EvidenceList from '../../components/events/EvidenceList';
import Checklist from '../../components/findings/Checklist';
import FollowUpNotice from '../../components/findings/FollowUpNotice';
import Header from '../../components/Header';
import EvidenceMap from '../../components/map/EvidenceMap';
import PendingScreen from '../../components/PendingScreen';
import DetailTabs from '../../components/projects/DetailTabs';
import SyncNotice from '../../components/projects/SyncNotice';
import ReportList from '../../components/reports/ReportList';
import Screen from '../../components/Screen';
import useEventOverview from '../../hooks/useEventOverview';
import usePermissions from '../../hooks/usePermissions';
import { getErrorText } from '../../utils/errorText';

const TAB_NAMES = ['evidence', 'map', 'reports'];

const EventDetailScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const { t } = useTranslation('events');
  const insets = useSafeAreaInsets();
  const { getDenialCode, holdsPermission } = usePermissions();
  const [selectedTabName, setSelectedTabName] = useState(null);
  const query = useEventOverview(eventId);

  if (!query.data) {
    return (
      <PendingScreen
        query={query}
        title={t('detail.title')}
        missingTitle={t('detail.unavailable')}
      />
    );
  }

  const { event, counts, drafts, followUpSummary } = query.data;
  const tabNames = event.previousEventId ? ['checklist', ...TAB_NAMES] : TAB_NAMES;
  const tabName = selectedTabName ?? tabNames[0];
  const denialCode = getDenialCode('evidence.create', { event });
  const hasAddButton =
    ['checklist', 'evidence'].includes(tabName) && denialCode !== 'permission_denied';
  const hasExportButton = tabName !== 'map' && holdsPermission('report.export');
  const hasActions = hasAddButton || hasExportButton;
  const bottomInset = hasActions ? 0 : insets.bottom;

  const heading = (
    <DetailTabs
      heading={<EventHeading event={event} previousEvent={followUpSummary.earlierEvents[0]} />}
      tabs={tabNames.map((value) => ({ value, label: t(`detail.${value}Tab`) }))}
      value={tabName}
      onChange={setSelectedTabName}
    />
  );

  const listHeader = (
    <>
      {heading}
      <SyncNotice record={event} />
      <FollowUpNotice event={event} summary={followUpSummary} />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={event.project.name}
          titleLineCount={1}
          onBack={navigation.goBack}
          right={
            <EventMenu
              event={event}
              deletedCount={counts.deleted}
              openFindingCount={followUpSummary.openCount}
            />
          }
        />
      }
      actionsFollowKeyboard={false}
      actionNote={hasAddButton && denialCode && getErrorText(denialCode)}
      actions={
        hasActions && (
          <>
            {hasExportButton && (
              <Button
                variant={hasAddButton ? 'secondary' : 'primary'}
                icon="share-outline"
                label={t(hasAddButton ? 'reports:export.open' : 'reports:export.title')}
                onPress={() => navigation.navigate('Export', { eventId })}
              />
            )}
            {hasAddButton && (
              <Button
                icon="camera"
                label={t(tabName === 'checklist' ? 'findings:checklist.add' : 'detail.addEvidence')}
                isDisabled={denialCode !== null}
                onPress={() => navigation.navigate('EvidenceEditor', { eventId })}
              />
            )}
          </>
        )
      }
    >
      {tabName === 'checklist' && (
        <Checklist
          eventId={eventId}
          summary={followUpSummary}
          drafts={drafts}
          canCreate={denialCode === null}
          header={listHeader}
          bottomInset={bottomInset}
        />
      )}
      {tabName === 'evidence' && (
        <EvidenceList
          eventId={eventId}
          counts={counts}
          drafts={drafts}
          canCreate={denialCode === null}
          bottomInset={bottomInset}
          header={listHeader}
        />
      )}
      {tabName === 'map' && (
        <EvidenceMap eventId={eventId} header={heading} bottomInset={bottomInset} />
      )}
      {tabName === 'reports' && (
        <ReportList eventId={eventId} header={heading} bottomInset={bottomInset} />
      )}
    </Screen>
  );
};

export default EventDetailScreen;
