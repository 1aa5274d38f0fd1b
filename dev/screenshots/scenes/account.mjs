import { captureEmailedCode } from '../../support/inbox.mjs';
import { AGENT } from './steps.mjs';

const WRONG_CODE = 'ZZZZ-ZZZZ';

/** Resolves with the code that "Send email" sends to `email`. */
async function requestEmailedCode(device, { inboxUrl }, email) {
  await device.fillField('Email', email);
  return captureEmailedCode(inboxUrl, email, () => device.pressControl('Send email'));
}

async function submitCode(device, code) {
  await device.fillField('Code', code);
  await device.pressControl('Continue');
}

/** Launches the app from an emailed link. `link` is its path and query, such as `join?code=X`. */
async function openLink(device, link) {
  const url = `${device.page.url()}#/${link}`;
  await device.page.goto('about:blank');
  await device.page.goto(url);
}

const signedOutScenes = {
  async 'sign-in'(device) {
    await device.captureState('empty', 'Forgot password?');
    await device.pressControl('Sign in');
    await device.captureState('invalid');
    await device.signIn('nobody@example.com');
    await device.captureState('refused', 'don’t match');
    await device.goOffline();
    await device.pressControl('Sign in');
    await device.captureState('offline', 'Needs a connection');
    await device.restoreNetwork();
    await device.stallRequests('/auth/password');
    await device.pressControl('Sign in');
    await device.captureImmediately('submitting');
  },

  async 'invite-link'(device) {
    await openLink(device, `join?code=${WRONG_CODE}`);
    await device.captureState('signed-out', 'To accept your invite');
  },

  async 'sign-in-link'(device) {
    await openLink(device, 'sign-in?token=expired');
    await device.captureState('expired', 'wrong or has expired');
  },

  async 'reset-password'(device, { backend }) {
    await device.pressControl('Forgot password?');
    await device.captureState('email', 'Reset password');
    const code = await requestEmailedCode(device, backend, AGENT.email);
    await submitCode(device, WRONG_CODE);
    await device.captureState('wrong-code', 'wrong or has expired');
    await submitCode(device, code);
    await device.captureState('password', 'Choose a password');
  },
};

const newUserScenes = {
  async 'new-user'(device, { backend }) {
    await device.pressControl(/Create an account/);
    await device.captureState('email');
    const code = await requestEmailedCode(device, backend, 'ana@example.com');
    await device.captureState('code', 'Check your email');
    await submitCode(device, code);
    await device.captureState('terms', 'Decline');
    await device.pressControl('Decline');
    await device.captureState('decline-terms');
    await device.pressControl('Cancel', 'Accept');
    await device.captureState('name', 'About you');
    await device.fillField('Your name', 'Ana Souza');
    await device.pressControl('Continue', 'Join with a code');
    await device.captureState('join');
    await device.fillField('Invite code', WRONG_CODE);
    await device.pressControl('Join organization');
    await device.captureState('join-refused', 'has expired');
    await device.pressControl('Menu');
    await device.captureState('menu');
    await device.pressControl('Set a password');
    await device.captureState('set-password');
    await device.pressControl('Back', 'Close', 'Create new');
    await device.fillField('Organization name', 'Harbour Inspections');
    await device.captureState('organization');
    await device.pressControl('Create organization');
    await device.captureState('projects-empty', 'No projects yet');
    await device.pressControl('Reports');
    await device.captureState('reports-empty', 'No reports yet');
    await device.pressControl('Menu', 'Members & permissions');
    await device.captureState('only-member', 'just you so far');
    await device.pressControl('Back', 'Projects', 'New project');
    await device.fillField('Project name', 'Riverside Depot');
    await device.pressControl('Create project', 'Add event');
    await device.fillField('Event title', 'Retaining wall survey');
    await device.pressControl('Create event');
    await device.goOffline();
    await device.captureState('event-empty-offline', 'No evidence yet');
    await device.pressControl('Export');
    await device.captureState('export-empty');
  },
};

const launchScenes = {
  async launch(device) {
    await device.stallRequests('/me');
    await device.signIn(AGENT.email);
    await device.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await device.captureImmediately('loading');
    await device.failRequests('/me');
    await device.page.reload();
    await device.captureState('error', 'Your account didn’t load');
    await device.failQueries(/PRAGMA user_version/);
    await device.page.reload();
    await device.captureState('database-error', 'Your data didn’t open');
  },
};

const firstSyncScenes = {
  async 'first-sync'(device) {
    await device.stallRequests('/sync');
    await device.signIn(AGENT.email);
    await device.waitForText('Demo Inspections');
    await device.captureImmediately('loading');
    await device.goOffline();
    await device.captureImmediately('offline');
  },
};

export default [signedOutScenes, newUserScenes, launchScenes, firstSyncScenes].map((scenes) => ({
  scenes,
}));
