import { useState } from 'react';

import useMembers from '../../hooks/useMembers';
import Avatar from '../Avatar';
import MultiPickerSheet from '../MultiPickerSheet';
import SelectField from '../SelectField';

/** Chooses `userIds` among the active members, or among those in `candidateIds` when given. */
const MemberField = ({ label, userIds, candidateIds, emptyMessage, onChange, ...fieldProps }) => {
  const members = useMembers();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const isCandidate = ({ status, userId }) =>
    status === 'active' && (candidateIds?.includes(userId) ?? true);
  const selectedMembers = members.filter(({ userId }) => userIds.includes(userId));
  const options = members
    .filter((member) => isCandidate(member) || selectedMembers.includes(member))
    .map(({ userId, name, profileName }) => ({
      value: userId,
      label: name,
      description: profileName,
      left: <Avatar name={name} />,
    }));

  return (
    <>
      <SelectField
        label={label}
        value={selectedMembers.map(({ name }) => name).join(', ')}
        icon="people-outline"
        onPress={() => setIsSheetVisible(true)}
        {...fieldProps}
      />
      <MultiPickerSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        values={userIds}
        emptyMessage={emptyMessage}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default MemberField;
