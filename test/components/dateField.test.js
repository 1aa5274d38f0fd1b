import { fireEvent, render, screen } from '@testing-library/react-native';

import DateField from '../../components/DateField';
import AppContext from '../../hooks/AppContext';
import '../../locales';

jest.mock('../../components/Icon', () => () => null);

it('accepts the preselected date of the iOS calendar', () => {
  const onChange = jest.fn();
  render(
    <AppContext value={{ adapters: { DatePicker: () => null } }}>
      <DateField label="Due date" value={null} minimumDate="2026-03-04" onChange={onChange} />
    </AppContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: /^Due date/ }));

  fireEvent.press(screen.getByRole('button', { name: /^Use .*2026/ }));

  expect(onChange).toHaveBeenCalledWith('2026-03-04');
});
