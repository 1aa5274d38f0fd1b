import { useState } from 'react';

import useMembers from '../../hooks/useMembers';
import MultiPickerSheet from '../MultiPickerSheet';
import SelectField from '../SelectField';
import { createMemberOptions } from './createMemberOptions';

/** Chooses `userIds` among the active members, or among those in `candidateIds` when given. */
const MemberField = ({ label, userIds, candidateIds, emptyMessage, onChange, ...fieldProps }) => {
  const members = useMembers();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const selectedMembers = members.filter(({ userId }) => userIds.includes(userId));
  const options = createMemberOptions(members, { candidateIds, selectedIds: userIds });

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
