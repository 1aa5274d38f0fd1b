import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import { formatDateRange } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatList';
import AppText from '../AppText';
import IconLabel from '../IconLabel';
import PhotoCard from '../PhotoCard';
import CountSummary from '../projects/CountSummary';
import TitleRow from '../projects/TitleRow';
import SyncBadge from '../SyncBadge';

const EventCard = ({ event, onPress }) => {
  const { t } = useTranslation('events');

  const isSynced = event.syncState === 'synced' && !event.hasConflict;

  return (
    <PhotoCard
      photo={event.coverPhoto}
      icon="calendar-outline"
      onPress={onPress}
      footer={
        <>
          <CountSummary
            text={t('recordCount', { count: event.evidenceCount })}
            highSeverityCount={event.highSeverityCount}
          />
          {!isSynced && <SyncBadge syncState={event.syncState} hasConflict={event.hasConflict} />}
          {isSynced && event.isAssigned && event.status === 'open' && (
            <IconLabel variant="metaStrong" color={colors.primary} label={t('assignedToYou')} />
          )}
        </>
      }
    >
      <TitleRow title={event.title} status={event.status} />
      <AppText color={colors.textSecondary} numberOfLines={2}>
        {joinDetails([formatDateRange(event.startDate, event.endDate), event.siteName])}
      </AppText>
    </PhotoCard>
  );
};

export default EventCard;
