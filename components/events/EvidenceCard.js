import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../theme';
import { formatShortDateTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatList';
import AppText from '../AppText';
import PhotoCard from '../PhotoCard';
import SeverityBadge from '../SeverityBadge';
import SyncBadge from '../SyncBadge';

/** A record in a list; opens its detail screen. `trailing` replaces the sync badge. */
const EvidenceCard = ({ evidence, trailing, style }) => {
  const { t } = useTranslation('events');
  const navigation = useNavigation();

  const { id, recordNumber, category, capturedAt } = evidence;

  return (
    <PhotoCard
      photo={evidence.coverPhoto ?? null}
      icon="document-text-outline"
      style={style}
      onPress={() => navigation.navigate('EvidenceDetail', { evidenceId: id })}
      footer={
        <>
          <View>
            <SeverityBadge severity={evidence.severity} />
          </View>
          {trailing ?? <SyncBadge {...evidence} />}
        </>
      }
    >
      <AppText variant="meta" color={colors.textSecondary} numberOfLines={2}>
        {joinDetails([
          recordNumber ? t('record.number', { number: recordNumber }) : t('record.new'),
          category,
          capturedAt && formatShortDateTime(capturedAt),
        ])}
      </AppText>
      <AppText variant="title" numberOfLines={2}>
        {evidence.title}
      </AppText>
    </PhotoCard>
  );
};

export default EvidenceCard;
