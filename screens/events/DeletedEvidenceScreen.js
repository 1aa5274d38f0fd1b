import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import EvidenceCard from '../../components/events/EvidenceCard';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import usePagedEvidence from '../../hooks/usePagedEvidence';
import { colors, spacing } from '../../theme';

const DeletedEvidenceScreen = ({ navigation, route }) => {
  const { t } = useTranslation('events');
  const insets = useSafeAreaInsets();
  const query = usePagedEvidence(route.params.eventId, { deleted: true });

  const items = query.data?.items;

  return (
    <Screen header={<Header title={t('deleted.title')} onBack={navigation.goBack} />}>
      <CardList
        query={query}
        items={items}
        renderCard={(evidence) => <EvidenceCard evidence={evidence} />}
        onEndReached={query.loadNextPage}
        bottomInset={insets.bottom}
        header={
          items?.length > 0 ? (
            <AppText color={colors.textSecondary} style={styles.hint}>
              {t('deleted.hint')}
            </AppText>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="trash-outline"
            title={t('deleted.emptyTitle')}
            message={t('deleted.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
});

export default DeletedEvidenceScreen;
