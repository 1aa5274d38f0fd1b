import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import { formatDateTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatList';
import { formatByteSize, formatCounts, formatFilters } from '../../utils/reports';
import Row from '../Row';
import RowGroup from '../RowGroup';

const ReportFacts = ({ report }) => {
  const { t } = useTranslation('reports');
  const filterTexts = formatFilters(report.filters);
  const sizeText = report.byteSize && formatByteSize(report.byteSize);

  const valuesByLabelKey = {
    'report.event': report.eventTitle,
    'export.format': joinDetails([t(`formats.${report.format}`), sizeText]),
    'export.template': report.templateName,
    'report.contents': t('report.counts', formatCounts(report)),
    'options.dates': filterTexts.dates,
    'options.categories': filterTexts.categories,
    'options.severities': filterTexts.severities,
    'report.author': report.authorName,
    'report.createdAt': formatDateTime(report.createdAt),
  };

  return (
    <RowGroup>
      {Object.entries(valuesByLabelKey)
        .filter(([, value]) => value)
        .map(([labelKey, value]) => (
          <Row key={labelKey} accessible label={t(labelKey)} value={value} style={styles.row} />
        ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});

export default ReportFacts;
