import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import useAsyncAction from '../../hooks/useAsyncAction';
import useSession from '../../hooks/useSession';
import { colors } from '../../theme';
import { showErrorToast, showToast } from '../../utils/toast';
import Icon from '../Icon';
import Row from '../Row';
import RowGroup from '../RowGroup';
import MemberProjectsRow from './MemberProjectsRow';
import ProfileSheet from './ProfileSheet';
import { formatProfileName, summarizePermissions } from './teamText';

/** The profile, permissions and projects of an active member or an invite. */
const MemberAccess = ({ member, profiles, assignProfile }) => {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { user } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const assignment = useAsyncAction(
    async (profile) => {
      await assignProfile(member.id, profile.id);
      showToast(t('member.profileChanged', { name: profile.name }));
    },
    { onError: showErrorToast },
  );

  const handleProfileChange = (profileId) => {
    if (profileId !== member.profileId) assignment.run(profiles.find(({ id }) => id === profileId));
  };

  const getWarning = () => {
    if (member.userId === user.id) return t('member.ownAccessWarning');
    return member.profile?.customForUserId ? t('member.customAccessWarning') : null;
  };

  const lockIcon = member.isLastAdministrator ? (
    <Icon name="lock-closed" size={18} color={colors.textSecondary} />
  ) : undefined;

  return (
    <>
      <RowGroup
        title={t('member.access')}
        footer={member.isLastAdministrator ? t('member.lastAdministrator') : undefined}
      >
        <Row
          icon="id-card-outline"
          label={t('profile.label')}
          description={formatProfileName(member.profile)}
          isDisabled={member.isLastAdministrator || assignment.isRunning}
          right={assignment.isRunning ? <ActivityIndicator color={colors.primary} /> : lockIcon}
          onPress={() => setIsSheetVisible(true)}
        />
        {member.status === 'active' && member.profile && (
          <Row
            icon="options-outline"
            label={t('customize.action')}
            description={summarizePermissions(member.profile.permissions)}
            isDisabled={member.isLastAdministrator}
            right={lockIcon}
            onPress={() => navigation.navigate('MemberPermissions', { member })}
          />
        )}
        <MemberProjectsRow member={member} />
      </RowGroup>
      <ProfileSheet
        isVisible={isSheetVisible}
        profiles={profiles}
        value={member.profileId}
        warning={getWarning()}
        onChange={handleProfileChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default MemberAccess;
