import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '../utils/toast';
import useAsyncAction from './useAsyncAction';
import useLocalQuery from './useLocalQuery';
import useWorkspace from './useWorkspace';

/** Lists everything that is still on the device, with the remedies that need no confirmation. */
const useUnsentItems = () => {
  const navigation = useNavigation();
  const { events, unsent } = useWorkspace();
  const query = useLocalQuery((workspace) => workspace.unsent.listUnsent(), []);
  const options = { onError: showErrorToast };

  const openForm = async ({ entity, id, eventId }) => {
    if (entity === 'project') {
      navigation.navigate('ProjectForm', { projectId: id });
    } else if (entity === 'event') {
      const { projectId } = await events.getEvent(id);
      navigation.navigate('EventForm', { projectId, eventId: id });
    } else {
      const idName = entity === 'draft' ? 'draftId' : 'evidenceId';
      navigation.navigate('EvidenceEditor', { eventId, [idName]: id });
    }
  };

  return {
    query,
    openForm: useAsyncAction(openForm, options).run,
    retryItem: useAsyncAction(({ id }) => unsent.retryItem(id), options).run,
    retryAll: useAsyncAction(() => unsent.retryAll(), options).run,
  };
};

export default useUnsentItems;
