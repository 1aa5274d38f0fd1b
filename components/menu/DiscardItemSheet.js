import { useTranslation } from 'react-i18next';

import useAsyncAction from '../../hooks/useAsyncAction';
import useWorkspace from '../../hooks/useWorkspace';
import { discardDraftAndImports } from '../../stores/photoImportStore';
import ConfirmSheet from '../ConfirmSheet';

/** Confirms deleting an unsent item from the device. */
const DiscardItemSheet = ({ item, onClose }) => {
  const { t } = useTranslation('menu');
  const { drafts, unsent } = useWorkspace();
  const discard = useAsyncAction(async () => {
    await (item.entity === 'draft'
      ? discardDraftAndImports(drafts, item.id)
      : unsent.discardItem(item.id));
    onClose();
  });

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('sync.discard.title', { title: item.title || t('sync.untitled') })}
      message={t(`sync.discard.${item.entity}`)}
      confirmLabel={t('sync.discard.confirm')}
      isLoading={discard.isRunning}
      error={discard.errorText}
      onConfirm={discard.run}
      onClose={onClose}
    />
  );
};

export default DiscardItemSheet;
