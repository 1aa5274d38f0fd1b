import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';

const parseLocalDate = (date) => (date ? dayjs(date).toDate() : undefined);

/**
 * The system date picker: a dialog on Android and an inline calendar on iOS. Mount it while it is
 * open. Dates are YYYY-MM-DD strings; a null `value` opens on the current date.
 */
const DatePicker = ({ value, minimumDate, onChange, onDismiss }) => (
  <DateTimePicker
    mode="date"
    display={Platform.select({ ios: 'inline', android: 'default' })}
    value={parseLocalDate(value) ?? dayjs().startOf('day').toDate()}
    minimumDate={parseLocalDate(minimumDate)}
    onValueChange={(_event, date) => onChange(dayjs(date).format('YYYY-MM-DD'))}
    onDismiss={onDismiss}
  />
);

export default DatePicker;
