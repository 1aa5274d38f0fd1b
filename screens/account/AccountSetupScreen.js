import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AccountLayout from '../../components/account/AccountLayout';
import FormError from '../../components/account/FormError';
import {
  getSubmitKeyProps,
  INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '../../components/account/inputProps';
import SignOutLink from '../../components/account/SignOutLink';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import useSessionStore from '../../hooks/useSessionStore';
import useTextForm from '../../hooks/useTextForm';
import { spacing } from '../../theme';
import { FIELD_RULES } from '../../utils/accountFields';
import { MAX_LENGTHS } from '../../utils/limits';

const AccountSetupScreen = () => {
  const { t } = useTranslation('account');
  const setPassword = useSessionStore((state) => state.setPassword);
  const updateDisplayName = useSessionStore((state) => state.updateDisplayName);
  const setIsResettingPassword = useSessionStore((state) => state.setIsResettingPassword);
  const passwordRef = useRef(null);
  const form = useTextForm({
    rules: { displayName: FIELD_RULES.displayName, password: FIELD_RULES.optionalNewPassword },
    // The name is saved last, because saving it ends this stage.
    onSubmit: async ({ displayName, password }) => {
      setIsResettingPassword(false);
      if (password) {
        await setPassword({ password });
      }
      await updateDisplayName(displayName);
    },
  });

  return (
    <AccountLayout title={t('setup.title')} subtitle={t('setup.subtitle')} footer={<SignOutLink />}>
      <TextField
        hasFloatingLabel
        label={t('fields.displayName')}
        characterLimit={MAX_LENGTHS.displayName}
        {...INPUT_PROPS.displayName}
        {...form.getFieldProps('displayName')}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <TextField
        ref={passwordRef}
        hasFloatingLabel
        label={t('fields.optionalPassword')}
        hint={t('setup.passwordHint')}
        style={styles.password}
        {...INPUT_PROPS.newPassword}
        {...form.getFieldProps('password')}
        {...getSubmitKeyProps(form)}
      />
      <FormError message={form.errorText} />
      <Button label={t('continue')} isLoading={form.isSubmitting} onPress={form.submit} />
    </AccountLayout>
  );
};

const styles = StyleSheet.create({
  password: { marginTop: spacing.xs },
});

export default AccountSetupScreen;
