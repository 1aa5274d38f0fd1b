import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getSubmitKeyProps,
  INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '../../components/account/inputProps';
import Banner from '../../components/Banner';
import SettingsForm from '../../components/menu/SettingsForm';
import TextField from '../../components/TextField';
import useSession from '../../hooks/useSession';
import useSessionStore from '../../hooks/useSessionStore';
import useTextForm from '../../hooks/useTextForm';
import { FIELD_RULES } from '../../utils/accountFields';

const PasswordScreen = () => {
  const { t } = useTranslation('menu');
  // Saving a first password must not add the current-password field while the screen closes.
  const [hasPassword] = useState(useSession().user.hasPassword);
  const setPassword = useSessionStore((state) => state.setPassword);
  const newPasswordRef = useRef(null);
  const form = useTextForm({
    rules: {
      ...(hasPassword && { currentPassword: FIELD_RULES.existingPassword }),
      password: FIELD_RULES.newPassword,
    },
    onSubmit: setPassword,
  });

  return (
    <SettingsForm
      title={t(hasPassword ? 'password.changeTitle' : 'password.setTitle')}
      savedMessage={t('account:newPassword.saved')}
      form={form}
    >
      {hasPassword && (
        <TextField
          label={t('account:fields.currentPassword')}
          hint={t('password.forgottenHint')}
          {...INPUT_PROPS.existingPassword}
          {...form.getFieldProps('currentPassword')}
          {...NEXT_KEY_PROPS}
          onSubmitEditing={() => newPasswordRef.current.focus()}
        />
      )}
      <TextField
        ref={newPasswordRef}
        label={t('account:fields.newPassword')}
        hint={t('account:fields.newPasswordHint')}
        {...INPUT_PROPS.newPassword}
        {...form.getFieldProps('password')}
        {...getSubmitKeyProps(form)}
      />
      <Banner tone="primary" message={t('account:newPassword.consequence')} />
    </SettingsForm>
  );
};

export default PasswordScreen;
