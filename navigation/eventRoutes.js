import DeletedEvidenceScreen from '../screens/events/DeletedEvidenceScreen';
import EventDetailScreen from '../screens/events/EventDetailScreen';
import EventFormScreen from '../screens/events/EventFormScreen';

export default [
  { name: 'EventDetail', component: EventDetailScreen },
  { name: 'EventForm', component: EventFormScreen },
  { name: 'DeletedEvidence', component: DeletedEvidenceScreen },
];
