import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SettingsForm from '../../components/menu/SettingsForm';
import DestructiveRow from '../../components/team/DestructiveRow';
import PermissionToggles from '../../components/team/PermissionToggles';
import ValidatedField from '../../components/team/ValidatedField';
import usePermissionSelection from '../../hooks/usePermissionSelection';
import useTeam from '../../hooks/useTeam';
import useTeamActions from '../../hooks/useTeamActions';
import useTextForm from '../../hooks/useTextForm';
import { MAX_LENGTHS } from '../../utils/limits';
import { TEAM_FIELD_RULES } from '../../utils/teamFields';

/** Edits `route.params.profile`, or creates a profile without it. */
const ProfileFormScreen = ({ route }) => {
  const profile = route.params?.profile;
  const { t } = useTranslation('team');
  const { createPermissionProfile, updatePermissionProfile, deleteProfile } =
    useTeamActions(useTeam());
  const selection = usePermissionSelection(profile?.permissions ?? []);
  const [isDeleted, setIsDeleted] = useState(false);

  const form = useTextForm({
    rules: { name: TEAM_FIELD_RULES.profileName },
    initialTexts: { name: profile?.name },
    onSubmit: ({ name }) => {
      const data = { name, permissions: selection.permissions };
      return profile ? updatePermissionProfile(profile.id, data) : createPermissionProfile(data);
    },
  });

  const handleDeleteProfile = async () => {
    await deleteProfile(profile.id);
    setIsDeleted(true);
  };

  const count = profile?.memberCount ?? 0;

  return (
    <SettingsForm
      title={t(profile ? 'profile.editTitle' : 'tabs.profiles.action')}
      savedMessage={t(isDeleted ? 'profile.deleted' : 'profile.saved')}
      disabledReason={selection.isReadOnly ? t('profile.notGrantable') : undefined}
      form={{
        ...form,
        hasChanges: form.hasChanges || selection.hasChanges,
        isSubmitted: form.isSubmitted || isDeleted,
      }}
    >
      <ValidatedField
        label={t('profile.name')}
        hint={t('profile.scope', { count })}
        characterLimit={MAX_LENGTHS.name}
        readOnly={selection.isReadOnly}
        returnKeyType="done"
        {...form.getFieldProps('name')}
      />
      <PermissionToggles selection={selection} />
      {profile && (
        <DestructiveRow
          icon="trash-outline"
          label={t('profile.delete')}
          disabledReason={count > 0 ? t('profile.inUse', { count }) : undefined}
          title={t('profile.deleteTitle', { name: profile.name })}
          message={t('profile.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={handleDeleteProfile}
        />
      )}
    </SettingsForm>
  );
};

export default ProfileFormScreen;
