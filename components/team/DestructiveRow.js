import { useState } from 'react';

import useAsyncAction from '../../hooks/useAsyncAction';
import ConfirmSheet from '../ConfirmSheet';
import Row from '../Row';
import RowGroup from '../RowGroup';

/**
 * A row that runs `onConfirm` after a ConfirmSheet, which takes the unlisted props and stays open
 * to show a failure. `disabledReason` disables the row and is shown in it.
 */
const DestructiveRow = ({ label, icon, disabledReason, onOpen, onConfirm, ...sheetProps }) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const action = useAsyncAction(async () => {
    await onConfirm();
    setIsSheetVisible(false);
  });

  const openSheet = () => {
    action.reset();
    setIsSheetVisible(true);
    onOpen?.();
  };

  return (
    <>
      <RowGroup>
        <Row
          isDestructive
          icon={icon}
          label={label}
          description={disabledReason}
          isDisabled={Boolean(disabledReason)}
          right={null}
          onPress={openSheet}
        />
      </RowGroup>
      <ConfirmSheet
        isDestructive
        isVisible={isSheetVisible}
        isLoading={action.isRunning}
        error={action.errorText}
        onConfirm={action.run}
        onClose={() => setIsSheetVisible(false)}
        {...sheetProps}
      />
    </>
  );
};

export default DestructiveRow;
