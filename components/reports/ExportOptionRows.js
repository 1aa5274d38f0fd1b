import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { severityStyles, sizes } from '../../theme';
import { formatFilters } from '../../utils/reports';
import { SEVERITIES_DESCENDING } from '../../utils/severity';
import IconCircle from '../IconCircle';
import MultiPickerSheet from '../MultiPickerSheet';
import PickerSheet from '../PickerSheet';
import Row from '../Row';
import RowGroup from '../RowGroup';
import DateRangeSheet from './DateRangeSheet';
import SummarySheet from './SummarySheet';

const PHOTO_QUALITIES = ['email', 'print'];

/** The filters, photo quality and summary of a report. `counts` are those of the whole event. */
const ExportOptionRows = ({ options, counts, onChange }) => {
  const { t } = useTranslation('reports');
  const [openSheetName, setOpenSheetName] = useState(null);
  const { filters, photoQuality, summary } = options;

  const filterTexts = formatFilters(filters);
  const valuesByName = {
    dates: filterTexts.dates || t('filters.allDates'),
    categories: filterTexts.categories || t('filters.all'),
    severities: filterTexts.severities || t('filters.all'),
    photoQuality: t(`photoQualities.${photoQuality}.label`),
    summary: t(summary.trim() ? 'summary.added' : 'summary.none'),
  };

  const changeFilters = (changes) => onChange({ filters: { ...filters, ...changes } });

  const createFilterOption = (value, label, count) => ({
    value,
    label,
    description: t('recordCount', { count }),
  });

  const getSheetProps = (name) => ({
    isVisible: openSheetName === name,
    title: t(`options.${name}`),
    onClose: () => setOpenSheetName(null),
  });

  return (
    <>
      <RowGroup title={t('export.include')}>
        {Object.entries(valuesByName).map(([name, value]) => (
          <Row
            key={name}
            label={t(`options.${name}`)}
            value={value}
            onPress={() => setOpenSheetName(name)}
            style={styles.row}
          />
        ))}
      </RowGroup>
      <DateRangeSheet {...getSheetProps('dates')} range={filters} onChange={changeFilters} />
      <MultiPickerSheet
        {...getSheetProps('categories')}
        options={counts.categories.map(({ name, count }) => createFilterOption(name, name, count))}
        values={filters.categories}
        emptyMessage={t('filters.noCategories')}
        onChange={(categories) => changeFilters({ categories })}
      />
      <MultiPickerSheet
        {...getSheetProps('severities')}
        options={SEVERITIES_DESCENDING.map((severity) => ({
          ...createFilterOption(severity, t(`common:severity.${severity}`), counts[severity]),
          left: <IconCircle {...severityStyles[severity]} />,
        }))}
        values={filters.severities}
        onChange={(severities) => changeFilters({ severities })}
      />
      <PickerSheet
        {...getSheetProps('photoQuality')}
        options={PHOTO_QUALITIES.map((value) => ({
          value,
          label: t(`photoQualities.${value}.label`),
          description: t(`photoQualities.${value}.description`),
        }))}
        value={photoQuality}
        onChange={(value) => onChange({ photoQuality: value })}
      />
      <SummarySheet
        {...getSheetProps('summary')}
        value={summary}
        onChangeText={(text) => onChange({ summary: text })}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});

export default ExportOptionRows;
