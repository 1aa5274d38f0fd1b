import { fireEvent, render, screen } from '@testing-library/react-native';

import DateField from '../../components/DateField';
import AppContext from '../../hooks/AppContext';
import '../../locales';

jest.mock('../../components/Icon', () => () => null);

it.each([null, '2026-03-01'])('accepts the preselected iOS date in place of %s', (value) => {
  const onChange = jest.fn();
  render(
    <AppContext value={{ adapters: { DatePicker: () => null } }}>
      <DateField label="Due date" value={value} minimumDate="2026-03-04" onChange={onChange} />
    </AppContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: /^Due date/ }));

  fireEvent.press(screen.getByRole('button', { name: /^Use .*2026/ }));

  expect(onChange).toHaveBeenCalledWith('2026-03-04');
});
