import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateRange } from '../../utils/formatDate';
import BottomSheet from '../BottomSheet';
import IconLabel from '../IconLabel';
import DetailHeading from '../projects/DetailHeading';
import DetailLink from '../projects/DetailLink';
import MemberRows from '../projects/MemberRows';

const EventHeading = ({ event }) => {
  const { t } = useTranslation('events');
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
