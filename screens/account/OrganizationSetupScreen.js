import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AccountLayout from '../../components/account/AccountLayout';
import CreateOrganizationForm from '../../components/account/CreateOrganizationForm';
import JoinOrganizationForm from '../../components/account/JoinOrganizationForm';
import SignOutLink from '../../components/account/SignOutLink';
import Banner from '../../components/Banner';
import IconButton from '../../components/IconButton';
import SegmentedTabs from '../../components/SegmentedTabs';
import useSession from '../../hooks/useSession';
import useSessionStore from '../../hooks/useSessionStore';
import useSyncStatus from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';

/** Creates or joins the user's first organization, or another one from the Menu or a link. */
const OrganizationSetupScreen = ({ navigation }) => {
  const { t } = useTranslation('account');
  const isFirst = useSession().orgId === null;
  const { unsentCount } = useSyncStatus();
  const inviteCode = useSessionStore((state) => state.inviteCode);
  const setInviteCode = useSessionStore((state) => state.setInviteCode);
  const [selectedMode, setSelectedMode] = useState(null);
  const mode = selectedMode ?? (inviteCode ? 'join' : 'create');

  useEffect(
    () => navigation.addListener('beforeRemove', () => setInviteCode(null)),
    [navigation, setInviteCode],
  );

  const firstOrganizationProps = {
    title: t('organization.firstTitle'),
    footer: <SignOutLink />,
    right: (
      <IconButton icon="menu" label={t('menu:title')} onPress={() => navigation.navigate('Menu')} />
    ),
  };
  const otherOrganizationProps = { title: t('organization.otherTitle'), onBack: navigation.goBack };

  return (
    <AccountLayout
      subtitle={t('organization.subtitle')}
      {...(isFirst ? firstOrganizationProps : otherOrganizationProps)}
    >
      {isFirst && unsentCount > 0 && (
        <Banner
          tone="warning"
          message={t('signOut.unsentWarning', { count: unsentCount })}
          actionLabel={t('signOut.review')}
          onAction={() => navigation.navigate('SyncStatus')}
        />
      )}
      <View style={styles.tabs}>
        <SegmentedTabs
          tabs={[
            { value: 'create', label: t('organization.createTab') },
            { value: 'join', label: t('organization.joinTab') },
          ]}
          value={mode}
          onChange={setSelectedMode}
        />
      </View>
      {mode === 'create' ? (
        <CreateOrganizationForm />
      ) : (
        <JoinOrganizationForm key={inviteCode} initialCode={inviteCode} />
      )}
    </AccountLayout>
  );
};

const styles = StyleSheet.create({
  tabs: { marginTop: -spacing.md, marginBottom: spacing.md },
});

export default OrganizationSetupScreen;
