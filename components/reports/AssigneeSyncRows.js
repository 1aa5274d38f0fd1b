import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import { formatRelativeTime } from '../../utils/formatDate';
import Avatar from '../Avatar';
import Icon from '../Icon';
import Row from '../Row';
import RowGroup from '../RowGroup';

const RECENT_SYNC_MINUTES = 60;

const isRecent = (timestamp) =>
  timestamp !== null && dayjs().diff(timestamp, 'minute') < RECENT_SYNC_MINUTES;

/** Each assignee's last sync, since their device may hold records that the server lacks. */
const AssigneeSyncRows = ({ assignees }) => {
  const { t } = useTranslation('reports');

  if (assignees.length === 0) return null;

  return (
    <RowGroup title={t('export.assignees')} footer={t('export.assigneesHint')}>
      {assignees.map(({ userId, displayName, lastSyncAt }) => (
        <Row
          key={userId}
          accessible
          left={<Avatar name={displayName ?? t('unknownMember')} size={32} />}
          label={displayName ?? t('unknownMember')}
          value={lastSyncAt ? formatRelativeTime(lastSyncAt) : t('export.neverSynced')}
          right={
            isRecent(lastSyncAt) ? (
              <Icon name="checkmark-circle" color={colors.success} />
            ) : (
              <Icon name="warning" color={colors.warningSolid} />
            )
          }
        />
      ))}
    </RowGroup>
  );
};

export default AssigneeSyncRows;
