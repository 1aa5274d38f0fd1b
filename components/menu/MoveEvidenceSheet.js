import { useTranslation } from 'react-i18next';

import useAsyncAction from '../../hooks/useAsyncAction';
import useLocalQuery from '../../hooks/useLocalQuery';
import useWorkspace from '../../hooks/useWorkspace';
import { showErrorToast, showToast } from '../../utils/toast';
import PickerSheet from '../PickerSheet';

/** Moves a refused record to another open event of its organization. */
const MoveEvidenceSheet = ({ item, onClose }) => {
  const { t } = useTranslation('menu');
  const { unsent } = useWorkspace();
  const query = useLocalQuery(({ events }) => events.listOpenEvents(item.orgId), [item.orgId]);
  const move = useAsyncAction(
    async (eventId) => {
      await unsent.moveEvidence(item.id, eventId);
      showToast(t('sync.move.done'));
    },
    { onError: showErrorToast },
  );

  const options = (query.data ?? [])
    .filter(({ id, syncState }) => id !== item.eventId && syncState !== 'error')
    .map(({ id, title, project }) => ({ value: id, label: title, description: project.name }));

  return (
    <PickerSheet
      isVisible={!query.isLoading}
      title={t('sync.move.title')}
      options={options}
      emptyMessage={t(query.error ? 'errors:unknown' : 'sync.move.empty')}
      onChange={move.run}
      onClose={onClose}
    />
  );
};

export default MoveEvidenceSheet;
