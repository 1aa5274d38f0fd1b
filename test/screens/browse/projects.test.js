import { act, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '../../support/controls';
import { setUpBrowseScenario } from '../../support/setUpBrowseScenario';

const scenario = setUpBrowseScenario();

const queryButton = (name) => screen.queryByRole('button', { name });

describe('Projects', () => {
  it('shows the event count and the high-severity count of a project', async () => {
    scenario.createEvidence({ severity: 'high' });

    await scenario.renderApp({ user: scenario.agent });

    expect(await screen.findByText('1 event · 1 high')).toBeVisible();
  });

  it('finds a project by its client', async () => {
    scenario.createRow('project', { name: 'North Substation', client: 'Régional Grid' });
    await scenario.renderApp({ user: scenario.administrator });
    await screen.findByText('Riverside Depot');

    await enterText('Search projects', ' regional');

    await waitFor(() => expect(screen.queryByText('Riverside Depot')).toBeNull());
    expect(screen.getByText('North Substation')).toBeVisible();
  });

  it('offers no "New project" to a field agent', async () => {
    await scenario.renderApp({ user: scenario.agent });

    await screen.findByText('Riverside Depot');

    expect(queryButton('New project')).toBeNull();
  });

  it('tells a member without projects whom to ask', async () => {
    scenario.updateRow('project', scenario.projectId, { memberIds: [] });

    await scenario.renderApp({ user: scenario.agent });

    expect(await screen.findByText('Ask Morgan Hale to add you to a project.')).toBeVisible();
  });

  it('does not claim that there are no projects when the first download fails', async () => {
    scenario.server.failAll('disconnect', { route: 'POST /sync' });

    await scenario.renderApp({ user: scenario.agent });

    expect(await screen.findByText('Projects aren’t here yet')).toBeVisible();
  });

  it('offers a retry when the local database cannot be read', async () => {
    await scenario.renderApp({ user: scenario.agent });
    await screen.findByText('Riverside Depot');
    const { projects } = scenario.getState().workspace;
    const listProjects = jest
      .spyOn(projects, 'listProjects')
      .mockRejectedValue(new Error('SQLITE_IOERR'));
    await enterText('Search projects', 'depot');
    await screen.findByText('This didn’t load');
    listProjects.mockRestore();
    scenario.adapters.crashReporter.errors.length = 0;

    await pressButton('Try again');

    expect(await screen.findByText('Riverside Depot')).toBeVisible();
  });

  it('counts the records that wait for a connection', async () => {
    await scenario.renderApp({ user: scenario.agent });
    act(() => scenario.disconnect());

    await act(() => scenario.saveEvidence());

    expect(await screen.findByRole('button', { name: '1 to send' })).toBeVisible();
  });

  it('offers an unfinished draft after a relaunch', async () => {
    await scenario.renderApp({ user: scenario.agent });
    const { drafts } = scenario.getState().workspace;
    const { id } = await drafts.openDraft({ eventId: scenario.eventId });
    await act(() => drafts.updateDraft(id, { title: 'Loose handrail' }));

    await scenario.renderApp();

    expect(await screen.findByText('Loose handrail · Retaining wall survey')).toBeVisible();
  });

  it('offers no camera to a viewer', async () => {
    scenario.server.addMember(scenario.orgId, scenario.agent, 'Viewer');
    await scenario.renderApp({ user: scenario.agent });

    await screen.findByText('Continue where you left off');

    expect(queryButton(/Take a photo/)).toBeNull();
  });
});

describe('Project detail', () => {
  it('disables "Add event" with the reason after archiving', async () => {
    await scenario.openRoute('ProjectDetail', { user: scenario.administrator });

    await pressButton('More actions');
    await pressButton('Archive project');
    await pressButton('Archive');

    expect(await screen.findByText(/This project is archived/)).toBeVisible();
    expect(queryButton('Add event')).toBeDisabled();
  });

  it('offers no action to a field agent', async () => {
    await scenario.openRoute('ProjectDetail', { user: scenario.agent });

    await screen.findByRole('tab', { name: 'Events' });

    expect(queryButton(/Add event|More actions/)).toBeNull();
  });

  it('says that the project is unavailable when access ends while it is open', async () => {
    await scenario.openRoute('ProjectDetail', { user: scenario.agent });

    scenario.updateRow('project', scenario.projectId, { memberIds: [] });
    await scenario.sync();

    expect(await screen.findByText('This project isn’t available')).toBeVisible();
  });
});
