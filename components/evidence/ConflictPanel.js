import { useTranslation } from 'react-i18next';

import { listFieldChanges } from '../../utils/evidenceText';
import ConflictCard from './ConflictCard';
import FieldChanges from './FieldChanges';

/** The server's version beside the user's rejected edit. Unlisted props go to the ConflictCard. */
const ConflictPanel = ({ evidence, ...cardProps }) => {
  const { t } = useTranslation('evidence');
  const { changedFields, localData } = evidence.conflict;

  return (
    <ConflictCard message={t('conflict.message')} {...cardProps}>
      <FieldChanges
        isConflict
        changes={listFieldChanges(changedFields, evidence, localData)}
        beforeLabel={t('conflict.current')}
        afterLabel={t('conflict.mine')}
      />
    </ConflictCard>
  );
};

export default ConflictPanel;
