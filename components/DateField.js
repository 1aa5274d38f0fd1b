import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import useAdapters from '../hooks/useAdapters';
import { formatCalendarDate, getCurrentDate } from '../utils/formatDate';
import Button from './Button';
import SelectField from './SelectField';

/** A YYYY-MM-DD date chosen in the system picker. `isClearable` allows `onChange(null)`. */
const DateField = ({ value, minimumDate, isClearable = false, onChange, style, ...fieldProps }) => {
  const { t } = useTranslation('common');
  const { DatePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isValueSelectable = value && (!minimumDate || value >= minimumDate);
  const pickerDate = isValueSelectable ? value : (minimumDate ?? getCurrentDate());

  const handlePress = () => {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  };

  const handleChange = (date) => {
    setIsPickerOpen(false);
    onChange(date);
  };

  return (
    <View style={style}>
      <SelectField
        value={value && formatCalendarDate(value)}
        placeholder={t('field.chooseDate')}
        icon="calendar-outline"
        onPress={handlePress}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      {isPickerOpen && (
        <DatePicker
          value={pickerDate}
          minimumDate={minimumDate}
          onChange={handleChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {/* The iOS calendar reports only changes, so a tap cannot choose the preselected date. */}
      {isPickerOpen && Platform.OS === 'ios' && (
        <Button
          isCompact
          variant="secondary"
          label={t('field.useDate', { date: formatCalendarDate(pickerDate) })}
          onPress={() => handleChange(pickerDate)}
        />
      )}
    </View>
  );
};

export default DateField;
