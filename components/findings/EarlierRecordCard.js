import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useLayoutSpace from '../../hooks/useLayoutSpace';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatFindingNumber } from '../../utils/evidenceText';
import { formatShortDate } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatList';
import AppText from '../AppText';
import PhotoThumbnail from '../PhotoThumbnail';

/** What was seen last time, at the top of a re-inspection's editor. */
const EarlierRecordCard = ({ record }) => {
  const { t } = useTranslation('findings');
  const { isVeryNarrow } = useLayoutSpace();

  return (
    <View accessible style={[styles.card, !isVeryNarrow && styles.row]}>
      <PhotoThumbnail
        photo={record.coverPhoto}
        icon="document-text-outline"
        size={sizes.mainAction}
      />
      <View style={[styles.texts, !isVeryNarrow && styles.rowTexts]}>
        <AppText variant="metaStrong" color={colors.textOnTint}>
          {joinDetails([
            formatFindingNumber(record),
            t('reinspection.previous', { date: formatShortDate(record.capturedAt) }),
          ])}
        </AppText>
        <AppText>{record.description || record.title}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  row: { flexDirection: 'row' },
  texts: { gap: 2 },
  rowTexts: { flex: 1 },
});

export default EarlierRecordCard;
