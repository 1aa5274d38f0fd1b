import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import useAsyncAction from '../../hooks/useAsyncAction';
import useSessionStore from '../../hooks/useSessionStore';
import { ApiError } from '../../services/api/ApiError';
import { colors, spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';
import { showErrorToast } from '../../utils/toast';

/** Shown while the session opens, and when it cannot. */
const LaunchScreen = () => {
  const { t } = useTranslation('account');
  const startError = useSessionStore((state) => state.startError);
  const restoreSession = useSessionStore((state) => state.restoreSession);
  const signOut = useAsyncAction(
    useSessionStore((state) => state.signOut),
    { onError: showErrorToast },
  );

  const describeFailure = () =>
    startError instanceof ApiError
      ? {
          icon: 'cloud-offline-outline',
          title: t('launch.failedTitle'),
          message: getErrorText(startError),
        }
      : {
          icon: 'phone-portrait-outline',
          title: t('launch.storageTitle'),
          message: t('launch.storageMessage'),
        };

  return (
    <Screen backgroundColor={colors.card}>
      {startError ? (
        <EmptyState tone="warning" {...describeFailure()}>
          <Button label={t('common:actions.retry')} onPress={restoreSession} />
          <Button variant="text" label={t('signOut.confirm')} onPress={signOut.run} />
        </EmptyState>
      ) : (
        <View style={styles.progress}>
          <Logo size={96} />
          <ActivityIndicator color={colors.primary} aria-label={t('common:states.loading')} />
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});

export default LaunchScreen;
