import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useMembers from '../../hooks/useMembers';
import useSession from '../../hooks/useSession';
import DateField from '../DateField';
import PickerSheet from '../PickerSheet';
import { createMemberOptions } from '../projects/createMemberOptions';
import SelectField from '../SelectField';

/** A finding's owner, chosen among the project's `memberIds` and the user, and its due date. */
const AssignmentFields = ({ ownerId, dueDate, memberIds, onChange }) => {
  const { t } = useTranslation('findings');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const members = useMembers();
  const { user } = useSession();

  const options = createMemberOptions(members, {
    candidateIds: [...memberIds, user.id],
    selectedIds: ownerId ? [ownerId] : [],
  });
  const ownerName = options.find(({ value }) => value === ownerId)?.label;

  return (
    <>
      <DateField
        isOptional
        isClearable
        label={t('evidence:fields.dueDate')}
        value={dueDate}
        placeholder={t('fields.noDueDate')}
        onChange={(date) => onChange({ dueDate: date })}
      />
      <SelectField
        isOptional
        label={t('evidence:fields.ownerId')}
        value={ownerId && (ownerName ?? t('evidence:unknownUser'))}
        placeholder={t('fields.noOwner')}
        icon="person-outline"
        onPress={() => setIsSheetVisible(true)}
        onClear={() => onChange({ ownerId: null })}
      />
      <PickerSheet
        isVisible={isSheetVisible}
        title={t('evidence:fields.ownerId')}
        options={options}
        value={ownerId}
        onChange={(userId) => onChange({ ownerId: userId })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default AssignmentFields;
