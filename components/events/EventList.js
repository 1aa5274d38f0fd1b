import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useEventList from '../../hooks/useEventList';
import { spacing } from '../../theme';
import CardList from '../CardList';
import EmptyState from '../EmptyState';
import EventCard from './EventCard';

const EventList = ({ projectId, canCreate, ...listProps }) => {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const query = useEventList(projectId);

  return (
    <CardList
      query={query}
      items={query.data}
      ListHeaderComponentStyle={styles.header}
      renderCard={(event) => (
        <EventCard
          event={event}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title={t('noEvents.title')}
          message={t(canCreate ? 'noEvents.managerMessage' : 'noEvents.memberMessage')}
        />
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md / 2 },
});

export default EventList;
