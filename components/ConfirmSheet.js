import { useTranslation } from 'react-i18next';

import { colors } from '../theme';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';

/** `message` names the consequence. The caller hides the sheet in `onConfirm` and `onClose`. */
const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation('common');

  return (
    <BottomSheet
      errorText={error}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onClose}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </>
      }
      {...sheetProps}
    >
      <AppText variant="bodyLarge" color={colors.textOnTint}>
        {message}
      </AppText>
      {children}
    </BottomSheet>
  );
};

export default ConfirmSheet;
