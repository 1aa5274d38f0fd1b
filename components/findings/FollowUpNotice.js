import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import usePermissions from '../../hooks/usePermissions';
import Banner from '../Banner';

/** Leads from `event` to its open follow-up or, once it is closed, offers to start one. */
const FollowUpNotice = ({ event, summary: { openCount, openFollowUp } }) => {
  const { t } = useTranslation('findings');
  const navigation = useNavigation();
  const { isAllowed } = usePermissions();

  if (openFollowUp) {
    return (
      <Banner
        isFullWidth
        tone="primary"
        icon="repeat"
        message={t('followUp.inProgress')}
        actionLabel={t('followUp.open')}
        onAction={() => navigation.push('EventDetail', { eventId: openFollowUp.id })}
      />
    );
  }

  if (event.status === 'open' || openCount === 0) return null;

  const handleStart = () =>
    navigation.navigate('EventForm', { projectId: event.projectId, previousEventId: event.id });

  return (
    <Banner
      isFullWidth
      tone="primary"
      icon="flag"
      message={t('followUp.stillOpen', { count: openCount })}
      actionLabel={t('followUp.start')}
      onAction={isAllowed('event.create', { event }) ? handleStart : undefined}
    />
  );
};

export default FollowUpNotice;
