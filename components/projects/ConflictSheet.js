import { useTranslation } from 'react-i18next';

import useConflict from '../../hooks/useConflict';
import useMembers from '../../hooks/useMembers';
import { colors } from '../../theme';
import { formatCalendarDate } from '../../utils/formatDate';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Field from '../Field';

/** Compares the server's version of a project or event with the rejected local one. */
const ConflictSheet = ({ record, onClose }) => {
  const { t } = useTranslation('common');
  const members = useMembers();
  const { conflict, applyLocalVersion, dismissConflict } = useConflict(record.id);

  const formatValue = (fieldName, value) => {
    if (!value?.length) return t('notice.emptyValue');
    if (fieldName === 'status') return t(`status.${value}`);
    if (fieldName.endsWith('Date')) return formatCalendarDate(value);
    if (!Array.isArray(value)) return value;
    return members
      .filter(({ userId }) => value.includes(userId))
      .map(({ name }) => name)
      .join(', ');
  };

  const resolveConflict = async (resolve) => {
    if (await resolve()) onClose();
  };

  return (
    <BottomSheet
      isVisible
      title={t('sync.conflict')}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('notice.keepTheirs')}
            onPress={() => resolveConflict(dismissConflict)}
          />
          <Button label={t('notice.useMine')} onPress={() => resolveConflict(applyLocalVersion)} />
        </>
      }
    >
      <AppText color={colors.textOnTint}>{t('notice.conflictQuestion')}</AppText>
      {conflict?.changedFields.map((fieldName) => (
        <Field key={fieldName} label={t(`fields.${fieldName}`)}>
          <AppText>
            {t('notice.theirs', { value: formatValue(fieldName, record[fieldName]) })}
          </AppText>
          <AppText variant="bodyMedium" color={colors.onPrimaryTint}>
            {t('notice.mine', { value: formatValue(fieldName, conflict.localData[fieldName]) })}
          </AppText>
        </Field>
      ))}
    </BottomSheet>
  );
};

export default ConflictSheet;
