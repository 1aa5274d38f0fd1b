import { useTranslation } from 'react-i18next';

import useConflict from '../../hooks/useConflict';
import useMembers from '../../hooks/useMembers';
import { colors } from '../../theme';
import { formatCalendarDate } from '../../utils/formatDate';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import FieldChanges from '../evidence/FieldChanges';

/** Compares the server's version of a project or event with the rejected local one. */
const ConflictSheet = ({ record, onClose }) => {
  const { t } = useTranslation('common');
  const members = useMembers();
  const { conflict, errorText, applyLocalVersion, dismissConflict } = useConflict(record.id);

  const formatValue = (fieldName, value) => {
    if (!value?.length) return '';
    if (fieldName === 'status') return t(`status.${value}`);
    if (fieldName.endsWith('Date')) return formatCalendarDate(value);
    if (!Array.isArray(value)) return value;
    return members
      .filter(({ userId }) => value.includes(userId))
      .map(({ name }) => name)
      .join(', ');
  };

  const changes = (conflict?.changedFields ?? []).map((fieldName) => ({
    fieldName,
    label: t(`fields.${fieldName}`),
    before: formatValue(fieldName, record[fieldName]),
    after: formatValue(fieldName, conflict.localData[fieldName]),
  }));

  const resolveConflict = async (resolve) => {
    if (await resolve()) onClose();
  };

  return (
    <BottomSheet
      isVisible
      title={t('sync.conflict')}
      errorText={errorText}
      onClose={onClose}
      actions={
        <>
          <Button
            isCompact
            variant="secondary"
            label={t('evidence:conflict.keepCurrent')}
            onPress={() => resolveConflict(dismissConflict)}
          />
          <Button
            isCompact
            label={t('evidence:conflict.useMine')}
            onPress={() => resolveConflict(applyLocalVersion)}
          />
        </>
      }
    >
      <AppText color={colors.textOnTint}>{t('notice.conflictQuestion')}</AppText>
      <FieldChanges
        isConflict
        changes={changes}
        beforeLabel={t('evidence:conflict.current')}
        afterLabel={t('evidence:conflict.mine')}
      />
    </BottomSheet>
  );
};

export default ConflictSheet;
