import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import DiscardItemSheet from '../../components/menu/DiscardItemSheet';
import MoveEvidenceSheet from '../../components/menu/MoveEvidenceSheet';
import ShareEvidenceSheet from '../../components/menu/ShareEvidenceSheet';
import SyncSummaryRow from '../../components/menu/SyncSummaryRow';
import UnsentItemCard from '../../components/menu/UnsentItemCard';
import OfflineBanner from '../../components/OfflineBanner';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import useSyncNow from '../../hooks/useSyncNow';
import useSyncStatus from '../../hooks/useSyncStatus';
import useUnsentItems from '../../hooks/useUnsentItems';
import { colors, spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';
import { formatShortDateTime } from '../../utils/formatDate';

const SHEETS_BY_REMEDY = {
  move: MoveEvidenceSheet,
  share: ShareEvidenceSheet,
  discard: DiscardItemSheet,
};

const SyncStatusScreen = ({ navigation }) => {
  const { t } = useTranslation('menu');
  const { isOnline, errorCode, errorCount, lastSyncedAt } = useSyncStatus();
  const { query, openForm, retryItem, retryAll } = useUnsentItems();
  const manualSync = useSyncNow();
  const [selection, setSelection] = useState(null);
  const RemedySheet = SHEETS_BY_REMEDY[selection?.remedy];

  const handleRemedy = (remedy, item) => {
    if (remedy in SHEETS_BY_REMEDY) setSelection({ remedy, item });
    else if (remedy === 'retry') retryItem(item);
    else openForm(item);
  };

  const listHeader = (
    <View style={styles.listHeader}>
      <RowGroup>
        <SyncSummaryRow accessible />
      </RowGroup>
      <AppText variant="label" role="heading" color={colors.textOnTint}>
        {t('sync.listTitle')}
      </AppText>
    </View>
  );

  const emptyState = (
    <EmptyState
      icon="cloud-done-outline"
      tone="success"
      title={t('sync.summary.synced')}
      message={lastSyncedAt && t('sync.lastSynced', { time: formatShortDateTime(lastSyncedAt) })}
    />
  );

  return (
    <Screen
      header={<Header title={t('sync.title')} onBack={navigation.goBack} />}
      actions={
        <>
          {errorCount > 0 && (
            <Button variant="secondary" label={t('sync.retryAll')} onPress={retryAll} />
          )}
          <Button
            icon="sync-outline"
            label={t('sync.syncNow')}
            isLoading={manualSync.isRunning}
            onPress={manualSync.run}
          />
        </>
      }
    >
      <OfflineBanner />
      {isOnline && errorCode && (
        <Banner isFullWidth tone="warning" message={getErrorText(errorCode)} />
      )}
      <CardList
        query={query}
        items={query.data}
        keyExtractor={({ entity, id }) => `${entity}:${id}`}
        renderCard={(item) => <UnsentItemCard item={item} onRemedy={handleRemedy} />}
        header={query.data?.length > 0 ? listHeader : null}
        emptyState={emptyState}
      />
      {RemedySheet && <RemedySheet item={selection.item} onClose={() => setSelection(null)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  listHeader: { gap: spacing.gutter, padding: spacing.gutter, paddingBottom: 0 },
});

export default SyncStatusScreen;
