import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SEVERITIES_DESCENDING } from '../../utils/severity';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import IconButton from '../IconButton';
import PickerSheet from '../PickerSheet';
import SearchField from '../SearchField';

/** Severity chips, and an expandable row for text and category. `onChange` gets changed filters. */
const EvidenceFilters = ({ filters, counts, onChange }) => {
  const { t } = useTranslation('events');
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const handleToggle = () => {
    if (isExpanded) onChange({ searchText: '', category: null });
    setIsExpanded(!isExpanded);
  };

  const categoryOptions = [
    { value: null, label: t('filters.allCategories') },
    ...counts.categories.map(({ name, count }) => ({
      value: name,
      label: name,
      description: t('recordCount', { count }),
    })),
  ];

  return (
    <View>
      <View style={styles.row}>
        <ChipRow role="radiogroup" aria-label={t('filters.severity')} style={styles.chips}>
          {[null, ...SEVERITIES_DESCENDING].map((severity) => (
            <Chip
              key={String(severity)}
              role="radio"
              label={t(`filters.${severity ?? 'all'}`, { count: counts[severity ?? 'total'] })}
              isSelected={filters.severity === severity}
              onPress={() => onChange({ severity })}
            />
          ))}
        </ChipRow>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'search-outline'}
          label={t(isExpanded ? 'filters.hide' : 'filters.show')}
          onPress={handleToggle}
          style={styles.toggle}
        />
      </View>
      {isExpanded && (
        <View style={[styles.row, styles.searchRow]}>
          <SearchField
            autoFocus
            label={t('filters.search')}
            value={filters.searchText}
            onChangeText={(searchText) => onChange({ searchText })}
            style={styles.searchField}
          />
          {counts.categories.length > 0 && (
            <Chip
              icon="pricetag-outline"
              label={filters.category ?? t('filters.category')}
              isSelected={filters.category !== null}
              onPress={() => setIsSheetVisible(true)}
            />
          )}
        </View>
      )}
      <PickerSheet
        isVisible={isSheetVisible}
        title={t('filters.category')}
        options={categoryOptions}
        value={filters.category}
        onChange={(category) => onChange({ category })}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { flexGrow: 1, flexShrink: 1, marginRight: 0 },
  toggle: { marginRight: -spacing.md },
  searchRow: { flexWrap: 'wrap', columnGap: spacing.sm, paddingVertical: spacing.xs },
  searchField: { flexGrow: 1, flexBasis: 150 },
});

export default EvidenceFilters;
