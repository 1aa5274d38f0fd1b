import { useTranslation } from 'react-i18next';

import useSessionStore from '../../hooks/useSessionStore';
import useTextForm from '../../hooks/useTextForm';
import { FIELD_RULES } from '../../utils/accountFields';
import { MAX_LENGTHS } from '../../utils/limits';
import Button from '../Button';
import TextField from '../TextField';
import FormError from './FormError';
import { getSubmitKeyProps } from './inputProps';

const CreateOrganizationForm = () => {
  const { t } = useTranslation('account');
  const registerOrganization = useSessionStore((state) => state.registerOrganization);
  const form = useTextForm({
    rules: { name: FIELD_RULES.organizationName },
    onSubmit: ({ name }) => registerOrganization(name),
  });

  return (
    <>
      <TextField
        hasFloatingLabel
        label={t('fields.organizationName')}
        hint={t('organization.createHint')}
        characterLimit={MAX_LENGTHS.name}
        autoCapitalize="words"
        textContentType="organizationName"
        {...form.getFieldProps('name')}
        {...getSubmitKeyProps(form)}
      />
      <FormError message={form.errorText} />
      <Button
        label={t('organization.create')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
};

export default CreateOrganizationForm;
