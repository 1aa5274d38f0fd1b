import { screen } from '@testing-library/react-native';

import { enterText, pressButton, selectTab } from '../../support/controls';
import { setUpAppScenario } from '../../support/renderApp';
import { TEST_PASSWORD } from '../../support/setUpSessionScenario';

const scenario = setUpAppScenario();

let user;

beforeEach(() => {
  user = scenario.registerUser('ana@example.com', 'Ana Souza');
});

const submitInviteCode = async (code) => {
  await selectTab('Join with a code');
  await enterText('Invite code', code);
  await pressButton('Join organization');
};

it('creates an organization in the time zone of the device', async () => {
  await scenario.renderApp({ user });

  await enterText('Organization name', ' Souza Surveys ');
  await pressButton('Create organization');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(scenario.listRequests('POST /orgs')[0].body).toMatchObject({
    name: 'Souza Surveys',
    timeZone: 'Europe/London',
  });
});

it('joins with a code typed in lower case', async () => {
  scenario.server.createInvite(scenario.orgId, 'Viewer', 'JOIN-CODE');
  await scenario.renderApp({ user });

  await submitInviteCode('join-code');

  expect(await screen.findByText('Demo Inspections')).toBeOnTheScreen();
  expect(scenario.listRequests('POST /orgs/join')[0].body).toEqual({ code: 'JOINCODE' });
});

it('explains a refused invite code', async () => {
  await scenario.renderApp({ user });

  await submitInviteCode('ZZZZ-ZZZZ');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That invite is wrong/);
});

it('keeps the code of an invite link through sign-in', async () => {
  await scenario.renderApp({ initialUrl: 'pinproof://join?code=JOIN-CODE' });

  await enterText('Email', 'ana@example.com');
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('JOIN-CODE');
});

it('offers an invite link to a member of another organization', async () => {
  await scenario.renderApp({ user: scenario.agent, initialUrl: 'pinproof://join?code=JOIN-CODE' });

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('JOIN-CODE');
});

it('tells a member that they were removed', async () => {
  await scenario.renderApp({ user: scenario.agent });
  scenario.server.removeMember(scenario.orgId, scenario.agent.id);

  await scenario.getState().workspace.sync.requestSync();

  expect(await screen.findByText(/no longer a member of Demo Inspections/)).toBeOnTheScreen();
});

it('tells a removed member about their unsent work', async () => {
  await scenario.renderApp({ user: scenario.agent });
  scenario.server.removeMember(scenario.orgId, scenario.agent.id);

  await scenario.saveEvidence();

  expect(await screen.findByText('1 item has not been sent.')).toBeOnTheScreen();
});
