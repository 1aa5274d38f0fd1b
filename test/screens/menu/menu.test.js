import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton, selectTab } from '../../support/controls';
import { setUpAppScenario } from '../../support/renderApp';
import { TEST_PASSWORD } from '../../support/setUpSessionScenario';

const scenario = setUpAppScenario();

const findSignInHeading = () => screen.findByRole('heading', { name: 'Sign in' });

const pressLastButton = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

const changePassword = async (currentPassword) => {
  await pressButton('Change password');
  await enterText('Current password', currentPassword);
  await enterText('New password', 'a new passphrase');
  await pressButton('Save');
};

beforeEach(async () => {
  await scenario.renderApp({ user: scenario.agent });
  await selectTab('Menu');
});

it('switches to another organization', async () => {
  const orgId = scenario.server.registerOrganization(scenario.agent, { name: 'Reyes Surveys' });
  await scenario.getState().refreshAccount();

  await pressButton(/Switch or add/);
  fireEvent.press(await screen.findByRole('radio', { name: /Reyes Surveys/ }));

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(scenario.getState().orgId).toBe(orgId);
});

describe('name', () => {
  beforeEach(async () => {
    await pressButton('Change name');
    await enterText('Your name', 'Dana Hale');
  });

  it('appears in the Menu after a save', async () => {
    await pressButton('Save');

    expect(await screen.findByText('Dana Hale')).toBeOnTheScreen();
  });

  it('stays in the field when the save fails', async () => {
    scenario.disconnect();

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Needs a connection/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Dana Hale');
  });

  it('is not dropped without a question', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('password', () => {
  it('changes with the current one', async () => {
    await changePassword(TEST_PASSWORD);

    expect(await screen.findByText('Password saved')).toBeOnTheScreen();
    expect(scenario.server.passwords.get(scenario.agent.id)).toBe('a new passphrase');
  });

  it('explains a wrong current password', async () => {
    await changePassword('not my password');

    expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t your current password.');
  });
});

describe('devices', () => {
  beforeEach(() => scenario.server.createSession(scenario.agent.id, 'Lost iPhone'));

  it('signs out another device after confirmation', async () => {
    await pressButton('Signed-in devices');

    await pressButton('Sign out Lost iPhone');
    await pressButton('Sign out device');

    expect(await screen.findByText('Lost iPhone is signed out')).toBeOnTheScreen();
    expect(screen.queryByText('Lost iPhone')).not.toBeOnTheScreen();
  });

  it('offers a retry when the list does not load', async () => {
    scenario.server.failNext('internal_error', { route: 'GET /me/sessions' });
    await pressButton('Signed-in devices');

    await pressButton('Try again');

    expect(await screen.findByText('Lost iPhone')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('signs out after confirmation', async () => {
    await pressButton('Sign out');
    await screen.findByText(/All your work has been sent/);

    await pressLastButton('Sign out');

    expect(await findSignInHeading()).toBeOnTheScreen();
  });

  it('warns about unsent records before signing out', async () => {
    scenario.disconnect();
    await scenario.saveEvidence();
    await scenario.saveEvidence();

    await pressButton('Sign out');

    expect(await screen.findByText('2 items have not been sent.')).toBeOnTheScreen();
  });

  it('deletes the account after confirmation', async () => {
    await pressButton('Delete account');

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await findSignInHeading()).toBeOnTheScreen();
    expect(scenario.server.users.has(scenario.agent.id)).toBe(false);
  });

  it('explains why the last administrator cannot delete their account', async () => {
    scenario.server.failNext('last_administrator', { route: 'DELETE /me' });
    await pressButton('Delete account');

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByRole('alert')).toHaveTextContent(/needs an administrator/);
  });
});
