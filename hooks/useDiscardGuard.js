import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Intercepts removal of the screen (back button, swipe, Android back) while `hasChanges` is true.
 * Render `<ConfirmSheet {...sheetProps} />`, and call `allowRemoval()` before navigating away
 * after a save.
 */
const useDiscardGuard = (hasChanges) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isRemovalAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowRemoval: () => {
      isRemovalAllowedRef.current = true;
    },
    sheetProps: {
      isVisible: blockedAction !== null,
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
      onClose: () => setBlockedAction(null),
      onConfirm: () => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
    },
  };
};

export default useDiscardGuard;
