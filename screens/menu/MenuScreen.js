import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SignOutSheet from '../../components/account/SignOutSheet';
import Hero from '../../components/Hero';
import HeroScreen from '../../components/HeroScreen';
import IconButton from '../../components/IconButton';
import AccountCard from '../../components/menu/AccountCard';
import AdministrationGroup from '../../components/menu/AdministrationGroup';
import OrganizationSheet from '../../components/menu/OrganizationSheet';
import SyncSummaryRow from '../../components/menu/SyncSummaryRow';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import useSession from '../../hooks/useSession';
import useSessionStore from '../../hooks/useSessionStore';
import useSyncNow from '../../hooks/useSyncNow';
import { colors, spacing } from '../../theme';

/** A tab, or a stack screen for a user without an organization. */
const MenuScreen = ({ navigation }) => {
  const { t } = useTranslation('menu');
  const insets = useSafeAreaInsets();
  const { user, organization } = useSession();
  const refreshAccount = useSessionStore((state) => state.refreshAccount);
  const manualSync = useSyncNow();
  const [openSheet, setOpenSheet] = useState(null);

  useFocusEffect(
    useCallback(() => {
      refreshAccount();
    }, [refreshAccount]),
  );

  // The tab bar, shown to a member of an organization, covers the inset.
  const bottomInset = organization ? 0 : insets.bottom;

  const closeSheet = () => setOpenSheet(null);

  const createOpener = (routeName) => () => {
    closeSheet();
    navigation.navigate(routeName);
  };

  const dismissControl = (
    <IconButton
      icon="close"
      label={t('common:actions.close')}
      color={colors.onPrimary}
      onPress={navigation.goBack}
    />
  );

  return (
    <HeroScreen>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}>
        <Hero
          eyebrow={organization?.name}
          title={t('title')}
          right={organization ? null : dismissControl}
          card={<AccountCard user={user} profileName={organization?.profileName} />}
        />
        <View style={styles.groups}>
          <RowGroup title={t('groups.sync')}>
            <SyncSummaryRow onPress={createOpener('SyncStatus')} />
            {organization && (
              <Row
                icon="sync-outline"
                label={t(manualSync.isRunning ? 'sync.summary.syncing' : 'sync.syncNow')}
                right={null}
                onPress={manualSync.run}
              />
            )}
          </RowGroup>
          <RowGroup title={t('groups.organization')}>
            {organization && (
              <Row
                icon="business-outline"
                label={organization.name}
                description={t('organizations.switch')}
                onPress={() => setOpenSheet('organizations')}
              />
            )}
            <Row
              icon="document-text-outline"
              label={t('account:terms.title')}
              onPress={createOpener('Terms')}
            />
          </RowGroup>
          {organization && <AdministrationGroup />}
          <RowGroup title={t('groups.account')}>
            <Row
              icon="person-outline"
              label={t('name.title')}
              onPress={createOpener('DisplayName')}
            />
            <Row
              icon="key-outline"
              label={t(user.hasPassword ? 'password.changeTitle' : 'password.setTitle')}
              onPress={createOpener('Password')}
            />
            <Row
              icon="phone-portrait-outline"
              label={t('devices.title')}
              onPress={createOpener('Devices')}
            />
          </RowGroup>
          <RowGroup>
            <Row
              icon="log-out-outline"
              label={t('account:signOut.confirm')}
              right={null}
              onPress={() => setOpenSheet('signOut')}
            />
            <Row
              isDestructive
              icon="trash-outline"
              label={t('deleteAccount.title')}
              onPress={createOpener('DeleteAccount')}
            />
          </RowGroup>
        </View>
      </ScrollView>
      <OrganizationSheet
        isVisible={openSheet === 'organizations'}
        onAdd={createOpener('OrganizationSetup')}
        onClose={closeSheet}
      />
      <SignOutSheet
        isVisible={openSheet === 'signOut'}
        onReviewUnsent={createOpener('SyncStatus')}
        onClose={closeSheet}
      />
    </HeroScreen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, backgroundColor: colors.page },
  groups: { gap: spacing.gutter, padding: spacing.gutter },
});

export default MenuScreen;
