import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

const parseLocalDate = (date) => (date ? dayjs(date).toDate() : undefined);

/**
 * The system date picker: a dialog on Android and an inline calendar on iOS. Mount it while it is
 * open. Dates are YYYY-MM-DD strings; a null `value` opens on the current date.
 */
const DatePicker = ({ value, minimumDate, onChange, onDismiss }) => {
  const callbacksRef = useRef(null);
  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });

  // On Android, a new handler identity reopens the dialog and resets the user's selection.
  const [handlers] = useState(() => ({
    onValueChange: (_event, date) =>
      callbacksRef.current.onChange(dayjs(date).format('YYYY-MM-DD')),
    onDismiss: () => callbacksRef.current.onDismiss?.(),
  }));

  return (
    <DateTimePicker
      mode="date"
      display={Platform.select({ ios: 'inline', android: 'default' })}
      value={parseLocalDate(value) ?? dayjs().startOf('day').toDate()}
      minimumDate={parseLocalDate(minimumDate)}
      {...handlers}
    />
  );
};

export default DatePicker;
