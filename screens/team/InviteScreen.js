import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SettingsForm from '../../components/menu/SettingsForm';
import SelectField from '../../components/SelectField';
import ProfileSheet from '../../components/team/ProfileSheet';
import ProjectsSheet from '../../components/team/ProjectsSheet';
import RecipientSummary from '../../components/team/RecipientSummary';
import { formatProjectNames, summarizePermissions } from '../../components/team/teamText';
import ValidatedField from '../../components/team/ValidatedField';
import useAssignableProjects from '../../hooks/useAssignableProjects';
import useInviteForm from '../../hooks/useInviteForm';
import { sizes } from '../../theme';

const InviteScreen = ({ route }) => {
  const { t } = useTranslation('team');
  const {
    form,
    isLoading,
    recipients,
    profiles,
    profile,
    setProfileId,
    projectIds,
    setProjectIds,
    results,
  } = useInviteForm(route.params?.email);
  const { projects } = useAssignableProjects();
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);
  const sentCount = results.filter(({ outcome }) => outcome === 'sent').length;
  const canViewAllProjects = profile?.permissions.includes('project.manage');

  return (
    <SettingsForm
      title={t('tabs.members.action')}
      submitLabel={t('invite.send', { count: recipients.newEmails.length })}
      disabledReason={profile || isLoading ? undefined : t('invite.profileRequired')}
      savedMessage={t('invite.sent', { count: sentCount })}
      form={{ ...form, isSubmitting: form.isSubmitting || isLoading }}
    >
      <ValidatedField
        multiline
        label={t('invite.emails')}
        placeholder={t('invite.emailsPlaceholder')}
        hint={t('invite.emailsHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        inputStyle={styles.emails}
        {...form.getFieldProps('emails')}
      />
      <RecipientSummary {...recipients} />
      <SelectField
        label={t('profile.label')}
        value={profile?.name}
        placeholder={t('invite.chooseProfile')}
        hint={profile && summarizePermissions(profile.permissions)}
        onPress={() => setOpenSheet('profile')}
      />
      <SelectField
        label={t('projects.label')}
        value={formatProjectNames(projects, projectIds)}
        placeholder={t('invite.chooseProjects')}
        hint={t(canViewAllProjects ? 'invite.allProjectsHint' : 'invite.projectsHint')}
        onPress={() => setOpenSheet('projects')}
      />
      <ProfileSheet
        isVisible={openSheet === 'profile'}
        profiles={profiles}
        value={profile?.id}
        onChange={setProfileId}
        onClose={closeSheet}
      />
      <ProjectsSheet
        isVisible={openSheet === 'projects'}
        projects={projects}
        values={projectIds}
        onChange={setProjectIds}
        onClose={closeSheet}
      />
    </SettingsForm>
  );
};

const styles = StyleSheet.create({
  emails: { maxHeight: 3 * sizes.mainAction },
});

export default InviteScreen;
