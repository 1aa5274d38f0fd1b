import { useTranslation } from 'react-i18next';

import EventForm from '../../components/events/EventForm';
import PendingScreen from '../../components/PendingScreen';
import useEvent from '../../hooks/useEvent';
import useEventOverview from '../../hooks/useEventOverview';
import useProject from '../../hooks/useProject';

const EventFormScreen = ({ route }) => {
  const { projectId, eventId, previousEventId } = route.params;
  const { t } = useTranslation('events');
  const projectQuery = useProject(projectId);
  const eventQuery = useEvent(eventId);
  const previousQuery = useEventOverview(previousEventId);

  if (!projectQuery.data) {
    return <PendingScreen query={projectQuery} missingTitle={t('projects:detail.unavailable')} />;
  }
  if (eventId && !eventQuery.data) {
    return <PendingScreen query={eventQuery} missingTitle={t('detail.unavailable')} />;
  }
  if (previousEventId && !previousQuery.data) {
    return <PendingScreen query={previousQuery} missingTitle={t('detail.unavailable')} />;
  }

  return (
    <EventForm
      project={projectQuery.data}
      event={eventQuery.data ?? null}
      previous={previousQuery.data ?? null}
    />
  );
};

export default EventFormScreen;
