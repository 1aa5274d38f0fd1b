import { useNavigation } from '@react-navigation/native';

import { colors } from '../../theme';
import { formatFindingNumber } from '../../utils/evidenceText';
import { joinDetails } from '../../utils/formatList';
import AppText from '../AppText';
import PhotoCard from '../PhotoCard';
import SeverityBadge from '../SeverityBadge';
import DueLabel from './DueLabel';

/** A finding's `record` in a list; opens it. `footer` replaces the severity and due date. */
const FindingCard = ({ record, footer, style }) => {
  const navigation = useNavigation();

  return (
    <PhotoCard
      photo={record.coverPhoto}
      icon="document-text-outline"
      style={style}
      onPress={() => navigation.navigate('EvidenceDetail', { evidenceId: record.id })}
      footer={
        footer || (
          <>
            <SeverityBadge severity={record.severity} />
            <DueLabel record={record} />
          </>
        )
      }
    >
      <AppText variant="meta" color={colors.textSecondary} numberOfLines={2}>
        {joinDetails([formatFindingNumber(record), record.ownerName ?? record.category])}
      </AppText>
      <AppText variant="title">{record.title}</AppText>
    </PhotoCard>
  );
};

export default FindingCard;
