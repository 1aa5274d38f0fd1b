import { useTranslation } from 'react-i18next';

import AccountLayout from '../../components/account/AccountLayout';
import FormError from '../../components/account/FormError';
import { getSubmitKeyProps, INPUT_PROPS } from '../../components/account/inputProps';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import useSessionStore from '../../hooks/useSessionStore';
import useTextForm from '../../hooks/useTextForm';
import { FIELD_RULES } from '../../utils/accountFields';
import { showToast } from '../../utils/toast';

/** The last step of a password reset, after the emailed link or code has signed the user in. */
const NewPasswordScreen = () => {
  const { t } = useTranslation('account');
  const setPassword = useSessionStore((state) => state.setPassword);
  const setIsResettingPassword = useSessionStore((state) => state.setIsResettingPassword);
  const form = useTextForm({
    rules: { password: FIELD_RULES.newPassword },
    onSubmit: async (values) => {
      await setPassword(values);
      showToast(t('newPassword.saved'));
    },
  });

  return (
    <AccountLayout title={t('newPassword.title')} subtitle={t('newPassword.consequence')}>
      <TextField
        autoFocus
        hasFloatingLabel
        label={t('fields.newPassword')}
        hint={t('fields.newPasswordHint')}
        {...INPUT_PROPS.newPassword}
        {...form.getFieldProps('password')}
        {...getSubmitKeyProps(form)}
      />
      <FormError message={form.errorText} />
      <Button label={t('newPassword.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
      <Button
        isCompact
        variant="text"
        label={t('newPassword.skip')}
        onPress={() => setIsResettingPassword(false)}
      />
    </AccountLayout>
  );
};

export default NewPasswordScreen;
