import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { formatFindingNumber } from '../../utils/evidenceText';
import { formatShortDateTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatList';
import AppText from '../AppText';
import FindingStatusBadge from '../findings/FindingStatusBadge';
import PhotoCard from '../PhotoCard';
import SeverityBadge from '../SeverityBadge';
import SyncBadge from '../SyncBadge';

/** A record in a list; opens its detail screen. `trailing` replaces the sync badge. */
const EvidenceCard = ({ evidence, trailing, style }) => {
  const navigation = useNavigation();

  const { id, findingStatus, category, capturedAt } = evidence;

  return (
    <PhotoCard
      photo={evidence.coverPhoto ?? null}
      icon="document-text-outline"
      style={style}
      onPress={() => navigation.navigate('EvidenceDetail', { evidenceId: id })}
      footer={
        <>
          <View style={styles.badges}>
            <SeverityBadge severity={evidence.severity} />
            {findingStatus && findingStatus !== 'open' && (
              <FindingStatusBadge status={findingStatus} />
            )}
          </View>
          {trailing ?? <SyncBadge {...evidence} />}
        </>
      }
    >
      <AppText variant="meta" color={colors.textSecondary} numberOfLines={2}>
        {joinDetails([
          formatFindingNumber(evidence),
          category,
          capturedAt && formatShortDateTime(capturedAt),
        ])}
      </AppText>
      <AppText variant="title">{evidence.title}</AppText>
    </PhotoCard>
  );
};

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});

export default EvidenceCard;
