import Avatar from '../Avatar';
import IconCircle from '../IconCircle';

const ICONS = { invited: 'mail-outline', removed: 'person-remove-outline' };

const MemberAvatar = ({ member: { name, status }, size }) =>
  status === 'active' ? (
    <Avatar name={name} size={size} />
  ) : (
    <IconCircle icon={ICONS[status]} tone="neutral" size={size} />
  );

export default MemberAvatar;
