import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import useDiscardGuard from '../../hooks/useDiscardGuard';
import { showToast } from '../../utils/toast';
import FormError from '../account/FormError';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import FormScrollView from '../FormScrollView';
import Header from '../Header';
import OfflineBanner from '../OfflineBanner';
import Screen from '../Screen';

/** The screen around the fields of a `useTextForm`. It goes back once the form is saved. */
const SettingsForm = ({ title, savedMessage, form, children }) => {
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
          label={t('common:actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <OfflineBanner message={t('needsConnection')} />
      <FormScrollView>
        {children}
        <FormError message={form.errorText} />
      </FormScrollView>
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
};

export default SettingsForm;
