import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, enterText } from '../../support/controls';
import { setUpCaptureScenario } from '../../support/setUpCaptureScenario';

const scenario = setUpCaptureScenario();

const selectOption = async (name) => {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
};

describe('saving', () => {
  it('queues a record with the entered fields', async () => {
    scenario.renderEditor({ category: 'Drainage' });
    await enterText('Title', 'Blocked gully');
    await enterText('Description', 'Full of silt');
    await selectOption('High');

    expect(await scenario.saveRecord()).toMatchObject({
      title: 'Blocked gully',
      description: 'Full of silt',
      category: 'Drainage',
      severity: 'high',
      syncState: 'pending',
    });
  });

  it('takes a blank title from the description', async () => {
    scenario.renderEditor();
    await enterText('Description', 'loose handrail. Two bolts are missing.');

    expect((await scenario.saveRecord()).title).toBe('Loose handrail');
  });

  it('refuses a record with no photo and no text', async () => {
    scenario.renderEditor();

    await pressButton('Save');

    expect(await screen.findByText('Add a photo, a title or a description first.')).toBeVisible();
    expect(await scenario.listRecords()).toEqual([]);
  });

  it('keeps only the category for the next record', async () => {
    scenario.renderEditor({ category: 'Drainage' });
    await enterText('Title', 'Blocked gully');
    await selectOption('High');

    await pressButton('Save and next');

    expect(await screen.findByRole('radio', { name: 'High', checked: false })).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Drainage' })).toBeChecked();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('keeps the text and says so when the database write fails', async () => {
    scenario.renderEditor();
    await enterText('Title', 'Blocked gully');
    scenario.adapters.sqlite.setDiskFull(true);

    await pressButton('Save');

    expect(await screen.findByText(/couldn’t store the record/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Blocked gully');
    expect(scenario.adapters.haptics.playSuccess).not.toHaveBeenCalled();
    expect(await scenario.listRecords()).toEqual([]);
    expect(scenario.takeReportedErrors()).toHaveLength(1);
  });
});

describe('drafts', () => {
  it('stores text that was typed while the disk was full with the next keystroke', async () => {
    scenario.renderEditor();
    await screen.findByLabelText('Title');
    scenario.adapters.sqlite.setDiskFull(true);
    await enterText('Title', 'Blocked gully');
    await screen.findByText(/couldn’t store your draft/);
    scenario.adapters.sqlite.setDiskFull(false);

    await enterText('Description', 'F');

    const [{ fields }] = await scenario.listDrafts();
    expect(fields).toMatchObject({ title: 'Blocked gully', description: 'F' });
    expect(scenario.takeReportedErrors()).toHaveLength(1);
  });

  it.each([
    ['Keep draft', 1],
    ['Discard', 0],
  ])('after closing with "%s", %i drafts remain', async (choice, expectedDraftCount) => {
    scenario.renderEditor();
    await enterText('Title', 'Blocked gully');

    await pressButton('Close');
    await pressButton(choice);

    await screen.findByText('Origin screen');
    expect(await scenario.listDrafts()).toHaveLength(expectedDraftCount);
  });

  it('closes without a question when nothing was entered', async () => {
    scenario.renderEditor();
    await screen.findByLabelText('Title');

    await pressButton('Close');

    expect(await screen.findByText('Origin screen')).toBeVisible();
  });
});

describe('a closed event', () => {
  const closeEvent = async () => {
    scenario.updateServerRow('event', scenario.eventId, { status: 'closed' });
    await act(() => scenario.device.syncOnce());
  };

  it('opens no form', async () => {
    await closeEvent();

    scenario.renderEditor();

    expect(await screen.findByText(/This event is closed/)).toBeVisible();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('leaves work in progress open for saving', async () => {
    scenario.renderEditor();
    await enterText('Title', 'Blocked gully');

    await closeEvent();

    await screen.findByText(/This event is closed/);
    expect((await scenario.saveRecord()).title).toBe('Blocked gully');
  });
});
