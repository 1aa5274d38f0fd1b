import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import useDiscardGuard from '../../hooks/useDiscardGuard';
import { showToast } from '../../utils/toast';
import Banner from '../Banner';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import FormScrollView from '../FormScrollView';
import Header from '../Header';
import OfflineBanner from '../OfflineBanner';
import Screen from '../Screen';

/** The screen around the fields of a `useTextForm`. It goes back once the form is saved. */
const SettingsForm = ({ title, savedMessage, submitLabel, disabledReason, form, children }) => {
  const { t } = useTranslation('menu');
  const navigation = useNavigation();
  const guard = useDiscardGuard(form.hasChanges && !form.isSubmitted);

  useEffect(() => {
    if (form.isSubmitted) {
      showToast(savedMessage);
      navigation.goBack();
    }
  }, [form.isSubmitted, navigation, savedMessage]);

  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      actions={
        <Button
          label={submitLabel ?? t('common:actions.save')}
          disabledReason={disabledReason}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      {form.errorText ? (
        <Banner isFullWidth tone="danger" message={form.errorText} />
      ) : (
        <OfflineBanner message={t('needsConnection')} />
      )}
      <FormScrollView>{children}</FormScrollView>
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
};

export default SettingsForm;
