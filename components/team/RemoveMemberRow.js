import { useTranslation } from 'react-i18next';

import useSession from '../../hooks/useSession';
import { formatDateTime } from '../../utils/formatDate';
import Banner from '../Banner';
import DestructiveRow from './DestructiveRow';

/** Removes an active member after showing their last sync, or revokes an invite. */
const RemoveMemberRow = ({ member, ...rowProps }) => {
  const { t } = useTranslation('team');
  const { user } = useSession();
  const { name, status, lastSyncAt, isLastAdministrator } = member;

  const getKeyPrefix = () => {
    if (status === 'invited') return 'revoke';
    return member.userId === user.id ? 'leave' : 'remove';
  };
  const keyPrefix = getKeyPrefix();

  return (
    <DestructiveRow
      icon={status === 'invited' ? 'close-circle-outline' : 'person-remove-outline'}
      label={t(`${keyPrefix}.action`)}
      disabledReason={isLastAdministrator ? t('remove.lastAdministrator') : undefined}
      title={t(`${keyPrefix}.title`, { name })}
      message={t(`${keyPrefix}.message`, { name })}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      {...rowProps}
    >
      {status === 'active' && (
        <Banner
          tone="warning"
          icon="sync-outline"
          title={
            lastSyncAt
              ? t('remove.lastSync', { time: formatDateTime(lastSyncAt) })
              : t('remove.neverSynced')
          }
          message={t(`${keyPrefix}.unsentWarning`)}
        />
      )}
    </DestructiveRow>
  );
};

export default RemoveMemberRow;
