import { useTranslation } from 'react-i18next';

import AccountLayout from '../../components/account/AccountLayout';
import FormError from '../../components/account/FormError';
import { getSubmitKeyProps, INPUT_PROPS } from '../../components/account/inputProps';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import useSendMagicLink from '../../hooks/useSendMagicLink';
import useTextForm from '../../hooks/useTextForm';
import { FIELD_RULES } from '../../utils/accountFields';

/** The first step of creating an account and of resetting a password. */
const EmailLinkScreen = ({ navigation, route }) => {
  const { purpose } = route.params;
  const { t } = useTranslation('account');
  const sendMagicLink = useSendMagicLink();
  const form = useTextForm({
    rules: { email: FIELD_RULES.email },
    initialTexts: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await sendMagicLink({ email, purpose });
      navigation.navigate('EnterCode', { email, purpose });
    },
  });

  return (
    <AccountLayout
      title={t(`emailLink.${purpose}.title`)}
      subtitle={t(`emailLink.${purpose}.subtitle`)}
      onBack={navigation.goBack}
    >
      <TextField
        autoFocus
        hasFloatingLabel
        label={t('fields.email')}
        {...INPUT_PROPS.email}
        {...form.getFieldProps('email')}
        {...getSubmitKeyProps(form)}
      />
      <FormError message={form.errorText} />
      <Button label={t('emailLink.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
    </AccountLayout>
  );
};

export default EmailLinkScreen;
