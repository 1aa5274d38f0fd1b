import { useTranslation } from 'react-i18next';

import { getSubmitKeyProps, INPUT_PROPS } from '../../components/account/inputProps';
import SettingsForm from '../../components/menu/SettingsForm';
import TextField from '../../components/TextField';
import useSession from '../../hooks/useSession';
import useSessionStore from '../../hooks/useSessionStore';
import useTextForm from '../../hooks/useTextForm';
import { FIELD_RULES } from '../../utils/accountFields';
import { MAX_LENGTHS } from '../../utils/limits';

const DisplayNameScreen = () => {
  const { t } = useTranslation('menu');
  const { user } = useSession();
  const updateDisplayName = useSessionStore((state) => state.updateDisplayName);
  const form = useTextForm({
    rules: { displayName: FIELD_RULES.displayName },
    initialTexts: { displayName: user.displayName },
    onSubmit: ({ displayName }) => updateDisplayName(displayName),
  });

  return (
    <SettingsForm title={t('name.title')} savedMessage={t('name.saved')} form={form}>
      <TextField
        autoFocus
        label={t('account:fields.displayName')}
        hint={t('account:setup.subtitle')}
        characterLimit={MAX_LENGTHS.displayName}
        {...INPUT_PROPS.displayName}
        {...form.getFieldProps('displayName')}
        {...getSubmitKeyProps(form)}
      />
    </SettingsForm>
  );
};

export default DisplayNameScreen;
