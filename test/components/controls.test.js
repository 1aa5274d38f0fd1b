import { fireEvent, render, screen } from '@testing-library/react-native';

import ActionSheet from '../../components/ActionSheet';
import Button from '../../components/Button';
import MultiPickerSheet from '../../components/MultiPickerSheet';
import SyncBadge from '../../components/SyncBadge';
import TextField from '../../components/TextField';
import '../../locales';

jest.mock('../../components/Icon', () => () => null);

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('Button', () => {
  it('is disabled and says why when it has a reason', () => {
    render(<Button label="Export" disabledReason="Needs a connection" />);

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeVisible();
  });

  it('ignores a press while loading', () => {
    const onPress = jest.fn();
    render(<Button label="Save" isLoading onPress={onPress} />);

    pressButton('Save');

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  it('hides the counter far from the limit', () => {
    render(<TextField label="Title" value="Wall" characterLimit={10} />);

    expect(screen.queryByText('4 / 10')).toBeNull();
  });

  it('does not count surrounding whitespace, which is never saved', () => {
    render(<TextField label="Title" value=" Wall crack " characterLimit={10} />);

    expect(screen.getByText('10 / 10')).toBeVisible();
  });

  it('counts characters, not UTF-16 units, past the limit', () => {
    render(<TextField label="Title" value="Crack 🧱🧱🧱🧱🧱" characterLimit={10} />);

    expect(screen.getByText('11 / 10')).toBeVisible();
  });

  it('reveals a password on request', () => {
    render(<TextField label="Password" value="secret" isPassword />);

    pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('ActionSheet', () => {
  const renderSheet = (onPress) => {
    const confirmation = { title: 'Delete it?', message: 'It is removed.', confirmLabel: 'Yes' };
    const actions = [{ label: 'Delete', confirmation, onPress }];
    render(<ActionSheet isVisible title="Record" actions={actions} onClose={() => {}} />);
  };

  it('runs an action after its confirmation', () => {
    const onPress = jest.fn();
    renderSheet(onPress);

    pressButton('Delete');
    pressButton('Yes');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('does not run a cancelled action', () => {
    const onPress = jest.fn();
    renderSheet(onPress);

    pressButton('Delete');
    pressButton('Cancel');

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('MultiPickerSheet', () => {
  it('keeps the selected values that a search hides', () => {
    const options = [...'abcdefghij'].map((value) => ({ value, label: `Zone ${value}` }));
    const onChange = jest.fn();
    render(<MultiPickerSheet isVisible options={options} values={['a']} onChange={onChange} />);

    fireEvent.changeText(screen.getByLabelText('Search'), 'j');
    fireEvent.press(screen.getByRole('checkbox'));

    expect(onChange).toHaveBeenCalledWith(['a', 'j']);
  });
});

describe('SyncBadge', () => {
  it.each([
    ['Synced', { syncState: 'synced', photoCount: 3, uploadedPhotoCount: 3 }],
    ['Waiting to send', { syncState: 'pending', version: 0, photoCount: 3, uploadedPhotoCount: 0 }],
    ['Waiting to send', { syncState: 'pending', version: 2, photoCount: 3, uploadedPhotoCount: 3 }],
    ['1 of 3 photos', { syncState: 'pending', version: 1, photoCount: 3, uploadedPhotoCount: 1 }],
    ['Edited elsewhere', { syncState: 'synced', hasConflict: true }],
    ['Not sent', { syncState: 'error', hasConflict: true }],
  ])('reads "%s" for %j', (expectedText, props) => {
    render(<SyncBadge {...props} />);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
