import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Header from '../../components/Header';
import ResourceView from '../../components/menu/ResourceView';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import useDeviceSessions from '../../hooks/useDeviceSessions';
import { sizes, spacing } from '../../theme';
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
      style={styles.row}
      accessory={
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

  const renderSessions = (deviceSessions) => (
    <RowGroup footer={t('devices.footer')}>{deviceSessions.map(renderSession)}</RowGroup>
  );

  return (
    <Screen header={<Header title={t('devices.title')} onBack={navigation.goBack} />}>
      <ResourceView resource={sessions} renderData={renderSessions} />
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

const styles = StyleSheet.create({
  // Rows with and without a button have the same height.
  row: { minHeight: sizes.touchTarget + 2 * spacing.sm, paddingVertical: spacing.sm },
});

export default DevicesScreen;
