import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateRange } from '../../utils/formatDate';
import BottomSheet from '../BottomSheet';
import IconLabel from '../IconLabel';
import DetailHeading from '../projects/DetailHeading';
import DetailLink from '../projects/DetailLink';
import MemberRows from '../projects/MemberRows';

/** `previousEvent` is the `{ id, title }` of the event that this one follows up, if any. */
const EventHeading = ({ event, previousEvent }) => {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const { title, status, siteName, startDate, endDate, assigneeIds } = event;

  return (
    <>
      <DetailHeading title={title} status={status}>
        {siteName ? <IconLabel icon="location-outline" label={siteName} /> : null}
        <IconLabel icon="calendar-outline" label={formatDateRange(startDate, endDate)} />
        {assigneeIds.length > 0 && (
          <DetailLink
            icon="people-outline"
            label={t('detail.assigneeCount', { count: assigneeIds.length })}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
        {previousEvent && (
          <DetailLink
            icon="repeat"
            label={t('findings:followUp.follows')}
            onPress={() => navigation.push('EventDetail', { eventId: previousEvent.id })}
          />
        )}
      </DetailHeading>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('common:fields.assigneeIds')}
        onClose={() => setIsSheetVisible(false)}
      >
        <MemberRows userIds={assigneeIds} />
      </BottomSheet>
    </>
  );
};

export default EventHeading;
