import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useOpenFindings from '../../hooks/useOpenFindings';
import { spacing } from '../../theme';
import CardList from '../CardList';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import EmptyState from '../EmptyState';
import FindingCard from './FindingCard';

const FILTER_NAMES = ['open', 'overdue'];

/** A project's open findings, most urgent first, below `header`. */
const OpenFindingList = ({ projectId, counts, header, bottomInset }) => {
  const { t } = useTranslation('findings');
  const [filterName, setFilterName] = useState('open');
  const query = useOpenFindings(projectId, { isOverdueOnly: filterName === 'overdue' });

  const hasOpenFindings = counts?.openCount > 0;
  const emptyKey = hasOpenFindings ? 'noOverdue' : 'empty';

  return (
    <CardList
      query={query}
      items={query.data?.items}
      renderCard={(record) => <FindingCard record={record} />}
      onEndReached={query.loadNextPage}
      bottomInset={bottomInset}
      header={
        <>
          {header}
          {hasOpenFindings && (
            <View style={styles.filters}>
              <ChipRow role="radiogroup" aria-label={t('project.filter')}>
                {FILTER_NAMES.map((name) => (
                  <Chip
                    key={name}
                    role="radio"
                    label={t(`project.${name}`, { count: counts[`${name}Count`] })}
                    isSelected={name === filterName}
                    onPress={() => setFilterName(name)}
                  />
                ))}
              </ChipRow>
            </View>
          )}
        </>
      }
      emptyState={
        <EmptyState
          tone="success"
          icon="checkmark-done"
          title={t(`project.${emptyKey}Title`)}
          message={t(`project.${emptyKey}Message`)}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.md / 2, paddingHorizontal: spacing.gutter },
});

export default OpenFindingList;
