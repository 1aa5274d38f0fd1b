import { fireEvent, render, screen } from '@testing-library/react-native';

import DatePicker from '../../services/device/DatePicker';
import PdfViewer from '../../services/device/PdfViewer';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-pdf', () => 'Pdf');

describe('DatePicker', () => {
  it('opens on local midnight of the given dates', () => {
    render(<DatePicker value="2027-01-10" minimumDate="2027-01-08" />);

    expect(screen.root.props).toMatchObject({
      value: new Date(2027, 0, 10),
      minimumDate: new Date(2027, 0, 8),
    });
  });

  it('reports the local calendar date of a late evening selection', () => {
    const onChange = jest.fn();
    render(<DatePicker value={null} onChange={onChange} />);

    fireEvent(screen.root, 'valueChange', {}, new Date(2027, 0, 31, 23, 30));

    expect(onChange).toHaveBeenCalledWith('2027-01-31');
  });

  it('keeps its handlers across renders, so that the Android dialog is not reopened', () => {
    render(<DatePicker value={null} onChange={jest.fn()} onDismiss={jest.fn()} />);
    const { onValueChange, onDismiss } = screen.root.props;

    screen.rerender(<DatePicker value={null} onChange={jest.fn()} onDismiss={jest.fn()} />);

    expect(screen.root.props.onValueChange).toBe(onValueChange);
    expect(screen.root.props.onDismiss).toBe(onDismiss);
  });
});

describe('PdfViewer', () => {
  it('displays the file at the URI', () => {
    render(<PdfViewer uri="file:///documents/terms.pdf" />);

    expect(screen.root.props.source).toEqual({ uri: 'file:///documents/terms.pdf' });
  });
});
