import { screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '../../support/fakeServer/accountRoutes';
import { enterText, pressButton } from '../../support/controls';
import { setUpAppScenario } from '../../support/renderApp';
import { TEST_PASSWORD } from '../../support/setUpSessionScenario';

const scenario = setUpAppScenario();

const findHeading = (name) => screen.findByRole('heading', { name });

const submitPassword = async (email, password) => {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
};

const requestLink = async (email) => {
  await enterText('Email', email);
  await pressButton('Email me a sign-in link');
  await findHeading('Check your email');
};

const submitCode = async (code) => {
  await enterText('Code', code);
  await pressButton('Continue');
};

describe('with a password', () => {
  beforeEach(() => scenario.renderApp());

  it('sends an email typed with capitals and a trailing space in its clean form', async () => {
    await submitPassword('Dana@Example.com ', TEST_PASSWORD);

    expect(await findHeading('Projects')).toBeOnTheScreen();
    expect(scenario.listRequests('POST /auth/password')[0].body.email).toBe('dana@example.com');
  });

  it('shows a refusal and keeps the typed email', async () => {
    await submitPassword('dana@example.com', 'wrong password');

    expect(await screen.findByRole('alert')).toHaveTextContent(/email and password don’t match/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@example.com');
  });

  it('explains a malformed email without sending a request', async () => {
    await submitPassword('dana', TEST_PASSWORD);

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(scenario.server.requests).toEqual([]);
  });

  it('asks for a connection behind a captive portal', async () => {
    scenario.server.failAll('captivePortal');

    await submitPassword('dana@example.com', TEST_PASSWORD);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Needs a connection/);
  });

  it('offers a retry when the account does not load after the first sign-in', async () => {
    scenario.server.failNext('service_unavailable', { route: 'GET /me' });
    await submitPassword('dana@example.com', TEST_PASSWORD);

    await pressButton('Try again');

    expect(await findHeading('Projects')).toBeOnTheScreen();
  });
});

describe('with an emailed code', () => {
  beforeEach(() => scenario.renderApp());

  it('accepts the code in lower case with its dash', async () => {
    await requestLink('dana@example.com');

    await submitCode('abcd-efgh ');

    expect(await findHeading('Projects')).toBeOnTheScreen();
    expect(scenario.listRequests('POST /auth/magic/redeem')[0].body.code).toBe('ABCDEFGH');
  });

  it('shows a wrong code beside its field', async () => {
    await requestLink('dana@example.com');

    await submitCode('ZZZZ-ZZZZ');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  it('takes a new account through the terms and its name to organization setup', async () => {
    await requestLink('new@example.com');
    await submitCode(SIGN_IN_CODE);

    await pressButton('Accept');
    await enterText('Your name', 'Ana Souza');
    await pressButton('Continue');

    expect(await findHeading('Set up your team')).toBeOnTheScreen();
    expect(scenario.getState().user).toMatchObject({
      displayName: 'Ana Souza',
      hasPassword: false,
    });
  });

  it('resets a forgotten password', async () => {
    await enterText('Email', 'dana@example.com');
    await pressButton('Forgot password?');
    await pressButton('Send email');
    await submitCode(SIGN_IN_CODE);

    await enterText('New password', 'a new passphrase');
    await pressButton('Save password');

    expect(await findHeading('Projects')).toBeOnTheScreen();
    expect(scenario.server.passwords.get(scenario.agent.id)).toBe('a new passphrase');
  });
});

describe('with an emailed link', () => {
  const initialUrl = `pinproof://sign-in?token=${SIGN_IN_CODE}`;

  it('signs in when the link launches the app', async () => {
    await scenario.renderApp();
    await requestLink('dana@example.com');

    await scenario.renderApp({ initialUrl });

    expect(await findHeading('Projects')).toBeOnTheScreen();
  });

  it('explains an expired link', async () => {
    await scenario.renderApp({ initialUrl });

    expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  });

  it('keeps the current user when a link arrives', async () => {
    await scenario.renderApp({ user: scenario.agent, initialUrl });

    expect(await screen.findByText(/already signed in as dana@example.com/)).toBeOnTheScreen();
    expect(scenario.listRequests('POST /auth/magic/redeem')).toEqual([]);
  });
});

describe('after the session is revoked', () => {
  it('locks the app and says that unsent work is kept', async () => {
    await scenario.renderApp({ user: scenario.agent });
    scenario.server.revokeSessions(scenario.agent.id);

    await scenario.saveEvidence();

    expect(await findHeading('Sign in again')).toBeOnTheScreen();
    expect(await screen.findByText(/1 unsent item is safe on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@example.com');
  });
});
