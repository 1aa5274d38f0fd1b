import { useTranslation } from 'react-i18next';

import useAsyncAction from '../../hooks/useAsyncAction';
import useWorkspace from '../../hooks/useWorkspace';
import { discardDraftAndImports } from '../../stores/photoImportStore';
import { colors } from '../../theme';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';

/** Asks whether to keep or discard the draft when `guard` (see useDiscardGuard) blocks leaving. */
const LeaveDraftSheet = ({ draftId, getFields, guard, onBeforeLeave }) => {
  const { t } = useTranslation('evidence');
  const { drafts } = useWorkspace();
  const { isVisible, onClose, onConfirm } = guard.sheetProps;

  const leave = useAsyncAction(async ({ discardsDraft }) => {
    onBeforeLeave();
    if (discardsDraft) {
      await discardDraftAndImports(drafts, draftId);
    } else {
      // An earlier write may have failed; the sheet stays open unless the draft is stored.
      await drafts.updateDraft(draftId, getFields());
    }
    onConfirm();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('editor.leaveTitle')}
      errorText={leave.error && t('editor.draftWriteFailed')}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="dangerText"
            icon="trash-outline"
            label={t('editor.discardDraft')}
            onPress={() => leave.run({ discardsDraft: true })}
          />
          <Button
            label={t('editor.keepDraft')}
            onPress={() => leave.run({ discardsDraft: false })}
          />
        </>
      }
    >
      <AppText variant="bodyLarge" color={colors.textOnTint}>
        {t('editor.leaveMessage')}
      </AppText>
    </BottomSheet>
  );
};

export default LeaveDraftSheet;
