import { useTranslation } from 'react-i18next';

import AccountLayout from '../../components/account/AccountLayout';
import CodeField from '../../components/account/CodeField';
import FormError from '../../components/account/FormError';
import { getSubmitKeyProps } from '../../components/account/inputProps';
import PromptLink from '../../components/account/PromptLink';
import Button from '../../components/Button';
import useAsyncAction from '../../hooks/useAsyncAction';
import useSendMagicLink from '../../hooks/useSendMagicLink';
import useSessionStore from '../../hooks/useSessionStore';
import useTextForm from '../../hooks/useTextForm';
import { FIELD_RULES } from '../../utils/accountFields';
import { showErrorToast, showToast } from '../../utils/toast';

const EnterCodeScreen = ({ navigation, route }) => {
  const { email, purpose } = route.params;
  const { t } = useTranslation('account');
  const redeemMagicLink = useSessionStore((state) => state.redeemMagicLink);
  const linkRequest = useAsyncAction(useSendMagicLink(), { onError: showErrorToast });
  const form = useTextForm({
    rules: { code: FIELD_RULES.code },
    onSubmit: ({ code }) => redeemMagicLink({ email, code }),
  });

  const handleResend = async () => {
    if (await linkRequest.run({ email, purpose })) {
      showToast(t('enterCode.resent'));
    }
  };

  return (
    <AccountLayout
      title={t('enterCode.title')}
      subtitle={t('enterCode.subtitle', { email })}
      onBack={navigation.goBack}
    >
      <CodeField
        label={t('fields.code')}
        hint={t('enterCode.hint')}
        {...form.getFieldProps('code')}
        {...getSubmitKeyProps(form)}
      />
      <FormError message={form.errorText} />
      <Button label={t('continue')} isLoading={form.isSubmitting} onPress={form.submit} />
      <PromptLink
        prompt={t('enterCode.resendPrompt')}
        label={t('enterCode.resend')}
        onPress={handleResend}
      />
    </AccountLayout>
  );
};

export default EnterCodeScreen;
