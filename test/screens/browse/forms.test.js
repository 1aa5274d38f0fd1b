import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';

import { RecordError } from '../../../services/records/RecordError';
import { enterText, pressButton } from '../../support/controls';
import { navigateTo } from '../../support/renderApp';
import { setUpBrowseScenario } from '../../support/setUpBrowseScenario';

const scenario = setUpBrowseScenario();

const DatePicker = ({ onChange }) => <TextInput aria-label="Date picker" onChangeText={onChange} />;

const selectDate = async (fieldName, date) => {
  await pressButton(fieldName);
  await enterText('Date picker', date);
};

const selectMember = async (fieldName, memberName) => {
  await pressButton(fieldName);
  fireEvent.press(await screen.findByRole('checkbox', { name: memberName }));
  await pressButton('Done');
};

const expectServerRow = (entity, fields) =>
  waitFor(() => expect(scenario.listRows(entity)).toContainEqual(expect.objectContaining(fields)));

describe('Project form', () => {
  beforeEach(async () => {
    await scenario.renderApp({ user: scenario.administrator });
    await pressButton('New project');
  });

  it('creates a project with its creator and the chosen members', async () => {
    await enterText('Project name', ' Ward 7 Roads ');
    await selectMember(/^Members/, /Dana Reyes/);

    await pressButton('Create project');

    await screen.findByText('No events yet');
    await expectServerRow('project', {
      name: 'Ward 7 Roads',
      memberIds: expect.arrayContaining([scenario.administrator.id, scenario.agent.id]),
    });
  });

  it('requires a name', async () => {
    await enterText('Project name', '   ');

    await pressButton('Create project');

    expect(await screen.findByText('Fill this in.')).toBeVisible();
  });

  it('asks before discarding typed text', async () => {
    await enterText('Project name', 'Ward 7');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Ward 7');
  });
});

describe('Event form', () => {
  const getLaunchOptions = () => ({ user: scenario.administrator, adapters: { DatePicker } });

  it('creates an event with its dates and assignees', async () => {
    await scenario.renderApp(getLaunchOptions());
    await navigateTo('EventForm', { projectId: scenario.projectId });
    await enterText('Event title', 'Roof inspection');
    await selectDate(/^Start date/, '2027-02-01');
    await selectMember(/^Assigned agents/, /Dana Reyes/);

    await pressButton('Create event');

    await screen.findByText('No evidence yet');
    await expectServerRow('event', {
      title: 'Roof inspection',
      startDate: '2027-02-01',
      assigneeIds: [scenario.agent.id],
    });
  });

  it('refuses an end date before the start date', async () => {
    await scenario.openRoute('EventForm', getLaunchOptions());
    await selectDate(/^End date/, '2026-01-07');

    await pressButton('Save');

    expect(await screen.findByText('Choose a date on or after the start date.')).toBeVisible();
  });

  it('clears the end date error when the start date changes', async () => {
    await scenario.openRoute('EventForm', getLaunchOptions());
    await selectDate(/^End date/, '2026-01-07');
    await pressButton('Save');
    await screen.findByText('Choose a date on or after the start date.');

    await selectDate(/^Start date/, '2026-01-05');

    expect(screen.queryByText('Choose a date on or after the start date.')).toBeNull();
  });
});

describe('Event conflict', () => {
  beforeEach(async () => {
    await scenario.openRoute('EventDetail', { user: scenario.administrator });
    await pressButton('More actions');
    await pressButton('Edit event');
    await enterText('Event title', 'My title');
    scenario.updateRow('event', scenario.eventId, { title: 'Their title' });
    await scenario.sync();
    await pressButton('Save');
    await pressButton('Review');
  });

  it('compares the edit with a change made while the form was open', async () => {
    expect(await screen.findByLabelText('Current version: Their title')).toBeVisible();
    expect(screen.getByLabelText('Your version: My title')).toBeVisible();
  });

  it('sends the local version on request', async () => {
    await pressButton('Use my version');

    await expectServerRow('event', { title: 'My title' });
  });

  it('shows a failed resolution inside the sheet, which would cover a toast', async () => {
    const { conflicts } = scenario.getState().workspace;
    jest
      .spyOn(conflicts, 'applyLocalVersion')
      .mockRejectedValue(new RecordError('not_found', 'event does not exist'));

    await pressButton('Use my version');

    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(await sheet.findByRole('alert')).toHaveTextContent(/This no longer exists/);
  });
});
