import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import SettingsForm from '../../components/menu/SettingsForm';
import PermissionToggles from '../../components/team/PermissionToggles';
import usePermissionSelection from '../../hooks/usePermissionSelection';
import useSession from '../../hooks/useSession';
import useTeam from '../../hooks/useTeam';
import useTeamActions from '../../hooks/useTeamActions';
import useTextForm from '../../hooks/useTextForm';

const MemberPermissionsScreen = ({ route }) => {
  const { member } = route.params;
  const { t } = useTranslation('team');
  const { user } = useSession();
  const { customizePermissions } = useTeamActions(useTeam());
  const selection = usePermissionSelection(member.profile.permissions);

  const form = useTextForm({
    rules: {},
    onSubmit: async () => {
      // An unchanged copy would only detach the member from later edits of their profile.
      if (selection.hasChanges) await customizePermissions(member.id, selection.permissions);
    },
  });

  return (
    <SettingsForm
      title={t('customize.title')}
      savedMessage={t('customize.saved')}
      disabledReason={selection.isReadOnly ? t('profile.notGrantable') : undefined}
      form={{ ...form, hasChanges: selection.hasChanges }}
    >
      <Banner
        tone="primary"
        icon="person-outline"
        title={t('customize.scope', { name: member.name })}
        message={t('customize.explanation', { profileName: member.profile.name })}
      />
      {member.userId === user.id && (
        <Banner tone="warning" message={t('member.ownAccessWarning')} />
      )}
      <PermissionToggles selection={selection} />
    </SettingsForm>
  );
};

export default MemberPermissionsScreen;
