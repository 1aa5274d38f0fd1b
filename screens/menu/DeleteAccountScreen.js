import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import FormScrollView from '../../components/FormScrollView';
import Header from '../../components/Header';
import OfflineBanner from '../../components/OfflineBanner';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import useAsyncAction from '../../hooks/useAsyncAction';
import useSessionStore from '../../hooks/useSessionStore';
import useSyncStatus from '../../hooks/useSyncStatus';
import { colors } from '../../theme';
import { showToast } from '../../utils/toast';

const CONSEQUENCES = [
  { key: 'credentials', icon: 'key-outline' },
  { key: 'memberships', icon: 'people-outline' },
  { key: 'evidence', icon: 'images-outline' },
];

const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation('menu');
  const { unsentCount } = useSyncStatus();
  const email = useSessionStore((state) => state.email);
  const deletion = useAsyncAction(useSessionStore((state) => state.deleteAccount));
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentWarning = unsentCount > 0 && t('deleteAccount.unsent', { count: unsentCount });

  const handleConfirmDeletion = async () => {
    if (await deletion.run()) {
      showToast(t('deleteAccount.done'));
    }
  };

  const handleCancel = () => {
    deletion.reset();
    setIsConfirming(false);
  };

  return (
    <Screen
      header={<Header title={t('deleteAccount.title')} onBack={navigation.goBack} />}
      actions={
        <Button
          variant="danger"
          label={t('deleteAccount.start')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <OfflineBanner message={t('needsConnection')} />
      <FormScrollView>
        <AppText variant="bodyLarge" color={colors.textOnTint}>
          {t('deleteAccount.introduction', { email })}
        </AppText>
        {unsentWarning && (
          <Banner
            tone="warning"
            message={unsentWarning}
            actionLabel={t('account:signOut.review')}
            onAction={() => navigation.navigate('SyncStatus')}
          />
        )}
        <RowGroup>
          {CONSEQUENCES.map(({ key, icon }) => (
            <Row
              key={key}
              accessible
              icon={icon}
              label={t(`deleteAccount.${key}.label`)}
              description={t(`deleteAccount.${key}.description`)}
            />
          ))}
        </RowGroup>
      </FormScrollView>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('deleteAccount.confirmTitle')}
        message={t('deleteAccount.confirmMessage')}
        confirmLabel={t('deleteAccount.confirm')}
        isLoading={deletion.isRunning}
        error={deletion.errorText}
        onConfirm={handleConfirmDeletion}
        onClose={handleCancel}
      >
        {unsentWarning && <Banner tone="warning" message={unsentWarning} />}
      </ConfirmSheet>
    </Screen>
  );
};

export default DeleteAccountScreen;
