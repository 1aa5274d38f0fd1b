import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import usePagedEvidence from '../../hooks/usePagedEvidence';
import { spacing } from '../../theme';
import Button from '../Button';
import CardList from '../CardList';
import EmptyState from '../EmptyState';
import DraftCard from './DraftCard';
import EvidenceCard from './EvidenceCard';
import EvidenceFilters from './EvidenceFilters';

const NO_FILTERS = { searchText: '', severity: null, category: null };

/** The drafts and the filtered, paged records of an event, below `header`. */
const EvidenceList = ({ eventId, counts, drafts, canCreate, header, bottomInset }) => {
  const { t } = useTranslation('events');
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = usePagedEvidence(eventId, filters);

  const isFiltered = Object.values(filters).some(Boolean);

  const renderEmptyList = () => {
    if (isFiltered) {
      return (
        <EmptyState icon="search-outline" title={t('noMatch.title')} message={t('noMatch.message')}>
          <Button
            isCompact
            variant="tonal"
            label={t('filters.clear')}
            onPress={() => setFilters(NO_FILTERS)}
          />
        </EmptyState>
      );
    }
    if (counts.total > 0 || drafts.length > 0) return null;
    return (
      <EmptyState
        icon="camera-outline"
        title={t('empty.title')}
        message={t(canCreate ? 'empty.creatorMessage' : 'empty.readerMessage')}
      />
    );
  };

  return (
    <CardList
      query={query}
      items={query.data?.items}
      renderCard={(evidence) => <EvidenceCard evidence={evidence} />}
      emptyState={renderEmptyList()}
      onEndReached={query.loadNextPage}
      bottomInset={bottomInset}
      header={
        <>
          {header}
          <View style={styles.controls}>
            {counts.total > 0 && (
              <EvidenceFilters
                filters={filters}
                counts={counts}
                onChange={(changes) => setFilters({ ...filters, ...changes })}
              />
            )}
            {!isFiltered &&
              drafts.map((draft) => (
                <View key={draft.id} style={styles.draft}>
                  <DraftCard draft={draft} />
                </View>
              ))}
          </View>
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.md / 2, paddingHorizontal: spacing.gutter },
  draft: { paddingVertical: spacing.md / 2 },
});

export default EvidenceList;
