import { useTranslation } from 'react-i18next';

import Badge from '../Badge';

const TONES = { active: 'success', invited: 'info', expired: 'warning', removed: 'neutral' };

const MemberBadge = ({ member }) => {
  const { t } = useTranslation('team');
  const status = member.isInviteExpired ? 'expired' : member.status;

  return <Badge tone={TONES[status]} label={t(`status.${status}`)} />;
};

export default MemberBadge;
