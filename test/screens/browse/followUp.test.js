import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, selectTab } from '../../support/controls';
import { navigateTo } from '../../support/renderApp';
import { setUpBrowseScenario } from '../../support/setUpBrowseScenario';

const scenario = setUpBrowseScenario();

const createFollowUp = (fields) =>
  scenario.createRow('event', {
    projectId: scenario.projectId,
    previousEventId: scenario.eventId,
    title: 'Second visit',
    ...fields,
  });

const closeEvent = () => scenario.updateRow('event', scenario.eventId, { status: 'closed' });

const openAsAgent = async (routeName, params) => {
  await scenario.renderApp({ user: scenario.agent });
  await navigateTo(routeName, params);
};

describe('starting a follow-up', () => {
  beforeEach(() => {
    scenario.createEvidence({ title: 'Blocked gully' });
    closeEvent();
  });

  it('leads a manager from a closed event to the checklist', async () => {
    await scenario.openRoute('EventDetail', { user: scenario.administrator });

    await pressButton('Start follow-up');
    await screen.findByDisplayValue('Follow-up: Retaining wall survey');
    await pressButton('Start follow-up');

    expect(await screen.findByText('0 of 1 re-inspected')).toBeOnTheScreen();
  });

  it('is not offered to a field agent', async () => {
    await scenario.openRoute('EventDetail', { user: scenario.agent });

    expect(await screen.findByText('1 finding is still open')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start follow-up' })).toBeNull();
  });
});

describe('the checklist', () => {
  it('offers no re-inspection once the follow-up is closed', async () => {
    scenario.createEvidence({ title: 'Blocked gully' });

    await openAsAgent('EventDetail', { eventId: createFollowUp({ status: 'closed' }).id });

    expect(await screen.findByText('Blocked gully')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Re-inspect Blocked gully' })).toBeNull();
  });

  it('says when nothing is left to re-inspect', async () => {
    await openAsAgent('EventDetail', { eventId: createFollowUp().id });

    expect(await screen.findByText('Nothing to re-inspect')).toBeOnTheScreen();
  });
});

describe('evidence detail', () => {
  it('leads from a record to its re-inspection, under the original number', async () => {
    const first = scenario.createEvidence({ title: 'Blocked gully' });
    scenario.createEvidence({
      eventId: createFollowUp().id,
      previousEvidenceId: first.id,
      title: 'Gully cleared',
      status: 'verified',
    });
    await openAsAgent('EvidenceDetail', { evidenceId: first.id });

    await pressButton(/Second visit/);

    expect(await screen.findByRole('heading', { name: '1. Gully cleared' })).toBeOnTheScreen();
  });
});

describe("a project's findings", () => {
  it('narrows the open findings to the overdue ones', async () => {
    scenario.createEvidence({ title: 'Blocked gully', dueDate: '2020-01-20' });
    scenario.createEvidence({ title: 'Loose handrail' });
    await scenario.openRoute('ProjectDetail', { user: scenario.agent });
    await selectTab('Findings');
    await screen.findByText('Loose handrail');

    fireEvent.press(screen.getByRole('radio', { name: 'Overdue 1' }));

    await waitFor(() => expect(screen.queryByText('Loose handrail')).toBeNull());
    expect(screen.getByText(/days overdue$/)).toBeOnTheScreen();
  });
});
