import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/formatDate';
import PhotoThumbnail from '../PhotoThumbnail';
import Row from '../Row';
import FindingStatusBadge from './FindingStatusBadge';

/** One record of a finding. `isCurrent` marks the one on screen, which is not a link. */
const FindingRecordRow = ({ record, isCurrent, onPress }) => {
  const { t } = useTranslation('findings');

  return (
    <Row
      label={formatCalendarDate(record.capturedAt)}
      description={isCurrent ? t('chain.shown') : record.eventTitle}
      left={
        <PhotoThumbnail
          photo={record.coverPhoto}
          icon="document-text-outline"
          size={sizes.touchTarget}
        />
      }
      right={<FindingStatusBadge status={record.status} />}
      onPress={isCurrent ? undefined : onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  currentRow: { borderColor: colors.primary },
});

export default FindingRecordRow;
