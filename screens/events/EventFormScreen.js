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

  const editorTitle = t(eventId ? 'form.editTitle' : 'form.createTitle');
  const title = previousEventId ? t('findings:followUp.start') : editorTitle;

  const renderPending = (query, missingTitle) => (
    <PendingScreen isForm query={query} title={title} missingTitle={missingTitle} />
  );

  if (!projectQuery.data) return renderPending(projectQuery, t('projects:detail.unavailable'));
  if (eventId && !eventQuery.data) return renderPending(eventQuery, t('detail.unavailable'));
  if (previousEventId && !previousQuery.data) {
    return renderPending(previousQuery, t('detail.unavailable'));
  }

  return (
    <EventForm
      title={title}
      project={projectQuery.data}
      event={eventQuery.data ?? null}
      previous={previousQuery.data ?? null}
    />
  );
};

export default EventFormScreen;
