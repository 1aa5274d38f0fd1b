import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import usePermissions from '../../hooks/usePermissions';
import useStatusChange from '../../hooks/useStatusChange';
import useWorkspace from '../../hooks/useWorkspace';
import MoreButton from '../MoreButton';

const EventMenu = ({ event, deletedCount, openFindingCount }) => {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { events } = useWorkspace();
  const { isAllowed } = usePermissions();
  const changeStatus = useStatusChange((changes) => events.updateEvent(event.id, changes));

  const canEdit = isAllowed('event.edit', { event });
  const params = { projectId: event.projectId, eventId: event.id };

  const editAction = {
    icon: 'create-outline',
    label: t('detail.edit'),
    onPress: () => navigation.navigate('EventForm', params),
  };
  const followUpAction = {
    icon: 'repeat',
    label: t('findings:followUp.start'),
    description: t('findings:followUp.stillOpen', { count: openFindingCount }),
    isDisabled: openFindingCount === 0,
    onPress: () =>
      navigation.navigate('EventForm', { projectId: event.projectId, previousEventId: event.id }),
  };
  const closeAction = {
    icon: 'lock-closed-outline',
    label: t('detail.close'),
    confirmation: {
      title: t('detail.closeTitle'),
      message: t('detail.closeMessage'),
      confirmLabel: t('detail.close'),
    },
    onPress: () => changeStatus('closed', t('detail.closed')),
  };
  const reopenAction = {
    icon: 'lock-open-outline',
    label: t('detail.reopen'),
    onPress: () => changeStatus('open', t('detail.reopened')),
  };
  const deletedRecordsAction = {
    icon: 'trash-outline',
    label: t('deleted.title'),
    description: t('recordCount', { count: deletedCount }),
    onPress: () => navigation.navigate('DeletedEvidence', params),
  };

  return (
    <MoreButton
      title={event.title}
      actions={[
        canEdit && editAction,
        isAllowed('event.create', { event }) && followUpAction,
        canEdit && (event.status === 'open' ? closeAction : reopenAction),
        deletedCount > 0 && deletedRecordsAction,
      ]}
    />
  );
};

export default EventMenu;
