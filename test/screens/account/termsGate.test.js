import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/controls';
import { navigateTo, setUpAppScenario } from '../../support/renderApp';

const scenario = setUpAppScenario();

const publishTerms = () =>
  scenario.server.publishTerms({ orgId: scenario.orgId, version: '2', body: 'Wear a harness.' });

it('shows the version and text of new terms at launch', async () => {
  publishTerms();

  await scenario.renderApp({ user: scenario.agent });

  expect(await screen.findByText('Version 2')).toBeOnTheScreen();
  expect(screen.getByText('Wear a harness.')).toBeOnTheScreen();
});

it('does not interrupt a running app', async () => {
  await scenario.renderApp({ user: scenario.agent });
  publishTerms();

  await scenario.getState().refreshAccount();

  expect(scenario.getState().unacceptedTerms).toBeNull();
  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});

describe('when the check of a launch finishes while a form is open', () => {
  beforeEach(async () => {
    await scenario.renderApp({ user: scenario.agent });
    publishTerms();
    const hold = scenario.server.holdNextResponse('GET /terms/current');
    await scenario.renderApp();
    await navigateTo('DisplayName');
    hold.release();
    await waitFor(() => expect(scenario.getState().unacceptedTerms).not.toBeNull());
  });

  it('leaves the form open', () => {
    expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
  });

  it('appears once the user leaves the form', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Version 2')).toBeOnTheScreen();
  });
});

it('signs out on decline', async () => {
  publishTerms();
  await scenario.renderApp({ user: scenario.agent });

  await pressButton('Decline');
  await pressButton('Decline and sign out');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

it('sends an acceptance made offline after reconnecting', async () => {
  const terms = publishTerms();
  await scenario.renderApp({ user: scenario.agent });
  scenario.disconnect();
  await pressButton('Accept');
  await screen.findByRole('heading', { name: 'Projects' });

  scenario.reconnect();

  await waitFor(() =>
    expect(scenario.server.acceptances).toContain(`${scenario.agent.id}/${terms.id}`),
  );
});
