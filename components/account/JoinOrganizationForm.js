import { useTranslation } from 'react-i18next';

import useSessionStore from '../../hooks/useSessionStore';
import useTextForm from '../../hooks/useTextForm';
import { FIELD_RULES } from '../../utils/accountFields';
import Button from '../Button';
import CodeField from './CodeField';
import FormError from './FormError';
import { getSubmitKeyProps } from './inputProps';

const JoinOrganizationForm = ({ initialCode }) => {
  const { t } = useTranslation('account');
  const email = useSessionStore((state) => state.email);
  const joinOrganization = useSessionStore((state) => state.joinOrganization);
  const form = useTextForm({
    rules: { code: FIELD_RULES.code },
    initialTexts: { code: initialCode },
    onSubmit: ({ code }) => joinOrganization(code),
  });

  return (
    <>
      <CodeField
        label={t('fields.inviteCode')}
        hint={t('organization.joinHint', { email })}
        {...form.getFieldProps('code')}
        {...getSubmitKeyProps(form)}
      />
      <FormError message={form.errorText} />
      <Button label={t('organization.join')} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
};

export default JoinOrganizationForm;
