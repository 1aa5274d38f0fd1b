import useMembers from '../../hooks/useMembers';
import Avatar from '../Avatar';
import Row from '../Row';
import SheetRows from '../SheetRows';

/** The members with the given `userIds`, for a BottomSheet. */
const MemberRows = ({ userIds }) => {
  const members = useMembers().filter(({ userId }) => userIds.includes(userId));

  return (
    <SheetRows>
      {members.map(({ id, name, profileName }) => (
        <Row key={id} left={<Avatar name={name} />} label={name} description={profileName} />
      ))}
    </SheetRows>
  );
};

export default MemberRows;
