import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../utils/toast';
import useAsyncAction from './useAsyncAction';
import useWorkspace from './useWorkspace';

/**
 * The writes of the evidence detail screen. Each confirms or reports its outcome in a toast.
 * `rowId` is the record's id or, to resolve a photo's conflict, the photo's.
 */
const useEvidenceActions = (rowId) => {
  const { t } = useTranslation('evidence');
  const { evidence, conflicts } = useWorkspace();

  const { run } = useAsyncAction(
    async (write, successKey) => {
      await write(rowId);
      if (successKey) showToast(t(successKey));
    },
    { onError: showErrorToast },
  );

  return {
    deleteEvidence: () => run(evidence.deleteEvidence, 'detail.deletedToast'),
    restoreEvidence: () => run(evidence.restoreEvidence, 'detail.restoredToast'),
    applyLocalVersion: () => run(conflicts.applyLocalVersion, 'conflict.appliedToast'),
    dismissConflict: () => run(conflicts.dismissConflict),
  };
};

export default useEvidenceActions;
