import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SignOutSheet from '../../components/account/SignOutSheet';
import TermsDocument from '../../components/account/TermsDocument';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import useAsyncAction from '../../hooks/useAsyncAction';
import useSession from '../../hooks/useSession';
import useSessionStore from '../../hooks/useSessionStore';
import { colors, spacing } from '../../theme';
import { showErrorToast } from '../../utils/toast';

const TermsGateScreen = () => {
  const { t } = useTranslation('account');
  const insets = useSafeAreaInsets();
  const { organizations } = useSession();
  const terms = useSessionStore((state) => state.unacceptedTerms);
  const acceptTerms = useSessionStore((state) => state.acceptTerms);
  const acceptance = useAsyncAction(acceptTerms, { onError: showErrorToast });
  const [isDeclining, setIsDeclining] = useState(false);
  const publisher = organizations.find(({ id }) => id === terms.orgId);

  const header = (
    <View style={styles.header}>
      <Logo />
      <AppText variant="displayLarge" role="heading">
        {t('terms.title')}
      </AppText>
      <AppText variant="bodyLarge" color={colors.textOnTint}>
        {publisher
          ? t('terms.organizationSubtitle', { name: publisher.name })
          : t('terms.subtitle')}
      </AppText>
    </View>
  );

  return (
    <Screen
      header={<View style={{ height: insets.top }} />}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('terms.decline')}
            onPress={() => setIsDeclining(true)}
          />
          <Button
            label={t('terms.accept')}
            isLoading={acceptance.isRunning}
            onPress={acceptance.run}
          />
        </>
      }
    >
      <TermsDocument terms={terms} header={header} />
      <SignOutSheet
        isVisible={isDeclining}
        title={t('terms.declineTitle')}
        message={t('terms.declineMessage')}
        confirmLabel={t('terms.declineConfirm')}
        onClose={() => setIsDeclining(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', gap: spacing.sm },
});

export default TermsGateScreen;
