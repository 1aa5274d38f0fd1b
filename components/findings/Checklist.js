import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useChecklist from '../../hooks/useChecklist';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import CardList from '../CardList';
import EmptyState from '../EmptyState';
import ChecklistCard from './ChecklistCard';
import ChecklistProgress from './ChecklistProgress';

/** The findings of a follow-up event, below `header`. `summary` is from getFollowUpSummary. */
const Checklist = ({ eventId, summary, drafts, canCreate, header, bottomInset }) => {
  const { t } = useTranslation('findings');
  const query = useChecklist(eventId);

  const items = query.data?.items;
  const firstDoneId = items?.find((record) => record.eventId === eventId)?.id;

  const renderCard = (record) => (
    <>
      {record.id === firstDoneId && summary.remainingCount > 0 && (
        <AppText variant="label" role="heading" color={colors.textOnTint} style={styles.heading}>
          {t('checklist.doneTitle')}
        </AppText>
      )}
      <ChecklistCard
        record={record}
        eventId={eventId}
        canReinspect={canCreate}
        hasDraft={drafts.some(({ fields }) => fields.previousEvidenceId === record.id)}
      />
    </>
  );

  return (
    <CardList
      query={query}
      items={items}
      renderCard={renderCard}
      onEndReached={query.loadNextPage}
      bottomInset={bottomInset}
      header={
        <>
          {header}
          <ChecklistProgress {...summary} />
        </>
      }
      emptyState={
        <EmptyState
          tone="success"
          icon="checkmark-done"
          title={t('checklist.emptyTitle')}
          message={t('checklist.emptyMessage')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
});

export default Checklist;
