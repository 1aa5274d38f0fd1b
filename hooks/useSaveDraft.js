import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { extractTitle } from '../services/capture/defaultTitle';
import { RecordError } from '../services/records/RecordError';
import { waitForPhotoImports } from '../stores/photoImportStore';
import { formatClockTime } from '../utils/formatDate';
import { showToast } from '../utils/toast';
import useAdapters from './useAdapters';
import useAsyncAction from './useAsyncAction';
import useWorkspace from './useWorkspace';

/**
 * Saves a draft as a record. It waits only for photos that are still being stored, never for a
 * location or the network. `save(onSaved)` calls `onSaved` once the record is committed.
 */
const useSaveDraft = ({ draftId, getFields }) => {
  const { t } = useTranslation('evidence');
  const { haptics } = useAdapters();
  const { drafts } = useWorkspace();
  const [refusalText, setRefusalText] = useState(null);

  const createDefaultTitle = ({ description, category, capturedAt }) =>
    extractTitle(description) ||
    t(category ? 'editor.defaultTitleWithCategory' : 'editor.defaultTitle', {
      category,
      time: formatClockTime(capturedAt),
    });

  const action = useAsyncAction(async (onSaved) => {
    setRefusalText(null);
    if (!(await waitForPhotoImports(draftId))) {
      setRefusalText(t('editor.photoNotStored'));
      return;
    }

    const draft = await drafts.getDraft(draftId);
    // A second tap can arrive while the screen of a saved draft is closing.
    if (!draft) return;

    const fields = getFields();
    if (draft.photos.length === 0 && !fields.title.trim() && !fields.description.trim()) {
      setRefusalText(t('editor.emptyRecord'));
      return;
    }

    const title = fields.title.trim() || createDefaultTitle(fields);
    await drafts.saveDraft(draftId, { ...fields, title });
    haptics.playSuccess();
    showToast(t('editor.saved'));
    onSaved();
  });

  const failureText =
    action.error instanceof RecordError ? action.errorText : t('editor.storageFailed');

  return {
    save: action.run,
    isSaving: action.isRunning,
    errorText: action.error ? failureText : refusalText,
    clearError: () => {
      action.reset();
      setRefusalText(null);
    },
  };
};

export default useSaveDraft;
