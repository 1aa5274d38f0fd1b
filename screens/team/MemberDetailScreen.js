import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Header from '../../components/Header';
import ResourceView from '../../components/menu/ResourceView';
import NotPermittedState from '../../components/NotPermittedState';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import MemberAccess from '../../components/team/MemberAccess';
import MemberHeading from '../../components/team/MemberHeading';
import RemoveMemberRow from '../../components/team/RemoveMemberRow';
import { formatLastSync } from '../../components/team/teamText';
import useAsyncAction from '../../hooks/useAsyncAction';
import useSession from '../../hooks/useSession';
import useTeam from '../../hooks/useTeam';
import useTeamActions from '../../hooks/useTeamActions';
import { formatCalendarDate } from '../../utils/formatDate';
import { showErrorToast, showToast } from '../../utils/toast';

const MemberDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('team');
  const { user } = useSession();
  const team = useTeam();
  const { assignProfile, resendInvite, removeMember } = useTeamActions(team);

  const member = team.data?.members.find(({ id }) => id === route.params.memberId);
  const isInvite = member?.status === 'invited';

  const resending = useAsyncAction(
    async () => {
      await resendInvite(member.id);
      showToast(t('invite.resent', { email: member.email }));
    },
    { onError: showErrorToast },
  );

  const handleRemove = async () => {
    await removeMember(member.id);
    // useRemovalNotice announces the end of the user's own membership.
    if (member.userId !== user.id) {
      showToast(t(isInvite ? 'revoke.done' : 'remove.done', { name: member.name }));
    }
    if (navigation.isFocused()) navigation.goBack();
  };

  const renderAction = () => {
    if (isInvite) {
      return (
        <Button
          icon="mail-outline"
          label={t('invite.resend')}
          isLoading={resending.isRunning}
          onPress={resending.run}
        />
      );
    }
    if (member?.status !== 'removed' || !member.email) return null;
    return (
      <Button
        icon="person-add-outline"
        label={t('invite.again')}
        onPress={() => navigation.replace('Invite', { email: member.email })}
      />
    );
  };

  const renderCurrentMember = (profiles) => (
    <>
      {isInvite && (
        <Banner
          tone={member.isInviteExpired ? 'warning' : 'info'}
          message={t(member.isInviteExpired ? 'invite.expired' : 'invite.expires', {
            date: formatCalendarDate(member.inviteExpiresAt),
          })}
        />
      )}
      <MemberAccess member={member} profiles={profiles} assignProfile={assignProfile} />
      {!isInvite && (
        <RowGroup>
          <Row
            icon="sync-outline"
            label={t('member.lastSync')}
            value={formatLastSync(member.lastSyncAt)}
          />
        </RowGroup>
      )}
      <RemoveMemberRow member={member} onOpen={team.reload} onConfirm={handleRemove} />
    </>
  );

  const renderMember = ({ profiles }) => {
    if (!member) {
      return <NotPermittedState title={t('member.missingTitle')} message={t('member.missing')} />;
    }
    return (
      <>
        <MemberHeading member={member} />
        {member.status === 'removed' ? (
          <Banner tone="neutral" message={t('member.removed')} />
        ) : (
          renderCurrentMember(profiles)
        )}
      </>
    );
  };

  return (
    <Screen
      header={
        <Header
          title={t(isInvite ? 'member.inviteTitle' : 'member.title')}
          onBack={navigation.goBack}
        />
      }
      actions={renderAction()}
    >
      <ResourceView resource={team} renderData={renderMember} />
    </Screen>
  );
};

export default MemberDetailScreen;
