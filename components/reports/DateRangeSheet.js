import { useTranslation } from 'react-i18next';

import useSyncedOrganization from '../../hooks/useSyncedOrganization';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import DateField from '../DateField';

/** Edits `range`, `{ startDate, endDate }`. Moving one end past the other moves both. */
const DateRangeSheet = ({ range: { startDate, endDate }, onChange, ...sheetProps }) => {
  const { t } = useTranslation('reports');
  const timeZone = useSyncedOrganization().data?.timeZone.replaceAll('_', ' ');

  const changeRange = (changes, changedDate) => {
    const range = { startDate, endDate, ...changes };
    const isReversed = range.startDate && range.endDate && range.endDate < range.startDate;
    onChange(isReversed ? { startDate: changedDate, endDate: changedDate } : range);
  };

  return (
    <BottomSheet
      actions={<Button label={t('common:actions.done')} onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      <DateField
        isClearable
        label={t('filters.startDate')}
        placeholder={t('filters.noStartDate')}
        value={startDate}
        onChange={(date) => changeRange({ startDate: date }, date)}
      />
      <DateField
        isClearable
        label={t('filters.endDate')}
        placeholder={t('filters.noEndDate')}
        hint={timeZone && t('filters.datesHint', { timeZone })}
        value={endDate}
        minimumDate={startDate ?? undefined}
        onChange={(date) => changeRange({ endDate: date }, date)}
      />
    </BottomSheet>
  );
};

export default DateRangeSheet;
