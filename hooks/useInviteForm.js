import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseEmailList } from '../utils/emailList';
import { findDefaultInviteProfile } from '../utils/team';
import { TEAM_FIELD_RULES } from '../utils/teamFields';
import usePermissions from './usePermissions';
import useTeam from './useTeam';
import useTeamActions from './useTeamActions';
import useTextForm from './useTextForm';

/** The state of the invite form. `results` has the server's outcome for each address. */
const useInviteForm = (initialEmail) => {
  const { t } = useTranslation('team');
  const team = useTeam();
  const { sendInvites } = useTeamActions(team);
  const { permissions } = usePermissions();
  const [profileId, setProfileId] = useState(null);
  const [projectIds, setProjectIds] = useState([]);
  const [results, setResults] = useState([]);
  const [refusedEmails, setRefusedEmails] = useState([]);

  const { members = [], profiles = [] } = team.data ?? {};
  const profile =
    profiles.find(({ id }) => id === profileId) ?? findDefaultInviteProfile(profiles, permissions);

  const form = useTextForm({
    rules: { emails: TEAM_FIELD_RULES.emailList },
    initialTexts: { emails: initialEmail },
    onSubmit: async (values) => {
      const { emails } = parseEmailList(values.emails);
      try {
        setResults(await sendInvites({ emails, profileId: profile.id, projectIds }));
      } catch (error) {
        setRefusedEmails(error.recipients ?? []);
        throw error;
      }
    },
  });

  const { emails, invalidEntries } = parseEmailList(form.values.emails);
  const isMember = (email) =>
    members.some((member) => member.status === 'active' && member.email === email);
  const limitedEmails = emails.filter((email) => refusedEmails.includes(email));
  const errorText =
    form.errorText && limitedEmails.length > 0
      ? t('invite.limitedError', { count: limitedEmails.length, email: limitedEmails[0] })
      : form.errorText;

  return {
    form: { ...form, errorText },
    isLoading: team.isLoading,
    recipients: {
      newEmails: emails.filter((email) => !isMember(email)),
      memberEmails: emails.filter(isMember),
      limitedEmails,
      invalidEntries,
    },
    profiles,
    profile,
    setProfileId,
    projectIds,
    setProjectIds,
    results,
  };
};

export default useInviteForm;
