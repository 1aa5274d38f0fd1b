import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import ErrorState from '../../components/ErrorState';
import FormScrollView from '../../components/FormScrollView';
import Header from '../../components/Header';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SkeletonList from '../../components/SkeletonList';
import useDeviceSessions from '../../hooks/useDeviceSessions';
import { formatShortDateTime } from '../../utils/formatDate';
import { showToast } from '../../utils/toast';

const DevicesScreen = ({ navigation }) => {
  const { t } = useTranslation('menu');
  const { sessions, revocation } = useDeviceSessions();
  const [selectedSession, setSelectedSession] = useState(null);

  const closeSheet = () => {
    revocation.reset();
    setSelectedSession(null);
  };

  const handleRevoke = async () => {
    if (await revocation.run(selectedSession.id)) {
      showToast(t('devices.revoked', { name: selectedSession.deviceName }));
      closeSheet();
    }
  };

  const renderSession = (session) => (
    <Row
      key={session.id}
      icon="phone-portrait-outline"
      label={session.deviceName}
      description={t('devices.lastUsed', { time: formatShortDateTime(session.lastUsedAt) })}
      right={
        session.isCurrent ? (
          <Badge tone="success" label={t('devices.current')} />
        ) : (
          <Button
            isCompact
            variant="dangerText"
            label={t('account:signOut.confirm')}
            aria-label={t('devices.revoke', { name: session.deviceName })}
            onPress={() => setSelectedSession(session)}
          />
        )
      }
    />
  );

  const renderContent = () => {
    if (sessions.isLoading) return <SkeletonList rowCount={2} hasThumbnail={false} />;
    if (!sessions.data)
      return <ErrorState message={sessions.errorText} onRetry={sessions.reload} />;
    return (
      <FormScrollView
        refreshControl={
          <RefreshControl refreshing={sessions.isRefreshing} onRefresh={sessions.reload} />
        }
      >
        {sessions.error && (
          <Banner
            tone="warning"
            title={t('devices.outdated')}
            message={sessions.errorText}
            actionLabel={t('common:actions.retry')}
            onAction={sessions.reload}
          />
        )}
        <RowGroup footer={t('devices.footer')}>{sessions.data.map(renderSession)}</RowGroup>
      </FormScrollView>
    );
  };

  return (
    <Screen header={<Header title={t('devices.title')} onBack={navigation.goBack} />}>
      {renderContent()}
      <ConfirmSheet
        isDestructive
        isVisible={selectedSession !== null}
        title={t('devices.revokeTitle', { name: selectedSession?.deviceName })}
        message={t('devices.revokeMessage')}
        confirmLabel={t('devices.revokeConfirm')}
        isLoading={revocation.isRunning}
        error={revocation.errorText}
        onConfirm={handleRevoke}
        onClose={closeSheet}
      />
    </Screen>
  );
};

export default DevicesScreen;
