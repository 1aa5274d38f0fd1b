import { useState } from 'react';

import BottomSheet from './BottomSheet';
import ConfirmSheet from './ConfirmSheet';
import Row from './Row';
import SheetRows from './SheetRows';

/**
 * A menu of `actions`: `[{ label, icon, description, isDestructive, isDisabled, onPress,
 * confirmation }]`; falsy entries are skipped. With `confirmation` (`{ title, message,
 * confirmLabel }`), `onPress` runs only after the user confirms. The sheet closes itself.
 */
const ActionSheet = ({ isVisible, title, actions, onClose }) => {
  const [pendingAction, setPendingAction] = useState(null);

  const closeSheet = () => {
    setPendingAction(null);
    onClose();
  };

  const runAction = (action) => {
    closeSheet();
    action.onPress();
  };

  if (pendingAction) {
    return (
      <ConfirmSheet
        isVisible={isVisible}
        isDestructive={pendingAction.isDestructive}
        onConfirm={() => runAction(pendingAction)}
        onClose={closeSheet}
        {...pendingAction.confirmation}
      />
    );
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={closeSheet}>
      <SheetRows>
        {actions.filter(Boolean).map((action) => (
          <Row
            key={action.label}
            label={action.label}
            description={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isDisabled={action.isDisabled}
            right={null}
            onPress={() => (action.confirmation ? setPendingAction(action) : runAction(action))}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
};

export default ActionSheet;
